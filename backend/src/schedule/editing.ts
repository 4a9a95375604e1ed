import { isDeepStrictEqual } from 'node:util';
import { timeOrderProblem, type ClubEvent, type EventChange, type NewEvent } from '@academy/contract/events';
import { checkSchedulesFor, visibleEvent, type StoredEvent } from '../access/events';
import type { Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { allExist, insertAll } from '../db/queries';
import { newId, stamp, type Context } from '../platform/context';
import { conflict, invalid } from '../platform/refusals';
import { settleReminders } from '../reminders/cover';
import { keepHeld } from '../reminders/held';
import { readEvent } from './agenda';
import { tellOfEvent } from './notices';

async function store(tx: Context, viewer: Viewer, event: StoredEvent): Promise<void> {
  const { id, squadIds, ...columns } = event;
  checkSchedulesFor(viewer, squadIds);
  const problem = timeOrderProblem(event);
  if (problem) throw invalid(problem.field, problem.message);
  if (!(await allExist(tx.db, 'squads', squadIds))) throw invalid('squadIds', 'Squads: one of them no longer exists.');

  // Reminders that are already due follow the event as it was, and one that this change puts in the past is not owed.
  await settleReminders(tx);
  // Setting the id, even to itself, would make SQLite look through every table that refers to it.
  const row = { ...columns, updatedAt: stamp(tx) };
  await tx.db
    .insertInto('events')
    .values({ id, ...row })
    .onConflict((existing) => existing.column('id').doUpdateSet(row))
    .execute();
  await tx.db.deleteFrom('eventSquads').where('eventId', '=', id).execute();
  const links = squadIds.map((squadId) => ({ eventId: id, squadId }));
  await insertAll(tx.db, 'eventSquads', links);
}

export async function addEvent(tx: Context, viewer: Viewer, details: NewEvent): Promise<ClubEvent> {
  const event: StoredEvent = { ...details, id: newId(), status: 'scheduled', createdBy: viewer.id, revision: 1 };
  await store(tx, viewer, event);
  await tellOfEvent(tx, null, event);
  return readEvent(tx, viewer, event.id);
}

/** What a reminder says, and when. */
const IN_A_REMINDER = ['title', 'startAt', 'venueName', 'notes', 'reminderLeadMin', 'status'] as const;

function isSame(one: StoredEvent, other: StoredEvent): boolean {
  const unordered = (event: StoredEvent): object => ({ ...event, squadIds: new Set(event.squadIds) });
  return isDeepStrictEqual(unordered(one), unordered(other));
}

export async function changeEvent(tx: Context, viewer: Viewer, id: string, change: EventChange): Promise<ClubEvent> {
  const before = await visibleEvent(tx, viewer, id);
  checkSchedulesFor(viewer, before.squadIds);
  if (before.status === 'cancelled') {
    if (change.status === 'cancelled') return readEvent(tx, viewer, id);
    throw conflict('event_cancelled', 'This event is cancelled and cannot be changed. Add a new one instead.');
  }
  const given = Object.fromEntries(Object.entries(change).filter(([, value]) => value !== undefined));
  // A new revision would show every family as behind.
  if (isSame(before, { ...before, ...given })) return readEvent(tx, viewer, id);
  const after: StoredEvent = { ...before, ...given, revision: before.revision + 1 };
  await store(tx, viewer, after);
  if (IN_A_REMINDER.every((field) => before[field] === after[field]))
    await keepHeld(tx, id, before.revision, after.revision);
  if (after.status === 'cancelled') {
    await recordAct(tx, { action: 'event.cancelled', actorId: viewer.id, target: { type: 'event', id } });
  }
  await tellOfEvent(tx, before, after);
  return readEvent(tx, viewer, id);
}
