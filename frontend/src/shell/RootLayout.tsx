import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Column } from '@/components/Stack';
import { palette, space } from '@/components/theme';
import { ToastHost } from '@/components/toast';
import { Words } from '@/components/Words';
import { AppRoot } from '@/device/AppRoot';
import { reportCrash } from '@/device/crashReports';
import { LockScreen } from '@/lock/LockScreen';
import { useSession } from '@/session/store';
import { useDeviceCare } from '@/session/useDeviceCare';
import { useCommonText } from '@/text/common';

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
  return (
    <Column grow style={styles.crash}>
      <Words kind="title">{t('crashed')}</Words>
      <Button testID="retry" label={t('retry')} onPress={() => void retry()} />
    </Column>
  );
}

const styles = StyleSheet.create({
  crash: { alignItems: 'center', justifyContent: 'center', padding: space.xl, backgroundColor: palette.canvas },
});
