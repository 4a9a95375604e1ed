import { newSquad, squadChange, squadQuery } from '@academy/contract/directory';
import { route } from '../http/route';
import { withSearchHeader } from '../http/searchHeader';
import { addSquad, changeSquad, deleteSquad, listSquads, readSquad } from '../people/squads';

export const squadRoutes = [
  route(
    'GET /squads',
    { summary: 'List your squads', admits: 'members', query: squadQuery },
    ({ ctx, viewer, query, request }) => listSquads(ctx, viewer, withSearchHeader(query, request)),
  ),
  route(
    'POST /squads',
    { summary: 'Add a squad', admits: 'admins', body: newSquad, status: 201 },
    ({ ctx, viewer, body }) => addSquad(ctx, viewer, body),
  ),
  route('GET /squads/:id', { summary: 'Read a squad', admits: 'members' }, ({ ctx, viewer, params }) =>
    readSquad(ctx, viewer, params.id),
  ),
  route(
    'PATCH /squads/:id',
    { summary: 'Change a squad or its coaches (admins)', admits: 'members', body: squadChange },
    ({ ctx, viewer, params, body }) => changeSquad(ctx, viewer, params.id, body),
  ),
  route(
    'DELETE /squads/:id',
    { summary: 'Delete a squad that has no children (admins)', admits: 'members' },
    ({ ctx, viewer, params }) => deleteSquad(ctx, viewer, params.id),
  ),
];
