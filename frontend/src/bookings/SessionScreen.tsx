import type { BookableSession, Booking } from '@academy/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { usePaged, useRecord } from '@/api/usePaged';
import { askFirst } from '@/components/askFirst';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { Column, Row, RowOrColumn } from '@/components/Stack';
import { NotLoaded, shownData } from '@/components/states';
import { useAction } from '@/components/useAction';
import { useRouteIds } from '@/components/useRouteIds';
import { Words } from '@/components/Words';
import { CancelBookingButton, Standing } from './parts';
import { SessionFacts } from './SessionCard';
import { useBookingsText } from './text';

function CancelSessionButton({ id }: { id: string }): ReactElement {
  const t = useBookingsText();
  const cancelling = useAction(['bookings'], () => api.patch(`/sessions/${id}`, { status: 'cancelled' }));

  async function cancel(): Promise<void> {
    const question = {
      title: t('cancelSessionTitle'),
      message: t('cancelSessionBody'),
      confirmLabel: t('cancelSession'),
      cancelLabel: t('keepSession'),
    };
    if (await askFirst(question)) cancelling.mutate();
  }

  return (
    <Row>
      <Button
        testID="cancel-session"
        look="danger"
        icon="slash"
        label={t('cancelSession')}
        busy={cancelling.isPending}
        onPress={() => void cancel()}
      />
    </Row>
  );
}

function BookedChild({ booking }: { booking: Booking }): ReactElement {
  const t = useBookingsText();
  return (
    <Card>
      <Standing name={booking.childName} position={booking.position} />
      <RowOrColumn>
        <Column grow>
          {!!booking.guardianName && <Words kind="small">{t('bookedBy', { name: booking.guardianName })}</Words>}
        </Column>
        <CancelBookingButton booking={booking} />
      </RowOrColumn>
    </Card>
  );
}

/** An admin's view of one session and who is booked on it. */
export function SessionScreen(): ReactElement {
  const t = useBookingsText();
  const { id } = useRouteIds<{ id: string }>();
  const query = useRecord<BookableSession>('bookings', `/sessions/${id}`);
  const bookings = usePaged<Booking>('bookings', '/bookings', { sessionId: id });
  const session = shownData(query);
  if (!session) {
    return (
      <Page title={t('session')}>
        <NotLoaded query={query} />
      </Page>
    );
  }

  const isLive = session.status !== 'cancelled';
  const edit = isLive && (
    <Button
      testID="edit-session"
      look="secondary"
      label={t('edit')}
      onPress={() => router.push(`/sessions/edit?id=${id}`)}
    />
  );
  return (
    <Page scroll={false} overline={t('session')} title={session.title} action={edit}>
      <PagedList
        testID="booked"
        query={bookings}
        header={
          <>
            <Card>
              <SessionFacts session={session} />
              {isLive && <CancelSessionButton id={id} />}
            </Card>
            <Words kind="heading">{t('whoIsBooked')}</Words>
          </>
        }
        empty={{ icon: 'users', title: t('nobodyBooked') }}
        renderItem={(booking) => <BookedChild booking={booking} />}
      />
    </Page>
  );
}
