import { expect, shown, test } from './support';

const HOUR_MS = 3_600_000;
/** A Sunday in British Summer Time, far enough ahead to stay in the future. */
const TEN_O_CLOCK = '2032-10-24T09:00:00.000Z';

async function addTraining(staff, squad, startAt, extra = {}) {
  const endAt = new Date(Date.parse(startAt) + HOUR_MS).toISOString();
  const event = { kind: 'training', title: 'Training', venueName: 'Pitch 1', venueAddress: '1 Mill Lane' };
  const reply = await staff.post('/events', { ...event, squadIds: [squad.id], startAt, endAt, ...extra });
  expect(reply.status).toBe(201);
  return reply.body;
}

/** Headless Chromium refuses notifications whatever the context grants. */
async function withPermission(page, permission) {
  await page.addInitScript((value) => Object.assign(window, { Notification: { permission: value } }), permission);
  await page.reload();
}

test('acceptance 5: Going holds a reminder 2 hours before the start, and Not going removes it', async ({
  cast,
  open,
}) => {
  await addTraining(cast.coach, cast.u10, TEN_O_CLOCK);
  const page = await open(cast.parent, '/settings/reminders', { timezoneId: 'America/New_York' });
  const held = page.getByTestId('held-reminder');
  const answer = (choice) => page.getByTestId(`rsvp-${choice}-${cast.maya.id}`).click();

  await held.click();
  await answer('going');
  await expect(page.getByTestId('reminder-line')).toContainText('Reminder Sun 24 Oct, 08:00');
  await expect(held).toContainText('Maya · Training, Sun 10:00, Pitch 1');
  await expect(held).toContainText('Reminder Sun 24 Oct, 08:00');

  await answer('not-going');
  await expect(page.getByTestId('reminder-line')).toContainText('No reminder: not going');
  await page.goBack();
  await expect(shown(page, 'No reminders coming up')).toBeVisible();
});

test('acceptance 11: a cancellation is pushed, shows Cancelled and removes the reminder', async ({ cast, open }) => {
  const event = await addTraining(cast.coach, cast.u10, TEN_O_CLOCK);
  const page = await open(cast.parent, '/settings/reminders');
  await expect(page.getByTestId('held-reminder')).toHaveCount(1);

  await cast.admin.patch(`/events/${event.id}`, { status: 'cancelled' });
  await expect(page.getByTestId('push-banner')).toContainText(/cancelled/i);
  await expect(page.getByTestId('held-reminder')).toHaveCount(0);
  await page.getByTestId('push-banner').click();
  await expect(page).toHaveURL(new RegExp(`/events/${event.id}`));
  await expect(shown(page, 'Cancelled').first()).toBeVisible();
});

test('a reminder rings once in the open tab', async ({ club, cast, open }) => {
  await addTraining(cast.coach, cast.u10, club.inHours(2.1));
  const page = await open(cast.parent, '/settings/reminders');
  await page.clock.install();
  await page.reload();
  await expect(page.getByTestId('held-reminder')).toHaveCount(1);

  await page.clock.fastForward('07:00');
  await expect(page.getByTestId('push-banner')).toContainText('Maya · Training');
  await page.getByTestId('dismiss-push').click();
  await page.reload();
  await expect(shown(page, 'No reminders coming up')).toBeVisible();
  await expect(page.getByTestId('push-banner')).toHaveCount(0);
});

test('a reminder that rings as an earlier banner runs out is still shown', async ({ club, cast, open }) => {
  const page = await open(cast.parent, '/settings/reminders');
  await page.clock.install();
  await page.reload();
  await expect(shown(page, 'No reminders coming up')).toBeVisible();
  await addTraining(cast.coach, cast.u10, club.inHours(2.1));
  await expect(page.getByTestId('held-reminder')).toHaveCount(1);
  await cast.admin.post('/posts', { type: 'news', title: 'Kit sale', body: 'Text', audience: { all: true } });
  await expect(page.getByTestId('push-banner')).toContainText('Kit sale');

  // As when a computer wakes, both timers are due at once.
  await page.clock.fastForward('07:00');
  await expect(page.getByTestId('push-banner')).toContainText('Maya · Training');
});

test('held reminders stay when the request for them fails', async ({ cast, open }) => {
  await addTraining(cast.coach, cast.u10, TEN_O_CLOCK);
  const page = await open(cast.parent, '/settings/reminders');
  await expect(page.getByTestId('held-reminder')).toHaveCount(1);

  await page.route('**/api/reminders/sources', (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(shown(page, /Last updated/)).toBeVisible();
  await expect(page.getByTestId('held-reminder')).toHaveCount(1);
});

test('a silenced change still moves the reminder, and off removes it', async ({ cast, open }) => {
  const event = await addTraining(cast.coach, cast.u10, TEN_O_CLOCK);
  await cast.parent.patch('/users/me', { notifyPrefs: { events: false } });
  const page = await open(cast.parent, '/settings/reminders');
  await expect(page.getByTestId('held-reminder')).toContainText('08:00');

  await cast.coach.patch(`/events/${event.id}`, { startAt: '2032-10-24T08:30:00Z' });
  await expect(page.getByTestId('held-reminder')).toContainText('Reminder Sun 24 Oct, 07:30');
  await expect(shown(page, /moved|changed/i)).toHaveCount(0);
  await cast.parent.patch('/users/me', { remindersEnabled: false });
  await expect(shown(page, 'Reminders are switched off')).toBeVisible();
});

test('a push sent while the device was offline arrives afterwards, and is listed', async ({ cast, open }) => {
  const event = await addTraining(cast.coach, cast.u10, TEN_O_CLOCK);
  const page = await open(cast.parent, '/notifications');
  await page.waitForFunction(() => JSON.parse(sessionStorage.getItem('push-mark') ?? '{}').caughtUpTo > 0);
  await expect(page.getByTestId('notification').or(shown(page, 'No notifications yet'))).toBeVisible();
  await page.waitForLoadState('networkidle');

  await page.context().setOffline(true);
  await expect(shown(page, /Last updated/)).toBeVisible();
  await cast.admin.patch(`/events/${event.id}`, { status: 'cancelled' });
  await expect.poll(async () => (await cast.parent.pushes()).at(-1).dueAt).toBeNull();
  await page.context().setOffline(false);

  await expect(page.getByTestId('push-banner')).toContainText(/cancelled/i);
  await page.getByTestId('dismiss-push').click();
  await page
    .getByTestId('notification')
    .filter({ hasText: /cancelled/i })
    .click();
  await expect(page).toHaveURL(new RegExp(`/events/${event.id}`));
});

test('the push token follows the permission, and a refusal leaves the banner', async ({ cast, open }) => {
  const tokens = async () => (await cast.parent.get('/users/me')).body.pushTokens;
  const page = await open(cast.parent, '/settings');
  await withPermission(page, 'granted');
  await expect.poll(tokens).toHaveLength(1);
  await expect(page.getByTestId('reminders-off-banner')).toHaveCount(0);

  await withPermission(page, 'denied');
  await expect(shown(page, 'Reminders are off — enable in Settings')).toBeVisible();
  await expect.poll(tokens).toHaveLength(0);
});

test('the Reminders screen owns up to a browser’s limits, sets the lead and rings a test', async ({ cast, open }) => {
  await addTraining(cast.coach, cast.u10, TEN_O_CLOCK, { notes: 'Shin pads' });
  const page = await open(cast.parent, '/settings/reminders');
  await expect(page.getByTestId('ring-verdict')).toContainText(/Only an open tab.*also comes by email/);
  await expect(page.getByTestId('held-reminder')).toContainText('Shin pads');

  await page.getByText('1 day', { exact: true }).click();
  await expect(page.getByTestId('held-reminder')).toContainText('Reminder Sat 23 Oct, 10:00');
  await page.getByTestId('reminder-emails').click();
  await expect(page.getByTestId('ring-verdict')).toContainText('Email as a backup is off');

  await page.clock.install();
  await page.getByTestId('test-reminder').click();
  await page.clock.fastForward(10_000);
  await expect(page.getByTestId('push-banner')).toContainText('Test reminder');

  await page.getByTestId('reminders-enabled').click();
  await expect(shown(page, 'Reminders are switched off')).toBeVisible();
});
