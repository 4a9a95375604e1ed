import { COOKIE_MODE_HEADER, refreshRequest, type SignedIn } from '@academy/contract/auth';
import { viewerOfSignIn } from '../access/viewer';
import { refreshSignIn } from '../auth/signIns';
import { route } from '../http/route';
import { readMe } from '../people/me';

export const authRoutes = [
  route(
    'POST /auth/refresh',
    { summary: 'Trade a refresh token for new tokens', admits: 'anyone', body: refreshRequest },
    async ({ ctx, body, request }): Promise<SignedIn> => {
      const inBrowser = COOKIE_MODE_HEADER in request.headers;
      const tokens = await refreshSignIn(ctx, (inBrowser ? request.cookies.refresh : body.refreshToken) ?? '');
      const user = await readMe(ctx, await viewerOfSignIn(ctx, tokens.signInId));
      return { accessToken: tokens.accessToken, refreshToken: inBrowser ? undefined : tokens.refreshToken, user };
    },
  ),
];
