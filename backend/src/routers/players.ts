import { playerFeedbackQuery, playersQuery } from '@academy/contract/feedback';
import { listPlayers } from '../feedback/players';
import { route } from '../http/route';
import { readPlayerPage } from '../story/page';

export const playerRoutes = [
  route(
    'GET /players',
    { summary: 'List the players whose feedback you read', admits: 'members', query: playersQuery },
    ({ ctx, viewer, query }) => listPlayers(ctx, viewer, query),
  ),
  route(
    'GET /players/:id/feedback',
    {
      summary: 'Read a player’s profile and story, with a page of notes',
      admits: 'members',
      query: playerFeedbackQuery,
    },
    ({ ctx, viewer, params, query }) => readPlayerPage(ctx, viewer, params.id, query),
  ),
];
