import { TOTP } from 'otpauth';
import { expect, test } from 'vitest';
import { resetTwoStep } from '../src/auth/twoStep';
import { write } from '../src/platform/context';
import { peopledClub } from './support';

const PUBLIC = { config: { publicUrl: 'https://club.example.org' } };
const codedClub = () => peopledClub({ parts: { newCode: () => '123456' } });
const closed = (socket) => new Promise((resolve) => socket.on('disconnect', resolve));

async function enrol(club, user) {
  const { secret } = (await user.post('/two-step/offer')).body;
  const appCode = () => new TOTP({ secret }).generate({ timestamp: club.ctx.now() });
  const { recoveryCodes } = (await user.post('/two-step/confirm', { code: appCode() })).body;
  club.advance(30_000);
  return { appCode, recoveryCodes, secret };
}

async function firstStep(club, { email }) {
  await club.nobody.post('/auth/request-code', { email });
  const { body } = await club.nobody.post('/auth/verify-code', { email, code: '123456' });
  return { body, finish: (code) => club.nobody.post('/auth/two-step', { email, ticket: body.ticket, code }) };
}

test('both routes need the second step, and neither a code nor a ticket works twice', async () => {
  const { club, parent } = await codedClub();
  const { appCode, recoveryCodes } = await enrol(club, parent);
  const byCode = await firstStep(club, parent);
  expect(Object.keys(byCode.body)).toEqual(['ticket']);
  const code = appCode();
  const { accessToken } = (await byCode.finish(code)).body;
  expect((await byCode.finish(recoveryCodes[0])).body.code).toBe('ticket_expired');
  expect((await (await firstStep(club, parent)).finish(code)).status).toBe(400);

  const login = { email: parent.email, password: 'violet kettle on the pier' };
  expect((await club.client(accessToken).put('/auth/password', { password: login.password })).status).toBe(204);
  const { body } = await club.nobody.post('/auth/login', login);
  expect(Object.keys(body)).toEqual(['ticket']);
  const answer = { ...body, email: parent.email, code: recoveryCodes[0].toUpperCase() };
  expect((await club.nobody.post('/auth/two-step', answer)).body.user.id).toBe(parent.id);
  expect((await (await firstStep(club, parent)).finish(recoveryCodes[0])).status).toBe(400);
});

test('one code sent twice at once lets one in', async () => {
  const { club, parent } = await codedClub();
  const code = (await enrol(club, parent)).appCode();
  const steps = [await firstStep(club, parent), await firstStep(club, parent)];
  const answers = await Promise.all(steps.map((step) => step.finish(code)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('guesses are limited across tickets, and a ticket lapses', async () => {
  const { club, parent } = await codedClub();
  const { appCode } = await enrol(club, parent);
  const step = await firstStep(club, parent);
  for (let tries = 0; tries < 5; tries++) expect((await step.finish('aaaa-aaaa-aaaa')).status).toBe(400);
  expect((await (await firstStep(club, parent)).finish(appCode())).status).toBe(429);
  club.advance(16 * 60_000);
  expect((await step.finish(appCode())).body.code).toBe('ticket_expired');
  expect((await (await firstStep(club, parent)).finish(appCode())).status).toBe(200);
});

test('enrolling needs a right code, ends other sign-ins and stores no secret in the clear', async () => {
  const { club, parent } = await codedClub();
  const elsewhere = await club.signIn(parent.id);
  const offer = (await parent.post('/two-step/offer')).body;
  const stale = new TOTP({ secret: offer.secret }).generate({ timestamp: 0 });
  expect((await parent.post('/two-step/confirm', { code: stale })).status).toBe(400);
  expect((await firstStep(club, parent)).body.accessToken).toBeDefined();
  const { secret } = await enrol(club, parent);
  expect((await elsewhere.get('/users/me')).status).toBe(401);
  expect((await parent.post('/two-step/offer')).status).toBe(409);
  expect(JSON.stringify(await club.ctx.db.selectFrom('authenticators').selectAll().execute())).not.toContain(secret);
});

test('a sign-in older than 15 minutes needs an emailed code to enrol', async () => {
  const { club, parent } = await codedClub();
  club.advance(15 * 60_000);
  const { body } = await club.nobody.post('/auth/refresh', { refreshToken: parent.refreshToken });
  const offer = (code?) => club.client(body.accessToken).post('/two-step/offer', { code });
  expect((await offer()).body.code).toBe('code_required');
  await club.nobody.post('/auth/request-code', { email: parent.email });
  expect((await offer('654321')).status).toBe(400);
  expect((await offer('123456')).body.secret).toBeDefined();
});

test('a short recovery code from the first release still works', async () => {
  const { club, parent } = await codedClub();
  const { recoveryCodes } = await enrol(club, parent);
  expect(recoveryCodes[0]).toMatch(/^(\w{6}-){3}\w{6}$/);
  const hash = club.ctx.keys.sign('recovery', `${parent.id}\nabcdefghjkmn`);
  await club.ctx.db.insertInto('recoveryCodes').values({ userId: parent.id, hash }).execute();
  expect((await (await firstStep(club, parent)).finish('abcd-efgh-jkmn')).status).toBe(200);
});

test('new recovery codes replace the old, and turning off needs a code', async () => {
  const { club, parent } = await codedClub();
  const { appCode, recoveryCodes } = await enrol(club, parent);
  const { body } = await parent.post('/two-step/recovery-codes', { code: appCode() });
  expect((await parent.post('/two-step/turn-off', { code: recoveryCodes[0] })).status).toBe(400);
  expect((await parent.post('/two-step/turn-off', { code: body.recoveryCodes[0] })).status).toBe(204);
  expect((await parent.get('/two-step')).body).toEqual({ isOn: false, isRequired: false, recoveryCodesLeft: 0 });
});

test('with a public address an admin can do nothing until enrolled, and cannot turn it off', async () => {
  const { club, admin, coach } = await peopledClub(PUBLIC);
  expect((await admin.get('/users')).body.code).toBe('two_step_required');
  await expect(admin.socket()).rejects.toThrow('two-step');
  expect((await admin.get('/users/me')).body.owesTwoStep).toBe(true);
  const { appCode } = await enrol(club, admin);
  expect((await admin.get('/users')).status).toBe(200);
  expect((await admin.post('/two-step/turn-off', { code: appCode() })).status).toBe(403);

  const dropped = closed(await coach.socket());
  await admin.patch(`/users/${coach.id}`, { role: 'admin' });
  await dropped;
});

test('the club can require it of coaches, which closes their sockets', async () => {
  const { club, admin, coach, parent } = await peopledClub();
  const dropped = closed(await coach.socket());
  expect((await coach.put('/club/two-step', { requiredOfCoaches: true })).status).toBe(403);
  await admin.put('/club/two-step', { requiredOfCoaches: true });
  await dropped;
  expect((await coach.get('/posts')).body.code).toBe('two_step_required');
  expect((await parent.get('/posts')).status).toBe(200);
  await enrol(club, coach);
  expect((await coach.get('/posts')).status).toBe(200);
});

test('another admin or the operator resets it', async () => {
  const { club, admin, coach } = await codedClub();
  await enrol(club, admin);
  await enrol(club, coach);
  expect((await admin.delete(`/users/${admin.id}/two-step`)).status).toBe(403);
  expect((await coach.delete(`/users/${admin.id}/two-step`)).status).toBe(403);
  expect((await admin.delete(`/users/${coach.id}/two-step`)).status).toBe(204);
  expect((await coach.get('/users/me')).status).toBe(401);
  await write(club.ctx, (tx) => resetTwoStep(tx, null, admin.id));
  expect((await firstStep(club, admin)).body.accessToken).toBeDefined();
});

test('a member lists and signs out their own devices only', async () => {
  const { club, parent, coach } = await peopledClub();
  const phone = await club.signIn(parent.id);
  await club.nobody.post('/auth/refresh', { refreshToken: phone.refreshToken }, { 'user-agent': 'okhttp/4.12' });
  expect((await parent.get('/devices')).body.items).toMatchObject([
    { id: parent.signInId, isCurrent: true },
    { id: phone.signInId, isCurrent: false, name: 'The app on Android' },
  ]);
  expect((await coach.delete(`/devices/${phone.signInId}`)).status).toBe(404);
  expect((await parent.delete(`/devices/${phone.signInId}`)).status).toBe(204);
  expect((await phone.get('/users/me')).status).toBe(401);
  expect((await parent.delete('/devices')).status).toBe(204);
  expect((await parent.get('/users/me')).status).toBe(401);
});

test('an admin ends anyone’s sign-ins, finished or half done', async () => {
  const { club, admin, coach, parent } = await codedClub();
  const { appCode } = await enrol(club, parent);
  const halfDone = await firstStep(club, parent);
  const dropped = closed(await parent.socket());
  expect((await coach.delete(`/users/${parent.id}/sign-ins`)).status).toBe(403);
  expect((await admin.delete(`/users/${parent.id}/sign-ins`)).status).toBe(204);
  await dropped;
  expect((await halfDone.finish(appCode())).status).toBe(400);
  expect((await admin.get(`/users/${parent.id}/security`)).body).toEqual({ twoStepIsOn: true, deviceCount: 0 });
});
