import { showClubTime } from './clubTime';
import type { Attendance, PlannedReminder } from './reminderPlan';
import { DAY_MS, type ClubZone } from './time';

/** Further ahead than this, a weekday alone could be taken for this week's. */
const WEEKDAY_REACH_MS = 5 * DAY_MS;
/** About what a lock screen shows of a title. */
const TITLE_LENGTH = 44;
const KIT_NOTE_LENGTH = 240;

interface ReminderWords {
  /** "Maya · Training, Sat 10:00, Riverside Park" */
  headline: string;
  /** On one line, and empty when there is none. */
  kitNote: string;
  /** The two above, laid out for a notification so that the time and venue are not cut off. */
  title: string;
  body: string;
  /** The screen that it opens. */
  path: string;
}

function attendancePath({ kind, eventId }: Pick<Attendance, 'kind' | 'eventId'>): string {
  return kind === 'booking' ? '/bookings' : `/events/${eventId}`;
}

function shorten(notes: string): string {
  const letters = [...notes.replace(/\s+/g, ' ').trim()];
  return letters.length > KIT_NOTE_LENGTH ? `${letters.slice(0, KIT_NOTE_LENGTH - 1).join('')}…` : letters.join('');
}

/** A reminder can be shown late, so it gives the club's time and never "in 2 hours". */
export function wordReminder(reminder: PlannedReminder, zone: ClubZone): ReminderWords {
  const { firstName, startAt, fireAt, venueName } = reminder;
  const isNear = Date.parse(startAt) - Date.parse(fireAt) <= WEEKDAY_REACH_MS;
  const what = `${firstName} · ${reminder.title}`;
  const whenAndWhere = `${showClubTime(startAt, zone, isNear ? 'weekdayTime' : 'dayTime')}, ${venueName}`;
  const headline = `${what}, ${whenAndWhere}`;
  const kitNote = shorten(reminder.notes);
  const layout =
    headline.length <= TITLE_LENGTH
      ? { title: headline, body: kitNote }
      : { title: what, body: `${whenAndWhere}\n${kitNote}`.trim() };
  return { headline, kitNote, ...layout, path: attendancePath(reminder) };
}
