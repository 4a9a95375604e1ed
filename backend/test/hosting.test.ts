import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../src/platform/config';
import { createLogger } from '../src/platform/logger';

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

/** Runs the real entry points against one fresh data folder. */
function operator() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'club-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true, force: true }));
  return (entry, args = [], env = {}) => {
    const file = fileURLToPath(new URL(`../src/${entry}.ts`, import.meta.url));
    const child = spawn(process.execPath, ['--import', 'tsx', file, ...args], { env: { DATA_DIR, PORT: '0', ...env } });
    onTestFinished(() => void child.kill('SIGKILL'));
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
    return {
      child,
      ended: once(child, 'close').then(([code]) => ({ code, output })),
      async prints(pattern) {
        await expect.poll(() => output, { timeout: 60_000 }).toMatch(pattern);
        return output.match(pattern)[0];
      },
    };
  };
}

test('the server prints its setup link, sends an operator’s invitation, and drains on SIGTERM', async () => {
  const run = operator();
  const server = run('main');
  const { origin, port } = new URL(await server.prints(/http:\S+\/setup\?token=\S+/));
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
