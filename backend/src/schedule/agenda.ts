import { answersCloseAt, RSVP_ANSWERS, type AgendaQuery, type ClubEvent } from '@academy/contract/events';
import type { Paged } from '@academy/contract/http';
import { sql, type Expression } from 'kysely';
import { EVENT_COLUMNS, eventsSeenBy, forAnySquad, type StoredEvent } from '../access/events';
import { squadOfSeenChild } from '../access/people';
import { followedSquadIds, ownChildIds } from '../access/standing';
import type { Viewer } from '../access/viewer';
import { pastCursor, toPage } from '../db/paging';
import { ALWAYS, among, endsAfter } from '../db/queries';
import { splitIds } from '../db/rows';
import { stamp, type Context } from '../platform/context';
import { found } from '../platform/refusals';

type EventRow = Omit<StoredEvent, 'squadIds'> & {
  squadIds: string | null;
  /** The family's, as `childId:answer,…`. */
  answers: string | null;
};

const COLUMNS = sql.raw(EVENT_COLUMNS.map((name) => `events."${name}"`).join());

/** The viewer's children, each with the staff whom a guardian can message about them. */
async function familyOf(ctx: Context, viewer: Viewer): Promise<{ id: string; squadId: string; staff: string[] }[]> {
  const squadIds = viewer.children.map((child) => child.squadId);
  const { rows } = await sql<{ squadId: string; userId: string }>`
    select "squadId", "userId" from "squadCoaches" cross join users
    where users.id = "userId" and ${among('squadId', squadIds)}
      and role <> 'parent' and status = 'active' and "userId" <> ${viewer.id}
    order by "userId"`.execute(ctx.db);
  return viewer.children.map(({ id, squadId }) => ({
    id,
    squadId,
    staff: rows.filter((row) => row.squadId === squadId).map((row) => row.userId),
  }));
}

/** `chosen` is a query for the `id` and `startAt` of some events. */
async function readEvents(ctx: Context, viewer: Viewer, chosen: Expression<unknown>): Promise<ClubEvent[]> {
  // With `=` for `between`, SQLite would take the primary key over the index that keeps a child's answers together.
  const { rows } = await sql<EventRow>`
    select ${COLUMNS},
      (select string_agg("squadId", ',') from "eventSquads" where "eventId" = events.id) as "squadIds",
      (select string_agg("childId" || ':' || answer, ',') from rsvps
        where "eventId" between events.id and events.id and ${among('childId', ownChildIds(viewer))}) as answers
    from (${chosen}) as chosen cross join events
    where events.id = chosen.id and ${eventsSeenBy(viewer)}
    order by chosen."startAt", chosen.id`.execute(ctx.db);
  const family = await familyOf(ctx, viewer);
  const now = stamp(ctx);

  return rows.map((row) => {
    const squadIds = splitIds(row.squadIds);
    const rsvps = family
      .filter((child) => squadIds.includes(child.squadId))
      .map(({ id, staff }) => ({
        childId: id,
        answer: RSVP_ANSWERS.find((answer) => row.answers?.includes(`${id}:${answer}`)) ?? null,
        coachId: staff.find((userId) => userId === row.createdBy) ?? staff[0] ?? null,
      }));
    return {
      id: row.id,
      kind: row.kind,
      title: row.title,
      squadIds,
      startAt: row.startAt,
      endAt: row.endAt,
      venueName: row.venueName,
      venueAddress: row.venueAddress,
      notes: row.notes,
      rsvpDeadline: row.rsvpDeadline,
      reminderLeadMin: row.reminderLeadMin,
      status: row.status,
      createdBy: row.createdBy,
      revision: row.revision,
      answersClosed: now >= answersCloseAt(row),
      rsvps,
    };
  });
}

export async function readEvent(ctx: Context, viewer: Viewer, eventId: string): Promise<ClubEvent> {
  const [event] = await readEvents(ctx, viewer, sql`select id, "startAt" from events where id = ${eventId}`);
  return found(event, 'event');
}

/** The `id` and `startAt` of the events that end after `from`: those of some squads, or with null the whole club's. */
function timetable(squadIds: string[] | null, from: string | undefined): Expression<unknown> {
  if (!squadIds) return sql`(select id, "startAt" from events where ${from ? endsAfter('events', from) : ALWAYS})`;
  return sql`(select ${sql.raw(squadIds.length > 1 ? 'distinct' : '')} "eventId" as id, "eventStartAt" as "startAt" from "eventSquads"
    where ${among('squadId', squadIds)} and "eventEndAt" > ${from ?? ''})`;
}

/** The events that overlap `from` to `to`, soonest first, so one that is under way stays listed. */
export async function listEvents(ctx: Context, viewer: Viewer, query: AgendaQuery): Promise<Paged<ClubEvent>> {
  // An event has to be for some squad of each group.
  const groups = viewer.role === 'admin' ? [] : [followedSquadIds(viewer)];
  if (query.squadId) groups.push([query.squadId]);
  if (query.childId) groups.push([await squadOfSeenChild(ctx, viewer, query.childId)]);
  const narrowest = groups.pop() ?? null;
  const conditions = [...groups.map(forAnySquad), pastCursor(query.cursor, 'asc', { startAt: 'text', id: 'text' })];
  if (query.to) conditions.push(sql`"startAt" <= ${query.to}`);

  const onPage = sql`select * from ${timetable(narrowest, query.from)} as events
    where ${sql.join(conditions, sql` and `)} order by "startAt", id limit ${query.limit + 1}`;
  return toPage(await readEvents(ctx, viewer, onPage), query.limit, (event) => [event.startAt, event.id]);
}
