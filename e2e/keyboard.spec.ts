import { DESKTOP, expect, shown, test } from './support';

/** Presses Tab until the control has the focus. Every stop on the way must be on show and ringed. */
async function tabTo(page, testId, key = 'Tab') {
  for (let presses = 0; presses < 40; presses++) {
    await page.keyboard.press(key);
    const stop = await page.evaluate(() => {
      const focused = document.activeElement;
      if (focused === document.body) return null;
      const { outlineStyle, outlineWidth } = getComputedStyle(focused);
      const behind = !!focused.closest('[aria-hidden=true]');
      return { id: focused.dataset.testid ?? '', ring: `${outlineStyle} ${outlineWidth}`, behind };
    });
    if (stop) expect(stop).toMatchObject({ ring: 'solid 2px', behind: false });
    if (stop?.id.match(testId)) return;
  }
  throw new Error(`The keyboard never reached ${testId}`);
}

const heading = (page, name) => page.getByRole('heading', { level: 1, name });

test('a parent signs in, answers for a match, sets an alert and signs out by keyboard alone', async ({
  club,
  cast,
  open,
}) => {
  const { parent, coach, maya, u10 } = cast;
  const when = { startAt: club.inHours(48), endAt: club.inHours(49), venueName: 'Mill Lane' };
  const match = await coach.post('/events', { ...when, kind: 'match', title: 'Cup tie', squadIds: [u10.id] });
  const page = await open(null);
  const { keyboard } = page;
  await expect(page).toHaveTitle(/^Sign in/);

  await tabTo(page, 'keep-signed-in');
  await keyboard.press('Space');
  await expect(page.getByTestId('keep-signed-in')).toBeChecked();
  await tabTo(page, 'field-email', 'Shift+Tab');
  await keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText(/email/i);
  await keyboard.type(parent.email);
  await keyboard.press('Enter');
  const letter = () => club.emails.find(({ to, subject }) => to === parent.email && /code/.test(subject));
  await expect.poll(letter).toBeTruthy();
  await expect(page.getByTestId('field-code')).toBeFocused();
  await keyboard.type(letter().text.match(/\b\d{6}\b/)[0]);
  await keyboard.press('Enter');
  await page.getByTestId('not-now').waitFor();
  await tabTo(page, 'not-now');
  await keyboard.press('Enter');
  await expect(heading(page, /./)).toBeFocused();

  await tabTo(page, 'tab-feed');
  await keyboard.press('ArrowRight');
  await keyboard.press('Space');
  await expect(heading(page, 'Schedule')).toBeFocused();
  await expect(page).toHaveTitle(/^Schedule/);
  const row = page.getByTestId(`event-row-${match.body.id}`);
  await row.waitFor();
  // A whole lap, past where the feed lies behind.
  await tabTo(page, 'open-settings');
  await tabTo(page, 'event-row');
  await keyboard.press('Enter');
  await page.getByTestId(`rsvp-going-${maya.id}`).waitFor();
  await tabTo(page, 'rsvp-going');
  const saved = page.waitForResponse(
    (response) => /rsvp/.test(response.url()) && response.request().method() !== 'GET',
  );
  await keyboard.press('Space');
  expect((await saved).ok()).toBe(true);
  await expect(page.getByTestId(`rsvp-going-${maya.id}`)).toBeChecked();
  await tabTo(page, '^back$', 'Shift+Tab');
  await keyboard.press('Enter');
  await expect(row).toBeFocused();

  await tabTo(page, 'open-settings', 'Shift+Tab');
  await keyboard.press('Space');
  await page.getByTestId('notify-feed').waitFor();
  await tabTo(page, 'notify-feed');
  await keyboard.press('Enter');
  await expect(page.getByTestId('notify-feed')).not.toBeChecked();
  await tabTo(page, '^sign-out$');
  await keyboard.press('Enter');
  // Not on the button that cannot be undone, where a second Enter would land.
  await expect(page.getByRole('dialog').getByRole('heading')).toBeFocused();
  await tabTo(page, 'confirm-yes');
  await keyboard.press('Enter');
  await expect(page.getByTestId('send-code')).toBeVisible();
});

test('Enter submits an editor, whose errors and failures are announced', async ({ cast, open }) => {
  const page = await open(cast.admin, '/posts/edit', { viewport: DESKTOP });
  const { keyboard } = page;
  await page.getByTestId('field-title').waitFor();
  await tabTo(page, 'field-title');
  await keyboard.type('Kit day');
  await keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('required');
  await expect(page.getByTestId('form-invalid')).toBeVisible();
  await expect(page.getByTestId('field-body')).toBeFocused();
  await keyboard.type('Bring boots.\nAnd water.');
  await tabTo(page, 'field-title', 'Shift+Tab');

  await page.route('**/api/posts', (route) => route.abort(), { times: 1 });
  await keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText("You're offline");
  await expect(page.getByTestId('save')).toBeEnabled();
  await keyboard.press('Enter');
  await expect(page).toHaveURL('/');
  await expect(shown(page, 'Bring boots. And water.')).toBeVisible();
});
