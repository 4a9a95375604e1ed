/// <reference types="expo/types/metro-require" />
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

/** The router with every route, which a phone gets from Expo's own entry. */
export function RoutedApp(): ReactElement {
  return <ExpoRoot context={require.context('../../app')} />;
}
