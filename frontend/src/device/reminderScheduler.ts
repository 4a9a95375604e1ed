import { reminderId } from '@academy/contract/reminderPlan';
import * as Notifications from 'expo-notifications';
import { isChannelOpen } from './notificationPermission';
import type { ReminderScheduler } from './notificationTypes';
import { ensureAnswerButtons, ringAt, toReminder } from './reminderNotification';

export const reminderScheduler: ReminderScheduler = {
  isAllowed: () => isChannelOpen('reminders'),
  async schedule(eventId, childId, fireAt, { title, body, path, startAt, asksAnswer }) {
    return ringAt(reminderId(eventId, childId), new Date(fireAt), {
      title,
      body,
      // iOS reads a date trigger back as an interval, so the time is kept in the data too.
      data: { eventId, childId, fireAt, path, startAt },
      ...(asksAnswer && { categoryIdentifier: await ensureAnswerButtons() }),
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  list: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).flatMap((request) => toReminder(request) ?? []),
  listShown: async () =>
    (await Notifications.getPresentedNotificationsAsync()).flatMap(({ request }) => toReminder(request) ?? []),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
};
