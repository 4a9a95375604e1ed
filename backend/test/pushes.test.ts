import { expect, test } from 'vitest';
import { write } from '../src/platform/context';
import { queuePush } from '../src/outbox/pushes';
import { peopledClub } from './support';

function alertUsers(club, users, title, extra = {}) {
  const draft = { topic: 'events', alert: { title, body: 'Body', path: '/schedule' }, ...extra };
  return write(club.ctx, (tx) =>
    queuePush(
      tx,
      users.map((user) => user.id),
      draft,
    ),
  );
}
const titles = (reply) => reply.body.items.map((push) => push.title);

test('a device catches up oldest first, a page at a time, on its own pushes only', async () => {
  const { club, parent, otherParent } = await peopledClub();
  for (const title of ['A', 'B', 'C', 'D']) await alertUsers(club, [parent], title);
  await alertUsers(club, [otherParent], 'Not theirs');
  const [seen] = await parent.pushes();

  const first = await parent.get(`/pushes?after=${seen.id}&limit=2`);
  const second = await parent.get(`/pushes?after=${seen.id}&limit=2&cursor=${first.body.nextCursor}`);
  expect([titles(first), titles(second), second.body.nextCursor]).toEqual([['B', 'C'], ['D'], null]);
});

test('the list of alerts is newest first and leaves out silent re-syncs', async () => {
  const { club, parent } = await peopledClub();
  await alertUsers(club, [parent], 'A');
  await alertUsers(club, [parent], '', { alert: undefined });
  await alertUsers(club, [parent], 'B');
  expect(titles(await parent.get('/pushes'))).toEqual(['B', '', 'A']);
  expect(titles(await parent.get('/pushes?alertsOnly=true'))).toEqual(['B', 'A']);
});

test('ruling 6: a push that names a child is hidden once the child is no longer theirs', async () => {
  const { club, parent, coach, maya, u14 } = await peopledClub();
  await alertUsers(club, [parent, coach], 'Maya', { childId: maya.id });
  await alertUsers(club, [parent, coach], 'Club');
  for (const user of [parent, coach]) expect(titles(await user.get('/pushes?after=0'))).toEqual(['Maya', 'Club']);

  await club.ctx.db.deleteFrom('guardianships').where('childId', '=', maya.id).execute();
  await club.ctx.db.updateTable('children').set({ squadId: u14.id }).where('id', '=', maya.id).execute();
  for (const user of [parent, coach]) expect(titles(await user.get('/pushes?after=0'))).toEqual(['Club']);
});

test('a connected device gets a push over its socket', async () => {
  const { club, parent } = await peopledClub();
  const socket = await parent.socket();
  const received = new Promise((resolve) => socket.on('push', resolve));
  await alertUsers(club, [parent], 'A');
  await club.runJobs();
  expect(await received).toEqual((await parent.get('/pushes')).body.items[0]);
});

test('a push token belongs to the last sign-in that registered it, until it is cleared', async () => {
  const { parent, otherParent } = await peopledClub();
  const tokens = async (user) => (await user.get('/users/me')).body.pushTokens;
  expect((await parent.put('/pushes/token', { token: 'phone-1' })).status).toBe(204);
  expect(await tokens(parent)).toEqual(['phone-1']);

  await otherParent.put('/pushes/token', { token: 'phone-1' });
  expect([await tokens(parent), await tokens(otherParent)]).toEqual([[], ['phone-1']]);
  await otherParent.delete('/pushes/token');
  expect(await tokens(otherParent)).toEqual([]);
});

test('bad input names its field, and nothing is open without a sign-in', async () => {
  const { club, parent } = await peopledClub();
  for (const after of ['soon', '-1', '1e30']) {
    expect((await parent.get(`/pushes?after=${after}`)).body.fields).toHaveProperty('after');
  }
  expect((await parent.get(`/pushes?after=${Number.MAX_SAFE_INTEGER}`)).body.items).toEqual([]);
  expect((await parent.put('/pushes/token', { token: ' ' })).body.fields).toEqual({ token: 'Push token is required.' });
  for (const path of ['/pushes', '/reminders/sources']) expect((await club.nobody.get(path)).status).toBe(401);
});
