import type { MessageRemoved } from '@academy/contract/messages';
import { readerIdsOf } from '../access/messages';
import { recordAct } from '../audit/record';
import { queuePush } from '../outbox/pushes';
import type { Context } from '../platform/context';

/** Takes a message out of its thread and off devices. The row stays, as evidence. */
export async function removeMessage(tx: Context, actorId: string, messageId: string): Promise<void> {
  const removed = await tx.db
    .updateTable('messages')
    .set({ status: 'removed' })
    .where('id', '=', messageId)
    .where('status', '=', 'delivered')
    .returning('conversationId')
    .executeTakeFirst();
  if (!removed) return;
  const { conversationId } = removed;
  const readerIds = await readerIdsOf(tx, conversationId);
  await recordAct(tx, { action: 'message.removed', actorId, target: { type: 'message', id: messageId } });
  // The silent push reaches a device that is away now.
  await queuePush(tx, readerIds, { topic: 'messages', subjectId: conversationId });
  const notice: MessageRemoved = { conversationId, messageId };
  tx.afterCommit(() => tx.live.emit(readerIds, 'message:removed', notice));
}
