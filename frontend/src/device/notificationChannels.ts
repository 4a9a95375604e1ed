import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { defineText } from '@/text/defineText';

const { text: channelName } = defineText('channels', { reminders: 'Reminders', updates: 'Club updates' });

/** Android shows neither its permission prompt nor a notification until a channel exists. */
export async function ensureChannel(id: 'reminders' | 'updates'): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(id, { name: channelName(id), importance: AndroidImportance.HIGH });
}
