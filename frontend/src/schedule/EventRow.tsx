import type { ClubEvent } from '@academy/contract/events';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Medallion, Pill } from '@/components/Badges';
import { Card } from '@/components/Card';
import { ANSWER_LOOKS, KIND_ICONS } from '@/components/eventLooks';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { palette } from '@/components/theme';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { squadNames, timeSpan } from './describe';
import { useScheduleText } from './text';

export function EventRow({ event }: { event: ClubEvent }): ReactElement {
  const t = useScheduleText();
  const me = useMe();
  const cancelled = event.status === 'cancelled';
  const chips = me.children.flatMap((child) => {
    const rsvp = event.rsvps.find(({ childId }) => childId === child.id);
    if (!rsvp) return [];
    const standing = rsvp.answer ?? 'unanswered';
    const label = t('childAnswer', { name: child.firstName, answer: t(standing) });
    return <Pill key={child.id} label={label} {...ANSWER_LOOKS[standing]} />;
  });

  return (
    <Card testID={`event-row-${event.id}`} style={styles.card} onPress={() => router.push(`/events/${event.id}`)}>
      <Medallion icon={KIND_ICONS[event.kind]} tone={event.kind === 'training' ? 'neutral' : 'action'} />
      <Column gap="xs" grow>
        <Words kind="label" color={palette.navy}>
          {timeSpan(event, me.club.zone)} · {t(event.kind)}
        </Words>
        <Words kind="strong" style={cancelled && styles.struck}>
          {event.title}
        </Words>
        <Words kind="small">{event.venueName}</Words>
        <Row wrap gap="xs">
          {cancelled ? <Pill label={t('cancelled')} tone="bad" icon="slash" /> : chips}
          {chips.length === 0 && <Pill label={squadNames(event, me)} />}
        </Row>
      </Column>
      <Icon name="chevron-right" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  struck: { textDecorationLine: 'line-through', color: palette.quiet },
});
