import { describe, expect, test } from 'vitest';
import { peopledClub } from './support';

async function scheduled(options = {}) {
  const cast = await peopledClub(options);
  const { club, coach, u10 } = cast;
  const details = (extra = {}) => ({
    kind: 'training',
    title: 'Training',
    squadIds: [u10.id],
    startAt: club.inHours(60),
    endAt: club.inHours(61),
    venueName: 'Riverside 3G',
    ...extra,
  });
  async function add(extra = {}, author = coach) {
    const { status, body } = await author.post('/events', details(extra));
    expect(status, body.message).toBe(201);
    return body;
  }
  return { ...cast, details, add };
}

const answer = (user, event, child, value) =>
  user.put('/rsvps', { eventId: event.id, childId: child.id, answer: value });
const alerts = async (user) => (await user.pushes()).filter((push) => push.alert).map((push) => push.title);
const titles = async (user, query = '') => (await user.get(`/events${query}`)).body.items.map((event) => event.title);

describe('events', () => {
  test('a new event gets defaults, and only its squads and admins see it (ruling 29)', async () => {
    const { add, admin, coach, parent, otherParent, otherCoach, maya } = await scheduled();
    const event = await add();
    expect(event).toMatchObject({
      venueAddress: '',
      notes: '',
      rsvpDeadline: null,
      reminderLeadMin: null,
      status: 'scheduled',
      revision: 1,
      createdBy: coach.id,
      rsvps: [],
    });
    expect((await parent.get(`/events/${event.id}`)).body.rsvps).toEqual([
      { childId: maya.id, answer: null, coachId: coach.id },
    ]);
    expect(await titles(admin)).toEqual(['Training']);
    for (const outsider of [otherParent, otherCoach]) {
      expect(await titles(outsider)).toEqual([]);
      expect((await outsider.get(`/events/${event.id}`)).status).toBe(404);
      expect((await outsider.patch(`/events/${event.id}`, { title: 'Mine' })).status).toBe(404);
      expect(await outsider.pushes()).toEqual([]);
    }
  });

  test('a coach adds and changes only events that are for their own squads alone', async () => {
    const { add, details, admin, coach, parent, u10, u14 } = await scheduled();
    const own = await add();
    const joint = await add({ squadIds: [u10.id, u14.id] }, admin);
    const refused = [
      await parent.post('/events', details()),
      await parent.patch(`/events/${own.id}`, { title: 'Mine' }),
      await coach.post('/events', details({ squadIds: [u14.id] })),
      await coach.patch(`/events/${own.id}`, { squadIds: [u10.id, u14.id] }),
      await coach.patch(`/events/${joint.id}`, { squadIds: [u10.id] }),
    ];
    expect(refused.map((reply) => reply.status)).toEqual([403, 403, 403, 403, 403]);
  });

  test('bad input names its field and stores nothing', async () => {
    const { club, details, admin } = await scheduled();
    const start = club.inHours(48);
    const cases = [
      ['kind', { kind: 'party' }],
      ['title', { title: ' ' }],
      ['title', { title: 'x'.repeat(121) }],
      ['squadIds', { squadIds: [] }],
      ['squadIds', { squadIds: ['gone'] }],
      ['startAt', { startAt: '2027-02-30T10:00:00Z' }],
      ['endAt', { startAt: start, endAt: start }],
      ['venueName', { venueName: null }],
      ['rsvpDeadline', { rsvpDeadline: club.inHours(62) }],
      ['rsvpDeadline', { rsvpDeadline: '' }],
      ['reminderLeadMin', { reminderLeadMin: 7 * 24 * 60 + 1 }],
    ];
    for (const [field, extra] of cases) {
      const { status, body } = await admin.post('/events', details(extra));
      expect([status, Object.keys(body.fields ?? {})], JSON.stringify(extra)).toEqual([400, [field]]);
    }
    expect(await titles(admin)).toEqual([]);
  });

  test('every edit raises the revision and leaves the other fields alone', async () => {
    const { club, add, coach } = await scheduled();
    const event = await add({
      notes: 'Shin pads',
      venueAddress: 'Mill Lane',
      reminderLeadMin: 0,
      rsvpDeadline: club.inHours(24),
    });
    const edit = (change) => coach.patch(`/events/${event.id}`, change);
    expect((await edit({ title: 'Finishing' })).body).toEqual({ ...event, title: 'Finishing', revision: 2 });
    expect((await edit({ rsvpDeadline: null, reminderLeadMin: null })).body).toMatchObject({
      rsvpDeadline: null,
      reminderLeadMin: null,
      revision: 3,
    });
    expect((await edit({ startAt: club.inHours(62) })).body.fields).toEqual({ endAt: 'End must be after the start.' });
    for (const change of [
      { title: '' },
      { startAt: '' },
      { endAt: '' },
      { rsvpDeadline: '' },
      { venueName: ' ' },
      { kind: null },
      { squadIds: [] },
    ]) {
      expect((await edit(change)).status, JSON.stringify(change)).toBe(400);
    }
  });

  test('the list is soonest first, paged, and filtered by time, squad and child', async () => {
    const { club, add, admin, parent, u14, maya, callum } = await scheduled();
    const at = (hours) => ({ startAt: club.inHours(hours), endAt: club.inHours(hours + 1) });
    await add({ title: 'Later', ...at(72), squadIds: [u14.id] }, admin);
    await add({ title: 'Over', ...at(-5) });
    await add({ title: 'Under way', ...at(-0.5) });
    const { body } = await admin.get('/events?limit=2');
    expect(body.items.map((event) => event.title)).toEqual(['Over', 'Under way']);
    expect(await titles(admin, `?cursor=${body.nextCursor}`)).toEqual(['Later']);
    expect(await titles(admin, `?from=${club.inHours(0)}&to=${club.inHours(10)}`)).toEqual(['Under way']);
    expect(await titles(admin, `?squadId=${u14.id}`)).toEqual(['Later']);
    expect(await titles(parent, `?squadId=${u14.id}`)).toEqual([]);
    expect(await titles(admin, `?childId=${maya.id}`)).toEqual(['Over', 'Under way']);
    expect((await parent.get(`/events?childId=${callum.id}`)).status).toBe(404);
  });
});

describe('who is told', () => {
  test('ruling 10: a new event and a small edit re-sync without an alert', async () => {
    const { add, coach, parent } = await scheduled();
    const event = await add();
    await coach.patch(`/events/${event.id}`, { notes: 'Shin pads' });
    const silent = { topic: 'events', alert: 0, subjectId: event.id };
    expect(await parent.pushes()).toMatchObject([silent, silent]);
  });

  test('rulings 10 and 12: a new time or venue alerts every family, in club time', async () => {
    const { add, coach, parent, squadParent, maya } = await scheduled({ startAt: '2027-10-01T12:00:00Z' });
    const event = await add();
    await answer(parent, event, maya, 'not_going');
    await coach.patch(`/events/${event.id}`, { startAt: '2027-10-24T09:00:00Z', endAt: '2027-10-24T10:00:00Z' });
    await coach.patch(`/events/${event.id}`, { venueName: 'The Dome' });
    for (const user of [parent, squadParent])
      expect(await alerts(user)).toEqual(['New time: Training', 'New venue: Training']);
    expect((await parent.pushes()).at(-1)).toMatchObject({
      body: 'Sun 24 Oct, 10:00 at The Dome',
      path: `/events/${event.id}`,
    });
  });

  test('ruling 10: a cancellation alerts, once, all but those whose every child is Not going', async () => {
    const { club, add, admin, parent, squadParent, u10, maya, zoe } = await scheduled();
    await club.addChild('Emeka', u10, [parent]);
    const event = await add();
    await answer(parent, event, maya, 'not_going');
    await answer(squadParent, event, zoe, 'not_going');
    const earlier = (await squadParent.pushes()).length;
    for (let attempt = 0; attempt < 2; attempt += 1) {
      expect((await admin.patch(`/events/${event.id}`, { status: 'cancelled' })).body).toMatchObject({
        status: 'cancelled',
        revision: 2,
      });
    }
    expect(await alerts(parent)).toEqual(['Cancelled: Training']);
    expect((await squadParent.pushes()).slice(earlier)).toMatchObject([{ alert: 0 }]);
    expect((await admin.patch(`/events/${event.id}`, { status: 'scheduled' })).status).toBe(409);
    expect((await answer(parent, event, maya, 'going')).body.code).toBe('event_cancelled');
  });

  test('ruling 10: the toggle silences the alert and keeps the re-sync', async () => {
    const { club, add, coach, u10 } = await scheduled();
    const quiet = await club.addUser('parent', { notifyEvents: 0 });
    await club.addChild('Isla', u10, [quiet]);
    await coach.patch(`/events/${(await add()).id}`, { status: 'cancelled' });
    expect(await quiet.pushes()).toMatchObject([{ alert: 0 }, { alert: 0 }]);
  });

  test('a squad that is taken off an event is told so and loses its earlier alerts', async () => {
    const { add, admin, parent, u14 } = await scheduled();
    const event = await add();
    await admin.patch(`/events/${event.id}`, { venueName: 'The Dome' });
    await admin.patch(`/events/${event.id}`, { squadIds: [u14.id] });
    expect(await alerts(parent)).toEqual([`No longer on Maya’s schedule: ${event.title}`]);
  });

  test('a guardian who still sees the event is told which child has left it', async () => {
    const { club, add, admin, coach, parent, squadParent, u10, u14 } = await scheduled();
    await club.addChild('Leo', u14, [parent, coach]);
    await club.addChild('Leo', u14, [admin]);
    const away = await club.addChild('Isla', u14, [squadParent]);
    const event = await add({ squadIds: [u10.id, u14.id] }, admin);
    await answer(squadParent, event, away, 'not_going');
    await admin.patch(`/events/${event.id}`, { squadIds: [u10.id] });
    for (const user of [parent, coach, admin]) {
      expect(await alerts(user)).toEqual(['No longer on Leo’s schedule: Training']);
    }
    expect(await alerts(squadParent)).toEqual([]);
  });

  test('a new event within 48 hours alerts under the toggle, and again when a sibling’s squad joins it', async () => {
    const { club, add, admin, parent, squadParent, u10, u14 } = await scheduled();
    await club.addChild('Leo', u14, [parent]);
    await squadParent.patch('/users/me', { notifyPrefs: { events: false } });
    const event = await add({ startAt: club.inHours(47) });
    await admin.patch(`/events/${event.id}`, { notes: 'Shin pads' });
    await admin.patch(`/events/${event.id}`, { squadIds: [u10.id, u14.id] });
    expect(await alerts(parent)).toEqual(['New: Training', 'Now for another of your children: Training']);
    expect(await alerts(squadParent)).toEqual([]);
  });

  test('rulings 16 and 17: an event inside a guardian’s lead time is announced, unless reminders are off', async () => {
    const { club, add, coach, parent, squadParent, u10 } = await scheduled();
    const off = await club.addUser('parent', { remindersEnabled: 0 });
    await club.addChild('Isla', u10, [off]);
    await squadParent.patch('/users/me', { reminderLeadMin: 30 });
    const event = await add({ title: 'Extra', startAt: club.inHours(1) });
    await coach.patch(`/events/${event.id}`, { notes: 'Shin pads' });
    await add({ title: 'Lead of none', startAt: club.inHours(1), reminderLeadMin: 0 });
    await add({ title: 'Long lead', reminderLeadMin: 3 * 24 * 60 });
    expect(await alerts(parent)).toEqual(['Coming up: Extra', 'New: Lead of none', 'Coming up: Long lead']);
    expect(await alerts(squadParent)).toEqual(['New: Extra', 'New: Lead of none', 'Coming up: Long lead']);
    expect(await alerts(off)).toEqual(['New: Extra', 'New: Lead of none']);
  });

  test('an edit that puts the reminder in the past announces the event', async () => {
    const { add, coach, parent } = await scheduled();
    await coach.patch(`/events/${(await add()).id}`, { reminderLeadMin: 3 * 24 * 60 });
    expect(await alerts(parent)).toEqual(['Coming up: Training']);
  });

  test('nobody is alerted about an event that is over', async () => {
    const { club, add, coach, parent } = await scheduled();
    const event = await add({ startAt: club.inHours(-5), endAt: club.inHours(-4) });
    await coach.patch(`/events/${event.id}`, { venueName: 'The Dome' });
    expect(await alerts(parent)).toEqual([]);
  });
});

describe('RSVP', () => {
  test('ruling 3: a child has one answer, the last, which both guardians and no other family see', async () => {
    const { club, add, coach, parent, squadParent, u10 } = await scheduled();
    const partner = await club.addUser('parent');
    const emeka = await club.addChild('Emeka', u10, [parent, partner]);
    const event = await add();
    await answer(parent, event, emeka, 'going');
    const { body } = await answer(partner, event, emeka, 'not_going');
    expect(body).toMatchObject({ answer: 'not_going', guardianId: partner.id });
    for (const user of [parent, partner, coach]) {
      expect((await user.get(`/rsvps?eventId=${event.id}`)).body.items).toEqual([body]);
      expect((await user.pushes()).map((push) => push.alert)).toEqual([0, 0, 0]);
    }
    expect((await squadParent.get(`/rsvps?eventId=${event.id}`)).body.items).toEqual([]);
    expect(await squadParent.pushes()).toHaveLength(1);
  });

  test('ruling 1: only a guardian answers, whatever their role, and only for a child in the event', async () => {
    const { club, add, coach, otherCoach, parent, u10, u14, maya, zoe } = await scheduled();
    const event = await add();
    expect((await answer(parent, event, zoe, 'going')).status).toBe(404);
    expect((await answer(coach, event, maya, 'going')).status).toBe(403);
    expect((await answer(parent, event, maya, 'maybe')).status).toBe(400);
    expect((await answer(parent, event, await club.addChild('Emeka', u14, [parent]), 'going')).status).toBe(400);
    expect((await answer(otherCoach, event, await club.addChild('Ravi', u10, [otherCoach]), 'going')).status).toBe(200);
    expect((await otherCoach.get(`/events/${event.id}/attendance`)).status).toBe(403);
  });

  test.each(['rsvpDeadline', 'startAt'])('ruling 11: the server’s clock closes answers at %s', async (field) => {
    const { club, add, parent, maya } = await scheduled();
    const event = await add({ [field]: club.inHours(0.1) });
    expect((await answer(parent, event, maya, 'going')).status).toBe(200);
    club.advance(6 * 60_000);
    expect(await answer(parent, event, maya, 'not_going')).toMatchObject({
      status: 409,
      body: { message: 'Deadline passed; message the coach.' },
    });
    expect((await parent.get('/events')).body.items).toMatchObject([
      { answersClosed: true, rsvps: [{ answer: 'going' }] },
    ]);
  });

  test('rulings 4 and 11: a coach sees their own squad, with non-responders and namesakes told apart', async () => {
    const { club, add, admin, coach, parent, u10, u14, maya } = await scheduled();
    await club.addChild('Maya', u10, [await club.addUser('parent', { displayName: 'Jo Owen' })]);
    const event = await add({ squadIds: [u10.id, u14.id] }, admin);
    await answer(parent, event, maya, 'going');
    expect((await coach.get(`/events/${event.id}/attendance`)).body.items).toMatchObject([
      { firstName: 'Maya', answer: 'going', guardianName: 'Amara Okafor' },
      { firstName: 'Maya', answer: null, guardianName: 'Jo Owen' },
      { firstName: 'Zoë', answer: null, guardianName: null },
    ]);
    expect((await admin.get(`/events/${event.id}/attendance`)).body.items).toHaveLength(4);
    expect((await parent.get(`/events/${event.id}/attendance`)).status).toBe(403);
  });
});
