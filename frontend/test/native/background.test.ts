import { files } from './fakes/files';
import { actAs, clubWithTraining, onServer, phone, signIn } from './support';

function runTask() {
  require('@/shell/backgroundSync');
  const [[, task]] = require('expo-task-manager').defineTask.mock.calls;
  return task();
}

test('with no screen drawn, the background task tells of each missed push once and moves the reminders', async () => {
  const toldAtOnce = () => phone.calls.flatMap(({ content, trigger }) => (content && !trigger?.type ? content : []));
  const { parent, coach, event, reminderId } = await clubWithTraining({
    startAt: '2032-10-23T09:00:00Z',
    endAt: '2032-10-23T10:00:00Z',
    title: 'Training',
  });
  await signIn(parent);
  await runTask();
  expect(phone.pending.get(reminderId)).toMatchObject({
    content: { title: 'Maya · Training, Sat 10:00, Riverside Park', body: 'Shin pads' },
    trigger: { date: new Date('2032-10-23T07:00:00Z') },
  });

  await actAs(coach, 'patch', `/events/${event.id}`, { status: 'cancelled' });
  phone.setAirplaneMode(true);
  await runTask();
  expect([phone.pending.size, toldAtOnce()]).toEqual([1, []]);

  phone.setAirplaneMode(false);
  await runTask();
  await runTask();
  expect(phone.pending.size).toBe(0);
  expect(toldAtOnce()).toMatchObject([
    { title: expect.stringMatching(/cancelled/i), data: { path: `/events/${event.id}` } },
  ]);
});

test('the app reports what the phone holds, by revision, and none once it may not notify', async () => {
  const { parent, coach, event, maya, reminderAt } = await clubWithTraining();
  const held = { eventId: event.id, childId: maya.id, fireAt: new Date(reminderAt).toISOString() };
  await signIn(parent);
  await runTask();
  expect(await onServer('heldBy', parent.id)).toEqual([{ ...held, revision: 1 }]);

  await actAs(coach, 'patch', `/events/${event.id}`, { venueName: 'Sports hall' });
  await runTask();
  expect(await onServer('heldBy', parent.id)).toEqual([{ ...held, revision: 2 }]);

  phone.permission = 'switchedOff';
  await runTask();
  expect(await onServer('heldBy', parent.id)).toEqual([]);
});

test('a sync with nothing changed schedules and cancels nothing, with or without a kit note', async () => {
  await signIn((await clubWithTraining({ title: 'Training', notes: '' })).parent);
  await runTask();
  expect(phone.calls.splice(0)).toHaveLength(1);
  await runTask();
  expect([phone.pending.size, phone.calls]).toEqual([1, []]);
});

test('a reminder on display is cleared when its event moves', async () => {
  const { parent, coach, event, reminderId } = await clubWithTraining();
  await signIn(parent);
  await runTask();
  phone.ring(reminderId);
  await runTask();
  expect(phone.shown.has(reminderId)).toBe(true);
  await actAs(coach, 'patch', `/events/${event.id}`, { venueName: 'Sports hall' });
  await runTask();
  expect(phone.shown.has(reminderId)).toBe(false);
});

test('siblings who are promoted together each keep their alert', async () => {
  const { admin, parent, squadParent, maya, zoe, u10 } = await onServer('cast');
  const sibling = await onServer('addChild', 'Zara', u10, [parent]);
  const times = { startAt: '2032-10-23T09:00:00Z', endAt: '2032-10-23T10:00:00Z' };
  const session = await actAs(admin, 'post', '/sessions', { title: 'Camp', venueName: 'Dome', capacity: 1, ...times });
  await actAs(squadParent, 'post', '/bookings', { sessionId: session.id, childId: zoe.id });
  for (const { id } of [maya, sibling])
    await actAs(parent, 'post', '/bookings', { sessionId: session.id, childId: id });
  await signIn(parent);
  await runTask();
  await actAs(admin, 'patch', `/sessions/${session.id}`, { capacity: 3 });
  await runTask();
  const titles = [...phone.shown.values()].map(({ request }) => request.content.title);
  expect(titles.sort()).toEqual(['Maya has a place', 'Zara has a place']);
});

test('a change between signing in and the first sync is alerted', async () => {
  const { parent, coach, event } = await clubWithTraining();
  await signIn(parent);
  await actAs(coach, 'patch', `/events/${event.id}`, { status: 'cancelled' });
  await runTask();
  expect(phone.calls.map(({ content }) => content?.title)).toEqual([`Cancelled: ${event.title}`]);
});

test('a background run is recorded for the Reminders screen', async () => {
  const { lastBackgroundRun } = require('@/reminders/backgroundRuns');
  await signIn((await onServer('cast')).parent);
  const before = Date.now();
  expect(lastBackgroundRun()).toBeNull();
  await runTask();
  expect(lastBackgroundRun()).toBeGreaterThanOrEqual(before);
});

describe('with no screen drawn', () => {
  const SAVED_ANSWERS = 'REACT_QUERY_OFFLINE_CACHE';
  const storage = () => require('@/device/storage').storage;

  async function coachWithSavedAnswers() {
    const cast = await onServer('cast');
    await signIn(cast.coach);
    await runTask();
    storage().setItem(SAVED_ANSWERS, 'the squad’s notes');
    return cast;
  }

  test('a coach whose player has moved squad loses the saved answers', async () => {
    const { admin, maya, u14 } = await coachWithSavedAnswers();
    await actAs(admin, 'patch', `/children/${maya.id}`, { squadId: u14.id });
    await runTask();
    expect(storage().getItem(SAVED_ANSWERS)).toBeNull();
  });

  test('a coach who is made a parent loses the saved answers', async () => {
    await coachWithSavedAnswers();
    const { updateMe, useSession } = require('@/session/store');
    updateMe({ ...useSession.getState().me, role: 'parent', coachedSquadIds: [] });
    expect(storage().getItem(SAVED_ANSWERS)).toBeNull();
  });

  test('an ended sign-in takes the shared files with it', async () => {
    await coachWithSavedAnswers();
    files.set('file:///cache/Shared/Maya-season.pdf', 'private');
    require('@/device/credentials').credentials.write({ refreshToken: 'ended.token' });
    await runTask().catch(() => undefined);
    expect([storage().getItem('me'), files.size]).toEqual([null, 0]);
  });
});
