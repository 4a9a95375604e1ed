import type { Attendance } from '@academy/contract/reminderPlan';
import { describeZone } from '../../../backend/src/club/zones';

export const LONDON = describeZone('Europe/London', Date.parse('2027-10-01T00:00:00Z'));

export function training(eventId: string, startAt: string, extra: Partial<Attendance> = {}): Attendance {
  const event = { kind: 'training', title: 'Training', venueName: 'Pitch 1', notes: '', cancelled: false } as const;
  const child = { childId: 'maya', firstName: 'Maya', answer: null };
  return { ...event, ...child, eventId, startAt, rsvpDeadline: null, reminderLeadMin: null, revision: 1, ...extra };
}

export const SUNDAY = training('a', '2027-10-24T09:00:00.000Z');
export const NEXT_SUNDAY = training('b', '2027-10-31T10:00:00.000Z');
export const EMEKA = { childId: 'emeka', firstName: 'Emeka' };
