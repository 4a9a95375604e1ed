import { describe, expect, test } from 'vitest';
import { FIRE, lasting, scene, START } from './support/reminderScene';

const NOON = '2027-10-23T11:00:00Z';
const SOON_AFTER = '2027-10-23T11:05:10Z';
const TRAINING = 'Maya · Training, Sun 24 Oct, 10:00';

/** An event made days ago, which Maya's guardian's phone holds, at the time given. */
async function heldEvent(time = NOON) {
  const cast = await scene();
  const event = await cast.addEvent();
  await cast.sync();
  await cast.mailAt(time);
  return { ...cast, event };
}

describe('within 48 hours', () => {
  test.each([
    [({ addEvent }) => addEvent({ title: 'Match' }), 'New: Maya · Match, Sun 24 Oct, 10:00, Pitch 1'],
    [({ edit, event }) => edit(event, { venueName: 'The Dome' }), `Changed: ${TRAINING}, The Dome`],
    [({ edit, event }) => edit(event, { status: 'cancelled' }), `Cancelled: ${TRAINING}, Pitch 1`],
    [
      ({ edit, event, u14 }) => edit(event, { squadIds: [u14.id], title: 'Trials', venueName: 'Elsewhere' }),
      `No longer on your schedule: ${TRAINING}, Pitch 1`,
    ],
  ])('news is emailed after five minutes to those whose phone has not confirmed it (%#)', async (change, subject) => {
    const cast = await heldEvent();
    await change(cast);
    await cast.sync(cast.squadParent);
    expect(await cast.subjectsAt('2027-10-23T11:04:50Z')).toEqual([]);
    expect(await cast.subjectsAt(SOON_AFTER)).toEqual([subject]);
    expect(await cast.subjectsAt('2027-10-24T06:59:50Z')).toEqual([subject]);
    expect(await cast.subjectsAt(FIRE, cast.squadParent)).toEqual([]);
  });

  test('a browser, a phone that may not notify and a sync begun before the change confirm nothing', async () => {
    const { club, event, edit, parent, sync, startSync, subjectsAt } = await heldEvent();
    await edit(event, { venueName: 'Pitch 2' });
    const report = await startSync();
    await edit(event, { venueName: 'The Dome' });
    await report();
    await sync(await club.signIn(parent.id, { inBrowser: true }));
    await (await club.signIn(parent.id)).put('/reminders/held', { reminders: [] });
    expect(await subjectsAt(SOON_AFTER)).toEqual([`Changed: ${TRAINING}, The Dome`]);
  });

  test('a phone that signs in after a change was never alerted to it, and so confirms nothing', async () => {
    const { club, event, edit, parent, sync, subjectsAt } = await heldEvent();
    await edit(event, { status: 'cancelled' });
    await sync(await club.signIn(parent.id));
    expect(await subjectsAt(SOON_AFTER)).toEqual([`Cancelled: ${TRAINING}, Pitch 1`]);
  });

  test('a save that changes nothing leaves the reminder to the phone', async () => {
    const { addEvent, edit, sync, u10, u14, subjectsAt } = await scene();
    const event = await addEvent({ squadIds: [u10.id, u14.id] });
    await sync();
    await edit(event, { ...lasting(START), squadIds: [u10.id, u14.id] });
    await edit(event, { squadIds: [u14.id, u10.id] });
    expect(await subjectsAt(FIRE)).toEqual([]);
  });

  test('an edit that leaves the reminder as it was leaves it to the phone', async () => {
    const { event, edit, u10, u14, remindersAt } = await heldEvent();
    await edit(event, { squadIds: [u10.id, u14.id] });
    await edit(event, { rsvpDeadline: FIRE, kind: 'match' });
    expect(await remindersAt(FIRE)).toEqual([]);
  });

  test('a new kit note is emailed with the reminder, whatever edit follows it', async () => {
    const { event, edit, remindersAt } = await heldEvent();
    await edit(event, { notes: 'Bring a coat' });
    await edit(event, { kind: 'match' });
    expect(await remindersAt(FIRE)).toMatchObject([{ text: expect.stringContaining('Bring a coat') }]);
  });

  test('an email warns of the old reminder whenever a phone still holds it', async () => {
    const { event, edit, mailAt, squadParent } = await heldEvent('2027-10-22T17:00:00Z');
    await edit(event, { status: 'cancelled' });
    const [{ text }] = await mailAt('2027-10-22T17:05:10Z');
    expect(text).toContain('Your phone may still ring');
    expect((await mailAt(NOON, squadParent))[0].text).not.toContain('Your phone may still ring');
  });

  test.each([
    [{ endAt: '2027-10-24T10:30:00Z' }, 'Ends at 11:30 (was 11:00)\n1 Mill Lane\n'],
    [{ venueAddress: '9 Mill Lane' }, 'Ends at 11:00\n9 Mill Lane (was 1 Mill Lane)\n'],
    [lasting('2027-10-24T10:00:00Z'), 'Was: Sun 24 Oct, 10:00, Pitch 1\nEnds at 12:00\n1 Mill Lane\n'],
  ])('an email shows what changed (%#)', async (change, lines) => {
    const { event, edit, mailAt } = await heldEvent();
    await edit(event, change);
    expect((await mailAt(SOON_AFTER))[0].text).toContain(lines);
  });

  test('news of a move says so when the answer is still Not going', async () => {
    const { event, edit, as, parent, squadParent, maya, mailAt } = await heldEvent();
    await (await as(parent)).put('/rsvps', { eventId: event.id, childId: maya.id, answer: 'not_going' });
    await edit(event, lasting('2027-10-24T14:00:00Z'));
    expect((await mailAt(SOON_AFTER))[0].text).toContain('Your answer is still Not going');
    expect((await mailAt(SOON_AFTER, squadParent))[0].text).not.toContain('Not going');
  });

  test.each([
    ['is over waits out the night', '2027-10-24T09:00:00Z', []],
    ['is under way does not wait', '2027-10-24T20:45:00Z', [expect.stringMatching(/^Changed/)]],
  ])('a new date for an event that %s', async (_name, was, byNight) => {
    const { addEvent, edit, jumpTo, subjectsAt } = await scene();
    const event = await addEvent(lasting(was));
    jumpTo('2027-10-24T21:00:00Z');
    await edit(event, lasting('2027-10-31T10:00:00Z'));
    expect(await subjectsAt('2027-10-24T21:06:00Z')).toEqual(byNight);
    expect(await subjectsAt('2027-10-25T06:00:10Z')).toHaveLength(1);
  });

  test('a slip that an open app may have shown, without leave to notify, is put right by email', async () => {
    const { event, edit, as, squadParent, subjectsAt } = await heldEvent();
    await edit(event, { venueName: 'Pitch 2' });
    await (await as(squadParent)).put('/reminders/held', { reminders: [] });
    await edit(event, { venueName: 'Pitch 1' });
    expect(await subjectsAt(SOON_AFTER, squadParent)).toEqual(['Changed: Zoë · Training, Sun 24 Oct, 10:00, Pitch 1']);
  });

  test('news of an event that starts in seconds goes by its start', async () => {
    const { event, edit, subjectsAt } = await heldEvent('2027-10-24T08:59:55Z');
    await edit(event, { status: 'cancelled' });
    expect(await subjectsAt('2027-10-24T09:00:05Z')).toEqual([`Cancelled: ${TRAINING}, Pitch 1`]);
  });

  test('edits across children and events are one email, which says what each was', async () => {
    const { club, event, edit, addEvent, parent, u14, mailAt } = await heldEvent();
    await club.addChild('Leo', u14, [parent]);
    await edit(event, { venueName: 'Pitch 2' });
    await mailAt('2027-10-23T11:03:00Z');
    await edit(event, { venueName: 'The Dome' });
    await addEvent({ title: 'Cup', squadIds: [u14.id] });
    await mailAt(SOON_AFTER);
    const emails = await mailAt('2027-10-23T12:00:00Z');
    expect(emails).toMatchObject([{ subject: `Changed: ${TRAINING}, The Dome (and 1 more)` }]);
    expect(emails[0].text).toMatch(/Was: Sun 24 Oct, 10:00, Pitch 1\n[^]*New: Leo · Cup/);
  });

  test('a slip that is undone at once is not emailed, but a move back after the email is', async () => {
    const { event, edit, addEvent, subjectsAt } = await heldEvent();
    await edit(event, { venueName: 'Pitch 2' });
    await edit(event, { venueName: 'Pitch 1' });
    await edit(await addEvent({ title: 'Slip' }), { status: 'cancelled' });
    expect(await subjectsAt(SOON_AFTER)).toEqual([]);
    await edit(event, { venueName: 'Pitch 2' });
    await subjectsAt('2027-10-23T11:11:00Z');
    await edit(event, { venueName: 'Pitch 1' });
    const subjects = [`Changed: ${TRAINING}, Pitch 2`, `Changed: ${TRAINING}, Pitch 1`];
    expect(await subjectsAt('2027-10-23T11:17:00Z')).toEqual(subjects);
  });

  test.each([
    [{ status: 'cancelled' }, 'Cancelled: Zoë · Training, Sun 24 Oct, 10:00, Pitch 1'],
    [{ venueName: 'The Dome' }, 'Changed: Zoë · Training, Sun 24 Oct, 10:00, The Dome'],
  ])('a change is still a change when it follows a longer lead at once (%#)', async (change, subject) => {
    const { event, edit, subjectsAt, squadParent } = await heldEvent();
    await edit(event, { reminderLeadMin: 24 * 60 });
    await edit(event, change);
    expect(await subjectsAt(SOON_AFTER, squadParent)).toEqual([subject]);
  });

  test('a move back while the email is on its way is emailed too', async () => {
    const { event, edit, smtp, subjectsAt, squadParent } = await heldEvent();
    await edit(event, { venueName: 'Pitch 2' });
    smtp.beforeSend = async ({ to }) => {
      if (to !== squadParent.email) return;
      smtp.beforeSend = null;
      await edit(event, { venueName: 'Pitch 1' });
    };
    await subjectsAt(SOON_AFTER);
    const subjects = await subjectsAt('2027-10-23T11:11:00Z', squadParent);
    expect(subjects.map((subject) => subject.slice(-7))).toEqual(['Pitch 2', 'Pitch 1']);
  });

  test('the events toggle and Not going silence a cancellation', async () => {
    const { event, edit, as, parent, squadParent, zoe, subjectsAt } = await heldEvent();
    await (await as(parent)).patch('/users/me', { notifyPrefs: { events: false } });
    await (await as(squadParent)).put('/rsvps', { eventId: event.id, childId: zoe.id, answer: 'not_going' });
    await edit(event, { status: 'cancelled' });
    expect(await subjectsAt(SOON_AFTER)).toEqual([]);
    expect(await subjectsAt(SOON_AFTER, squadParent)).toEqual([]);
  });

  test('a cancellation minutes before the start does not wait for five', async () => {
    const { event, edit, subjectsAt } = await heldEvent('2027-10-24T08:57:00Z');
    await edit(event, { status: 'cancelled' });
    expect(await subjectsAt('2027-10-24T08:58:10Z')).toEqual([`Cancelled: ${TRAINING}, Pitch 1`]);
  });

  test.each([
    ['2027-10-23T20:00:00Z', START, '2027-10-24T05:59:50Z', '2027-10-24T06:00:05Z'],
    ['2027-10-30T22:30:00Z', '2027-10-31T12:00:00Z', '2027-10-31T06:59:50Z', '2027-10-31T07:00:05Z'],
    ['2027-10-23T20:00:00Z', '2027-10-24T05:45:00Z', '2027-10-23T20:04:50Z', '2027-10-23T20:05:10Z'],
  ])(
    'news at %s of an event at %s waits out the night unless the event comes first',
    async (now, startAt, early, due) => {
      const { addEvent, subjectsAt } = await scene(now);
      await addEvent(lasting(startAt));
      expect(await subjectsAt(early)).toEqual([]);
      expect(await subjectsAt(due)).toHaveLength(1);
    },
  );
});

describe('a phone that still holds the old reminder', () => {
  const EARLY = '2027-10-20T10:00:00Z';
  const WARNED = '2027-10-23T07:05:10Z';
  const approach = async ({ subjectsAt }) => {
    expect(await subjectsAt('2027-10-23T06:59:50Z')).toEqual([]);
    expect(await subjectsAt('2027-10-23T07:00:05Z')).toEqual([]);
    return subjectsAt(WARNED);
  };

  test('is corrected a day before it rings, once, though another phone confirmed and the toggle is off', async () => {
    const cast = await heldEvent(EARLY);
    await (await cast.as(cast.parent)).patch('/users/me', { notifyPrefs: { events: false } });
    const otherPhone = await cast.club.signIn(cast.parent.id);
    await cast.edit(cast.event, { status: 'cancelled' });
    await cast.sync(otherPhone);
    expect(await approach(cast)).toEqual([`Cancelled: ${TRAINING}, Pitch 1`]);
    expect(await cast.subjectsAt('2027-10-24T06:59:30Z')).toHaveLength(1);
    expect(await cast.subjectsAt(FIRE)).toHaveLength(1);
  });

  test('is corrected after the other guardian said Not going, and after a week of silence', async () => {
    const cast = await scene('2027-10-14T09:00:00Z');
    const { club, maya } = cast;
    const event = await cast.addEvent();
    await cast.sync();
    const other = await club.addUser('parent');
    await club.ctx.db.insertInto('guardianships').values({ childId: maya.id, userId: other.id }).execute();
    await other.put('/rsvps', { eventId: event.id, childId: maya.id, answer: 'not_going' });
    await cast.edit(event, { status: 'cancelled' });
    expect(await approach(cast)).toEqual([`Cancelled: ${TRAINING}, Pitch 1`]);
    expect(await cast.subjectsAt(FIRE, other)).toEqual([]);
  });

  test('is corrected at the time that it holds, though the lead has changed since', async () => {
    const cast = await heldEvent(EARLY);
    await (await cast.as(cast.parent)).patch('/users/me', { reminderLeadMin: 15 });
    await cast.edit(cast.event, { venueName: 'The Dome' });
    expect(await approach(cast)).toEqual([`Changed: ${TRAINING}, The Dome`]);
    expect((await cast.subjectsAt('2027-10-24T08:45:01Z'))[1]).toMatch(/^Reminder: .*The Dome$/);
  });

  test('is corrected when the child has left the squad, and without a name once they are unlinked', async () => {
    const cast = await heldEvent(EARLY);
    const { admin, maya, zoe, u14, squadParent } = cast;
    await cast.sync(squadParent);
    await (await cast.as(admin)).patch(`/children/${maya.id}`, { squadId: u14.id });
    await cast.club.ctx.db.deleteFrom('guardianships').where('childId', '=', zoe.id).execute();
    expect(await approach(cast)).toEqual([`No longer on your schedule: ${TRAINING}, Pitch 1`]);
    const emails = await cast.mailAt(FIRE, squadParent);
    expect(emails).toHaveLength(1);
    expect(emails[0].text).not.toMatch(/Zoë|Training|Pitch|10:00/);
  });

  test('gets the correction and the right reminder as one email when both are due together', async () => {
    const cast = await heldEvent('2027-10-24T06:56:00Z');
    await cast.edit(cast.event, { venueName: 'The Dome' });
    await cast.mailAt('2027-10-24T06:56:10Z');
    expect(await cast.subjectsAt('2027-10-24T06:58:00Z')).toEqual([]);
    const subjects = ['Reminder, changed: Maya · Training, Sun 10:00, The Dome'];
    expect(await cast.subjectsAt('2027-10-24T06:59:05Z')).toEqual(subjects);
    expect(await cast.subjectsAt(FIRE)).toEqual(subjects);
  });

  test.each([
    ['by day', '2027-10-24T17:00:00Z', '2027-10-24T12:00', '2027-10-24T13:00:00Z', '14:00'],
    ['from next week', '2027-10-30T17:00:00Z', '2027-10-24T12:00', '2027-10-24T13:00:00Z', '14:00'],
    ['at night', '2027-10-24T17:00:00Z', '2027-10-24T04:00', '2027-10-24T05:30:00Z', '06:30'],
  ])(
    'is corrected before an event brought forward %s starts, with the toggle off',
    async (_when, was, now, startAt, time) => {
      const { addEvent, edit, sync, as, parent, subjectsAt } = await scene();
      const event = await addEvent(lasting(was));
      await (await as(parent)).patch('/users/me', { notifyPrefs: { events: false } });
      await sync();
      await subjectsAt(`${now}:00Z`);
      await edit(event, lasting(startAt));
      expect(await subjectsAt(`${now}:10Z`)).toEqual([]);
      const subjects = [`Changed: Maya · Training, Sun 24 Oct, ${time}, Pitch 1`];
      expect(await subjectsAt(now.replace(/00$/, '05:20Z'))).toEqual(subjects);
      expect(await subjectsAt(was)).toEqual(subjects);
    },
  );

  test('is corrected at night only when it is about to ring', async () => {
    const { addEvent, edit, sync, subjectsAt } = await scene();
    const event = await addEvent({ reminderLeadMin: 240 });
    await sync();
    await subjectsAt('2027-10-23T21:00:00Z');
    await edit(event, { status: 'cancelled' });
    for (const time of ['23T21:01:00', '23T21:07:00', '24T04:49:00', '24T04:50:05']) {
      expect(await subjectsAt(`2027-10-${time}Z`)).toEqual([]);
    }
    expect(await subjectsAt('2027-10-24T04:51:00Z')).toEqual([`Cancelled: ${TRAINING}, Pitch 1`]);
  });

  test('needs no correction if it syncs in time, or if the event moved back', async () => {
    const cast = await heldEvent(EARLY);
    await cast.edit(cast.event, { venueName: 'The Dome' });
    await cast.edit(cast.event, { venueName: 'Pitch 1' });
    await cast.sync(cast.squadParent);
    expect(await approach(cast)).toEqual([]);
    expect(await cast.subjectsAt('2027-10-24T06:59:30Z')).toEqual([]);
    await cast.edit(cast.event, { status: 'cancelled' });
    await cast.sync(cast.squadParent);
    expect(await cast.subjectsAt('2027-10-24T07:06:00Z', cast.squadParent)).toEqual([]);
  });

  test('learns nothing of an event that it only claims to hold', async () => {
    const { addEvent, edit, parent, maya, u14, mailAt } = await scene();
    const event = await addEvent({ title: 'Trials', squadIds: [u14.id] });
    await edit(event, { status: 'cancelled' });
    await parent.put('/reminders/held', {
      reminders: [{ eventId: event.id, childId: maya.id, revision: 2, fireAt: FIRE }],
    });
    expect((await mailAt('2027-10-24T06:59:30Z'))[0].text).not.toMatch(/Trials|Pitch|Cancelled/);
  });
});

test('with no phone, a later cancellation is emailed once the event is 48 hours away, and a later event is not', async () => {
  const { addEvent, edit, subjectsAt } = await scene();
  const event = await addEvent();
  await addEvent({ title: 'Match', ...lasting('2027-10-24T07:30:00Z') });
  await edit(event, { status: 'cancelled' });
  expect(await subjectsAt('2027-10-22T08:59:00Z')).toEqual([]);
  expect(await subjectsAt('2027-10-22T09:00:05Z')).toEqual([`Cancelled: ${TRAINING}, Pitch 1`]);
});

test('a promotion, a moved session and a cancelled one get the same cover', async () => {
  const { as, admin, parent, squadParent, maya, zoe, subjectsAt } = await scene(NOON);
  const { body: session } = await admin.post('/sessions', { title: 'Camp', capacity: 1, ...lasting(START) });
  const change = async (body) => (await as(admin)).patch(`/sessions/${session.id}`, body);
  const { body: first } = await squadParent.post('/bookings', { sessionId: session.id, childId: zoe.id });
  await parent.post('/bookings', { sessionId: session.id, childId: maya.id });
  await change({ venueName: 'The Dome' });
  expect(await subjectsAt(SOON_AFTER, squadParent)).toEqual(['Changed: Zoë · Camp, Sun 24 Oct, 10:00, The Dome']);
  await squadParent.patch(`/bookings/${first.id}`, { status: 'cancelled' });
  await subjectsAt('2027-10-23T11:11:00Z');
  await change({ status: 'cancelled' });
  expect(await subjectsAt('2027-10-23T11:17:00Z')).toEqual([
    'Place confirmed: Maya · Camp, Sun 24 Oct, 10:00, The Dome',
    'Cancelled: Maya · Camp, Sun 24 Oct, 10:00, The Dome',
  ]);
  expect(await subjectsAt(FIRE, squadParent)).toHaveLength(1);
});

test('news of an event that runs past its first day gives the day on which it ends', async () => {
  const { addEvent, mailAt } = await scene(NOON);
  await addEvent();
  await addEvent({ title: 'Tour', endAt: '2027-10-26T14:00:00Z' });
  const [{ text }] = await mailAt(SOON_AFTER);
  expect(text.match(/^Ends .*$/gm).sort()).toEqual(['Ends Tue 26 Oct, 15:00', 'Ends at 11:00']);
});

test('a family promoted a moment before the session is cancelled is told of the cancellation', async () => {
  const { admin, parent, squadParent, maya, zoe, subjectsAt } = await scene(NOON);
  const { body: session } = await admin.post('/sessions', { title: 'Camp', capacity: 1, ...lasting(START) });
  await squadParent.post('/bookings', { sessionId: session.id, childId: zoe.id });
  await parent.post('/bookings', { sessionId: session.id, childId: maya.id });
  await admin.patch(`/sessions/${session.id}`, { capacity: 2 });
  await admin.patch(`/sessions/${session.id}`, { status: 'cancelled' });
  expect(await subjectsAt(SOON_AFTER)).toEqual(['Cancelled: Maya · Camp, Sun 24 Oct, 10:00, Pitch 1']);
});

test('mail goes within seconds of an outage’s end, as one email, with only what is still true', async () => {
  const { addEvent, edit, smtp, mailAt } = await scene();
  const moved = await addEvent();
  const cancelled = await addEvent({ title: 'Match' });
  await addEvent({ title: 'Early', ...lasting('2027-10-24T08:00:00Z') });
  smtp.fault = new Error('Connection refused');
  for (let minute = 0; minute < 120; minute += 10)
    await mailAt(new Date(Date.parse('2027-10-24T06:00:05Z') + minute * 60_000).toISOString());
  await edit(moved, { venueName: 'The Dome' });
  await edit(cancelled, { status: 'cancelled' });
  expect(await mailAt('2027-10-24T08:30:00Z')).toEqual([]);
  smtp.fault = null;
  const [email] = await mailAt('2027-10-24T08:30:20Z');
  expect(email.text.match(/^.* · .*$/gm).sort()).toEqual([
    'Cancelled: Maya · Match, Sun 24 Oct, 10:00, Pitch 1',
    'Reminder, changed: Maya · Training, Sun 10:00, The Dome',
  ]);
  expect(await mailAt('2027-10-24T08:59:00Z')).toHaveLength(1);
});
