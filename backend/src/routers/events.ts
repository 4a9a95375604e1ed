import { agendaQuery, eventChange, newEvent } from '@academy/contract/events';
import { route } from '../http/route';
import { listEvents, readEvent } from '../schedule/agenda';
import { readAttendance } from '../schedule/attendance';
import { addEvent, changeEvent } from '../schedule/editing';

export const eventRoutes = [
  route(
    'GET /events',
    { summary: 'List events, soonest first', admits: 'members', query: agendaQuery },
    ({ ctx, viewer, query }) => listEvents(ctx, viewer, query),
  ),
  route(
    'POST /events',
    { summary: 'Add an event', admits: 'staff', body: newEvent, status: 201 },
    ({ ctx, viewer, body }) => addEvent(ctx, viewer, body),
  ),
  route('GET /events/:id', { summary: 'Read an event', admits: 'members' }, ({ ctx, viewer, params }) =>
    readEvent(ctx, viewer, params.id),
  ),
  route(
    'PATCH /events/:id',
    { summary: 'Change or cancel an event', admits: 'members', body: eventChange },
    ({ ctx, viewer, params, body }) => changeEvent(ctx, viewer, params.id, body),
  ),
  route(
    'GET /events/:id/attendance',
    { summary: 'List who is going, who is not, and who has not answered', admits: 'members' },
    ({ ctx, viewer, params }) => readAttendance(ctx, viewer, params.id),
  ),
];
