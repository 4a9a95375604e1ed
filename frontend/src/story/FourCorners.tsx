import { CORNERS, POINT_KINDS, type Corner, type PointKind } from '@academy/contract/phrases';
import type { SeasonPicture } from '@academy/contract/playerStory';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/Stack';
import { corner, palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { useStoryText } from './text';

const MOST_MARKS = 14;
const MARK_SIZE = 12;
const CENTRE_CIRCLE = 28;
const LINE = 2;

/** Dots and diamonds, on lines of their own: filled and empty marks in one line would read as marks out of ten. */
function Marks({ kind, count }: { kind: PointKind; count: number }): ReactElement {
  return (
    <Row wrap gap="xs" aria-hidden>
      {Array.from({ length: Math.min(count, MOST_MARKS) }, (_, index) => (
        <View key={index} style={[styles.mark, styles[kind]]} />
      ))}
    </Row>
  );
}

/** The words say all that the marks do, so a screen reader skips the marks. */
function Quarter({ name, mentions }: { name: Corner; mentions: Record<PointKind, number> }): ReactElement {
  const t = useStoryText();
  const kinds = POINT_KINDS.filter((kind) => mentions[kind] > 0);
  return (
    <Column gap="md" grow accessible testID={`corner-${name}`} style={styles.quarter}>
      <Words kind="label" color={palette.navy}>
        {t(name)}
      </Words>
      {kinds.map((kind) => (
        <Column key={kind} gap="xs">
          <Marks kind={kind} count={mentions[kind]} />
          <Words kind="small">{t(`${kind}Mentions`, { count: mentions[kind] })}</Words>
        </Column>
      ))}
      {kinds.length === 0 && <Words kind="small">{t('untouched')}</Words>}
    </Column>
  );
}

/** A pitch in quarters, with a mark for each mention. */
export function FourCorners({ picture }: { picture: SeasonPicture }): ReactElement {
  const t = useStoryText();
  const half = (names: Corner[]): ReactElement => (
    <View style={styles.half}>
      {names.map((name) => (
        <Quarter key={name} name={name} mentions={picture.corners[name]} />
      ))}
    </View>
  );
  return (
    <Column gap="sm" testID="four-corners">
      <View style={styles.pitch}>
        {half(CORNERS.slice(0, 2))}
        <View style={styles.halfway}>
          <View style={styles.centreCircle} />
        </View>
        {half(CORNERS.slice(2))}
      </View>
      {picture.unplaced > 0 && <Words kind="small">{t('unplaced', { count: picture.unplaced })}</Words>}
    </Column>
  );
}

const styles = StyleSheet.create({
  pitch: { borderRadius: corner.control, backgroundColor: palette.card, overflow: 'hidden' },
  half: { flexDirection: 'row', gap: LINE },
  // The sides are narrower, so that "Psychological" fits on one line at 320 px.
  quarter: { paddingVertical: space.lg, paddingHorizontal: space.md, backgroundColor: palette.navyTint },
  halfway: { height: LINE, alignItems: 'center', justifyContent: 'center', zIndex: 1 },
  centreCircle: {
    width: CENTRE_CIRCLE,
    height: CENTRE_CIRCLE,
    borderRadius: corner.round,
    borderWidth: LINE,
    borderColor: palette.card,
  },
  mark: { width: MARK_SIZE, height: MARK_SIZE },
  strengths: { borderRadius: corner.round, backgroundColor: palette.good },
  focusAreas: { backgroundColor: palette.action, transform: [{ rotate: '45deg' }, { scale: 0.8 }] },
});
