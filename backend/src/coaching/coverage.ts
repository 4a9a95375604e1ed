import { COVERED_WEEKS, type SquadCoverage } from '@academy/contract/coaching';
import type { Paged, PageQuery } from '@academy/contract/http';
import { DAY_MS } from '@academy/contract/time';
import { pastCursor, toPage } from '../db/paging';
import { groupBy, idsOf } from '../db/rows';
import { stamp, type Context } from '../platform/context';
import { readNoteIds } from '../story/reads';
import { lastSharedNotes, noteIdsOf } from './lastNotes';

export async function listCoverage(ctx: Context, { cursor, limit }: PageQuery): Promise<Paged<SquadCoverage>> {
  const rows = await ctx.db
    .selectFrom('squads')
    .select(['id', 'name', 'plainName'])
    .where(pastCursor(cursor, 'asc', { plainName: 'text', id: 'text' }))
    .orderBy('plainName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const { items: squads, nextCursor } = toPage(rows, limit, ({ plainName, id }) => [plainName, id]);
  const lastNotes = await lastSharedNotes(ctx, idsOf(squads));
  const read = await readNoteIds(ctx, noteIdsOf(lastNotes));
  const bySquad = groupBy(lastNotes, ({ squadId }) => squadId);
  const coveredFrom = stamp(ctx, -COVERED_WEEKS * 7 * DAY_MS);
  const items = squads.map((squad) => {
    const players = bySquad.get(squad.id) ?? [];
    return {
      id: squad.id,
      name: squad.name,
      players: players.length,
      covered: players.filter(({ sharedAt }) => sharedAt !== null && sharedAt >= coveredFrom).length,
      neverWritten: players.filter(({ noteId }) => noteId === null).length,
      lastNoteRead: noteIdsOf(players).filter((id) => read.has(id)).length,
    };
  });
  return { items, nextCursor };
}
