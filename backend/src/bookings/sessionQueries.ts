import type { BookableSession } from '@academy/contract/bookings';
import type { PageQuery, Paged } from '@academy/contract/http';
import { sessionsSeenBy } from '../access/bookings';
import { isGuardianOf } from '../access/standing';
import type { Viewer } from '../access/viewer';
import { pastCursor, toPage } from '../db/paging';
import { among, endsAfter } from '../db/queries';
import { groupBy, idsOf } from '../db/rows';
import type { Tables } from '../db/tables';
import { stamp, type Context } from '../platform/context';
import { found } from '../platform/refusals';

async function withPlaces(ctx: Context, viewer: Viewer, rows: Tables['sessions'][]): Promise<BookableSession[]> {
  const ofThese = among('sessionId', idsOf(rows));
  const links = await ctx.db.selectFrom('sessionSquads').selectAll().where(ofThese).orderBy('squadId').execute();
  const live = await ctx.db
    .selectFrom('bookings')
    .selectAll()
    .where(ofThese)
    .where('status', '<>', 'cancelled')
    .execute();
  const linksOf = groupBy(links, (link) => link.sessionId);
  const bookingsOf = groupBy(live, (booking) => booking.sessionId);

  return rows.map(({ allSquads, revision: _revision, updatedAt: _updatedAt, ...session }) => {
    const bookings = bookingsOf.get(session.id) ?? [];
    const confirmed = bookings.filter((booking) => booking.status === 'confirmed').length;
    return {
      ...session,
      squadIds: allSquads ? null : (linksOf.get(session.id) ?? []).map((link) => link.squadId),
      placesLeft: session.capacity - confirmed,
      waitlistLength: bookings.length - confirmed,
      started: session.startAt <= stamp(ctx),
      bookings: bookings
        .filter((booking) => isGuardianOf(viewer, booking.childId))
        .map(({ id, childId, status, position }) => ({ id, childId, status, position })),
    };
  });
}

/** Those that have not ended, soonest first. */
export async function listSessions(ctx: Context, viewer: Viewer, query: PageQuery): Promise<Paged<BookableSession>> {
  const rows = await ctx.db
    .selectFrom('sessions')
    .selectAll()
    .where(sessionsSeenBy(viewer))
    .where(endsAfter('sessions', stamp(ctx)))
    .where(pastCursor(query.cursor, 'asc', { startAt: 'text', id: 'text' }))
    .orderBy('startAt')
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  const page = toPage(rows, query.limit, (row) => [row.startAt, row.id]);
  return { ...page, items: await withPlaces(ctx, viewer, page.items) };
}

export async function readSession(ctx: Context, viewer: Viewer, id: string): Promise<BookableSession> {
  const rows = await ctx.db
    .selectFrom('sessions')
    .selectAll()
    .where(sessionsSeenBy(viewer))
    .where('id', '=', id)
    .execute();
  return found((await withPlaces(ctx, viewer, rows))[0], 'session');
}
