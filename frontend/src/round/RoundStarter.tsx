import type { RecentEvent, SquadSheet } from '@academy/contract/coaching';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Medallion, Pill } from '@/components/Badges';
import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { KIND_ICONS } from '@/components/eventLooks';
import { RowWords } from '@/components/headings';
import { Column, Row } from '@/components/Stack';
import { useNow } from '@/components/useNow';
import { unfinishedKeys } from '@/feedback/drafts';
import { useKeptDrafts } from '@/feedback/keptDrafts';
import { splitEvents } from '@/feedback/squadSheets';
import { PhrasesLink } from '@/phrases/PhrasesLink';
import { useClubTime } from '@/session/useClubTime';
import { Progress } from './Progress';
import { isWaiting, keyPrefix } from './steps';
import { useRoundText } from './text';
import { openRound, useSteps } from './useRound';

interface RoundProps {
  sheet: SquadSheet;
  event: RecentEvent | undefined;
}

function useHeading({ event }: RoundProps): { leading: ReactElement; title: string; detail: string; testID: string } {
  const t = useRoundText();
  const time = useClubTime();
  return {
    leading: <Medallion icon={event ? KIND_ICONS[event.kind] : 'users'} />,
    title: event?.title ?? t('wholeSquad'),
    detail: event ? time.show(event.startAt, 'dayTime') : t('wholeSquadHint'),
    testID: `start-round-${event?.id ?? 'squad'}`,
  };
}

function MainRound(round: RoundProps): ReactElement {
  const t = useRoundText();
  const { leading, title, detail, testID } = useHeading(round);
  const steps = useSteps(round.sheet, round.event);
  const isBegun = steps.some(({ state }) => state !== 'blank');
  const isOver = isBegun && !steps.some(isWaiting);
  const label = isOver ? 'reopen' : 'resume';
  return (
    <Card>
      <Row gap="md">
        {leading}
        <RowWords title={title} detail={detail} />
      </Row>
      {isBegun && <Progress steps={steps} />}
      <Button
        testID={testID}
        look={isOver ? 'secondary' : 'primary'}
        icon="edit-3"
        label={t(isBegun ? label : 'start')}
        onPress={() => openRound(round.sheet, round.event)}
      />
    </Card>
  );
}

function OtherRound(round: RoundProps): ReactElement {
  const t = useRoundText();
  const count = useSteps(round.sheet, round.event).filter(isWaiting).length;
  return (
    <RowCard
      {...useHeading(round)}
      trailing={count > 0 && <Pill tone="caution" label={t('drafts', { count })} />}
      onPress={() => openRound(round.sheet, round.event)}
    />
  );
}

/** Leads with the latest event. A round with unshared notes always shows, and the rest are a tap away. */
export function RoundStarter({ sheet }: { sheet: SquadSheet }): ReactElement {
  const t = useRoundText();
  const kept = useKeptDrafts();
  const [showsAll, setShowsAll] = useState(false);
  const [main, ...others] = [...splitEvents(sheet, useNow()).past, undefined];
  const unfinished = sheet.players.flatMap((player) => unfinishedKeys(player, kept));
  const earlier = others.filter((event) => !!event);
  const listed = [...(main ? [undefined] : []), ...earlier].filter(
    (event) => showsAll || unfinished.some((key) => key.startsWith(keyPrefix(event))),
  );
  return (
    <Column gap="sm">
      <MainRound sheet={sheet} event={main} />
      {listed.map((event) => (
        <OtherRound key={event?.id ?? ''} sheet={sheet} event={event} />
      ))}
      <Row style={styles.links}>
        {listed.length < others.length && (
          <Button
            testID="more-rounds"
            look="plain"
            icon="calendar"
            label={t('otherRounds')}
            onPress={() => setShowsAll(true)}
          />
        )}
        <PhrasesLink stage={sheet.players[0]?.usualStage} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', flexWrap: 'wrap' } });
