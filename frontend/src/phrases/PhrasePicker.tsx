import type { AgeStage } from '@academy/contract/ageStage';
import type { PointKind } from '@academy/contract/phrases';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Tap } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { corner, palette, space } from '@/components/theme';
import { useIsWide } from '@/components/useIsWide';
import { Words } from '@/components/Words';
import { groupPhrases, usePhrases } from './queries';
import { usePhraseText } from './text';

interface PhrasePickerProps {
  kind: PointKind;
  stage: AgeStage;
  taken: string[];
  onPick: (text: string) => void;
}

const GROUP_WIDTH = 280;

/** The corners lie side by side under the thumb, so any phrase is one tap. */
export function PhrasePicker({ kind, stage, taken, onPick }: PhrasePickerProps): ReactElement | null {
  const t = usePhraseText();
  const isWide = useIsWide();
  const bank = usePhrases();
  if (!bank.data) return bank.error && <Words kind="small">{t('unavailable')}</Words>;

  const offered = bank.data.filter(({ text }) => !taken.includes(text));
  const groups = groupPhrases(offered, stage, kind).map(({ name, phrases }) => (
    <Column key={name} role="group" aria-label={t(name)} style={styles.group}>
      <Words kind="overline">{t(name)}</Words>
      {phrases.map(({ id, text }) => (
        <Tap
          key={id}
          testID={`phrase-${id}`}
          aria-label={t('add', { text })}
          style={styles.phrase}
          onPress={() => onPick(text)}
        >
          <Icon name="plus-circle" color={palette.action} />
          <Words kind="label" color={palette.navy}>
            {text}
          </Words>
        </Tap>
      ))}
    </Column>
  ));
  const named = {
    testID: kind === 'strengths' ? 'strength-phrases' : 'focus-phrases',
    role: 'group',
    'aria-label': t(`${kind}Picker`),
  } as const;
  return isWide ? (
    <Row wrap {...named} style={styles.groups}>
      {groups}
    </Row>
  ) : (
    <ScrollView
      {...named}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      snapToInterval={GROUP_WIDTH + space.sm}
      decelerationRate="fast"
      style={styles.bleed}
      contentContainerStyle={[styles.groups, styles.inset]}
    >
      {groups}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
  groups: { gap: space.sm, alignItems: 'stretch' },
  group: {
    width: GROUP_WIDTH,
    flexGrow: 1,
    gap: 0,
    backgroundColor: palette.navyTint,
    borderRadius: corner.control,
    paddingHorizontal: space.md,
    paddingTop: space.md,
  },
  phrase: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
});
