import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { keepTellingSignOuts } from '@/api/tellSignOuts';
import { SignInScreen } from '@/auth/SignInScreen';
import { palette } from '@/components/theme';
import { ToastHost } from '@/components/toast';
import { useSession } from '@/session/store';
import { useCommonText } from '@/text/common';
import { ProblemScreen } from './ProblemScreen';
import { loadRoutedApp, prefetchRoutedApp, useRoutedApp } from './loadRoutedApp';

// Without these the provider draws nothing until it has measured.
const NO_INSETS: Metrics = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

function SignInAlone(): ReactElement {
  useEffect(() => keepTellingSignOuts(), []);
  useEffect(() => useSession.subscribe(({ me }) => me && loadRoutedApp()), []);
  useEffect(() => {
    document.addEventListener('focusin', prefetchRoutedApp, { once: true });
    return () => document.removeEventListener('focusin', prefetchRoutedApp);
  }, []);
  return (
    <SafeAreaProvider initialMetrics={NO_INSETS}>
      <SignInScreen />
      <ToastHost />
    </SafeAreaProvider>
  );
}

/** A browser starts with the sign-in screen alone, and changes to the routed app for good once that is wanted. */
export function BrowserRoot(): ReactElement {
  const t = useCommonText();
  const { wanted, App, failed } = useRoutedApp();
  if (!wanted) return <SignInAlone />;
  if (App) return <App />;
  if (failed)
    return <ProblemScreen title={t('loadFailed')} hint={t('checkConnection')} retry={() => location.reload()} />;
  return (
    <View style={styles.waiting}>
      <ActivityIndicator testID="loading" size="large" color={palette.navy} aria-label={t('loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, justifyContent: 'center', backgroundColor: palette.canvas },
});
