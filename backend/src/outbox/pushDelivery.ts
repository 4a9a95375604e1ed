import type { Push } from '@academy/contract/pushes';
import { SECOND_MS } from '@academy/contract/time';
import type { Selectable } from 'kysely';
import { STILL_DELIVERABLE } from '../access/pushes';
import { among } from '../db/queries';
import { idsOf } from '../db/rows';
import type { Tables } from '../db/tables';
import { stamp, write, type Context } from '../platform/context';
import type { Job } from '../platform/jobRunner';
import { PUSH_JOB } from './pushes';

/** How pushes leave the server. A push whose delivery throws is tried again, so devices ignore an id they have seen. */
export type PushAdapter = (ctx: Context, deliveries: { userId: string; push: Push }[]) => Promise<void>;

export const socketPushAdapter: PushAdapter = async (ctx, deliveries) => {
  for (const { userId, push } of deliveries) ctx.live.emit([userId], 'push', push);
};

const LEASE_MS = 10 * SECOND_MS;
const BATCH_SIZE = 2000;

export function toPush({
  id,
  topic,
  alert,
  title,
  body,
  path,
  subjectId,
  childId,
  createdAt,
}: Selectable<Tables['pushes']>): Push {
  return { id, topic, alert: alert === 1, title, body, path, subjectId, childId, createdAt };
}

export function pushDeliveryJob(deliver: PushAdapter): Job {
  async function run(ctx: Context): Promise<void> {
    const due = ctx.db.selectFrom('pushes').select('id').where('dueAt', '<=', stamp(ctx)).orderBy('dueAt');
    while (await due.limit(1).executeTakeFirst()) {
      const claimed = await write(ctx, (tx) =>
        tx.db
          .updateTable('pushes')
          .set({ dueAt: stamp(tx, LEASE_MS) })
          .where('id', 'in', due.limit(BATCH_SIZE))
          .returningAll()
          .returning(STILL_DELIVERABLE.as('deliverable'))
          .execute(),
      );
      claimed.sort((a, b) => a.id - b.id);
      await deliver(
        ctx,
        claimed.filter((row) => row.deliverable).map((row) => ({ userId: row.userId, push: toPush(row) })),
      );
      const delivered = among('id', idsOf(claimed));
      await write(ctx, (tx) => tx.db.updateTable('pushes').set({ dueAt: null }).where(delivered).execute());
    }
  }
  return { name: PUSH_JOB, everyMs: SECOND_MS, run };
}
