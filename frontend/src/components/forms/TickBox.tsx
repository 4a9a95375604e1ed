import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from '../Button';
import { RowWords } from '../headings';
import { Icon } from '../Icon';
import { palette, space } from '../theme';
import type { ToggleProps } from './Toggle';

/** Picks something for a button to act on later, where a Toggle acts at once. */
export function TickBox({ label, hint, value, onChange, testID }: ToggleProps): ReactElement {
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
      <RowWords title={label} detail={hint} />
    </Tap>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: space.md } });
