import type { BookableSession, Booking } from '@academy/contract/bookings';
import { usePaged, type PagedQuery } from '@/api/usePaged';
import { useMe } from '@/session/useMe';

/** Both lists load together, so both are there offline. */
export function useBookingLists(): { sessions: PagedQuery<BookableSession>; bookings: PagedQuery<Booking> } {
  return {
    sessions: usePaged('bookings', '/sessions'),
    bookings: usePaged('bookings', '/bookings', { mine: true }, useMe().children.length > 0),
  };
}
