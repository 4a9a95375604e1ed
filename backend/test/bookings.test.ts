import fc from 'fast-check';
import { expect, test } from 'vitest';
import { releaseBookingsOf } from '../src/bookings/release';
import { write } from '../src/platform/context';
import { peopledClub } from './support';

async function sessionClub(extra = {}) {
  const cast = await peopledClub();
  const { club, admin } = cast;
  const details = { title: 'Camp', startAt: club.inHours(48), endAt: club.inHours(50), venueName: 'Park', capacity: 1 };
  const { body: session } = await admin.post('/sessions', { ...details, ...extra });
  return {
    ...cast,
    details,
    session,
    book: (user, child) => user.post('/bookings', { sessionId: session.id, childId: child.id }),
    change: (body, user = admin) => user.patch(`/sessions/${session.id}`, body),
    places: async (user = admin) =>
      (await user.get(`/bookings?sessionId=${session.id}`)).body.items.map(
        (b) => `${b.childName} ${b.position ?? b.status}`,
      ),
  };
}

/** Maya has the one place, then Zoë and Callum wait. */
async function fullClub() {
  const c = await sessionClub();
  const first = (await c.book(c.parent, c.maya)).body;
  const second = (await c.book(c.squadParent, c.zoe)).body;
  await c.book(c.otherParent, c.callum);
  return { ...c, first, second };
}

const cancel = (user, booking) => user.patch(`/bookings/${booking.id}`, { status: 'cancelled' });
const alerts = async (user) => (await user.pushes()).filter((push) => push.alert).map((push) => push.title);

test('cancelling a confirmed booking promotes and notifies position 1, once, and the rest close up', async () => {
  const c = await fullClub();
  expect(await c.places()).toEqual(['Maya O. confirmed', 'Zoë O. 1', 'Callum O. 2']);
  expect((await cancel(c.parent, c.first)).body.status).toBe('cancelled');
  await cancel(c.parent, c.first);
  expect(await c.places()).toEqual(['Zoë O. confirmed', 'Callum O. 1']);
  expect(await alerts(c.squadParent)).toEqual(['Zoë has a place']);
  expect(await alerts(c.otherParent)).toEqual([]);
});

test('known failure: capacity 1 and two requests at once give one confirmed and one at position 1', async () => {
  const c = await sessionClub();
  const replies = await Promise.all([c.book(c.parent, c.maya), c.book(c.squadParent, c.zoe)]);
  expect(replies.map(({ body }) => `${body.status} ${body.position}`).sort()).toEqual([
    'confirmed null',
    'waitlisted 1',
  ]);
});

test('ruling 18: not twice from either guardian, and booking again goes to the back', async () => {
  const c = await fullClub();
  const father = await c.club.addUser('coach');
  await c.club.ctx.db.insertInto('guardianships').values({ childId: c.maya.id, userId: father.id }).execute();
  expect((await c.book(father, c.maya)).status).toBe(409);
  expect((await c.book(c.squadParent, c.zoe)).status).toBe(409);
  await cancel(father, c.first);
  expect((await c.book(c.parent, c.maya)).body).toMatchObject({ status: 'waitlisted', position: 2 });
  expect((await father.get('/bookings?mine=true')).body.items).toHaveLength(1);
});

test('ruling 19: leaving the waitlist closes up the positions', async () => {
  const c = await fullClub();
  await cancel(c.squadParent, c.second);
  expect(await c.places()).toEqual(['Maya O. confirmed', 'Callum O. 1']);
});

test('ruling 19: raising capacity promotes in order, and lowering it below the confirmed count is refused', async () => {
  const c = await fullClub();
  expect((await c.change({ capacity: 2 })).body).toMatchObject({ placesLeft: 0, waitlistLength: 1 });
  expect(await c.places()).toEqual(['Maya O. confirmed', 'Zoë O. confirmed', 'Callum O. 1']);
  expect((await c.change({ capacity: 1 })).body.fields.capacity).toContain('at least 2');
});

test('ruling 19: nothing is booked or promoted after the start', async () => {
  const c = await fullClub();
  c.club.advance(49 * 3_600_000);
  const [parent, admin] = [await c.club.signIn(c.parent.id), await c.club.signIn(c.admin.id)];
  await cancel(parent, c.first);
  await c.change({ capacity: 5 }, admin);
  expect((await c.book(parent, c.maya)).body.code).toBe('session_started');
  expect(await c.places(admin)).toEqual(['Zoë O. 1', 'Callum O. 2']);
});

test('ruling 19: cancelling a session notifies all its families, and is final', async () => {
  const c = await fullClub();
  await c.change({ status: 'cancelled' });
  await c.change({ status: 'cancelled' });
  expect(await alerts(c.parent)).toEqual(['Maya’s session is cancelled']);
  expect(await alerts(c.otherParent)).toEqual(['Callum’s session is cancelled']);
  expect(await c.places()).toEqual([]);
  expect((await c.change({ status: 'open' })).status).toBe(409);
  expect((await c.book(c.parent, c.maya)).status).toBe(409);
});

test('a closed session takes no bookings but still promotes, and a move alerts its families', async () => {
  const c = await fullClub();
  await c.change({ status: 'closed', venueName: 'Sports hall' });
  await cancel(c.admin, c.first);
  expect((await c.book(c.parent, c.maya)).body.code).toBe('session_closed');
  expect(await alerts(c.parent)).toEqual(['Maya’s session has changed', 'The club cancelled Maya’s booking']);
  expect(await c.places()).toEqual(['Zoë O. confirmed', 'Callum O. 1']);
});

test('a child who leaves passes their place on', async () => {
  const c = await fullClub();
  await write(c.club.ctx, (tx) => releaseBookingsOf(tx, c.maya.id));
  expect(await c.places()).toEqual(['Zoë O. confirmed', 'Callum O. 1']);
});

test('rulings 3 and 29: a family sees only its own bookings and its squads’ sessions', async () => {
  const c = await sessionClub();
  await c.change({ squadIds: [c.u10.id] });
  const { body: booking } = await c.book(c.parent, c.maya);
  const sibling = await c.club.addChild('Emeka', c.u14, [c.parent]);
  expect((await c.otherParent.get('/sessions')).body.items).toEqual([]);
  expect((await c.squadParent.get('/sessions')).body.items).toMatchObject([{ placesLeft: 0, bookings: [] }]);
  expect(await c.places(c.squadParent)).toEqual([]);
  const unseen = [
    c.book(c.otherParent, c.callum),
    c.book(c.parent, c.zoe),
    cancel(c.squadParent, booking),
    c.change({}, c.otherParent),
  ];
  for (const reply of await Promise.all(unseen)) expect(reply.status).toBe(404);
  const barred = [
    c.book(c.parent, sibling),
    c.book(c.coach, c.zoe),
    c.change({}, c.coach),
    c.coach.post('/sessions', c.details),
  ];
  for (const reply of await Promise.all(barred)) expect(reply.status).toBe(403);
});

test('bad input names its field and stores nothing', async () => {
  const c = await sessionClub();
  const bad = [
    { capacity: 0 },
    { capacity: 201 },
    { capacity: 1.5 },
    { title: ' ' },
    { startAt: '' },
    { endAt: c.details.startAt },
    { squadIds: ['x'] },
  ];
  for (const fields of bad) {
    for (const reply of [
      await c.admin.post('/sessions', { ...c.details, ...fields }),
      await c.change({ venueName: 'Hall', ...fields }),
    ]) {
      expect([reply.status, Object.keys(reply.body.fields)]).toEqual([400, Object.keys(fields)]);
    }
  }
  expect((await c.admin.get('/sessions')).body.items).toEqual([c.session]);
});

test('both lists are paged', async () => {
  const c = await fullClub();
  await c.admin.post('/sessions', c.details);
  for (const path of ['/sessions', '/bookings']) {
    const all = (await c.admin.get(path)).body.items;
    const { nextCursor } = (await c.admin.get(`${path}?limit=1`)).body;
    expect((await c.admin.get(`${path}?cursor=${nextCursor}`)).body.items).toEqual(all.slice(1));
  }
});

test('property: never over capacity, positions 1 to n with no gap, first come first served', async () => {
  const { club, admin, parent, u10, details } = await sessionClub();
  const childIds = [];
  for (const name of 'ABCDEF') childIds.push((await club.addChild(name, u10, [parent])).id);
  const step = fc.record({
    act: fc.constantFrom('book', 'book', 'book', 'cancel', 'resize'),
    childId: fc.constantFrom(...childIds),
    size: fc.integer({ min: 1, max: 4 }),
  });

  const property = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 24, size: 'max' }), async (steps) => {
    const sessionId = (await admin.post('/sessions', details)).body.id;
    // The model is one queue in order of arrival, whose first `capacity` entries have places.
    let queue = [];
    let { capacity } = details;
    for (const { act, childId, size } of steps) {
      const held = queue.find((entry) => entry.childId === childId);
      if (act === 'book') {
        const { status, body } = await parent.post('/bookings', { sessionId, childId });
        expect(status).toBe(held ? 409 : 201);
        if (!held) queue.push({ id: body.id, childId });
      } else if (act === 'resize') {
        const fits = size >= Math.min(capacity, queue.length);
        expect((await admin.patch(`/sessions/${sessionId}`, { capacity: size })).status).toBe(fits ? 200 : 400);
        if (fits) capacity = size;
      } else if (held) {
        await cancel(parent, held);
        queue = queue.filter((entry) => entry !== held);
      }
      expect((await admin.get(`/bookings?sessionId=${sessionId}`)).body.items).toMatchObject(
        queue.map((entry, index) => ({
          ...entry,
          status: index < capacity ? 'confirmed' : 'waitlisted',
          position: index < capacity ? null : index - capacity + 1,
        })),
      );
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 25 });
}, 120_000);
