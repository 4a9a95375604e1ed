import { object, type InferType } from 'yup';
import {
  flag,
  instant,
  oneOf,
  optionalText,
  recordId,
  recordIds,
  requiredText,
  wholeNumber,
  type Instant,
} from './fields';
import { pageQuery } from './http';

export const MAX_CAPACITY = 200;

export interface BookableSession {
  id: string;
  title: string;
  description: string;
  startAt: Instant;
  endAt: Instant;
  venueName: string;
  capacity: number;
  /** Null when it is open to every squad. */
  squadIds: string[] | null;
  status: 'open' | 'closed' | 'cancelled';
  placesLeft: number;
  waitlistLength: number;
  /** By the server's clock when this was read. */
  started: boolean;
  /** The places that the caller's own children hold or wait for. */
  bookings: Pick<Booking, 'id' | 'childId' | 'status' | 'position'>[];
}

export interface Booking {
  id: string;
  sessionId: string;
  childId: string;
  guardianId: string | null;
  status: 'confirmed' | 'waitlisted' | 'cancelled';
  /** Counts from 1 on the waitlist, and is null off it. */
  position: number | null;
  createdAt: Instant;
  childName: string;
  guardianName: string | null;
  session: Pick<BookableSession, 'title' | 'startAt' | 'endAt' | 'venueName'>;
}

export function isOfferedTo(session: Pick<BookableSession, 'squadIds'>, squadId: string): boolean {
  return session.squadIds?.includes(squadId) ?? true;
}

export const END_BEFORE_START = 'End must be after the start.';

const sessionFields = {
  title: requiredText('Title', 120),
  description: optionalText('Description', 2000),
  startAt: instant('Start'),
  endAt: instant('End'),
  venueName: requiredText('Venue name', 120),
  capacity: wholeNumber('Capacity', 1, MAX_CAPACITY),
  /** Null and an empty list both mean every squad. */
  squadIds: recordIds('Squads').nullable().optional(),
  status: oneOf('Status', ['open', 'closed'] as const),
};

export const newSession = object({
  ...sessionFields,
  description: sessionFields.description.default(''),
  status: sessionFields.status.default('open'),
});
export type NewSession = InferType<typeof newSession>;

export const sessionChange = object({
  ...sessionFields,
  title: sessionFields.title.min(1, 'Title is required.'),
  venueName: sessionFields.venueName.min(1, 'Venue name is required.'),
  startAt: sessionFields.startAt.min(1, 'Start is required.'),
  endAt: sessionFields.endAt.min(1, 'End is required.'),
  status: oneOf('Status', ['open', 'closed', 'cancelled'] as const),
}).partial();
export type SessionChange = InferType<typeof sessionChange>;

export const newBooking = object({ sessionId: recordId('Session'), childId: recordId('Child') });
export type NewBooking = InferType<typeof newBooking>;

export const bookingChange = object({ status: oneOf('Status', ['cancelled'] as const) });

export const bookingsQuery = pageQuery.shape({
  /** Keeps to the confirmed and waitlisted bookings of one session. */
  sessionId: recordId('Session').optional(),
  /** Keeps to what the caller's own children hold or wait for, in sessions that have not ended. */
  mine: flag('Mine').default(false),
});
export type BookingsQuery = InferType<typeof bookingsQuery>;
