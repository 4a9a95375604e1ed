import { recordAct } from '../audit/record';
import { endSignInsOf } from '../auth/signIns';
import type { Context } from '../platform/context';
import { conflict } from '../platform/refusals';
import { announceChange } from './announce';

/** Refuses a change that would leave the club with nobody to run it. */
export async function keepAnAdminBesides(tx: Context, userId: string): Promise<void> {
  const admins = await tx.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .limit(2)
    .execute();
  if (admins.length === 1 && admins[0]?.id === userId) {
    throw conflict('last_admin', 'This is the club’s only active admin. Make someone else an admin first.');
  }
}

export async function suspendUser(tx: Context, actorId: string | null, userId: string): Promise<void> {
  await keepAnAdminBesides(tx, userId);
  await tx.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', userId).execute();
  await endSignInsOf(tx, userId);
  await recordAct(tx, { action: 'user.suspended', actorId, target: { type: 'user', id: userId } });
  // Their own devices learn of it by losing the socket.
  await announceChange(tx);
}

/** Someone who never signed in goes back to being invited. */
export async function liftSuspension(tx: Context, actorId: string | null, userId: string): Promise<void> {
  const user = await tx.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  const status = user.lastSignInAt || user.emailProvenAt ? 'active' : 'invited';
  await tx.db.updateTable('users').set({ status }).where('id', '=', userId).execute();
  await recordAct(tx, { action: 'user.reinstated', actorId, target: { type: 'user', id: userId } });
  await announceChange(tx, [userId]);
}
