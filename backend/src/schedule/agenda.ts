import { answersCloseAt, type AgendaQuery, type ClubEvent } from '@academy/contract/events';
import type { Paged } from '@academy/contract/http';
import {
  EVENT_COLUMNS,
  eventsSeenBy,
  forAnySquad,
  squadOfSeenChild,
  visibleEvent,
  type StoredEvent,
} from '../access/events';
import { ownChildIds } from '../access/standing';
import type { Viewer } from '../access/viewer';
import { among, groupBy, pastCursor, toPage } from '../db/queries';
import { stamp, type Context } from '../platform/context';

async function withFamilyAnswers(ctx: Context, viewer: Viewer, stored: StoredEvent[]): Promise<ClubEvent[]> {
  const now = stamp(ctx);
  const events = stored.map((event) => ({ ...event, answersClosed: now >= answersCloseAt(event) }));
  if (viewer.children.length === 0) return events.map((event) => ({ ...event, rsvps: [] }));
  const eventIds = events.map((event) => event.id);
  const squadIds = viewer.children.map((child) => child.squadId);
  const answers = await ctx.db
    .selectFrom('rsvps')
    .select(['eventId', 'childId', 'answer'])
    .where(among('eventId', eventIds))
    .where(among('childId', ownChildIds(viewer)))
    .execute();
  const coaches = await ctx.db
    .selectFrom('squadCoaches')
    .innerJoin('users', 'users.id', 'squadCoaches.userId')
    .select(['squadId', 'userId'])
    .where(among('squadId', squadIds))
    .where('role', '<>', 'parent')
    .where('status', '=', 'active')
    .where('userId', '<>', viewer.id)
    .orderBy('userId')
    .execute();
  const answersByEvent = groupBy(answers, (row) => row.eventId);
  const coachesBySquad = groupBy(coaches, (row) => row.squadId);

  return events.map((event) => ({
    ...event,
    rsvps: viewer.children
      .filter((child) => event.squadIds.includes(child.squadId))
      .map((child) => {
        const staff = coachesBySquad.get(child.squadId) ?? [];
        return {
          childId: child.id,
          answer: answersByEvent.get(event.id)?.find((row) => row.childId === child.id)?.answer ?? null,
          coachId: (staff.find((coach) => coach.userId === event.createdBy) ?? staff[0])?.userId ?? null,
        };
      }),
  }));
}

export async function readEvent(ctx: Context, viewer: Viewer, eventId: string): Promise<ClubEvent> {
  const [event] = await withFamilyAnswers(ctx, viewer, [await visibleEvent(ctx, viewer, eventId)]);
  return event as ClubEvent;
}

/** The events that overlap `from` to `to`, soonest first, so one that is under way stays listed. */
export async function listEvents(ctx: Context, viewer: Viewer, query: AgendaQuery): Promise<Paged<ClubEvent>> {
  let matching = ctx.db.selectFrom('events').select(EVENT_COLUMNS).where(eventsSeenBy(viewer));
  if (query.from) matching = matching.where('endAt', '>', query.from);
  if (query.to) matching = matching.where('startAt', '<=', query.to);
  if (query.squadId) matching = matching.where(forAnySquad([query.squadId]));
  if (query.childId) matching = matching.where(forAnySquad([await squadOfSeenChild(ctx, viewer, query.childId)]));
  const rows = await matching
    .where(pastCursor(query.cursor, 'asc', { startAt: 'text', id: 'text' }))
    .orderBy('startAt')
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, query.limit, (row) => [row.startAt, row.id]);

  const eventIds = items.map((event) => event.id);
  const links = await ctx.db
    .selectFrom('eventSquads')
    .selectAll()
    .where(among('eventId', eventIds))
    .orderBy('squadId')
    .execute();
  const linksByEvent = groupBy(links, (link) => link.eventId);
  const events = items.map((event) => ({
    ...event,
    squadIds: (linksByEvent.get(event.id) ?? []).map((link) => link.squadId),
  }));
  return { items: await withFamilyAnswers(ctx, viewer, events), nextCursor };
}
