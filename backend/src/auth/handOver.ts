import { COOKIE_MODE_HEADER, type SignedIn } from '@academy/contract/auth';
import type { TwoStepChallenge } from '@academy/contract/security';
import { SECOND_MS } from '@academy/contract/time';
import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { viewerOfSignIn } from '../access/viewer';
import { readMe } from '../people/me';
import type { Context } from '../platform/context';
import { noteDevice } from '../security/devices';
import { PARENT_LIFE_MS, type Tokens } from './signIns';

/** Browsers refuse the prefix from a page without HTTPS, so nobody on the network can plant their own sign-in. */
function cookieName(ctx: Context): string {
  return ctx.config.publicUrl === null ? 'refresh' : '__Secure-refresh';
}

function cookieScope(ctx: Context): CookieSerializeOptions {
  return { path: '/api/auth', httpOnly: true, sameSite: 'strict', secure: ctx.config.publicUrl !== null };
}

export function isFromBrowser(request: FastifyRequest): boolean {
  return COOKIE_MODE_HEADER in request.headers;
}

export function refreshCookie(ctx: Context, request: FastifyRequest): string | undefined {
  return request.cookies[cookieName(ctx)];
}

export function dropRefreshCookie(ctx: Context, reply: FastifyReply): void {
  reply.clearCookie(cookieName(ctx), cookieScope(ctx));
}

/** A browser gets its refresh token where no script can read it. */
export async function handOver(
  ctx: Context,
  reply: FastifyReply,
  tokens: Tokens | TwoStepChallenge,
): Promise<SignedIn | TwoStepChallenge> {
  if ('ticket' in tokens) return tokens;
  await noteDevice(ctx, tokens.signInId, reply.request.headers['user-agent']);
  const { accessToken, refreshToken } = tokens;
  const user = await readMe(ctx, await viewerOfSignIn(ctx, tokens.signInId));
  if (!isFromBrowser(reply.request)) return { accessToken, refreshToken, user };
  const maxAge = reply.request.headers[COOKIE_MODE_HEADER] === 'keep' ? PARENT_LIFE_MS / SECOND_MS : undefined;
  reply.setCookie(cookieName(ctx), refreshToken, { ...cookieScope(ctx), maxAge });
  return { accessToken, user };
}
