import type { Instant } from '@academy/contract/fields';
import type { Bit } from '../columns';

export interface BookingTables {
  /** Bookable sessions. */
  sessions: {
    id: string;
    title: string;
    description: string;
    startAt: Instant;
    endAt: Instant;
    venueName: string;
    capacity: number;
    /** Otherwise it is for the squads in `sessionSquads` only. */
    allSquads: Bit;
    status: 'open' | 'closed' | 'cancelled';
    /** Rises with every edit that a reminder would show. */
    revision: number;
    updatedAt: Instant;
  };
  sessionSquads: { sessionId: string; squadId: string };
  bookings: {
    id: string;
    sessionId: string;
    childId: string;
    guardianId: string | null;
    status: 'confirmed' | 'waitlisted' | 'cancelled';
    position: number | null;
    createdAt: Instant;
  };
}
