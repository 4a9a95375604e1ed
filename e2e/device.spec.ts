import { expect, shown, test } from './support';

test('a sign-out made offline reaches the server when the network is back', async ({ cast, open }) => {
  const page = await open(cast.parent, '/settings', { serviceWorkers: 'allow' });
  await page.getByTestId('sign-out').click();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.getByTestId('confirm-yes').click();
  await expect.poll(() => page.evaluate(() => sessionStorage.getItem('me'))).toBeNull();
  expect(await page.context().cookies()).toHaveLength(1);
  await page.context().setOffline(false);
  await expect.poll(() => page.context().cookies()).toEqual([]);
});

const everythingStored = (page) => page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));

test('signing out leaves nothing of the family on the page or in the browser', async ({ cast, open }) => {
  const page = await open(cast.parent, '/settings');
  await expect(shown(page, 'Maya O.')).toBeVisible();
  expect(await everythingStored(page)).toContain('Maya');
  await page.getByTestId('sign-out').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('send-code')).toBeVisible();
  expect(`${await everythingStored(page)}${await page.content()}`).not.toMatch(/Maya|Amara/);
});

test('once its tab has closed, a sign-in that was not kept cannot be picked up', async ({ cast, open }) => {
  const page = await open(cast.parent);
  await expect(shown(page, 'No posts yet.')).toBeVisible();
  const next = await page.context().newPage();
  await page.close();
  await next.goto('/');
  await expect(next.getByTestId('send-code')).toBeVisible();
  expect(await everythingStored(next)).not.toMatch(/Maya|Amara/);
  const refreshed = await next.request.post('/api/auth/refresh', { headers: { 'x-refresh-cookie': 'keep' } });
  expect([(await next.context().cookies()).length, refreshed.status()]).toEqual([1, 401]);
});

test('a link cannot steer a request to another route', async ({ cast, open }) => {
  const page = await open(cast.admin);
  const asked = page.waitForRequest(/\/api\/.*audit/);
  await page.goto('/people/child?id=..%2Faudit');
  expect(new URL((await asked).url()).pathname).toBe('/api/children/__%2Faudit');
});
