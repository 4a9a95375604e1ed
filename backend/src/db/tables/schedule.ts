import type { ClubEvent, RsvpAnswer } from '@academy/contract/events';
import type { Instant } from '@academy/contract/fields';

export interface ScheduleTables {
  events: Omit<ClubEvent, 'squadIds' | 'rsvps' | 'answersClosed'> & { updatedAt: Instant };
  eventSquads: { eventId: string; squadId: string };
  rsvps: {
    id: string;
    eventId: string;
    childId: string;
    guardianId: string | null;
    answer: RsvpAnswer;
    updatedAt: Instant;
  };
}
