import type { NewSquad, Squad, SquadChange, SquadQuery } from '@academy/contract/directory';
import type { Paged } from '@academy/contract/http';
import { linkChanges, type LinkChanges } from '@academy/contract/links';
import type { SquadLabel } from '@academy/contract/people';
import { sql, type Expression, type SqlBool } from 'kysely';
import { checkChangesSquad, squadsSeenBy } from '../access/people';
import { guardianLinks } from '../access/recipients';
import type { Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { pastCursor, toPage } from '../db/paging';
import { matchingSearch, numberedName } from '../db/plainNames';
import { among, insertAll } from '../db/queries';
import { groupBy, idsOf } from '../db/rows';
import { newId, type Context } from '../platform/context';
import { conflict, found, invalid } from '../platform/refusals';
import { announceChange } from './announce';
import { recordLinks } from './links';

async function withPeople(ctx: Context, squads: SquadLabel[]): Promise<Squad[]> {
  const ofThese = among('squadId', idsOf(squads));
  const links = await ctx.db
    .selectFrom('squadCoaches')
    .innerJoin('users', 'users.id', 'squadCoaches.userId')
    .select(['squadId', 'id', 'displayName'])
    .where(ofThese)
    .orderBy('id')
    .execute();
  const counts = await ctx.db
    .selectFrom('children')
    .select(({ fn }) => ['squadId', fn.countAll().as('players')])
    .where(ofThese)
    .where('archivedAt', 'is', null)
    .groupBy('squadId')
    .execute();
  const linksOf = groupBy(links, (link) => link.squadId);
  const playersIn = new Map(counts.map((row) => [row.squadId, Number(row.players)]));
  return squads.map(({ id, name, ageGroup }) => {
    const coaches = (linksOf.get(id) ?? []).map((link) => ({ id: link.id, displayName: link.displayName }));
    return {
      id,
      name,
      ageGroup,
      coachIds: idsOf(coaches),
      coaches,
      playerCount: playersIn.get(id) ?? 0,
    };
  });
}

/** A word with digits is looked for in the name as typed, because the plain name's numbers are rewritten. */
function inNameOrCoaches(pattern: Expression<string>, word: string): Expression<SqlBool> {
  const name = /\d/.test(word) ? sql`lower(name)` : sql`squads."plainName"`;
  return sql`(${name} like ${pattern} or lower("ageGroup") like ${pattern} or exists (
    select 1 from "squadCoaches" join users on users.id = "userId"
    where "squadId" = squads.id and users."plainName" like ${pattern}))`;
}

export async function listSquads(ctx: Context, viewer: Viewer, query: SquadQuery): Promise<Paged<Squad>> {
  const rows = await ctx.db
    .selectFrom('squads')
    .selectAll()
    .where(squadsSeenBy(viewer))
    .where(matchingSearch(query.search, inNameOrCoaches))
    .where(pastCursor(query.cursor, 'asc', { plainName: 'text', id: 'text' }))
    .orderBy('plainName')
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  const page = toPage(rows, query.limit, (squad) => [squad.plainName, squad.id]);
  return { ...page, items: await withPeople(ctx, page.items) };
}

export async function readSquad(ctx: Context, viewer: Viewer, id: string): Promise<Squad> {
  const rows = await ctx.db.selectFrom('squads').selectAll().where('id', '=', id).where(squadsSeenBy(viewer)).execute();
  return found((await withPeople(ctx, rows))[0], 'squad');
}

async function checkDetails(tx: Context, id: string, { name, coachIds }: NewSquad): Promise<void> {
  const others = await tx.db.selectFrom('squads').select('name').where('id', '<>', id).execute();
  if (others.some((other) => other.name.toLowerCase() === name.toLowerCase())) {
    throw invalid('name', 'Squad name is already used by another squad.');
  }
  const staff = await tx.db
    .selectFrom('users')
    .select('id')
    .where(among('id', coachIds))
    .where('role', '<>', 'parent')
    .execute();
  if (staff.length < coachIds.length) throw invalid('coachIds', 'Coaches must have the coach or admin role.');
}

async function relink(tx: Context, actorId: string, squadId: string, changes: LinkChanges): Promise<void> {
  await tx.db
    .deleteFrom('squadCoaches')
    .where('squadId', '=', squadId)
    .where(among('userId', changes.removed))
    .execute();
  await insertAll(
    tx.db,
    'squadCoaches',
    changes.added.map((userId) => ({ squadId, userId })),
  );
  await recordLinks(tx, 'coach', { actorId, target: { type: 'squad', id: squadId } }, changes);
}

export async function addSquad(tx: Context, viewer: Viewer, squad: NewSquad): Promise<Squad> {
  const id = newId();
  await checkDetails(tx, id, squad);
  await insertAll(tx.db, 'squads', [
    { id, name: squad.name, ageGroup: squad.ageGroup, plainName: numberedName(squad.name) },
  ]);
  await recordAct(tx, { action: 'squad.added', actorId: viewer.id, target: { type: 'squad', id } });
  await relink(tx, viewer.id, id, linkChanges([], squad.coachIds));
  await announceChange(tx, squad.coachIds);
  return readSquad(tx, viewer, id);
}

export async function changeSquad(tx: Context, viewer: Viewer, id: string, change: SquadChange): Promise<Squad> {
  checkChangesSquad(viewer, id);
  const before = await readSquad(tx, viewer, id);
  const { name, ageGroup, coachIds } = { ...before, ...change };
  await checkDetails(tx, id, { name, ageGroup, coachIds });
  const edited = name !== before.name || ageGroup !== before.ageGroup;
  const links = linkChanges(before.coachIds, coachIds);
  if (!edited && links.added.length + links.removed.length === 0) return before;

  await tx.db
    .updateTable('squads')
    .set({ name, ageGroup, plainName: numberedName(name) })
    .where('id', '=', id)
    .execute();
  if (edited) await recordAct(tx, { action: 'squad.edited', actorId: viewer.id, target: { type: 'squad', id } });
  await relink(tx, viewer.id, id, links);
  const families = await guardianLinks(tx, { squadIds: [id] });
  await announceChange(tx, [...before.coachIds, ...links.added, ...families.map((link) => link.userId)]);
  return readSquad(tx, viewer, id);
}

export async function deleteSquad(tx: Context, viewer: Viewer, id: string): Promise<void> {
  checkChangesSquad(viewer, id);
  const { coachIds } = await readSquad(tx, viewer, id);
  if (await tx.db.selectFrom('children').select('id').where('squadId', '=', id).executeTakeFirst()) {
    throw conflict(
      'squad_in_use',
      'This squad still has children, current or archived. Move them to another squad first.',
    );
  }
  await tx.db.deleteFrom('squads').where('id', '=', id).execute();
  await recordAct(tx, { action: 'squad.deleted', actorId: viewer.id, target: { type: 'squad', id } });
  await announceChange(tx, coachIds);
}
