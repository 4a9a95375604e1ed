import { passwordChange } from '@academy/contract/auth';
import { readPasswordStatus, setPassword } from '../auth/passwords';
import { networkOf } from '../http/network';
import { route } from '../http/route';

export const securityRoutes = [
  route('GET /auth/password', { summary: 'See whether you have a password', admits: 'members' }, ({ ctx, viewer }) =>
    readPasswordStatus(ctx, viewer),
  ),
  route(
    'PUT /auth/password',
    { summary: 'Set your password', admits: 'members', body: passwordChange, ownTransaction: true },
    ({ ctx, viewer, body, request }) => setPassword(ctx, viewer, networkOf(request), body),
  ),
];
