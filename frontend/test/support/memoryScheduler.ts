import { reminderId } from '@academy/contract/reminderPlan';
import type { ReminderScheduler, ScheduledReminder } from '../../src/device/notificationTypes';

/** A `ReminderScheduler` with a clock of its own. Like iOS, it refuses a time in the past. */
export function memoryScheduler(startAt: string) {
  const held = new Map<string, ScheduledReminder>();
  const shown = new Map<string, ScheduledReminder>();
  const device = {
    now: Date.parse(startAt),
    allowed: true,
    armed: new Set<string>(),
    calls: [] as string[],
    rung: [] as string[],
  };
  const scheduler: ReminderScheduler = {
    isAllowed: async () => device.allowed,
    async schedule(eventId, childId, fireAt, notice) {
      if (Date.parse(fireAt) <= device.now) throw new Error('The time is in the past.');
      const id = reminderId(eventId, childId);
      device.calls.push(`schedule ${eventId}`);
      device.armed.add(id);
      held.set(id, { eventId, childId, localNotificationId: id, fireAt, notice });
      return id;
    },
    async cancel(id) {
      device.calls.push(`cancel ${held.get(id)?.eventId}`);
      held.delete(id);
    },
    list: async () => [...held.values()],
    listShown: async () => [...shown.values()],
    dismiss: async (id) => void shown.delete(id),
  };
  function runUntil(time: string): void {
    device.now = Date.parse(time);
    for (const [id, reminder] of held) {
      if (Date.parse(reminder.fireAt) > device.now || !device.armed.has(id)) continue;
      held.delete(id);
      shown.set(id, reminder);
      device.rung.push(reminder.notice.title);
    }
  }
  return { scheduler, device, runUntil, held: () => [...held.values()], shown: () => [...shown.values()] };
}
