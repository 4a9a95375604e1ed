import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../Button';
import { Column } from '../Stack';
import { corner, palette, space } from '../theme';
import { Words } from '../Words';
import { fieldTestId, type FieldProps } from './Labelled';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

/** The whole row is the switch, so it is an easy target. */
export function Toggle({ label, hint, value, onChange, testID }: ToggleProps): ReactElement {
  return (
    <Tap
      role="switch"
      aria-checked={value}
      aria-label={label}
      testID={testID}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="xs" grow>
        <Words>{label}</Words>
        {!!hint && <Words kind="small">{hint}</Words>}
      </Column>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}

export function ToggleField<Values extends FieldValues>({ control, name, ...rest }: FieldProps<Values>): ReactElement {
  const { field } = useController({ control, name });
  return <Toggle value={!!field.value} onChange={field.onChange} testID={fieldTestId(name)} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 50, padding: 3, borderRadius: corner.round, backgroundColor: palette.fieldLine },
  on: { backgroundColor: palette.action, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: corner.round, backgroundColor: palette.card },
});
