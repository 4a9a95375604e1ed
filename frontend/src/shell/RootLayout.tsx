import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ToastHost } from '@/components/toast';
import { AppRoot } from '@/device/AppRoot';
import { LockScreen } from '@/lock/LockScreen';
import { useSession } from '@/session/store';
import { useDeviceCare } from './useDeviceCare';

export function RootLayout(): ReactElement {
  useDeviceCare();
  const signedIn = useSession((state) => state.me !== null);
  return (
    <AppRoot>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(club)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="setup" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
      <LockScreen />
    </AppRoot>
  );
}
