import { defineText } from '@/text/defineText';

export const { useText: useReachText } = defineText('reach', {
  eventHeading: 'Who knows',
  haveDetails_one: '{{informed}} of {{count}} family has the latest details',
  haveDetails_other: '{{informed}} of {{count}} families have the latest details',
  haveDetailsHint:
    'A family counts once the details have reached their phone or email, or they have answered since the last change.',
  guardianOf: 'Guardian of {{children}}',
  notYet: 'May not know yet',
  showAll: 'Show all {{count}}',
  messageTo: 'Message {{name}}',
  outOfReach: 'No phone or email reaches them. Tell them in person.',
  noGuardian: 'No guardian is linked',
  nobodyToMessage: 'No guardian can be messaged',

  title: 'Who we reach',
  reached_one: 'A phone or an email reaches {{informed}} of {{count}} family',
  reached_other: 'A phone or an email reaches {{informed}} of {{count}} families',
  unreached: 'Families that nothing reaches',
  allReached: 'Every family can be reached',
  allReachedHint:
    'A family appears here when none of its guardians has a phone that syncs or an address that we can email.',
  noFamilies: 'No families yet.',
  noFamiliesHint: 'Once children are added, this lists any family that would miss the club’s news.',
  not_invited: 'Has not been invited yet.',
  never_signed_in: 'Has never signed in. Check the address and invite them again.',
  suspended: 'Suspended, so nothing is sent.',
  address_unproven: 'Has yet to sign in with their new address.',
  emails_off: 'Turned emails off, and no phone has synced for a week.',
  address_refused: 'The mail server refuses their address.',
  linkGuardian: 'Link one so that they hear from the club.',

  working: 'Email is working',
  failing: 'Email is failing',
  not_set_up: 'Email is not set up',
  lastSent: 'The mail server last accepted an email at {{time}}.',
  nothingSent: 'No email has been sent yet.',
  notSetUpHint: 'Emails appear only on the server’s terminal. Ask whoever hosts the app to add a mail server.',
  not_set_upWarning:
    'Email is not set up, so invitations will not arrive. Ask whoever hosts the app to add a mail server.',
  failingWarning: 'Email is failing, so invitations will wait. Tell whoever hosts the app.',
  unreachable: 'The mail server has not answered since {{time}}.',
  sign_in_refused: 'The mail server has refused the club’s password since {{time}}.',
  rejected: 'The mail server has refused the club’s emails since {{time}}.',
  waiting_one: '{{count}} email will go when it is fixed.',
  waiting_other: '{{count}} emails will go when it is fixed.',
  tellHost: 'Tell whoever hosts the app.',
});
