import { expect, test } from 'vitest';
import { photo } from '../matrix/scene';
import { heard, send } from '../support/chat';
import { hasPostgres } from '../support/club';
import { openDevice } from './device';
import { eventually, newsPost, storedClub } from './rig';

async function twoProcesses() {
  const cast = await storedClub();
  const [one, two] = await Promise.all([cast.start(), cast.start()]);
  return { ...cast, one, two };
}

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

test('200 families book 10 places at once across two processes', async () => {
  const { club, admin, u10, one, two } = await twoProcesses();
  const when = { startAt: club.inHours(48), endAt: club.inHours(49), venueName: 'Mill Lane' };
  const sessionId = (await admin.post('/sessions', { ...when, title: 'Camp', capacity: 10 })).body.id;
  const families = [];
  for (const n of upTo(200)) {
    const guardian = await club.addUser('parent');
    families.push({ api: (n % 2 ? one : two).as(guardian), childId: (await club.addChild('Sam', u10, [guardian])).id });
  }
  const replies = await Promise.all(families.map(({ api, childId }) => api.post('/bookings', { sessionId, childId })));

  expect(replies.filter(({ status }) => status !== 201)).toEqual([]);
  const stored = await club.ctx.db.selectFrom('bookings').select(['id', 'status', 'position']).execute();
  const withStatus = (status) => stored.filter((booking) => booking.status === status);
  expect(withStatus('confirmed')).toHaveLength(10);
  expect(
    withStatus('waitlisted')
      .map(({ position }) => position)
      .sort((a, b) => a - b),
  ).toEqual(upTo(190));
  const told = replies.map(({ body: { id, status, position } }) => ({ id, status, position }));
  expect(told).toEqual(expect.arrayContaining(stored));
}, 180_000);

test('images and limits on guesses are the same at either process', async () => {
  const { admin, parent, one, two } = await twoProcesses();
  const image = (await one.as(admin).post('/images', await photo())).body;
  expect((await two.as(admin).post('/posts', { ...newsPost('Cup'), imageFileId: image.id })).status).toBe(201);
  const [first, second] = await Promise.all([one, two].map((server) => server.as(parent).get(`/images/${image.id}`)));
  expect([first.status, second.body]).toEqual([200, first.body]);

  const guesses = await Promise.all(
    upTo(12).map((n) => (n % 2 ? one : two).as().post('/auth/verify-code', { email: parent.email, code: '111111' })),
  );
  expect(guesses.map(({ status }) => status).sort()).toEqual([...Array(5).fill(400), ...Array(7).fill(429)]);
});

test.runIf(hasPostgres)('a push reaches a device at either process, once', async () => {
  const { admin, parent, otherParent, one, two } = await twoProcesses();
  const inboxes = [heard(await one.as(parent).socket(), 'push'), heard(await two.as(otherParent).socket(), 'push')];
  await one.as(admin).post('/posts', newsPost('From one'));
  await two.as(admin).post('/posts', newsPost('From two'));
  for (const inbox of inboxes)
    await eventually(() => inbox.map(({ body }) => body).sort()).toEqual(['From one', 'From two']);
});

test('messages and their pushes arrive once and in order through dropped connections', async () => {
  const { club, coach, parent, maya, start } = await storedClub();
  // Only PostgreSQL carries live events between processes.
  const [one, two = one] = await Promise.all(hasPostgres ? [start(), start()] : [start()]);
  const { id } = (await parent.post('/conversations', { withUserId: coach.id, childId: maya.id })).body;
  const devices = { parent: await openDevice(one, parent, id), coach: await openDevice(two, coach, id) };
  await Promise.all(
    Object.entries(devices).map(async ([name, device]) => {
      for (const n of upTo(40)) await device.send(`${name}-${n}`, n % 6 === 0);
    }),
  );

  const stored = await club.ctx.db.selectFrom('messages').select('text').orderBy('seq').execute();
  const texts = stored.map(({ text }) => text);
  for (const [name, device] of Object.entries(devices)) {
    expect(texts.filter((text) => text.startsWith(name))).toEqual(upTo(40).map((n) => `${name}-${n}`));
    await eventually(device.texts).toEqual(texts);
    await eventually(() => device.pushes.filter(({ alert }) => alert).length).toBe(40);
  }
}, 180_000);

test('a change of access in one process holds in another, for requests and for open sockets', async () => {
  const { admin, parent, squadParent, coach, otherCoach, maya, zoe, callum, u14, start } = await storedClub();
  const second = await start();
  const there = second.as;
  const reads = async (user, child) => (await there(user).get(`/children/${child.id}`)).status;
  const threadOf = async (guardian, child) =>
    (await guardian.post('/conversations', { withUserId: coach.id, childId: child.id })).body.id;
  const [aboutMaya, aboutZoe] = [await threadOf(parent, maya), await threadOf(squadParent, zoe)];
  const [parentSocket, coachSocket] = [await there(parent).socket(), await there(coach).socket()];
  const toParent = heard(parentSocket, 'message:new');
  await send(coachSocket, aboutMaya, 'Before');
  await expect.poll(() => toParent.length, { timeout: 20_000 }).toBe(1);
  expect([await reads(parent, maya), await reads(coach, zoe), await reads(otherCoach, callum)]).toEqual([
    200, 200, 200,
  ]);

  await admin.patch(`/children/${maya.id}`, { guardianIds: [] });
  expect(await reads(parent, maya)).toBe(404);
  expect((await send(parentSocket, aboutMaya, 'After')).ok).toBe(false);
  expect((await send(coachSocket, aboutMaya, 'After')).ok).toBe(false);

  await admin.post('/children/move', { childIds: [zoe.id], squadId: u14.id });
  expect(await reads(coach, zoe)).toBe(404);
  expect((await send(coachSocket, aboutZoe, 'After')).ok).toBe(false);

  await admin.patch(`/users/${otherCoach.id}`, { role: 'parent' });
  expect(await reads(otherCoach, callum)).toBe(404);

  await admin.patch(`/users/${parent.id}`, { status: 'suspended' });
  expect((await there(parent).get('/users/me')).status).toBe(401);
  await expect.poll(() => parentSocket.connected, { timeout: 20_000 }).toBe(false);
  expect([coachSocket.connected, toParent.length]).toEqual([true, 1]);
});

test('limits on guesses outlast a server that is killed and started again', async () => {
  const { club, parent, start } = await storedClub();
  const guess = async ({ url }) =>
    (await club.client(undefined, url).post('/auth/verify-code', { email: parent.email, code: '111111' })).status;
  const before = await start();
  const statuses = [];
  for (let i = 0; i < 5; i++) statuses.push(await guess(before));
  await before.stop('SIGKILL');

  const after = await start();
  expect([...statuses, await guess(after)]).toEqual([400, 400, 400, 400, 400, 429]);
});
