import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import i18next from 'i18next';
import { Platform } from 'react-native';

export type ChannelId = 'reminders' | 'updates';

/** Android shows neither its permission prompt nor a notification until a channel exists. */
export async function ensureChannel(id: ChannelId): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(id, {
    name: i18next.t(`reminders.channels.${id}`),
    importance: AndroidImportance.HIGH,
  });
}
