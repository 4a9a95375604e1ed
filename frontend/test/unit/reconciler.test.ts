import type { Attendance, ReminderSources } from '@academy/contract/reminderPlan';
import { expect, test, vi } from 'vitest';
import { createReconciler, type Wording } from '../../src/reminders/reconciler';
import { memoryScheduler } from '../support/memoryScheduler';

const word: Wording = ({ firstName, title, venueName }) => ({
  title: `${firstName}: ${title}`,
  body: venueName,
  path: null,
});

function training(eventId: string, startAt: string, extra: Partial<Attendance> = {}): Attendance {
  const known = { kind: 'training', title: 'Training', venueName: 'Pitch 1', cancelled: false } as const;
  return {
    ...known,
    eventId,
    startAt,
    childId: 'maya',
    firstName: 'Maya',
    reminderLeadMin: null,
    answer: null,
    revision: 1,
    ...extra,
  };
}

const SUNDAY = training('a', '2027-10-24T09:00:00.000Z');
const NEXT_SUNDAY = training('b', '2027-10-31T10:00:00.000Z');
const EMEKA = { childId: 'emeka', firstName: 'Emeka' };

function setUp(phone = memoryScheduler('2027-10-20T09:00:00Z'), rearmOnStart = false) {
  const onError = vi.fn();
  const reconciler = createReconciler({
    scheduler: phone.scheduler,
    now: () => phone.device.now,
    rearmOnStart,
    onError,
  });
  const sync = (attendances: Attendance[], settings: Partial<ReminderSources> = {}) =>
    reconciler.sync({ remindersEnabled: true, reminderLeadMin: 120, attendances, ...settings }, word);
  return { ...phone, phone, reconciler, sync, onError, times: () => phone.held().map((held) => held.fireAt) };
}

test('training at 10:00 either side of the clock change is reminded at 07:00Z and 08:00Z', async () => {
  const { sync, times } = setUp();
  await sync([NEXT_SUNDAY, SUNDAY]);
  expect(times()).toEqual(['2027-10-24T07:00:00.000Z', '2027-10-31T08:00:00.000Z']);
});

test('six syncs at once schedule one reminder per child per event', async () => {
  const { sync, device } = setUp();
  await Promise.all(Array.from({ length: 6 }, () => sync([SUNDAY, NEXT_SUNDAY])));
  expect(device.calls).toEqual(['schedule a', 'schedule b']);
});

test('a sync touches only what changed', async () => {
  const { sync, device, held } = setUp();
  await sync([SUNDAY, NEXT_SUNDAY]);
  device.calls.length = 0;
  await sync([SUNDAY, { ...NEXT_SUNDAY, venueName: 'Sports hall' }]);
  expect(device.calls).toEqual(['cancel b', 'schedule b']);
  expect(held().map(({ notice }) => notice.body)).toEqual(['Pitch 1', 'Sports hall']);
});

test('ruling 16: a reminder that has fired does not fire again', async () => {
  const { sync, runUntil, device, onError } = setUp();
  await sync([SUNDAY]);
  runUntil('2027-10-24T07:01:00Z');
  await sync([SUNDAY]);
  runUntil('2027-10-25T00:00:00Z');
  expect(device.rung).toEqual(['Maya: Training']);
  expect(onError).not.toHaveBeenCalled();
});

test('a reminder whose time passes in mid-sync is skipped, and the rest are scheduled', async () => {
  const { sync, scheduler, device, times, onError } = setUp();
  scheduler.isAllowed = async () => {
    device.now = Date.parse('2027-10-24T07:00:00Z');
    return true;
  };
  await sync([SUNDAY, NEXT_SUNDAY]);
  expect(times()).toEqual(['2027-10-31T08:00:00.000Z']);
  expect(onError).not.toHaveBeenCalled();
});

test('a reminder that the phone refuses is reported, spares the rest and is tried again', async () => {
  const { sync, scheduler, held, onError } = setUp();
  vi.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Refused'));
  await sync([SUNDAY, NEXT_SUNDAY]);
  expect([held().length, onError.mock.calls.length]).toEqual([1, 1]);
  await sync([SUNDAY, NEXT_SUNDAY]);
  expect(held()).toHaveLength(2);
});

test('two children with 50 events each: the soonest 60 are held, and later ones follow', async () => {
  const { sync, held, runUntil } = setUp();
  const days = Array.from({ length: 50 }, (_, day) => new Date(Date.UTC(2027, 10, 1 + day, 10)).toISOString());
  const season = days.flatMap((startAt, day) => [training(`m${day}`, startAt), training(`e${day}`, startAt, EMEKA)]);
  await sync(season.reverse());
  expect([held().length, held().at(-1)?.eventId]).toEqual([60, 'm29']);
  runUntil('2027-11-05T12:00:00Z');
  await sync(season);
  expect([held().length, held().at(-1)?.eventId]).toEqual([60, 'm34']);
});

test('opening the app after three events have ended fires nothing', async () => {
  const { sync, device } = setUp(memoryScheduler('2027-11-09T09:00:00Z'), true);
  await sync([SUNDAY, NEXT_SUNDAY, training('c', '2027-11-07T10:00:00.000Z')]);
  expect(device.calls).toEqual([]);
});

test('a cold start on Android re-arms, once, the reminders that a force-stop disarmed', async () => {
  const before = setUp();
  await before.sync([SUNDAY]);
  before.device.armed.clear();
  before.device.calls.length = 0;

  const { sync, runUntil, device } = setUp(before.phone, true);
  await sync([SUNDAY]);
  await sync([SUNDAY]);
  runUntil('2027-10-24T07:00:00Z');
  expect([device.calls, device.rung]).toEqual([['schedule a'], ['Maya: Training']]);
});

test('a reminder that the phone is late with stays until its event starts or changes', async () => {
  for (const [time, event, count] of [
    ['2027-10-24T07:05:00Z', SUNDAY, 1],
    ['2027-10-24T07:05:00Z', { ...SUNDAY, venueName: 'Sports hall' }, 0],
    ['2027-10-24T09:00:00Z', SUNDAY, 0],
  ] as const) {
    const { sync, device, held } = setUp();
    await sync([SUNDAY]);
    device.now = Date.parse(time);
    await sync([event]);
    expect(held()).toHaveLength(count);
  }
});

test('ruling 15: of two siblings at one event, only the one who is going is named and reminded', async () => {
  const { sync, runUntil, device } = setUp();
  await sync([SUNDAY, { ...SUNDAY, ...EMEKA }]);
  await sync([
    { ...SUNDAY, answer: 'not_going' },
    { ...SUNDAY, ...EMEKA },
  ]);
  runUntil('2027-10-25T00:00:00Z');
  expect(device.rung).toEqual(['Emeka: Training']);
});

test('a synced phone stays silent for a cancelled training', async () => {
  const { sync, runUntil, device } = setUp();
  await sync([SUNDAY]);
  await sync([{ ...SUNDAY, cancelled: true }]);
  runUntil('2027-10-25T00:00:00Z');
  expect(device.rung).toEqual([]);
});

test('ruling 17: turning reminders off cancels them all', async () => {
  const { sync, held } = setUp();
  await sync([SUNDAY, NEXT_SUNDAY]);
  await sync([SUNDAY, NEXT_SUNDAY], { remindersEnabled: false });
  expect(held()).toEqual([]);
});

test('nothing is scheduled until permission is given', async () => {
  const { sync, device, held } = setUp();
  device.allowed = false;
  await sync([SUNDAY]);
  expect(held()).toEqual([]);
  device.allowed = true;
  await sync([SUNDAY]);
  expect(held()).toHaveLength(1);
});

test('A signs out in mid-sync and B signs in: none of A’s reminders is left', async () => {
  const { sync, reconciler, held } = setUp();
  const interrupted = sync([SUNDAY, NEXT_SUNDAY]);
  while (held().length === 0) await Promise.resolve();
  await Promise.all([interrupted, reconciler.clear()]);
  expect(held()).toEqual([]);
  await sync([{ ...SUNDAY, ...EMEKA }]);
  expect(held().map((reminder) => reminder.childId)).toEqual(['emeka']);
});
