import { newSession, sessionChange } from '@academy/contract/bookings';
import { pageQuery } from '@academy/contract/http';
import { listSessions, readSession } from '../bookings/sessionQueries';
import { addSession, changeSession } from '../bookings/sessions';
import { route } from '../http/route';

export const sessionRoutes = [
  route(
    'GET /sessions',
    { summary: 'List the bookable sessions that have not ended', admits: 'members', query: pageQuery },
    ({ ctx, viewer, query }) => listSessions(ctx, viewer, query),
  ),
  route('GET /sessions/:id', { summary: 'Read a bookable session', admits: 'members' }, ({ ctx, viewer, params }) =>
    readSession(ctx, viewer, params.id),
  ),
  route(
    'POST /sessions',
    { summary: 'Add a bookable session', admits: 'admins', body: newSession, status: 201 },
    ({ ctx, viewer, body }) => addSession(ctx, viewer, body),
  ),
  route(
    'PATCH /sessions/:id',
    { summary: 'Change, close or cancel a session, as an admin', admits: 'members', body: sessionChange },
    ({ ctx, viewer, params, body }) => changeSession(ctx, viewer, params.id, body),
  ),
];
