import { setTimeout as pause } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@academy/contract/time';
import { sql, type Selectable } from 'kysely';
import { guardianIdsOf } from '../access/recipients';
import { readClub } from '../club/profile';
import type { Tables } from '../db/tables';
import { stamp, write, type Context } from '../platform/context';
import type { Job } from '../platform/jobRunner';
import { EMAIL_JOB, type Letter, type Prepared } from './emails';
import { SMTP_CONNECTIONS, type Mailer } from './mailer';
import { faultOf, noteFault, noteSent, type MailFault } from './mailHealth';

type QueuedEmail = Selectable<Tables['emails']>;
/** A reminder that was queued before an upgrade is already written, and lists the children that it names. */
type StoredLetter = Letter & { childIds?: string[] };
/** Writes the email that gathers a user's notices, at the moment of sending. */
type Gather = (ctx: Context, userId: string) => Promise<Prepared>;
type Outcome = { email: QueuedEmail } & ({ fault: MailFault } | Prepared);

/** Longer than the mailer's timeouts, so no other process takes an email that is still being sent. */
const LEASE_MS = 2 * MINUTE_MS;
const RETRY_MS = 15 * SECOND_MS;
const LONGEST_RETRY_MS = HOUR_MS;

async function hasDueEmail(ctx: Context): Promise<boolean> {
  const due = ctx.db.selectFrom('emails').select('id').where('dueAt', '<=', stamp(ctx));
  return !!(await due.limit(1).executeTakeFirst());
}

/** A code, which soon expires, goes first and then reminders, so a club's worth of invitations delays neither. */
function claim(tx: Context, count: number): Promise<QueuedEmail[]> {
  const due = tx.db.selectFrom('emails').select('id').where('dueAt', '<=', stamp(tx));
  const urgency = sql`case when "expiresAt" < ${stamp(tx, HOUR_MS)} then 0 when gathers = 1 then 1 else 2 end`;
  return tx.db
    .updateTable('emails')
    .set((eb) => ({ dueAt: stamp(tx, LEASE_MS), attempts: eb('attempts', '+', 1) }))
    .where('id', 'in', due.orderBy(urgency).orderBy('dueAt').orderBy('id').limit(count))
    .returningAll()
    .execute();
}

async function unsealIfWanted(
  ctx: Context,
  email: QueuedEmail,
  user: Selectable<Tables['users']>,
): Promise<Letter | null> {
  if (user.status === 'suspended' || (email.needsProof && !user.emailProvenAt)) return null;
  if (email.expiresAt <= stamp(ctx)) {
    ctx.log.warn({ userId: user.id }, 'email expired unsent');
    return null;
  }
  const { childIds = [], ...letter } = JSON.parse(ctx.keys.unseal(email.sealed)) as StoredLetter;
  for (const childId of childIds) if (!(await guardianIdsOf(ctx, childId)).includes(user.id)) return null;
  return letter;
}

async function attempt(ctx: Context, mailer: Mailer, gather: Gather, email: QueuedEmail): Promise<Outcome> {
  try {
    const user = await ctx.db.selectFrom('users').selectAll().where('id', '=', email.userId).executeTakeFirst();
    if (!user) return { email, letter: null };
    const prepared = email.gathers ? await gather(ctx, user.id) : { letter: await unsealIfWanted(ctx, email, user) };
    if (prepared.letter)
      await mailer.send({ ...prepared.letter, to: user.email, fromName: (await readClub(ctx)).name });
    return { email, ...prepared };
  } catch (err) {
    const { userId, attempts } = email;
    // Ever more rarely, or an outage would fill the log.
    if (Number.isInteger(Math.log2(attempts))) ctx.log.warn({ err, userId, attempts }, 'email not sent');
    return { email, fault: faultOf(err) };
  }
}

/**
 * Every failure is retried until the email expires: even a refusal may be a setting that gets corrected. Only a
 * refused address waits ever longer, so that mail flows as soon as an outage ends.
 */
async function retryLater(tx: Context, { id, userId, attempts }: QueuedEmail, fault: MailFault): Promise<void> {
  const wait = fault === 'address' ? Math.min(RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS) : RETRY_MS;
  const queued = tx.db.updateTable('emails').set({ dueAt: stamp(tx, wait) });
  if (await queued.where('id', '=', id).returning('id').executeTakeFirst()) await noteFault(tx, userId, fault);
}

async function recordOutcomes(tx: Context, outcomes: Outcome[]): Promise<void> {
  const sentTo = [];
  for (const outcome of outcomes) {
    const { email } = outcome;
    if ('fault' in outcome) {
      await retryLater(tx, email, outcome.fault);
    } else if (await tx.db.deleteFrom('emails').where('id', '=', email.id).returning('id').executeTakeFirst()) {
      await outcome.record?.(tx);
      if (outcome.letter) sentTo.push(email.userId);
    }
  }
  if (sentTo.length > 0) await noteSent(tx, sentTo);
}

export function emailDeliveryJob(mailer: Mailer, gather: Gather): Job {
  // These outlive a run that fails, so an email that went is recorded once the database is back.
  const sending = new Set<Promise<unknown>>();
  const outcomes: Outcome[] = [];

  /** One commit records all that has finished and claims as many more. */
  async function exchange(ctx: Context): Promise<void> {
    const finished = [...outcomes];
    const room = SMTP_CONNECTIONS - sending.size;
    const claimed = await write(ctx, async (tx) => {
      await recordOutcomes(tx, finished);
      return claim(tx, room);
    });
    outcomes.splice(0, finished.length);
    for (const email of claimed) {
      const delivery: Promise<unknown> = attempt(ctx, mailer, gather, email).then((outcome) => {
        sending.delete(delivery);
        outcomes.push(outcome);
      });
      sending.add(delivery);
    }
  }

  async function run(ctx: Context): Promise<void> {
    for (;;) {
      const canSendMore = sending.size < SMTP_CONNECTIONS && (await hasDueEmail(ctx));
      if (canSendMore || outcomes.length > 0) await exchange(ctx);
      else if (sending.size === 0) return;
      // Looks again while a send hangs, so what is queued meanwhile does not wait for it.
      else await Promise.race([...sending, pause(SECOND_MS, undefined, { ref: false })]);
    }
  }
  return { name: EMAIL_JOB, everyMs: SECOND_MS, run };
}
