import { expect, test } from './support';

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
