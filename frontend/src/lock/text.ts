import { defineText } from '@/text/defineText';

export const { text: lockText, useText: useLockText } = defineText('lock', {
  toggle: 'Lock with Face ID or fingerprint',
  hint: 'Asked for each time you open the app.',
  prompt: 'Confirm it’s you',
  locked: 'The app is locked',
  lockedHint: 'Use Face ID, your fingerprint or your passcode. Your reminders still arrive.',
  unlock: 'Unlock',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out?',
});
