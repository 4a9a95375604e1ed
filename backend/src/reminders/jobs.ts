import { MINUTE_MS, SECOND_MS } from '@academy/contract/time';
import { stamp, write, type Context } from '../platform/context';
import type { Job } from '../platform/jobRunner';
import { findWrongReminders, queueCorrections } from './corrections';
import { occasionsDue, readSettledUntil, settleReminders } from './cover';
import { queueGatherings, usersToEmail } from './gatherQueue';
import { unreadJob } from './unread';

/** The mark moves even when nothing is due, or a new lead time could reach back to a reminder that was never owed. */
const OLDEST_MARK_MS = MINUTE_MS;

async function hasWork(ctx: Context): Promise<boolean> {
  const since = await readSettledUntil(ctx);
  return (
    since < stamp(ctx, -OLDEST_MARK_MS) ||
    (await occasionsDue(ctx, Date.parse(since))).length > 0 ||
    (await findWrongReminders(ctx, since)).length > 0 ||
    (await usersToEmail(ctx)).length > 0
  );
}

export const reminderCoverJob: Job = {
  name: 'email reminders',
  everyMs: 10 * SECOND_MS,
  async run(ctx) {
    if (!(await hasWork(ctx))) return;
    await write(ctx, async (tx) => {
      await queueCorrections(tx, await readSettledUntil(tx));
      await settleReminders(tx);
      await queueGatherings(tx);
    });
  },
};

export const reminderJobs: Job[] = [unreadJob, reminderCoverJob];
