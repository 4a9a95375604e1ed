import { DAY_MS, HOUR_MS } from '@academy/contract/time';
import { stamp, write } from '../platform/context';
import type { Job } from '../platform/jobRunner';

const tidyUploadsJob: Job = {
  name: 'tidy unused uploads',
  everyMs: HOUR_MS,
  run: (ctx) =>
    write(ctx, async (tx) => {
      const inUse = tx.db.selectFrom('posts').select('imageFileId').where('imageFileId', 'is not', null);
      await tx.db
        .deleteFrom('images')
        .where('createdAt', '<', stamp(tx, -DAY_MS))
        .where('id', 'not in', inUse)
        .execute();
    }),
};

export const feedJobs: Job[] = [tidyUploadsJob];
