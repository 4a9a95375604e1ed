import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ToastHost } from '@/components/toast';
import { AppRoot } from '@/device/AppRoot';
import { reportCrash } from '@/device/crashReports';
import { LockScreen } from '@/lock/LockScreen';
import { useSession } from '@/session/store';
import { useDeviceCare } from '@/session/useDeviceCare';
import { useCommonText } from '@/text/common';
import { ProblemScreen } from './ProblemScreen';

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
  return <ProblemScreen title={t('crashed')} retry={() => void retry()} />;
}
