import { childName, type ChildProfile } from '@academy/contract/people';
import { sql } from 'kysely';
import { managesSquad } from '../access/standing';
import type { Viewer } from '../access/viewer';
import { among } from '../db/queries';
import { groupBy, idsOf } from '../db/rows';
import type { Context } from '../platform/context';

type Named = Pick<ChildProfile, 'id' | 'firstName' | 'lastInitial'>;
type Placed = Named & { squadId: string };

/** Guardians' names by child id, the oldest account first. A child who shows like no other is left out. */
type Hints = Map<string, string[]>;

export function shownName(child: Omit<Named, 'id'>): string {
  return childName(child).toLowerCase();
}

async function hintsFor<Child extends Named>(
  ctx: Context,
  children: Child[],
  company: Child[],
  lookOf: (child: Child) => string,
): Promise<Hints> {
  const byLook = groupBy(company, lookOf);
  const alike = children.filter((child) => byLook.get(lookOf(child))?.some((other) => other.id !== child.id));
  if (alike.length === 0) return new Map();
  const links = await ctx.db
    .selectFrom('guardianships')
    .innerJoin('users', 'users.id', 'guardianships.userId')
    .select(['childId', 'displayName'])
    .where(among('childId', idsOf(alike)))
    .orderBy('users.id')
    .execute();
  const byChild = groupBy(links, (link) => link.childId);
  return new Map([...byChild].map(([childId, own]) => [childId, own.map((link) => link.displayName)]));
}

/** For those who show like another child in the same list. */
export function namesakeHintsInList(ctx: Context, children: Named[]): Promise<Hints> {
  return hintsFor(ctx, children, children, shownName);
}

/** For those who show like a current teammate, in the squads that the viewer runs. */
export async function namesakeHintsInSquads(ctx: Context, viewer: Viewer, children: Placed[]): Promise<Hints> {
  const managed = children.filter((child) => managesSquad(viewer, child.squadId));
  if (managed.length === 0) return new Map();
  const squadIds = [...new Set(managed.map((child) => child.squadId))];
  const { rows: teammates } = await sql<Placed>`
    select id, "firstName", "lastInitial", "squadId" from children
    where ${among('squadId', squadIds)} and "archivedAt" is null`.execute(ctx.db);
  return hintsFor(ctx, managed, teammates, (child) => `${child.squadId} ${shownName(child)}`);
}
