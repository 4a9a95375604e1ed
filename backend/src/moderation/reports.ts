import type { NewReport, Report } from '@academy/contract/moderation';
import { visibleConversation } from '../access/messages';
import type { Viewer } from '../access/viewer';
import type { Tables } from '../db/tables';
import { newId, stamp, type Context } from '../platform/context';
import { found } from '../platform/refusals';
import { alertModerators } from './alerts';

/** Puts a message in the queue. It is not audited, since the admin it may be about can read that log. */
export async function fileReport(
  tx: Context,
  message: Tables['messages'],
  reporterId: string | null,
  reason: string,
): Promise<Tables['reports']> {
  const report = await tx.db
    .insertInto('reports')
    .values({ id: newId(), messageId: message.id, reporterId, reason, status: 'open', createdAt: stamp(tx) })
    .returningAll()
    .executeTakeFirstOrThrow();
  await alertModerators(tx, message.senderId ?? undefined);
  return report;
}

/** The reason is never filtered: it may have to quote abuse. */
export async function reportMessage(tx: Context, viewer: Viewer, { messageId, reason }: NewReport): Promise<Report> {
  const message = found(
    await tx.db
      .selectFrom('messages')
      .selectAll()
      .where('id', '=', messageId)
      .where('status', '=', 'delivered')
      .executeTakeFirst(),
    'message',
  );
  const conversation = await visibleConversation(tx, viewer, message.conversationId, 'message');
  const repeated = await tx.db
    .selectFrom('reports')
    .selectAll()
    .where((eb) => eb.and({ messageId, reporterId: viewer.id, reason, status: 'open' }))
    .executeTakeFirst();
  return { ...(repeated ?? (await fileReport(tx, message, viewer.id, reason))), channelId: conversation.id };
}
