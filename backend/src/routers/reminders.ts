import { heldReport } from '@academy/contract/heldReminders';
import { route } from '../http/route';
import { recordHeld } from '../reminders/held';
import { readReminderSources } from '../reminders/sources';

export const reminderRoutes = [
  route(
    'GET /reminders/sources',
    { summary: 'Read the events, bookings and settings that your reminders follow from', admits: 'members' },
    ({ ctx, viewer }) => readReminderSources(ctx, viewer),
  ),
  route(
    'PUT /reminders/held',
    { summary: 'Report the reminders that this phone holds', admits: 'members', body: heldReport },
    ({ ctx, viewer, body }) => recordHeld(ctx, viewer, body.reminders),
  ),
];
