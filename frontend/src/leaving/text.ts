import { defineText } from '@/text/defineText';

export const { text: leavingText } = defineText('leaving', {
  question: 'Sign out?',
  signOut: 'Sign out',
  drafts_one: 'You have {{count}} unsaved feedback draft. Signing out deletes it.',
  drafts_other: 'You have {{count}} unsaved feedback drafts. Signing out deletes them.',
  unsent_one: 'You have {{count}} unsent message. Signing out deletes it.',
  unsent_other: 'You have {{count}} unsent messages. Signing out deletes them.',
  effect: 'Reminders and everything else saved on this device will be removed.',
});
