import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { deleteTemporaryFiles } from './temporaryFiles';

export function AppRoot({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => deleteTemporaryFiles(), []);
  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      {children}
    </GestureHandlerRootView>
  );
}
