import { route } from '../http/route';
import { readMailHealth } from '../outbox/mailHealth';
import { readClubReach, readEventReach } from '../reminders/reach';

export const reachRoutes = [
  route(
    'GET /events/:id/reach',
    { summary: 'See which families have an event’s latest details', admits: 'members' },
    ({ ctx, viewer, params }) => readEventReach(ctx, viewer, params.id),
  ),
  route(
    'GET /reach',
    { summary: 'List the families that nothing reaches, and see whether email is failing', admits: 'admins' },
    ({ ctx }) => readClubReach(ctx),
  ),
  route('GET /reach/mail', { summary: 'See only whether email is failing', admits: 'admins' }, ({ ctx }) =>
    readMailHealth(ctx),
  ),
];
