import { setTimeout as pause } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@academy/contract/time';
import type { Selectable } from 'kysely';
import { guardianIdsOf } from '../access/recipients';
import { readClub } from '../club/profile';
import type { Tables } from '../db/tables';
import { stamp, write, type Context } from '../platform/context';
import type { Job } from '../platform/jobRunner';
import { EMAIL_JOB, type Letter } from './emails';
import type { Mailer } from './mailer';

type QueuedEmail = Selectable<Tables['emails']>;

const AT_ONCE = 4;
/** Longer than the mailer's timeouts, so no other process takes an email that is still being sent. */
const LEASE_MS = 2 * MINUTE_MS;
const FIRST_RETRY_MS = 15 * SECOND_MS;
const LONGEST_RETRY_MS = HOUR_MS;

/** An invitation or a code goes ahead of bulk mail, since someone is waiting for it. */
async function claimNext(ctx: Context): Promise<QueuedEmail | undefined> {
  const due = ctx.db
    .selectFrom('emails')
    .select('id')
    .where('dueAt', '<=', stamp(ctx))
    .orderBy('needsProof')
    .orderBy('id')
    .limit(1);
  if (!(await due.executeTakeFirst())) return undefined;
  return write(ctx, (tx) =>
    tx.db
      .updateTable('emails')
      .set((eb) => ({ dueAt: stamp(tx, LEASE_MS), attempts: eb('attempts', '+', 1) }))
      .where('id', 'in', due)
      .returningAll()
      .executeTakeFirst(),
  );
}

async function sendIfStillWanted(ctx: Context, mailer: Mailer, email: QueuedEmail): Promise<void> {
  const user = await ctx.db.selectFrom('users').selectAll().where('id', '=', email.userId).executeTakeFirst();
  if (!user || user.status === 'suspended' || (email.needsProof && !user.emailProvenAt)) return;
  if (email.expiresAt <= stamp(ctx)) return ctx.log.warn({ userId: user.id }, 'email expired unsent');
  const { childIds = [], ...letter } = JSON.parse(ctx.keys.unseal(email.sealed)) as Letter;
  for (const childId of childIds) if (!(await guardianIdsOf(ctx, childId)).includes(user.id)) return;
  await mailer.send({ ...letter, to: user.email, fromName: (await readClub(ctx)).name });
}

/** Every failure is retried until the email expires: even a permanent refusal may be a setting that gets corrected. */
async function deliver(ctx: Context, mailer: Mailer, email: QueuedEmail): Promise<void> {
  try {
    await sendIfStillWanted(ctx, mailer, email);
  } catch (err) {
    ctx.log.warn({ err, userId: email.userId, attempts: email.attempts }, 'email not sent');
    const dueAt = stamp(ctx, Math.min(FIRST_RETRY_MS * 2 ** (email.attempts - 1), LONGEST_RETRY_MS));
    await write(ctx, (tx) => tx.db.updateTable('emails').set({ dueAt }).where('id', '=', email.id).execute());
    return;
  }
  await write(ctx, (tx) => tx.db.deleteFrom('emails').where('id', '=', email.id).execute());
}

export function emailDeliveryJob(mailer: Mailer): Job {
  async function run(ctx: Context): Promise<void> {
    const sending = new Set<Promise<unknown>>();
    for (;;) {
      const email = sending.size < AT_ONCE ? await claimNext(ctx) : undefined;
      if (email) {
        const delivery: Promise<unknown> = deliver(ctx, mailer, email)
          .catch((err: unknown) => ctx.log.error({ err }, 'email outcome not recorded'))
          .finally(() => sending.delete(delivery));
        sending.add(delivery);
      } else if (sending.size > 0) {
        // Looks again while a send hangs, so what is queued meanwhile does not wait for it.
        await Promise.race([...sending, pause(SECOND_MS, undefined, { ref: false })]);
      } else {
        return;
      }
    }
  }
  return { name: EMAIL_JOB, everyMs: SECOND_MS, run };
}
