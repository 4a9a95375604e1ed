import type { Child, ChildQuery } from '@academy/contract/directory';
import type { Paged } from '@academy/contract/http';
import { sql, type Expression, type SqlBool } from 'kysely';
import { squadOfSeenChild, listedChildren } from '../access/people';
import type { Viewer } from '../access/viewer';
import { pastCursor, toPage } from '../db/paging';
import { matchingSearch } from '../db/plainNames';
import { ALWAYS, among } from '../db/queries';
import { groupBy, idsOf } from '../db/rows';
import type { Context } from '../platform/context';
import { found } from '../platform/refusals';
import { namesakeHintsInSquads } from './namesakes';

async function childrenWithIds(ctx: Context, viewer: Viewer, ids: string[]): Promise<Child[]> {
  const children = await ctx.db
    .selectFrom('children')
    .select(['id', 'firstName', 'lastInitial', 'birthYear', 'squadId', 'archivedAt'])
    .where(among('id', ids))
    .orderBy('plainName')
    .orderBy('id')
    .execute();
  const links = await ctx.db
    .selectFrom('guardianships')
    .innerJoin('users', 'users.id', 'guardianships.userId')
    .select(['childId', 'users.id', 'displayName'])
    .where(among('childId', ids))
    .orderBy('users.id')
    .execute();
  const hints = await namesakeHintsInSquads(ctx, viewer, children);

  const linksOf = groupBy(links, (link) => link.childId);
  return children.map((child) => {
    const guardians = (linksOf.get(child.id) ?? []).map(({ id, displayName }) => ({ id, displayName }));
    return {
      ...child,
      archivedAt: child.archivedAt ?? undefined,
      guardianIds: idsOf(guardians),
      guardians,
      toldApartBy: hints.get(child.id)?.[0] ?? null,
    };
  });
}

function inOwnOrGuardiansName(word: Expression<string>): Expression<SqlBool> {
  return sql`(children."plainName" like ${word} or exists (
    select 1 from guardianships join users on users.id = "userId"
    where "childId" = children.id and users."plainName" like ${word}))`;
}

export async function listChildren(ctx: Context, viewer: Viewer, query: ChildQuery): Promise<Paged<Child>> {
  const rows = await ctx.db
    .selectFrom('children')
    .select(['id', 'plainName'])
    .where(listedChildren(viewer, query.archived))
    .where(query.squadId ? among('squadId', [query.squadId]) : ALWAYS)
    .where(matchingSearch(query.search, inOwnOrGuardiansName))
    .where(pastCursor(query.cursor, 'asc', { plainName: 'text', id: 'text' }))
    .orderBy('plainName')
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  const page = toPage(rows, query.limit, (child) => [child.plainName, child.id]);
  const ids = idsOf(page.items);
  return { ...page, items: await childrenWithIds(ctx, viewer, ids) };
}

export async function readChild(ctx: Context, viewer: Viewer, childId: string): Promise<Child> {
  await squadOfSeenChild(ctx, viewer, childId);
  return found((await childrenWithIds(ctx, viewer, [childId]))[0], 'child');
}
