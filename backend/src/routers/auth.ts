import { CODE_LIFE_MIN, codeAnswer, codeRequest, passwordAnswer, refreshRequest } from '@academy/contract/auth';
import { twoStepAnswer } from '@academy/contract/security';
import type { FastifyRequest } from 'fastify';
import { enterWithCode, enterWithPassword, enterWithSecondStep, requestCode, type Entrant } from '../auth/entry';
import { refreshSignIn } from '../auth/signIns';
import { readClub } from '../club/profile';
import { endCarriedSignIn, handOver, handOverNew, isFromBrowser } from '../http/handOver';
import { networkOf } from '../http/network';
import { dropRefreshCookie, tokenToRefresh } from '../http/refreshCookie';
import { route } from '../http/route';
import { mailIsFailing } from '../outbox/mailHealth';

const countingFailures = { admits: 'anyone', ownTransaction: true } as const;

function entrant(request: FastifyRequest, email: string): Entrant {
  return { email, network: networkOf(request), inBrowser: isFromBrowser(request) };
}

export const authRoutes = [
  route('GET /auth/club', { summary: 'Read the name on the sign-in screen', admits: 'anyone' }, async ({ ctx }) => ({
    name: (await readClub(ctx)).name,
  })),
  route(
    'POST /auth/request-code',
    { summary: 'Ask for a sign-in code by email', ...countingFailures, body: codeRequest },
    async ({ ctx, body, request }) => {
      await requestCode(ctx, entrant(request, body.email));
      return { expiresInMin: CODE_LIFE_MIN, mailDelayed: (await mailIsFailing(ctx)) || undefined };
    },
  ),
  route(
    'POST /auth/verify-code',
    { summary: 'Sign in with an emailed code', ...countingFailures, body: codeAnswer },
    async ({ ctx, body, request, reply }) =>
      handOverNew(ctx, reply, await enterWithCode(ctx, entrant(request, body.email), body.code)),
  ),
  route(
    'POST /auth/login',
    { summary: 'Sign in with a password', ...countingFailures, body: passwordAnswer },
    async ({ ctx, body, request, reply }) =>
      handOverNew(ctx, reply, await enterWithPassword(ctx, entrant(request, body.email), body.password)),
  ),
  route(
    'POST /auth/two-step',
    { summary: 'Finish signing in with an app code or a recovery code', ...countingFailures, body: twoStepAnswer },
    async ({ ctx, body, request, reply }) =>
      handOverNew(ctx, reply, await enterWithSecondStep(ctx, entrant(request, body.email), body)),
  ),
  route(
    'POST /auth/refresh',
    { summary: 'Trade a refresh token for new tokens', ...countingFailures, body: refreshRequest },
    async ({ ctx, body, request, reply }) => {
      const token = isFromBrowser(request) ? tokenToRefresh(ctx, request) : body.refreshToken;
      return handOver(ctx, reply, await refreshSignIn(ctx, token ?? ''));
    },
  ),
  route(
    'POST /auth/logout',
    { summary: 'End this sign-in', admits: 'anyone', body: refreshRequest },
    async ({ ctx, body, request, reply }) => {
      await endCarriedSignIn(ctx, request, body.refreshToken);
      dropRefreshCookie(ctx, reply);
    },
  ),
];
