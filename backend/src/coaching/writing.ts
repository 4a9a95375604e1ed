import type { DraftCopy } from '@academy/contract/coaching';
import type { Feedback, FeedbackChange, NewFeedback } from '@academy/contract/feedback';
import { visibleEvent } from '../access/events';
import type { Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { sameContent, toColumns } from '../feedback/content';
import { writablePlayer } from '../feedback/players';
import { readFeedback } from '../feedback/reading';
import { withdrawPushes } from '../outbox/pushes';
import { guidePoints } from '../phrases/bank';
import { newId, stamp, type Context } from '../platform/context';
import { conflict, forbidden, invalid } from '../platform/refusals';
import { rebuildStory } from '../story/rebuild';
import { announceShared, resyncReaders } from './announce';

/** The family reads the event's title on the note, so it has to be one of their own squad's. */
async function checkLinkedEvent(tx: Context, viewer: Viewer, eventId: string, childId: string): Promise<void> {
  await visibleEvent(tx, viewer, eventId);
  const forChild = await tx.db
    .selectFrom('eventSquads')
    .innerJoin('children', 'children.squadId', 'eventSquads.squadId')
    .select('eventId')
    .where('eventId', '=', eventId)
    .where('children.id', '=', childId)
    .executeTakeFirst();
  if (!forChild) throw invalid('eventId', 'Linked event must be one of this player’s squad’s events.');
}

function audit(tx: Context, viewer: Viewer, verb: 'shared' | 'edited' | 'deleted', note: Feedback): Promise<void> {
  return recordAct(tx, {
    action: `feedback.${verb}`,
    actorId: viewer.id,
    target: { type: 'feedback', id: note.id },
    detail: { childId: note.childId },
  });
}

/** Ends a write to a note that the family had not seen before it. */
async function finishUnseen(tx: Context, viewer: Viewer, id: string): Promise<Feedback> {
  const note = await readFeedback(tx, viewer, id);
  if (note.visibility === 'shared') {
    await rebuildStory(tx, note.childId);
    await announceShared(tx, note);
    await audit(tx, viewer, 'shared', note);
  }
  return note;
}

export async function createFeedback(
  tx: Context,
  viewer: Viewer,
  input: NewFeedback,
  origin?: Pick<DraftCopy, 'draftKey' | 'copyId' | 'copyEdits'>,
): Promise<Feedback> {
  const player = await writablePlayer(tx, viewer, input.childId);
  const eventId = input.eventId || null;
  if (eventId) await checkLinkedEvent(tx, viewer, eventId, player.id);
  const id = newId();
  await tx.db
    .insertInto('feedback')
    .values({
      id,
      childId: player.id,
      coachId: viewer.id,
      stage: player.stage,
      visibility: input.visibility,
      datedAt: stamp(tx),
      ...origin,
      pointGuides: JSON.stringify(await guidePoints(tx, viewer.id, { ...input, stage: player.stage })),
      ...toColumns({ ...input, eventId }),
    })
    .execute();
  return finishUnseen(tx, viewer, id);
}

export async function changeFeedback(
  tx: Context,
  viewer: Viewer,
  id: string,
  change: FeedbackChange,
  copy?: Pick<DraftCopy, 'copyId' | 'copyEdits'>,
): Promise<Feedback> {
  const note = await readFeedback(tx, viewer, id);
  if (!note.canEdit) throw forbidden('Only the coach who wrote this feedback can change it.');
  const eventId = change.eventId === undefined ? note.eventId : change.eventId || null;
  if (eventId && eventId !== note.eventId) await checkLinkedEvent(tx, viewer, eventId, note.childId);
  const changed = { ...note, ...change, eventId };
  const pointGuides = JSON.stringify(await guidePoints(tx, viewer.id, changed, note.pointGuides));
  const update = tx.db
    .updateTable('feedback')
    .where('id', '=', id)
    .set({ ...toColumns(changed), pointGuides, revision: note.revision + 1, copyId: null, ...copy });

  if (note.visibility === 'draft') {
    await update.set({ visibility: change.visibility ?? 'draft', datedAt: stamp(tx) }).execute();
    return finishUnseen(tx, viewer, id);
  }
  if (change.visibility === 'draft') {
    throw conflict('already_shared', 'This feedback has been shared, so it cannot go back to being a draft.');
  }
  if (sameContent(changed, note)) return note;

  const now = stamp(tx);
  await tx.db
    .insertInto('feedbackVersions')
    .values({ id: newId(), feedbackId: id, replacedAt: now, ...toColumns(note) })
    .execute();
  await update.set({ editedAt: now }).execute();
  await rebuildStory(tx, note.childId);
  await resyncReaders(tx, note.childId);
  await audit(tx, viewer, 'edited', note);
  return readFeedback(tx, viewer, id);
}

export async function deleteFeedback(tx: Context, viewer: Viewer, id: string): Promise<void> {
  const note = await readFeedback(tx, viewer, id);
  if (!note.canDelete) throw forbidden('Only a club admin can delete shared feedback.');
  await tx.db.deleteFrom('feedback').where('id', '=', id).execute();
  if (note.visibility === 'draft') return;
  await rebuildStory(tx, note.childId);
  await withdrawPushes(tx, id);
  await resyncReaders(tx, note.childId);
  await audit(tx, viewer, 'deleted', note);
}
