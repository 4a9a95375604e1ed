import { COVERED_WEEKS, type SquadCoverage } from '@academy/contract/coaching';
import type { Paged, PageQuery } from '@academy/contract/http';
import { DAY_MS } from '@academy/contract/time';
import { groupBy, pastCursor, toPage } from '../db/queries';
import { stamp, type Context } from '../platform/context';
import { readNoteIds } from '../story/reads';
import { lastSharedNotes, noteIdsOf } from './lastNotes';

export async function listCoverage(ctx: Context, { cursor, limit }: PageQuery): Promise<Paged<SquadCoverage>> {
  const squads = await ctx.db
    .selectFrom('squads')
    .select(['id', 'name'])
    .where(pastCursor(cursor, 'asc', { name: 'text', id: 'text' }))
    .orderBy('name')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const lastNotes = await lastSharedNotes(
    ctx,
    squads.map(({ id }) => id),
  );
  const read = await readNoteIds(ctx, noteIdsOf(lastNotes));
  const bySquad = groupBy(lastNotes, ({ squadId }) => squadId);
  const coveredFrom = stamp(ctx, -COVERED_WEEKS * 7 * DAY_MS);
  const rows = squads.map((squad) => {
    const players = bySquad.get(squad.id) ?? [];
    return {
      ...squad,
      players: players.length,
      covered: players.filter(({ sharedAt }) => sharedAt !== null && sharedAt >= coveredFrom).length,
      neverWritten: players.filter(({ noteId }) => noteId === null).length,
      lastNoteRead: noteIdsOf(players).filter((id) => read.has(id)).length,
    };
  });
  return toPage(rows, limit, ({ name, id }) => [name, id]);
}
