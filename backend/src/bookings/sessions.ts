import {
  END_BEFORE_START,
  type BookableSession,
  type NewSession,
  type SessionChange,
} from '@academy/contract/bookings';
import { sessionAudienceIds } from '../access/bookings';
import { admit } from '../access/standing';
import type { Viewer } from '../access/viewer';
import { allExist, insertAll } from '../db/queries';
import { bit } from '../db/tables/bit';
import { newId, stamp, type Context } from '../platform/context';
import { conflict, invalid } from '../platform/refusals';
import { alertFamilies, refreshFamilies } from './notices';
import { readSession } from './sessionQueries';
import { settleWaitlist } from './waitlist';

function checkTimes({ startAt, endAt }: Pick<BookableSession, 'startAt' | 'endAt'>): void {
  if (endAt <= startAt) throw invalid('endAt', END_BEFORE_START);
}

async function offerTo(tx: Context, sessionId: string, squadIds: string[]): Promise<void> {
  if (!(await allExist(tx.db, 'squads', squadIds))) throw invalid('squadIds', 'Squads must be squads of this club.');
  await tx.db
    .updateTable('sessions')
    .set({ allSquads: bit(squadIds.length === 0) })
    .where('id', '=', sessionId)
    .execute();
  await tx.db.deleteFrom('sessionSquads').where('sessionId', '=', sessionId).execute();
  await insertAll(
    tx.db,
    'sessionSquads',
    squadIds.map((squadId) => ({ sessionId, squadId })),
  );
}

export async function addSession(
  tx: Context,
  viewer: Viewer,
  { squadIds, ...details }: NewSession,
): Promise<BookableSession> {
  checkTimes(details);
  const id = newId();
  await insertAll(tx.db, 'sessions', [{ id, ...details, allSquads: 1, revision: 1, updatedAt: stamp(tx) }]);
  await offerTo(tx, id, squadIds ?? []);
  const session = await readSession(tx, viewer, id);
  await refreshFamilies(tx, id, [], await sessionAudienceIds(tx, session.squadIds));
  return session;
}

export async function changeSession(
  tx: Context,
  viewer: Viewer,
  id: string,
  change: SessionChange,
): Promise<BookableSession> {
  const before = await readSession(tx, viewer, id);
  admit(viewer, 'admins');
  if (before.status === 'cancelled') {
    if (change.status === 'cancelled') return before;
    throw conflict('session_cancelled', 'This session is cancelled, so it cannot be changed.');
  }
  const { squadIds, ...details } = change;
  const after = { ...before, ...details };
  checkTimes(after);
  const confirmed = before.capacity - before.placesLeft;
  if (after.capacity < confirmed) {
    throw invalid('capacity', `Capacity must be at least ${confirmed}, the number of confirmed bookings.`);
  }

  const moved = (['startAt', 'endAt', 'venueName'] as const).some((field) => after[field] !== before[field]);
  const revised = moved || after.title !== before.title || after.status === 'cancelled';
  await tx.db
    .updateTable('sessions')
    .set((eb) => ({ ...details, revision: eb('revision', '+', bit(revised)), updatedAt: stamp(tx) }))
    .where('id', '=', id)
    .execute();
  if (squadIds !== undefined) await offerTo(tx, id, squadIds ?? []);

  const live = tx.db.selectFrom('bookings').where('sessionId', '=', id).where('status', '<>', 'cancelled');
  const childIds = (await live.select('childId').execute()).map((booking) => booking.childId);
  if (after.status === 'cancelled') {
    await tx.db
      .updateTable('bookings')
      .set({ status: 'cancelled', position: null })
      .where('sessionId', '=', id)
      .execute();
    await alertFamilies(tx, after, childIds, 'sessionCancelled');
  } else {
    if (moved) await alertFamilies(tx, after, childIds, 'moved', before);
    await settleWaitlist(tx, id);
  }

  const session = await readSession(tx, viewer, id);
  const squadsConcerned = before.squadIds && session.squadIds && [...before.squadIds, ...session.squadIds];
  await refreshFamilies(tx, id, childIds, await sessionAudienceIds(tx, squadsConcerned));
  return session;
}
