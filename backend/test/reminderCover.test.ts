import { planReminders } from '@academy/contract/reminderPlan';
import { expect, test } from 'vitest';
import { reminderCoverJob } from '../src/reminders/cover';
import { peopledClub } from './support';

const START = '2027-10-24T09:00:00Z';
const FIRE = '2027-10-24T07:00:01Z';

function lasting(startAt) {
  return { startAt, endAt: new Date(Date.parse(startAt) + 3_600_000).toISOString(), venueName: 'Pitch 1' };
}

async function scene(now = '2027-10-20T09:00:00Z') {
  const cast = await peopledClub({ startAt: now });
  const { club, coach, parent, u10 } = cast;
  const jumpTo = (time) => club.advance(Date.parse(time) - club.ctx.now());
  return {
    ...cast,
    jumpTo,
    async addEvent(extra = {}) {
      const event = { kind: 'training', title: 'Training', venueAddress: '1 Mill Lane', squadIds: [u10.id] };
      return (await coach.post('/events', { ...event, ...lasting(START), ...extra })).body;
    },
    async sync(device = parent, cap = 60) {
      const reminders = planReminders((await device.get('/reminders/sources')).body, club.ctx.now())
        .slice(0, cap)
        .map(({ eventId, childId, revision, fireAt }) => ({ eventId, childId, revision, fireAt }));
      expect((await device.put('/reminders/held', { reminders })).status).toBe(204);
    },
    async mailAt(time, user = parent) {
      jumpTo(time);
      await club.runJobs();
      return club.emails.filter((email) => email.to === user.email && email.subject.startsWith('Reminder'));
    },
  };
}

test('an event is added and the app is never opened: the reminder arrives by email, once', async () => {
  const { addEvent, mailAt, otherParent } = await scene();
  await addEvent();
  expect(await mailAt('2027-10-24T06:59:30Z')).toEqual([]);
  const [email] = await mailAt(FIRE);
  expect(email.text).toContain('Maya · Training, Sun 24 Oct, 10:00, Pitch 1');
  expect(email.text).toContain('/settings');
  expect(await mailAt('2027-10-24T08:00:00Z')).toHaveLength(1);
  expect(await mailAt('2027-10-24T08:01:00Z', otherParent)).toEqual([]);
});

test('a phone that holds it stops the email for that guardian alone, even if it syncs just after ringing', async () => {
  const { club, addEvent, sync, mailAt, jumpTo, parent, squadParent } = await scene();
  await addEvent();
  await sync();
  jumpTo(FIRE);
  const { body } = await club.nobody.post('/auth/refresh', { refreshToken: parent.refreshToken });
  await sync(club.client(body.accessToken));
  expect(await mailAt('2027-10-24T07:00:10Z')).toEqual([]);
  expect(await mailAt('2027-10-24T07:00:20Z', squadParent)).toHaveLength(1);
});

test.each([
  ['the event changes', ({ coach }, event) => coach.patch(`/events/${event.id}`, { venueName: 'Pitch 2' })],
  ['the lead changes', ({ parent }) => parent.patch('/users/me', { reminderLeadMin: 240 })],
  ['permission is withdrawn', ({ parent }) => parent.put('/reminders/held', { reminders: [] })],
  [
    'its sign-in ends',
    ({ club, parent }) => club.ctx.db.deleteFrom('signIns').where('id', '=', parent.signInId).execute(),
  ],
])('a report no longer counts once %s', async (_name, change) => {
  const cast = await scene();
  const event = await cast.addEvent();
  await cast.sync();
  await change(cast, event);
  expect(await cast.mailAt(FIRE)).toHaveLength(1);
});

test.each([
  ['a browser', '2027-10-20T09:00:00Z', true],
  ['a phone silent for seven days', '2027-10-17T06:00:00Z', false],
])('%s holds nothing', async (_name, now, inBrowser) => {
  const { club, parent, addEvent, sync, mailAt } = await scene(now);
  await addEvent();
  await sync(await club.signIn(parent.id, { inBrowser }));
  expect(await mailAt(FIRE)).toHaveLength(1);
});

const setUser =
  (columns) =>
  ({ club, parent }) =>
    club.ctx.db.updateTable('users').set(columns).where('id', '=', parent.id).execute();

test.each([
  ['emails are off', ({ parent }) => parent.patch('/users/me', { reminderEmails: false })],
  ['reminders are off', ({ parent }) => parent.patch('/users/me', { remindersEnabled: false })],
  ['the address is unproven', setUser({ emailProvenAt: null })],
  ['the guardian is suspended', setUser({ status: 'suspended' })],
  ['the event is cancelled', ({ coach }, event) => coach.patch(`/events/${event.id}`, { status: 'cancelled' })],
])('nothing is emailed when %s', async (_name, change) => {
  const cast = await scene();
  await change(cast, await cast.addEvent());
  expect(await cast.mailAt(FIRE)).toEqual([]);
});

test('siblings, events and bookings due together are one email, less a sibling who is not going', async () => {
  const { club, admin, parent, u10, maya, addEvent, mailAt } = await scene();
  const leo = await club.addChild('Leo', u10, [parent]);
  const training = await addEvent();
  await addEvent({ title: 'Photos' });
  const session = await admin.post('/sessions', { title: 'One-to-one', capacity: 1, ...lasting(START) });
  await parent.post('/bookings', { sessionId: session.body.id, childId: maya.id });
  const rsvp = { id: 'rsvp', eventId: training.id, childId: leo.id, answer: 'not_going', updatedAt: club.inHours(0) };
  await club.ctx.db.insertInto('rsvps').values(rsvp).execute();
  const emails = await mailAt(FIRE);
  expect(emails).toHaveLength(1);
  const named = emails[0].text.match(/^\w+ · [\w-]+/gm).sort();
  expect(named).toEqual(['Leo · Photos', 'Maya · One-to-one', 'Maya · Photos', 'Maya · Training']);
});

test('the server covers what is past a phone’s cap', async () => {
  const { parent, addEvent, sync, mailAt } = await scene();
  await addEvent();
  await addEvent({ title: 'Match', ...lasting('2027-10-25T09:00:00Z') });
  await sync(parent, 1);
  expect(await mailAt(FIRE)).toEqual([]);
  expect((await mailAt('2027-10-25T07:00:01Z'))[0].subject).toContain('Match');
});

test('after an outage, two workers at once send one email', async () => {
  const { club, addEvent, jumpTo, mailAt } = await scene();
  await addEvent();
  jumpTo('2027-10-24T08:30:00Z');
  await Promise.all([reminderCoverJob.run(club.ctx), reminderCoverJob.run(club.ctx)]);
  expect(await mailAt('2027-10-24T08:31:00Z')).toHaveLength(1);
});

test.each([
  ['2027-10-24T09:00:20Z', 1],
  ['2027-10-24T09:01:01Z', 0],
])('a reminder for the start itself, looked at %s, makes %i emails', async (time, count) => {
  const { addEvent, mailAt } = await scene();
  await addEvent({ reminderLeadMin: 0 });
  expect(await mailAt(time)).toHaveLength(count);
});

test('an event made inside its lead time is not emailed, and the idle job writes nothing', async () => {
  const { club, addEvent, mailAt } = await scene('2027-10-24T07:00:05Z');
  await addEvent();
  expect(await mailAt('2027-10-24T07:01:00Z')).toEqual([]);
  const mark = await club.ctx.db.selectFrom('reminderCover').selectAll().executeTakeFirstOrThrow();
  expect(mark.settledUntil).toMatch(/^1970/);
});

test('a malformed report is refused', async () => {
  const { parent } = await scene();
  for (const reminders of [undefined, [null], [{ eventId: 'a', childId: 'b', revision: 1, fireAt: 'soon' }]]) {
    expect((await parent.put('/reminders/held', { reminders })).status).toBe(400);
  }
});

test('ruling 6: a reminder email that is still waiting is dropped for a guardian who is unlinked meanwhile', async () => {
  const { club, addEvent, jumpTo, mailAt, maya, squadParent } = await scene();
  await addEvent();
  jumpTo(FIRE);
  await reminderCoverJob.run(club.ctx);
  await club.ctx.db.deleteFrom('guardianships').where('childId', '=', maya.id).execute();
  expect(await mailAt('2027-10-24T07:00:20Z')).toEqual([]);
  expect(await mailAt('2027-10-24T07:00:30Z', squadParent)).toHaveLength(1);
});
