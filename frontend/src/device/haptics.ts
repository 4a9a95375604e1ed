import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function tick(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
