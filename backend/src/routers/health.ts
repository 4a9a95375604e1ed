import { route } from '../http/route';

export const healthRoutes = [
  route(
    'GET /health',
    { summary: 'Check that the server and its database answer', admits: 'anyone' },
    async ({ ctx }) => {
      await ctx.db.selectFrom('club').select('id').execute();
      return { status: 'ok' };
    },
  ),
];
