import { expect, test } from 'vitest';
import { peopledClub } from './support';

test('a member reads their own account, and a stranger gets 401', async () => {
  const { club, parent, maya } = await peopledClub();
  expect((await parent.get('/users/me')).body.children).toEqual([maya]);
  expect((await club.nobody.get('/users/me')).status).toBe(401);
});

test.each([
  ['malformed JSON', '{"a":', 400, /not valid JSON/],
  ['a list for an object', '[]', 400, /JSON object/],
  ['a reserved field name', '{"notifyPrefs":{"constructor":1}}', 400, /constructor/],
  ['a null character', '{"displayName":"a\\u0000"}', 400, /null character/],
  ['deep nesting', `${'{"a":'.repeat(50)}1${'}'.repeat(50)}`, 400, /nested/],
  ['a lead past seven days', '{"reminderLeadMin":10081}', 400, /Reminder lead time must be at most 10080/],
  ['an oversized body', JSON.stringify({ displayName: 'a'.repeat(300_000) }), 413, /larger than 256 kB/],
])('%s is refused with its cause', async (_name, body, status, cause) => {
  const { club, parent } = await peopledClub();
  const headers = { authorization: `Bearer ${parent.accessToken}`, 'content-type': 'application/json' };
  const response = await club.server.app.inject({ method: 'PATCH', url: '/api/users/me', headers, body });
  expect(response.statusCode).toBe(status);
  expect(response.json().message).toMatch(cause);
});

test('ruling 30: a write sent again with its retry key takes effect once', async () => {
  const { parent } = await peopledClub();
  const send = () => parent.patch('/users/me', { reminderLeadMin: 0 }, { 'idempotency-key': 'k' });
  expect((await send()).body.reminderLeadMin).toBe(0);
  await parent.patch('/users/me', { reminderLeadMin: 30 });
  expect((await send()).body.reminderLeadMin).toBe(0);
  expect((await parent.get('/users/me')).body.reminderLeadMin).toBe(30);
});
