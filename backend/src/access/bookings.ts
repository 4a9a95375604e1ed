import { isOfferedTo, type BookableSession } from '@academy/contract/bookings';
import { sql, type Expression, type SqlBool } from 'kysely';
import { ALWAYS, among } from '../db/queries';
import type { Context } from '../platform/context';
import { forbidden } from '../platform/refusals';
import { squadOfSeenChild } from './people';
import { activeUserIds, squadFollowerIds } from './recipients';
import { followedSquadIds, isGuardianOf, ownChildIds } from './standing';
import type { Viewer } from './viewer';

/** A condition on `bookings`. */
export function ofOwnChildren(viewer: Viewer): Expression<SqlBool> {
  return among('bookings.childId', ownChildIds(viewer));
}

/** A condition on `bookings`. Whoever sees a booking may cancel it. */
export function bookingsSeenBy(viewer: Viewer): Expression<SqlBool> {
  return viewer.role === 'admin' ? ALWAYS : ofOwnChildren(viewer);
}

/** A condition on `sessions`. A family keeps sight of one that it has booked, even after a change of squad. */
export function sessionsSeenBy(viewer: Viewer): Expression<SqlBool> {
  if (viewer.role === 'admin') return ALWAYS;
  return sql`sessions.id in (select id from sessions where "allSquads" = 1
    union all select "sessionId" from "sessionSquads" where ${among('squadId', followedSquadIds(viewer))}
    union all select "sessionId" from bookings where bookings.status <> 'cancelled' and ${ofOwnChildren(viewer)})`;
}

export async function checkBooksFor(
  ctx: Context,
  viewer: Viewer,
  session: BookableSession,
  childId: string,
): Promise<void> {
  const squadId = await squadOfSeenChild(ctx, viewer, childId);
  if (!isGuardianOf(viewer, childId)) throw forbidden('Only a child’s guardian can book for them.');
  if (!isOfferedTo(session, squadId)) throw forbidden('This session is not for that child’s squad.');
}

/** Everyone whose list shows a session for these squads. */
export function sessionAudienceIds(ctx: Context, squadIds: string[] | null): Promise<string[]> {
  return squadIds ? squadFollowerIds(ctx, squadIds) : activeUserIds(ctx);
}
