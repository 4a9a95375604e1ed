import { HOUR_MS, SECOND_MS } from '@academy/contract/time';
import { sql, type SqlBool } from 'kysely';
import { stamp, write } from '../platform/context';
import type { Job } from '../platform/jobRunner';
import { endSignInsWhere } from './signIns';

/** An open socket goes on hearing messages until its sign-in is ended, so this cannot wait for the hourly tidying. */
const endExpiredJob: Job = {
  name: 'end expired sign-ins',
  everyMs: SECOND_MS,
  async run(ctx) {
    const expired = sql<SqlBool>`"expiresAt" <= ${stamp(ctx)}`;
    if (await ctx.db.selectFrom('signIns').select('id').where(expired).limit(1).executeTakeFirst()) {
      await write(ctx, (tx) => endSignInsWhere(tx, expired));
    }
  },
};

const tidySignInsJob: Job = {
  name: 'tidy sign-ins',
  everyMs: HOUR_MS,
  run: (ctx) =>
    write(ctx, async (tx) => {
      const now = stamp(tx);
      await tx.db.deleteFrom('accessTokens').where('expiresAt', '<=', now).execute();
      await tx.db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
      await tx.db.deleteFrom('twoStepTickets').where('expiresAt', '<=', now).execute();
      await tx.db.deleteFrom('throttles').where('lapsesAt', '<=', now).execute();
    }),
};

export const authJobs: Job[] = [endExpiredJob, tidySignInsJob];
