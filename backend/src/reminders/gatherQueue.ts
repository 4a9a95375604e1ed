import { sql } from 'kysely';
import { insertAll } from '../db/queries';
import { EMAIL_JOB, EMAIL_LIFE_MS } from '../outbox/emails';
import { stamp, type Context } from '../platform/context';

/** Those with a notice due and no email on its way to gather it. */
export async function usersToEmail(ctx: Context): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    select "userId" from notices n where "dueAt" <= ${stamp(ctx)}
    and not exists (select 1 from emails e where e."userId" = n."userId" and gathers = 1)`.execute(ctx.db);
  return [...new Set(rows.map((row) => row.userId))];
}

/** A user has at most one such email, so its lease keeps two processes from telling them the same thing. */
export async function queueGatherings(tx: Context): Promise<void> {
  const email = {
    needsProof: 1,
    gathers: 1,
    sealed: '',
    dueAt: stamp(tx),
    expiresAt: stamp(tx, EMAIL_LIFE_MS),
  } as const;
  const rows = (await usersToEmail(tx)).map((userId) => ({ ...email, userId }));
  await insertAll(tx.db, 'emails', rows);
  if (rows.length > 0) tx.afterCommit(() => tx.wake(EMAIL_JOB));
}
