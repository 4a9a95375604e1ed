import type { MailHealth, MailProblem } from '@academy/contract/reach';
import { among } from '../db/queries';
import { stamp, type Context } from '../platform/context';

/** `address` is the one fault that lies with the recipient and not with the mail server. */
export type MailFault = MailProblem | 'address';

/** Closing down, wanting a login or TLS, and not relaying: these would be said of any recipient. */
const ABOUT_THE_SERVER = [421, 454, 530];

export function faultOf(error: unknown): MailFault {
  const { code, command, responseCode = 0 } = error as { code?: string; command?: string; responseCode?: number };
  if (command === 'RCPT TO' && responseCode >= 400 && !ABOUT_THE_SERVER.includes(responseCode)) return 'address';
  if (code === 'EAUTH') return 'sign_in_refused';
  return responseCode ? 'rejected' : 'unreachable';
}

export async function noteSent(tx: Context, userIds: string[]): Promise<void> {
  await tx.db
    .updateTable('mailHealth')
    .set({ lastSentAt: stamp(tx), failingSince: null, problem: null })
    .execute();
  await tx.db.updateTable('mailboxes').set({ refusedAt: null }).where(among('userId', userIds)).execute();
}

export async function noteFault(tx: Context, userId: string, fault: MailFault): Promise<void> {
  const now = stamp(tx);
  if (fault === 'address') {
    await tx.db
      .insertInto('mailboxes')
      .values({ userId, refusedAt: now })
      .onConflict((existing) => existing.column('userId').doUpdateSet({ refusedAt: now }))
      .execute();
  } else {
    await tx.db
      .updateTable('mailHealth')
      .set((eb) => ({ problem: fault, failingSince: eb.fn.coalesce('failingSince', eb.val(now)) }))
      .execute();
  }
}

export async function readMailHealth(ctx: Context): Promise<MailHealth> {
  const health = await ctx.db.selectFrom('mailHealth').selectAll().executeTakeFirstOrThrow();
  const { waiting } = await ctx.db
    .selectFrom('emails')
    .select((eb) => eb.fn.countAll<number>().as('waiting'))
    .where('attempts', '>', 0)
    .executeTakeFirstOrThrow();
  const whenWell = ctx.config.smtpUrl ? 'working' : 'not_set_up';
  return { ...health, waiting, state: health.failingSince ? 'failing' : whenWell };
}

export async function mailIsFailing(ctx: Context): Promise<boolean> {
  const { failingSince } = await ctx.db.selectFrom('mailHealth').select('failingSince').executeTakeFirstOrThrow();
  return failingSince !== null;
}
