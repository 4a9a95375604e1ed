import { readdirSync, readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../bench/season/calendar';
import { judge, withoutEmail } from '../../bench/season/oracle/judge';
import { playSeason } from '../../bench/season/play';
import { Clock } from '../../bench/season/stage/clock';
import { NotificationCentre } from '../../bench/season/stage/notificationCentre';
import { seeded } from '../../bench/season/world/random';

const AUTUMN = { seed: 1, families: 20, weeks: 2, firstDay: '2027-10-25', badLuck: 10 };
const SPRING = { seed: 1, families: 8, weeks: 1, firstDay: '2028-03-20', badLuck: 3 };

describe('a fortnight of bad luck as the clocks go back', () => {
  let diary;
  beforeAll(async () => void (diary = await playSeason(AUTUMN)), 180_000);

  const doctored = (change) => {
    const guardians = [...diary.guardians].map(([guardian, seen]) => [guardian, { ...seen, ...change(seen) }]);
    return judge({ ...diary, guardians: new Map(guardians) });
  };

  test('keeps every promise', () => {
    expect(judge(diary).failures).toEqual([]);
  });

  test('meets each kind of trouble', () => {
    const club = ['edit', 'cancel', 'answer', 'book', 'giveUp', 'settings', 'serverOutage', 'mailOutage'];
    const phones = ['goOffline', 'switchOff', 'forceStop', 'uninstall', 'signOut', 'refuse', 'travel', 'wake'];
    expect([...diary.tally.keys()]).toEqual(expect.arrayContaining([...club, ...phones]));
    const verdict = judge(diary);
    for (const finding of ['byPhone', 'byEmail', 'correctedRing', 'news', 'switchedOff']) {
      expect(verdict.count(finding), finding).toBeGreaterThan(0);
    }
  });

  test('breaks them with local reminders alone', () => {
    const baseline = judge(withoutEmail(diary));
    for (const finding of ['missed', 'wrongRing', 'newsUntold']) {
      expect(baseline.count(finding), finding).toBeGreaterThan(0);
    }
  });

  const late = (email) => ({ ...email, at: email.at + 61 * SECOND });
  const anHourOut = (email) => ({ ...email, text: email.text.replace(/\d\d:/g, (hour) => `${parseInt(hour) + 1}:`) });
  test.each([
    ['missed', 'emails come 61 seconds later', ({ emails }) => ({ emails: emails.map(late) })],
    ['emailNotDue', 'emails come 61 seconds later', ({ emails }) => ({ emails: emails.map(late) })],
    ['emailedTwice', 'emails come twice', ({ emails }) => ({ emails: [...emails, ...emails] })],
    ['wrongEmail', 'emails are an hour out', ({ emails }) => ({ emails: emails.map(anHourOut) })],
    ['rangTwice', 'phones ring twice', ({ rings }) => ({ rings: [...rings, ...rings] })],
    ['missed', 'phones stay silent for no known cause', () => ({ silences: [] })],
  ])('would be judged %s if %s', (finding, _fault, change) => {
    expect(doctored(change).count(finding)).toBeGreaterThan(0);
  });
});

describe('the week that the clocks go forward', () => {
  test('keeps every promise', async () => {
    const verdict = judge(await playSeason(SPRING));
    expect(verdict.failures).toEqual([]);
    expect(verdict.count('due')).toBeGreaterThan(20);
  });

  test.each([
    ['ignoredSync', 'cannot cancel', ({ centre }) => (centre.cancel = async () => undefined)],
    ['needlessEmail', 'reports nothing', ({ centre }) => (centre.list = async () => [])],
  ])('is judged %s when the app %s', async (finding, _fault, tamper) => {
    expect(judge(await playSeason(SPRING, { tamper })).count(finding)).toBeGreaterThan(0);
  });
});

test('the oracle and the script of the season import none of the product', () => {
  const season = new URL('../../bench/season/', import.meta.url);
  const files = readdirSync(season, { recursive: true }).filter((file) => /^(oracle|world)\W.+\.ts$/.test(file));
  expect(files.length).toBeGreaterThan(10);
  for (const file of [...files, 'calendar.ts', 'diary.ts', 'timeline.ts']) {
    expect(readFileSync(new URL(file, season), 'utf8'), file).not.toMatch(/from '.*(@academy|backend|frontend|stage)/);
  }
});

describe('the fake platforms', () => {
  function phone(platform, exactAlarms = true) {
    const clock = new Clock(0);
    const heard = [];
    const centre = new NotificationCentre({ platform, allowed: true, exactAlarms }, clock, seeded(1), {
      rang: ({ eventId }) => heard.push(`${eventId} rang`),
      keptSilent: ({ eventId }, cause) => heard.push(`${eventId} ${cause}`),
    });
    const set = (eventId, at) => centre.schedule(eventId, 'child', new Date(at).toISOString(), {});
    return { clock, heard, centre, set };
  }

  test('iOS holds 64, rejects the past and replaces by identifier', async () => {
    const { centre, set } = phone('ios');
    await expect(set('past', -MINUTE)).rejects.toThrow('past');
    for (const at of [MINUTE, HOUR]) await set('same', at);
    expect(await centre.list()).toMatchObject([{ fireAt: new Date(HOUR).toISOString() }]);
    for (let index = 0; index < 70; index++) await set(index, HOUR);
    expect(await centre.list()).toHaveLength(64);
  });

  test('Android throws past 500, and still lists what a force-stop has disarmed', async () => {
    const { clock, heard, centre, set } = phone('android');
    for (let index = 0; index < 500; index++) await set(index, index < 2 ? MINUTE : HOUR);
    await expect(set('extra', HOUR)).rejects.toThrow('500');
    centre.forceStop();
    expect(await centre.list()).toHaveLength(500);
    await set(1, MINUTE);
    await clock.runUntil(MINUTE);
    expect(heard).toEqual(['0 forceStop', '1 rang']);
  });

  test('Android drops what fell due before a reboot ended, and an inexact alarm rings late', async () => {
    const { clock, heard, centre, set } = phone('android', false);
    await set('overdue', MINUTE);
    await set('later', HOUR);
    centre.isOn = false;
    await clock.runUntil(2 * MINUTE);
    centre.isOn = true;
    await clock.runUntil(HOUR);
    expect(heard).toEqual(['overdue switchedOff', 'later inexactAlarm']);
    await clock.runUntil(2 * HOUR);
    expect(heard.at(-1)).toBe('later rang');
  });
});
