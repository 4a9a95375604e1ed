import { sql, type Expression, type SqlBool } from 'kysely';
import { ALWAYS, among } from '../db/queries';
import type { Context } from '../platform/context';
import { notFound } from '../platform/refusals';
import { admit, followedSquadIds, ownChildIds, seesChild } from './standing';
import type { Viewer } from './viewer';

/** The rows of `children` that belong in the viewer's lists. */
export function listedChildren(viewer: Viewer, archived = false): Expression<SqlBool> {
  if (archived) return viewer.role === 'admin' ? sql`children."archivedAt" is not null` : sql`1 = 0`;
  const current = sql<SqlBool>`children."archivedAt" is null`;
  if (viewer.role === 'admin') return current;
  const own = among('children.id', ownChildIds(viewer));
  return sql`${current} and (${own} or ${among('children.squadId', viewer.coachedSquadIds)})`;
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

export async function checkSeesChild(ctx: Context, viewer: Viewer, childId: string): Promise<void> {
  const child = await ctx.db.selectFrom('children').selectAll().where('id', '=', childId).executeTakeFirst();
  if (!child || !seesChild(viewer, child)) throw notFound('child');
}

export function checkChangesAccount(viewer: Viewer, userId: string): void {
  checkSeesAccount(viewer, userId);
  admit(viewer, 'admins');
}

export async function checkChangesChild(ctx: Context, viewer: Viewer, childId: string): Promise<void> {
  await checkSeesChild(ctx, viewer, childId);
  admit(viewer, 'admins');
}

export function checkChangesSquad(viewer: Viewer, squadId: string): void {
  if (!seesSquad(viewer, squadId)) throw notFound('squad');
  admit(viewer, 'admins');
}
