import { setupLinkIfEmpty } from '../backend/src/auth/setup';
import { expect, shown, test } from './support';

const password = 'violet kettle on the pier';

async function emailedCode(club, user, askForIt) {
  club.emails.length = 0;
  await askForIt();
  const sent = () => club.emails.find((email) => email.to === user.email && /code/.test(email.subject));
  await expect.poll(sent).toBeDefined();
  return /\d{6}/.exec(sent().text)[0];
}

async function signInByCode(club, page, user) {
  await page.getByTestId('field-email').fill(user.email.toUpperCase());
  const code = await emailedCode(club, user, () => page.getByTestId('send-code').click());
  await page.getByTestId('field-code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByTestId('sign-in').click();
}

const signInsHeld = async (club) => (await club.ctx.db.selectFrom('signIns').select('id').execute()).length;

test('acceptance 2: an uninvited email is told to ask for an invite, and gets no session', async ({ club, open }) => {
  const page = await open(null);
  await page.getByTestId('field-email').fill('stranger@example.org');
  await page.getByTestId('send-code').click();
  await expect(shown(page, 'Ask the club for an invite.')).toBeVisible();

  await page.getByTestId('use-password').click();
  await expect(page.getByTestId('field-email')).toHaveValue('stranger@example.org');
  await page.getByTestId('field-password').fill(password);
  await page.getByTestId('sign-in').click();
  await expect(shown(page, 'Ask the club for an invite.')).toBeVisible();
  expect([await signInsHeld(club), await page.context().cookies(), club.emails]).toEqual([0, [], []]);
});

test('the setup link names the club and signs its first admin in, once', async ({ club, open }) => {
  const { pathname, hash } = new URL(await setupLinkIfEmpty(club.ctx));
  const page = await open(null, pathname + hash);
  await page.getByTestId('create-club').click();
  await expect(shown(page, 'Club name is required.')).toBeVisible();
  await page.getByTestId('field-club-name').fill('Harbour FC');
  await page.getByTestId('field-time-zone').fill('new y');
  await page.getByRole('radio', { name: 'America/New York' }).click();
  await page.getByTestId('field-display-name').fill('Pat Lane');
  await page.getByTestId('field-email').fill('pat@example.org');
  await page.getByTestId('create-club').click();
  await expect(shown(page, 'Welcome, Pat Lane')).toBeVisible();
  expect(await club.ctx.db.selectFrom('club').selectAll().execute()).toMatchObject([
    { name: 'Harbour FC', timeZone: 'America/New_York' },
  ]);
  await expect(shown(await open(null, pathname + hash), 'This club is already set up.')).toBeVisible();
});

test('a code leads to first-run, and a refusal there to Home with the banner', async ({ club, cast, open }) => {
  const page = await open(null);
  await page.evaluate(() => (Notification.requestPermission = async () => 'denied'));
  await signInByCode(club, page, cast.parent);
  await page.getByTestId('allow-notifications').click();
  await expect(shown(page, 'Reminders are off — enable in Settings')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'No posts yet.')).toBeVisible();

  const newTab = await page.context().newPage();
  await newTab.goto('/');
  await expect(newTab.getByTestId('send-code')).toBeVisible();
});

test('"Keep me signed in" outlives the tab', async ({ club, cast, open }) => {
  const page = await open(null);
  await page.getByTestId('keep-signed-in').click();
  await signInByCode(club, page, cast.parent);
  await page.getByTestId('not-now').click();
  await expect(shown(page, 'No posts yet.')).toBeVisible();
  const newTab = await page.context().newPage();
  await newTab.goto('/');
  await expect(shown(newTab, 'No posts yet.')).toBeVisible();
});

/** A coach's tab with work that only it holds, and then `user` signs in from a second tab. */
async function twoTabs({ club, cast, open }, user, keep) {
  const first = await open(null);
  await signInByCode(club, first, cast.coach);
  await first.getByTestId('not-now').click();
  await expect(shown(first, 'No posts yet.')).toBeVisible();
  await first.waitForLoadState('networkidle');
  await first.evaluate(() => sessionStorage.setItem('unsaved', 'Good pressing'));

  // The first tab loses its socket well before the browser has the new cookie, as on a slow network.
  club.server.app.server.prependListener('request', (request, response) => {
    const end = response.end.bind(response);
    if (request.url.endsWith('/verify-code')) response.end = (...last) => setTimeout(() => end(...last), 700);
  });
  const refreshed = first.waitForResponse('**/auth/refresh');
  const second = await first.context().newPage();
  await second.goto('/');
  if (keep) await second.getByTestId('keep-signed-in').click();
  await signInByCode(club, second, user);
  expect((await refreshed).status()).toBe(200);
  await second.getByTestId('not-now').click();
  await expect(shown(second, 'No posts yet.')).toBeVisible();
  return { first, second, unsaved: () => first.evaluate(() => sessionStorage.getItem('unsaved')) };
}

for (const keep of [false, true]) {
  test(`signing in again from a second tab (kept: ${keep}) leaves the first as it was`, async ({
    club,
    cast,
    open,
  }) => {
    const { first, second, unsaved } = await twoTabs({ club, cast, open }, cast.coach, keep);
    await cast.admin.post('/posts', { type: 'news', title: 'Kit day', body: 'Boots', audience: { all: true } });
    for (const tab of [first, second]) {
      await tab.reload();
      await expect(shown(tab, 'Kit day').first()).toBeVisible();
    }
    expect(await unsaved()).toBe('Good pressing');
  });
}

test('someone else’s kept sign-in from a second tab wipes the first, and lasts', async ({ club, cast, open }) => {
  const { first, second, unsaved } = await twoTabs({ club, cast, open }, cast.parent, true);
  await expect(first.getByTestId('send-code')).toBeVisible();
  expect(await unsaved()).toBeNull();
  await second.reload();
  await expect(shown(second, 'No posts yet.')).toBeVisible();
});

test('offline, sign-in says so and keeps the email', async ({ open }) => {
  const page = await open(null);
  await page.getByTestId('field-email').fill('pat@example.org');
  await page.context().setOffline(true);
  await page.getByTestId('send-code').click();
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(page.getByTestId('field-email')).toHaveValue('pat@example.org');
});

test('a parent sets a password and signs in with it', async ({ club, cast: { parent }, open }) => {
  const settings = await open(parent, '/settings/password');
  await settings.getByTestId('field-password').fill('too short');
  await settings.getByTestId('save').click();
  await expect(shown(settings, 'Password must be at least 15 characters.')).toBeVisible();
  await settings.getByTestId('field-password').fill(password);
  const code = await emailedCode(club, parent, () => settings.getByTestId('send-new-code').click());
  await settings.getByTestId('field-code').fill(code);
  await settings.getByTestId('save').click();
  await expect(shown(settings, 'Password saved')).toBeVisible();

  const page = await open(null);
  await page.getByTestId('use-password').click();
  await page.getByTestId('field-email').fill(parent.email);
  await page.getByTestId('field-password').fill('not the password');
  await page.getByTestId('sign-in').click();
  await expect(shown(page, 'That password is not right.')).toBeVisible();
  await page.getByTestId('field-password').fill(password);
  await page.getByTestId('field-password').press('Enter');
  await expect(shown(page, 'Welcome, Amara Okafor')).toBeVisible();
});

test('changing a password takes the current one, or a code if it is forgotten', async ({
  club,
  cast: { parent },
  open,
}) => {
  const code = await emailedCode(club, parent, () => parent.post('/auth/request-code', { email: parent.email }));
  await parent.put('/auth/password', { password, code });
  const page = await open(parent, '/settings');
  const save = () => page.getByTestId('save').click();
  await page.getByTestId('settings-password').click();
  await page.getByTestId('field-password').fill('amber lantern under the stairs');
  await save();
  await expect(shown(page, 'Current password is required.')).toBeVisible();
  await page.getByTestId('field-current-password').fill(password);
  await save();
  await expect(shown(page, 'Password saved')).toBeVisible();

  await page.goto('/settings/password');
  await page.getByTestId('field-current-password').fill(password);
  await page.getByTestId('field-password').fill('green buckets on the touchline');
  await save();
  await expect(shown(page, 'That is not your current password.')).toBeVisible();
  await page.getByTestId('forgot-password').click();
  await page
    .getByTestId('field-code')
    .fill(await emailedCode(club, parent, () => page.getByTestId('send-new-code').click()));
  await save();
  await expect(shown(page, 'Password saved')).toBeVisible();
});

test('five requests that get 401 together share one refresh, and the user stays signed in', async ({
  club,
  cast,
  open,
}) => {
  const page = await open(cast.parent);
  for (const tab of ['schedule', 'player', 'messages', 'feed']) {
    await page.getByTestId(`tab-${tab}`).click();
    await expect(page.getByTestId('loading')).toHaveCount(0);
  }
  await page.waitForLoadState('networkidle');
  const statuses = [];
  let refreshes = 0;
  page.on('response', (response) => statuses.push(response.status()));
  await page.route('**/auth/refresh', async (route) => {
    refreshes += 1;
    await expect.poll(() => statuses.filter((status) => status === 401).length).toBeGreaterThanOrEqual(5);
    await route.continue();
  });

  await club.ctx.db.deleteFrom('accessTokens').execute();
  const refetched = page.waitForResponse((response) => response.url().includes('/api/posts') && response.ok());
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await refetched;
  await expect(shown(page, 'No posts yet.')).toBeVisible();
  expect(refreshes).toBe(1);
});

test('a suspended parent is signed out of an open app, and cannot sign in again', async ({ cast, open }) => {
  const page = await open(cast.parent);
  await expect(shown(page, 'No posts yet.')).toBeVisible();
  await cast.admin.patch(`/users/${cast.parent.id}`, { status: 'suspended' });
  await page.getByTestId('field-email').fill(cast.parent.email);
  await page.getByTestId('send-code').click();
  await expect(shown(page, 'This account is suspended.')).toBeVisible();
});
