import type { Child, ChildQuery } from '@academy/contract/directory';
import type { Paged } from '@academy/contract/http';
import { childName, type ChildProfile } from '@academy/contract/people';
import type { Expression, SqlBool } from 'kysely';
import { checkSeesChild, listedChildren } from '../access/people';
import { managesSquad } from '../access/standing';
import type { Viewer } from '../access/viewer';
import { among, groupBy } from '../db/queries';
import type { Context } from '../platform/context';
import { found } from '../platform/refusals';
import { matchesSearch, pageByName } from './listing';

function lookOf(child: Pick<ChildProfile, 'firstName' | 'lastInitial' | 'squadId'>): string {
  return `${child.squadId} ${childName(child).toLowerCase()}`;
}

async function childrenWhere(ctx: Context, viewer: Viewer, condition: Expression<SqlBool>): Promise<Child[]> {
  const chosen = ctx.db.selectFrom('children').where(condition);
  const children = await chosen
    .select(['id', 'firstName', 'lastInitial', 'birthYear', 'squadId', 'archivedAt'])
    .execute();
  const links = await ctx.db
    .selectFrom('guardianships')
    .innerJoin('users', 'users.id', 'guardianships.userId')
    .select(['childId', 'users.id', 'displayName'])
    .where('childId', 'in', chosen.select('children.id'))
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

export async function listChildren(ctx: Context, viewer: Viewer, query: ChildQuery): Promise<Paged<Child>> {
  const matching = (await childrenWhere(ctx, viewer, listedChildren(viewer, query.archived))).filter(
    (child) =>
      (!query.squadId || child.squadId === query.squadId) &&
      matchesSearch(query.search, [childName(child), ...child.guardians.map((guardian) => guardian.displayName)]),
  );
  return pageByName(matching, query, childName);
}

export async function readChild(ctx: Context, viewer: Viewer, childId: string): Promise<Child> {
  await checkSeesChild(ctx, viewer, childId);
  return found((await childrenWhere(ctx, viewer, among('children.id', [childId])))[0], 'child');
}
