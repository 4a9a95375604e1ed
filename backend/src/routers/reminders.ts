import { heldReport } from '@academy/contract/heldReminders';
import { readMark } from '@academy/contract/reach';
import { route } from '../http/route';
import { markThreadRead } from '../messages/thread';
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
    ({ ctx, viewer, body }) => recordHeld(ctx, viewer, body),
  ),
  route(
    'PUT /conversations/:id/read',
    { summary: 'Mark a conversation as read up to a message', admits: 'members', body: readMark },
    ({ ctx, viewer, params, body }) => markThreadRead(ctx, viewer, params.id, body.seq),
  ),
];
