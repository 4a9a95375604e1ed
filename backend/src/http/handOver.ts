import { COOKIE_MODE_HEADER, type SignedIn } from '@academy/contract/auth';
import type { TwoStepChallenge } from '@academy/contract/security';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { viewerOfSignIn } from '../access/viewer';
import { noteDevice } from '../auth/devices';
import { signOut, type Tokens } from '../auth/signIns';
import { readMe } from '../people/me';
import { write, type Context } from '../platform/context';
import { setRefreshCookie, tokenToEnd } from './refreshCookie';

export function isFromBrowser(request: FastifyRequest): boolean {
  return COOKIE_MODE_HEADER in request.headers;
}

/** Ends whatever sign-in the request carries a token of. */
export async function endCarriedSignIn(ctx: Context, request: FastifyRequest, refreshToken?: string): Promise<void> {
  const accessToken = request.headers.authorization?.split(' ')[1];
  const refreshTokens = [refreshToken, tokenToEnd(ctx, request)].flatMap((token) => token || []);
  if (accessToken || refreshTokens.length > 0) await write(ctx, (tx) => signOut(tx, { accessToken, refreshTokens }));
}

/** A browser gets its refresh token where no script can read it. */
export async function handOver(ctx: Context, reply: FastifyReply, tokens: Tokens): Promise<SignedIn> {
  await noteDevice(ctx, tokens.signInId, reply.request.headers['user-agent']);
  const { accessToken, refreshToken } = tokens;
  const user = await readMe(ctx, await viewerOfSignIn(ctx, tokens.signInId));
  if (!isFromBrowser(reply.request)) return { accessToken, refreshToken, user };
  setRefreshCookie(ctx, reply, refreshToken, user.id);
  return { accessToken, user };
}

/** A new sign-in takes the place of the one that the device had. */
export async function handOverNew(
  ctx: Context,
  reply: FastifyReply,
  passage: Tokens | TwoStepChallenge,
): Promise<SignedIn | TwoStepChallenge> {
  if ('ticket' in passage) return passage;
  await endCarriedSignIn(ctx, reply.request);
  return handOver(ctx, reply, passage);
}
