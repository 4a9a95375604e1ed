import { activeUserIds } from '../access/recipients';
import { among } from '../db/queries';
import { withdrawAnswers } from '../outbox/answerOnce';
import { queuePush } from '../outbox/pushes';
import type { Context } from '../platform/context';

/** Those whose access changed refetch everything. The other admins only refresh their lists of people. */
export async function announceChange(tx: Context, affectedIds: string[] = []): Promise<void> {
  const onlookers = (await activeUserIds(tx, 'admin')).filter((id) => !affectedIds.includes(id));
  await withdrawAnswers(tx, among('userId', affectedIds));
  await queuePush(tx, affectedIds, { topic: 'access' });
  await queuePush(tx, onlookers, { topic: 'people' });
}
