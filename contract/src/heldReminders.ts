import { array, object, type InferType } from 'yup';
import { instant, recordId, wholeNumber } from './fields';

/** No phone holds more: iOS keeps 64. */
const MAX_REPORTED = 64;

const heldReminder = object({
  eventId: recordId('Event'),
  childId: recordId('Child'),
  revision: wholeNumber('Revision', 1, 1_000_000),
  fireAt: instant('Reminder time'),
}).required();
export type HeldReminder = InferType<typeof heldReminder>;

export const heldReport = object({ reminders: array(heldReminder).label('Reminders').max(MAX_REPORTED).required() });
