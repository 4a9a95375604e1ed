import type { Player } from '@academy/contract/feedback';
import type { PlayerStory, RecurringStrength } from '@academy/contract/playerStory';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { useIsWide } from '@/components/useIsWide';
import { Words } from '@/components/Words';
import { Point, POINT_LOOKS } from './NoteParts';
import { SeasonCard } from './SeasonCard';
import { TargetsCard } from './TargetsCard';
import { useStoryText } from './text';

function StrengthsCard({ strengths }: { strengths: RecurringStrength[] }): ReactElement | null {
  const t = useStoryText();
  if (strengths.length === 0) return null;
  return (
    <Card testID="recurring-strengths">
      <Words kind="heading">{t('recurring')}</Words>
      {strengths.map(({ text, notes }) => (
        <Point key={text} look={POINT_LOOKS.strengths}>
          <Words>{text}</Words>
          <Words kind="small">{t('inNotes', { count: notes })}</Words>
        </Point>
      ))}
    </Card>
  );
}

/** What the shared notes add up to. A part with nothing to say is left out. */
export function Story({ player, story }: { player: Player; story: PlayerStory }): ReactElement {
  const { working, achieved } = story.targets;
  const sideBySide = useIsWide() && working.total + achieved.total > 0;
  const targets = (['working', 'achieved'] as const).map((status) => (
    <TargetsCard key={status} childId={player.id} story={story} status={status} />
  ));
  const patterns = (
    <>
      <StrengthsCard strengths={story.strengths} />
      <SeasonCard player={player} seasons={story.seasons} />
    </>
  );
  return sideBySide ? (
    <Row gap="md" style={styles.columns}>
      <Column grow>{targets}</Column>
      <Column grow>{patterns}</Column>
    </Row>
  ) : (
    <>
      {targets}
      {patterns}
    </>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' } });
