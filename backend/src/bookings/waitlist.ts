import { activeUserIds } from '../access/recipients';
import { among } from '../db/queries';
import { idsOf } from '../db/rows';
import { stamp, type Context } from '../platform/context';
import { alertFamilies, refreshFamilies } from './notices';

/** Gives free places to the front of the queue and closes up the rest. Answers with the children who moved. */
export async function settleWaitlist(tx: Context, sessionId: string): Promise<string[]> {
  const session = await tx.db.selectFrom('sessions').selectAll().where('id', '=', sessionId).executeTakeFirstOrThrow();
  const bookings = tx.db
    .selectFrom('bookings')
    .select(['id', 'childId', 'position'])
    .where('sessionId', '=', sessionId);
  const confirmed = await bookings.where('status', '=', 'confirmed').execute();
  const queue = await bookings.where('status', '=', 'waitlisted').orderBy('position').execute();

  const promoted = queue.splice(0, session.startAt > stamp(tx) ? session.capacity - confirmed.length : 0);
  await tx.db
    .updateTable('bookings')
    .set({ status: 'confirmed', position: null })
    .where(among('id', idsOf(promoted)))
    .execute();
  const movedIds = promoted.map((booking) => booking.childId);
  await alertFamilies(tx, session, movedIds, 'promoted');

  for (const [index, booking] of queue.entries()) {
    if (booking.position === index + 1) continue;
    await tx.db
      .updateTable('bookings')
      .set({ position: index + 1 })
      .where('id', '=', booking.id)
      .execute();
    movedIds.push(booking.childId);
  }
  return movedIds;
}

export async function giveUpPlace(
  tx: Context,
  booking: { id: string; sessionId: string; childId: string },
): Promise<void> {
  await tx.db
    .updateTable('bookings')
    .set({ status: 'cancelled', position: null })
    .where('id', '=', booking.id)
    .execute();
  const movedIds = await settleWaitlist(tx, booking.sessionId);
  await refreshFamilies(tx, booking.sessionId, [booking.childId, ...movedIds], await activeUserIds(tx, 'admin'));
}
