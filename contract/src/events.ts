import { object, type InferType } from 'yup';
import { instant, oneOf, optionalText, recordId, recordIds, requiredText, type Instant } from './fields';
import { pageQuery } from './http';
import { reminderLead } from './preferences';
import { DAY_MS, HOUR_MS } from './time';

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
  /** Whether the deadline had passed by the server's clock when this was read. A device's clock may be wrong. */
  answersClosed: boolean;
  /** One entry for each of the caller's own children in the event's squads. */
  rsvps: FamilyAnswer[];
}

export interface FamilyAnswer {
  childId: string;
  answer: RsvpAnswer | null;
  /** Whom to message once answers have closed. Null while the child's squad has no coach. */
  coachId: string | null;
}

export interface Rsvp {
  id: string;
  eventId: string;
  childId: string;
  guardianId: string | null;
  answer: RsvpAnswer;
  updatedAt: Instant;
}

/** One line of the attendance list that staff see. */
export interface ExpectedPlayer {
  childId: string;
  firstName: string;
  lastInitial: string;
  squadId: string;
  answer: RsvpAnswer | null;
  /** Given only to tell apart two players who would show alike. */
  guardianName: string | null;
}

export function answersCloseAt(event: Pick<ClubEvent, 'rsvpDeadline' | 'startAt'>): Instant {
  return event.rsvpDeadline ?? event.startAt;
}

export const DEADLINE_PASSED = 'Deadline passed; message the coach.';

const eventFields = {
  kind: oneOf('Kind', EVENT_KINDS),
  title: requiredText('Title', 120),
  squadIds: recordIds('Squads').min(1),
  startAt: instant('Start'),
  endAt: instant('End'),
  venueName: requiredText('Venue name', 120),
  venueAddress: optionalText('Venue address', 300).default(''),
  notes: optionalText('Notes', 2000).default(''),
  rsvpDeadline: instant('RSVP deadline').nullable().default(null),
  reminderLeadMin: reminderLead.nullable().default(null),
};

export const newEvent = object(eventFields);
export type NewEvent = InferType<typeof newEvent>;

export const eventChange = object({
  ...eventFields,
  venueAddress: eventFields.venueAddress.default(undefined),
  notes: eventFields.notes.default(undefined),
  rsvpDeadline: eventFields.rsvpDeadline.default(undefined),
  reminderLeadMin: eventFields.reminderLeadMin.default(undefined),
  status: oneOf('Status', ['scheduled', 'cancelled'] as const),
}).partial();
export type EventChange = InferType<typeof eventChange>;

type EventTimes = Pick<ClubEvent, 'startAt' | 'endAt' | 'rsvpDeadline'>;

/** What is wrong with the order of an event's times. It is apart from the schemas, since a change may name only one. */
export function timeOrderProblem(times: EventTimes): { field: keyof EventTimes; message: string } | null {
  if (times.endAt <= times.startAt) return { field: 'endAt', message: 'End must be after the start.' };
  if (times.rsvpDeadline && times.rsvpDeadline > times.startAt) {
    return { field: 'rsvpDeadline', message: 'RSVP deadline must not be after the start.' };
  }
  return null;
}

export const agendaQuery = pageQuery.shape({
  from: instant('From').optional(),
  to: instant('To').optional(),
  squadId: recordId('Squad').optional(),
  childId: recordId('Child').optional(),
});
export type AgendaQuery = InferType<typeof agendaQuery>;

/** Where the app's schedule starts: a day ago, on the hour, so that the server reads everyone's query once. */
export function agendaStart(now: number): Instant {
  return new Date(now - (now % HOUR_MS) - DAY_MS).toISOString();
}

export const rsvpChoice = object({
  eventId: recordId('Event'),
  childId: recordId('Child'),
  answer: oneOf('Answer', RSVP_ANSWERS),
});
export type RsvpChoice = InferType<typeof rsvpChoice>;

export const rsvpQuery = pageQuery.shape({ eventId: recordId('Event') });
export type RsvpQuery = InferType<typeof rsvpQuery>;
