import { EVERYONE } from './sweep/routeCases';
import { expect, shown } from './support';
import { batchesOf, onShow, test } from './sweep/club';
import { axeFaults, inspect, settle } from './sweep/inspect';

test.describe.configure({ mode: 'parallel' });

/** These show only the account, which the device holds. */
const NEED_NOTHING = ['+not-found', 'people/club', 'people/invite', 'people/tools', 'settings/index'];

const ANSWERS = {
  failing: (route) => route.fulfill({ status: 500, json: { code: 'internal', message: 'Broken' } }),
  cutOff: (route) => route.abort(),
  working: (route) => route.continue(),
};

/** Stands between a page and the API. `answer` with no way holds the requests, and with one it lets them go. */
async function intercept(page) {
  const held = [];
  let way;
  const reply = (route) => ANSWERS[way](route).catch(() => 'The page has moved on.');
  await page.addInitScript(() => sessionStorage.removeItem('REACT_QUERY_OFFLINE_CACHE'));
  // A socket that connects would retry by itself.
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await page.route(/\/api\/(?!auth\/refresh)/, (route) => (way ? reply(route) : held.push(route)));
  return async function answer(next) {
    way = next;
    if (way) await Promise.all(held.splice(0).map(reply));
  };
}

/** A screen may have several parts that failed, each with its own button. */
const retryAll = (page) => onShow(page, 'retry').evaluateAll((buttons) => buttons.forEach((button) => button.click()));

for (const role of EVERYONE) {
  for (const routes of batchesOf(role, 20)) {
    test(`the ${role}'s screens from ${routes[0]} wait, fail, go offline and recover`, async ({
      demo,
      address,
      open,
    }) => {
      const page = await open(demo.adults[role], '/api/health');
      const answer = await intercept(page);
      for (const route of routes) {
        await answer();
        await page.goto(address(route));
        await expect(page.locator('h1:visible'), route).toHaveText(/\w/);
        if (NEED_NOTHING.includes(route)) {
          expect.soft(await onShow(page, 'loading').count(), `${route} needs nothing`).toBe(0);
          continue;
        }
        await expect.soft(onShow(page, 'loading').first(), `${route} waits`).toBeVisible();
        await answer('failing');
        await expect.soft(shown(page, 'This could not be loaded').first(), `${route} fails`).toBeVisible();
        await settle(page);
        await answer('cutOff');
        await retryAll(page);
        await expect.soft(shown(page, "You're offline").first(), `${route} is offline`).toBeVisible();
        await answer('working');
        await expect(async () => {
          await retryAll(page);
          await settle(page);
          expect(await onShow(page, 'retry').count(), `${route} recovers`).toBe(0);
        }).toPass({ timeout: 20_000 });
      }
    });
  }
}

test('the shared states are accessible, and a copy that could not be refreshed can be tried again', async ({
  demo,
  open,
}) => {
  const page = await open(demo.adults.parent, '/api/health');
  const answer = await intercept(page);
  await page.goto('/');
  await page.locator('h1').waitFor();
  expect(await axeFaults(page)).toEqual([]);
  await answer('failing');
  await settle(page);
  await inspect(page, 'failed');
  await answer('working');
  await retryAll(page);
  await expect(shown(page, 'Training moves to the 3G pitch')).toBeVisible();

  await answer('failing');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await onShow(page, 'refresh').waitFor();
  await inspect(page, 'stale');
  await answer('working');
  await onShow(page, 'refresh').click();
  await expect(onShow(page, 'last-updated')).toHaveCount(0);
});

test('a screen that cannot be drawn says so, and trying again forgets the answer that broke it', async ({
  demo,
  open,
}) => {
  const page = await open(demo.adults.parent, '/api/health');
  await page.route('**/api/posts*', (route) => route.fulfill({ json: { items: [{ id: 'x', title: {} }] } }));
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'The app hit a problem' })).toBeVisible();
  await inspect(page, 'crashed');
  await page.unrouteAll();
  await page.getByTestId('retry').click();
  await expect(shown(page, 'Training moves to the 3G pitch')).toBeVisible();
});
