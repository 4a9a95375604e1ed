import { RSVP_ANSWERS } from '@academy/contract/events';
import * as Notifications from 'expo-notifications';
import { defineText } from '@/text/defineText';
import { ensureChannel } from './notificationChannels';
import type { ScheduledReminder } from './notificationTypes';

const { text: buttonTitle } = defineText('reminderButtons', { going: 'Going', not_going: 'Not going' });

const ANSWER_CATEGORY = 'answer';

/** Answers with the category that gives a notification its Going and Not going buttons. */
export async function ensureAnswerButtons(): Promise<string> {
  // An app that has been killed hears a button only if the button opens it.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(
    ANSWER_CATEGORY,
    RSVP_ANSWERS.map((identifier) => ({ identifier, buttonTitle: buttonTitle(identifier), options })),
  );
  return ANSWER_CATEGORY;
}

export async function ringAt(
  identifier: string,
  date: Date,
  content: Notifications.NotificationContentInput,
): Promise<string> {
  await ensureChannel('reminders');
  return Notifications.scheduleNotificationAsync({
    identifier,
    content: { ...content, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: 'reminders' },
  });
}

/** Null for any other notification of ours. */
export function toReminder({ identifier, content }: Notifications.NotificationRequest): ScheduledReminder | null {
  const { eventId, childId, fireAt, path, startAt } = content.data ?? {};
  if (typeof eventId !== 'string' || typeof childId !== 'string' || typeof fireAt !== 'string') return null;
  const notice = {
    // iOS reads empty text back as null.
    title: content.title ?? '',
    body: content.body ?? '',
    path: typeof path === 'string' ? path : null,
    startAt: typeof startAt === 'string' ? startAt : fireAt,
    asksAnswer: content.categoryIdentifier === ANSWER_CATEGORY,
  };
  return { eventId, childId, localNotificationId: identifier, fireAt, notice };
}
