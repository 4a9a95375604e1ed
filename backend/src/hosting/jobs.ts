import { DAY_MS, HOUR_MS } from '@academy/contract/time';
import { activeUserIds } from '../access/recipients';
import { queueEmail } from '../outbox/emails';
import { isStored } from '../platform/config';
import { write, type Context } from '../platform/context';
import type { Job } from '../platform/jobRunner';
import { backupFolder, backupsIn, pruneBackups, takeBackup } from './backups';
import { checkedClubKey } from './keyCheck';

const dayOf = (ms: number): number => Math.floor(ms / DAY_MS);
const lastWarnedOn = new WeakMap<Context, number>();

/** Nobody reads the log of a server that seems well, so the admins hear of it, once a day. */
async function warnAdmins(ctx: Context, cause: string): Promise<void> {
  if (lastWarnedOn.get(ctx) === dayOf(ctx.now())) return;
  await write(ctx, async (tx) => {
    for (const id of await activeUserIds(tx, 'admin')) {
      await queueEmail(tx, id, {
        subject: 'The club’s daily backup failed',
        text: `Please pass this on to whoever runs the club’s server. It tries again every hour, and has kept the earlier backups.\n\n${cause}`,
      });
    }
  });
  lastWarnedOn.set(ctx, dayOf(ctx.now()));
}

const dailyBackupJob: Job = {
  name: 'daily backup',
  everyMs: HOUR_MS,
  async run(ctx) {
    const { config } = ctx;
    if (!isStored(config) || config.databaseUrl || config.backupDays === 0) return;
    const now = ctx.now();
    try {
      if (
        backupsIn(backupFolder(config)).some(
          ({ path, madeAt }) => path.endsWith('-daily') && dayOf(madeAt) === dayOf(now),
        )
      )
        return;
      const backup = await takeBackup(config, await checkedClubKey(ctx.db, config), 'daily', now);
      ctx.log.info({ backup }, 'backup made');
      await pruneBackups(config, now);
    } catch (error) {
      // These messages name files and never records.
      const cause = (error as Error).message;
      ctx.log.error({ cause }, 'backup failed');
      await warnAdmins(ctx, cause);
    }
  },
};

export const hostingJobs: Job[] = [dailyBackupJob];
