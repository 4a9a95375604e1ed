import type { ClubEvent } from '@academy/contract/events';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { askFirst } from '@/components/askFirst';
import { Pill } from '@/components/Badges';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { Row } from '@/components/Stack';
import { Loaded, shownData } from '@/components/states';
import { useAction } from '@/components/useAction';
import { useNow } from '@/components/useNow';
import { useRouteIds } from '@/components/useRouteIds';
import { Words } from '@/components/Words';
import { EventReach } from '@/reach/EventReach';
import { EventRoundButton } from '@/round/EventRoundButton';
import { useMe } from '@/session/useMe';
import { AttendanceCard } from './AttendanceCard';
import { mayChange, seesAttendance, squadNames } from './describe';
import { EventFacts, KitNotes } from './EventFacts';
import { useClubEvent } from './queries';
import { RsvpCard } from './RsvpCard';
import { useScheduleText } from './text';

function CancelButton({ eventId }: { eventId: string }): ReactElement {
  const t = useScheduleText();
  const cancelling = useAction(['events'], () => api.patch(`/events/${eventId}`, { status: 'cancelled' }));

  async function cancel(): Promise<void> {
    const question = {
      title: t('cancelTitle'),
      message: t('cancelBody'),
      confirmLabel: t('cancelEvent'),
      cancelLabel: t('keepEvent'),
    };
    if (await askFirst(question)) cancelling.mutate();
  }

  return (
    <Button
      testID="cancel-event"
      look="danger"
      icon="slash"
      label={t('cancelEvent')}
      busy={cancelling.isPending}
      onPress={() => void cancel()}
    />
  );
}

function EventBody({ event }: { event: ClubEvent }): ReactElement {
  const t = useScheduleText();
  const me = useMe();
  const isAhead = Date.parse(event.endAt) > useNow();
  const cards = me.children.flatMap((child) => {
    const rsvp = event.rsvps.find(({ childId }) => childId === child.id);
    return rsvp ? <RsvpCard key={child.id} event={event} child={child} rsvp={rsvp} /> : [];
  });
  return (
    <>
      {event.status === 'cancelled' && (
        <Row>
          <Pill testID="event-cancelled" label={t('cancelled')} tone="bad" icon="slash" />
        </Row>
      )}
      <EventFacts event={event} />
      {cards}
      {/* Notes can be long, and must not push the answers out of reach. */}
      {!!event.notes && <KitNotes notes={event.notes} />}
      <EventRoundButton event={event} />
      {seesAttendance(event, me) && (
        <>
          <Words kind="heading">{t('attendance')}</Words>
          <AttendanceCard eventId={event.id} />
          {isAhead && <EventReach eventId={event.id} />}
        </>
      )}
      {mayChange(event, me) && <CancelButton eventId={event.id} />}
    </>
  );
}

export function EventScreen(): ReactElement {
  const t = useScheduleText();
  const me = useMe();
  const { id } = useRouteIds<{ id: string }>();
  const query = useClubEvent(id);
  const event = shownData(query);
  const edit = event && mayChange(event, me) && (
    <Button
      testID="edit-event"
      look="secondary"
      label={t('edit')}
      onPress={() => router.push(`/events/edit?id=${id}`)}
    />
  );
  return (
    <Page
      title={event?.title ?? t('event')}
      overline={event && `${t(event.kind)} · ${squadNames(event, me)}`}
      action={edit}
    >
      <Loaded query={query}>{(loaded) => <EventBody event={loaded} />}</Loaded>
    </Page>
  );
}
