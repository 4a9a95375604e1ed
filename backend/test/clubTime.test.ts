import { clubDay, fromWallTime, showClubTime, showRecentTime, toWallTime } from '@academy/contract/clubTime';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { describeZone } from '../src/club/zones';

const now = Date.parse('2027-07-01T12:00:00Z');
const london = describeZone('Europe/London', now);

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])('on a device in %s', (deviceZone) => {
  const onDevice = (title, check) =>
    test(title, () => {
      vi.stubEnv('TZ', deviceZone);
      onTestFinished(() => void vi.unstubAllEnvs());
      check();
    });

  onDevice('ruling 12: times are typed and shown in the club’s zone', () => {
    expect(fromWallTime('2027-10-24T10:00', london)).toBe('2027-10-24T09:00:00.000Z');
    expect(fromWallTime('2027-10-31T10:00', london)).toBe('2027-10-31T10:00:00.000Z');
    expect(showClubTime('2027-10-24T09:00:00Z', london, 'dayTime')).toBe('Sun 24 Oct, 10:00');
    expect(showClubTime('2027-03-14T02:30:00Z', london, 'time')).toBe('02:30');
    expect(clubDay('2027-06-30T23:30:00Z', london)).toBe('2027-07-01');
  });

  onDevice('ruling 12: the hour that the clocks skip has no instant', () => {
    const around = ['00:59', '01:00', '01:59', '02:00'].map((time) => fromWallTime(`2027-03-28T${time}`, london));
    expect(around).toEqual(['2027-03-28T00:59:00.000Z', null, null, '2027-03-28T01:00:00.000Z']);
  });

  onDevice('ruling 12: a time that occurs twice means the first', () => {
    expect(fromWallTime('2027-10-31T01:30', london)).toBe('2027-10-31T00:30:00.000Z');
    expect(toWallTime('2027-10-31T01:30:00Z', london)).toBe('2027-10-31T01:30');
    expect(fromWallTime('2027-10-31T02:00', london)).toBe('2027-10-31T02:00:00.000Z');
  });

  onDevice('ruling 13: a time gains its day when that is not the club’s today', () => {
    expect(showRecentTime('2027-06-30T23:10:00Z', london, now)).toBe('00:10');
    expect(showRecentTime('2027-06-30T22:50:00Z', london, now)).toBe('Wed 30 Jun, 23:50');
    expect(showRecentTime('2026-12-31T09:00:00Z', london, now)).toBe('31 Dec 2026, 09:00');
  });
});

test.each(['Europe/London', 'America/New_York', 'Australia/Adelaide', 'Australia/Lord_Howe', 'Asia/Kolkata'])(
  'the offsets for %s agree with Intl every half hour around both clock changes',
  (timeZone) => {
    const zone = describeZone(timeZone, now);
    const intl = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const changes = zone.changes.map(([at]) => at).filter((at) => new Date(at).getUTCFullYear() === 2027);
    for (const centre of [now, ...changes]) {
      for (let step = -48; step <= 48; step += 1) {
        const at = centre + step * 30 * 60_000;
        const wall = toWallTime(at, zone);
        const first = Date.parse(fromWallTime(wall, zone));
        expect(wall).toBe(intl.format(at).replace(' ', 'T'));
        expect(toWallTime(first, zone)).toBe(wall);
        expect(first).toBeLessThanOrEqual(at);
      }
    }
  },
);
