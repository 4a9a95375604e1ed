import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { askFirst } from '@/components/askFirst';
import { Button, Tap } from '@/components/Button';
import { Row } from '@/components/Stack';
import { corner, palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { sendMessage } from './send';
import { useMessagesText } from './text';
import { forgetUnsent, type Unsent } from './unsent';

interface SentBubbleProps {
  text: string;
  byline: string;
  own: boolean;
  onReport: () => void;
}

export function SentBubble({ text, byline, own, onReport }: SentBubbleProps): ReactElement {
  const t = useMessagesText();
  return (
    <View testID="message" style={[styles.side, own && styles.ownSide]}>
      <View style={[styles.bubble, own && styles.ownBubble]}>
        <Words selectable color={own ? palette.onNavy : palette.text}>
          {text}
        </Words>
      </View>
      <Row style={styles.caption}>
        <Words kind="small">{byline}</Words>
        <Tap testID="report" aria-label={t('reportLabel', { byline })} onPress={onReport} style={styles.report}>
          <Words kind="label" color={palette.action}>
            {t('report')}
          </Words>
        </Tap>
      </Row>
    </View>
  );
}

export function UnsentBubble({ message, onEdit }: { message: Unsent; onEdit?: () => void }): ReactElement {
  const t = useMessagesText();
  const sending = message.state === 'sending';

  async function discard(): Promise<void> {
    const question = { title: t('discardTitle'), message: t('discardBody'), confirmLabel: t('discard') };
    if (await askFirst(question)) forgetUnsent([message]);
  }

  return (
    <View testID="unsent" style={[styles.side, styles.ownSide, styles.unsent]}>
      <View style={[styles.bubble, sending ? styles.sendingBubble : styles.failedBubble]}>
        <Words selectable>{message.text}</Words>
      </View>
      {sending ? (
        <Words kind="small">{t('sending')}</Words>
      ) : (
        <>
          <Words kind="label" role="alert" color={palette.bad}>
            {message.reason ?? t('notSent')}
          </Words>
          <Row wrap>
            <Button testID="discard-message" look="plain" label={t('discard')} onPress={() => void discard()} />
            {message.state === 'failed' ? (
              <Button
                testID="retry-message"
                look="secondary"
                icon="refresh-cw"
                label={t('retry')}
                onPress={() => void sendMessage(message)}
              />
            ) : (
              onEdit && <Button testID="edit-message" look="secondary" label={t('edit')} onPress={onEdit} />
            )}
          </Row>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { alignItems: 'flex-start', paddingRight: space.xxl },
  ownSide: { alignItems: 'flex-end', paddingRight: 0, paddingLeft: space.xxl },
  unsent: { gap: space.xs, paddingBottom: space.md },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  ownBubble: { backgroundColor: palette.navy, borderColor: palette.navy },
  sendingBubble: { backgroundColor: palette.navyTint },
  failedBubble: { backgroundColor: palette.badTint, borderColor: palette.bad },
  caption: { alignItems: 'flex-start', maxWidth: '100%', marginTop: space.xs, paddingHorizontal: space.xs },
  report: { alignItems: 'center' },
});
