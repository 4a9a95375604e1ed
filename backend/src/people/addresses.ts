import type { Account } from '@academy/contract/directory';
import type { Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { endSignInsOf } from '../auth/signIns';
import type { Context } from '../platform/context';
import { conflict } from '../platform/refusals';
import { readAccount } from './accounts';
import { announceChange } from './announce';
import { checkEmailIsFree, sendInvitation } from './invitations';
import { recordLinks } from './links';
import { keepAnAdminBesides } from './suspension';

async function checkStillInvited(tx: Context, viewer: Viewer, id: string): Promise<Account> {
  const account = await readAccount(tx, viewer, id);
  if (account.status !== 'invited') {
    throw conflict('not_invited', 'This person has already signed in or is suspended, so has no open invitation.');
  }
  return account;
}

export async function resendInvitation(tx: Context, viewer: Viewer, id: string): Promise<void> {
  await checkStillInvited(tx, viewer, id);
  await sendInvitation(tx, id);
  await recordAct(tx, { action: 'user.reinvited', actorId: viewer.id, target: { type: 'user', id } });
  await announceChange(tx);
}

/** The account goes, and its links, codes and queued emails with it. Its children stay. */
export async function withdrawInvitation(tx: Context, viewer: Viewer, id: string): Promise<void> {
  const { role, children, coachedSquadIds } = await checkStillInvited(tx, viewer, id);
  const actorId = viewer.id;
  const unlinked = { added: [], removed: [id] };
  for (const child of children) {
    await recordLinks(tx, 'guardian', { actorId, target: { type: 'child', id: child.id } }, unlinked);
  }
  for (const squadId of coachedSquadIds) {
    await recordLinks(tx, 'coach', { actorId, target: { type: 'squad', id: squadId } }, unlinked);
  }
  await tx.db.deleteFrom('users').where('id', '=', id).execute();
  await recordAct(tx, { action: 'user.invitation_withdrawn', actorId, target: { type: 'user', id }, detail: { role } });
  await announceChange(tx);
}

/** Whoever holds the old address may be a stranger, so all that it earned is taken back. */
export async function correctEmail(tx: Context, viewer: Viewer, id: string, email: string): Promise<Account> {
  const account = await readAccount(tx, viewer, id);
  if (email === account.email) return account;
  await checkEmailIsFree(tx, email);
  // A slip of the finger here would lock the club out.
  await keepAnAdminBesides(tx, id);

  await tx.db.updateTable('users').set({ email, emailProvenAt: null }).where('id', '=', id).execute();
  await tx.db.deleteFrom('passwords').where('userId', '=', id).execute();
  await tx.db.deleteFrom('emails').where('userId', '=', id).execute();
  await endSignInsOf(tx, id);
  const awaitsFirstInvitation = account.status === 'invited' && !account.invitedAt;
  if (account.status !== 'suspended' && !awaitsFirstInvitation) await sendInvitation(tx, id);
  await recordAct(tx, { action: 'user.email_corrected', actorId: viewer.id, target: { type: 'user', id } });
  await announceChange(tx);
  return readAccount(tx, viewer, id);
}
