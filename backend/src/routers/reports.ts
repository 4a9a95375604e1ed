import { newReport, reportDecision, reportsQuery } from '@academy/contract/moderation';
import { route } from '../http/route';
import { decideReport, listReports } from '../moderation/queue';
import { reportMessage } from '../moderation/reports';

export const reportRoutes = [
  route(
    'GET /reports',
    { summary: 'List reported and blocked messages', admits: 'admins', query: reportsQuery },
    ({ ctx, viewer, query }) => listReports(ctx, viewer, query),
  ),
  route(
    'POST /reports',
    { summary: 'Report a message', admits: 'members', body: newReport, status: 201 },
    ({ ctx, viewer, body }) => reportMessage(ctx, viewer, body),
  ),
  route(
    'PATCH /reports/:id',
    { summary: 'Dismiss a report, remove its message or suspend the author', admits: 'admins', body: reportDecision },
    ({ ctx, viewer, params, body }) => decideReport(ctx, viewer, params.id, body.action),
  ),
];
