import { auditQuery } from '@academy/contract/audit';
import { listAudit } from '../audit/reading';
import { route } from '../http/route';

export const auditRoutes = [
  route(
    'GET /audit',
    { summary: 'Read the audit log, newest first', admits: 'admins', query: auditQuery },
    ({ ctx, viewer, query }) => listAudit(ctx, viewer, query),
  ),
];
