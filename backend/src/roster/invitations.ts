import type { WaitingInvitations } from '@academy/contract/roster';
import { recordAct } from '../audit/record';
import { announceChange } from '../people/announce';
import { sendInvitation } from '../people/invitations';
import type { Context } from '../platform/context';

/** Imported guardians who have not been written to, and who still have a child in the club. */
export function awaitingInvitation(ctx: Context): Promise<{ id: string; role: string }[]> {
  return ctx.db
    .selectFrom('users')
    .innerJoin('guardianships', 'guardianships.userId', 'users.id')
    .innerJoin('children', 'children.id', 'guardianships.childId')
    .select(['users.id', 'role'])
    .distinct()
    .where('status', '=', 'invited')
    .where('invitedAt', 'is', null)
    .where('archivedAt', 'is', null)
    .execute();
}

export async function inviteImported(tx: Context, actorId: string): Promise<WaitingInvitations> {
  const waiting = await awaitingInvitation(tx);
  for (const { id, role } of waiting) {
    await sendInvitation(tx, id);
    await recordAct(tx, { action: 'user.invited', actorId, target: { type: 'user', id }, detail: { role } });
  }
  if (waiting.length > 0) await announceChange(tx);
  return { count: waiting.length };
}
