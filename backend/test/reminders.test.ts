import { planReminders } from '@academy/contract/reminderPlan';
import { expect, test } from 'vitest';
import { peopledClub } from './support';

const NOW = { startAt: '2027-10-20T09:00:00Z' };

function lasting(startAt) {
  return { startAt, endAt: new Date(Date.parse(startAt) + 3_600_000).toISOString(), venueName: 'Pitch 1' };
}

async function addEvent(staff, squads, startAt, extra = {}) {
  const squadIds = squads.map((squad) => squad.id);
  const event = { kind: 'training', title: 'Training', venueAddress: '1 Mill Lane', squadIds, ...lasting(startAt) };
  const reply = await staff.post('/events', { ...event, ...extra });
  expect(reply.status).toBe(201);
  return reply.body;
}

async function reminders(club, guardian) {
  const { body } = await guardian.get('/reminders/sources');
  return planReminders(body, club.ctx.now()).map(({ firstName, fireAt }) => `${firstName} ${fireAt.slice(5, 16)}`);
}

test('a reminder is planned for every coming event of a linked child, and for nobody else’s', async () => {
  const { club, coach, parent, otherParent, admin, u10 } = await peopledClub(NOW);
  await addEvent(coach, [u10], '2027-10-24T10:00:00+01:00');
  await addEvent(coach, [u10], '2027-10-31T10:00:00Z');
  expect(await reminders(club, parent)).toEqual(['Maya 10-24T07:00', 'Maya 10-31T08:00']);
  for (const user of [otherParent, coach, admin]) expect(await reminders(club, user)).toEqual([]);
});

test('ruling 1: a coach is reminded for their own child, until the child leaves', async () => {
  const { club, coach, otherCoach, u10 } = await peopledClub(NOW);
  const ruby = await club.addChild('Ruby', u10, [otherCoach]);
  await addEvent(coach, [u10], '2027-10-24T09:00:00Z');
  expect(await reminders(club, otherCoach)).toEqual(['Ruby 10-24T07:00']);
  await club.ctx.db
    .updateTable('children')
    .set({ archivedAt: club.inHours(0) })
    .where('id', '=', ruby.id)
    .execute();
  expect(await reminders(club, otherCoach)).toEqual([]);
});

test('ruling 14: a confirmed booking has a reminder, and a waitlisted one has none until promoted', async () => {
  const { club, admin, parent, squadParent, maya, zoe } = await peopledClub(NOW);
  const session = await admin.post('/sessions', {
    title: 'One-to-one',
    capacity: 1,
    ...lasting('2027-10-24T09:00:00Z'),
  });
  const booking = await parent.post('/bookings', { sessionId: session.body.id, childId: maya.id });
  await squadParent.post('/bookings', { sessionId: session.body.id, childId: zoe.id });
  expect([await reminders(club, parent), await reminders(club, squadParent)]).toEqual([['Maya 10-24T07:00'], []]);

  await parent.patch(`/bookings/${booking.body.id}`, { status: 'cancelled' });
  expect([await reminders(club, parent), await reminders(club, squadParent)]).toEqual([[], ['Zoë 10-24T07:00']]);
  await admin.patch(`/sessions/${session.body.id}`, { status: 'cancelled' });
  expect(await reminders(club, squadParent)).toEqual([]);
});

test('ruling 15: one reminder per child per event, less a sibling who is not going', async () => {
  const { club, admin, parent, maya, u10, u14 } = await peopledClub(NOW);
  await club.addChild('Emeka', u14, [parent]);
  const event = await addEvent(admin, [u10, u14], '2027-10-24T09:00:00Z');
  expect((await reminders(club, parent)).sort()).toEqual(['Emeka 10-24T07:00', 'Maya 10-24T07:00']);
  await parent.put('/rsvps', { eventId: event.id, childId: maya.id, answer: 'not_going' });
  expect(await reminders(club, parent)).toEqual(['Emeka 10-24T07:00']);
});

test('ruling 15: the event’s lead beats the default, 0 is a value, and 7 days is the longest', async () => {
  const { club, coach, parent, u10 } = await peopledClub(NOW);
  await addEvent(coach, [u10], '2027-10-24T09:00:00Z', { reminderLeadMin: 0 });
  await addEvent(coach, [u10], '2027-10-30T09:00:00Z');
  expect((await parent.patch('/users/me', { reminderLeadMin: 10_081 })).status).toBe(400);
  await parent.patch('/users/me', { reminderLeadMin: 10_080 });
  expect(await reminders(club, parent)).toEqual(['Maya 10-23T09:00', 'Maya 10-24T09:00']);
});

test('ruling 16: an event made inside its own lead time is announced at once and has no reminder', async () => {
  const { club, coach, parent, u10 } = await peopledClub(NOW);
  const event = await addEvent(coach, [u10], club.inHours(1));
  expect(await reminders(club, parent)).toEqual([]);
  expect((await parent.get('/pushes?alertsOnly=true')).body.items).toMatchObject([{ subjectId: event.id }]);
});

test('ruling 17: reminders are on by default, and off means none, on every device', async () => {
  const { club, coach, parent, u10 } = await peopledClub(NOW);
  await addEvent(coach, [u10], '2027-10-24T09:00:00Z');
  expect(await reminders(club, parent)).toHaveLength(1);
  await parent.patch('/users/me', { remindersEnabled: false });
  expect(await reminders(club, parent)).toEqual([]);
  expect((await parent.pushes()).at(-1)).toMatchObject({ topic: 'people', alert: 0 });
});

test('an 18:00 training cancelled at noon: the family is told, and nothing is planned for 16:00', async () => {
  const { club, admin, parent, u10 } = await peopledClub({ startAt: '2027-11-03T12:00:00Z' });
  const event = await addEvent(admin, [u10], '2027-11-03T18:00:00Z');
  expect(await reminders(club, parent)).toEqual(['Maya 11-03T16:00']);
  const seen = (await parent.pushes()).at(-1).id;
  await admin.patch(`/events/${event.id}`, { status: 'cancelled' });
  expect((await parent.get(`/pushes?after=${seen}&alertsOnly=true`)).body.items).toMatchObject([{ topic: 'events' }]);
  expect(await reminders(club, parent)).toEqual([]);
});
