import type { ExpectedPlayer } from '@academy/contract/events';
import type { Paged } from '@academy/contract/http';
import { childName } from '@academy/contract/people';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRecord } from '@/api/usePaged';
import { Pill } from '@/components/Badges';
import { Card } from '@/components/Card';
import { ANSWER_LOOKS, type Standing } from '@/components/eventLooks';
import { Column, Row } from '@/components/Stack';
import { NotLoaded, shownData } from '@/components/states';
import { tones, typeScale } from '@/components/theme';
import { Words } from '@/components/Words';
import { useScheduleText } from './text';

const STANDINGS: Standing[] = ['going', 'not_going', 'unanswered'];

export function AttendanceCard({ eventId }: { eventId: string }): ReactElement {
  const t = useScheduleText();
  const query = useRecord<Paged<ExpectedPlayer>>('events', `/events/${eventId}/attendance`);
  const players = shownData(query)?.items;
  if (!players) return <NotLoaded query={query} />;

  const groups = STANDINGS.map((standing) => ({
    id: standing.replace('_', '-'),
    label: t(standing),
    tone: ANSWER_LOOKS[standing].tone,
    members: players.filter((player) => (player.answer ?? 'unanswered') === standing),
  }));

  function nameOf(player: ExpectedPlayer): string {
    const name = childName(player);
    return player.guardianName ? t('namesake', { name, guardian: player.guardianName }) : name;
  }

  return (
    <Card testID="attendance">
      <Row wrap style={styles.figures}>
        {groups.map(({ id, label, tone, members }) => (
          <Column key={id} testID={`attendance-count-${id}`} gap="xs" style={styles.figure}>
            <Words style={[typeScale.title, { color: tones[tone].ink }]}>{members.length}</Words>
            <Words kind="small">{label}</Words>
          </Column>
        ))}
      </Row>
      {players.length === 0 && <Words kind="small">{t('noPlayers')}</Words>}
      {groups
        .filter(({ members }) => members.length > 0)
        .map(({ id, label, tone, members }) => (
          <Column key={id} testID={`attendance-${id}`} gap="sm">
            <Words kind="overline">{label}</Words>
            <Row wrap>
              {members.map((player) => (
                <Pill key={player.childId} label={nameOf(player)} tone={tone} />
              ))}
            </Row>
          </Column>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, alignItems: 'center' },
});
