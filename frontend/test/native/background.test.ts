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

test('a background run is recorded for the Reminders screen', async () => {
  const { lastBackgroundRun } = require('@/reminders/backgroundRuns');
  await signIn((await onServer('cast')).parent);
  const before = Date.now();
  expect(lastBackgroundRun()).toBeNull();
  await runTask();
  expect(lastBackgroundRun()).toBeGreaterThanOrEqual(before);
});
