import { expect, test } from 'vitest';
import { peopledClub } from './support';

const WHOLE_CLUB = { all: true, squadIds: [] };
const to = (...squads) => ({ all: false, squadIds: squads.map((squad) => squad.id) });
const draft = (audience, extra = {}) => ({
  type: 'achievement',
  title: 'Cup win',
  body: 'Well done.',
  audience,
  ...extra,
});
const publish = async (author, audience, extra = {}) => (await author.post('/posts', draft(audience, extra))).body;
const titles = async (reader) => (await reader.get('/posts')).body.items.map((post) => post.title);
const alerts = async (reader) => (await reader.pushes()).filter((push) => push.alert);

test('a squad post reaches its guardians and coaches, and is missing for everyone else (ruling 29)', async () => {
  const { club, coach, parent, otherParent, otherCoach, u10 } = await peopledClub();
  const created = await coach.post('/posts', draft(to(u10)));
  expect(created).toMatchObject({ status: 201, body: { authorRole: 'coach', pinned: false, imageFileId: null } });

  expect(await titles(parent)).toEqual(['Cup win']);
  expect(await alerts(parent)).toMatchObject([{ topic: 'feed', body: 'Cup win' }]);
  expect(await alerts(coach)).toEqual([]);
  const path = `/posts/${created.body.id}`;
  for (const outsider of [otherParent, otherCoach]) {
    expect(await titles(outsider)).toEqual([]);
    expect(await outsider.pushes()).toEqual([]);
    for (const reply of [outsider.get(path), outsider.patch(path, { title: 'x' }), outsider.delete(path)]) {
      expect((await reply).status).toBe(404);
    }
  }
  expect((await club.nobody.get('/posts')).status).toBe(401);
});

test('everyone sees a club-wide post, and a toggle silences its alert but not the refresh', async () => {
  const { admin, parent, otherParent, otherCoach } = await peopledClub();
  await parent.patch('/users/me', { notifyPrefs: { feed: false } });
  await publish(admin, { all: true });
  for (const reader of [parent, otherParent, otherCoach]) expect(await titles(reader)).toEqual(['Cup win']);
  expect(await alerts(otherParent)).toHaveLength(1);
  expect((await parent.pushes()).at(-1)).toMatchObject({ topic: 'feed', alert: 0 });
});

test('ruling 8: a coach posts only to their own squads, and admins see every post', async () => {
  const { club, admin, coach, parent, u10, u14 } = await peopledClub();
  await club.addChild('Ruby', u14, [coach]);
  for (const audience of [WHOLE_CLUB, to(u14), to(u10, u14)]) {
    expect((await coach.post('/posts', draft(audience))).status).toBe(403);
  }
  expect((await parent.post('/posts', draft(to(u10)))).status).toBe(403);
  const post = await publish(coach, to(u10));
  expect((await coach.patch(`/posts/${post.id}`, { audience: WHOLE_CLUB })).status).toBe(403);
  expect(await titles(admin)).toEqual(['Cup win']);
  expect(await admin.pushes()).toMatchObject([{ topic: 'feed', alert: 0 }]);
});

test('rulings 1 and 6: a coach reads their child’s squad, and a change of squad holds at once', async () => {
  const { club, coach, otherCoach, u10, u14 } = await peopledClub();
  const ruby = await club.addChild('Ruby', u14, [coach]);
  await publish(otherCoach, to(u14));
  expect(await titles(coach)).toEqual(['Cup win']);
  await club.ctx.db.updateTable('children').set({ squadId: u10.id }).where('id', '=', ruby.id).execute();
  expect(await titles(coach)).toEqual([]);
});

test('pinned posts come first, then the newest, across pages', async () => {
  const { admin, parent } = await peopledClub();
  for (const title of 'abcde') await publish(admin, WHOLE_CLUB, { title, pinned: 'ac'.includes(title) });
  const seen = [];
  let cursor = '';
  do {
    const { body } = await parent.get(`/posts?limit=2&cursor=${cursor}`);
    seen.push(...body.items.map((post) => post.title));
    cursor = body.nextCursor;
  } while (cursor);
  expect(seen.join('')).toBe('caedb');
  expect((await parent.get('/posts?cursor=nonsense')).status).toBe(400);
});

test('only an admin pins, and a pin is neither an edit nor a second alert', async () => {
  const { admin, coach, parent, u10 } = await peopledClub();
  expect((await coach.post('/posts', draft(to(u10), { pinned: true }))).status).toBe(403);
  const path = `/posts/${(await publish(coach, to(u10))).id}`;
  expect((await coach.patch(path, { pinned: true })).status).toBe(403);
  expect((await admin.patch(path, { pinned: true })).body).toMatchObject({ pinned: true, editedAt: null });
  expect((await parent.pushes()).map((push) => push.alert)).toEqual([1, 0]);
  expect((await coach.patch(path, { title: 'Shield win' })).body).toMatchObject({
    pinned: true,
    editedAt: expect.any(String),
  });
});

test('only its author and admins edit or delete a post', async () => {
  const { club, admin, coach, otherCoach, parent, u10 } = await peopledClub();
  await club.addChild('Ruby', u10, [otherCoach]);
  for (const allowed of [coach, admin]) {
    const path = `/posts/${(await publish(coach, to(u10))).id}`;
    for (const reader of [parent, otherCoach]) {
      expect((await reader.patch(path, { title: 'x' })).status).toBe(403);
      expect((await reader.delete(path)).status).toBe(403);
    }
    expect((await allowed.patch(path, { body: 'Edited.' })).body.body).toBe('Edited.');
    expect((await allowed.delete(path)).status).toBe(204);
  }
  expect(await titles(parent)).toEqual([]);
  expect(await alerts(parent)).toEqual([]);
});

test('a new audience is alerted, and the old one loses the post and its alert', async () => {
  const { admin, coach, parent, otherParent, u10, u14 } = await peopledClub();
  const path = `/posts/${(await publish(coach, to(u10))).id}`;
  await admin.patch(path, { audience: to(u14) });
  expect(await titles(parent)).toEqual([]);
  expect(await parent.pushes()).toMatchObject([{ alert: 0 }]);
  expect(await alerts(otherParent)).toHaveLength(1);
  await admin.patch(path, { audience: WHOLE_CLUB });
  expect(await alerts(otherParent)).toHaveLength(1);
  expect((await coach.get(path)).body).toMatchObject({ canEdit: false, canDelete: true });
});

test('bad input names its field and stores nothing', async () => {
  const { admin } = await peopledClub();
  const longest = { title: 'x'.repeat(120), body: 'x'.repeat(4000) };
  const post = await publish(admin, WHOLE_CLUB, longest);
  const cases = [
    ['title', { title: '  ' }],
    ['title', { title: 'x'.repeat(121) }],
    ['body', { body: '' }],
    ['body', { body: 'x'.repeat(4001) }],
    ['type', { type: 'gossip' }],
    ['audience', { audience: null }],
    ['audience', { audience: 'all' }],
    ['audience.squadIds', { audience: to() }],
    ['audience.squadIds', { audience: to({ id: 'gone' }) }],
    ['imageFileId', { imageFileId: 'gone' }],
    ['imageFileId', { imageFileId: '' }],
  ] as const;
  for (const [field, bad] of cases) {
    for (const reply of [
      await admin.post('/posts', draft(WHOLE_CLUB, bad)),
      await admin.patch(`/posts/${post.id}`, bad),
    ]) {
      expect(reply.status, JSON.stringify(bad)).toBe(400);
      expect(Object.keys(reply.body.fields)).toContain(field);
    }
  }
  expect((await admin.post('/posts', draft(undefined))).body.fields).toEqual({ audience: 'Audience is required.' });
  expect((await admin.get('/posts')).body.items).toMatchObject([longest]);
});

test('ruling 30: a retried post is published once', async () => {
  const { coach, parent, u10 } = await peopledClub();
  await Promise.all([1, 2].map(() => coach.post('/posts', draft(to(u10)), { 'idempotency-key': 'once' })));
  expect(await titles(parent)).toHaveLength(1);
  expect(await alerts(parent)).toHaveLength(1);
});
