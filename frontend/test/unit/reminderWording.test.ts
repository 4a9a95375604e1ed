import { planReminders } from '@academy/contract/reminderPlan';
import { wordReminder } from '@academy/contract/reminderWording';
import { expect, test } from 'vitest';
import { LONDON, training } from '../support/attendances';

function word(extra) {
  const attendances = [training('a', '2027-10-23T09:00:00.000Z', { venueName: 'Riverside Park', ...extra })];
  return wordReminder(planReminders({ remindersEnabled: true, reminderLeadMin: 120, attendances }, 0)[0], LONDON);
}

test('a reminder names the child, the event, the club’s time and the venue, with the kit note', () => {
  expect(word({ notes: ' Shin pads\n\nand water ' })).toMatchObject({
    title: 'Maya · Training, Sat 10:00, Riverside Park',
    body: 'Shin pads and water',
    path: '/events/a',
  });
});

test('a long name does not push the time and venue off the lock screen', () => {
  expect(word({ title: 'League match v Hillside Rovers', notes: 'Away kit' })).toMatchObject({
    headline: 'Maya · League match v Hillside Rovers, Sat 10:00, Riverside Park',
    title: 'Maya · League match v Hillside Rovers',
    body: 'Sat 10:00, Riverside Park\nAway kit',
  });
});

test('a reminder that comes a week ahead gives the date', () => {
  expect(word({ reminderLeadMin: 7 * 24 * 60 }).headline).toBe('Maya · Training, Sat 23 Oct, 10:00, Riverside Park');
});

test('a long kit note is cut between characters', () => {
  expect(word({ notes: '🥅'.repeat(500) }).kitNote).toBe(`${'🥅'.repeat(239)}…`);
});
