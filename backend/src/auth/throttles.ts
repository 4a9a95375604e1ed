import { DAY_MS, HOUR_MS, MINUTE_MS } from '@academy/contract/time';
import { among } from '../db/queries';
import { stamp, type Context } from '../platform/context';
import { Refusal } from '../platform/refusals';

/** Who is trying to get in. Counts go by email and not by user, so that members and strangers are limited alike. */
export interface Caller {
  email: string;
  network: string;
}

interface Limit {
  per: (keyof Caller)[];
  max: number;
  windowMs: number;
  /** It does not hold at a network that the account has signed in from, so strangers elsewhere cannot lock it out. */
  sparesFamiliar?: boolean;
}

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

// One network's daily allowance is well short of the account's, so it cannot use that up alone.
const GUESSES: Limit[] = [
  { per: ['email', 'network'], max: 5, windowMs: QUARTER_HOUR_MS },
  { per: ['email', 'network'], max: 15, windowMs: DAY_MS },
  { per: ['email'], max: 50, windowMs: DAY_MS, sparesFamiliar: true },
];

const LIMITS = {
  codeRequest: [
    { per: ['email', 'network'], max: 5, windowMs: QUARTER_HOUR_MS },
    { per: ['email'], max: 30, windowMs: HOUR_MS, sparesFamiliar: true },
  ],
  codeGuess: GUESSES,
  twoStepGuess: GUESSES,
  passwordGuess: [...GUESSES, { per: ['network'], max: 300, windowMs: QUARTER_HOUR_MS }],
  unknownEmail: [{ per: ['network'], max: 20, windowMs: QUARTER_HOUR_MS }],
  signIn: [{ per: ['email', 'network'], max: 1, windowMs: 90 * DAY_MS }],
} satisfies Record<string, Limit[]>;
type Act = keyof typeof LIMITS;

function countsFor(ctx: Context, act: Act, caller: Caller): (Limit & { key: string })[] {
  return LIMITS[act].map((limit: Limit) => ({
    ...limit,
    key: ctx.keys.sign('throttle', JSON.stringify([act, limit.windowMs, ...limit.per.map((part) => caller[part])])),
  }));
}

/** How long until the caller may do this again: 0 when they may now. */
export async function waitFor(ctx: Context, act: Act, caller: Caller): Promise<number> {
  let waitMs = 0;
  for (const { key, max, sparesFamiliar } of countsFor(ctx, act, caller)) {
    const full = await ctx.db
      .selectFrom('throttles')
      .select('lapsesAt')
      .where('key', '=', key)
      .where('count', '>=', max)
      .executeTakeFirst();
    if (!full || (sparesFamiliar && (await waitFor(ctx, 'signIn', caller)) > 0)) continue;
    waitMs = Math.max(waitMs, Date.parse(full.lapsesAt) - ctx.now());
  }
  return waitMs;
}

export async function tally(tx: Context, act: Act, caller: Caller): Promise<void> {
  for (const { key, windowMs } of countsFor(tx, act, caller)) {
    await tx.db.deleteFrom('throttles').where('key', '=', key).where('lapsesAt', '<=', stamp(tx)).execute();
    await tx.db
      .insertInto('throttles')
      .values({ key, count: 1, lapsesAt: stamp(tx, windowMs) })
      .onConflict((held) => held.column('key').doUpdateSet((eb) => ({ count: eb('throttles.count', '+', 1) })))
      .execute();
  }
}

/** Counts one attempt, or refuses it when the caller has had their share. */
export async function spendAttempt(tx: Context, act: Act, caller: Caller): Promise<void> {
  const minutes = Math.ceil((await waitFor(tx, act, caller)) / MINUTE_MS);
  if (minutes === 0) return tally(tx, act, caller);
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} minute${minutes === 1 ? '' : 's'}`;
  throw new Refusal(429, 'too_many_attempts', `Too many attempts. Try again in ${wait}.`);
}

/** Takes back an attempt that proved right, and clears the caller's own counts but not what others ran up. */
export async function forgiveAttempt(tx: Context, act: Act, caller: Caller): Promise<void> {
  const counts = countsFor(tx, act, caller);
  const own = counts.filter(({ per }) => per.length > 1).map(({ key }) => key);
  const shared = counts.filter(({ per }) => per.length === 1).map(({ key }) => key);
  await tx.db.deleteFrom('throttles').where(among('key', own)).execute();
  await tx.db
    .updateTable('throttles')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where(among('key', shared))
    .where('count', '>', 0)
    .execute();
}
