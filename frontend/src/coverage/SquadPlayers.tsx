import { COVERED_WEEKS, type CoachedPlayer } from '@academy/contract/coaching';
import { childName } from '@academy/contract/people';
import { DAY_MS } from '@academy/contract/time';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { asOnePage } from '@/api/usePaged';
import { Medallion, Pill } from '@/components/Badges';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PagedList } from '@/components/PagedList';
import { Column, Row } from '@/components/Stack';
import { shownData } from '@/components/states';
import { space } from '@/components/theme';
import { useNow } from '@/components/useNow';
import { Words } from '@/components/Words';
import { unfinishedKeys } from '@/feedback/drafts';
import { useKeptDrafts } from '@/feedback/keptDrafts';
import { useSquadSheet } from '@/feedback/squadSheets';
import { usePlayerName } from '@/feedback/usePlayerName';
import { RoundStarter } from '@/round/RoundStarter';
import { useClubTime } from '@/session/useClubTime';
import { useCoverageText } from './text';

function PlayerRow({ player, drafts, now }: { player: CoachedPlayer; drafts: number; now: number }): ReactElement {
  const t = useCoverageText();
  const time = useClubTime();
  const { lastSharedAt, lastNoteRead } = player;
  const days = lastSharedAt ? (Date.parse(time.day(now)) - Date.parse(time.day(lastSharedAt))) / DAY_MS : Infinity;
  const since = days > 0 ? t('daysAgo', { count: days }) : t('today');
  return (
    <Card testID={`player-${player.id}`} style={styles.player} onPress={() => router.push(`/players/${player.id}`)}>
      <Medallion name={childName(player)} tone={days > COVERED_WEEKS * 7 ? 'caution' : 'action'} />
      <Column gap="xs" grow>
        <Row wrap style={styles.heading}>
          <Words kind="strong" style={styles.name}>
            {usePlayerName(player)}
          </Words>
          {drafts > 0 && <Pill tone="caution" label={t('drafts', { count: drafts })} />}
          {!!lastSharedAt && (
            <Pill tone={lastNoteRead ? 'good' : 'neutral'} label={t(lastNoteRead ? 'read' : 'unread')} />
          )}
        </Row>
        <Words kind="small">{lastSharedAt ? since : t('never')}</Words>
      </Column>
      <Icon name="chevron-right" />
    </Card>
  );
}

export function SquadPlayers({ squadId, above }: { squadId: string; above?: ReactNode }): ReactElement {
  const t = useCoverageText();
  const query = useSquadSheet(squadId);
  const kept = useKeptDrafts();
  const now = useNow();
  const sheet = shownData(query);
  const [first] = sheet?.players ?? [];
  return (
    <PagedList
      testID="squad-players"
      query={asOnePage(query, sheet?.players)}
      header={
        <>
          {above}
          {sheet && first?.canWrite && <RoundStarter key={squadId} sheet={sheet} />}
          {first && <Words kind="overline">{t('order')}</Words>}
        </>
      }
      renderItem={(player) => <PlayerRow player={player} drafts={unfinishedKeys(player, kept).length} now={now} />}
      empty={{ icon: 'users', title: t('noPlayers'), hint: t('noPlayersHint') }}
    />
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  heading: { gap: space.xs },
  name: { flexGrow: 1, flexShrink: 1 },
});
