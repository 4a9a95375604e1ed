import { defineText } from '@/text/defineText';

export const { useText: useFirstStepsText } = defineText('firstSteps', {
  title: 'Get the club ready',
  progress: '{{done}} of {{count}} done',
  stepDone: '{{step}}, done',
  rules: 'Name a welfare contact',
  rulesHint: 'Check the club rules too. Members see both when they first sign in.',
  twoStep: 'Protect your account',
  twoStepHint: 'You can see every child, so turn on two-step sign-in.',
  children: 'Add the children',
  childrenHint: 'Import a spreadsheet. It makes the squads too, and emails nobody.',
  coaches: 'Give each squad a coach',
  coachesHint: 'Open a squad, then pick or invite its coach.',
  invitations: 'Invite the families',
  invitationsHint: 'Each guardian gets one email that says how to sign in.',
});
