import { accessRows } from './access';
import { clubLifeRows } from './clubLife';
import { coachingRows } from './coaching';
import { hostingRows } from './hosting';
import { playerStoryRows } from './playerStory';
import { remindersRows } from './reminders';

export const AREAS = {
  hosting: hostingRows,
  access: accessRows,
  clubLife: clubLifeRows,
  reminders: remindersRows,
  coaching: coachingRows,
  playerStory: playerStoryRows,
};

export const ROWS = Object.values(AREAS).flat();
