import { accountChange, accountQuery, invitation } from '@academy/contract/directory';
import { route } from '../http/route';
import { withSearchHeader } from '../http/searchHeader';
import { changeAccount, listAccounts, readAccount } from '../people/accounts';
import { inviteUser } from '../people/invitations';

export const userRoutes = [
  route(
    'GET /users',
    { summary: 'List and search the club’s adults', admits: 'admins', query: accountQuery },
    ({ ctx, query, request }) => listAccounts(ctx, withSearchHeader(query, request)),
  ),
  route(
    'POST /users',
    { summary: 'Invite someone', admits: 'admins', body: invitation, status: 201 },
    async ({ ctx, viewer, body }) => readAccount(ctx, viewer, (await inviteUser(ctx, viewer.id, body)).id),
  ),
  route('GET /users/:id', { summary: 'Read an account', admits: 'members' }, ({ ctx, viewer, params }) =>
    readAccount(ctx, viewer, params.id),
  ),
  route(
    'PATCH /users/:id',
    { summary: 'Change a name, role or status (admins)', admits: 'members', body: accountChange },
    ({ ctx, viewer, params, body }) => changeAccount(ctx, viewer, params.id, body),
  ),
];
