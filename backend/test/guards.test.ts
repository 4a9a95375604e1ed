import { expect, test } from 'vitest';
import { emptyClub, peopledClub } from './support';

const RETRY = { 'idempotency-key': 'once' };

test('a retried write gets its first reply until its sender loses the child, and never happens twice', async () => {
  const { club, admin, coach, maya, u14 } = await peopledClub();
  const note = { childId: maya.id, type: 'reflection', title: 'Passing', body: 'Head up', visibility: 'shared' };
  const first = await coach.post('/feedback', note, RETRY);
  expect((await coach.post('/feedback', note, RETRY)).body).toEqual(first.body);
  await admin.post('/children/move', { childIds: [maya.id], squadId: u14.id });
  const { status, body } = await coach.post('/feedback', note, RETRY);
  expect([status, Object.keys(body), body.code]).toEqual([409, ['code', 'message'], 'already_done']);
  expect(await club.ctx.db.selectFrom('feedback').select('id').execute()).toHaveLength(1);
});

test('erasing a family drops the kept reply to its export', async () => {
  const { admin, parent } = await peopledClub();
  const exported = () => admin.post(`/families/${parent.id}/export`, {}, RETRY);
  expect(JSON.stringify((await exported()).body)).toContain('Maya');
  await admin.delete(`/families/${parent.id}`);
  expect(JSON.stringify((await exported()).body)).not.toContain('Maya');
});

test('a search can travel in a header, and so stay out of a proxy’s log', async () => {
  const { admin, zoe, parent, u14 } = await peopledClub();
  const found = async (path, search) =>
    (await admin.get(path, undefined, { 'x-search': encodeURIComponent(search) })).body.items.map(({ id }) => id);
  expect(await found('/children', 'Zoë')).toEqual([zoe.id]);
  expect(await found('/users', parent.email)).toEqual([parent.id]);
  expect(await found('/squads', 'u14')).toEqual([u14.id]);
});

test('a search in a header keeps the rules of one in the address', async () => {
  const { admin } = await peopledClub();
  for (const path of ['/children', '/users', '/squads']) {
    for (const search of ['a%00b', 'a%20'.repeat(2000)]) {
      const { status, body } = await admin.get(path, undefined, { 'x-search': search });
      expect([path, status, Object.keys(body.fields ?? {})]).toEqual([path, 400, ['search']]);
    }
  }
});

test('a public club’s answers name their type, insist on HTTPS and are closed to other sites', async () => {
  const club = await emptyClub({ config: { publicUrl: 'https://club.example.org' } });
  for (const path of ['/auth/club', '/users/me']) {
    const headers = Object.fromEntries(
      (await club.nobody.get(path, undefined, { origin: 'https://other.example' })).headers,
    );
    expect(headers).toMatchObject({
      'content-type': 'application/json; charset=utf-8',
      'x-content-type-options': 'nosniff',
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'content-security-policy': expect.stringMatching(/default-src 'none';script-src 'self';.*frame-ancestors 'none'/),
      'cache-control': 'no-store',
    });
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  }
});

test('nothing beside the web build is served', async () => {
  const club = await emptyClub();
  for (const url of ['/.git/HEAD', '/package.json', '/..%2f..%2f.git/HEAD', '/data/club.key']) {
    expect((await club.server.app.inject({ url })).statusCode, url).toBeGreaterThanOrEqual(400);
  }
});

test('the audit log says whose conversation an admin read, and lists it under each of them', async () => {
  const { admin, parent, coach, otherParent, maya } = await peopledClub();
  const thread = await parent.post('/conversations', { withUserId: coach.id, childId: maya.id });
  await admin.get(`/conversations/${thread.body.id}/messages`);
  const about = async ({ id }) => (await admin.get(`/audit?kind=safeguarding&userId=${id}`)).body.items;
  const [entry] = await about(parent);
  expect(entry.detail).toEqual({ guardianId: parent.id, staffId: coach.id, childId: maya.id });
  expect(Object.values(entry.names).sort()).toEqual(['Amara Okafor', 'Dan Mercer', 'Helen Whitaker', 'Maya O.']);
  expect([await about(coach), await about(otherParent)]).toEqual([[entry], []]);
});
