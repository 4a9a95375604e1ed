import { expect, shown, test } from './support';

test('a cold start with no network shows the feed, and tabs and events that were never opened', async ({
  demo,
  open,
}) => {
  const page = await open(demo.adults.parent, '/', { serviceWorkers: 'allow' });
  const saved = () => page.evaluate(() => sessionStorage.getItem('REACT_QUERY_OFFLINE_CACHE'));
  for (const key of ['/posts', 'agenda', '/sessions', '/bookings', demo.children.emeka, demo.children.maya]) {
    await expect.poll(saved).toMatch(new RegExp(`"queryKey":\\[[^\\]]*"${key}"`));
  }
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await page.goto('/');
  for (const tab of ['feed', 'bookings', 'player', 'schedule']) {
    await page.getByTestId(`tab-${tab}`).click();
    await expect(shown(page, /^Last updated \d\d:\d\d$/).last()).toBeVisible();
    await expect(page.getByTestId('retry')).toHaveCount(0);
  }
  await page
    .getByTestId(/^event-row-/)
    .first()
    .click();
  await expect(page.getByTestId(/^rsvp-going-/).first()).toBeVisible();
});
