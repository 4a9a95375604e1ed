import { useEffect, type ReactElement } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Blank } from '@/components/states';
import { palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { Cover } from '@/device/Cover';
import { signOut } from '@/session/tokens';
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

export function LockScreen(): ReactElement | null {
  const t = useLockText();
  const { locked } = useLock();
  useLockWhenAway();
  if (!locked) return null;
  return (
    <Cover>
      <View aria-modal style={styles.screen}>
        <Blank icon="lock" title={t('locked')} />
        <Button testID="unlock" label={t('unlock')} onPress={() => void unlock()} />
        <Button testID="locked-sign-out" look="plain" label={t('signOut')} onPress={() => void signOut()} />
        <Words kind="small" style={styles.note}>
          {t('signOutEffect')}
        </Words>
      </View>
    </Cover>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', gap: space.md, padding: space.xl, backgroundColor: palette.canvas },
  note: { textAlign: 'center' },
});
