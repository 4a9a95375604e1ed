import { timingSafeEqual } from 'node:crypto';
import { queuePush } from '../outbox/pushes';
import { siteUrl } from '../platform/config';
import type { Context } from '../platform/context';

interface Reader {
  id: string;
  email: string;
}

/** It is tied to the address, so a link that went to a mistyped one dies with its correction. */
function tokenOf(ctx: Context, { id, email }: Reader): string {
  return `${id}.${ctx.keys.sign('unsubscribe', `${id} ${email}`)}`;
}

export function unsubscribeUrl(ctx: Context, reader: Reader): string {
  return `${siteUrl(ctx.config)}/api/unsubscribe?token=${tokenOf(ctx, reader)}`;
}

export async function readerOfToken(ctx: Context, token: string): Promise<{ id: string; takesEmail: boolean } | null> {
  const user = await ctx.db
    .selectFrom('users')
    .select(['id', 'email', 'reminderEmails'])
    .where('id', '=', token.split('.')[0] ?? '')
    .executeTakeFirst();
  if (!user) return null;
  const given = Buffer.from(token);
  const expected = Buffer.from(tokenOf(ctx, user));
  const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
  return isGenuine ? { id: user.id, takesEmail: user.reminderEmails === 1 } : null;
}

export async function turnEmailsOff(tx: Context, userId: string): Promise<void> {
  await tx.db.updateTable('users').set({ reminderEmails: 0 }).where('id', '=', userId).execute();
  await queuePush(tx, [userId], { topic: 'people' });
}
