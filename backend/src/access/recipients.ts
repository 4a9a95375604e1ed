import type { Role } from '@academy/contract/people';
import { sql, type SqlBool } from 'kysely';
import { among } from '../db/queries';
import type { Context } from '../platform/context';

export interface GuardianLink {
  userId: string;
  childId: string;
  squadId: string;
}

/** A condition on `users` who were found by id. Given the bare column, SQLite would read every member by its index. */
export const IS_ACTIVE = sql<SqlBool>`users.status || '' = 'active'`;

/** Who may be told about which child: for these children, these squads or these guardians. */
export function guardianLinks(
  ctx: Context,
  of: { childIds: string[] } | { squadIds: string[] } | { userIds: string[] },
): Promise<GuardianLink[]> {
  const chosen =
    'childIds' in of
      ? among('children.id', of.childIds)
      : 'userIds' in of
        ? among('userId', of.userIds)
        : among('squadId', of.squadIds);
  return ctx.db
    .selectFrom('children')
    .innerJoin('guardianships', 'guardianships.childId', 'children.id')
    .innerJoin('users', 'users.id', 'guardianships.userId')
    .select(['userId', 'childId', 'squadId'])
    .where(chosen)
    .where('archivedAt', 'is', null)
    .where('users.status', '<>', 'suspended')
    .execute();
}

export async function guardianIdsOf(ctx: Context, childId: string): Promise<string[]> {
  return (await guardianLinks(ctx, { childIds: [childId] })).map((link) => link.userId);
}

export async function coachIdsOf(ctx: Context, squadIds: string[]): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('squadCoaches')
    .innerJoin('users', 'users.id', 'squadCoaches.userId')
    .select('userId')
    .distinct()
    .where(among('squadId', squadIds))
    .where('role', '<>', 'parent')
    .where('status', '<>', 'suspended')
    .execute();
  return rows.map((row) => row.userId);
}

/** Every active member, or those with one role. */
export async function activeUserIds(ctx: Context, role?: Role): Promise<string[]> {
  const active = ctx.db.selectFrom('users').select('id').where('status', '=', 'active');
  return (await (role ? active.where('role', '=', role) : active).execute()).map((row) => row.id);
}

/** The guardians and coaches of these squads. */
export async function squadMemberIds(ctx: Context, squadIds: string[]): Promise<string[]> {
  const guardianIds = (await guardianLinks(ctx, { squadIds })).map((link) => link.userId);
  return [...new Set([...guardianIds, ...(await coachIdsOf(ctx, squadIds))])];
}

/** Everyone who sees what is for these squads: their members and the admins. */
export async function squadFollowerIds(ctx: Context, squadIds: string[]): Promise<string[]> {
  return [...new Set([...(await squadMemberIds(ctx, squadIds)), ...(await activeUserIds(ctx, 'admin'))])];
}

/** The coaches of a child's squad, and the admins. */
export async function staffIdsOver(ctx: Context, childId: string): Promise<string[]> {
  const child = await ctx.db
    .selectFrom('children')
    .select('squadId')
    .where('id', '=', childId)
    .executeTakeFirstOrThrow();
  return [...(await coachIdsOf(ctx, [child.squadId])), ...(await activeUserIds(ctx, 'admin'))];
}
