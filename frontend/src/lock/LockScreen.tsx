import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { signOut } from '@/api/tokens';
import { Medallion } from '@/components/Badges';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { Cover } from '@/device/Cover';
import { signOutWarning } from '@/leaving/signOutQuestion';
import { useSession } from '@/session/store';
import { useCommonText } from '@/text/common';
import { lock, unlock, useLock } from './store';
import { useLockText } from './text';

function useLockWhenAway(): void {
  useEffect(() => {
    // The system's own prompt makes the app inactive and then active, which must not ask again.
    let away = AppState.currentState !== 'active';
    if (!away) void unlock();
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        away = true;
        lock();
        if (useLock.getState().locked) Keyboard.dismiss();
      } else if (state === 'active' && away) {
        away = false;
        void unlock();
      }
    });
    return () => watching.remove();
  }, []);
}

/** It asks about signing out in place, because a dialog would open under the cover. */
function Locked(): ReactElement {
  const t = useLockText();
  const common = useCommonText();
  const club = useSession((state) => state.me?.club.name);
  const [leaving, setLeaving] = useState(false);
  return (
    <ScrollView aria-modal style={styles.screen} contentContainerStyle={styles.centre}>
      <Card style={styles.card}>
        <Medallion icon={leaving ? 'log-out' : 'lock'} tone={leaving ? 'bad' : 'action'} />
        <Words kind="small">{club}</Words>
        <Words kind="title">{t(leaving ? 'signOutQuestion' : 'locked')}</Words>
        <Words>{leaving ? signOutWarning() : t('lockedHint')}</Words>
        {leaving ? (
          <>
            <Button testID="locked-sign-out-yes" look="danger" label={t('signOut')} onPress={() => void signOut()} />
            <Button
              testID="locked-sign-out-no"
              look="secondary"
              label={common('cancel')}
              onPress={() => setLeaving(false)}
            />
          </>
        ) : (
          <>
            <Button testID="unlock" icon="unlock" label={t('unlock')} onPress={() => void unlock()} />
            <Button testID="locked-sign-out" look="plain" label={t('signOut')} onPress={() => setLeaving(true)} />
          </>
        )}
      </Card>
    </ScrollView>
  );
}

export function LockScreen(): ReactElement | null {
  const { locked } = useLock();
  useLockWhenAway();
  if (!locked) return null;
  return (
    <Cover>
      <Locked />
    </Cover>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.canvas },
  centre: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: space.xl },
  card: { width: '100%', maxWidth: 440, padding: space.xl },
});
