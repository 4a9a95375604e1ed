import type { Instant } from './fields';

export const EVENT_KINDS = ['training', 'match', 'tournament'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const RSVP_ANSWERS = ['going', 'not_going'] as const;
export type RsvpAnswer = (typeof RSVP_ANSWERS)[number];

export interface ClubEvent {
  id: string;
  kind: EventKind;
  title: string;
  squadIds: string[];
  startAt: Instant;
  endAt: Instant;
  venueName: string;
  venueAddress: string;
  notes: string;
  rsvpDeadline: Instant | null;
  reminderLeadMin: number | null;
  status: 'scheduled' | 'cancelled';
  createdBy: string | null;
  /** Rises with every edit. */
  revision: number;
  /** One entry for each of the caller's own children in the event's squads. */
  rsvps: { childId: string; answer: RsvpAnswer | null }[];
}

export function answersCloseAt(event: Pick<ClubEvent, 'rsvpDeadline' | 'startAt'>): Instant {
  return event.rsvpDeadline ?? event.startAt;
}
