import { questionFor } from '@academy/contract/childQuestions';
import type { ChildAnswer } from '@academy/contract/playerStory';
import { sql } from 'kysely';
import { staffIdsOver } from '../access/recipients';
import { readableAnswers, readsAsFamily, removesAnswers } from '../access/story';
import type { Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { among, insertAll } from '../db/queries';
import { groupBy } from '../db/rows';
import type { Tables } from '../db/tables';
import { readFeedback } from '../feedback/reading';
import { alertModerators } from '../moderation/alerts';
import { isBlocked } from '../moderation/screening';
import { queuePush } from '../outbox/pushes';
import { newId, stamp, write, type Context } from '../platform/context';
import { conflict, forbidden, found, Refusal } from '../platform/refusals';

type AnswerRow = Tables['childAnswers'] & { childId: string };

const ANSWERS_FOR_NEXT_NOTE = 2;
const BLOCKED_ANSWER =
  'Answer not sent: it breaks club messaging rules. The club’s safeguarding staff will read it, in case it is a worry.';

export function toAnswer({ id, childId, feedbackId, question, text, status, createdAt }: AnswerRow): ChildAnswer {
  return { id, childId, noteId: feedbackId, question, text, status, createdAt };
}

/** Each child's newest answers, for the coach who writes their next note. */
export async function latestAnswersOf(ctx: Context, childIds: string[]): Promise<Map<string, ChildAnswer[]>> {
  const ranked = ctx.db
    .selectFrom('childAnswers')
    .selectAll()
    .select(({ fn }) =>
      fn
        .agg<number>('row_number')
        .over((answers) => answers.partitionBy('childId').orderBy('id', 'desc'))
        .as('recency'),
    )
    .where(among('childId', childIds))
    .where('status', '=', 'delivered');
  const rows = await ctx.db
    .selectFrom(ranked.as('ranked'))
    .selectAll()
    .where('recency', '<=', ANSWERS_FOR_NEXT_NOTE)
    .orderBy('recency')
    .$narrowType<{ childId: string }>()
    .execute();
  return groupBy(rows.map(toAnswer), (answer) => answer.childId);
}

/** The answers that the viewer may read, oldest first. */
export async function findAnswers(
  ctx: Context,
  viewer: Viewer,
  by: 'id' | 'feedbackId',
  ids: string[],
): Promise<AnswerRow[]> {
  const { rows } = await sql<AnswerRow>`
    select "childAnswers".* from "childAnswers" join children on children.id = "childAnswers"."childId"
    where ${among(`childAnswers.${by}`, ids)} and ${readableAnswers(viewer)}
    order by "childAnswers".id`.execute(ctx.db);
  return rows;
}

async function resyncAnswerReaders(tx: Context, { childId, guardianId }: AnswerRow): Promise<void> {
  const staffIds = await staffIdsOver(tx, childId);
  await queuePush(tx, guardianId ? [guardianId, ...staffIds] : staffIds, { topic: 'feedback' });
}

async function storeOnce(
  tx: Context,
  viewer: Viewer,
  noteId: string,
  text: string,
  blocked: boolean,
): Promise<AnswerRow> {
  const note = await readFeedback(tx, viewer, noteId);
  if (!readsAsFamily(viewer, note)) throw forbidden('Only a guardian of this player can send their answer.');
  const sent = await tx.db
    .selectFrom('childAnswers')
    .selectAll()
    .where('feedbackId', '=', note.id)
    .where('guardianId', '=', viewer.id)
    .$narrowType<{ childId: string }>()
    .execute();
  const repeated = sent.find((answer) => answer.text === text);
  if (repeated) return repeated;
  if (sent.some((answer) => answer.status === 'delivered')) {
    throw conflict('already_answered', 'You have already sent an answer to this note. Message the coach to add to it.');
  }
  const row: AnswerRow = {
    id: newId(),
    childId: note.childId,
    feedbackId: note.id,
    guardianId: viewer.id,
    question: questionFor(note.stage, note.type),
    text,
    status: blocked ? 'blocked' : 'delivered',
    reportStatus: blocked ? 'open' : null,
    createdAt: stamp(tx),
  };
  await insertAll(tx.db, 'childAnswers', [row]);
  await (blocked ? alertModerators(tx, viewer.id) : resyncAnswerReaders(tx, row));
  return row;
}

/** Sending the same words again stores nothing more, and answers with what became of the first. */
export async function sendAnswer(ctx: Context, viewer: Viewer, noteId: string, text: string): Promise<ChildAnswer> {
  const blocked = await isBlocked(ctx, text);
  const row = await write(ctx, (tx) => storeOnce(tx, viewer, noteId, text, blocked));
  // The refusals come after the commit, so that a blocked answer stays in Moderation: it may be a disclosure.
  if (row.status === 'blocked') throw new Refusal(422, 'blocked', BLOCKED_ANSWER);
  if (row.status === 'removed') throw conflict('removed', 'That answer was sent, and the club has since removed it.');
  return toAnswer(row);
}

/** It vanishes for the family and the coaches, and stays in Moderation as evidence. */
export async function removeAnswer(tx: Context, viewer: Viewer, id: string): Promise<void> {
  const answer = found((await findAnswers(tx, viewer, 'id', [id]))[0], 'answer');
  if (!removesAnswers(viewer)) throw forbidden('Only a club admin can remove an answer.');
  if (answer.status !== 'delivered') return;
  await tx.db
    .updateTable('childAnswers')
    .set({ status: 'removed', reportStatus: 'actioned' })
    .where('id', '=', id)
    .execute();
  await resyncAnswerReaders(tx, answer);
  await recordAct(tx, { action: 'feedback.answer_removed', actorId: viewer.id, detail: { childId: answer.childId } });
}
