import { randomBytes } from 'node:crypto';
import type { Instant } from '@academy/contract/fields';
import type { Role } from '@academy/contract/people';
import { DAY_MS, MINUTE_MS } from '@academy/contract/time';
import type { Expression, SqlBool } from 'kysely';
import { tokenHash } from '../access/viewer';
import { recordAct } from '../audit/record';
import { among } from '../db/queries';
import { idsOf } from '../db/rows';
import { bit } from '../db/tables/bit';
import { newId, stamp, write, type Context } from '../platform/context';
import { unauthenticated } from '../platform/refusals';

export interface Tokens {
  signInId: string;
  accessToken: string;
  refreshToken: string;
}

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
const STAFF_LIFE_MS = 30 * DAY_MS;
const PARENT_IDLE_MS = 90 * DAY_MS;
export const PARENT_LIFE_MS = 365 * DAY_MS;
/** For this long, having just signed in is proof enough to change how one signs in. */
export const FRESH_MS = 15 * MINUTE_MS;

const randomPart = (): string => randomBytes(32).toString('base64url');

/** A refresh token is `lineage.secret`, and the lineage stays the same through every rotation. */
const lineageOf = (refreshToken: string): string => refreshToken.split('.')[0] ?? '';

function expiryOf(ctx: Context, role: Role, createdAt: Instant): Instant {
  const start = Date.parse(createdAt);
  const end = role === 'parent' ? Math.min(start + PARENT_LIFE_MS, ctx.now() + PARENT_IDLE_MS) : start + STAFF_LIFE_MS;
  return new Date(end).toISOString();
}

async function issueAccessToken(tx: Context, signInId: string): Promise<string> {
  const token = randomPart();
  await tx.db
    .insertInto('accessTokens')
    .values({ hash: tokenHash(token), signInId, expiresAt: stamp(tx, ACCESS_LIFE_MS) })
    .execute();
  return token;
}

export async function startSignIn(tx: Context, userId: string, device: { inBrowser: boolean }): Promise<Tokens> {
  const { role } = await tx.db.selectFrom('users').select('role').where('id', '=', userId).executeTakeFirstOrThrow();
  const signInId = newId();
  const createdAt = stamp(tx);
  const refreshToken = `${randomPart()}.${randomPart()}`;
  await tx.db
    .insertInto('signIns')
    .values({
      id: signInId,
      userId,
      inBrowser: bit(device.inBrowser),
      lineageHash: tokenHash(lineageOf(refreshToken)),
      refreshHash: tokenHash(refreshToken),
      createdAt,
      expiresAt: expiryOf(tx, role, createdAt),
    })
    .execute();
  return { signInId, refreshToken, accessToken: await issueAccessToken(tx, signInId) };
}

async function rotate(tx: Context, presented: string): Promise<Tokens | null> {
  const lineage = lineageOf(presented);
  const signIn = await tx.db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select(['signIns.id', 'userId', 'role', 'refreshHash', 'signIns.createdAt'])
    .where('lineageHash', '=', tokenHash(lineage))
    .where('expiresAt', '>', stamp(tx))
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!signIn) return null;

  // A token always has the same successor, so a lost reply or a race is answered again until that successor is used.
  const refreshToken = `${lineage}.${tx.keys.sign('refresh', presented)}`;
  const refreshHash = tokenHash(refreshToken);
  if (signIn.refreshHash !== tokenHash(presented) && signIn.refreshHash !== refreshHash) {
    await endSignInsWhere(tx, among('id', [signIn.id]));
    await recordAct(tx, { action: 'sign_in.token_reused', actorId: null, target: { type: 'user', id: signIn.userId } });
    return null;
  }
  const expiresAt = expiryOf(tx, signIn.role, signIn.createdAt);
  await tx.db.updateTable('signIns').set({ refreshHash, expiresAt }).where('id', '=', signIn.id).execute();
  if (expiresAt <= stamp(tx)) return null;
  return { signInId: signIn.id, refreshToken, accessToken: await issueAccessToken(tx, signIn.id) };
}

/** Call it outside a transaction: the end of a sign-in whose token was reused has to outlast the refusal. */
export async function refreshSignIn(ctx: Context, refreshToken: string): Promise<Tokens> {
  const tokens = refreshToken && (await write(ctx, (tx) => rotate(tx, refreshToken)));
  if (!tokens) throw unauthenticated();
  return tokens;
}

/** Answers with the user of each sign-in that it ended. */
export async function endSignInsWhere(tx: Context, ...conditions: Expression<SqlBool>[]): Promise<string[]> {
  const ended = await tx.db
    .deleteFrom('signIns')
    .where((eb) => eb.and(conditions))
    .returning(['id', 'userId'])
    .execute();
  tx.afterCommit(() => tx.live.closeSignIns(idsOf(ended)));
  return ended.map((signIn) => signIn.userId);
}

/** Signs a user out everywhere, which also clears their push tokens and any code on its way to them. */
export async function endSignInsOf(tx: Context, userId: string): Promise<void> {
  await endSignInsWhere(tx, among('userId', [userId]));
  await tx.db.deleteFrom('twoStepTickets').where('userId', '=', userId).execute();
  await tx.db.deleteFrom('signInCodes').where('userId', '=', userId).execute();
}

/** Ends the sign-in that any of these tokens belongs to, spent or not. */
export async function signOut(tx: Context, held: { accessToken?: string; refreshTokens: string[] }): Promise<void> {
  const lineages = held.refreshTokens.map((token) => tokenHash(lineageOf(token)));
  const bearers = await tx.db
    .selectFrom('accessTokens')
    .select('signInId')
    .where('hash', '=', tokenHash(held.accessToken ?? ''))
    .execute();
  const signInIds = bearers.map((bearer) => bearer.signInId);
  const userIds = [
    ...(await endSignInsWhere(tx, among('lineageHash', lineages))),
    ...(await endSignInsWhere(tx, among('id', signInIds))),
  ];
  for (const id of userIds) await recordAct(tx, { action: 'sign_in.ended', actorId: id, target: { type: 'user', id } });
}
