import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, palette, space } from './theme';

/** A bar that repeats the sentence beside it, so screen readers skip it. */
export function ShareBar({ part, whole }: { part: number; whole: number }): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.part, { width: `${(100 * part) / whole}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: corner.round, backgroundColor: palette.line, overflow: 'hidden' },
  part: { height: '100%', backgroundColor: palette.good },
});
