import type { BookableSession, Booking } from '@academy/contract/bookings';
import type { Instant } from '@academy/contract/fields';
import type { Bit } from './bit';

export interface BookingTables {
  sessions: Omit<BookableSession, 'squadIds' | 'placesLeft' | 'waitlistLength' | 'started' | 'bookings'> & {
    /** Otherwise it is for the squads in `sessionSquads` only. */
    allSquads: Bit;
    /** Rises with every edit that a reminder would show. */
    revision: number;
    updatedAt: Instant;
  };
  sessionSquads: { sessionId: string; squadId: string };
  bookings: Omit<Booking, 'childName' | 'guardianName' | 'session'>;
}
