import type { RecoveryCodes, TwoStepOffer, TwoStepStatus } from '@academy/contract/security';
import { sql } from 'kysely';
import { Secret, TOTP } from 'otpauth';
import { toDataURL } from 'qrcode';
import { needsTwoStep } from '../access/twoStep';
import { viewerOfSignIn, type Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { readClub } from '../club/profile';
import { among } from '../db/queries';
import { queueEmail } from '../outbox/emails';
import { stamp, write, type Context } from '../platform/context';
import { conflict, forbidden, found } from '../platform/refusals';
import { confirmByCode } from './codes';
import { decide } from './decide';
import { endSignInsOf, endSignInsWhere, FRESH_MS } from './signIns';
import { hasTwoStep, issueRecoveryCodes, proveSecondStep, spendAppCode, wrongTwoStepCode } from './twoStepProofs';

const NEWS = {
  enabled: 'Two-step sign-in was turned on for your account, and your other devices were signed out.',
  disabled: 'Two-step sign-in was turned off for your account.',
  recovery_codes_renewed: 'New recovery codes were made for your account. The old ones no longer work.',
  reset: 'The club reset two-step sign-in for your account and signed you out. You can set it up again in Settings.',
};

async function announce(tx: Context, change: keyof typeof NEWS, actorId: string | null, id: string): Promise<void> {
  await recordAct(tx, { action: `two_step.${change}`, actorId, target: { type: 'user', id } });
  await queueEmail(tx, id, {
    subject: `Two-step sign-in for ${(await readClub(tx)).name} has changed`,
    text: `${NEWS[change]}\n\nIf you did not expect this, tell the club at once.`,
  });
}

async function emailOf(ctx: Context, userId: string): Promise<string> {
  return found(await ctx.db.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirst(), 'person')
    .email;
}

async function forget(tx: Context, userId: string): Promise<void> {
  for (const table of ['authenticators', 'recoveryCodes', 'twoStepTickets'] as const) {
    await tx.db.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

export async function readTwoStepStatus(ctx: Context, { id, role }: Viewer): Promise<TwoStepStatus> {
  const club = await ctx.db.selectFrom('club').select('coachesNeedTwoStep').executeTakeFirstOrThrow();
  const codes = await ctx.db.selectFrom('recoveryCodes').select('hash').where('userId', '=', id).execute();
  return {
    isOn: await hasTwoStep(ctx, id),
    isRequired: needsTwoStep(ctx.config, role, club),
    recoveryCodesLeft: codes.length,
  };
}

/** Whoever picks up a signed-in device must not be able to pair their own app, and so lock its owner out. */
export async function offerTwoStep(
  ctx: Context,
  viewer: Viewer,
  network: string,
  code?: string,
): Promise<TwoStepOffer> {
  const { id: userId, signInId } = viewer;
  const email = await emailOf(ctx, userId);
  const signIn = await ctx.db.selectFrom('signIns').select('createdAt').where('id', '=', signInId).executeTakeFirst();
  if (!signIn || signIn.createdAt <= stamp(ctx, -FRESH_MS)) await confirmByCode(ctx, userId, { email, network }, code);

  const secret = new Secret().base32;
  const uri = new TOTP({ secret, issuer: (await readClub(ctx)).name, label: email }).toString();
  const qrImage = await toDataURL(uri, { scale: 6 });
  await write(ctx, async (tx) => {
    if (await hasTwoStep(tx, userId)) throw conflict('two_step_on', 'Two-step sign-in is already on.');
    await forget(tx, userId);
    await tx.db
      .insertInto('authenticators')
      .values({ userId, sealedSecret: tx.keys.seal(secret), offeredTo: signInId, lastStep: 0 })
      .execute();
  });
  return { secret, uri, qrImage };
}

export async function confirmTwoStep(tx: Context, { id, signInId }: Viewer, code: string): Promise<RecoveryCodes> {
  const offer = await tx.db
    .updateTable('authenticators')
    .set({ offeredTo: null })
    .where('userId', '=', id)
    .where('offeredTo', '=', signInId)
    .returning('userId')
    .executeTakeFirst();
  if (!offer) throw conflict('no_offer', 'This set-up is no longer open. Start it again.');
  if (!(await spendAppCode(tx, id, code))) throw wrongTwoStepCode();
  await endSignInsWhere(tx, among('userId', [id]), sql`id <> ${signInId}`);
  await announce(tx, 'enabled', id, id);
  return issueRecoveryCodes(tx, id);
}

interface Proof {
  code: string;
  network: string;
}

function onceProven<Result>(
  ctx: Context,
  { id, signInId }: Viewer,
  { code, network }: Proof,
  act: (tx: Context) => Promise<Result>,
): Promise<Result> {
  return decide<Result>(ctx, async (tx) => {
    await viewerOfSignIn(tx, signInId);
    if (!(await hasTwoStep(tx, id))) throw conflict('two_step_off', 'Two-step sign-in is not on.');
    const isRight = await proveSecondStep(tx, id, { email: await emailOf(tx, id), network }, code);
    return isRight ? act(tx) : wrongTwoStepCode();
  });
}

export function renewRecoveryCodes(ctx: Context, viewer: Viewer, proof: Proof): Promise<RecoveryCodes> {
  return onceProven(ctx, viewer, proof, async (tx) => {
    await announce(tx, 'recovery_codes_renewed', viewer.id, viewer.id);
    return issueRecoveryCodes(tx, viewer.id);
  });
}

export function turnOffTwoStep(ctx: Context, viewer: Viewer, proof: Proof): Promise<void> {
  return onceProven(ctx, viewer, proof, async (tx) => {
    if ((await readTwoStepStatus(tx, viewer)).isRequired) throw forbidden('Your role needs two-step sign-in.');
    await forget(tx, viewer.id);
    await announce(tx, 'disabled', viewer.id, viewer.id);
  });
}

/** For someone who has lost both their app and their recovery codes. `actorId` is null for the operator. */
export async function resetTwoStep(tx: Context, actorId: string | null, userId: string): Promise<void> {
  if (actorId === userId) throw forbidden('Ask another admin to reset your two-step sign-in.');
  await emailOf(tx, userId);
  if (!(await hasTwoStep(tx, userId))) throw conflict('two_step_off', 'Two-step sign-in is not on for this account.');
  await forget(tx, userId);
  await endSignInsOf(tx, userId);
  await announce(tx, 'reset', actorId, userId);
}
