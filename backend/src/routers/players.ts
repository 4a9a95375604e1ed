import { playerFeedbackQuery, playersQuery } from '@academy/contract/feedback';
import { listPlayers, readPlayerFeedback } from '../feedback/players';
import { route } from '../http/route';

export const playerRoutes = [
  route(
    'GET /players',
    { summary: 'List the players whose feedback you read', admits: 'members', query: playersQuery },
    ({ ctx, viewer, query }) => listPlayers(ctx, viewer, query),
  ),
  route(
    'GET /players/:id/feedback',
    { summary: 'Read a player’s profile with a page of their feedback', admits: 'members', query: playerFeedbackQuery },
    ({ ctx, viewer, params, query }) => readPlayerFeedback(ctx, viewer, params.id, query),
  ),
];
