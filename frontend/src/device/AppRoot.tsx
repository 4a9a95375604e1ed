import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export function AppRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      {children}
    </GestureHandlerRootView>
  );
}
