import { UTCDateMini } from '@date-fns/utc';
import { format } from 'date-fns/format';
import type { Instant } from './fields';
import { DAY_MS, MINUTE_MS, type ClubZone } from './time';

/** A reading of the clubhouse clock, `2027-10-24T10:00`. */
export type WallTime = string;

const PATTERNS = {
  time: 'HH:mm',
  weekdayTime: 'EEE HH:mm',
  day: 'EEE d MMM',
  longDay: 'EEEE d MMMM',
  date: 'd MMM yyyy',
  dayTime: 'EEE d MMM, HH:mm',
  dateTime: 'd MMM yyyy, HH:mm',
  month: 'MMMM yyyy',
} as const;
export type TimeStyle = keyof typeof PATTERNS;

function offsetMs(zone: ClubZone, epochMs: number): number {
  let minutes = zone.offsetMin;
  for (const [from, offset] of zone.changes) {
    if (from > epochMs) break;
    minutes = offset;
  }
  return minutes * MINUTE_MS;
}

function shifted(at: Instant | number, zone: ClubZone): Date {
  const epochMs = new Date(at).getTime();
  return new UTCDateMini(epochMs + offsetMs(zone, epochMs));
}

export function showClubTime(at: Instant | number, zone: ClubZone, style: TimeStyle): string {
  return format(shifted(at, zone), PATTERNS[style]);
}

export function toWallTime(at: Instant | number, zone: ClubZone): WallTime {
  return shifted(at, zone).toISOString().slice(0, 16);
}

/** The club's calendar day, `2027-10-24`. */
export function clubDay(at: Instant | number, zone: ClubZone): string {
  return toWallTime(at, zone).slice(0, 10);
}

/** Null for a time that the clocks skip. A time that occurs twice means the first. */
export function fromWallTime(wall: WallTime, zone: ClubZone): Instant | null {
  const asUtc = Date.parse(`${wall}:00Z`);
  const match = [asUtc - DAY_MS, asUtc + DAY_MS]
    .map((nearby) => asUtc - offsetMs(zone, nearby))
    .find((candidate) => candidate + offsetMs(zone, candidate) === asUtc);
  return match === undefined ? null : new Date(match).toISOString();
}

/** The time alone for today, with the day for any other. */
export function showRecentTime(at: Instant | number, zone: ClubZone, now: number): string {
  const day = clubDay(at, zone);
  const today = clubDay(now, zone);
  if (day === today) return showClubTime(at, zone, 'time');
  return showClubTime(at, zone, day.slice(0, 4) === today.slice(0, 4) ? 'dayTime' : 'dateTime');
}
