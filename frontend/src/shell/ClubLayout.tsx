import type { Me } from '@academy/contract/people';
import { useIsRestoring, useQuery } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Redirect, Stack, usePathname } from 'expo-router';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { queryClient } from '@/api/cache';
import { api } from '@/api/client';
import { offlineCacheOf } from '@/api/offlineCache';
import { keepSocketOpen } from '@/api/socket';
import { OwedTwoStepScreen } from '@/auth/OwedTwoStepScreen';
import { QuestionHost } from '@/components/askFirst';
import { useIsWide } from '@/components/useIsWide';
import { CoachSync } from '@/feedback/CoachSync';
import { useFirstRun } from '@/session/firstRun';
import { updateMe, useSession } from '@/session/store';
import { MeContext } from '@/session/useMe';
import { ClubSync } from './ClubSync';
import { OfflineCopies } from './OfflineCopies';
import { SideRail } from './SideRail';

function ClubFrame(): ReactElement | null {
  const wide = useIsWide();
  const pathname = usePathname();
  const welcomed = useFirstRun((state) => state.done);
  const restoring = useIsRestoring();
  const { data: account } = useQuery({ queryKey: ['people', 'me'], queryFn: () => api.get<Me>('/users/me') });
  useEffect(() => account && updateMe(account), [account]);
  useEffect(() => keepSocketOpen(), []);
  // Restoring takes a moment, and drawing every screen empty first would take longer.
  if (restoring) return null;

  return (
    <View style={styles.frame}>
      {wide && welcomed && <SideRail />}
      <View style={styles.screens}>
        <Stack screenOptions={{ headerShown: false }} />
      </View>
      {!welcomed && pathname !== '/welcome' && <Redirect href="/welcome" />}
      <ClubSync />
      <CoachSync />
      <OfflineCopies />
      <QuestionHost />
    </View>
  );
}

/** The saved copy trails the last write, so however recent it is, each screen asks again when it opens. */
const markRestoredStale = (): Promise<void> => queryClient.invalidateQueries({ refetchType: 'none' });

/** Everything behind the sign-in. */
export function ClubLayout(): ReactElement | null {
  const { me } = useSession();
  const userId = me?.id ?? '';
  const persistOptions = useMemo(() => offlineCacheOf(userId), [userId]);
  if (!me) return null;
  return (
    <MeContext key={me.id} value={me}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions} onSuccess={markRestoredStale}>
        {me.owesTwoStep ? <OwedTwoStepScreen /> : <ClubFrame />}
      </PersistQueryClientProvider>
    </MeContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
