import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seedDemoClub } from '../src/demo/seed';
import { routes } from '../src/routers';
import { chatEvents } from '../src/routers/chat';
import { emptyClub, peopledClub } from './support';

const call = (caller, route, id = 'x', body = {}, query = '') =>
  caller[route.method.toLowerCase()](
    route.path.replace(/:\w+/g, id) + query,
    route.method === 'GET' ? undefined : body,
  );

test('only health, setup, sign-in, unsubscribing and the API description answer without a token', () => {
  const open = routes.filter((route) => route.admits === 'anyone').map((route) => route.path);
  expect(open.filter((path) => !/^\/(health|setup|unsubscribe$|openapi\.json$|auth\/)/.test(path))).toEqual([]);
});

test('every other route refuses a stranger and a suspended member', async () => {
  const { club, parent } = await peopledClub();
  await club.ctx.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', parent.id).execute();
  for (const route of routes.filter(({ admits }) => admits !== 'anyone')) {
    for (const caller of [club.nobody, parent]) expect((await call(caller, route)).status, route.path).toBe(401);
  }
});

const ODD_VALUES = [
  null,
  '',
  ' ',
  0,
  -1,
  1e30,
  1.5,
  true,
  [],
  {},
  [null],
  [[]],
  'x'.repeat(5000),
  '\ud800',
  '2027-02-30T10:00:00Z',
  '2027-06-01T10:00:00Z',
];
const TABLES = [
  'users',
  'children',
  'squads',
  'events',
  'sessions',
  'bookings',
  'posts',
  'feedback',
  'conversations',
  'messages',
  'reports',
];

function oddBodies(schema, ids) {
  const value = fc.oneof(fc.constantFrom(...ODD_VALUES), fc.constantFrom(...ids), fc.jsonValue({ maxDepth: 2 }));
  const fields = Object.entries(schema?.describe().fields ?? {}).map(([name, { oneOf = [] }]) => [
    name,
    oneOf.length ? fc.oneof(fc.constantFrom(...oneOf), value) : value,
  ]);
  return fc.sample(fc.record(Object.fromEntries(fields), { requiredKeys: [], noNullPrototype: true }), {
    seed: 2027,
    numRuns: 22,
  });
}

test('generated bad input on every route and socket event gives no server error', async () => {
  const club = await emptyClub();
  const demo = await seedDemoClub(club.ctx);
  const rows = await Promise.all(
    TABLES.map((table) => club.ctx.db.selectFrom(table).select('id').executeTakeFirstOrThrow()),
  );
  const ids = rows.map((row) => String(row.id));

  for (const route of routes.filter(({ path }) => path !== '/auth/logout')) {
    const caller = await club.signIn(route.admits === 'admins' ? demo.adults.secretary : demo.adults.coach);
    const queries = oddBodies(route.query, ids);
    for (const [index, body] of oddBodies(route.body, ids).entries()) {
      const query = new URLSearchParams(
        Object.entries(queries[index]).map(([name, value]) => [
          name,
          typeof value === 'string' ? value.slice(0, 500) : JSON.stringify(value),
        ]),
      );
      const { status } = await call(caller, route, ids[index % ids.length], body, `?${query}`);
      expect(status, `${route.method} ${route.path}?${query} ${JSON.stringify(body)}`).toBeLessThan(500);
    }
  }

  const socket = await (await club.signIn(demo.adults.parent)).socket();
  for (const event of chatEvents) {
    for (const payload of [...oddBodies(event.payload, ids), ...ODD_VALUES]) {
      expect((await socket.emitWithAck(event.name, payload)).code).not.toBe('server_error');
    }
  }
}, 180_000);
