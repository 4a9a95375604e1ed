import type { QueuedReport } from '@academy/contract/moderation';
import { childName } from '@academy/contract/people';
import type { Viewer } from '../access/viewer';
import { pastCursor } from '../db/paging';
import type { Context } from '../platform/context';
import { toAuthor, type QueueFilter } from './evidence';
import { BLOCKED_REASON } from './screening';

/** Children's answers that the filter blocked or an admin removed. Each is its own report, under its own id. */
export async function answerReports(
  ctx: Context,
  viewer: Viewer,
  { id, status, cursor, limit, moderatesOwn }: QueueFilter,
): Promise<QueuedReport[]> {
  let query = ctx.db
    .selectFrom('childAnswers as a')
    .leftJoin('children', 'children.id', 'a.childId')
    .leftJoin('users as author', 'author.id', 'a.guardianId')
    .selectAll('a')
    .select(['firstName', 'lastInitial', 'a.guardianId as senderId'])
    .select(['author.displayName', 'author.role', 'author.status as authorStatus'])
    .where('reportStatus', 'in', status ? [status] : ['open', 'actioned', 'dismissed'])
    .where(pastCursor(cursor, 'desc', { 'a.id': 'text' }))
    .$narrowType<{ reportStatus: QueuedReport['status'] }>();
  if (id !== undefined) query = query.where('a.id', '=', id);
  if (!moderatesOwn) query = query.where((eb) => eb('a.guardianId', 'is', null).or('a.guardianId', '<>', viewer.id));

  return (await query.orderBy('a.id', 'desc').limit(limit).execute()).map(({ firstName, lastInitial, ...row }) => ({
    id: row.id,
    messageId: row.id,
    channelId: null,
    answer: {
      childName: firstName === null ? null : childName({ firstName, lastInitial: lastInitial ?? '' }),
      noteId: row.feedbackId,
      question: row.question,
    },
    reporterId: null,
    reporterName: null,
    reason: row.status === 'blocked' ? BLOCKED_REASON : 'Removed by a club admin.',
    status: row.reportStatus,
    createdAt: row.createdAt,
    message: { text: row.text, status: row.status, createdAt: row.createdAt },
    author: toAuthor(row),
  }));
}
