import { route } from '../http/route';
import { readReminderSources } from '../reminders/sources';

export const reminderRoutes = [
  route(
    'GET /reminders/sources',
    { summary: 'Read the events, bookings and settings that your reminders follow from', admits: 'members' },
    ({ ctx, viewer }) => readReminderSources(ctx, viewer),
  ),
];
