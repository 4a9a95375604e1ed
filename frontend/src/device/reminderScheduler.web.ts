import { reminderId } from '@academy/contract/reminderPlan';
import { MINUTE_MS } from '@academy/contract/time';
import { notices } from './notices';
import type { ReminderScheduler, ScheduledReminder } from './notificationTypes';

/** One long timer would overflow after 24 days, and would stand still while the computer sleeps. */
const LONGEST_WAIT_MS = MINUTE_MS;
/** After a longer sleep the event may have moved or ended. */
const LATEST_MS = 30 * MINUTE_MS;

const held = new Map<string, ScheduledReminder>();
const shown = new Map<string, ScheduledReminder>();
let timer: ReturnType<typeof setTimeout> | undefined;

function wakeForNext(): void {
  clearTimeout(timer);
  if (held.size === 0) return;
  const waits = [...held.values()].map(({ fireAt }) => Date.parse(fireAt) - Date.now());
  timer = setTimeout(showDue, Math.min(LONGEST_WAIT_MS, ...waits));
}

function showDue(): void {
  for (const [id, reminder] of held) {
    const lateMs = Date.now() - Date.parse(reminder.fireAt);
    if (lateMs < 0) continue;
    held.delete(id);
    if (lateMs > LATEST_MS) continue;
    shown.set(id, reminder);
    void notices.show(id, reminder.notice);
  }
  wakeForNext();
}

/** A browser schedules nothing, so reminders are timers in the open tab. Its banner needs no permission. */
export const reminderScheduler: ReminderScheduler = {
  isAllowed: async () => true,
  async schedule(eventId, childId, fireAt, notice) {
    const id = reminderId(eventId, childId);
    held.set(id, { eventId, childId, localNotificationId: id, fireAt, notice });
    wakeForNext();
    return id;
  },
  async cancel(id) {
    held.delete(id);
    wakeForNext();
  },
  list: async () => [...held.values()],
  listShown: async () => [...shown.values()],
  async dismiss(id) {
    shown.delete(id);
    await notices.dismiss(id);
  },
};
