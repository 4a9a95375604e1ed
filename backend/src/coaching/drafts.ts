import type { DraftCopy, DraftResult } from '@academy/contract/coaching';
import type { FeedbackVisibility } from '@academy/contract/feedback';
import type { Viewer } from '../access/viewer';
import { sameContent, toContent } from '../feedback/content';
import { writablePlayer } from '../feedback/players';
import { readFeedback } from '../feedback/reading';
import type { Context } from '../platform/context';
import { changeFeedback, createFeedback } from './writing';

/** Saves or shares a device's copy, unless that would overwrite another device's words or share a note twice. */
export async function storeCopy(
  tx: Context,
  viewer: Viewer,
  { draftKey, copyId, copyEdits, baseRevision, ...fields }: DraftCopy,
  visibility: FeedbackVisibility,
): Promise<DraftResult> {
  await writablePlayer(tx, viewer, fields.childId);
  const held = await tx.db
    .selectFrom('feedback')
    .selectAll()
    .where('childId', '=', fields.childId)
    .where('coachId', '=', viewer.id)
    .where((eb) => eb('draftKey', '=', draftKey).or('id', '=', draftKey))
    .executeTakeFirst();
  const input = { ...fields, visibility };
  const copy = { copyId, copyEdits };
  if (!held) return { outcome: 'stored', note: await createFeedback(tx, viewer, input, { draftKey, ...copy }) };
  if (held.visibility === 'shared') return { outcome: 'alreadyShared', note: await readFeedback(tx, viewer, held.id) };

  // A copy that wrote last may never have heard the answer, and is not in conflict with its earlier self.
  const isCurrent = held.revision === baseRevision || (held.copyId === copyId && held.copyEdits <= copyEdits);
  if (!isCurrent && !sameContent(toContent(held), fields)) {
    return { outcome: 'changedElsewhere', note: await readFeedback(tx, viewer, held.id) };
  }
  return { outcome: 'stored', note: await changeFeedback(tx, viewer, held.id, input, copy) };
}

/** A refusal of any note undoes them all, since they share a transaction. */
export async function shareRound(tx: Context, viewer: Viewer, notes: DraftCopy[]): Promise<{ items: DraftResult[] }> {
  const items = [];
  for (const note of notes) items.push(await storeCopy(tx, viewer, note, 'shared'));
  return { items };
}
