import { defineText } from '@/text/defineText';

export const { text: lockText, useText: useLockText } = defineText('lock', {
  toggle: 'Lock with Face ID or fingerprint',
  hint: 'Asked for each time you open the app.',
  prompt: 'Confirm it’s you',
  locked: 'The app is locked',
  unlock: 'Unlock',
  signOut: 'Sign out',
  signOutEffect: 'Signing out removes unsaved drafts and everything else saved on this device.',
});
