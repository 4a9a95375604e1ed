import type { AgeStage } from '@academy/contract/ageStage';
import { clubDay } from '@academy/contract/clubTime';
import type { FeedbackContent } from '@academy/contract/feedback';
import type { Instant } from '@academy/contract/fields';
import type { PointGuide } from '@academy/contract/phrases';
import type { ClubZone } from '@academy/contract/time';
import { groupBy } from '../db/rows';
import { toContent } from '../feedback/content';
import type { Context } from '../platform/context';
import { rewordings, targetIdOf } from './wording';

/** Age groups change on this day, so seasons do too. */
const SEASON_START = '09-01';

export interface SharedNote extends FeedbackContent {
  id: string;
  sharedAt: Instant;
  season: number;
  stage: AgeStage;
  coachName: string | null;
  pointGuides: PointGuide[];
}

export interface History {
  childId: string;
  /** Oldest first. */
  notes: SharedNote[];
  /** The ids of each target that a correction reworded, so that later reviews of it still count. */
  renamed: [was: string, now: string][];
}

export function seasonOf(at: Instant | number, zone: ClubZone): number {
  const day = clubDay(at, zone);
  return Number(day.slice(0, 4)) - (day.slice(5) < SEASON_START ? 1 : 0);
}

async function renamedTargets(ctx: Context, childId: string, notes: SharedNote[]): Promise<History['renamed']> {
  const versions = await ctx.db
    .selectFrom('feedbackVersions as version')
    .innerJoin('feedback', 'feedback.id', 'version.feedbackId')
    .select(['feedbackId', 'version.focusAreas'])
    .where('childId', '=', childId)
    .execute();
  const byNote = groupBy(versions, (version) => version.feedbackId);
  const pairs = notes.flatMap((note) =>
    (byNote.get(note.id) ?? []).flatMap((version) =>
      rewordings(JSON.parse(version.focusAreas) as string[], note.focusAreas),
    ),
  );
  return pairs.map(([was, now]) => [targetIdOf(childId, was), targetIdOf(childId, now)]);
}

/** The one source of targets, the story and the season report. It never reads a draft, so none of them can. */
export async function readHistory(ctx: Context, childId: string, zone: ClubZone): Promise<History> {
  const rows = await ctx.db
    .selectFrom('feedback')
    .leftJoin('users', 'users.id', 'feedback.coachId')
    .selectAll('feedback')
    .select('displayName')
    .where('childId', '=', childId)
    .where('visibility', '=', 'shared')
    .orderBy('datedAt')
    .orderBy('feedback.id')
    .execute();
  const notes = rows.map((row) => ({
    ...toContent(row),
    id: row.id,
    sharedAt: row.datedAt,
    season: seasonOf(row.datedAt, zone),
    stage: row.stage,
    coachName: row.displayName,
    pointGuides: JSON.parse(row.pointGuides) as PointGuide[],
  }));
  return { childId, notes, renamed: await renamedTargets(ctx, childId, notes) };
}
