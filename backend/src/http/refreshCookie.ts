import { COOKIE_MODE_HEADER, TAB_KEY_HEADER } from '@academy/contract/auth';
import { SECOND_MS } from '@academy/contract/time';
import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { PARENT_LIFE_MS } from '../auth/signIns';
import type { Context } from '../platform/context';

/**
 * A browser keeps even a session cookie after its tab has closed. So unless the user asked to stay signed in, the
 * token is sealed with the marks of the tabs that signed in, and only those can use it.
 */
interface Contents {
  token: string;
  userId?: string;
  tabs?: string[];
}

const SEALED = 'tabs:';
const MOST_TABS = 10;

/** Browsers refuse the prefix from a page without HTTPS, so nobody on the network can plant their own sign-in. */
function cookieName(ctx: Context): string {
  return ctx.config.publicUrl === null ? 'refresh' : '__Secure-refresh';
}

function cookieScope(ctx: Context): CookieSerializeOptions {
  return { path: '/api/auth', httpOnly: true, sameSite: 'strict', secure: ctx.config.publicUrl !== null };
}

function tabOf(ctx: Context, request: FastifyRequest): string | undefined {
  const key = request.headers[TAB_KEY_HEADER];
  return key && ctx.keys.sign('tab', String(key));
}

function contentsOf(ctx: Context, request: FastifyRequest): Contents {
  const value = request.cookies[cookieName(ctx)] ?? '';
  if (!value.startsWith(SEALED)) return { token: value };
  try {
    return JSON.parse(ctx.keys.unseal(value.slice(SEALED.length))) as Contents;
  } catch {
    // Another club on this host sealed it, or an earlier run of the demo.
    return { token: '' };
  }
}

/** For ending the cookie's sign-in, which any tab may do. */
export function tokenToEnd(ctx: Context, request: FastifyRequest): string {
  return contentsOf(ctx, request).token;
}

export function tokenToRefresh(ctx: Context, request: FastifyRequest): string {
  const { token, tabs } = contentsOf(ctx, request);
  return !tabs || tabs.includes(tabOf(ctx, request) ?? '') ? token : '';
}

function tiedToTabs(ctx: Context, request: FastifyRequest, token: string, userId: string): string {
  const tab = tabOf(ctx, request);
  if (!tab) return token;
  // Signing in from a second tab leaves the same user's first one working.
  const before = contentsOf(ctx, request);
  const others = before.userId === userId ? (before.tabs ?? []).filter((other) => other !== tab) : [];
  const contents: Contents = { token, userId, tabs: [tab, ...others].slice(0, MOST_TABS) };
  return SEALED + ctx.keys.seal(JSON.stringify(contents));
}

export function setRefreshCookie(ctx: Context, reply: FastifyReply, token: string, userId: string): void {
  const isKept = reply.request.headers[COOKIE_MODE_HEADER] === 'keep';
  const value = isKept ? token : tiedToTabs(ctx, reply.request, token, userId);
  const maxAge = isKept ? PARENT_LIFE_MS / SECOND_MS : undefined;
  reply.setCookie(cookieName(ctx), value, { ...cookieScope(ctx), maxAge });
}

export function dropRefreshCookie(ctx: Context, reply: FastifyReply): void {
  reply.clearCookie(cookieName(ctx), cookieScope(ctx));
}
