import type { Invitation } from '@academy/contract/directory';
import { UNNAMED, type User } from '@academy/contract/people';
import { recordAct } from '../audit/record';
import { readClub } from '../club/profile';
import { plainName } from '../db/plainNames';
import { queueEmail } from '../outbox/emails';
import { siteUrl } from '../platform/config';
import { newId, stamp, type Context } from '../platform/context';
import { Refusal } from '../platform/refusals';
import { announceChange } from './announce';

export async function sendInvitation(tx: Context, userId: string): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ invitedAt: stamp(tx) })
    .where('id', '=', userId)
    .execute();
  const club = await readClub(tx);
  await queueEmail(tx, userId, {
    toUnprovenAddress: true,
    subject: `You are invited to ${club.name}`,
    text: [
      `${club.name} has invited you to its club app, for the schedule, reminders, coaching feedback and messages.`,
      `To sign in, open this link and enter this email address. We will send you a code, so you need no password.\n${siteUrl(tx.config)}`,
      'If you were not expecting this, you can ignore it.',
    ].join('\n\n'),
  });
}

export async function checkEmailIsFree(tx: Context, email: string): Promise<void> {
  if (await tx.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) {
    const message = 'Email already belongs to someone in the club.';
    throw new Refusal(409, 'already_invited', message, { email: message });
  }
}

export async function inviteUser(tx: Context, actorId: string | null, invitation: Invitation): Promise<User> {
  const email = invitation.email.trim().toLowerCase();
  await checkEmailIsFree(tx, email);
  const { role } = invitation;
  const displayName = invitation.displayName || UNNAMED[role];
  const user: User = { id: newId(), email, displayName, role, status: 'invited' };
  await tx.db
    .insertInto('users')
    .values({ ...user, plainName: plainName(displayName), createdAt: stamp(tx) })
    .execute();

  await sendInvitation(tx, user.id);
  await recordAct(tx, { action: 'user.invited', actorId, target: { type: 'user', id: user.id }, detail: { role } });
  await announceChange(tx);
  return user;
}
