import { defineText } from '@/text/defineText';

export const { useText: useReminderText, text: reminderText } = defineText('reminders', {
  title: 'Reminders',
  overline: 'On this device',
  noticeTitle: '{{child}}: {{event}}',
  noticeBody: '{{time}} at {{venue}}',
  comesAt: 'Reminder {{time}}',
  off: 'No reminder: reminders are off in Settings',
  notAllowed: 'No reminder: notifications are off on this device',
  cancelled: 'No reminder: cancelled',
  not_going: 'No reminder: not going',
  passed: 'The reminder time has passed',
  permissionOff: 'Reminders are off — enable in Settings',
  allowInBrowser: 'Allow notifications in this browser’s site settings, beside the address bar.',
  browserLimit: 'In a browser, reminders come only while the app is open in a tab.',
  exactAlarms: 'Android can ring up to an hour late unless you allow “Alarms & reminders” for this app.',
  openExactAlarms: 'Open Alarms & reminders',
  capped: 'These are the next {{count}}. Later ones are added as you use the app.',
  none: 'No reminders coming up',
  noneHint: 'Each session and confirmed booking gets one, unless you answer Not going.',
  switchedOff: 'Reminders are switched off',
  switchedOffHint: 'Switch them on in Settings.',
});
