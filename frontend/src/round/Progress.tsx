import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/Stack';
import { corner, palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { isDone, type Step } from './steps';
import { useRoundText } from './text';

const COLORS: Record<Step['state'], string> = {
  blank: palette.line,
  unfinished: palette.caution,
  ready: palette.good,
  shared: palette.good,
};

/** One mark for each player, with the one being written picked out. */
export function Progress({ steps, current }: { steps: Step[]; current?: Step }): ReactElement {
  const t = useRoundText();
  return (
    <Row gap="md">
      <Row grow aria-hidden style={styles.marks}>
        {steps.map((step) => (
          <View
            key={step.player.id}
            style={[styles.mark, { backgroundColor: COLORS[step.state] }, step === current && styles.current]}
          />
        ))}
      </Row>
      <Words testID="round-progress" kind="label" color={palette.navy}>
        {t('progress', { done: steps.filter(isDone).length, total: steps.length })}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  marks: { gap: 2 },
  mark: { flex: 1, height: space.sm - 2, borderRadius: corner.round },
  current: { backgroundColor: palette.navy, height: space.md - 2 },
});
