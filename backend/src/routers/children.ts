import { childChange, childQuery, newChild } from '@academy/contract/directory';
import { route } from '../http/route';
import { withSearchHeader } from '../http/searchHeader';
import { listChildren, readChild } from '../people/children';
import { addChild, changeChild } from '../people/enrolment';

export const childRoutes = [
  route(
    'GET /children',
    { summary: 'List the children you may see', admits: 'members', query: childQuery },
    ({ ctx, viewer, query, request }) => listChildren(ctx, viewer, withSearchHeader(query, request)),
  ),
  route(
    'POST /children',
    { summary: 'Add a child', admits: 'admins', body: newChild, status: 201 },
    ({ ctx, viewer, body }) => addChild(ctx, viewer, body),
  ),
  route('GET /children/:id', { summary: 'Read a child', admits: 'members' }, ({ ctx, viewer, params }) =>
    readChild(ctx, viewer, params.id),
  ),
  route(
    'PATCH /children/:id',
    { summary: 'Change a child’s details, squad or guardians (admins)', admits: 'members', body: childChange },
    ({ ctx, viewer, params, body }) => changeChild(ctx, viewer, params.id, body),
  ),
];
