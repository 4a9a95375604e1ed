import type { TwoStepAnswer, TwoStepChallenge } from '@academy/contract/security';
import { recordAct } from '../audit/record';
import { stamp, type Context } from '../platform/context';
import { invalid, Refusal } from '../platform/refusals';
import { emailCode, redeemCode, wrongCode } from './codes';
import { decide } from './decide';
import { passwordMatches, storedPassword } from './passwords';
import { startSignIn, type Tokens } from './signIns';
import { forgiveAttempt, spendAttempt, tally, waitFor, type Caller } from './throttles';
import { findTicket, hasTwoStep, issueTicket, proveSecondStep, wrongTwoStepCode } from './twoStepProofs';

export interface Entrant extends Caller {
  inBrowser: boolean;
}

type Method = 'code' | 'password';
type Passage = Tokens | TwoStepChallenge;

/** The member's id, or why they may not enter. Null hides the reason from a network that has tried too many emails. */
async function findMember(tx: Context, caller: Caller): Promise<string | Refusal | null> {
  const user = await tx.db
    .selectFrom('users')
    .select(['id', 'status'])
    .where('email', '=', caller.email)
    // A roster import makes accounts without inviting them.
    .where((eb) => eb('status', '<>', 'invited').or('invitedAt', 'is not', null))
    .executeTakeFirst();
  if (user && user.status !== 'suspended') return user.id;
  if ((await waitFor(tx, 'unknownEmail', caller)) > 0) return null;
  await tally(tx, 'unknownEmail', caller);
  await recordFailure(tx, user?.id ?? null, user ? 'suspended' : 'not_invited');
  return user
    ? new Refusal(403, 'suspended', 'This account is suspended. Contact the club.')
    : new Refusal(403, 'not_invited', 'Ask the club for an invite.');
}

function recordFailure(tx: Context, userId: string | null, reason: string): Promise<void> {
  const target = userId ? ({ type: 'user', id: userId } as const) : undefined;
  return recordAct(tx, { action: 'sign_in.failed', actorId: null, target, detail: { reason } });
}

async function letIn(tx: Context, id: string, entrant: Entrant, method: Method): Promise<Tokens> {
  await tx.db
    .updateTable('users')
    .set({ status: 'active', lastSignInAt: stamp(tx) })
    .where('id', '=', id)
    .execute();
  await tally(tx, 'signIn', entrant);
  await recordAct(tx, { action: 'sign_in.started', actorId: id, target: { type: 'user', id }, detail: { method } });
  const tokens = await startSignIn(tx, id, entrant);
  if (method === 'code') {
    await tx.db
      .updateTable('signIns')
      .set({ codeUsedAt: stamp(tx) })
      .where('id', '=', tokens.signInId)
      .execute();
  }
  return tokens;
}

async function passFirstStep(tx: Context, id: string, entrant: Entrant, method: Method): Promise<Passage> {
  await forgiveAttempt(tx, `${method}Guess`, entrant);
  return (await hasTwoStep(tx, id)) ? issueTicket(tx, id, entrant, method) : letIn(tx, id, entrant, method);
}

async function proveAddress(tx: Context, userId: string): Promise<void> {
  const newlyProven = await tx.db
    .updateTable('users')
    .set({ emailProvenAt: stamp(tx) })
    .where('id', '=', userId)
    .where('emailProvenAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  // Any password dates from before the address was corrected.
  if (newlyProven) await tx.db.deleteFrom('passwords').where('userId', '=', userId).execute();
}

export function requestCode(ctx: Context, caller: Caller): Promise<void> {
  return decide(ctx, async (tx) => {
    const member = await findMember(tx, caller);
    if (member instanceof Refusal) return member;
    if (!tx.standingCode) await spendAttempt(tx, 'codeRequest', caller);
    return member ? emailCode(tx, member, caller) : undefined;
  });
}

export function enterWithCode(ctx: Context, entrant: Entrant, code: string): Promise<Passage> {
  return decide(ctx, async (tx) => {
    const member = await findMember(tx, entrant);
    if (member instanceof Refusal) return member;
    await spendAttempt(tx, 'codeGuess', entrant);
    if (!member) return wrongCode();
    if (!(await redeemCode(tx, member, entrant, code))) {
      await recordFailure(tx, member, 'wrong_code');
      return wrongCode();
    }
    await proveAddress(tx, member);
    await forgiveAttempt(tx, 'codeRequest', entrant);
    return passFirstStep(tx, member, entrant, 'code');
  });
}

export async function enterWithPassword(ctx: Context, entrant: Entrant, password: string): Promise<Passage> {
  // The attempt is counted before the slow check, so guesses sent together cannot pass the limit.
  const stored = await decide(ctx, async (tx) => {
    const member = await findMember(tx, entrant);
    if (member instanceof Refusal) return member;
    await spendAttempt(tx, 'passwordGuess', entrant);
    return member ? storedPassword(tx, member) : undefined;
  });
  const matches = await passwordMatches(stored, password);
  return decide(ctx, async (tx) => {
    const member = await findMember(tx, entrant);
    if (member instanceof Refusal) return member;
    if (member && matches && stored?.hash === (await storedPassword(tx, member))?.hash)
      return passFirstStep(tx, member, entrant, 'password');
    if (member) await recordFailure(tx, member, 'wrong_password');
    return invalid('password', 'That password is not right. If you have forgotten it or never set one, use a code.');
  });
}

export function enterWithSecondStep(ctx: Context, entrant: Entrant, { ticket, code }: TwoStepAnswer): Promise<Tokens> {
  return decide(ctx, async (tx) => {
    const held = await findTicket(tx, entrant, ticket);
    if (!held) return new Refusal(400, 'ticket_expired', 'This sign-in has timed out. Start again.');
    if (!(await proveSecondStep(tx, held.userId, entrant, code))) {
      await recordFailure(tx, held.userId, 'wrong_second_step');
      return wrongTwoStepCode();
    }
    await tx.db.deleteFrom('twoStepTickets').where('hash', '=', held.hash).execute();
    return letIn(tx, held.userId, entrant, held.method);
  });
}
