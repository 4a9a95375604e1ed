import type { Instant } from '@academy/contract/fields';

export interface ReminderTables {
  /** What each phone last said that it will ring for. */
  heldReminders: { signInId: string; reminderId: string; revision: number; fireAt: Instant; reportedAt: Instant };
  /** One row. Every reminder up to this time has been left to a phone or emailed. */
  reminderCover: { settledUntil: Instant };
}
