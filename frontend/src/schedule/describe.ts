import { clubDay, showClubTime } from '@academy/contract/clubTime';
import type { ClubEvent } from '@academy/contract/events';
import { managedSquads, type Me } from '@academy/contract/people';
import type { ClubZone } from '@academy/contract/time';

/** `17:30–18:45`. The end names its day when that is a later one. */
export function timeSpan({ startAt, endAt }: Pick<ClubEvent, 'startAt' | 'endAt'>, zone: ClubZone): string {
  const start = showClubTime(startAt, zone, 'time');
  return clubDay(startAt, zone) === clubDay(endAt, zone)
    ? `${start}–${showClubTime(endAt, zone, 'time')}`
    : `${start} – ${showClubTime(endAt, zone, 'dayTime')}`;
}

export function squadNames(event: ClubEvent, me: Me): string {
  return me.squads.flatMap((squad) => (event.squadIds.includes(squad.id) ? squad.name : [])).join(', ');
}

export function seesAttendance(event: ClubEvent, me: Me): boolean {
  return managedSquads(me).some((squad) => event.squadIds.includes(squad.id));
}

export function mayChange(event: ClubEvent, me: Me): boolean {
  const managed = managedSquads(me).map((squad) => squad.id);
  return event.status === 'scheduled' && event.squadIds.every((squadId) => managed.includes(squadId));
}
