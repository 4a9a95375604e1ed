import { getPermissionsAsync, requestPermissionsAsync, type NotificationPermissionsStatus } from 'expo-notifications';
import { Linking } from 'react-native';
import { ensureChannel, readChannel, type ChannelId } from './notificationChannels';
import type { NotificationPermission, PermissionState } from './notificationTypes';

// From Android 13, `granted` can be true with notifications switched off, and `status` is "denied" before any prompt.
function toState({ granted, status, canAskAgain }: NotificationPermissionsStatus): PermissionState {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export const notificationPermission: NotificationPermission = {
  read: async () => toState(await getPermissionsAsync()),
  async request() {
    await ensureChannel('reminders');
    return toState(await requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),
};

export async function isChannelOpen(id: ChannelId): Promise<boolean> {
  return (await notificationPermission.read()) === 'granted' && (await readChannel(id)) !== 'blocked';
}
