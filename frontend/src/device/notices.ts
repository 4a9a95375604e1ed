import { RSVP_ANSWERS } from '@academy/contract/events';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { reportCrash } from './crashReports';
import { createListeners } from './listeners';
import { ensureChannel } from './notificationChannels';
import { isChannelOpen } from './notificationPermission';
import { isAboutSession, type Notice, type Notices, type Opening } from './notificationTypes';
import { toReminder } from './reminderNotification';
import { storage } from './storage';

// Without a handler, a reminder that comes due while the app is open shows nothing.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const alerts = !request.content.data?.isCopy;
    return { shouldShowBanner: alerts, shouldShowList: true, shouldPlaySound: alerts, shouldSetBadge: false };
  },
});

const HEARD_KEY = 'heard-taps';
const REMEMBERED_TAPS = 50;

const inApp = createListeners<Notice>();

/** Android replays the tap that launched its process whenever the app restarts in it, which would repeat an old answer. */
function isFirstHearing({ notification, actionIdentifier }: Notifications.NotificationResponse): boolean {
  const tap = [notification.request.identifier, notification.date, actionIdentifier].join(' ');
  const heard = JSON.parse(storage.getItem(HEARD_KEY) ?? '[]') as string[];
  if (heard.includes(tap)) return false;
  storage.setItem(HEARD_KEY, JSON.stringify([...heard, tap].slice(-REMEMBERED_TAPS)));
  return true;
}

function toOpening({ notification, actionIdentifier }: Notifications.NotificationResponse): Opening | null {
  const path = notification.request.content.data?.path;
  if (typeof path !== 'string') return null;
  const reminder = toReminder(notification.request);
  const answer = RSVP_ANSWERS.find((one) => one === actionIdentifier);
  if (!reminder || !answer) return { path };
  return { path, choice: { eventId: reminder.eventId, childId: reminder.childId, answer } };
}

export const notices: Notices = {
  async show(identifier, notice) {
    const isCopy = AppState.currentState !== 'background' && inApp.tell(notice);
    // A banner can pass unseen, or be lost behind the app lock.
    if (isCopy && !isAboutSession(notice)) return;
    if (!(await isChannelOpen('updates'))) return;
    await ensureChannel('updates');
    const { title, body, path } = notice;
    await Notifications.scheduleNotificationAsync({
      identifier,
      // iOS keeps the data as a property list, which has no null.
      content: { title, body, sound: true, data: { isCopy, ...(path && { path }) } },
      trigger: Platform.OS === 'android' ? { channelId: 'updates' } : null,
    });
  },
  canAlert: async () => AppState.currentState === 'active' || isChannelOpen('updates'),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  async dismissAll() {
    // A tap that is waiting behind the app lock must not be heard by the next sign-in.
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },
  onInApp: inApp.add,
  onOpen(handler) {
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const opening = toOpening(response);
      if (!opening || !isFirstHearing(response)) return;
      // Android leaves a notification on display when one of its buttons is pressed.
      if (opening.choice) notices.dismiss(response.notification.request.identifier).catch(reportCrash);
      handler(opening);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
