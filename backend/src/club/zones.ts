import { MINUTE_MS, type ClubZone } from '@academy/contract/time';
import { tzOffset, tzScan } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';
import { invalid } from '../platform/refusals';

const FIRST_YEAR = 2020;

const YEARS_AHEAD = 10;

const zones = new LRUCache<string, ClubZone>({ max: 8 });

function scanZone(name: string, lastYear: number): ClubZone {
  const start = new Date(Date.UTC(FIRST_YEAR, 0));
  const changes = tzScan(name, { start, end: new Date(Date.UTC(lastYear + 1, 0)) }).map(
    ({ date, offset }): [number, number] => {
      // tzScan looks on whole UTC hours, and Adelaide's clocks change on the half hour.
      const earlier = date.getTime() - 30 * MINUTE_MS;
      return [tzOffset(name, new Date(earlier)) === offset ? earlier : date.getTime(), offset];
    },
  );
  return { name, offsetMin: tzOffset(name, start), changes };
}

export function describeZone(name: string, now: number): ClubZone {
  const lastYear = new Date(now).getUTCFullYear() + YEARS_AHEAD;
  const key = `${name} ${lastYear}`;
  const zone = zones.get(key) ?? scanZone(name, lastYear);
  zones.set(key, zone);
  return zone;
}

export function timeZoneNames(): string[] {
  return [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])];
}

export function knownZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw invalid('timeZone', 'Time zone must be a known zone, such as Europe/London.');
  }
}
