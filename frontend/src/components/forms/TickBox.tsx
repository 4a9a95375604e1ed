import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from '../Button';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { palette, space } from '../theme';
import { Words } from '../Words';

interface TickBoxProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

/** Picks something for a button to act on later, where a Toggle acts at once. */
export function TickBox({ label, hint, value, onChange, testID }: TickBoxProps): ReactElement {
  return (
    <Tap
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      testID={testID}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon name={value ? 'check-square' : 'square'} size={24} color={value ? palette.action : palette.quiet} />
      <Column gap="xs" grow>
        <Words kind="strong">{label}</Words>
        {!!hint && <Words kind="small">{hint}</Words>}
      </Column>
    </Tap>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: space.md } });
