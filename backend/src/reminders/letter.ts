import { showClubTime } from '@academy/contract/clubTime';
import type { PlannedReminder } from '@academy/contract/reminderPlan';
import type { ClubZone } from '@academy/contract/time';
import type { Letter } from '../outbox/emails';

export function reminderLetter(reminders: PlannedReminder[], zone: ClubZone, site: string): Letter {
  const headline = ({ firstName, title, startAt }: PlannedReminder): string =>
    `${firstName} · ${title}, ${showClubTime(startAt, zone, 'dayTime')}`;
  const entries = reminders.map((reminder) => {
    const path = reminder.kind === 'booking' ? '/bookings' : `/events/${reminder.eventId}`;
    return `${headline(reminder)}, ${reminder.venueName}\n${site}${path}`;
  });
  const [first] = reminders.map(headline);
  const footer = `We email a reminder when no phone of yours is known to hold it.\nTurn these emails off: ${site}/settings`;
  return {
    subject: `Reminder: ${first}${reminders.length > 1 ? ` and ${reminders.length - 1} more` : ''}`,
    text: `${[...entries, footer].join('\n\n')}\n`,
  };
}
