import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { routes } from '../../src/routers';
import { chatEvents } from '../../src/routers/chat';
import { ROWS } from '../matrix/rows';
import { CALLERS, setScene, upload } from '../matrix/scene';
import { damagedCopiesOf, variationsOf, WRONG_VALUES } from './oddInput';

const ODD_IDS = ['x', '%00', '%ZZ', '%F0%9F%98%80', '1e99', 'constructor', 'x'.repeat(99)];

let scene;
let ids;
let clock = Date.now();
const logged = [];
const tally = { sent: 0, pastValidation: 0 };

beforeAll(async () => {
  scene = await setScene({ now: () => clock, logTo: { write: (line) => logged.push(line) } });
  ids = Object.values(scene).flatMap((record) => record?.id ?? []);
});
afterEach(() => scene.reset());
afterAll(() => scene.club.close());

const inQuery = (query) =>
  new URLSearchParams(
    Object.entries(query ?? {}).flatMap(([name, value]) =>
      [value].flat().map((each) => [name, typeof each === 'string' ? each.slice(0, 500) : JSON.stringify(each)]),
    ),
  );

/** The good request of the access matrix, with its body, its query or its id varied. */
async function requestsFor(name, good) {
  const route = routes.find(({ method, path }) => `${method} ${path}` === name);
  const event = chatEvents.find((each) => `SOCKET ${each.name}` === name);
  const file = good.body instanceof FormData && Buffer.from(await good.body.get('file').arrayBuffer());
  const bodies = file ? damagedCopiesOf(file).map(upload) : variationsOf(route?.body ?? event?.payload, good.body, ids);
  return [
    ...[...bodies, ...(event ? WRONG_VALUES : [])].map((body) => ({ ...good, body })),
    ...variationsOf(route?.query, good.query, ids).map((query) => ({ ...good, query })),
    ...(name.includes(':id') ? [...ODD_IDS, ...ids.filter((_, n) => n % 6 === name.length % 6)] : []).map((id) => ({
      ...good,
      id,
    })),
    good,
  ];
}

test.each(ROWS)('%s', async (name, answers, { id, body, query, given } = {}) => {
  const [method, pattern] = name.split(' ');
  const allowed = answers.split(' ').lastIndexOf('ok') - answers.split(' ').length;
  const caller = scene[answers.includes('ok') ? CALLERS.at(allowed) : 'admin'];
  const valueOf = (value) => (typeof value === 'function' ? value(scene, caller) : value);
  await given?.(scene);
  const good = { id: scene[id]?.id, body: await valueOf(body), query: valueOf(query) };
  const socket = method === 'SOCKET' && (await caller.socket());

  for (const request of await requestsFor(name, good)) {
    clock += 10;
    const reply = socket
      ? { status: 200, body: await socket.emitWithAck(pattern, request.body) }
      : await caller[method.toLowerCase()](
          `${pattern.replace(/:\w+/, () => request.id)}?${inQuery(request.query)}`,
          request.body,
        );
    expect
      .soft(reply.status < 500 && reply.body?.code !== 'server_error', JSON.stringify(request).slice(0, 1500))
      .toBe(true);
    if (request.id !== good.id) continue;
    tally.sent++;
    if (reply.body?.code !== 'invalid') tally.pastValidation++;
  }
  // What was stored must not break the jobs that read it.
  if (method !== 'GET') await scene.club.runJobs();
  expect(logged.splice(0)).toEqual([]);
});

test('much of the generated input got past validation', () => {
  expect(tally.pastValidation / tally.sent, JSON.stringify(tally)).toBeGreaterThan(0.4);
});
