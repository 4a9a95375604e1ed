import { clubDay, showClubTime, showRecentTime, type TimeStyle } from '@academy/contract/clubTime';
import type { Instant } from '@academy/contract/fields';
import type { ClubZone } from '@academy/contract/time';
import { useMe } from './useMe';

interface ClubTime {
  zone: ClubZone;
  show(at: Instant | number, style: TimeStyle): string;
  recent(at: Instant | number): string;
  day(at: Instant | number): string;
}

export function useClubTime(): ClubTime {
  const { zone } = useMe().club;
  return {
    zone,
    show: (at, style) => showClubTime(at, zone, style),
    recent: (at) => showRecentTime(at, zone, Date.now()),
    day: (at) => clubDay(at, zone),
  };
}
