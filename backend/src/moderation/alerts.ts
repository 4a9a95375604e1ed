import { moderatorIdsFor } from '../access/moderation';
import { queuePush } from '../outbox/pushes';
import { stamp, type Context } from '../platform/context';

export const MODERATION_EMAIL_JOB = 'email the moderators';

/** Tells the admins of a new item, without its text. Its author is left out, unless they are the only admin. */
export async function alertModerators(tx: Context, exceptUserId?: string): Promise<void> {
  const adminIds = await moderatorIdsFor(tx, exceptUserId);
  await queuePush(tx, adminIds, {
    topic: 'moderation',
    alert: { title: 'Moderation', body: 'A new item is waiting for review.', path: '/moderation' },
  });
  for (const userId of adminIds) {
    await tx.db
      .insertInto('moderationAlerts')
      .values({ userId, waiting: 1, dueAt: stamp(tx) })
      .onConflict((existing) =>
        existing.column('userId').doUpdateSet((eb) => ({ waiting: eb('moderationAlerts.waiting', '+', 1) })),
      )
      .execute();
  }
  tx.afterCommit(() => tx.wake(MODERATION_EMAIL_JOB));
}
