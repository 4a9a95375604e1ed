import { getPermissionsAsync, requestPermissionsAsync, type NotificationPermissionsStatus } from 'expo-notifications';
import { Linking } from 'react-native';
import { ensureChannel } from './notificationChannels';
import type { NotificationPermission, PermissionState } from './notificationTypes';

function toState({ granted, status }: NotificationPermissionsStatus): PermissionState {
  if (granted) return 'granted';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

export const notificationPermission: NotificationPermission = {
  read: async () => toState(await getPermissionsAsync()),
  async request() {
    await ensureChannel('reminders');
    return toState(await requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),
};
