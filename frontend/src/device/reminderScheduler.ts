import { reminderId } from '@academy/contract/reminderPlan';
import * as Notifications from 'expo-notifications';
import { ensureChannel } from './notificationChannels';
import { notificationPermission } from './notificationPermission';
import type { ReminderScheduler, ScheduledReminder } from './notificationTypes';

function toReminder({ identifier, content }: Notifications.NotificationRequest): ScheduledReminder[] {
  const { eventId, childId, fireAt, path } = content.data ?? {};
  if (typeof eventId !== 'string' || typeof childId !== 'string' || typeof fireAt !== 'string') return [];
  const notice = { title: content.title ?? '', body: content.body ?? '', path: typeof path === 'string' ? path : null };
  return [{ eventId, childId, localNotificationId: identifier, fireAt, notice }];
}

export const reminderScheduler: ReminderScheduler = {
  isAllowed: async () => (await notificationPermission.read()) === 'granted',
  async schedule(eventId, childId, fireAt, { title, body, path }) {
    await ensureChannel('reminders');
    return Notifications.scheduleNotificationAsync({
      identifier: reminderId(eventId, childId),
      // iOS reads a date trigger back as an interval, so the time is kept in the data too.
      content: { title, body, sound: true, data: { eventId, childId, fireAt, path } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(fireAt),
        channelId: 'reminders',
      },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  list: async () => (await Notifications.getAllScheduledNotificationsAsync()).flatMap(toReminder),
};
