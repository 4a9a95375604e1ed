import type { QueuedReport } from '@academy/contract/moderation';
import type { Viewer } from '../access/viewer';
import { pastCursor } from '../db/paging';
import type { Context } from '../platform/context';
import { toAuthor, type QueueFilter } from './evidence';

export async function messageReports(
  ctx: Context,
  viewer: Viewer,
  { id, status, cursor, limit, moderatesOwn }: QueueFilter,
): Promise<QueuedReport[]> {
  let query = ctx.db
    .selectFrom('reports as r')
    .innerJoin('messages as m', 'm.id', 'r.messageId')
    .leftJoin('users as author', 'author.id', 'm.senderId')
    .leftJoin('users as reporter', 'reporter.id', 'r.reporterId')
    .selectAll('r')
    .select(['m.conversationId', 'm.text', 'm.status as messageStatus', 'm.createdAt as sentAt', 'm.senderId'])
    .select(['author.displayName', 'author.role', 'author.status as authorStatus'])
    .select('reporter.displayName as reporterName')
    .where(pastCursor(cursor, 'desc', { 'r.id': 'text' }));
  if (id !== undefined) query = query.where('r.id', '=', id);
  if (status) query = query.where('r.status', '=', status);
  if (!moderatesOwn) query = query.where((eb) => eb('m.senderId', 'is', null).or('m.senderId', '<>', viewer.id));

  return (await query.orderBy('r.id', 'desc').limit(limit).execute()).map((row) => {
    const aboutViewer = row.senderId === viewer.id;
    return {
      id: row.id,
      messageId: row.messageId,
      channelId: row.conversationId,
      reporterId: aboutViewer ? null : row.reporterId,
      reporterName: aboutViewer ? null : row.reporterName,
      reason: row.reason,
      status: row.status,
      createdAt: row.createdAt,
      message: { text: row.text, status: row.messageStatus, createdAt: row.sentAt },
      author: toAuthor(row),
    };
  });
}
