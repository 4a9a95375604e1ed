import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { queryClient } from '@/api/cache';
import { OFFLINE_CACHE_KEY } from '@/api/offlineCache';
import { ToastHost } from '@/components/toast';
import { AppRoot } from '@/device/AppRoot';
import { reportCrash } from '@/device/crashReports';
import { storage } from '@/device/storage';
import { LockScreen } from '@/lock/LockScreen';
import { useSession } from '@/session/store';
import { useCommonText } from '@/text/common';
import { ProblemScreen } from './ProblemScreen';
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

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const t = useCommonText();
  useEffect(() => reportCrash(error), [error]);

  // The answer that broke a screen would break it again.
  function startAfresh(): void {
    queryClient.clear();
    storage.removeItem(OFFLINE_CACHE_KEY);
    void retry();
  }

  return <ProblemScreen title={t('crashed')} hint={t('crashedHint')} retry={startAfresh} />;
}
