import { rulesAcceptance, rulesChange } from '@academy/contract/privacy';
import { route } from '../http/route';
import { write } from '../platform/context';
import {
  listDeletionRequests,
  readDeletionRequest,
  requestDeletion,
  withdrawDeletionRequest,
} from '../privacy/deletionRequests';
import { eraseChild, eraseFamily } from '../privacy/erasure';
import { exportFamily } from '../privacy/export';
import { describeFamilyData } from '../privacy/family';
import { acceptRules, changeRules, readRules } from '../privacy/rules';

export const privacyRoutes = [
  route(
    'GET /club/rules',
    { summary: 'Read the club’s rules and welfare contact', admits: 'members' },
    ({ ctx, viewer }) => readRules(ctx, viewer.id),
  ),
  route(
    'PUT /club/rules',
    { summary: 'Change the rules or welfare contact', admits: 'admins', body: rulesChange },
    ({ ctx, viewer, body }) => changeRules(ctx, viewer.id, body),
  ),
  route(
    'POST /club/rules/acceptance',
    { summary: 'Accept the club’s rules', admits: 'members', body: rulesAcceptance },
    ({ ctx, viewer, body }) => acceptRules(ctx, viewer.id, body.version),
  ),
  route(
    'GET /users/me/deletion-request',
    { summary: 'Read your deletion request', admits: 'members' },
    ({ ctx, viewer }) => readDeletionRequest(ctx, viewer.id),
  ),
  route(
    'PUT /users/me/deletion-request',
    { summary: 'Ask for your account to be deleted', admits: 'members' },
    ({ ctx, viewer }) => requestDeletion(ctx, viewer.id),
  ),
  route(
    'DELETE /users/me/deletion-request',
    { summary: 'Withdraw your deletion request', admits: 'members' },
    ({ ctx, viewer }) => withdrawDeletionRequest(ctx, viewer.id),
  ),
  route('GET /deletion-requests', { summary: 'List who has asked to be deleted', admits: 'admins' }, ({ ctx }) =>
    listDeletionRequests(ctx),
  ),
  route(
    'GET /families/:id',
    { summary: 'See what erasing an adult’s family would take', admits: 'admins' },
    ({ ctx, params }) => describeFamilyData(ctx, params.id),
  ),
  route(
    'POST /families/:id/export',
    // Its own transaction, so that no copy of the reply is kept for a retry.
    { summary: 'Export an adult’s and their children’s data', admits: 'admins', ownTransaction: true },
    ({ ctx, viewer, params }) => write(ctx, (tx) => exportFamily(tx, viewer.id, params.id)),
  ),
  route(
    'DELETE /families/:id',
    { summary: 'Erase an adult and the children who are theirs alone', admits: 'admins' },
    ({ ctx, viewer, params }) => eraseFamily(ctx, viewer.id, params.id),
  ),
  route(
    'DELETE /children/:id',
    { summary: 'Erase a child who has no guardian', admits: 'admins' },
    ({ ctx, viewer, params }) => eraseChild(ctx, viewer.id, params.id),
  ),
];
