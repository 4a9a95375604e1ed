import { clubChange } from '@academy/contract/directory';
import { readClub } from '../club/profile';
import { timeZoneNames } from '../club/zones';
import { changeClub } from '../clubAdmin/details';
import { readFirstSteps } from '../clubAdmin/firstSteps';
import { route } from '../http/route';

export const clubRoutes = [
  route('GET /club', { summary: 'Read the club’s name and time zone', admits: 'members' }, ({ ctx }) => readClub(ctx)),
  route('GET /club/time-zones', { summary: 'List the time zones a club can choose', admits: 'admins' }, async () => ({
    items: timeZoneNames(),
    nextCursor: null,
  })),
  route(
    'GET /club/first-steps',
    { summary: 'See what a new club has yet to do', admits: 'admins' },
    ({ ctx, viewer }) => readFirstSteps(ctx, viewer.id),
  ),
  route(
    'PATCH /club',
    { summary: 'Change the club’s name or time zone', admits: 'admins', body: clubChange },
    ({ ctx, viewer, body }) => changeClub(ctx, viewer.id, body),
  ),
];
