import type { Booking, BookingsQuery, NewBooking } from '@academy/contract/bookings';
import type { Paged } from '@academy/contract/http';
import { childName } from '@academy/contract/people';
import { sql, type Expression, type SqlBool } from 'kysely';
import { checkBooksFor, bookingsSeenBy, ofOwnChildren } from '../access/bookings';
import { activeUserIds } from '../access/recipients';
import { isGuardianOf } from '../access/standing';
import type { Viewer } from '../access/viewer';
import { pastCursor, toPage } from '../db/paging';
import { among, insertAll } from '../db/queries';
import { newId, stamp, type Context } from '../platform/context';
import { conflict, found } from '../platform/refusals';
import { alertFamilies, refreshFamilies } from './notices';
import { readSession } from './sessionQueries';
import { giveUpPlace } from './waitlist';

/** By session, and within one in the order they were made. SQLite reads a cross join from its leading table. */
async function bookingsWhere(
  ctx: Context,
  viewer: Viewer,
  conditions: Expression<SqlBool>[],
  limit: number,
  leadingTable: 'bookings' | 'sessions' = 'bookings',
): Promise<Booking[]> {
  const rows = await ctx.db
    .selectFrom(leadingTable)
    .crossJoin(leadingTable === 'sessions' ? 'bookings' : 'sessions')
    .whereRef('sessions.id', '=', 'bookings.sessionId')
    .innerJoin('children', 'children.id', 'bookings.childId')
    .leftJoin('users', 'users.id', 'bookings.guardianId')
    .selectAll('bookings')
    .select(['title', 'startAt', 'endAt', 'venueName', 'firstName', 'lastInitial', 'displayName as guardianName'])
    .where((eb) => eb.and([bookingsSeenBy(viewer), ...conditions]))
    .orderBy('startAt')
    .orderBy('bookings.id')
    .limit(limit)
    .execute();
  return rows.map(({ title, startAt, endAt, venueName, firstName, lastInitial, ...booking }) => ({
    ...booking,
    childName: childName({ firstName, lastInitial }),
    session: { title, startAt, endAt, venueName },
  }));
}

export async function listBookings(ctx: Context, viewer: Viewer, query: BookingsQuery): Promise<Paged<Booking>> {
  const conditions = [pastCursor(query.cursor, 'asc', { startAt: 'text', 'bookings.id': 'text' })];
  if (query.sessionId) conditions.push(among('sessions.id', [query.sessionId]));
  if (query.mine) conditions.push(ofOwnChildren(viewer), sql`"endAt" > ${stamp(ctx)}`);
  if (query.sessionId || query.mine) conditions.push(sql`bookings.status <> 'cancelled'`);
  const leadingTable = viewer.role === 'admin' && !query.mine ? 'sessions' : 'bookings';
  const bookings = await bookingsWhere(ctx, viewer, conditions, query.limit + 1, leadingTable);
  return toPage(bookings, query.limit, (booking) => [booking.session.startAt, booking.id]);
}

export async function readBooking(ctx: Context, viewer: Viewer, id: string): Promise<Booking> {
  return found((await bookingsWhere(ctx, viewer, [among('bookings.id', [id])], 1))[0], 'booking');
}

export async function book(tx: Context, viewer: Viewer, { sessionId, childId }: NewBooking): Promise<Booking> {
  const session = await readSession(tx, viewer, sessionId);
  await checkBooksFor(tx, viewer, session, childId);
  if (session.status !== 'open')
    throw conflict('session_closed', `This session is ${session.status}, so it cannot be booked.`);
  if (session.started) throw conflict('session_started', 'This session has already started.');
  if (session.bookings.some((booking) => booking.childId === childId)) {
    throw conflict('already_booked', 'That child is already booked or on the waitlist for this session.');
  }
  const id = newId();
  const place =
    session.placesLeft > 0
      ? ({ status: 'confirmed', position: null } as const)
      : ({ status: 'waitlisted', position: session.waitlistLength + 1 } as const);
  await insertAll(tx.db, 'bookings', [
    { id, sessionId, childId, guardianId: viewer.id, createdAt: stamp(tx), ...place },
  ]);
  await refreshFamilies(tx, sessionId, [childId], await activeUserIds(tx, 'admin'));
  return readBooking(tx, viewer, id);
}

export async function cancelBooking(tx: Context, viewer: Viewer, id: string): Promise<Booking> {
  const booking = await readBooking(tx, viewer, id);
  if (booking.status === 'cancelled') return booking;
  await giveUpPlace(tx, booking);
  if (!isGuardianOf(viewer, booking.childId)) {
    await alertFamilies(tx, { ...booking.session, id: booking.sessionId }, [booking.childId], 'bookingCancelled');
  }
  return readBooking(tx, viewer, id);
}
