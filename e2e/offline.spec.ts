import { expect, shown, test } from './support';

test('a cold start with no network shows the feed, schedule, bookings and feedback as last synced', async ({
  demo,
  open,
}) => {
  const page = await open(demo.adults.parent, '/', { serviceWorkers: 'allow' });
  const tabs = { feed: 'feed', schedule: 'events', bookings: 'bookings', player: 'feedback' };
  const cached = () => page.evaluate(() => sessionStorage.getItem('REACT_QUERY_OFFLINE_CACHE'));
  for (const [tab, topic] of Object.entries(tabs)) {
    await page.getByTestId(`tab-${tab}`).click();
    await expect.poll(cached).toContain(`"queryKey":["${topic}"`);
  }
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await page.goto('/');
  for (const tab of Object.keys(tabs)) {
    await page.getByTestId(`tab-${tab}`).click();
    await expect(shown(page, /^Last updated \d\d:\d\d$/).last()).toBeVisible();
    await expect(page.getByTestId('retry')).toHaveCount(0);
  }
});
