import { MINUTE_MS, SECOND_MS } from '@academy/contract/time';
import { stamp, write, type Context } from '../platform/context';
import type { Job } from '../platform/jobRunner';
import { dayAhead, findWrongReminders, lastCall, queueCorrections } from './corrections';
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
    (await findWrongReminders(ctx, since, lastCall(ctx))).length > 0 ||
    (await usersToEmail(ctx)).length > 0
  );
}

export const reminderCoverJob: Job = {
  name: 'email reminders',
  everyMs: 10 * SECOND_MS,
  async run(ctx) {
    if (!(await hasWork(ctx))) return;
    await write(ctx, async (tx) => {
      await queueCorrections(tx, await readSettledUntil(tx), lastCall(tx));
      await settleReminders(tx);
      await queueGatherings(tx);
    });
  },
};

/** Apart from the job above, since a day's reminders are too many to read every ten seconds. */
const earlyCorrectionJob: Job = {
  name: 'correct reminders early',
  everyMs: MINUTE_MS,
  async run(ctx) {
    const horizon = await dayAhead(ctx);
    if ((await findWrongReminders(ctx, stamp(ctx), horizon)).length === 0) return;
    await write(ctx, (tx) => queueCorrections(tx, stamp(tx), horizon));
  },
};

export const reminderJobs: Job[] = [unreadJob, earlyCorrectionJob, reminderCoverJob];
