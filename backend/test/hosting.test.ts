import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, openSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { startSmtp } from '../../bench/support/smtpServer';
import { readConfig } from '../src/platform/config';
import { createLogger } from '../src/platform/logger';
import { emptyClub } from './support';
import { freePort, operator, scratchFolder } from './support/operator';

const LIVE = { PUBLIC_URL: 'https://club.example.org/', SMTP_URL: 'smtps://club:hunter2@mail.example.org' };

test('with no settings it is a trial on loopback, and a public club may listen anywhere', () => {
  expect(readConfig({ PORT: '', HOST: '' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    publicUrl: null,
    trustProxy: false,
  });
  expect(readConfig({ ...LIVE, HOST: '0.0.0.0', TRUST_PROXY: 'loopback, 192.0.2.0/24' })).toMatchObject({
    publicUrl: 'https://club.example.org',
    mailFrom: 'club@club.example.org',
  });
});

test.each([
  ['HOST', { HOST: '0.0.0.0' }],
  ['HOST', { HOST: '127.example.org' }],
  ['PUBLIC_URL', { ...LIVE, PUBLIC_URL: 'http://club.example.org' }],
  ['PUBLIC_URL', { ...LIVE, PUBLIC_URL: 'https://example.org/club' }],
  ['SMTP_URL', { ...LIVE, SMTP_URL: '' }],
  ['SMTP_URL', { SMTP_URL: 'club:hunter2@mail.example.org' }],
  ['PORT', { PORT: '70000' }],
  ['MAIL_FROM', { MAIL_FROM: 'The club' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://club:hunter2@db.example.org' }],
  ['TRUST_PROXY', { TRUST_PROXY: '1' }],
  ['CLUB_KEY', { CLUB_KEY: 'hunter2' }],
  ['BACKUP_DAYS', { BACKUP_DAYS: '-1' }],
  ['LOG_LEVEL', { LOG_LEVEL: 'loud' }],
])('a bad %s is named and not repeated: %j', (name, env) => {
  expect(() => readConfig(env)).toThrow(new RegExp(`^${name} (?!.*hunter2)`));
});

test('a logged error keeps its code and stack, and loses what it quotes', () => {
  const lines = [];
  const err = Object.assign(new Error('Bad row\n    at Maya O.'), { code: '23505', detail: 'pat@example.org' });
  createLogger('info', { write: (line) => lines.push(line) }).error({ err }, 'request failed');
  expect(lines[0]).toMatch(/23505.*hosting\.test/);
  expect(lines[0]).not.toMatch(/Maya|pat@/);
});

test('the server prints its setup link, sends an operator’s invitation, and drains on SIGTERM', async () => {
  const run = operator();
  const server = run('main');
  const { origin, port } = new URL(await server.prints(/http:\S+\/setup#token=\S+/));
  expect((await run('cli', ['add-admin', ' Pat@Example.org']).ended).code).toBe(0);
  await server.prints(/Email to pat@example\.org/);
  expect(await run('main', [], { PORT: port }).ended).toMatchObject({
    code: 1,
    output: expect.stringContaining('set PORT'),
  });

  const headers = { 'content-type': 'application/json', expect: '100-continue', connection: 'close' };
  const unfinished = request(`${origin}/api/auth/request-code`, { method: 'POST', headers });
  await once(unfinished, 'continue');
  server.child.kill('SIGTERM');
  await pause(300);
  const [response] = await once(unfinished.end(JSON.stringify({ email: 'pat@example.org' })), 'response');
  expect(response.resume().statusCode).toBeLessThan(300);
  expect((await server.ended).code).toBe(0);
}, 120_000);

test('add-admin works with the server down, and explains what it refuses', async () => {
  const run = operator();
  expect((await run('cli', ['add-admin', 'pat@example.org']).ended).code).toBe(0);
  const refusals = await Promise.all(
    [['pat@example.org'], ['pat'], []].map((args) => run('cli', ['add-admin', ...args]).ended),
  );
  expect(refusals).toEqual(
    ['already belongs', 'must be an email address', 'Usage'].map((words) => ({
      code: 1,
      output: expect.stringContaining(words),
    })),
  );
  const server = run('main');
  await server.prints(/Email to pat@example\.org/);
  server.child.kill('SIGTERM');
  expect((await server.ended).output).not.toContain('/setup');
}, 120_000);

test('reset-two-step finds the account by its email, and says when there is nothing to reset', async () => {
  const run = operator();
  await run('cli', ['add-admin', 'pat@example.org']).ended;
  const reset = async (email) => (await run('cli', ['reset-two-step', email]).ended).output;
  expect(await reset('Pat@Example.org')).toContain('not on for this account');
  expect(await reset('sam@example.org')).toContain('Nobody in the club');
}, 120_000);

test('a command that is given the wrong folder does not pass a new club off as the real one', async () => {
  const folder = scratchFolder();
  const say = async (...words) => (await operator(folder)('cli', words).ended).output;
  expect(await say('reset-two-step', 'pat@example.org')).toContain('holds no club');
  expect(existsSync(join(folder, 'club.sqlite'))).toBe(false);
  expect(await say('add-admin', 'pat@example.org')).toContain(`${folder} held no club`);
  expect(await say('add-admin', 'sam@example.org')).not.toContain('no club');
}, 120_000);

test('a start that cannot go on says what to change, with no stack and no password', async () => {
  const file = join(scratchFolder(), 'a-file');
  writeFileSync(file, '');
  const damaged = scratchFolder();
  writeFileSync(join(damaged, 'club.sqlite'), 'These are not the pages of a database.'.repeat(200));
  const cases = [
    [{ DATA_DIR: join(file, 'data') }, 'set DATA_DIR to another folder'],
    [{ BACKUP_DIR: file }, 'set BACKUP_DIR to another folder'],
    [{ DATA_DIR: damaged }, 'restore a backup'],
    [
      { DATABASE_URL: `postgres://club:hunter2@127.0.0.1:${await freePort()}/club` },
      'Check that PostgreSQL is running',
    ],
  ];
  for (const [env, advice] of cases) {
    const { code, output } = await operator()('main', [], env).ended;
    expect({ code, output }).toEqual({ code: 1, output: expect.stringContaining(advice) });
    expect(output).not.toMatch(/hunter2|\n\s+at /);
  }
}, 120_000);

test('the server logs JSON that names routes and not addresses, and keeps its files private', async () => {
  const dataDir = scratchFolder();
  const server = operator(dataDir)('main', [], { LOG_LEVEL: 'debug' });
  const origin = await server.prints(/http:[\d./:]+/);
  await fetch(`${origin}/api/children/maya?search=Okafor`);
  await server.prints(/backup made/);
  server.child.kill('SIGTERM');
  const { output } = await server.ended;
  expect(output.match(/^\{.*/gm).map((line) => JSON.parse(line))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ msg: 'started', database: 'SQLite', address: origin }),
      expect.objectContaining({ msg: 'request', route: '/api/children/:id', status: 401 }),
      expect.objectContaining({ msg: 'stopping', signal: 'SIGTERM' }),
    ]),
  );
  expect(output).not.toMatch(/maya|Okafor/);
  for (const name of ['club.sqlite', 'club.key']) expect(statSync(join(dataDir, name)).mode & 0o777).toBe(0o600);
}, 120_000);

test.runIf(existsSync('/dev/full'))('a log that cannot be written does not stop the server', async () => {
  const env = { DATA_DIR: scratchFolder(), PORT: String(await freePort()), LOG_LEVEL: 'debug', BACKUP_DAYS: '0' };
  const stdio = ['ignore', openSync('/dev/full', 'w'), 'inherit'];
  const server = spawn(process.execPath, ['--import', 'tsx', 'backend/src/main.ts'], { env, stdio });
  onTestFinished(() => void server.kill('SIGKILL'));
  const health = async () => (await fetch(`http://127.0.0.1:${env.PORT}/api/health`)).status;
  await expect.poll(health, { timeout: 50_000 }).toBe(200);
  expect(await health()).toBe(200);
  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});

test('the health route answers 503 while the database does not', async () => {
  const { ctx, nobody } = await emptyClub({ config: { logLevel: 'silent' } });
  await ctx.db.schema.alterTable('club').renameTo('away').execute();
  expect(await nobody.get('/health')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  await ctx.db.schema.alterTable('away').renameTo('club').execute();
  expect(await nobody.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('test-email reports what the mail server said', async () => {
  const onRcptTo = ({ address }, _session, done) =>
    done(address.startsWith('pat') ? null : new Error('No such mailbox'));
  const smtp = await startSmtp({ onRcptTo });
  onTestFinished(smtp.close);
  const env = { SMTP_URL: smtp.url };
  const send = (to) => operator()('cli', ['test-email', to], env).ended;
  expect(await Promise.all([send('pat@example.org'), send('sam@example.org')])).toEqual([
    { code: 0, output: expect.stringContaining('accepted') },
    { code: 1, output: expect.stringContaining('No such mailbox') },
  ]);
});
