import { clubDay, fromWallTime, showClubTime } from '@academy/contract/clubTime';
import type { Instant } from '@academy/contract/fields';
import { DAY_MS, HOUR_MS, MINUTE_MS, type ClubZone } from '@academy/contract/time';
import { sql, type SqlBool } from 'kysely';
import { IS_ACTIVE } from '../access/recipients';

/** How long after the start an email may still go, so that a reminder set for the start itself does. */
export const GRACE_MS = MINUTE_MS;
/** A reminder may go this much early, to share an email with the correction that must come before a phone rings. */
export const EARLY_MS = MINUTE_MS;
/** How long a phone has to confirm a change before it is emailed. */
export const CONFIRM_MS = 5 * MINUTE_MS;
/** For an event that would be upon them by the end of the usual wait. */
const HURRIED_CONFIRM_MS = MINUTE_MS;
/** A wrong reminder is corrected this far ahead: early enough to outlast an outage, late enough for most phones to sync. */
export const CORRECT_AHEAD_MS = DAY_MS;
/** After this long a silence the app may be gone. */
export const REPORT_LIFE_MS = 7 * DAY_MS;

/** A condition on `users`. */
export const TAKES_EMAIL = sql<SqlBool>`(${IS_ACTIVE}
  and users."emailProvenAt" is not null and users."reminderEmails" = 1)`;

const NIGHT_FROM = '21:00';
const NIGHT_UNTIL = '07:00';

/** When the club's night ends, or null by day. */
export function endOfNight(now: number, zone: ClubZone): Instant | null {
  const time = showClubTime(now, zone, 'time');
  if (time >= NIGHT_UNTIL && time < NIGHT_FROM) return null;
  const day = clubDay(time < NIGHT_UNTIL ? now : now + 12 * HOUR_MS, zone);
  return fromWallTime(`${day}T${NIGHT_UNTIL}`, zone);
}

export function shift(at: Instant, ms: number): Instant {
  return new Date(Date.parse(at) + ms).toISOString();
}

/** When a change made at `now` is emailed. `startAt` is the start as it stands, and `firstStart` may be an earlier one. */
export function confirmBy(now: Instant, startAt: Instant, firstStart = startAt): Instant {
  const end = shift(now, firstStart < shift(now, 2 * CONFIRM_MS) ? HURRIED_CONFIRM_MS : CONFIRM_MS);
  return end < startAt ? end : startAt;
}
