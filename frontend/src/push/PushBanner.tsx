import { usePathname } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, AppState, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Medallion } from '@/components/Badges';
import { IconButton, Tap } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { corner, lift, palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { notices } from '@/device/notices';
import { isAboutSession, type Notice } from '@/device/notificationTypes';
import { useLock } from '@/lock/store';
import { openPath } from '@/navigation/openPath';
import { usePushText } from './text';

const SHOWN_MS = 7000;
const MAX_WIDTH = 440;

/** Only later news of the same session may replace a change to one. Changes queue in order, so the last word is true. */
function withNewest(waiting: Notice[], next: Notice): Notice[] {
  const isOwed = ({ topic, path }: Notice): boolean =>
    topic === 'bookings' || (topic === 'events' && (path !== next.path || path === '/schedule'));
  const owed = waiting.filter(isOwed);
  return isAboutSession(next) ? [...owed, next] : [next, ...owed];
}

/** One alert at a time, while the app is on screen and unlocked. */
export function PushBanner(): ReactElement | null {
  const t = usePushText();
  const { top } = useSafeAreaInsets();
  const pathname = usePathname();
  const locked = useLock((lock) => lock.locked);
  const [waiting, setWaiting] = useState<Notice[]>([]);
  const notice = locked ? undefined : waiting[0];
  // Not simply the first: a newer one may have taken its place by the time its timer fires.
  const dismiss = useCallback(() => setWaiting((all) => all.filter((one) => one !== notice)), [notice]);

  useEffect(
    () =>
      notices.onInApp((next) => {
        const isInOpenThread = next.path === pathname && pathname.startsWith('/conversations/');
        if (isInOpenThread) return;
        setWaiting((all) => withNewest(all, next));
        AccessibilityInfo.announceForAccessibility(`${next.title}. ${next.body}`);
      }),
    [pathname],
  );

  useEffect(() => {
    if (!notice) return;
    // In a hidden browser tab it waits to be seen.
    const timer = setInterval(() => AppState.currentState !== 'background' && dismiss(), SHOWN_MS);
    return () => clearInterval(timer);
  }, [notice, dismiss]);

  if (!notice) return null;
  const { title, body, path } = notice;

  function open(): void {
    dismiss();
    if (path) openPath(path);
  }

  return (
    <View role="alert" style={[styles.host, { top: top + space.sm }]}>
      <Row gap="xs" style={styles.banner}>
        <Tap testID="push-banner" aria-label={`${title}. ${body}`} onPress={open} style={styles.content}>
          <Medallion icon="bell" tone="action" />
          <Column gap="xs" grow>
            <Words kind="strong" numberOfLines={2}>
              {title}
            </Words>
            {!!body && (
              <Words kind="small" numberOfLines={3}>
                {body}
              </Words>
            )}
          </Column>
        </Tap>
        <IconButton testID="dismiss-push" icon="x" label={t('dismiss')} onPress={dismiss} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.sm, right: space.sm, alignItems: 'center', pointerEvents: 'box-none' },
  banner: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderWidth: 1,
    borderRadius: corner.card,
    boxShadow: lift.floating,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
});
