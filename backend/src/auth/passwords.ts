import type { PasswordChange, PasswordStatus } from '@academy/contract/auth';
import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';
import { viewerOfSignIn, type Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { readClub } from '../club/profile';
import { among } from '../db/queries';
import type { Bit } from '../db/tables/bit';
import { queueEmail } from '../outbox/emails';
import { stamp, write, type Context } from '../platform/context';
import { invalid } from '../platform/refusals';
import { takingTurns } from '../platform/turns';
import { confirmByCode } from './codes';
import { isCommonPassword } from './commonPasswords';
import { endSignInsWhere, FRESH_MS } from './signIns';
import { forgiveAttempt, spendAttempt, type Caller } from './throttles';

// The library's algorithm is Argon2id unless told otherwise.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
// Hashes run on Node's four shared threads, which also read the web app's files.
const inTurn = takingTurns({ atOnce: 2, mayWait: 500 });

interface StoredPassword {
  hash: string;
  normalised: Bit;
}

/** Takes as long with no password on record, so that the time tells nothing. */
export async function passwordMatches(stored: StoredPassword | undefined, password: string): Promise<boolean> {
  if (stored) return inTurn(() => verify(stored.hash, stored.normalised ? password.normalize('NFKC') : password));
  await inTurn(() => hash(password, COST));
  return false;
}

/** A password does not count while the address is unproven: whoever set it may have held the wrong one. */
export function storedPassword(ctx: Context, userId: string): Promise<StoredPassword | undefined> {
  return ctx.db
    .selectFrom('passwords')
    .innerJoin('users', 'users.id', 'passwords.userId')
    .select(['hash', 'normalised'])
    .where('userId', '=', userId)
    .where('emailProvenAt', 'is not', null)
    .executeTakeFirst();
}

export async function readPasswordStatus(ctx: Context, viewer: Viewer): Promise<PasswordStatus> {
  const vouchedFor = await ctx.db
    .selectFrom('signIns')
    .select('id')
    .where('id', '=', viewer.signInId)
    .where('codeUsedAt', '>', stamp(ctx, -FRESH_MS))
    .executeTakeFirst();
  return { isSet: (await storedPassword(ctx, viewer.id)) !== undefined, needsCode: !vouchedFor };
}

async function confirmByPassword(ctx: Context, userId: string, caller: Caller, password: string): Promise<void> {
  await write(ctx, (tx) => spendAttempt(tx, 'passwordGuess', caller));
  if (!(await passwordMatches(await storedPassword(ctx, userId), password))) {
    throw invalid('currentPassword', 'That is not your current password.');
  }
  await write(ctx, (tx) => forgiveAttempt(tx, 'passwordGuess', caller));
}

/** Changing a password takes the current one. An emailed code sets a first one, or resets a forgotten one. */
async function confirmOwner(ctx: Context, viewer: Viewer, caller: Caller, change: PasswordChange): Promise<void> {
  if (change.currentPassword) return confirmByPassword(ctx, viewer.id, caller, change.currentPassword);
  const { isSet, needsCode } = await readPasswordStatus(ctx, viewer);
  if (!needsCode) return;
  if (isSet && !change.code) throw invalid('currentPassword', 'Current password is required.');
  return confirmByCode(ctx, viewer.id, caller, change.code);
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
  if (await isCommonPassword(change.password, [email, displayName, club.name])) {
    throw invalid('password', 'Password is too easy to guess. Try a few unrelated words.');
  }
  await confirmOwner(ctx, viewer, { email, network }, change);

  const row = { userId, hash: await inTurn(() => hash(change.password, COST)), normalised: 0 as const };
  await write(ctx, async (tx) => {
    // The sign-in may have ended during the hashing.
    await viewerOfSignIn(tx, signInId);
    await tx.db
      .insertInto('passwords')
      .values(row)
      .onConflict((held) => held.column('userId').doUpdateSet(row))
      .execute();
    // A code resets a password once.
    await tx.db.updateTable('signIns').set({ codeUsedAt: null }).where('id', '=', signInId).execute();
    await endSignInsWhere(tx, among('userId', [userId]), sql`id <> ${signInId}`);
    await tx.db.deleteFrom('twoStepTickets').where('userId', '=', userId).execute();
    await recordAct(tx, { action: 'password.set', actorId: userId, target: { type: 'user', id: userId } });
    await queueEmail(tx, userId, {
      subject: `Your password for ${club.name} was set`,
      text: 'A new password was set for your account, and your other devices were signed out.\n\nIf this was not you, sign in with an emailed code, set another password in Settings and tell the club.',
    });
  });
}
