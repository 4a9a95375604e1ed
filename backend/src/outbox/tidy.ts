import { DAY_MS, HOUR_MS } from '@academy/contract/time';
import { stamp, write } from '../platform/context';
import type { Job } from '../platform/jobRunner';

const KEPT_DAYS = 90;

export const tidyOutboxJob: Job = {
  name: 'tidy the outbox',
  everyMs: HOUR_MS,
  run: (ctx) =>
    write(ctx, async (tx) => {
      await tx.db.deleteFrom('answeredWrites').where('createdAt', '<', stamp(tx, -DAY_MS)).execute();
      await tx.db
        .deleteFrom('pushes')
        .where('createdAt', '<', stamp(tx, -KEPT_DAYS * DAY_MS))
        .execute();
      await tx.db
        .deleteFrom('emailedDetails')
        .where('emailedAt', '<', stamp(tx, -KEPT_DAYS * DAY_MS))
        .execute();
      // A phone's next report clears these too, but a phone may never make another.
      await tx.db
        .deleteFrom('heldReminders')
        .where('fireAt', '<', stamp(tx, -KEPT_DAYS * DAY_MS))
        .execute();
    }),
};
