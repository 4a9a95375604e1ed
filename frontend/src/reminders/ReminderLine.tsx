import type { ClubEvent } from '@academy/contract/events';
import { reminderTiming } from '@academy/contract/reminderPlan';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useMe } from '@/session/useMe';
import { useReminderSync } from './sync';
import { useReminderText } from './text';
import { useNow } from './useNow';

/** When one child's reminder for an event comes, or why none will. */
export function ReminderLine({ event, childId }: { event: ClubEvent; childId: string }): ReactElement {
  const t = useReminderText();
  const time = useClubTime();
  const allowed = useReminderSync((sync) => sync.allowed);
  const answer = event.rsvps.find((rsvp) => rsvp.childId === childId)?.answer ?? null;
  const timing = reminderTiming({ ...event, answer, cancelled: event.status === 'cancelled' }, useMe(), useNow());
  const fireAt = allowed && 'fireAt' in timing ? timing.fireAt : null;
  const reason = 'reason' in timing ? timing.reason : 'notAllowed';
  return (
    <Row testID="reminder-line">
      <Icon name={fireAt ? 'bell' : 'bell-off'} size={16} />
      <Words kind="small">{fireAt ? t('comesAt', { time: time.show(fireAt, 'dayTime') }) : t(reason)}</Words>
    </Row>
  );
}
