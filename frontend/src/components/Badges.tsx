import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { corner, space, tones, type Tone } from './theme';
import { useIsCramped } from './useIsWide';
import { Words } from './Words';

export function Pill({
  label,
  tone = 'neutral',
  icon,
  testID,
}: {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  testID?: string;
}): ReactElement {
  const { ink, tint } = tones[tone];
  return (
    <Row gap="xs" testID={testID} style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Words kind="tag" color={ink}>
        {label}
      </Words>
    </Row>
  );
}

/** A tinted circle with a person's initials or an icon. The app shows no photographs of people. */
export function Medallion({
  name = '',
  icon,
  tone = 'neutral',
}: {
  name?: string;
  icon?: Glyph;
  tone?: Tone;
}): ReactElement | null {
  if (useIsCramped()) return null;
  const { ink, tint } = tones[tone];
  const initials = name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('');
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: tint }]}>
      {icon ? (
        <Icon name={icon} color={ink} />
      ) : (
        <Words kind="strong" color={ink} maxFontSizeMultiplier={1.2}>
          {initials.toUpperCase()}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: corner.card, paddingHorizontal: space.md, paddingVertical: space.xs, maxWidth: '100%' },
  circle: { width: 44, height: 44, borderRadius: corner.round, alignItems: 'center', justifyContent: 'center' },
});
