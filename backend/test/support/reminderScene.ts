import { planReminders } from '@academy/contract/reminderPlan';
import { expect } from 'vitest';
import { peopledClub } from '.';
import { tokenHash } from '../../src/access/viewer';

/** 10:00 on a Sunday, club time. */
export const START = '2027-10-24T09:00:00Z';
export const FIRE = '2027-10-24T07:00:01Z';

export function lasting(startAt) {
  return { startAt, endAt: new Date(Date.parse(startAt) + 3_600_000).toISOString(), venueName: 'Pitch 1' };
}

/** A club whose clock moves a millisecond at each reading and otherwise only when told to. */
export async function scene(start = '2027-10-20T09:00:00Z') {
  let clock = Date.parse(start);
  const sent = [];
  const smtp = { fault: null, beforeSend: null };
  async function send(email) {
    if (smtp.fault) throw smtp.fault;
    await smtp.beforeSend?.(email);
    sent.push(email);
  }
  const cast = await peopledClub({ parts: { now: () => clock++, mailer: { send, close() {} } } });
  const { club, admin, parent, u10 } = cast;
  const jumpTo = (time) => void (clock = Math.max(clock, Date.parse(time)));

  /** The same sign-in, with a token that is good now. */
  async function as(device) {
    const token = { hash: tokenHash(device.accessToken), signInId: device.signInId, expiresAt: club.inHours(1) };
    await club.ctx.db.deleteFrom('accessTokens').where('hash', '=', token.hash).execute();
    await club.ctx.db.insertInto('accessTokens').values(token).execute();
    return device;
  }

  async function mailAt(time, user = parent) {
    jumpTo(time);
    await club.runJobs();
    return sent.filter((email) => email.to === user.email);
  }

  /** Fetches and plans as a phone does. Answers with the step that sends its report. */
  async function startSync(device = parent, cap = 60) {
    const { body: sources } = await (await as(device)).get('/reminders/sources');
    const reminders = planReminders(sources, clock)
      .slice(0, cap)
      .map(({ eventId, childId, revision, fireAt }) => ({ eventId, childId, revision, fireAt }));
    const report = { reminders, changeMark: sources.changeMark };
    return async () => expect((await device.put('/reminders/held', report)).status).toBe(204);
  }

  return {
    ...cast,
    smtp,
    as,
    jumpTo,
    mailAt,
    startSync,
    sync: async (device = parent, cap = 60) => (await startSync(device, cap))(),
    async addEvent(extra = {}) {
      const event = { kind: 'training', title: 'Training', venueAddress: '1 Mill Lane', squadIds: [u10.id] };
      return (await (await as(admin)).post('/events', { ...event, ...lasting(START), ...extra })).body;
    },
    async edit(event, change) {
      expect((await (await as(admin)).patch(`/events/${event.id}`, change)).status).toBe(200);
    },
    subjectsAt: async (time, user = parent) => (await mailAt(time, user)).map((email) => email.subject),
    remindersAt: async (time, user = parent) =>
      (await mailAt(time, user)).filter((email) => email.subject.startsWith('Reminder')),
  };
}
