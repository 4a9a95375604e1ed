import { setupRequest } from '@academy/contract/auth';
import { readSetupChoices, setUpClub } from '../auth/setup';
import { handOver, isFromBrowser } from '../http/handOver';
import { route } from '../http/route';

export const setupRoutes = [
  route('GET /setup', { summary: 'See whether the club is yet to be set up', admits: 'anyone' }, ({ ctx }) =>
    readSetupChoices(ctx),
  ),
  route(
    'POST /setup',
    { summary: 'Name the club and become its first admin', admits: 'anyone', body: setupRequest, status: 201 },
    async ({ ctx, body, request, reply }) =>
      handOver(ctx, reply, await setUpClub(ctx, body, { inBrowser: isFromBrowser(request) })),
  ),
];
