import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from './Button';
import { Row } from './Stack';
import { corner, palette, space } from './theme';
import { Words } from './Words';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Follows the label, and is read out with it. */
  mark?: ReactElement;
}

interface ChipsProps<Value> {
  label: string;
  choices: Choice<Value>[];
  /** A list makes the chips checkboxes. */
  value: Value | Value[];
  onChoose: (value: Value) => void;
  /** Each chip's is `<testID>-<value>`. */
  testID: string;
}

export function Chips<Value extends string | number | null>({
  label,
  choices,
  value,
  onChoose,
  testID,
}: ChipsProps<Value>): ReactElement {
  const several = Array.isArray(value);
  return (
    <Row wrap role={several ? 'group' : 'radiogroup'} aria-label={label}>
      {choices.map((choice) => {
        const chosen = several ? value.includes(choice.value) : value === choice.value;
        return (
          <Tap
            key={choice.value}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            aria-label={choice.mark ? undefined : choice.label}
            testID={`${testID}-${String(choice.value).replaceAll('_', '-')}`}
            onPress={() => onChoose(choice.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <Words kind="label" color={chosen ? palette.onNavy : palette.navy}>
              {choice.label}
            </Words>
            {choice.mark}
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.sm,
    justifyContent: 'center',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.navy, borderColor: palette.navy },
});
