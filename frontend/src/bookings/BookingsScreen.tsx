import type { Booking } from '@academy/contract/bookings';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { useMe } from '@/session/useMe';
import { CancelBookingButton, Standing, WhenAndWhere } from './parts';
import { useBookingLists } from './queries';
import { SessionCard } from './SessionCard';
import { useBookingsText } from './text';

const VIEWS = ['sessions', 'mine'] as const;

function BookingCard({ booking }: { booking: Booking }): ReactElement {
  return (
    <Card testID={`booking-${booking.id}`}>
      <Words kind="heading">{booking.session.title}</Words>
      <WhenAndWhere session={booking.session} />
      <Standing name={booking.childName} position={booking.position} />
      <Row>
        <CancelBookingButton booking={booking} />
      </Row>
    </Card>
  );
}

export function BookingsScreen(): ReactElement {
  const t = useBookingsText();
  const me = useMe();
  const runsClub = me.role === 'admin';
  const isGuardian = me.children.length > 0;
  const [view, setView] = useState<(typeof VIEWS)[number]>('sessions');
  const { sessions, bookings } = useBookingLists();

  const switcher = isGuardian && (
    <Chips
      testID="bookings-view"
      label={t('view')}
      choices={VIEWS.map((value) => ({ value, label: t(value) }))}
      value={view}
      onChoose={setView}
    />
  );
  const add = runsClub && (
    <Button testID="new-session" label={t('addSession')} onPress={() => router.push('/sessions/edit')} />
  );

  return (
    <Page tab scroll={false} overline={me.club.name} title={t('bookings')} action={add}>
      {view === 'mine' && isGuardian ? (
        <PagedList
          testID="my-bookings"
          query={bookings}
          header={switcher}
          empty={{ icon: 'bookmark', title: t('noBookings'), hint: t('noBookingsHint') }}
          renderItem={(booking) => <BookingCard booking={booking} />}
        />
      ) : (
        <PagedList
          testID="sessions"
          query={sessions}
          header={switcher}
          empty={{
            icon: 'bookmark',
            title: t('noSessions'),
            hint: t(runsClub ? 'noSessionsForAdmins' : 'noSessionsForFamilies'),
          }}
          renderItem={(session) => <SessionCard session={session} />}
        />
      )}
    </Page>
  );
}
