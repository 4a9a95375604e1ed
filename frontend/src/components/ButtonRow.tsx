import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Stack';
import { useIsWide } from './useIsWide';

/** Buttons that share a phone's width, so that those which wrap leave no ragged edge. At a desk they keep their size. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement | null {
  const isWide = useIsWide();
  const style = [styles.place, !isWide && styles.grow];
  const places = Children.map(children, (button) => button && <View style={style}>{button}</View>);
  return places?.length ? <Row wrap>{places}</Row> : null;
}

const styles = StyleSheet.create({ place: { maxWidth: '100%' }, grow: { flexGrow: 1 } });
