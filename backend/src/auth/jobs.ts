import { HOUR_MS } from '@academy/contract/time';
import { sql } from 'kysely';
import { stamp, write } from '../platform/context';
import type { Job } from '../platform/jobRunner';
import { endSignInsWhere } from './signIns';

const tidySignInsJob: Job = {
  name: 'tidy sign-ins',
  everyMs: HOUR_MS,
  run: (ctx) =>
    write(ctx, async (tx) => {
      const now = stamp(tx);
      await endSignInsWhere(tx, sql`"expiresAt" <= ${now}`);
      await tx.db.deleteFrom('accessTokens').where('expiresAt', '<=', now).execute();
      await tx.db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
      await tx.db.deleteFrom('twoStepTickets').where('expiresAt', '<=', now).execute();
      await tx.db.deleteFrom('throttles').where('lapsesAt', '<=', now).execute();
    }),
};

export const authJobs: Job[] = [tidySignInsJob];
