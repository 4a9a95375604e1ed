import type { EventKind, RsvpAnswer } from './events';
import type { Instant } from './fields';
import { MINUTE_MS } from './time';

/** One child's place at one event, or their confirmed booking of one session. */
export interface Attendance {
  /** The event's id, or the bookable session's. */
  eventId: string;
  childId: string;
  firstName: string;
  kind: EventKind | 'booking';
  title: string;
  startAt: Instant;
  venueName: string;
  /** The kit note. Empty for a booking. */
  notes: string;
  rsvpDeadline: Instant | null;
  revision: number;
  cancelled: boolean;
  reminderLeadMin: number | null;
  answer: RsvpAnswer | null;
}

export interface ReminderSettings {
  remindersEnabled: boolean;
  reminderLeadMin: number;
}

/** All that one guardian's reminders follow from: the answer to `GET /reminders/sources`. */
export interface ReminderSources extends ReminderSettings {
  attendances: Attendance[];
}

export interface PlannedReminder extends Attendance {
  /** The same for one child and event whatever changes, so a new one replaces the old. */
  id: string;
  fireAt: Instant;
}

type NoReminderReason = 'off' | 'cancelled' | 'not_going' | 'passed';

type Timing = Pick<Attendance, 'startAt' | 'cancelled' | 'reminderLeadMin' | 'answer'>;

export function reminderId(eventId: string, childId: string): string {
  return `reminder:${eventId}:${childId}`;
}

/** When the reminder for one attendance comes, or why none will. */
export function reminderTiming(
  attendance: Timing,
  settings: ReminderSettings,
  now: number,
): { fireAt: Instant } | { reason: NoReminderReason } {
  if (attendance.cancelled) return { reason: 'cancelled' };
  if (!settings.remindersEnabled) return { reason: 'off' };
  if (attendance.answer === 'not_going') return { reason: 'not_going' };
  const fireAt = Date.parse(attendance.startAt) - (attendance.reminderLeadMin ?? settings.reminderLeadMin) * MINUTE_MS;
  return fireAt > now ? { fireAt: new Date(fireAt).toISOString() } : { reason: 'passed' };
}

/** Every reminder that a guardian should still get after `now`, soonest first. */
export function planReminders(sources: ReminderSources, now: number): PlannedReminder[] {
  const planned: PlannedReminder[] = [];
  for (const attendance of sources.attendances) {
    const timing = reminderTiming(attendance, sources, now);
    if ('reason' in timing) continue;
    planned.push({ id: reminderId(attendance.eventId, attendance.childId), fireAt: timing.fireAt, ...attendance });
  }
  return planned.sort((a, b) => ((a.fireAt === b.fireAt ? a.id < b.id : a.fireAt < b.fireAt) ? -1 : 1));
}
