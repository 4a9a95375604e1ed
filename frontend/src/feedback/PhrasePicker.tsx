import type { AgeStage } from '@academy/contract/ageStage';
import { PHRASE_BANK, PHRASE_GROUPS, type PhraseGroup, type PointKind } from '@academy/contract/phrases';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { corner, palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { usePhraseText } from './phraseText';

interface PhrasePickerProps {
  kind: PointKind;
  stage: AgeStage;
  taken: string[];
  onPick: (text: string) => void;
}

/** Starts open for the first point and folded for later ones, to keep the form short. */
export function PhrasePicker({ kind, stage, taken, onPick }: PhrasePickerProps): ReactElement {
  const t = usePhraseText();
  const [group, setGroup] = useState<PhraseGroup | null>(taken.some(Boolean) ? null : 'technical');
  const phrases = group ? PHRASE_BANK[stage][group][kind].map(({ text }) => text) : [];
  const testID = kind === 'strengths' ? 'strength-phrases' : 'focus-phrases';
  return (
    <Column gap="sm" testID={testID} style={styles.picker}>
      <Words kind="overline">{t(`${kind}Groups`)}</Words>
      <Chips<PhraseGroup | null>
        testID={testID}
        label={t(`${kind}Groups`)}
        choices={PHRASE_GROUPS.map((value) => ({ value, label: t(value) }))}
        value={group}
        onChoose={setGroup}
      />
      {phrases
        .filter((text) => !taken.includes(text))
        .map((text, index) => (
          <Tap
            key={text}
            testID={`${testID}-add-${index}`}
            aria-label={t('add', { text })}
            style={styles.phrase}
            onPress={() => onPick(text)}
          >
            <Icon name="plus-circle" color={palette.action} />
            <Words>{text}</Words>
          </Tap>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: { backgroundColor: palette.navyTint, borderRadius: corner.control, padding: space.md },
  phrase: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
