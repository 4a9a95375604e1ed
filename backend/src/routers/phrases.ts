import { phraseInput } from '@academy/contract/phrases';
import { route } from '../http/route';
import { readBank } from '../phrases/bank';
import { addPhrase, changePhrase, removePhrase } from '../phrases/editing';

export const phraseRoutes = [
  route(
    'GET /phrases',
    { summary: 'List your own phrases and the club’s, all in one page', admits: 'staff' },
    async ({ ctx, viewer }) => ({ items: await readBank(ctx, viewer.id), nextCursor: null }),
  ),
  route(
    'POST /phrases',
    {
      summary: 'Add a phrase: a coach’s own, or as an admin the club’s',
      admits: 'staff',
      body: phraseInput,
      status: 201,
    },
    ({ ctx, viewer, body }) => addPhrase(ctx, viewer, body),
  ),
  route(
    'PUT /phrases/:id',
    { summary: 'Change your phrase, or as an admin the club’s', admits: 'staff', body: phraseInput },
    ({ ctx, viewer, params, body }) => changePhrase(ctx, viewer, params.id, body),
  ),
  route(
    'DELETE /phrases/:id',
    { summary: 'Remove your phrase, or as an admin the club’s', admits: 'staff' },
    ({ ctx, viewer, params }) => removePhrase(ctx, viewer, params.id),
  ),
];
