import { RawNode } from 'kysely';
import { expect, test } from 'vitest';
import { EMAIL_JOB } from '../src/outbox/emails';
import { findWrongReminders, lastCall } from '../src/reminders/corrections';
import { reminderCoverJob } from '../src/reminders/jobs';
import { emptyClub, peopledClub } from './support';
import { scratchFolder } from './support/operator';
import { FIRE, lasting, scene, START } from './support/reminderScene';

test('an event is added and the app is never opened: the reminder arrives by email, once', async () => {
  const { addEvent, remindersAt, otherParent } = await scene();
  await addEvent();
  expect(await remindersAt('2027-10-24T06:59:30Z')).toEqual([]);
  const [email] = await remindersAt(FIRE);
  expect(email.text).toContain('Maya · Training, Sun 10:00, Pitch 1');
  expect(email.text).toContain('/api/unsubscribe');
  expect(await remindersAt('2027-10-24T08:00:00Z')).toHaveLength(1);
  expect(await remindersAt('2027-10-24T08:01:00Z', otherParent)).toEqual([]);
});

test('a phone that holds it stops the email for that guardian alone, even if it syncs just after ringing', async () => {
  const { addEvent, sync, remindersAt, jumpTo, squadParent } = await scene();
  await addEvent();
  await sync();
  jumpTo(FIRE);
  await sync();
  expect(await remindersAt('2027-10-24T07:00:10Z')).toEqual([]);
  expect(await remindersAt('2027-10-24T07:00:20Z', squadParent)).toHaveLength(1);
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
  expect(await cast.remindersAt(FIRE)).toHaveLength(1);
});

test.each([
  ['a browser', '2027-10-20T09:00:00Z', true],
  ['a phone silent for seven days', '2027-10-17T06:00:00Z', false],
])('%s holds nothing', async (_name, now, inBrowser) => {
  const { club, parent, addEvent, sync, remindersAt } = await scene(now);
  await addEvent();
  await sync(await club.signIn(parent.id, { inBrowser }));
  expect(await remindersAt(FIRE)).toHaveLength(1);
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
  expect(await cast.remindersAt(FIRE)).toEqual([]);
});

test('siblings, events and bookings due together are one email, less a sibling who is not going', async () => {
  const { club, admin, parent, u10, maya, addEvent, remindersAt } = await scene();
  const leo = await club.addChild('Leo', u10, [parent]);
  const training = await addEvent();
  await addEvent({ title: 'Photos' });
  const session = await admin.post('/sessions', { title: 'One-to-one', capacity: 1, ...lasting(START) });
  await parent.post('/bookings', { sessionId: session.body.id, childId: maya.id });
  const rsvp = { id: 'rsvp', eventId: training.id, childId: leo.id, answer: 'not_going', updatedAt: club.inHours(0) };
  await club.ctx.db.insertInto('rsvps').values(rsvp).execute();
  const emails = await remindersAt(FIRE);
  expect(emails).toHaveLength(1);
  const named = emails[0].text.match(/\w+ · [\w-]+/g).sort();
  expect(named).toEqual(['Leo · Photos', 'Maya · One-to-one', 'Maya · Photos', 'Maya · Training']);
});

test('the server covers what is past a phone’s cap', async () => {
  const { parent, addEvent, sync, remindersAt } = await scene();
  await addEvent();
  await addEvent({ title: 'Match', ...lasting('2027-10-25T09:00:00Z') });
  await sync(parent, 1);
  expect(await remindersAt(FIRE)).toEqual([]);
  expect((await remindersAt('2027-10-25T07:00:01Z'))[0].subject).toContain('Match');
});

test('after an outage, two workers at once send one email', async () => {
  const { club, addEvent, jumpTo, remindersAt } = await scene();
  await addEvent();
  jumpTo('2027-10-24T08:30:00Z');
  await Promise.all([reminderCoverJob.run(club.ctx), reminderCoverJob.run(club.ctx)]);
  expect(await remindersAt('2027-10-24T08:31:00Z')).toHaveLength(1);
});

test.each([
  ['2027-10-24T09:00:20Z', 1],
  ['2027-10-24T09:01:01Z', 0],
])('a reminder for the start itself, looked at %s, makes %i emails', async (time, count) => {
  const { addEvent, remindersAt } = await scene();
  await addEvent({ reminderLeadMin: 0 });
  expect(await remindersAt(time)).toHaveLength(count);
});

test('an event made inside its lead time is announced, and gets no reminder', async () => {
  const { addEvent, mailAt } = await scene('2027-10-24T07:00:05Z');
  await addEvent();
  expect(await mailAt('2027-10-24T07:01:00Z')).toEqual([]);
  expect(await mailAt('2027-10-24T07:05:30Z')).toMatchObject([{ subject: expect.stringMatching(/^New: Maya/) }]);
});

test('an edit that lands before the job has caught up neither loses nor repeats the reminder', async () => {
  const { addEvent, edit, jumpTo, remindersAt } = await scene();
  const event = await addEvent();
  jumpTo('2027-10-24T07:20:00Z');
  await edit(event, { notes: 'Shin pads' });
  expect((await remindersAt('2027-10-24T07:20:10Z'))[0].text).toContain('Shin pads');
  await edit(event, { notes: 'And a coat' });
  expect(await remindersAt('2027-10-24T08:00:00Z')).toHaveLength(1);
});

test('a lead lengthened after its time has passed sends no late reminder', async () => {
  const { addEvent, as, parent, remindersAt } = await scene();
  await addEvent();
  await remindersAt('2027-10-24T06:00:00Z');
  await (await as(parent)).patch('/users/me', { reminderLeadMin: 240 });
  expect(await remindersAt(FIRE)).toEqual([]);
});

test('reminders are kept in the Notifications list, however they came, and alert no device again', async () => {
  const { addEvent, sync, remindersAt, as, parent, squadParent } = await scene();
  const event = await addEvent();
  await sync();
  await remindersAt(FIRE);
  for (const [user, sentBy] of [
    [parent, 'phone'],
    [squadParent, 'email'],
  ]) {
    const device = await as(user);
    const listed = [{ title: 'Reminder', sentBy, path: `/events/${event.id}` }];
    expect((await device.get('/pushes?alertsOnly=true')).body.items).toMatchObject(listed);
    expect((await device.get('/pushes?alertsOnly=true&after=0')).body.items).toEqual([]);
  }
});

test('a malformed report is refused', async () => {
  const { parent } = await scene();
  for (const reminders of [undefined, [null], [{ eventId: 'a', childId: 'b', revision: 1, fireAt: 'soon' }]]) {
    expect((await parent.put('/reminders/held', { reminders })).status).toBe(400);
  }
});

test('ruling 6: a reminder email that is still waiting is dropped for a guardian who is unlinked meanwhile', async () => {
  const { club, addEvent, jumpTo, remindersAt, maya, squadParent } = await scene();
  await addEvent();
  jumpTo(FIRE);
  await reminderCoverJob.run(club.ctx);
  await club.ctx.db.deleteFrom('guardianships').where('childId', '=', maya.id).execute();
  expect(await remindersAt('2027-10-24T07:00:20Z')).toEqual([]);
  expect(await remindersAt('2027-10-24T07:00:30Z', squadParent)).toHaveLength(1);
});

test('two servers, and a third after they stop, send each email once between them', async () => {
  const dataDir = scratchFolder();
  const { club, coach, u10, parent, squadParent } = await peopledClub({
    config: { dataDir },
    startAt: '2027-10-20T09:00:00Z',
  });
  const event = { kind: 'training', title: 'Training', venueAddress: '1 Mill Lane', squadIds: [u10.id] };
  await coach.post('/events', { ...event, ...lasting(START) });
  const start = () => emptyClub({ config: { dataDir, databaseUrl: club.ctx.config.databaseUrl }, startAt: FIRE });
  const servers = [await start(), await start()];
  const turn = (server) => server.server.jobs.runOnce([reminderCoverJob.name, EMAIL_JOB]);
  // Two SQLite connections in one thread would block each other, so there they take turns.
  if (club.ctx.config.databaseUrl) await Promise.all(servers.map(turn));
  else for (const server of servers) await reminderCoverJob.run(server.ctx);
  servers.push(await start());
  for (const server of servers.toReversed()) await turn(server);
  const addresses = servers.flatMap((server) => server.emails.map((email) => email.to));
  expect(addresses.sort()).toEqual([parent.email, squadParent.email].sort());
});

test.skipIf(process.env.TEST_DATABASE_URL)(
  'each turn reads only the held reminders that are about to ring',
  async () => {
    const { ctx } = await emptyClub();
    const db = ctx.db.withPlugin({
      transformQuery: ({ node }) => RawNode.create(['explain query plan ', ''], [node]),
      transformResult: async ({ result }) => ({ rows: result.rows.map((row) => ({ ...row, id: 'edited' })) }),
    });
    const steps = (await findWrongReminders({ ...ctx, db }, START, lastCall(ctx)))
      .map((step) => step.detail)
      .join('\n');
    expect(steps).toMatch(/heldReminders_fireAt[^]*heldReminders_signInId/);
    expect(steps).not.toMatch(/SCAN (?!h$|json_each)/m);
  },
);
