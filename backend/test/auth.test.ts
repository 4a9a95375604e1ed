import { DAY_MS, MINUTE_MS } from '@academy/contract/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { io } from 'socket.io-client';
import { setupLinkIfEmpty } from '../src/auth/setup';
import { suspendUser } from '../src/people/suspension';
import { write } from '../src/platform/context';
import { emptyClub } from './support';
import { clubWithPat, email, other, password } from './support/pat';

describe('codes', () => {
  test('ruling 2: Pat@Example.org is invited, and pat@example.org signs in to the same account', async () => {
    const club = await emptyClub({ parts: { newCode: () => '123456' } });
    const admin = await club.addUser('admin');
    const invited = await admin.post('/users', { email: 'Pat@Example.org', role: 'parent', displayName: 'Pat' });
    await club.nobody.post('/auth/request-code', { email: ' PAT@example.org ' });
    const { body } = await club.nobody.post('/auth/verify-code', { email, code: ' 123 456 ' });
    expect(body.user).toMatchObject({ id: invited.body.id, status: 'active' });
    expect((await club.client(body.accessToken).get('/users/me')).status).toBe(200);
  });

  test('an uninvited email gets 403 on all three routes, no email and no sign-in', async () => {
    const { club, post, rows } = await clubWithPat();
    for (const path of ['request-code', 'verify-code', 'login']) {
      const reply = await post(path, { email: 'who@example.org', code: '000000', password });
      expect([reply.status, reply.body.message]).toEqual([403, 'Ask the club for an invite.']);
    }
    await club.runJobs();
    expect(club.emails).toEqual([]);
    expect(await rows('signIns')).toHaveLength(1);
  });

  test('a code works once, even in a race, and nothing secret is stored in the clear', async () => {
    const { post, askCode, rows } = await clubWithPat();
    const code = await askCode();
    expect(JSON.stringify(await rows('signInCodes'))).not.toContain(`"${code}"`);
    const replies = await Promise.all([1, 2, 3, 4].map(() => post('verify-code', { email, code })));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400, 400, 400]);
    const { accessToken, refreshToken } = replies.find((reply) => reply.status === 200).body;
    const stored = JSON.stringify(await Promise.all(['signIns', 'accessTokens', 'throttles', 'audit'].map(rows)));
    for (const secret of [accessToken, ...refreshToken.split('.'), email, '192.0.2.1'])
      expect(stored).not.toContain(secret);
    expect((await rows('audit')).map((row) => row.action)).toEqual(
      expect.arrayContaining(['sign_in.started', 'sign_in.failed']),
    );
  });

  test('a code lasts ten minutes', async () => {
    const { club, post, askCode } = await clubWithPat();
    const code = await askCode();
    club.advance(10 * MINUTE_MS);
    expect((await post('verify-code', { email, code })).body.fields.code).toMatch(/expired/);
  });

  test('five wrong tries spend a code, asking again does not reset them, and the parent elsewhere still gets in', async () => {
    const { club, from, post, askCode, enter } = await clubWithPat();
    const home = from('192.0.2.2');
    const code = await askCode();
    for (let i = 0; i < 5; i++) expect((await post('verify-code', { email, code: other(code) })).status).toBe(400);
    expect((await home('verify-code', { email, code })).status).toBe(400);
    expect((await enter()).status).toBe(429);
    expect((await enter(home)).status).toBe(200);
    club.advance(15 * MINUTE_MS);
    expect((await enter()).status).toBe(200);
  });

  test('guessers and askers on other networks cannot spend or displace a parent’s code', async () => {
    const { from, post, askCode } = await clubWithPat();
    const code = await askCode();
    for (let i = 0; i < 8; i++) await from(`198.51.100.${i}`)('verify-code', { email, code: other(code) });
    expect((await from('198.51.100.9')('verify-code', { email, code })).status).toBe(400);
    for (let i = 0; i < 4; i++) await askCode(from(`198.51.100.${i}`));
    expect((await post('verify-code', { email, code })).status).toBe(200);
  });

  test('a code asked for on Wi-Fi works on mobile data', async () => {
    const { from, askCode } = await clubWithPat();
    expect((await from('192.0.2.2')('verify-code', { email, code: await askCode() })).status).toBe(200);
  });

  test('the addresses of one IPv6 subscriber share their limits', async () => {
    const { from } = await clubWithPat();
    const guess = async (address) => (await from(address)('verify-code', { email, code: '111111' })).status;
    for (let i = 1; i <= 5; i++) await guess(`2001:db8::${i}`);
    expect([await guess('2001:db8:0:0:a:b:c:d'), await guess('2001:db8:0:1::1')]).toEqual([429, 400]);
  });

  test('failures from many networks close the account to new networks only', async () => {
    const { from, enter } = await clubWithPat();
    await enter();
    for (let i = 0; i < 50; i++) await from(`198.51.100.${i}`)('verify-code', { email, code: '111111' });
    expect((await enter(from('192.0.2.9'))).status).toBe(429);
    expect((await enter()).status).toBe(200);
  });

  test('requests are limited, and one made elsewhere leaves a parent’s code alone', async () => {
    const { from, post, askCode } = await clubWithPat();
    const code = await askCode();
    const elsewhere = from('192.0.2.2');
    for (let i = 0; i < 5; i++) await askCode(elsewhere);
    expect((await elsewhere('request-code', { email })).status).toBe(429);
    expect((await post('verify-code', { email, code })).status).toBe(200);
  });

  test('one parent signs in 35 times, and a hundred families share one Wi-Fi', { timeout: 60_000 }, async () => {
    const { club, post } = await clubWithPat({ parts: { newCode: () => '123456' } });
    const addresses = Array(35).fill(email);
    for (let i = 0; i < 100; i++) addresses.push((await club.addUser('parent')).email);
    for (const address of addresses) {
      expect((await post('request-code', { email: address })).status).toBe(200);
      expect((await post('verify-code', { email: address, code: '123456' })).status).toBe(200);
    }
  });

  test('after 20 unknown emails a network is answered alike for all, and members still get in', async () => {
    const { post, enter } = await clubWithPat({ parts: { newCode: () => '123456' } });
    for (let i = 0; i < 20; i++) expect((await post('request-code', { email: `${i}@example.org` })).status).toBe(403);
    for (const path of ['request-code', 'verify-code', 'login']) {
      const guess = { code: '111111', password };
      expect(await post(path, { ...guess, email: 'who@example.org' })).toEqual(await post(path, { ...guess, email }));
    }
    expect((await enter()).status).toBe(200);
  });

  test('ruling 7: 000000 works at any time in the demo, and never for a real club', async () => {
    const demo = await clubWithPat({ parts: { standingCode: '000000' } });
    for (let i = 0; i < 8; i++) expect((await demo.post('verify-code', { email, code: '000000' })).status).toBe(200);
    expect((await (await clubWithPat()).post('verify-code', { email, code: '000000' })).status).toBe(400);
  });
});

describe('staying signed in', () => {
  test('an access token lasts 15 minutes, and five refreshes at once leave one working sign-in', async () => {
    const { club, pat, post } = await clubWithPat();
    club.advance(15 * MINUTE_MS);
    expect((await pat.get('/users/me')).status).toBe(401);
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => post('refresh', { refreshToken: pat.refreshToken })));
    expect(new Set(replies.map((reply) => reply.body.refreshToken)).size).toBe(1);
    for (const { body } of replies) expect((await club.client(body.accessToken).get('/users/me')).status).toBe(200);
  });

  test('a lost reply signs nobody out, but reusing a spent token ends the sign-in', async () => {
    const { club, pat, post } = await clubWithPat();
    const refresh = ({ refreshToken }) => post('refresh', { refreshToken });
    await refresh(pat);
    club.advance(DAY_MS);
    const second = (await refresh(pat)).body;
    expect(second.refreshToken).not.toBe(pat.refreshToken);
    const third = (await refresh(second)).body;
    expect((await refresh(pat)).status).toBe(401);
    expect((await refresh(third)).status).toBe(401);
    expect((await club.client(third.accessToken).get('/users/me')).status).toBe(401);
  });

  test.each([
    ['parent', [89, 89, 89, 89, 8], 1],
    ['parent', [89], 90],
    ['coach', [29], 1],
  ])('a %s who refreshes after %j days is out %i days later', async (role, gaps, last) => {
    const { club, post } = await clubWithPat();
    let { refreshToken } = await club.addUser(role);
    for (const days of gaps) {
      club.advance(days * DAY_MS);
      await club.runJobs();
      ({ refreshToken } = (await post('refresh', { refreshToken })).body);
      expect(refreshToken).toBeDefined();
    }
    club.advance(last * DAY_MS);
    expect((await post('refresh', { refreshToken })).status).toBe(401);
  });

  test('a browser holds its refresh token in a cookie, which outlives the browser only when asked', async () => {
    const { post, enter } = await clubWithPat();
    const { body, cookie } = await enter(post, { 'x-refresh-cookie': 'session' });
    expect(body.refreshToken).toBeUndefined();
    expect(cookie).toMatch(/^refresh=[^;]+; Path=\/api\/auth; HttpOnly; SameSite=Strict$/);
    const headers = { 'x-refresh-cookie': 'keep', cookie: String(cookie).split(';')[0] };
    expect((await post('refresh', {}, headers)).cookie).toMatch(/Max-Age=31536000/);
    expect((await post('logout', {}, headers)).cookie).toMatch(/^refresh=;/);
    expect((await post('refresh', {}, headers)).status).toBe(401);
  });

  test('a cookie that is not kept works only in the tabs that signed in', async () => {
    const { post, enter } = await clubWithPat();
    const tab = (key, reply = undefined) => ({
      'x-refresh-cookie': 'session',
      ...(key && { 'x-tab-key': key }),
      ...(reply && { cookie: String(reply.cookie).split(';')[0] }),
    });
    const both = await enter(post, tab('second', await enter(post, tab('first'))));
    const refresh = async (key) => (await post('refresh', {}, tab(key, both))).status;
    expect(await Promise.all(['first', 'second', 'later', ''].map(refresh))).toEqual([200, 200, 401, 401]);
    await post('logout', {}, tab('later', both));
    expect(await refresh('first')).toBe(401);
  });

  test('signing in again ends the sign-in that the device had, and no other', async () => {
    const { club, pat, post, enter } = await clubWithPat();
    const first = await enter(post, { 'x-refresh-cookie': 'keep' });
    const second = await enter(post, { 'x-refresh-cookie': 'keep', cookie: String(first.cookie).split(';')[0] });
    const third = await enter(post, { authorization: `Bearer ${second.body.accessToken}` });
    const status = async ({ accessToken }) => (await club.client(accessToken).get('/users/me')).status;
    expect(await Promise.all([first.body, second.body, third.body, pat].map(status))).toEqual([401, 401, 200, 200]);
  });

  test('either token signs out that device alone', async () => {
    const { club, pat, post } = await clubWithPat();
    const [phone, tablet] = [await club.signIn(pat.id), await club.signIn(pat.id)];
    expect((await phone.post('/auth/logout')).status).toBe(204);
    await post('logout', { refreshToken: tablet.refreshToken });
    const statuses = await Promise.all(
      [phone, tablet, pat].map(async (device) => (await device.get('/users/me')).status),
    );
    expect(statuses).toEqual([401, 401, 200]);
  });

  test('a connected parent is suspended: the socket closes, refresh is refused and sign-in answers 403', async () => {
    const { club, pat, post, askCode } = await clubWithPat();
    const code = await askCode();
    const socket = await pat.socket();
    const closed = new Promise((resolve) => socket.on('disconnect', resolve));
    await write(club.ctx, (tx) => suspendUser(tx, null, pat.id));
    await closed;
    expect((await post('refresh', { refreshToken: pat.refreshToken })).status).toBe(401);
    for (const path of ['request-code', 'verify-code', 'login'])
      expect((await post(path, { email, code, password })).status).toBe(403);
  });

  test('a socket opens from the club’s own pages only', async () => {
    const { club, pat } = await clubWithPat();
    const opens = (origin) => {
      const options = {
        auth: { token: pat.accessToken },
        extraHeaders: { origin },
        reconnection: false,
        forceNew: true,
      };
      const socket = io(club.url, { ...options, transports: ['websocket'] });
      onTestFinished(() => void socket.close());
      return new Promise((resolve) =>
        socket.on('connect', () => resolve(true)).on('connect_error', () => resolve(false)),
      );
    };
    expect([await opens(club.url), await opens('https://other.example'), await opens('null')]).toEqual([
      true,
      false,
      false,
    ]);
  });
});

test('the setup link makes one first admin, once, and a refused form stores nothing', async () => {
  const club = await emptyClub();
  const token = new URL(await setupLinkIfEmpty(club.ctx)).hash.replace('#token=', '');
  const form = { token, clubName: 'Harbour FC', timeZone: 'Europe/Dublin', displayName: 'Pat', email };
  expect((await club.nobody.get('/setup')).body.timeZones).toContain('Europe/London');
  expect((await club.nobody.post('/setup', { ...form, token: 'wrong' })).status).toBe(403);
  expect((await club.nobody.post('/setup', { ...form, timeZone: 'Mars' })).body.fields.timeZone).toMatch(/Time zone/);
  const replies = await Promise.all([1, 2].map(() => club.nobody.post('/setup', form)));
  expect(replies.map((reply) => reply.status).sort()).toEqual([201, 403]);
  expect(replies.find((reply) => reply.status === 201).body.user).toMatchObject({
    role: 'admin',
    club: { name: 'Harbour FC', zone: { name: 'Europe/Dublin' } },
  });
  expect(await setupLinkIfEmpty(club.ctx)).toBeNull();
});
