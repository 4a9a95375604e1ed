import type { Booking } from '@academy/contract/bookings';
import type { ReactElement } from 'react';
import { api } from '@/api/client';
import { askFirst } from '@/components/askFirst';
import { Pill } from '@/components/Badges';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { useAction } from '@/components/useAction';
import { Words } from '@/components/Words';
import { timeSpan } from '@/schedule/describe';
import { useClubTime } from '@/session/useClubTime';
import { useBookingsText } from './text';

export function WhenAndWhere({ session }: { session: Booking['session'] }): ReactElement {
  const time = useClubTime();
  return (
    <Column gap="xs">
      <Row>
        <Icon name="calendar" size={16} />
        <Words kind="small">{`${time.show(session.startAt, 'day')}, ${timeSpan(session, time.zone)}`}</Words>
      </Row>
      <Row>
        <Icon name="map-pin" size={16} />
        <Words kind="small">{session.venueName}</Words>
      </Row>
    </Column>
  );
}

/** A child's name with their place or their position on the waitlist. */
export function Standing({ name, position }: { name: string; position: number | null }): ReactElement {
  const t = useBookingsText();
  return (
    <Row wrap testID="booking-standing">
      <Words kind="strong">{name}</Words>
      {position === null ? (
        <Pill tone="good" icon="check" label={t('confirmed')} />
      ) : (
        <Pill tone="caution" icon="clock" label={t('waitlisted', { position })} />
      )}
    </Row>
  );
}

export function CancelBookingButton({ booking }: { booking: Booking }): ReactElement {
  const t = useBookingsText();
  const cancelling = useAction(['bookings'], () => api.patch(`/bookings/${booking.id}`, { status: 'cancelled' }));
  const act = booking.position === null ? 'cancelBooking' : 'leaveWaitlist';

  async function cancel(): Promise<void> {
    const question = {
      title: t(`${act}Title`, { name: booking.childName }),
      message: t(`${act}Body`),
      confirmLabel: t(act),
      cancelLabel: t(`${act}Keep`),
    };
    if (await askFirst(question)) cancelling.mutate();
  }

  return (
    <Button
      testID={`cancel-booking-${booking.id}`}
      look="secondary"
      label={t(act)}
      busy={cancelling.isPending}
      onPress={() => void cancel()}
    />
  );
}
