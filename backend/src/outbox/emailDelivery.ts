import { MINUTE_MS, SECOND_MS } from '@academy/contract/time';
import { readClub } from '../club/profile';
import { stamp, write, type Context } from '../platform/context';
import type { Job } from '../platform/jobRunner';
import { EMAIL_JOB, type Letter } from './emails';
import type { Mailer } from './mailer';

export function emailDeliveryJob(mailer: Mailer): Job {
  async function run(ctx: Context): Promise<void> {
    const due = ctx.db.selectFrom('emails').select('id').where('dueAt', '<=', stamp(ctx)).orderBy('dueAt').limit(1);
    while (await due.executeTakeFirst()) {
      const email = await write(ctx, (tx) =>
        tx.db
          .updateTable('emails')
          .set({ dueAt: stamp(tx, MINUTE_MS) })
          .where('id', 'in', due)
          .returningAll()
          .executeTakeFirst(),
      );
      if (!email) return;
      const user = await ctx.db.selectFrom('users').selectAll().where('id', '=', email.userId).executeTakeFirst();
      if (
        user &&
        user.status !== 'suspended' &&
        (user.emailProvenAt || !email.needsProof) &&
        email.expiresAt > stamp(ctx)
      ) {
        const letter = JSON.parse(ctx.keys.unseal(email.sealed)) as Letter;
        await mailer.send({ ...letter, to: user.email, fromName: (await readClub(ctx)).name });
      }
      await write(ctx, (tx) => tx.db.deleteFrom('emails').where('id', '=', email.id).execute());
    }
  }
  return { name: EMAIL_JOB, everyMs: SECOND_MS, run };
}
