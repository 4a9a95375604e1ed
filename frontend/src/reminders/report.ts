import type { HeldReminder } from '@academy/contract/heldReminders';
import { planReminders, type ReminderSources } from '@academy/contract/reminderPlan';
import type { ScheduledReminder } from '../device/notificationTypes';
import { isSame, type Wording } from './reconciler';

/** What the device really lists, at the revision it was worded from. One that failed to update is left out. */
export function describeHeld(held: ScheduledReminder[], sources: ReminderSources, word: Wording): HeldReminder[] {
  const byId = new Map(held.map((reminder) => [reminder.localNotificationId, reminder]));
  return planReminders(sources, -Infinity)
    .filter((reminder) => isSame(byId.get(reminder.id), reminder, word(reminder)))
    .map(({ eventId, childId, revision, fireAt }) => ({ eventId, childId, revision, fireAt }));
}
