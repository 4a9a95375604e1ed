import { archiving, emailCorrection, squadMove } from '@academy/contract/membership';
import { route } from '../http/route';
import { correctEmail, resendInvitation, withdrawInvitation } from '../people/addresses';
import { archiveChild, moveChildren, restoreChild } from '../roster/season';

export const membershipRoutes = [
  route(
    'POST /users/:id/invitation',
    { summary: 'Send an invitation again', admits: 'admins' },
    ({ ctx, viewer, params }) => resendInvitation(ctx, viewer, params.id),
  ),
  route(
    'DELETE /users/:id/invitation',
    { summary: 'Withdraw an invitation and remove its account', admits: 'admins' },
    ({ ctx, viewer, params }) => withdrawInvitation(ctx, viewer, params.id),
  ),
  route(
    'PUT /users/:id/email',
    { summary: 'Correct someone’s email', admits: 'admins', body: emailCorrection },
    ({ ctx, viewer, params, body }) => correctEmail(ctx, viewer, params.id, body.email),
  ),
  route(
    'POST /children/:id/archive',
    { summary: 'Archive a child who has left', admits: 'admins', body: archiving },
    ({ ctx, viewer, params, body }) => archiveChild(ctx, viewer, params.id, body.endAccess),
  ),
  route(
    'POST /children/:id/restore',
    { summary: 'Restore an archived child', admits: 'admins' },
    ({ ctx, viewer, params }) => restoreChild(ctx, viewer, params.id),
  ),
  route(
    'POST /children/move',
    { summary: 'Move many children to one squad', admits: 'admins', body: squadMove },
    ({ ctx, viewer, body }) => moveChildren(ctx, viewer, body),
  ),
];
