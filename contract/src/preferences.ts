import { object, type InferType } from 'yup';
import { flag, requiredText, wholeNumber } from './fields';

export const DEFAULT_LEAD_MIN = 120;
export const MAX_LEAD_MIN = 7 * 24 * 60;

export const reminderLead = wholeNumber('Reminder lead time', 0, MAX_LEAD_MIN);
export const displayName = requiredText('Name', 80);

export const preferencesChange = object({
  displayName: displayName.optional(),
  reminderLeadMin: reminderLead.optional(),
  remindersEnabled: flag('Reminders').optional(),
  reminderEmails: flag('Reminder emails').optional(),
  notifyPrefs: object({
    feed: flag('Feed alerts').optional(),
    events: flag('Event alerts').optional(),
    feedback: flag('Feedback alerts').optional(),
    messages: flag('Message alerts').optional(),
  })
    .label('Notifications')
    .optional()
    .default(undefined),
});
export type PreferencesChange = InferType<typeof preferencesChange>;
