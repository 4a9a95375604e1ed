import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { memoryMb } from '../../../bench/support/figures';
import { ALLOWANCE, createAllowance } from '../../src/platform/allowance';
import { write } from '../../src/platform/context';
import { takingTurns } from '../../src/platform/turns';
import { photo, upload } from '../matrix/scene';
import { peopledClub } from '../support';
import { send, threadClub } from '../support/chat';
import { column, eventually, newsPost, storedClub } from './rig';

const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const MB = 1024 * 1024;

test('the allowance takes a burst, refills with time, and outlasts a clock that is put back', () => {
  let now = 1_000_000;
  const spend = createAllowance(() => now);
  const spendAll = (count) => {
    times(count, () => spend('pat'));
    expect(() => spend('pat')).toThrow('Too many requests');
  };
  spendAll(ALLOWANCE.burst);
  now += 1000;
  spendAll(ALLOWANCE.perSecond);
  now -= 500_000;
  spendAll(0);
  now += 1000;
  spendAll(ALLOWANCE.perSecond);
  now += 3_600_000;
  spendAll(ALLOWANCE.burst);
});

test('a user’s requests and socket events share one allowance, and nobody else’s', async () => {
  let now = Date.now();
  const { parent, coach } = await peopledClub({ parts: { now: () => now } });
  const socket = await parent.socket();
  const replies = await Promise.all(times(ALLOWANCE.burst, () => socket.emitWithAck('unknown')));
  expect(replies.slice(-2).map(({ code }) => code)).toEqual(['not_found', 'too_many_requests']);
  const refused = await parent.get('/posts');
  expect([refused.status, refused.headers.get('retry-after'), (await coach.get('/posts')).status]).toEqual([
    429,
    '5',
    200,
  ]);
  now += 1000;
  expect((await parent.get('/posts')).status).toBe(200);
});

test('an address has an allowance for what it posts signed out, which members behind it do not need', async () => {
  const now = Date.now();
  const { club, parent } = await peopledClub({ parts: { now: () => now } });
  const post = async (remoteAddress) =>
    (await club.server.app.inject({ method: 'POST', url: '/api/auth/login', remoteAddress })).statusCode;
  for (let n = 0; n < ALLOWANCE.burst; n++) expect(await post('127.0.0.1')).toBe(400);
  expect([await post('127.0.0.1'), await post('127.0.0.2'), (await parent.get('/posts')).status]).toEqual([
    429, 400, 200,
  ]);
});

test('a socket may have 500 events waiting, and they are answered in order', async () => {
  const { club, id, parentSocket } = await threadClub();
  const waiting = await write(club.ctx, async () => {
    const first = times(500, (n) => send(parentSocket, id, `Message ${n}`, `${n}`));
    expect(await send(parentSocket, id, 'One too many')).toMatchObject({ ok: false, code: 'busy' });
    return first;
  });
  expect((await Promise.all(waiting)).map(({ result }) => result.seq)).toEqual(times(500, (n) => n + 1));
}, 120_000);

test('a user’s fifty-first socket closes their oldest', async () => {
  const { parent } = await peopledClub();
  const sockets = [await parent.socket(), ...(await Promise.all(times(50, parent.socket)))];
  await eventually(() => sockets.map(({ connected }) => connected)).toEqual([false, ...times(50, () => true)]);
});

test('a queue for costly work refuses what would overfill it, and then takes more', async () => {
  const inTurn = takingTurns({ atOnce: 2, mayWait: 3 });
  let running = 0;
  async function work() {
    const together = ++running;
    await new Promise(setImmediate);
    running--;
    return together;
  }
  const outcomes = await Promise.all(times(7, () => inTurn(work).catch(({ code }) => code)));
  expect([Math.max(...outcomes.slice(0, 5)), ...outcomes.slice(5), await inTurn(work)]).toEqual([2, 'busy', 'busy', 1]);
});

test('a request with too many values is refused, and a long list of faults is not gone through', async () => {
  const { admin } = await peopledClub();
  const refusal = async (squadIds) => (await admin.post('/posts', { ...newsPost('Kit'), audience: { squadIds } })).body;
  expect((await refusal(times(5001, () => 0))).message).toContain('more than 5000 entries');
  expect((await refusal(times(3, () => times(4000, () => 0)))).message).toContain('more than 10000 values');
  expect(Object.keys((await refusal(times(4000, () => ({})))).fields)).toHaveLength(1);
});

const MULTIPART = 'multipart/form-data; boundary=b';
const FILE_HEAD = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

function openPost(url, user, type, headers = {}) {
  const authorization = `Bearer ${user.accessToken}`;
  return request(url, {
    method: 'POST',
    agent: false,
    headers: { authorization, 'content-type': type, ...headers },
  }).on('error', () => undefined);
}

test('uploads that are abandoned, in their turn or before it, leave room for the next', async () => {
  const { club, coach } = await peopledClub();
  const abandoned = times(24, () => openPost(`${club.url}/api/images`, coach, MULTIPART, { expect: '100-continue' }));
  await Promise.all(abandoned.map((post) => once(post, 'continue').then(() => post.write(`${FILE_HEAD}half`))));
  await coach.get('/users/me');
  for (const post of abandoned.reverse()) post.destroy();
  expect((await coach.post('/images', await photo())).status).toBe(201);
});

/** Sends without end and with no stated length, until the server answers or hangs up. */
async function sendEndlessly(post, head) {
  const chunk = Buffer.alloc(64 * 1024, 'x');
  const source = Readable.from(
    (function* () {
      yield head;
      for (;;) yield chunk;
    })(),
  );
  source.pipe(post);
  const status = await new Promise((resolve) =>
    post.on('response', (reply) => resolve(reply.statusCode)).on('close', () => resolve('hung up')),
  );
  source.destroy();
  post.destroy();
  return status;
}

test.runIf(process.platform === 'linux')(
  'a flood of oversized input is refused within 250 MB more memory',
  async () => {
    const { club, admin, parent, start } = await storedClub();
    const server = await start();
    const before = memoryMb(server.pid, 'VmHWM');
    const endless = (path, type, head) => sendEndlessly(openPost(`${server.url}/api${path}`, admin, type), head);
    const streams = await Promise.all([
      ...times(20, () => endless('/posts', 'application/json', '{"title":"')),
      ...times(20, () => endless('/images', MULTIPART, FILE_HEAD)),
      ...times(8, () => endless('/images', MULTIPART, 'No boundary ever comes')),
      ...times(4, () =>
        endless('/roster/preview', MULTIPART, '--b\r\nContent-Disposition: form-data; name="choices"\r\n\r\n'),
      ),
    ]);
    expect(streams.filter((status) => status !== 413 && status !== 'hung up')).toEqual([]);
    const notAnImage = upload(Buffer.alloc(5 * MB));
    const uploads = await Promise.all(times(100, () => server.as(admin).post('/images', notAnImage)));
    expect(uploads.map(({ status }) => status)).toEqual(times(100, () => 400));
    const headers = { 'x-long': 'x'.repeat(20_000) };
    expect((await server.as(parent).get('/posts', undefined, headers)).status).toBe(431);

    const deep = `${'['.repeat(30_000)}${']'.repeat(30_000)}`;
    const socket = await server.as(parent).socket();
    const reply = await new Promise((resolve) => {
      socket.acks[9] = resolve;
      socket.io.engine.write(`29["join",{"conversationId":${deep}}]`);
    });
    expect(reply.message).toContain('nested more than 8');
    for (const packet of [`2["join","${'x'.repeat(70_000)}"]`, '5999999-["join"]', '2{', '2["disconnect"]', '9']) {
      const doomed = await server.as(parent).socket();
      await new Promise((resolve) => doomed.on('disconnect', resolve).io.engine.write(packet));
    }

    expect(memoryMb(server.pid, 'VmHWM') - before).toBeLessThan(250);
    expect([(await server.as(parent).get('/posts')).status, await column(club, 'images', 'id')]).toEqual([200, []]);
  },
  120_000,
);
