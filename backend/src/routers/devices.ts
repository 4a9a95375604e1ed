import { listDevices, readAccountSecurity, signOutDevice, signOutEverywhere } from '../auth/devices';
import { route } from '../http/route';

export const deviceRoutes = [
  route('GET /devices', { summary: 'List where you are signed in', admits: 'members' }, async ({ ctx, viewer }) => ({
    items: await listDevices(ctx, viewer.id, viewer.signInId),
    nextCursor: null,
  })),
  route(
    'DELETE /devices/:id',
    { summary: 'Sign out one of your devices', admits: 'members' },
    ({ ctx, viewer, params }) => signOutDevice(ctx, viewer, params.id),
  ),
  route('DELETE /devices', { summary: 'Sign out all your devices', admits: 'members' }, ({ ctx, viewer }) =>
    signOutEverywhere(ctx, viewer.id, viewer.id),
  ),
  route('GET /users/:id/security', { summary: 'See how someone signs in', admits: 'admins' }, ({ ctx, params }) =>
    readAccountSecurity(ctx, params.id),
  ),
  route(
    'DELETE /users/:id/sign-ins',
    { summary: 'Sign someone out everywhere', admits: 'admins' },
    ({ ctx, viewer, params }) => signOutEverywhere(ctx, viewer.id, params.id),
  ),
];
