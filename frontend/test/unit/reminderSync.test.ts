import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startClub } from '../../../backend/test/support/club';
import { createReminderSync } from '../../src/reminders/createSync';
import { LONDON, SUNDAY } from '../support/attendances';
import { memoryScheduler } from '../support/memoryScheduler';

const START = '2027-10-20T09:00:00Z';
const DAY_MS = 86_400_000;
let club;
let cast;

beforeEach(async () => {
  club = await startClub({ startAt: START });
  cast = await club.cast();
});
afterEach(() => club.close());

async function addTraining(startAt = SUNDAY.startAt, squad = cast.u10) {
  const endAt = new Date(Date.parse(startAt) + 3_600_000).toISOString();
  const event = { kind: 'training', title: 'Training', venueName: 'Pitch 1', squadIds: [squad.id], startAt, endAt };
  return (await cast.admin.post('/events', event)).body;
}

/** The real sync on the parent's phone, against the real server. */
function setUp(extra = {}) {
  const phone = memoryScheduler(START);
  const stored = new Map();
  const reports = [];
  const bodyOf = ({ status, body }) => (status < 300 ? body : Promise.reject(new Error(String(status))));
  const api = {
    get: (url) => cast.parent.get(url).then(bodyOf),
    put: async (url, report) => void (await cast.parent.put(url, report).then(bodyOf), reports.push(report)),
  };
  const app = createReminderSync({
    platform: 'ios',
    scheduler: phone.scheduler,
    storage: { getItem: (key) => stored.get(key) ?? null, setItem: (key, value) => stored.set(key, value) },
    api,
    now: () => phone.device.now,
    zone: () => LONDON,
    onError: vi.fn(),
    ...extra,
  });
  return { ...phone, ...app, api, stored, reports };
}

async function emailsBy(time) {
  club.advance(Date.parse(time) - club.ctx.now());
  await club.runJobs();
  await club.runJobs();
  return club.emails.filter((email) => email.to === cast.parent.email).map((email) => email.subject);
}

test('six syncs start at once: one reminder per child per event, from one request', async () => {
  await addTraining();
  const { sync, api, device } = setUp();
  const get = vi.spyOn(api, 'get');
  await Promise.all(Array.from({ length: 6 }, sync));
  expect([device.calls.length, get.mock.calls.length]).toEqual([1, 1]);
});

test.each(['ios', 'android'])('on %s a sync with nothing changed schedules and cancels nothing', async (platform) => {
  await addTraining();
  const { sync, device } = setUp({ platform });
  await sync();
  expect(device.calls.splice(0)).toHaveLength(1);
  await sync();
  expect(device.calls).toEqual([]);
});

test('the schedule request fails: held reminders stay, and nothing is confirmed', async () => {
  await addTraining();
  const { sync, api, held, reports } = setUp();
  await sync();
  vi.spyOn(api, 'get').mockRejectedValue(new Error('500'));
  await sync();
  expect([held().length, reports.length]).toEqual([1, 1]);
});

test('what version 1.0 stored still sets reminders offline', async () => {
  const { sync, api, held, stored } = setUp();
  const { notes: _notes, rsvpDeadline: _deadline, ...old } = SUNDAY;
  const sources = { remindersEnabled: true, reminderLeadMin: 120, attendances: [old] };
  stored.set('reminder-sources', JSON.stringify({ sources, fetchedAt: 1 }));
  vi.spyOn(api, 'get').mockRejectedValue(new Error('Offline'));
  await sync();
  expect(held()).toMatchObject([{ notice: { title: 'Maya · Training, Sun 10:00, Pitch 1', asksAnswer: true } }]);
});

test('an event is added and the app is never opened: the reminder arrives by email', async () => {
  await addTraining();
  await setUp().sync();
  await addTraining('2027-10-25T17:00:00.000Z');
  expect(await emailsBy('2027-10-24T07:00:05Z')).toEqual([]);
  expect(await emailsBy('2027-10-25T15:00:05Z')).toEqual([expect.stringContaining('Maya · Training, Mon 18:00')]);
});

test('two children, 50 events each: the soonest 60 are reported, and the server covers the rest', async () => {
  await club.addChild('Emeka', cast.u10, [cast.parent]);
  const first = Date.parse(SUNDAY.startAt);
  for (let n = 0; n < 50; n++) await addTraining(new Date(first + (n * DAY_MS) / 12).toISOString());
  const { sync, reports } = setUp();
  await sync();
  expect(reports[0].reminders).toHaveLength(60);
  expect(await emailsBy('2027-10-26T17:00:05Z')).toEqual([]);
  expect(await emailsBy('2027-10-26T19:00:05Z')).toEqual([expect.stringContaining('Training, Tue 22:00')]);
});

test('a change is confirmed only once its alert has been shown and nothing stale is left', async () => {
  const event = await addTraining();
  const showAlerts = vi.fn(async () => true);
  const { sync, scheduler, device, reports } = setUp({ showAlerts });
  const confirms = async () => (await sync(), 'changeMark' in reports.at(-1));
  expect(await confirms()).toBe(true);

  await cast.admin.patch(`/events/${event.id}`, { status: 'cancelled' });
  vi.spyOn(scheduler, 'cancel').mockRejectedValueOnce(new Error('Refused'));
  expect(await confirms()).toBe(false);
  showAlerts.mockRejectedValueOnce(new Error('Offline'));
  expect(await confirms()).toBe(false);
  expect(await confirms()).toBe(true);
  device.allowed = false;
  expect(await confirms()).toBe(false);
});

test('an answer that arrives after signing out is neither stored nor scheduled', async () => {
  await addTraining();
  const { sync, clear, api, held, stored, reports } = setUp();
  const { get } = api;
  api.get = (url) => clear().then(() => get(url));
  await sync();
  expect([held(), [...stored], reports]).toEqual([[], [], []]);
});
