import { defineText } from '@/text/defineText';

export const { useText: useFeedbackText } = defineText('feedback', {
  namesake: '{{name}} ({{guardian}})',

  reflectionName: 'Reflection',
  match_reviewName: 'Match review',
  one_to_oneName: '1-2-1 note',
  write: 'Write feedback',
  resume: 'Continue your unsaved note',

  feedback: 'Feedback',
  typeAndTitle: '{{type}} · {{title}}',
  eventLine: '{{title}} · {{date}}',
  strengths: 'Strengths',
  focusAreas: 'Focus areas',
  share: 'Share',
  shareWithFamily: 'Share with the family',
  shareTitle: 'Share with {{name}}’s family?',
  shareBody: 'They are told straight away. You can correct it afterwards, but it cannot go back to being a draft.',
  sharedToast: 'Shared with {{name}}’s family',
  alreadySharedToast: '{{name}}’s family already has this note',
  notSharedToast: 'Not shared: it was changed on another device. Choose the version to keep.',
  delete: 'Delete',
  deleteTitle: 'Delete this feedback?',
  deleteDraftBody: 'The draft cannot be brought back.',
  deleteSharedBody: 'The family loses it too, and its earlier versions go with it. This cannot be undone.',
});
