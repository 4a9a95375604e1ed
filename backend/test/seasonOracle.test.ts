import { expect, test } from 'vitest';
import { judge } from '../../bench/season/oracle/judge';
import { Timeline } from '../../bench/season/timeline';

/** A day in November 2027, when club time is UTC, and a time: the 6th is a Saturday. */
const t = (dayAndTime) => Date.parse(`2027-11-0${dayAndTime.replace(' ', 'T')}Z`);
const FIRST = 'Maya · Match #1, Sat 14:00, Mill Lane';
const MOVED = 'Maya · Match #1, Sat 14:00, The Dome';
const MOVE = { venue: 'The Dome' };
const DUE = '6 12:00';

/** Judges one guardian whose child has one match, added and synced on the 1st, with its reminder at noon on the 6th. */
function verdictOn({ edits = {}, answers = {}, emails = {}, alerts = {}, rings = {}, outage, silence, lead = 120 }) {
  const child = { name: 'Maya', squad: 0 };
  const began = t('1 09:00');
  const details = new Timeline(began, { startAt: t('6 14:00'), venue: 'Mill Lane', leadMin: lead, cancelled: false });
  for (const [at, change] of Object.entries(edits)) details.set(t(at), { ...details.latest, ...change });
  const expected = new Timeline(began, true);
  for (const [at, going] of Object.entries(answers)) expected.set(t(at), going);
  const alarm = { phone: 'phone', signIn: 0, setFor: t('6 14:00') - lead * 60_000 };
  const timed = (texts) => Object.entries(texts).map(([at, text]) => ({ ...alarm, at: t(at), text }));
  const seen = {
    settings: new Timeline(began, { remindersEnabled: true, reminderLeadMin: 120 }),
    rings: timed(rings),
    alerts: timed(alerts),
    emails: timed(emails).map((email) => ({ ...email, text: `${email.text}\n\nFooter` })),
    silences: silence ? [{ ...alarm, text: FIRST, cause: silence, heardAt: began }] : [],
    syncs: [{ ...alarm, at: began, allowed: true }],
    signedOutAt: [],
  };
  const history = { occasion: { title: 'Match #1', kind: 'match' }, details, expected: new Map([[child, expected]]) };
  return judge({
    script: { to: t('9 00:00') },
    occasions: new Map([['Match #1', history]]),
    guardians: new Map([[{ email: 'pat', children: [child] }, seen]]),
    outages: outage ? [{ at: t(outage[0]), until: t(outage[1]) }] : [],
  });
}

const ringInOutage = { rings: { [DUE]: FIRST }, outage: ['6 11:00', '6 13:00'] };
const moved = { edits: { '5 10:00': MOVE } };
const slip = { edits: { '5 10:00': MOVE, '5 10:02': { venue: 'Mill Lane' } } };
const afterOutage = { emails: { '6 13:00': `Reminder: ${FIRST}` } };

test.each([
  ['wrongRing', 'a ring in an outage for an old change', { ...ringInOutage, edits: { '2 10:00': MOVE } }],
  ['wrongRingInOutage', 'one for a change just before it', { ...ringInOutage, edits: { '6 10:58': MOVE } }],
  ['wrongEmail', 'news after the start', { emails: { '6 14:02': `Changed: ${FIRST}` } }],
  ['wrongEmail', 'the right venue under Was', { emails: { '5 10:00': `Changed: ${MOVED}\nWas: Mill Lane` } }],
  ['newsUntold', 'a move before a kit note', { edits: { '5 10:00': MOVE, '5 10:01': { note: 'Coat' } } }],
  ['newsUntold', 'a move after Not going', { ...moved, answers: { '2 10:00': false } }],
  ['newsUntold', 'a move told after six minutes', { ...moved, emails: { '5 10:06:01': `Changed: ${MOVED}` } }],
  ['newsUntold', 'news of 20:54 at 07:00', { edits: { '5 20:54': MOVE }, emails: { '6 07:00': `Changed: ${MOVED}` } }],
  ['newsAfterNight', 'later news at 07:00', { edits: { '5 20:55': MOVE }, emails: { '6 07:00': `Changed: ${MOVED}` } }],
  ['undoneNews', 'a slip that nobody saw', slip],
  ['newsUntold', 'a slip that a phone showed', { ...slip, alerts: { '5 10:01': MOVED } }],
  ['stray', 'an email that names no child', { emails: { '5 10:00': 'New: Match #1, Sat 14:00, Mill Lane' } }],
  ['stray', 'a ring for another squad’s event', { rings: { [DUE]: FIRST.replace('#1', '#2') } }],
  ['inexactAlarm', 'an inexact alarm that rings', { silence: 'inexactAlarm', rings: { '6 12:40': FIRST } }],
  ['inexactTooLate', 'one after the start', { silence: 'inexactAlarm', lead: 30, rings: { '6 14:10': FIRST } }],
  ['missed', 'one that never rings', { silence: 'inexactAlarm' }],
  ['missed', 'news in place of the reminder', { emails: { [DUE]: `Changed: ${FIRST}` } }],
  ['missed', 'a late ring in an outage', { ...ringInOutage, rings: { '6 12:30': FIRST } }],
  ['missed', 'an outage after the server’s turn', { ...afterOutage, outage: ['6 12:00:30', '6 13:00'] }],
  ['outageTookTurn', 'one before its turn', { ...afterOutage, outage: ['6 12:00:05', '6 13:00'] }],
])('finds %s in %s', (finding, _case, story) => {
  expect(verdictOn(story).count(finding)).toBeGreaterThan(0);
});
