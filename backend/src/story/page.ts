import type { Feedback, FeedbackQuery } from '@academy/contract/feedback';
import type { PlayerPage, PlayerStory, StoryNote } from '@academy/contract/playerStory';
import { readsAsFamily } from '../access/story';
import type { Viewer } from '../access/viewer';
import { among } from '../db/queries';
import { groupBy, idsOf } from '../db/rows';
import { readPlayer } from '../feedback/players';
import { listFeedback, readFeedback } from '../feedback/reading';
import type { Context } from '../platform/context';
import { found } from '../platform/refusals';
import { findAnswers, toAnswer } from './answers';
import { presentId, reviewsIn } from './derive';
import { readNoteIds } from './reads';
import { summaryOf, type StorySummary } from './rebuild';
import { latestTargets, toTarget } from './targets';

const TARGETS_ON_PAGE = 6;

/** The targets of one child that these notes review. */
async function reviewedBy(
  ctx: Context,
  notes: Feedback[],
  { renamed }: StorySummary,
): Promise<Map<string, { text: string }>> {
  const ids = notes.flatMap((note) =>
    note.targetReviews.flatMap(({ targetId }) => [targetId, presentId(renamed, targetId)]),
  );
  if (ids.length === 0) return new Map();
  const rows = await ctx.db
    .selectFrom('targets')
    .select(['id', 'childId', 'text'])
    .where(among('id', [...new Set(ids)]))
    .execute();
  return new Map(rows.filter((row) => row.childId === notes[0]?.childId).map((row) => [row.id, row]));
}

/** Takes notes of one child that the viewer may read. */
async function tellNotes(ctx: Context, viewer: Viewer, notes: Feedback[], summary: StorySummary): Promise<StoryNote[]> {
  const noteIds = idsOf(notes);
  const readIds = await readNoteIds(ctx, noteIds, viewer.id);
  const answersByNote = groupBy(await findAnswers(ctx, viewer, 'feedbackId', noteIds), (row) => row.feedbackId);
  const targets = await reviewedBy(ctx, notes, summary);
  return notes.map((note) => {
    const answers = answersByNote.get(note.id) ?? [];
    const asFamily = readsAsFamily(viewer, note);
    // Spreading an object this wide takes V8 a tenth of the whole request.
    return Object.assign(note, {
      unread: asFamily && note.coachId !== viewer.id && !readIds.has(note.id),
      reviewedTargets: reviewsIn(note, targets, summary.renamed),
      answers: answers.map(toAnswer),
      canAnswer: asFamily && !answers.some((row) => row.guardianId === viewer.id && row.status === 'delivered'),
    });
  });
}

async function tellStory(ctx: Context, childId: string, summary: StorySummary): Promise<PlayerStory> {
  const rows = await latestTargets(ctx, [childId], ['working', 'achieved'], TARGETS_ON_PAGE);
  const withStatus = (status: keyof PlayerStory['targets']): PlayerStory['targets'][typeof status] => ({
    latest: rows.filter((row) => row.status === status).map(toTarget),
    total: summary.targetCounts[status] ?? 0,
  });
  const { strengths, seasons } = summary;
  return { targets: { working: withStatus('working'), achieved: withStatus('achieved') }, strengths, seasons };
}

export async function readPlayerPage(
  ctx: Context,
  viewer: Viewer,
  childId: string,
  query: FeedbackQuery,
): Promise<PlayerPage> {
  const player = await readPlayer(ctx, viewer, childId);
  const summary = await summaryOf(ctx, player.id);
  const { items, nextCursor } = await listFeedback(ctx, viewer, { ...query, childId });
  return {
    player,
    story: query.cursor || query.type ? undefined : await tellStory(ctx, player.id, summary),
    items: await tellNotes(ctx, viewer, items, summary),
    nextCursor,
  };
}

export async function readStoryNote(ctx: Context, viewer: Viewer, id: string): Promise<StoryNote> {
  const note = await readFeedback(ctx, viewer, id);
  return found((await tellNotes(ctx, viewer, [note], await summaryOf(ctx, note.childId)))[0], 'feedback');
}
