import type { StoredEvent } from '../access/events';
import { among, endsAfter } from '../db/queries';
import { groupBy } from '../db/rows';
import type { Context } from '../platform/context';
import type { Details } from '../reminders/news';

/** Whether it is news to a family that the event is now for this child. */
export type JoiningRule = (child: { childId: string; squadId: string }) => boolean;

export interface Overlap extends Details {
  id: string;
  /** Only those that it shares with the other event. */
  squadIds: string[];
}

/** The other events that any of this one's squads has at the same time. */
export async function overlapsOf(ctx: Context, event: StoredEvent, status: StoredEvent['status']): Promise<Overlap[]> {
  const rows = await ctx.db
    .selectFrom('eventSquads')
    .innerJoin('events', 'events.id', 'eventSquads.eventId')
    .select(['id', 'squadId', 'title', 'startAt', 'endAt', 'venueName', 'venueAddress'])
    .where(among('squadId', event.squadIds))
    .where('eventEndAt', '>', event.startAt)
    .where('eventStartAt', '<', event.endAt)
    .where('id', '<>', event.id)
    .where('status', '=', status)
    .execute();
  return [...groupBy(rows, (row) => row.id).values()].map((links) => ({
    ...links[0]!,
    squadIds: links.map((link) => link.squadId),
  }));
}

/** Whether a child's family last heard that this time is free: an event was cancelled, or they were taken off it. */
export async function whoWasStoodDown(ctx: Context, event: StoredEvent): Promise<JoiningRule> {
  const squadIds = (await overlapsOf(ctx, event, 'cancelled')).flatMap((other) => other.squadIds);
  // Nothing but its alert records that a squad was taken off. No other alert about an event names a child.
  const atThatTime = ctx.db
    .selectFrom('events')
    .select('id')
    .where(endsAfter('events', event.startAt))
    .where('startAt', '<', event.endAt);
  const named = await ctx.db
    .selectFrom('pushes')
    .select('childId')
    .distinct()
    .where('subjectId', 'in', atThatTime)
    .where('sentBy', 'is', null)
    .execute();
  return ({ childId, squadId }) => squadIds.includes(squadId) || named.some((push) => push.childId === childId);
}
