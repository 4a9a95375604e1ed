import { stamp, type Context } from '../platform/context';
import { giveUpPlace } from './waitlist';

/** Passes a child's coming places on to the waitlists. Call it before the child is removed. */
export async function releaseBookingsOf(tx: Context, childId: string): Promise<void> {
  const held = await tx.db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .select(['bookings.id', 'sessionId', 'childId'])
    .where('childId', '=', childId)
    .where('bookings.status', '<>', 'cancelled')
    .where((eb) => eb('startAt', '>', stamp(tx)).or('bookings.status', '=', 'waitlisted'))
    .execute();
  for (const booking of held) await giveUpPlace(tx, booking);
}
