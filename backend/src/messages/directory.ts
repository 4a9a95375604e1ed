import type { Correspondent } from '@academy/contract/messages';
import { childName } from '@academy/contract/people';
import { among } from '../db/queries';
import type { Context } from '../platform/context';

function distinct(ids: (string | null)[]): string[] {
  return [...new Set(ids.filter((id) => id !== null))];
}

/** In order of name. */
export async function correspondentsById(ctx: Context, ids: (string | null)[]): Promise<Map<string, Correspondent>> {
  const users = await ctx.db
    .selectFrom('users')
    .select(['id', 'displayName', 'role'])
    .where(among('id', distinct(ids)))
    .orderBy('plainName')
    .orderBy('id')
    .execute();
  return new Map(users.map((user) => [user.id, user]));
}

export async function childNamesById(ctx: Context, ids: (string | null)[]): Promise<Map<string | null, string>> {
  const children = await ctx.db
    .selectFrom('children')
    .select(['id', 'firstName', 'lastInitial'])
    .where(among('id', distinct(ids)))
    .execute();
  return new Map(children.map((child) => [child.id, childName(child)]));
}
