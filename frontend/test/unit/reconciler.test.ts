import type { Attendance, ReminderSources } from '@academy/contract/reminderPlan';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createReconciler } from '../../src/reminders/reconciler';
import { EMEKA, LONDON, NEXT_SUNDAY, SUNDAY, training } from '../support/attendances';
import { memoryScheduler } from '../support/memoryScheduler';

function setUp(phone = memoryScheduler('2027-10-20T09:00:00Z'), rearmOnStart = false) {
  const onError = vi.fn();
  const reconciler = createReconciler({
    scheduler: phone.scheduler,
    now: () => phone.device.now,
    rearmOnStart,
    onError,
  });
  const sync = (attendances: Attendance[], settings: Partial<ReminderSources> = {}) =>
    reconciler.sync({ remindersEnabled: true, reminderLeadMin: 120, attendances, ...settings }, LONDON);
  return { ...phone, phone, reconciler, sync, onError, times: () => phone.held().map((held) => held.fireAt) };
}

test.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'training at 10:00 either side of the clock change is reminded at 07:00Z and 08:00Z on a phone in %s with no Intl zones',
  async (deviceZone) => {
    vi.stubEnv('TZ', deviceZone);
    vi.stubGlobal('Intl', undefined);
    const locale = ['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map((name) =>
      vi.spyOn(Date.prototype, name).mockReturnValue('no zone data'),
    );
    onTestFinished(() => {
      vi.unstubAllEnvs().unstubAllGlobals();
      for (const spy of locale) spy.mockRestore();
    });
    const { sync, times, held } = setUp();
    await sync([NEXT_SUNDAY, SUNDAY]);
    expect(times()).toEqual(['2027-10-24T07:00:00.000Z', '2027-10-31T08:00:00.000Z']);
    expect(held().map(({ notice }) => notice.title)).toEqual(Array(2).fill('Maya · Training, Sun 10:00, Pitch 1'));
  },
);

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
  expect(held().map(({ notice }) => notice.title.split(', ').at(-1))).toEqual(['Pitch 1', 'Sports hall']);
});

test('a reminder that has fired does not fire again', async () => {
  const { sync, runUntil, device, onError } = setUp();
  await sync([SUNDAY]);
  runUntil('2027-10-24T07:01:00Z');
  await sync([SUNDAY]);
  runUntil('2027-10-25T00:00:00Z');
  expect(device.rung).toEqual(['Maya · Training, Sun 10:00, Pitch 1']);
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
  expect([device.calls, device.rung]).toEqual([['schedule a'], ['Maya · Training, Sun 10:00, Pitch 1']]);
});

test('a reminder that the phone is late with stays until its event starts or moves', async () => {
  for (const [time, event, count] of [
    ['2027-10-24T07:05:00Z', SUNDAY, 1],
    ['2027-10-24T07:05:00Z', { ...SUNDAY, notes: 'Bring a coat' }, 1],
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

test('of two siblings at one event, only the one who is going is named and reminded', async () => {
  const { sync, runUntil, device } = setUp();
  await sync([SUNDAY, { ...SUNDAY, ...EMEKA }]);
  await sync([
    { ...SUNDAY, answer: 'not_going' },
    { ...SUNDAY, ...EMEKA },
  ]);
  runUntil('2027-10-25T00:00:00Z');
  expect(device.rung).toEqual(['Emeka · Training, Sun 10:00, Pitch 1']);
});

test('an 18:00 training is cancelled at noon: a synced phone stays silent at 16:00', async () => {
  const { sync, runUntil, device, times } = setUp();
  const evening = training('a', '2027-10-24T17:00:00.000Z');
  await sync([evening]);
  expect(times()).toEqual(['2027-10-24T15:00:00.000Z']);
  runUntil('2027-10-24T11:00:00Z');
  await sync([{ ...evening, cancelled: true }]);
  runUntil('2027-10-25T00:00:00Z');
  expect(device.rung).toEqual([]);
});

test('turning reminders off cancels them all', async () => {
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

test.each([
  ['stays while it is right', '07:05', [SUNDAY], 1],
  ['stays after an answer of Going', '07:05', [{ ...SUNDAY, answer: 'going' }], 1],
  ['stays once its event has begun', '09:10', [], 1],
  ['goes an hour into its event', '10:01', [], 0],
  ['goes when its event is cancelled', '07:05', [{ ...SUNDAY, cancelled: true }], 0],
  ['goes when the venue changes', '07:05', [{ ...SUNDAY, venueName: 'Sports hall' }], 0],
  ['goes when the event moves by exactly a week', '07:05', [{ ...SUNDAY, startAt: NEXT_SUNDAY.startAt }], 0],
  ['goes after an answer of Not going', '07:05', [{ ...SUNDAY, answer: 'not_going' }], 0],
  ['goes when the child has left the squad', '07:05', [], 0],
])('a reminder on display %s', async (_title, time, attendances, count) => {
  const { sync, runUntil, shown } = setUp();
  await sync([SUNDAY]);
  runUntil(`2027-10-24T${time}:00Z`);
  await sync(attendances);
  expect(shown()).toHaveLength(count);
});

test('a reminder asks for an answer only if answers are open when it rings', async () => {
  const { sync, held } = setUp();
  const asks = async (extra) => {
    await sync([{ ...SUNDAY, ...extra }]);
    return held()[0].notice.asksAnswer;
  };
  expect(await asks({})).toBe(true);
  expect(await asks({ rsvpDeadline: '2027-10-24T07:00:00.000Z' })).toBe(false);
  expect(await asks({ rsvpDeadline: '2027-10-24T08:00:00.000Z' })).toBe(true);
  expect(await asks({ reminderLeadMin: 0 })).toBe(false);
  expect(await asks({ kind: 'booking' })).toBe(false);
});
