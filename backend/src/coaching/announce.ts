import type { Feedback } from '@academy/contract/feedback';
import { childName } from '@academy/contract/people';
import { guardianIdsOf, staffIdsOver } from '../access/recipients';
import { queuePush } from '../outbox/pushes';
import type { Context } from '../platform/context';

async function readerIdsOf(tx: Context, childId: string): Promise<string[]> {
  return [...(await guardianIdsOf(tx, childId)), ...(await staffIdsOver(tx, childId))];
}

/** Silently brings every reader's copy of a child's shared feedback up to date. */
export async function resyncReaders(tx: Context, childId: string, alreadyTold: string[] = []): Promise<void> {
  const readerIds = (await readerIdsOf(tx, childId)).filter((id) => !alreadyTold.includes(id));
  await queuePush(tx, readerIds, { topic: 'feedback' });
}

/** The alert shows on a lock screen, so it holds nothing that the coach wrote, not even the title. */
export async function announceShared(tx: Context, note: Feedback): Promise<void> {
  const familyIds = (await guardianIdsOf(tx, note.childId)).filter((id) => id !== note.coachId);
  await queuePush(tx, familyIds, {
    topic: 'feedback',
    subjectId: note.id,
    childId: note.childId,
    alert: {
      title: `New feedback for ${childName(note.child)}`,
      body: 'A note from the coach, to read together.',
      path: `/feedback/${note.id}`,
    },
  });
  await resyncReaders(tx, note.childId, familyIds);
}
