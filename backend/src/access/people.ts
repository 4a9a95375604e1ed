import { sql, type Expression, type SqlBool } from 'kysely';
import { ALWAYS, among, NEVER } from '../db/queries';
import type { Context } from '../platform/context';
import { notFound } from '../platform/refusals';
import { admit, followedSquadIds, ownChildIds, seesChild } from './standing';
import type { Viewer } from './viewer';

/** A condition on `children`: the current ones whom the viewer looks after or coaches. */
export function ownOrCoached(viewer: Viewer): Expression<SqlBool> {
  const ownIds = ownChildIds(viewer);
  if (viewer.coachedSquadIds.length === 0) return among('children.id', ownIds);
  // As a list of ids, which SQLite looks up where an `or` would make it read every child.
  return sql`children.id in (select id from children where ${among('id', ownIds)}
    union all select id from children where ${among('squadId', viewer.coachedSquadIds)} and "archivedAt" is null)`;
}

/** The rows of `children` that belong in the viewer's lists. */
export function listedChildren(viewer: Viewer, archived = false): Expression<SqlBool> {
  if (viewer.role !== 'admin') return archived ? NEVER : ownOrCoached(viewer);
  return archived ? sql`children."archivedAt" is not null` : sql`children."archivedAt" is null`;
}

/** A condition on `squads`. */
export function squadsSeenBy(viewer: Viewer): Expression<SqlBool> {
  return viewer.role === 'admin' ? ALWAYS : among('squads.id', followedSquadIds(viewer));
}

export function seesSquad(viewer: Viewer, squadId: string): boolean {
  return viewer.role === 'admin' || followedSquadIds(viewer).includes(squadId);
}

export function checkSeesAccount(viewer: Viewer, userId: string): void {
  if (viewer.role !== 'admin' && viewer.id !== userId) throw notFound('person');
}

export function checkChangesAccount(viewer: Viewer, userId: string): void {
  checkSeesAccount(viewer, userId);
  admit(viewer, 'admins');
}

export async function checkChangesChild(ctx: Context, viewer: Viewer, childId: string): Promise<void> {
  await squadOfSeenChild(ctx, viewer, childId);
  admit(viewer, 'admins');
}

export function checkChangesSquad(viewer: Viewer, squadId: string): void {
  if (!seesSquad(viewer, squadId)) throw notFound('squad');
  admit(viewer, 'admins');
}

/** Refuses a child whom the viewer cannot see, as if there were none. */
export async function squadOfSeenChild(ctx: Context, viewer: Viewer, childId: string): Promise<string> {
  const child = await ctx.db
    .selectFrom('children')
    .select(['id', 'squadId', 'archivedAt'])
    .where('id', '=', childId)
    .executeTakeFirst();
  if (!child || !seesChild(viewer, child)) throw notFound('child');
  return child.squadId;
}
