import { randomBytes, randomInt } from 'node:crypto';
import type { RecoveryCodes, TwoStepChallenge } from '@academy/contract/security';
import { MINUTE_MS } from '@academy/contract/time';
import { TOTP } from 'otpauth';
import { recordAct } from '../audit/record';
import { stamp, type Context } from '../platform/context';
import { invalid, type Refusal } from '../platform/refusals';
import { forgiveAttempt, spendAttempt, type Caller } from './throttles';

const TICKET_LIFE_MS = 5 * MINUTE_MS;
const RECOVERY_CODE_COUNT = 10;
// Without the characters that are mistaken for each other on paper.
const RECOVERY_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

const recoveryHash = (ctx: Context, userId: string, code: string): string =>
  ctx.keys.sign('recovery', `${userId}\n${code.replaceAll('-', '')}`);

/** The email is part of the hash, so a ticket dies when the address is corrected. */
const ticketHash = (ctx: Context, { email }: Caller, ticket: string): string =>
  ctx.keys.sign('ticket', `${email}\n${ticket}`);

export function wrongTwoStepCode(): Refusal {
  return invalid('code', 'That code is wrong or was already used. Wait for the next one in your app.');
}

export async function hasTwoStep(ctx: Context, userId: string): Promise<boolean> {
  const confirmed = ctx.db.selectFrom('authenticators').select('userId').where('offeredTo', 'is', null);
  return (await confirmed.where('userId', '=', userId).executeTakeFirst()) !== undefined;
}

/** Accepts the code of this half-minute or of one beside it, once. */
export async function spendAppCode(tx: Context, userId: string, token: string): Promise<boolean> {
  const held = await tx.db.selectFrom('authenticators').selectAll().where('userId', '=', userId).executeTakeFirst();
  if (!held) return false;
  const app = new TOTP({ secret: tx.keys.unseal(held.sealedSecret) });
  const timestamp = tx.now();
  const drift = app.validate({ token, timestamp, window: 1 });
  if (drift === null) return false;
  const lastStep = app.counter({ timestamp }) + drift;
  if (lastStep <= held.lastStep) return false;
  await tx.db.updateTable('authenticators').set({ lastStep }).where('userId', '=', userId).execute();
  return true;
}

async function spendRecoveryCode(tx: Context, id: string, code: string): Promise<boolean> {
  const spent = await tx.db
    .deleteFrom('recoveryCodes')
    .where('hash', '=', recoveryHash(tx, id, code))
    .returning('hash')
    .executeTakeFirst();
  if (spent) await recordAct(tx, { action: 'two_step.recovery_code_used', actorId: id, target: { type: 'user', id } });
  return spent !== undefined;
}

/** Spends an app code or a recovery code. The transaction has to commit either way, so that a wrong guess counts. */
export async function proveSecondStep(tx: Context, userId: string, caller: Caller, code: string): Promise<boolean> {
  await spendAttempt(tx, 'twoStepGuess', caller);
  const isRight = (await spendAppCode(tx, userId, code)) || (await spendRecoveryCode(tx, userId, code));
  if (isRight) await forgiveAttempt(tx, 'twoStepGuess', caller);
  return isRight;
}

export async function issueRecoveryCodes(tx: Context, userId: string): Promise<RecoveryCodes> {
  const character = (): string => RECOVERY_ALPHABET.charAt(randomInt(RECOVERY_ALPHABET.length));
  const group = (): string => Array.from({ length: 6 }, character).join('');
  // 24 characters make 118 bits, which is too many to search even with the hashes and their key.
  const recoveryCodes = Array.from({ length: RECOVERY_CODE_COUNT }, () => Array.from({ length: 4 }, group).join('-'));
  await tx.db.deleteFrom('recoveryCodes').where('userId', '=', userId).execute();
  await tx.db
    .insertInto('recoveryCodes')
    .values(recoveryCodes.map((code) => ({ userId, hash: recoveryHash(tx, userId, code) })))
    .execute();
  return { recoveryCodes };
}

export async function issueTicket(
  tx: Context,
  userId: string,
  caller: Caller,
  method: 'code' | 'password',
): Promise<TwoStepChallenge> {
  const ticket = randomBytes(32).toString('base64url');
  await tx.db
    .insertInto('twoStepTickets')
    .values({ hash: ticketHash(tx, caller, ticket), userId, method, expiresAt: stamp(tx, TICKET_LIFE_MS) })
    .execute();
  return { ticket };
}

export function findTicket(
  ctx: Context,
  caller: Caller,
  ticket: string,
): Promise<{ hash: string; userId: string; method: 'code' | 'password' } | undefined> {
  return ctx.db
    .selectFrom('twoStepTickets')
    .innerJoin('users', 'users.id', 'twoStepTickets.userId')
    .select(['hash', 'userId', 'method'])
    .where('hash', '=', ticketHash(ctx, caller, ticket))
    .where('email', '=', caller.email)
    .where('status', '<>', 'suspended')
    .where('expiresAt', '>', stamp(ctx))
    .executeTakeFirst();
}
