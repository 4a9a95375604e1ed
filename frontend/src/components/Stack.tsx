import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './theme';
import { useIsCramped } from './useIsWide';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: StackProps): ReactElement {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return <Column gap="sm" style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

/** A row that becomes a column where large text leaves no room side by side. */
export function RowOrColumn(props: StackProps): ReactElement {
  return useIsCramped() ? <Column gap="sm" {...props} style={undefined} /> : <Row {...props} />;
}

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
