import type { Instant } from '@academy/contract/fields';

export interface ReminderTables {
  /** What each phone last said that it will ring for. */
  heldReminders: {
    signInId: string;
    eventId: string;
    childId: string;
    revision: number;
    fireAt: Instant;
    reportedAt: Instant;
    /** The `gistOf` what it says, or of the email that has since corrected it. Null when that is not known. */
    told: string | null;
  };
  /** One row. Every reminder up to this time has been left to a phone or emailed. */
  reminderCover: { settledUntil: Instant };
}
