import { CORNERS, POINT_KINDS, type Corner, type PointKind } from '@academy/contract/phrases';
import { cornerMarks, type SeasonPicture } from '@academy/contract/playerStory';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/Stack';
import { corner, palette, space } from '@/components/theme';
import { Words } from '@/components/Words';
import { useStoryText } from './text';

const MOST_MARKS = 21;
const MARK_SIZE = 12;
const CENTRE_CIRCLE = 28;
const LINE = 2;

/** A dot for a strength and a ring for a focus area, so that colour is never the only difference. */
function Mark({ kind }: { kind: PointKind }): ReactElement {
  return <View style={[styles.mark, styles[kind]]} />;
}

/** The words say all that the marks do, so a screen reader skips the marks. */
function Quarter({ name, mentions }: { name: Corner; mentions: Record<PointKind, number> }): ReactElement {
  const t = useStoryText();
  const counts = POINT_KINDS.filter((kind) => mentions[kind] > 0).map((kind) =>
    t(`${kind}Mentions`, { count: mentions[kind] }),
  );
  return (
    <Column gap="sm" grow accessible testID={`corner-${name}`} style={styles.quarter}>
      <Words kind="label" color={palette.navy}>
        {t(name)}
      </Words>
      <Row wrap gap="xs" aria-hidden>
        {cornerMarks(mentions, MOST_MARKS).map((kind, index) => (
          <Mark key={index} kind={kind} />
        ))}
      </Row>
      <Words kind="small">{counts.join('\n') || t('untouched')}</Words>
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
      <Row wrap gap="lg" aria-hidden>
        {POINT_KINDS.map((kind) => (
          <Row key={kind} gap="xs">
            <Mark kind={kind} />
            <Words kind="small">{t(kind)}</Words>
          </Row>
        ))}
      </Row>
      {picture.unplaced > 0 && <Words kind="small">{t('unplaced', { count: picture.unplaced })}</Words>}
    </Column>
  );
}

const styles = StyleSheet.create({
  pitch: { borderRadius: corner.control, backgroundColor: palette.card, overflow: 'hidden' },
  half: { flexDirection: 'row', gap: LINE },
  quarter: { padding: space.lg, backgroundColor: palette.navyTint },
  halfway: { height: LINE, alignItems: 'center', justifyContent: 'center', zIndex: 1 },
  centreCircle: {
    width: CENTRE_CIRCLE,
    height: CENTRE_CIRCLE,
    borderRadius: corner.round,
    borderWidth: LINE,
    borderColor: palette.card,
  },
  mark: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: corner.round },
  strengths: { backgroundColor: palette.good },
  focusAreas: { borderWidth: LINE, borderColor: palette.action },
});
