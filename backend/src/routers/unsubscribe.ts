import type { FastifyReply } from 'fastify';
import { object, string } from 'yup';
import { readClub } from '../club/profile';
import { route } from '../http/route';
import { write, type Context } from '../platform/context';
import { readerOfToken, turnEmailsOff } from '../reminders/unsubscribe';
import { unsubscribePage, type PageState } from '../reminders/unsubscribePage';

const query = object({ token: string().label('Token').max(200).default('') });

async function show(ctx: Context, reply: FastifyReply, state: PageState): Promise<string> {
  void reply.code(state === 'unknown' ? 404 : 200).type('text/html; charset=utf-8');
  return unsubscribePage(state, state === 'unknown' ? '' : (await readClub(ctx)).name);
}

export const unsubscribeRoutes = [
  route(
    'GET /unsubscribe',
    { summary: 'Show the page that an email links to. It changes nothing', admits: 'anyone', query },
    async ({ ctx, query: { token }, reply }) => {
      const reader = await readerOfToken(ctx, token);
      return show(ctx, reply, reader ? (reader.takesEmail ? 'asking' : 'off') : 'unknown');
    },
  ),
  route(
    'POST /unsubscribe',
    {
      summary: 'Turn off backup emails, in one click (RFC 8058)',
      admits: 'anyone',
      query,
      ownTransaction: true,
      ignoresForm: true,
    },
    async ({ ctx, query: { token }, reply }) => {
      const reader = await readerOfToken(ctx, token);
      if (reader?.takesEmail) await write(ctx, (tx) => turnEmailsOff(tx, reader.id));
      return show(ctx, reply, reader ? 'off' : 'unknown');
    },
  ),
];
