import { hash } from '@node-rs/argon2';
import { expect, test } from 'vitest';
import { LEAKED_DIGESTS } from '../src/auth/leakedPasswords';
import { clubWithPat, email, other, password } from './support/pat';

const next = 'amber lantern under the stairs';

async function patWithPassword(chosen = password) {
  const scene = await clubWithPat();
  const me = scene.club.client((await scene.enter()).body.accessToken);
  expect((await me.put('/auth/password', { password: chosen })).status).toBe(204);
  return {
    ...scene,
    me,
    signsIn: async (tried) => (await scene.post('login', { email, password: tried })).status === 200,
  };
}

test('one set after a code sign-in ends the other sign-ins, and then signs in', async () => {
  const { club, pat, post, enter, rows } = await clubWithPat();
  const me = club.client((await enter()).body.accessToken);
  expect((await me.get('/auth/password')).body).toEqual({ isSet: false, needsCode: false });
  expect((await me.put('/auth/password', { password })).status).toBe(204);
  expect((await rows('passwords'))[0].hash).toMatch(/^\$argon2id\$/);
  expect((await pat.get('/users/me')).status).toBe(401);
  expect((await me.get('/users/me')).status).toBe(200);
  expect((await post('login', { email, password: `${password} ` })).status).toBe(400);
  expect((await post('login', { email, password })).body.user.id).toBe(pat.id);
});

test('an older sign-in needs a fresh code to set one', async () => {
  const { pat, askCode } = await clubWithPat();
  expect((await pat.put('/auth/password', { password })).body.fields.code).toMatch(/required/);
  const code = await askCode();
  expect((await pat.put('/auth/password', { password, code: other(code) })).status).toBe(400);
  expect((await pat.put('/auth/password', { password, code })).status).toBe(204);
});

test('short, long and common ones are refused with the cause', async () => {
  const { club, enter } = await clubWithPat();
  const me = club.client((await enter()).body.accessToken);
  const cause = async (value) => (await me.put('/auth/password', { password: value })).body.fields.password;
  expect(await cause('fourteen chars')).toMatch(/at least 15/);
  expect(await cause(password.padEnd(129, 'x'))).toMatch(/at most 128/);
  for (const common of [
    'passwordpassword',
    'Manchester United 1!',
    '123456789012345',
    'qwertyuiopasdfgh',
    email,
    'Mailcreated5240',
    'I love my country 1988',
    'Sunshine20242025',
  ])
    expect(await cause(common)).toMatch(/too easy/);
  expect(LEAKED_DIGESTS.split(' ').length).toBeGreaterThan(3000);
});

test('guesses sent together stop at five, and a code is still a way in', async () => {
  const { post, enter } = await clubWithPat();
  const replies = await Promise.all(Array.from({ length: 8 }, () => post('login', { email, password })));
  expect(replies.filter((reply) => reply.status === 429)).toHaveLength(3);
  expect((await enter()).status).toBe(200);
});

test('changing one takes the current one, and guesses at that are limited', async () => {
  const { me, signsIn } = await patWithPassword();
  const change = (currentPassword, to = next) => me.put('/auth/password', { password: to, currentPassword });
  expect((await change(undefined)).body.fields.currentPassword).toMatch(/required/);
  expect((await change(next)).body.fields.currentPassword).toMatch(/not your current/);
  expect((await change(password)).status).toBe(204);
  expect([await signsIn(password), await signsIn(next)]).toEqual([false, true]);
  for (let i = 0; i < 5; i++) expect((await change('a guess', password)).status).toBe(400);
  expect((await change(next, password)).status).toBe(429);
});

test('a forgotten one is reset with an emailed code', async () => {
  const { me, askCode, signsIn } = await patWithPassword();
  expect((await me.put('/auth/password', { password: next, code: await askCode() })).status).toBe(204);
  expect(await signsIn(next)).toBe(true);
});

test('one is checked exactly as it was typed, and one from the first release still works', async () => {
  const typed = 'ﬁve cafés by the harbour';
  const { club, signsIn } = await patWithPassword(typed);
  expect([await signsIn(typed.normalize('NFKC')), await signsIn(typed)]).toEqual([false, true]);
  const released = { hash: await hash(typed.normalize('NFKC')), normalised: 1 as const };
  await club.ctx.db.updateTable('passwords').set(released).execute();
  expect(await signsIn(typed)).toBe(true);
});
