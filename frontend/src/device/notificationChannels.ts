import { AndroidImportance, getNotificationChannelAsync, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { defineText } from '@/text/defineText';

const { text: channelName } = defineText('channels', { reminders: 'Reminders', updates: 'Club updates' });

export type ChannelId = 'reminders' | 'updates';

/** Android shows neither its permission prompt nor a notification until a channel exists. */
export async function ensureChannel(id: ChannelId): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(id, { name: channelName(id), importance: AndroidImportance.HIGH });
}

/** An Android user can block or silence one channel, and the permission still reads as granted. */
export async function readChannel(id: ChannelId): Promise<'loud' | 'silent' | 'blocked'> {
  const channel = Platform.OS === 'android' ? await getNotificationChannelAsync(id) : null;
  if (!channel) return 'loud';
  if (channel.importance === AndroidImportance.NONE) return 'blocked';
  return channel.importance < AndroidImportance.DEFAULT || channel.sound === null ? 'silent' : 'loud';
}
