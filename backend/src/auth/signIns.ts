import { randomBytes } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@academy/contract/time';
import { tokenHash } from '../access/viewer';
import { bit } from '../db/columns';
import { newId, stamp, type Context } from '../platform/context';
import { unauthenticated } from '../platform/refusals';

export interface Tokens {
  signInId: string;
  accessToken: string;
  refreshToken: string;
}

const newToken = (): string => randomBytes(32).toString('base64url');

async function issueAccessToken(tx: Context, signInId: string): Promise<string> {
  const token = newToken();
  await tx.db
    .insertInto('accessTokens')
    .values({ hash: tokenHash(token), signInId, expiresAt: stamp(tx, 15 * MINUTE_MS) })
    .execute();
  return token;
}

export async function startSignIn(tx: Context, userId: string, device: { inBrowser: boolean }): Promise<Tokens> {
  const signInId = newId();
  const refreshToken = newToken();
  await tx.db
    .insertInto('signIns')
    .values({
      id: signInId,
      userId,
      inBrowser: bit(device.inBrowser),
      refreshHash: tokenHash(refreshToken),
      createdAt: stamp(tx),
      expiresAt: stamp(tx, 365 * DAY_MS),
    })
    .execute();
  return { signInId, refreshToken, accessToken: await issueAccessToken(tx, signInId) };
}

export async function refreshSignIn(tx: Context, refreshToken: string): Promise<Tokens> {
  const signIn = await tx.db
    .selectFrom('signIns')
    .select('id')
    .where('refreshHash', '=', tokenHash(refreshToken))
    .executeTakeFirst();
  if (!signIn) throw unauthenticated();
  return { signInId: signIn.id, refreshToken, accessToken: await issueAccessToken(tx, signIn.id) };
}

/** Signs a user out everywhere, which also clears their push tokens. */
export async function endSignInsOf(tx: Context, userId: string): Promise<void> {
  const ended = await tx.db.deleteFrom('signIns').where('userId', '=', userId).returning('id').execute();
  tx.afterCommit(() => tx.live.closeSignIns(ended.map((signIn) => signIn.id)));
}
