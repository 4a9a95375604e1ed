import type { Expression, SqlBool } from 'kysely';
import { stamp, type Context } from '../platform/context';
import { conflict } from '../platform/refusals';

const WITHDRAWN = '';

/** Drops kept replies that may show what their users can no longer see. Their writes still cannot happen twice. */
export async function withdrawAnswers(tx: Context, whose: Expression<SqlBool>): Promise<void> {
  await tx.db.updateTable('answeredWrites').set({ sealed: WITHDRAWN }).where(whose).execute();
}

/** Runs a write the first time a user sends it, and gives the same reply when they send it again. */
export async function answerOnce(
  tx: Context,
  userId: string,
  identity: unknown[],
  handle: () => Promise<unknown>,
): Promise<unknown> {
  const key = tx.keys.sign('retry', JSON.stringify(identity));
  const earlier = await tx.db
    .selectFrom('answeredWrites')
    .select('sealed')
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (earlier?.sealed === WITHDRAWN) throw conflict('already_done', 'That was already saved. Go back to see it.');
  if (earlier) return (JSON.parse(tx.keys.unseal(earlier.sealed)) as { result: unknown }).result;

  const result = await handle();
  const sealed = tx.keys.seal(JSON.stringify({ result }));
  // Selected from users, because the write may have erased its own author.
  await tx.db
    .insertInto('answeredWrites')
    .columns(['userId', 'key', 'sealed', 'createdAt'])
    .expression((eb) =>
      eb
        .selectFrom('users')
        .select(['id', eb.val(key).as('key'), eb.val(sealed).as('sealed'), eb.val(stamp(tx)).as('createdAt')])
        .where('id', '=', userId),
    )
    .execute();
  return result;
}
