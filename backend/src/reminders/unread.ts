import { DAY_MS, MINUTE_MS } from '@academy/contract/time';
import type { Selectable } from 'kysely';
import { readerIdsOf } from '../access/messages';
import { guardianIdsOf } from '../access/recipients';
import { insertAll } from '../db/queries';
import type { Tables } from '../db/tables';
import type { Notice } from '../db/tables/notices';
import { stamp, write, type Context } from '../platform/context';
import type { Job } from '../platform/jobRunner';
import { readNoteIds } from '../story/reads';

const BATCH_SIZE = 200;

/** Replying counts as reading. */
async function threadIsUnread(ctx: Context, { userId, subjectId, createdAt }: Notice): Promise<boolean> {
  const mark = await ctx.db
    .selectFrom('conversationReads')
    .select('seq')
    .where('userId', '=', userId)
    .where('conversationId', '=', subjectId)
    .executeTakeFirst();
  const unseen = await ctx.db
    .selectFrom('messages')
    .select(['senderId', 'createdAt'])
    .where('conversationId', '=', subjectId)
    .where('status', '=', 'delivered')
    .where('seq', '>', mark?.seq ?? 0)
    .orderBy('seq')
    .execute();
  const [oldest] = unseen.slice(unseen.findLastIndex((message) => message.senderId === userId) + 1);
  return !!oldest && oldest.createdAt <= createdAt && (await readerIdsOf(ctx, subjectId)).includes(userId);
}

async function noteIsUnread(ctx: Context, { userId, subjectId }: Notice): Promise<boolean> {
  const note = await ctx.db.selectFrom('feedback').select('childId').where('id', '=', subjectId).executeTakeFirst();
  if (!note || (await readNoteIds(ctx, [subjectId], userId)).size > 0) return false;
  return (await guardianIdsOf(ctx, note.childId)).includes(userId);
}

/** Those of one user's notices about messages and feedback that are still waiting, and that no email has covered. */
export async function stillUnread(
  ctx: Context,
  user: Selectable<Tables['users']>,
  notices: Notice[],
): Promise<Notice[]> {
  if (notices.length === 0) return [];
  const mailbox = await ctx.db.selectFrom('mailboxes').selectAll().where('userId', '=', user.id).executeTakeFirst();
  const unread = [];
  for (const notice of notices.filter(({ createdAt }) => createdAt > (mailbox?.nudgedAt ?? ''))) {
    const isUnread =
      notice.kind === 'messages'
        ? user.notifyMessages && (await threadIsUnread(ctx, notice))
        : user.notifyFeedback && (await noteIsUnread(ctx, notice));
    if (isUnread) unread.push(notice);
  }
  return unread;
}

/** The next pushes after the mark, as far as they are a day old. */
async function dayOldPushes(ctx: Context, limit: number): Promise<Selectable<Tables['pushes']>[]> {
  const pushes = await ctx.db
    .selectFrom('pushes')
    .selectAll()
    .where('id', '>', ctx.db.selectFrom('unreadCover').select('lastPushId'))
    .orderBy('id')
    .limit(limit)
    .execute();
  const dayAgo = stamp(ctx, -DAY_MS);
  const firstYoung = pushes.findIndex((push) => push.createdAt > dayAgo);
  return firstYoung < 0 ? pushes : pushes.slice(0, firstYoung);
}

async function queueUnread(tx: Context): Promise<void> {
  const pushes = await dayOldPushes(tx, BATCH_SIZE);
  const last = pushes.at(-1);
  if (!last) return;
  const rows = pushes.flatMap(({ topic: kind, alert, userId, subjectId, createdAt }) =>
    alert && subjectId && (kind === 'messages' || kind === 'feedback')
      ? { userId, kind, subjectId, createdAt, dueAt: stamp(tx) }
      : [],
  );
  await insertAll(tx.db, 'notices', rows);
  await tx.db.updateTable('unreadCover').set({ lastPushId: last.id }).execute();
}

/** Every message and shared note makes an alert for each reader who wants one, so the alerts say what to look at. */
export const unreadJob: Job = {
  name: 'email unread',
  everyMs: 5 * MINUTE_MS,
  async run(ctx) {
    while ((await dayOldPushes(ctx, 1)).length > 0) await write(ctx, queueUnread);
  },
};
