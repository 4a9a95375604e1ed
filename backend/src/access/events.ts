import type { ClubEvent } from '@academy/contract/events';
import { sql, type Expression, type SqlBool } from 'kysely';
import { ALWAYS, among } from '../db/queries';
import type { Context } from '../platform/context';
import { forbidden, found } from '../platform/refusals';
import { followedSquadIds, managesSquad } from './standing';
import type { Viewer } from './viewer';

/** An event as it is for everyone, without any family's answers. */
export type StoredEvent = Omit<ClubEvent, 'rsvps' | 'answersClosed'>;

export const EVENT_COLUMNS = [
  'id',
  'kind',
  'title',
  'startAt',
  'endAt',
  'venueName',
  'venueAddress',
  'notes',
  'rsvpDeadline',
  'reminderLeadMin',
  'status',
  'createdBy',
  'revision',
] as const;

/** A condition on `events`. */
export function forAnySquad(squadIds: string[]): Expression<SqlBool> {
  return sql`exists (select 1 from "eventSquads" where "eventId" = events.id and ${among('squadId', squadIds)})`;
}

/** A condition on `events`. */
export function eventsSeenBy(viewer: Viewer): Expression<SqlBool> {
  return viewer.role === 'admin' ? ALWAYS : forAnySquad(followedSquadIds(viewer));
}

export async function visibleEvent(ctx: Context, viewer: Viewer, eventId: string): Promise<StoredEvent> {
  const seen = ctx.db.selectFrom('events').select(EVENT_COLUMNS).where(eventsSeenBy(viewer));
  const event = found(await seen.where('id', '=', eventId).executeTakeFirst(), 'event');
  const links = await ctx.db
    .selectFrom('eventSquads')
    .select('squadId')
    .where('eventId', '=', eventId)
    .orderBy('squadId')
    .execute();
  return { ...event, squadIds: links.map((link) => link.squadId) };
}

/** A change reaches every squad of an event, so it takes someone who runs them all. */
export function checkSchedulesFor(viewer: Viewer, squadIds: string[]): void {
  if (viewer.role === 'parent') throw forbidden('Only coaches and admins can change an event.');
  if (!squadIds.every((squadId) => managesSquad(viewer, squadId))) {
    throw forbidden('You can only add or change events that are for your own squads alone.');
  }
}

/** The squads of an event whose answers the viewer sees in full. */
export function attendanceSquadIds(viewer: Viewer, event: StoredEvent): string[] {
  return event.squadIds.filter((squadId) => managesSquad(viewer, squadId));
}
