import { brotliCompressSync } from 'node:zlib';
import { expect, shown, test } from './support';

const SIGN_IN_BUDGET_BYTES = 260_000;
const ROUTED_APP = /RoutedApp-.*\.js$/;

const savedQueries = (page) => page.evaluate(() => sessionStorage.getItem('REACT_QUERY_OFFLINE_CACHE'));
const publish = (admin, title) => admin.post('/posts', { type: 'news', title, body: 'Text', audience: { all: true } });

test('the sign-in takes one script within its budget, and the rest comes while the user types', async ({ open }) => {
  const page = await open(null, '/api/health', { serviceWorkers: 'allow' });
  const scripts = [];
  page.context().on('response', (response) => response.url().endsWith('.js') && scripts.push(response));
  await page.goto('/schedule');
  await expect(page.getByTestId('field-email')).toBeEditable();
  await page.waitForLoadState('networkidle');

  expect(scripts).toHaveLength(1);
  expect(scripts[0].headers()['cache-control']).toContain('immutable');
  const code = await scripts[0].body();
  expect(brotliCompressSync(code).length).toBeLessThanOrEqual(SIGN_IN_BUDGET_BYTES);
  expect(code.includes('No posts yet.')).toBe(false);

  const rest = page.waitForResponse(ROUTED_APP);
  await page.getByTestId('field-email').fill('pat@example.org');
  expect((await (await rest).body()).includes('No posts yet.')).toBe(true);
  await expect(page.getByTestId('field-email')).toHaveValue('pat@example.org');
});

test('a signed-in reload shows its content before any reply from the server', async ({ cast, open }) => {
  await publish(cast.admin, 'New kit');
  const page = await open(cast.parent);
  await expect.poll(() => savedQueries(page)).toContain('New kit');

  const held = [];
  await page.route('**/api/**', (route) => void held.push(route));
  await page.reload();
  await expect(shown(page, 'New kit')).toBeVisible();
  await expect.poll(() => held.length).toBeGreaterThan(0);
});

test('answers that another build saved are dropped, and drafts are not', async ({ cast, open }) => {
  await publish(cast.admin, 'New kit');
  const page = await open(cast.coach);
  await expect.poll(() => savedQueries(page)).toContain('New kit');
  const saved = JSON.parse(await savedQueries(page));
  const feed = saved.clientState.queries.find(({ queryKey }) => queryKey[0] === 'feed');
  feed.state.data.pages[0].items = [{ id: 'of-another-shape' }];
  const drafts = JSON.stringify({ [cast.maya.id]: { childId: cast.maya.id, values: { title: 'Half done' } } });
  await page.goto('/api/health');
  await page.evaluate((items) => void Object.assign(sessionStorage, items), {
    REACT_QUERY_OFFLINE_CACHE: JSON.stringify({ ...saved, buster: cast.coach.id }),
    'feedback-drafts': drafts,
  });

  await page.goto('/');
  await expect(shown(page, 'New kit')).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.getItem('feedback-drafts'))).toBe(drafts);
});

test('a sign-in page from before an upgrade reloads once and carries on', async ({ club, cast, open }) => {
  const page = await open(null);
  await page.route(ROUTED_APP, (route) => route.fulfill({ status: 404 }));
  await page.route(
    (url) => url.pathname === '/sign-in',
    (route) => page.unroute(ROUTED_APP).then(() => route.continue()),
  );
  await page.getByTestId('field-email').fill(cast.parent.email);
  await page.getByTestId('send-code').click();
  const sent = () => club.emails.find(({ to, subject }) => to === cast.parent.email && /code/.test(subject));
  await expect.poll(sent).toBeDefined();
  await page.getByTestId('field-code').fill(/\d{6}/.exec(sent().text)[0]);
  await page.getByTestId('sign-in').click();
  await expect(page.getByTestId('allow-notifications')).toBeVisible();
});

test('a script that stays missing is reported, with no loop of reloads', async ({ cast, open }) => {
  const page = await open(cast.parent, '/api/health');
  let loads = 0;
  page.on('request', (request) => (loads += Number(request.isNavigationRequest())));
  await page.route(ROUTED_APP, (route) => route.fulfill({ status: 404 }));
  await page.goto('/', { waitUntil: 'commit' });
  await expect(shown(page, 'This could not be loaded')).toBeVisible();
  expect(loads).toBe(2);

  await page.unroute(ROUTED_APP);
  await page.getByTestId('retry').click();
  await expect(shown(page, 'No posts yet.')).toBeVisible();
});

test('pushes that come together cause one refetch, of the first page once the reader has stopped', async ({
  cast,
  open,
}) => {
  for (let number = 1; number <= 30; number++) await publish(cast.admin, `Post ${number}`);
  const page = await open(cast.parent, '/api/health');
  await page.clock.install();
  const frames = [];
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => frames.push(String(payload))));
  await page.goto('/');
  await page.getByTestId('feed').waitFor();
  await expect(async () => {
    await page.getByTestId('feed').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(shown(page, /^Post 1$/)).toBeVisible({ timeout: 500 });
  }).toPass();
  const refetches = [];
  page.on('request', (request) => request.url().includes('/api/posts') && refetches.push(request.url()));
  await expect.poll(() => frames.some((frame) => frame.startsWith('40'))).toBe(true);

  await publish(cast.admin, 'While reading');
  await expect.poll(() => refetches.length).toBe(2);
  await expect(shown(page, /^Post 1$/)).toBeVisible();

  await page.getByTestId('feed').evaluate((list) => (list.scrollTop = 0));
  await expect(shown(page, /^While reading$/).first()).toBeInViewport();
  refetches.length = 0;
  frames.length = 0;
  // Moves the date on without running timers, which would drop the socket, and then holds the timers.
  await page.clock.setSystemTime(Date.now() + 10 * 60_000);
  await page.clock.pauseAt(Date.now() + 10 * 60_000 + 5000);
  for (const title of ['One', 'Two', 'Three']) await publish(cast.admin, title);
  await expect.poll(() => frames.filter((frame) => frame.includes('"push"')).length).toBe(3);
  await page.clock.resume();
  await expect(page.getByTestId('feed').getByText('Three', { exact: true })).toBeVisible();
  expect(refetches).toEqual([expect.not.stringContaining('cursor')]);
});

test('a search stays out of the address', async ({ cast, open }) => {
  const page = await open(cast.admin, '/people');
  await expect(page.getByTestId('account-row').nth(1)).toBeVisible();
  const addresses = [];
  page.on('request', (request) => addresses.push(decodeURIComponent(request.url())));
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill(cast.parent.email);
  await expect(page.getByTestId('account-row')).toHaveCount(1);
  expect(addresses.join()).not.toContain(cast.parent.email);
});
