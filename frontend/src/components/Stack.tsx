import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './theme';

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

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
