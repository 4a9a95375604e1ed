import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { corner, palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { useStoryText } from './text';

export function TryAtHome({ idea, aloud }: { idea: string | null | undefined; aloud?: boolean }): ReactElement | null {
  const t = useStoryText();
  if (!idea) return null;
  return (
    <Column gap="xs" testID="try-at-home" style={[styles.tip, aloud && styles.onTint]}>
      <Row gap="xs">
        <Icon name="home" size={16} color={palette.action} />
        <Words kind="tag" color={palette.action}>
          {t('tryAtHome')}
        </Words>
      </Row>
      <Words kind={aloud ? 'body' : 'small'} color={palette.text}>
        {idea}
      </Words>
    </Column>
  );
}

const styles = StyleSheet.create({
  tip: { padding: space.md, borderRadius: corner.control, backgroundColor: palette.actionTint },
  onTint: { backgroundColor: palette.card },
});
