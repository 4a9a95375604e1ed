import type { MessagePage, MessagesQuery } from '@academy/contract/messages';
import { isMember, visibleConversation } from '../access/messages';
import type { Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { pastCursor, toPage } from '../db/paging';
import { idsOf } from '../db/rows';
import { write, type Context } from '../platform/context';

export async function readThread(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { after, cursor, limit }: MessagesQuery,
): Promise<MessagePage> {
  const conversation = await visibleConversation(ctx, viewer, id);
  if (!isMember(viewer, conversation)) {
    await write(ctx, (tx) =>
      recordAct(tx, { action: 'conversation.read', actorId: viewer.id, target: { type: 'conversation', id } }),
    );
  }
  const direction = after === undefined ? 'desc' : 'asc';
  const inThread = ctx.db.selectFrom('messages').where('conversationId', '=', id);
  const rows = await inThread
    .select(['id', 'conversationId', 'seq', 'clientId', 'senderId', 'text', 'createdAt'])
    .where('status', '=', 'delivered')
    .where('seq', '>', after ?? 0)
    .where(pastCursor(cursor, direction, { seq: 'integer' }))
    .orderBy('seq', direction)
    .limit(limit + 1)
    .execute();
  const removed = await inThread.select('id').where('status', '=', 'removed').execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.seq]);
  return {
    items: items.sort((a, b) => a.seq - b.seq),
    nextCursor,
    lastSeq: conversation.lastSeq,
    removedIds: idsOf(removed),
  };
}

/** An admin who only oversees the thread leaves no mark. */
export async function markThreadRead(tx: Context, viewer: Viewer, conversationId: string, upTo: number): Promise<void> {
  const conversation = await visibleConversation(tx, viewer, conversationId);
  if (!isMember(viewer, conversation)) return;
  const seq = Math.min(upTo, conversation.lastSeq);
  await tx.db
    .insertInto('conversationReads')
    .values({ conversationId, userId: viewer.id, seq })
    .onConflict((existing) =>
      existing.columns(['userId', 'conversationId']).doUpdateSet({ seq }).where('conversationReads.seq', '<', seq),
    )
    .execute();
}
