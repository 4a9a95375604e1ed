import type { ClubEvent, Rsvp } from '@academy/contract/events';
import type { Instant } from '@academy/contract/fields';
import type { Generated } from 'kysely';

export interface ScheduleTables {
  events: Omit<ClubEvent, 'squadIds' | 'rsvps' | 'answersClosed'> & { updatedAt: Instant };
  /** Triggers keep the two times equal to the event's own. */
  eventSquads: { eventId: string; squadId: string; eventStartAt: Generated<Instant>; eventEndAt: Generated<Instant> };
  rsvps: Rsvp;
}
