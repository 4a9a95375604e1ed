import { route } from '../http/route';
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
