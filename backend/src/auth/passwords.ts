import type { PasswordChange, PasswordStatus } from '@academy/contract/auth';
import { MINUTE_MS } from '@academy/contract/time';
import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';
import { viewerOfSignIn, type Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { readClub } from '../club/profile';
import { among } from '../db/queries';
import { queueEmail } from '../outbox/emails';
import { stamp, write, type Context } from '../platform/context';
import { invalid } from '../platform/refusals';
import { redeemCode, wrongCode } from './codes';
import { isCommonPassword } from './commonPasswords';
import { endSignInsWhere } from './signIns';
import { forgiveAttempt, spendAttempt, type Caller } from './throttles';

// The library's algorithm is Argon2id unless told otherwise.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const CODE_VOUCHES_MS = 15 * MINUTE_MS;

/** Keyboards spell one accented letter in different ways. */
const hashOf = (password: string): Promise<string> => hash(password.normalize('NFKC'), COST);

/** Takes as long with no password on record, so that the time tells nothing. */
export async function passwordMatches(stored: string | undefined, password: string): Promise<boolean> {
  if (stored) return verify(stored, password.normalize('NFKC'));
  await hashOf(password);
  return false;
}

/** A password does not count while the address is unproven: whoever set it may have held the wrong one. */
export async function storedPassword(ctx: Context, userId: string): Promise<string | undefined> {
  const row = await ctx.db
    .selectFrom('passwords')
    .innerJoin('users', 'users.id', 'passwords.userId')
    .select('hash')
    .where('userId', '=', userId)
    .where('emailProvenAt', 'is not', null)
    .executeTakeFirst();
  return row?.hash;
}

export async function readPasswordStatus(ctx: Context, viewer: Viewer): Promise<PasswordStatus> {
  const vouchedFor = await ctx.db
    .selectFrom('signIns')
    .select('id')
    .where('id', '=', viewer.signInId)
    .where('codeUsedAt', '>', stamp(ctx, -CODE_VOUCHES_MS))
    .executeTakeFirst();
  return { isSet: (await storedPassword(ctx, viewer.id)) !== undefined, needsCode: !vouchedFor };
}

async function confirmByCode(ctx: Context, userId: string, caller: Caller, code: string | undefined): Promise<void> {
  if (!code) throw invalid('code', 'Code is required. Ask for one by email to confirm that it is you.');
  const confirmed = await write(ctx, async (tx) => {
    await spendAttempt(tx, 'codeGuess', caller);
    if (!(await redeemCode(tx, userId, caller, code))) return false;
    await forgiveAttempt(tx, 'codeGuess', caller);
    return true;
  });
  if (!confirmed) throw wrongCode();
}

export async function setPassword(
  ctx: Context,
  viewer: Viewer,
  network: string,
  change: PasswordChange,
): Promise<void> {
  const { id: userId, signInId } = viewer;
  const { email, displayName } = await ctx.db
    .selectFrom('users')
    .select(['email', 'displayName'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const club = await readClub(ctx);
  if (isCommonPassword(change.password, [email, displayName, club.name])) {
    throw invalid('password', 'Password is too easy to guess. Try a few unrelated words.');
  }
  const { needsCode } = await readPasswordStatus(ctx, viewer);
  if (needsCode) await confirmByCode(ctx, userId, { email, network }, change.code);

  const row = { userId, hash: await hashOf(change.password) };
  await write(ctx, async (tx) => {
    // The sign-in may have ended during the hashing.
    await viewerOfSignIn(tx, signInId);
    await tx.db
      .insertInto('passwords')
      .values(row)
      .onConflict((held) => held.column('userId').doUpdateSet({ hash: row.hash }))
      .execute();
    await endSignInsWhere(tx, among('userId', [userId]), sql`id <> ${signInId}`);
    await tx.db.deleteFrom('twoStepTickets').where('userId', '=', userId).execute();
    await recordAct(tx, { action: 'password.set', actorId: userId, target: { type: 'user', id: userId } });
    await queueEmail(tx, userId, {
      subject: `Your password for ${club.name} was set`,
      text: 'A new password was set for your account, and your other devices were signed out.\n\nIf this was not you, sign in with an emailed code, set another password in Settings and tell the club.',
    });
  });
}
