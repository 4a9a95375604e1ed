import { preferencesChange } from '@academy/contract/preferences';
import { route } from '../http/route';
import { readMe } from '../people/me';
import { changePreferences } from '../people/preferences';

export const meRoutes = [
  route('GET /users/me', { summary: 'Read your own account', admits: 'signedIn' }, ({ ctx, viewer }) =>
    readMe(ctx, viewer),
  ),
  route(
    'PATCH /users/me',
    { summary: 'Change your name, reminders and alerts', admits: 'members', body: preferencesChange },
    ({ ctx, viewer, body }) => changePreferences(ctx, viewer, body),
  ),
];
