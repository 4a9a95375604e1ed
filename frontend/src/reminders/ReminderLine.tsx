import type { ClubEvent } from '@academy/contract/events';
import { reminderTiming } from '@academy/contract/reminderPlan';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { useNow } from '@/components/useNow';
import { Words } from '@/components/Words';
import { useClubTime } from '@/session/useClubTime';
import { useMe } from '@/session/useMe';
import { useReminderSync } from './sync';
import { useReminderText } from './text';

function routeOf(
  allowed: boolean,
  byEmail: boolean,
): 'comesAt' | 'comesByEmail' | 'comesElsewhere' | 'comesInTab' | 'notAllowed' {
  if (Platform.OS === 'web') return byEmail ? 'comesElsewhere' : 'comesInTab';
  if (allowed) return 'comesAt';
  return byEmail ? 'comesByEmail' : 'notAllowed';
}

/** When and how one child's reminder for an event comes, or why none will. */
export function ReminderLine({ event, childId }: { event: ClubEvent; childId: string }): ReactElement {
  const t = useReminderText();
  const time = useClubTime();
  const me = useMe();
  const allowed = useReminderSync((sync) => sync.allowed);
  const answer = event.rsvps.find((rsvp) => rsvp.childId === childId)?.answer ?? null;
  const timing = reminderTiming({ ...event, answer, cancelled: event.status === 'cancelled' }, me, useNow());
  const route = routeOf(allowed, me.reminderEmails);
  const comes = 'fireAt' in timing && route !== 'notAllowed';
  return (
    <Row testID="reminder-line">
      <Icon name={comes ? 'bell' : 'bell-off'} size={16} />
      <Words kind="small">
        {'fireAt' in timing ? t(route, { time: time.show(timing.fireAt, 'dayTime') }) : t(timing.reason)}
      </Words>
    </Row>
  );
}
