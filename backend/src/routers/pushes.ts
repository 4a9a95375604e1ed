import { pushQuery, pushRegistration } from '@academy/contract/pushes';
import { route } from '../http/route';
import { listPushes } from '../pushes/list';
import { clearPushToken, registerPushToken } from '../pushes/tokens';

export const pushRoutes = [
  route('GET /pushes', { summary: 'List your pushes', admits: 'members', query: pushQuery }, ({ ctx, viewer, query }) =>
    listPushes(ctx, viewer, query),
  ),
  route(
    'PUT /pushes/token',
    { summary: 'Register this device for pushes', admits: 'members', body: pushRegistration },
    ({ ctx, viewer, body }) => registerPushToken(ctx, viewer, body.token),
  ),
  route('DELETE /pushes/token', { summary: 'Clear this device’s push token', admits: 'members' }, ({ ctx, viewer }) =>
    clearPushToken(ctx, viewer),
  ),
];
