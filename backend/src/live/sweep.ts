import type { Server } from 'socket.io';
import { among } from '../db/queries';
import { idsOf } from '../db/rows';
import type { Job } from '../platform/jobRunner';

/** Closes the sockets of sign-ins that were ended where this process could not hear, as by an operator's command. */
export function socketSweepJob(io: Server): Job {
  return {
    name: 'close signed-out sockets',
    everyMs: 500,
    async run(ctx) {
      const sockets = [...io.of('/').sockets.values()];
      if (sockets.length === 0) return;
      const signInIds = sockets.map((socket): string => socket.data.signInId);
      const rows = await ctx.db.selectFrom('signIns').select('id').where(among('id', signInIds)).execute();
      const standing = new Set(idsOf(rows));
      for (const socket of sockets) if (!standing.has(socket.data.signInId)) socket.disconnect(true);
    },
  };
}
