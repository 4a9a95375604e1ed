import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { palette, space, tones, type Tone } from '@/components/theme';
import { Words } from '@/components/Words';

interface CheckRowProps {
  icon: Glyph;
  tone: Tone;
  title: string;
  detail: string;
  action?: ReactNode;
  testID: string;
}

export function CheckRow({ icon, tone, title, detail, action, testID }: CheckRowProps): ReactElement {
  return (
    <Row wrap gap="md" testID={testID} style={styles.row}>
      <Icon name={icon} color={tones[tone].ink} />
      <Column gap="xs" style={styles.words}>
        <Words kind="label">{title}</Words>
        <Words kind="small">{detail}</Words>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', borderTopWidth: 1, borderTopColor: palette.line, paddingTop: space.md },
  // With large text or a narrow phone, the button drops below and leaves the words their room.
  words: { flexGrow: 1, flexBasis: 140 },
});
