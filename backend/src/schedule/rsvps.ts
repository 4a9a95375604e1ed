import { answersCloseAt, DEADLINE_PASSED, type Rsvp, type RsvpChoice, type RsvpQuery } from '@academy/contract/events';
import type { Paged } from '@academy/contract/http';
import { attendanceSquadIds, visibleEvent } from '../access/events';
import { squadOfSeenChild } from '../access/people';
import { coachIdsOf, guardianIdsOf } from '../access/recipients';
import { isGuardianOf, ownChildIds } from '../access/standing';
import type { Viewer } from '../access/viewer';
import { pastCursor, toPage } from '../db/paging';
import { among } from '../db/queries';
import { queuePush } from '../outbox/pushes';
import { newId, stamp, type Context } from '../platform/context';
import { conflict, forbidden, invalid } from '../platform/refusals';

export async function answerEvent(tx: Context, viewer: Viewer, choice: RsvpChoice): Promise<Rsvp> {
  const { eventId, childId, answer } = choice;
  const event = await visibleEvent(tx, viewer, eventId);
  const squadId = await squadOfSeenChild(tx, viewer, childId);
  if (!isGuardianOf(viewer, childId)) throw forbidden('Only a child’s guardian can answer for them.');
  if (!event.squadIds.includes(squadId)) throw invalid('childId', 'Child is not in a squad that this event is for.');
  if (event.status === 'cancelled') throw conflict('event_cancelled', 'This event has been cancelled.');
  if (stamp(tx) >= answersCloseAt(event)) throw conflict('deadline_passed', DEADLINE_PASSED);

  const latest = { guardianId: viewer.id, answer, updatedAt: stamp(tx) };
  const rsvp = await tx.db
    .insertInto('rsvps')
    .values({ id: newId(), eventId, childId, ...latest })
    .onConflict((existing) => existing.columns(['eventId', 'childId']).doUpdateSet(latest))
    .returningAll()
    .executeTakeFirstOrThrow();
  const watchers = [...(await guardianIdsOf(tx, childId)), ...(await coachIdsOf(tx, [squadId]))];
  await queuePush(tx, watchers, { topic: 'events', subjectId: eventId });
  return rsvp;
}

/** A guardian gets their own children's answers, and staff those of the squads they run. */
export async function listRsvps(ctx: Context, viewer: Viewer, query: RsvpQuery): Promise<Paged<Rsvp>> {
  const event = await visibleEvent(ctx, viewer, query.eventId);
  const rows = await ctx.db
    .selectFrom('rsvps')
    .innerJoin('children', 'children.id', 'rsvps.childId')
    .selectAll('rsvps')
    .where('eventId', '=', event.id)
    .where('archivedAt', 'is', null)
    .where(among('squadId', event.squadIds))
    .where((eb) => eb.or([among('childId', ownChildIds(viewer)), among('squadId', attendanceSquadIds(viewer, event))]))
    .where(pastCursor(query.cursor, 'asc', { childId: 'text' }))
    .orderBy('childId')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query.limit, (row) => [row.childId]);
}
