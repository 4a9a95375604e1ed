import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Stack';
import { useIsWide } from './useIsWide';

/** Buttons that share a phone's width, so that those which wrap leave no ragged edge. At a desk they keep their size. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement | null {
  const isWide = useIsWide();
  const buttons = Children.toArray(children) as ReactElement[];
  if (buttons.length === 0) return null;
  return (
    <Row wrap>
      {buttons.map((button) => (
        <View key={button.key} style={[styles.place, !isWide && styles.grow]}>
          {button}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ place: { maxWidth: '100%' }, grow: { flexGrow: 1 } });
