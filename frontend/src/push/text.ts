import { defineText } from '@/text/defineText';

export const { useText: usePushText } = defineText('push', {
  title: 'Notifications',
  overline: 'The last 90 days',
  none: 'No notifications yet',
  noneHint: 'Reminders, posts, schedule changes, feedback and messages are listed here.',
  emailed: 'Emailed',
  dismiss: 'Dismiss',
});
