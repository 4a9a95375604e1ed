import type { PlayerStory } from '@academy/contract/playerStory';
import type { TargetOutcome } from '@academy/contract/targets';
import { sql } from 'kysely';
import { readClub } from '../club/profile';
import { among, insertAll } from '../db/queries';
import { groupBy } from '../db/rows';
import { write, type Context } from '../platform/context';
import { pictureOf, recurringStrengths, targetsOf } from './derive';
import { readHistory, type History } from './history';

/** Stored, so that a page costs the same however many notes lie behind it. */
export interface StorySummary extends Pick<PlayerStory, 'strengths' | 'seasons'>, Pick<History, 'renamed'> {
  targetCounts: Partial<Record<TargetOutcome, number>>;
}

const NO_STORY: StorySummary = { strengths: [], seasons: [], renamed: [], targetCounts: {} };

/** Call it in the transaction that shares, corrects or deletes a shared note. It starts afresh, so nothing drifts. */
export async function rebuildStory(tx: Context, childId: string): Promise<StorySummary> {
  const history = await readHistory(tx, childId, (await readClub(tx)).zone);
  const byStatus = [...groupBy(targetsOf(history), (target) => target.status)];
  const bySeason = [...groupBy(history.notes, (note) => note.season)];
  const summary: StorySummary = {
    strengths: recurringStrengths(history.notes),
    seasons: bySeason.map(([season, notes]) => pictureOf(season, notes)).reverse(),
    renamed: history.renamed,
    targetCounts: Object.fromEntries(byStatus.map(([status, targets]) => [status, targets.length])),
  };
  for (const table of ['targets', 'playerStories'] as const) {
    await tx.db.deleteFrom(table).where('childId', '=', childId).execute();
  }
  const rows = byStatus.flatMap(([, targets]) => targets.map((target, position) => ({ ...target, childId, position })));
  await insertAll(tx.db, 'targets', rows);
  await insertAll(tx.db, 'playerStories', [{ childId, summary: JSON.stringify(summary) }]);
  // An answer goes with its note, unless Moderation holds it as evidence.
  await tx.db
    .deleteFrom('childAnswers')
    .where('childId', '=', childId)
    .where('feedbackId', 'is', null)
    .where('reportStatus', 'is', null)
    .execute();
  return summary;
}

/** Works out the story of each child who has shared notes and no stored one. */
export async function ensureStories(ctx: Context, childIds: string[]): Promise<StorySummary[]> {
  const { db } = ctx;
  const owed = await db
    .selectFrom('children')
    .leftJoin('playerStories', 'playerStories.childId', 'children.id')
    .select('children.id')
    .where(among('children.id', childIds))
    .where('summary', 'is', null)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('feedback')
          .select('feedback.id')
          .whereRef('feedback.childId', '=', 'children.id')
          .where('visibility', '=', 'shared'),
      ),
    )
    .execute();
  const summaries = [];
  for (const { id } of owed) summaries.push(await write(ctx, (tx) => rebuildStory(tx, id)));
  return summaries;
}

export async function summaryOf(ctx: Context, childId: string): Promise<StorySummary> {
  const stored = sql<{ summary: string }>`select summary from "playerStories" where "childId" = ${childId}`;
  const [row] = (await stored.execute(ctx.db)).rows;
  return row ? (JSON.parse(row.summary) as StorySummary) : ((await ensureStories(ctx, [childId]))[0] ?? NO_STORY);
}
