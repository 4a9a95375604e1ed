import { describeApi } from '../http/openApi';
import { route, type Route } from '../http/route';
import { Refusal } from '../platform/refusals';

export const healthRoutes = [
  route(
    'GET /health',
    { summary: 'Check that the server and its database answer', admits: 'anyone' },
    async ({ ctx }) => {
      try {
        await ctx.db.selectFrom('club').select('id').execute();
      } catch (err) {
        ctx.log.error({ err }, 'health check failed');
        throw new Refusal(503, 'unavailable', 'The club’s database is not answering.');
      }
      return { status: 'ok' };
    },
  ),
];

export function openApiRoute(allRoutes: () => Route[]): Route {
  let document: string | undefined;
  return route('GET /openapi.json', { summary: 'Read this description', admits: 'anyone' }, async ({ reply }) => {
    reply.type('application/json');
    return (document ??= JSON.stringify(describeApi(allRoutes())));
  });
}
