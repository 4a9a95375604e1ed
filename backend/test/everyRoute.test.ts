import { expect, test } from 'vitest';
import { routes } from '../src/routers';
import { peopledClub } from './support';

const call = (caller, { method, path }) =>
  caller[method.toLowerCase()](path.replace(/:\w+/g, 'x'), method === 'GET' ? undefined : {});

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
