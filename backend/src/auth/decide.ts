import { write, type Context } from '../platform/context';
import { Refusal } from '../platform/refusals';

/** Commits before it refuses, so that a failure is counted and recorded. */
export async function decide<Result>(ctx: Context, work: (tx: Context) => Promise<Result | Refusal>): Promise<Result> {
  const outcome = await write(ctx, work);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
