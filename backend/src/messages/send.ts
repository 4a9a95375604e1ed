import { BLOCKED_MESSAGE, type Message, type MessageBlocked, type NewMessage } from '@academy/contract/messages';
import { checkMaySend, memberIdsOf, visibleConversation, type ConversationRow } from '../access/messages';
import type { Viewer } from '../access/viewer';
import type { Tables } from '../db/tables';
import { fileReport } from '../moderation/reports';
import { BLOCKED_REASON, isBlocked } from '../moderation/screening';
import { queuePush } from '../outbox/pushes';
import { newId, stamp, write, type Context } from '../platform/context';
import { conflict, Refusal } from '../platform/refusals';
import { correspondentsById } from './directory';

type MessageRow = Tables['messages'];

function toMessage({ id, conversationId, seq, clientId, senderId, text, createdAt }: MessageRow): Message {
  return { id, conversationId, seq, clientId, senderId, text, createdAt };
}

async function deliver(tx: Context, viewer: Viewer, conversation: ConversationRow, row: MessageRow): Promise<void> {
  const { id } = conversation;
  const memberIds = memberIdsOf(conversation);
  await tx.db
    .updateTable('conversations')
    .set({ lastSeq: row.seq, activeAt: row.createdAt })
    .where('id', '=', id)
    .execute();
  const sender = (await correspondentsById(tx, [viewer.id])).get(viewer.id);
  await queuePush(
    tx,
    memberIds.filter((memberId) => memberId !== viewer.id),
    {
      topic: 'messages',
      subjectId: id,
      alert: { title: 'New message', body: `From ${sender?.displayName}`, path: `/conversations/${id}` },
    },
  );
  tx.afterCommit(() => tx.live.emit(memberIds, 'message:new', toMessage(row)));
}

async function storeOnce(tx: Context, viewer: Viewer, input: NewMessage, blocked: boolean): Promise<MessageRow> {
  const conversation = await visibleConversation(tx, viewer, input.conversationId);
  const earlier = await tx.db
    .selectFrom('messages')
    .selectAll()
    .where('senderId', '=', viewer.id)
    .where('conversationId', '=', conversation.id)
    .where('clientId', '=', input.clientId)
    .executeTakeFirst();
  if (earlier) return earlier;

  checkMaySend(viewer, conversation);
  const row: MessageRow = {
    ...input,
    id: newId(),
    senderId: viewer.id,
    seq: blocked ? 0 : conversation.lastSeq + 1,
    status: blocked ? 'blocked' : 'delivered',
    createdAt: stamp(tx),
  };
  await tx.db.insertInto('messages').values(row).execute();
  if (blocked) await fileReport(tx, row, null, BLOCKED_REASON);
  else await deliver(tx, viewer, conversation, row);
  return row;
}

/** Sending the same `clientId` again stores nothing more, and answers with what became of the first. */
export async function sendMessage(ctx: Context, viewer: Viewer, input: NewMessage): Promise<Message> {
  const blocked = await isBlocked(ctx, input.text);
  const row = await write(ctx, (tx) => storeOnce(tx, viewer, input, blocked));
  // The refusals come after the commit, so that a blocked message stays in the queue.
  if (row.status === 'removed') throw conflict('removed', 'That message was sent, and the club has since removed it.');
  if (row.status === 'blocked') {
    const notice: MessageBlocked = {
      conversationId: row.conversationId,
      clientId: row.clientId,
      message: BLOCKED_MESSAGE,
    };
    ctx.live.emit([viewer.id], 'message:blocked', notice);
    throw new Refusal(422, 'blocked', BLOCKED_MESSAGE);
  }
  return toMessage(row);
}
