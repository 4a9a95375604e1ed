import type { Child, ChildQuery } from '@academy/contract/directory';
import type { Paged } from '@academy/contract/http';
import { childName, type ChildProfile } from '@academy/contract/people';
import { sql, type Expression, type SqlBool } from 'kysely';
import { checkSeesChild, listedChildren } from '../access/people';
import { managesSquad } from '../access/standing';
import type { Viewer } from '../access/viewer';
import { matchingSearch } from '../db/plainNames';
import { ALWAYS, among, groupBy, pastCursor, toPage } from '../db/queries';
import type { Context } from '../platform/context';
import { found } from '../platform/refusals';

function lookOf(child: Pick<ChildProfile, 'firstName' | 'lastInitial' | 'squadId'>): string {
  return `${child.squadId} ${childName(child).toLowerCase()}`;
}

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
  const staffedSquadIds = [...new Set(children.map((child) => child.squadId))].filter((id) => managesSquad(viewer, id));
  const teammates = await ctx.db
    .selectFrom('children')
    .select(['firstName', 'lastInitial', 'squadId'])
    .where(among('squadId', staffedSquadIds))
    .where('archivedAt', 'is', null)
    .execute();

  const linksOf = groupBy(links, (link) => link.childId);
  const lookalikes = groupBy(teammates, lookOf);
  return children.map((child) => {
    const guardians = (linksOf.get(child.id) ?? []).map(({ id, displayName }) => ({ id, displayName }));
    const isAmbiguous = (lookalikes.get(lookOf(child))?.length ?? 0) > 1;
    return {
      ...child,
      archivedAt: child.archivedAt ?? undefined,
      guardianIds: guardians.map((guardian) => guardian.id),
      guardians,
      toldApartBy: isAmbiguous ? (guardians[0]?.displayName ?? null) : null,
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
  const ids = page.items.map((child) => child.id);
  return { ...page, items: await childrenWithIds(ctx, viewer, ids) };
}

export async function readChild(ctx: Context, viewer: Viewer, childId: string): Promise<Child> {
  await checkSeesChild(ctx, viewer, childId);
  return found((await childrenWithIds(ctx, viewer, [childId]))[0], 'child');
}
