import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { corner, space, tones, type Tone } from './theme';
import { useIsCramped } from './useIsWide';
import { Words } from './Words';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: Glyph;
  action?: ReactNode;
  testID?: string;
}

export function Notice({ message, tone = 'neutral', icon = 'info', action, testID }: NoticeProps): ReactElement {
  const { ink, tint } = tones[tone];
  const cramped = useIsCramped();
  return (
    <Row testID={testID} role={tone === 'bad' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: tint }]}>
      {!cramped && <Icon name={icon} color={ink} />}
      <Words kind="label" color={ink} style={styles.message}>
        {message}
      </Words>
      {action}
    </Row>
  );
}

/** Says why something failed. With no message it draws nothing. */
export function FailureNotice({ message, testID }: { message: string | null; testID?: string }): ReactElement | null {
  return message ? <Notice testID={testID} tone="bad" icon="alert-circle" message={message} /> : null;
}

const styles = StyleSheet.create({
  notice: { borderRadius: corner.control, padding: space.md },
  message: { flex: 1 },
});
