import { accessRows } from './access';
import { clubLifeRows } from './clubLife';
import { coachingRows } from './coaching';
import { hostingRows } from './hosting';
import { playerStoryRows } from './playerStory';
import { remindersRows } from './reminders';

export const ROWS = [
  ...hostingRows,
  ...accessRows,
  ...clubLifeRows,
  ...remindersRows,
  ...coachingRows,
  ...playerStoryRows,
];
