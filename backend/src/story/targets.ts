import type { Paged } from '@academy/contract/http';
import { MAX_OPEN_TARGETS, type Target, type TargetOutcome, type TargetsQuery } from '@academy/contract/targets';
import { sql } from 'kysely';
import type { Viewer } from '../access/viewer';
import { pastCursor, toPage } from '../db/paging';
import { among } from '../db/queries';
import { groupBy } from '../db/rows';
import type { Tables } from '../db/tables';
import { readPlayer } from '../feedback/players';
import type { Context } from '../platform/context';
import { ensureStories } from './rebuild';

type TargetRow = Tables['targets'];

export function toTarget({ id, text, tryAtHome, status, setAt, notedAt }: TargetRow): Target {
  return { id, text, tryAtHome, status, setAt, notedAt };
}

/** The latest `count` of each status, for each child. */
export async function latestTargets(
  ctx: Context,
  childIds: string[],
  statuses: TargetOutcome[],
  count: number,
): Promise<TargetRow[]> {
  const { rows } = await sql<TargetRow>`
    select * from targets where ${among('childId', childIds)} and ${among('status', statuses)} and position < ${count}
    order by position`.execute(ctx.db);
  return rows;
}

export async function openTargetsOf(ctx: Context, childIds: string[]): Promise<Map<string, Target[]>> {
  await ensureStories(ctx, childIds);
  const byChild = groupBy(await latestTargets(ctx, childIds, ['working'], MAX_OPEN_TARGETS), (row) => row.childId);
  return new Map([...byChild].map(([childId, rows]) => [childId, rows.map(toTarget)]));
}

export async function listTargets(
  ctx: Context,
  viewer: Viewer,
  childId: string,
  { status, cursor, limit }: TargetsQuery,
): Promise<Paged<Target>> {
  const player = await readPlayer(ctx, viewer, childId);
  await ensureStories(ctx, [player.id]);
  const rows = await ctx.db
    .selectFrom('targets')
    .selectAll()
    .where('childId', '=', player.id)
    .where('status', '=', status)
    .where(pastCursor(cursor, 'asc', { position: 'integer' }))
    .orderBy('position')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.position]);
  return { items: items.map(toTarget), nextCursor };
}
