import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { createListeners } from './listeners';
import { ensureChannel } from './notificationChannels';
import { notificationPermission } from './notificationPermission';
import type { Notice, Notices } from './notificationTypes';

// Without a handler, a reminder that comes due while the app is open shows nothing.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const inApp = createListeners<Notice>();

export const notices: Notices = {
  async show(identifier, notice) {
    if (AppState.currentState !== 'background' && inApp.tell(notice)) return;
    if ((await notificationPermission.read()) !== 'granted') return;
    await ensureChannel('updates');
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title: notice.title, body: notice.body, sound: true, data: { path: notice.path } },
      trigger: Platform.OS === 'android' ? { channelId: 'updates' } : null,
    });
  },
  async dismissAll() {
    const shown = await Notifications.getPresentedNotificationsAsync();
    await Promise.all(shown.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)));
  },
  onInApp: inApp.add,
  onOpen(handler) {
    function open(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      // Or the next sign-in would open it again.
      Notifications.clearLastNotificationResponse();
      handler(path);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
