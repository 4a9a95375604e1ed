import { defineText } from '@/text/defineText';

export const { useText: usePhraseText } = defineText('phrases', {
  strengthsGroups: 'Phrases for a strength',
  focusAreasGroups: 'Phrases for a focus area',
  technical: 'Technical',
  physical: 'Physical',
  psychological: 'Psychological',
  social: 'Social',
  goalkeeping: 'Goalkeeping',
  add: 'Add “{{text}}”',
  tryAtHome: 'Try at home: {{idea}}',

  namesTeammate: 'It names a teammate ({{found}}). This note goes to one family only.',
  comparesOrLabels: '“{{found}}” may compare or label {{name}}. Try saying what you saw.',
  commentsOnBody: '“{{found}}” may read as a comment on {{name}}’s body.',
  tooLong: 'It has {{words}} words. About {{guide}} suits this age.',
  adviceOnly: 'You can still share it as it is.',
});
