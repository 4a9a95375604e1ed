import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Tap } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { corner, lift, palette, space } from './theme';
import { useIsCramped } from './useIsWide';
import { Words } from './Words';

export function Card({ onPress, style, ...rest }: ViewProps & { onPress?: () => void }): ReactElement {
  return onPress ? (
    <Tap onPress={onPress} style={[styles.card, style]} {...rest} />
  ) : (
    <View style={[styles.card, style]} {...rest} />
  );
}

interface RowCardProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function RowCard({ title, detail, leading, trailing, ...rest }: RowCardProps): ReactElement {
  const cramped = useIsCramped();
  return (
    <Card style={styles.row} {...rest}>
      {leading}
      <Column gap="xs" grow>
        <Words kind="strong">{title}</Words>
        {!!detail && <Words kind="small">{detail}</Words>}
        {cramped && !!trailing && <Row wrap>{trailing}</Row>}
      </Column>
      {!cramped && trailing}
      {rest.onPress && <Icon name="chevron-right" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderWidth: 1,
    borderRadius: corner.card,
    padding: space.lg,
    gap: space.md,
    boxShadow: lift.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
});
