import { MINUTE_MS } from '@academy/contract/time';
import { activeUserIds } from '../access/recipients';
import { queueEmail, type Letter } from '../outbox/emails';
import { siteUrl } from '../platform/config';
import { stamp, write, type Context } from '../platform/context';
import type { Job } from '../platform/jobRunner';
import { MODERATION_EMAIL_JOB } from './alerts';

/** The first item is emailed at once. Those that follow within this time share one email. */
const BATCH_MS = 15 * MINUTE_MS;

function letterAbout(ctx: Context, count: number): Letter {
  const subject = count === 1 ? '1 new item in Moderation' : `${count} new items in Moderation`;
  return { subject, text: `You have ${subject}.\n\nSign in to review: ${siteUrl(ctx.config)}/moderation\n` };
}

function dueAlerts(ctx: Context): Promise<{ userId: string; waiting: number }[]> {
  return ctx.db
    .selectFrom('moderationAlerts')
    .select(['userId', 'waiting'])
    .where('waiting', '>', 0)
    .where('dueAt', '<=', stamp(ctx))
    .execute();
}

async function emailModerators(ctx: Context): Promise<void> {
  if ((await dueAlerts(ctx)).length === 0) return;
  await write(ctx, async (tx) => {
    const adminIds = await activeUserIds(tx, 'admin');
    for (const { userId, waiting } of await dueAlerts(tx)) {
      if (adminIds.includes(userId)) await queueEmail(tx, userId, letterAbout(tx, waiting));
      await tx.db
        .updateTable('moderationAlerts')
        .set({ waiting: 0, dueAt: stamp(tx, BATCH_MS) })
        .where('userId', '=', userId)
        .execute();
    }
  });
}

export const moderationJobs: Job[] = [{ name: MODERATION_EMAIL_JOB, everyMs: MINUTE_MS, run: emailModerators }];
