import type { Instant } from '@academy/contract/fields';
import type { Paged } from '@academy/contract/http';
import type { DeletionRequest, OwnDeletionRequest } from '@academy/contract/privacy';
import { activeUserIds } from '../access/recipients';
import { recordAct } from '../audit/record';
import { queueEmail } from '../outbox/emails';
import { queuePush, withdrawPushes } from '../outbox/pushes';
import { announceChange } from '../people/announce';
import { keepAnAdminBesides } from '../people/suspension';
import { stamp, type Context } from '../platform/context';

// It names nobody, because an email cannot be erased afterwards.
const NOTICE = { title: 'Account deletion requested', body: 'A member has asked for their account to be deleted.' };

export function readDeletionRequest(ctx: Context, userId: string): Promise<OwnDeletionRequest> {
  return ctx.db
    .selectFrom('users')
    .select('deletionRequestedAt as requestedAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function listDeletionRequests(ctx: Context): Promise<Paged<DeletionRequest>> {
  const items = await ctx.db
    .selectFrom('users')
    .select(['id as userId', 'displayName', 'deletionRequestedAt as requestedAt'])
    .where('deletionRequestedAt', 'is not', null)
    .orderBy('deletionRequestedAt')
    .$narrowType<{ requestedAt: Instant }>()
    .execute();
  return { items, nextCursor: null };
}

export async function requestDeletion(tx: Context, userId: string): Promise<OwnDeletionRequest> {
  const earlier = await readDeletionRequest(tx, userId);
  if (earlier.requestedAt) return earlier;
  await keepAnAdminBesides(tx, userId);
  const requestedAt = stamp(tx);
  await tx.db.updateTable('users').set({ deletionRequestedAt: requestedAt }).where('id', '=', userId).execute();
  await recordAct(tx, { action: 'deletion.requested', actorId: userId, target: { type: 'user', id: userId } });

  const adminIds = (await activeUserIds(tx, 'admin')).filter((id) => id !== userId);
  const alert = { ...NOTICE, path: `/people/adult?id=${userId}` };
  await queuePush(tx, adminIds, { topic: 'people', subjectId: userId, alert });
  for (const id of adminIds) {
    await queueEmail(tx, id, { subject: NOTICE.title, text: `${NOTICE.body} Open People in the app to see who.` });
  }
  return { requestedAt };
}

export async function withdrawDeletionRequest(tx: Context, userId: string): Promise<void> {
  if (!(await readDeletionRequest(tx, userId)).requestedAt) return;
  await tx.db.updateTable('users').set({ deletionRequestedAt: null }).where('id', '=', userId).execute();
  await recordAct(tx, { action: 'deletion.withdrawn', actorId: userId, target: { type: 'user', id: userId } });
  await withdrawPushes(tx, userId);
  await announceChange(tx);
}
