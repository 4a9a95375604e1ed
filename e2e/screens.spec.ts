import { setupLinkIfEmpty } from '../backend/src/auth/setup';
import { unsubscribeUrl } from '../backend/src/reminders/unsubscribe';
import { COVERED_FILES, EVERYONE, routeFiles } from './sweep/routeCases';
import { DESKTOP, expect } from './support';
import { batchesOf, onShow, stretch, test } from './sweep/club';
import { allowFontScale, inspect, settle } from './sweep/inspect';

test.describe.configure({ mode: 'parallel' });

test('every route file has a case', () => {
  expect(COVERED_FILES).toEqual(routeFiles('frontend/app'));
});

for (const role of EVERYONE) {
  for (const routes of batchesOf(role)) {
    test(`the ${role}'s screens from ${routes[0]} are accessible and fit`, async ({ club, demo, address, open }) => {
      await stretch(club);
      const page = await open(demo.adults[role], '/api/health');
      await allowFontScale(page);
      for (const route of routes) {
        await page.setViewportSize(DESKTOP);
        await page.goto(address(route));
        await settle(page);
        const marked = page.getByRole('navigation').locator('[aria-current=true]');
        await expect.soft(marked, `The side rail marks where ${route} is`).toHaveCount(route === '+not-found' ? 0 : 1);
        await expect.soft(page, route).toHaveTitle(/^.+ · Riverside/);
        expect.soft(await page.title(), 'History keeps no names').not.toMatch(/Maya|Emeka|Ruby|Amara|Dan /);
        await inspect(page, `${role} ${route}`);
        await expect(onShow(page, 'retry')).toHaveCount(0);
      }
    });
  }
}

// Who, where, and what they press to reach a dialog or a form's errors.
const PRESSED = [
  ['parent', 'settings/index', 'sign-out'],
  ['parent', 'conversations/:conversation', 'report'],
  ['parent', 'settings/password', 'save'],
  ['coach', 'events/:event', 'cancel-event'],
  ['coach', 'events/edit', 'save'],
  ['coach', 'posts/edit', 'save'],
  ['coach', 'phrases', 'add-phrase'],
  ['coach', 'players/:child', 'change-stage'],
  ['admin', 'sessions/edit', 'save'],
  ['admin', 'people/invite', 'save'],
  ['admin', 'people/child', 'save'],
  ['admin', 'people/child?id=:child', 'archive-child'],
  ['admin', 'people/adult?id=:adult', 'rename'],
  ['admin', 'people/adult?id=:adult', 'correct-email'],
];

for (const role of EVERYONE) {
  test(`the ${role}'s dialogs and form errors are accessible and fit`, async ({ club, demo, address, open }) => {
    await stretch(club);
    const page = await open(demo.adults[role], '/api/health');
    await allowFontScale(page);
    for (const [, route, testId] of PRESSED.filter(([who]) => who === role)) {
      await page.goto(address(route));
      await onShow(page, testId).first().press('Enter');
      await page.locator('[role=dialog], [role=alert]').first().waitFor();
      await inspect(page, `${role} ${route} ${testId}`);
      if (testId === 'save') continue;
      for (const key of ['Tab', 'Shift+Tab']) {
        for (let presses = 0; presses < 8; presses++) {
          await page.keyboard.press(key);
          expect(await page.locator('[role=dialog] :focus').count(), `${testId} keeps the focus`).toBe(1);
        }
      }
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(onShow(page, testId).first()).toBeFocused();
    }
  });
}

test('the screens on the way in are accessible and fit', async ({ club, open }) => {
  const { pathname, hash } = new URL(await setupLinkIfEmpty(club.ctx));
  const page = await open(null, '/api/health');
  await allowFontScale(page);
  await page.goto(pathname + hash);
  await page.getByTestId('create-club').click();
  await inspect(page, 'setup');

  const { parent, coach } = await club.cast();
  await stretch(club);
  await page.goto('/sign-in');
  await page.getByTestId('use-password').click();
  await page.getByTestId('sign-in').click();
  await inspect(page, 'sign-in password');
  await page.getByTestId('use-code').click();
  await page.getByTestId('send-code').click();
  await inspect(page, 'sign-in email');
  await page.getByTestId('field-email').fill(parent.email);
  await page.keyboard.press('Enter');
  await page.getByTestId('sign-in').click();
  await inspect(page, 'sign-in code');

  await page.goto(unsubscribeUrl(club.ctx, parent));
  await inspect(page, 'unsubscribe');
  await page.getByRole('button').click();
  await page.getByRole('heading', { name: 'Backup emails are off' }).waitFor();
  await inspect(page, 'unsubscribed');

  const newcomer = await open(parent, '/api/health');
  await newcomer.evaluate(() => sessionStorage.removeItem('first-run'));
  await newcomer.goto('/');
  await newcomer.getByTestId('not-now').waitFor();
  await inspect(newcomer, 'welcome');

  await club.ctx.db.updateTable('club').set({ coachesNeedTwoStep: 1 }).execute();
  const owing = await open(coach);
  await owing.getByTestId('set-up-two-step').click();
  await owing.getByTestId('two-step-qr').waitFor();
  await inspect(owing, 'two-step');
});

test('a new club’s empty screens and its first import are accessible and fit', async ({ club, open }) => {
  const page = await open(await club.addUser('admin'), '/api/health');
  await allowFontScale(page);
  for (const path of ['/', '/schedule', '/bookings', '/player', '/messages', '/people', '/people/import']) {
    await page.goto(path);
    await settle(page);
    await inspect(page, `empty ${path}`);
  }
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('roster-choose').click();
  const rows = [
    'First name,Last name,Birth year,Squad,Guardian email',
    'Maya,Okafor,2017,U10,a@example.org',
    'Zoë,,x,U10,b',
  ];
  await (await chooser).setFiles({ name: 'players.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) });
  await page.getByRole('heading', { name: '1 problem to fix' }).waitFor();
  await inspect(page, 'roster review');
});

test('a round’s last step is accessible and fits', async ({ club, demo, address, open }) => {
  await stretch(club);
  const page = await open(demo.adults.coach, '/api/health');
  await allowFontScale(page);
  await page.goto(address('round?squadId=:squad'));
  await page
    .getByTestId(/^phrase-/)
    .first()
    .click();
  await page.getByTestId('round-review').click();
  await page.getByRole('heading', { name: 'Check and share' }).waitFor();
  await inspect(page, 'round review');
});
