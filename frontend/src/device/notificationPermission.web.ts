import type { NotificationPermission, PermissionState } from './notificationTypes';

const isSupported = (): boolean => typeof Notification !== 'undefined';

function toState(answer: typeof Notification.permission): PermissionState {
  return answer === 'default' ? 'undetermined' : answer;
}

export const notificationPermission: NotificationPermission = {
  read: async () => (isSupported() ? toState(Notification.permission) : 'denied'),
  request: async () => (isSupported() ? toState(await Notification.requestPermission()) : 'denied'),
  openSettings: () => Promise.resolve(),
};
