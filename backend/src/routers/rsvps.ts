import { rsvpChoice, rsvpQuery } from '@academy/contract/events';
import { route } from '../http/route';
import { answerEvent, listRsvps } from '../schedule/rsvps';

export const rsvpRoutes = [
  route(
    'PUT /rsvps',
    { summary: 'Answer for your child', admits: 'members', body: rsvpChoice },
    ({ ctx, viewer, body }) => answerEvent(ctx, viewer, body),
  ),
  route(
    'GET /rsvps',
    { summary: 'List the answers to an event', admits: 'members', query: rsvpQuery },
    ({ ctx, viewer, query }) => listRsvps(ctx, viewer, query),
  ),
];
