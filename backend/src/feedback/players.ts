import { ageStage } from '@academy/contract/ageStage';
import type { Player, PlayersQuery } from '@academy/contract/feedback';
import type { Paged } from '@academy/contract/http';
import { readablePlayers, writesFeedbackFor } from '../access/feedback';
import { managesSquad } from '../access/standing';
import type { Viewer } from '../access/viewer';
import { among, groupBy, pastCursor, toPage } from '../db/queries';
import type { Context } from '../platform/context';
import { forbidden, found } from '../platform/refusals';

const MAX_SQUAD_SIZE = 1000;

type Tally = Pick<Player, 'sharedCounts' | 'lastSharedAt'>;

function emptyTally(): Tally {
  return { sharedCounts: { reflection: 0, match_review: 0, one_to_one: 0 }, lastSharedAt: null };
}

async function tallyShared(ctx: Context, childIds: string[]): Promise<Map<string, Tally>> {
  const rows = await ctx.db
    .selectFrom('feedback')
    .select(({ fn }) => ['childId', 'type', fn.countAll().as('notes'), fn.max('datedAt').as('latest')])
    .where(among('childId', childIds))
    .where('visibility', '=', 'shared')
    .groupBy(['childId', 'type'])
    .orderBy('latest')
    .execute();
  const tallies = new Map<string, Tally>();
  for (const { childId, type, notes, latest } of rows) {
    const { sharedCounts } = tallies.get(childId) ?? emptyTally();
    tallies.set(childId, { sharedCounts: { ...sharedCounts, [type]: Number(notes) }, lastSharedAt: latest });
  }
  return tallies;
}

/** The guardians of those children who share a first name and initial with a teammate. */
async function namesakeGuardians(ctx: Context, childIds: string[]): Promise<Map<string, { displayName: string }[]>> {
  if (childIds.length === 0) return new Map();
  const rows = await ctx.db
    .selectFrom('children as child')
    .innerJoin('children as teammate', (join) =>
      join
        .onRef('teammate.squadId', '=', 'child.squadId')
        .onRef('teammate.id', '<>', 'child.id')
        .on((eb) => eb(eb.fn('lower', ['teammate.firstName']), '=', eb.fn('lower', ['child.firstName'])))
        .onRef('teammate.lastInitial', '=', 'child.lastInitial')
        .on('teammate.archivedAt', 'is', null),
    )
    .innerJoin('guardianships', 'guardianships.childId', 'child.id')
    .innerJoin('users', 'users.id', 'guardianships.userId')
    .select(['child.id', 'displayName'])
    .where(among('child.id', childIds))
    .orderBy('displayName')
    .execute();
  return groupBy(rows, (row) => row.id);
}

async function findPlayers(ctx: Context, viewer: Viewer, filter: PlayersQuery & { id?: string }): Promise<Player[]> {
  let query = ctx.db
    .selectFrom('children')
    .innerJoin('squads', 'squads.id', 'children.squadId')
    .leftJoin('stageOverrides', 'stageOverrides.childId', 'children.id')
    .select(['children.id', 'firstName', 'lastInitial', 'birthYear', 'squadId', 'archivedAt'])
    .select(['squads.name as squadName', 'ageGroup', 'stage', 'insteadOf'])
    .where(readablePlayers(viewer))
    .where(pastCursor(filter.cursor, 'asc', { firstName: 'text', 'children.id': 'text' }))
    .orderBy('firstName')
    .orderBy('children.id')
    .limit(filter.limit);
  query = filter.id === undefined ? query.where('archivedAt', 'is', null) : query.where('children.id', '=', filter.id);
  if (filter.squadId) query = query.where('squadId', '=', filter.squadId);

  const rows = await query.execute();
  const tallies = await tallyShared(
    ctx,
    rows.map((row) => row.id),
  );
  const guardians = await namesakeGuardians(
    ctx,
    rows.filter((row) => managesSquad(viewer, row.squadId)).map((row) => row.id),
  );
  return rows.map(({ archivedAt, stage, insteadOf, ...child }) => ({
    ...child,
    ...(tallies.get(child.id) ?? emptyTally()),
    stage: stage && insteadOf === ageStage(child, ctx.now()) ? stage : ageStage(child, ctx.now()),
    guardianHint: guardians.get(child.id)?.[0]?.displayName ?? null,
    canWrite: writesFeedbackFor(viewer, { squadId: child.squadId, archivedAt }),
  }));
}

export async function listPlayers(ctx: Context, viewer: Viewer, query: PlayersQuery): Promise<Paged<Player>> {
  const players = await findPlayers(ctx, viewer, { ...query, limit: query.limit + 1 });
  return toPage(players, query.limit, (player) => [player.firstName, player.id]);
}

export function squadPlayers(ctx: Context, viewer: Viewer, squadId: string): Promise<Player[]> {
  return findPlayers(ctx, viewer, { squadId, limit: MAX_SQUAD_SIZE });
}

export async function writablePlayer(ctx: Context, viewer: Viewer, id: string): Promise<Player> {
  const player = await readPlayer(ctx, viewer, id);
  if (!player.canWrite) throw forbidden('Only a coach of this player’s squad can write their feedback.');
  return player;
}

export async function readPlayer(ctx: Context, viewer: Viewer, id: string): Promise<Player> {
  const [player] = await findPlayers(ctx, viewer, { id, limit: 1 });
  return found(player, 'player');
}
