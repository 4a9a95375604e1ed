import { ageStage, type AgeStage } from '@academy/contract/ageStage';
import type { FeedbackType, Player, PlayersQuery } from '@academy/contract/feedback';
import type { Paged } from '@academy/contract/http';
import type { ChildProfile } from '@academy/contract/people';
import { sql } from 'kysely';
import { readablePlayers, writesFeedbackFor } from '../access/feedback';
import type { Viewer } from '../access/viewer';
import { pastCursor, toPage } from '../db/paging';
import { ALWAYS, among } from '../db/queries';
import { idsOf } from '../db/rows';
import { namesakeHintsInSquads } from '../people/namesakes';
import type { Context } from '../platform/context';
import { forbidden, found } from '../platform/refusals';

const MAX_SQUAD_SIZE = 1000;

type Tally = Pick<Player, 'sharedCounts' | 'lastSharedAt'>;

function emptyTally(): Tally {
  return { sharedCounts: { reflection: 0, match_review: 0, one_to_one: 0 }, lastSharedAt: null };
}

async function tallyShared(ctx: Context, childIds: string[]): Promise<Map<string, Tally>> {
  const { rows } = await sql<{ childId: string; type: FeedbackType; notes: number; latest: string }>`
    select "childId", type, count(*) as notes, max("datedAt") as latest from feedback
    where ${among('childId', childIds)} and visibility = 'shared'
    group by "childId", type order by latest`.execute(ctx.db);
  const tallies = new Map<string, Tally>();
  for (const { childId, type, notes, latest } of rows) {
    const { sharedCounts } = tallies.get(childId) ?? emptyTally();
    tallies.set(childId, { sharedCounts: { ...sharedCounts, [type]: notes }, lastSharedAt: latest });
  }
  return tallies;
}

type PlayerRow = ChildProfile &
  Pick<Player, 'squadName' | 'ageGroup'> &
  Record<'stage' | 'insteadOf', AgeStage | null> & { archivedAt: string | null };

async function findPlayers(ctx: Context, viewer: Viewer, filter: PlayersQuery & { id?: string }): Promise<Player[]> {
  const conditions = [
    readablePlayers(viewer),
    filter.id === undefined ? sql`"archivedAt" is null` : sql`children.id = ${filter.id}`,
    filter.squadId ? sql`"squadId" = ${filter.squadId}` : ALWAYS,
    pastCursor(filter.cursor, 'asc', { firstName: 'text', 'children.id': 'text' }),
  ];
  const { rows } = await sql<PlayerRow>`
    select children.id, "firstName", "lastInitial", "birthYear", "squadId", "archivedAt",
      squads.name as "squadName", "ageGroup", stage, "insteadOf"
    from children
    join squads on squads.id = children."squadId"
    left join "stageOverrides" on "stageOverrides"."childId" = children.id
    where ${sql.join(conditions, sql` and `)}
    order by "firstName", children.id limit ${filter.limit}`.execute(ctx.db);
  const tallies = await tallyShared(ctx, idsOf(rows));
  const hints = await namesakeHintsInSquads(ctx, viewer, rows);
  return rows.map(({ archivedAt, stage, insteadOf, ...child }) => ({
    ...child,
    ...(tallies.get(child.id) ?? emptyTally()),
    stage: stage && insteadOf === ageStage(child, ctx.now()) ? stage : ageStage(child, ctx.now()),
    guardianHint: hints.get(child.id)?.[0] ?? null,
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
