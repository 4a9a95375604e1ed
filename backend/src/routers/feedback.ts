import { feedbackChange, feedbackQuery, newFeedback } from '@academy/contract/feedback';
import { pageQuery } from '@academy/contract/http';
import { changeFeedback, createFeedback, deleteFeedback } from '../coaching/writing';
import { listFeedback, listVersions, readFeedback } from '../feedback/reading';
import { route } from '../http/route';

// Writes admit every member, so that a note the caller cannot see answers 404 and not 403.
export const feedbackRoutes = [
  route(
    'GET /feedback',
    { summary: 'List feedback, newest first', admits: 'members', query: feedbackQuery },
    ({ ctx, viewer, query }) => listFeedback(ctx, viewer, query),
  ),
  route(
    'POST /feedback',
    { summary: 'Write feedback for a player', admits: 'members', body: newFeedback, status: 201 },
    ({ ctx, viewer, body }) => createFeedback(ctx, viewer, body),
  ),
  route('GET /feedback/:id', { summary: 'Read one note', admits: 'members' }, ({ ctx, viewer, params }) =>
    readFeedback(ctx, viewer, params.id),
  ),
  route(
    'PATCH /feedback/:id',
    { summary: 'Change, share or correct your note', admits: 'members', body: feedbackChange },
    ({ ctx, viewer, params, body }) => changeFeedback(ctx, viewer, params.id, body),
  ),
  route(
    'DELETE /feedback/:id',
    { summary: 'Delete your draft, or as an admin a shared note', admits: 'members' },
    ({ ctx, viewer, params }) => deleteFeedback(ctx, viewer, params.id),
  ),
  route(
    'GET /feedback/:id/versions',
    { summary: 'As an admin, list what a note said before each correction', admits: 'members', query: pageQuery },
    ({ ctx, viewer, params, query }) => listVersions(ctx, viewer, params.id, query),
  ),
];
