import { array, object, type InferType } from 'yup';
import { instant, recordId, wholeNumber } from './fields';
import type { ReminderSources } from './reminderPlan';

/** No phone holds more: iOS keeps 64. */
const MAX_REPORTED = 64;

const heldReminder = object({
  eventId: recordId('Event'),
  childId: recordId('Child'),
  revision: wholeNumber('Revision', 1, 1_000_000),
  fireAt: instant('Reminder time'),
}).required();
export type HeldReminder = InferType<typeof heldReminder>;

export const heldReport = object({
  reminders: array(heldReminder).label('Reminders').max(MAX_REPORTED).required(),
  /**
   * The `changeMark` of the sources that this sync fetched. It confirms every change up to there, so that none is
   * emailed. A phone that may not notify leaves it out, since it has told nobody.
   */
  changeMark: wholeNumber('Change mark', 0, Number.MAX_SAFE_INTEGER).optional(),
});
export type HeldReport = InferType<typeof heldReport>;

/** The answer to `GET /reminders/sources`. */
export interface MarkedSources extends ReminderSources {
  changeMark: number;
}
