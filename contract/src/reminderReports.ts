import { array, object, type InferType } from 'yup';
import { flag, instant, recordId, wholeNumber } from './fields';

/** iOS keeps 64 pending notifications and is not clear about which it drops. */
export const MAX_HELD_REMINDERS = 60;

/** The body of `PUT /reminders/held`, which a phone sends after each sync. */
export const heldReport = object({
  /** False when the phone has no permission to notify. It then holds nothing and confirms nothing. */
  canNotify: flag('Permission'),
  pushCursor: wholeNumber('Push cursor', 0, Number.MAX_SAFE_INTEGER),
  held: array(
    object({
      eventId: recordId('Event'),
      childId: recordId('Child'),
      revision: wholeNumber('Revision', 1, 1_000_000),
      fireAt: instant('Reminder time'),
    }).required(),
  )
    .label('Held reminders')
    .max(2 * MAX_HELD_REMINDERS)
    .required(),
});
export type HeldReport = InferType<typeof heldReport>;
