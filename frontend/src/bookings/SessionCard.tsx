import { isOfferedTo, type BookableSession } from '@academy/contract/bookings';
import { childName, type ChildProfile } from '@academy/contract/people';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { Pill } from '@/components/Badges';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { Standing, WhenAndWhere } from './parts';
import { useBookingsText } from './text';

function Availability({ session }: { session: BookableSession }): ReactElement {
  const t = useBookingsText();
  if (session.status === 'cancelled') return <Pill tone="bad" icon="slash" label={t('cancelled')} />;
  if (session.started) return <Pill label={t('started')} />;
  return (
    <>
      {session.status === 'closed' && <Pill icon="lock" label={t('closed')} />}
      {session.placesLeft > 0 ? (
        <Pill tone="action" label={t('placesLeft', { count: session.placesLeft })} />
      ) : (
        <Pill tone="caution" label={t('full')} />
      )}
      {session.waitlistLength > 0 && <Pill label={t('waiting', { count: session.waitlistLength })} />}
    </>
  );
}

export function SessionFacts({ session }: { session: BookableSession }): ReactElement {
  const t = useBookingsText();
  const squads = useMe().squads.filter((squad) => isOfferedTo(session, squad.id));
  return (
    <>
      <Row wrap>
        <Availability session={session} />
        <Words kind="tag">{session.squadIds ? squads.map((squad) => squad.name).join(', ') : t('everySquad')}</Words>
      </Row>
      <WhenAndWhere session={session} />
      {!!session.description && <Words>{session.description}</Words>}
    </>
  );
}

function BookButton({ sessionId, child }: { sessionId: string; child: ChildProfile }): ReactElement {
  const t = useBookingsText();
  const booking = useAction(['bookings'], () => api.post('/bookings', { sessionId, childId: child.id }));
  return (
    <Button
      testID={`book-${child.id}`}
      label={t('bookFor', { name: child.firstName })}
      busy={booking.isPending}
      onPress={() => booking.mutate()}
    />
  );
}

export function SessionCard({ session }: { session: BookableSession }): ReactElement {
  const t = useBookingsText();
  const me = useMe();
  const placeOf = (child: ChildProfile): BookableSession['bookings'][number] | undefined =>
    session.bookings.find((booking) => booking.childId === child.id);
  const isOpen = session.status === 'open' && !session.started;
  const bookable = me.children.filter((child) => isOpen && isOfferedTo(session, child.squadId) && !placeOf(child));

  return (
    <Card testID={`session-${session.id}`}>
      <Words kind="heading">{session.title}</Words>
      <SessionFacts session={session} />
      {me.children.map((child) => {
        const place = placeOf(child);
        return place && <Standing key={child.id} name={childName(child)} position={place.position} />;
      })}
      {bookable.length > 0 && session.placesLeft === 0 && <Words kind="small">{t('joinsWaitlist')}</Words>}
      {(bookable.length > 0 || me.role === 'admin') && (
        <Row wrap>
          {bookable.map((child) => (
            <BookButton key={child.id} sessionId={session.id} child={child} />
          ))}
          {me.role === 'admin' && (
            <Button
              testID="who-is-booked"
              look="secondary"
              icon="users"
              label={t('whoIsBooked')}
              onPress={() => router.push(`/sessions/${session.id}`)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
