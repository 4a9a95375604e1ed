import { showClubTime } from '@academy/contract/clubTime';
import { describeZone } from '../backend/src/club/zones';
import { expect, shown, test } from './support';

const london = describeZone('Europe/London', Date.now());
const nextYear = new Date().getUTCFullYear() + 1;

async function addEvent(club, cast, extra = {}) {
  const { status, body } = await cast.admin.post('/events', {
    kind: 'training',
    title: 'Finishing drills',
    squadIds: [cast.u10.id],
    startAt: club.inHours(48),
    endAt: club.inHours(49),
    venueName: 'Riverside 3G',
    venueAddress: 'Mill Lane & Ford Road',
    ...extra,
  });
  expect(status).toBe(201);
  return body;
}

/** The control of the screen in front. */
const control = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const storedAnswer = async (user, event) => (await user.get(`/events/${event.id}`)).body.rsvps[0].answer;

test('acceptance 5: Going holds a reminder two hours before the start, and Not going removes it', async ({
  club,
  cast,
  open,
}) => {
  const event = await addEvent(club, cast);
  const twoHoursBefore = Date.parse(event.startAt) - 120 * 60_000;
  const reminders = await open(cast.parent, '/settings/reminders');
  const page = await open(cast.parent, '/schedule');
  await control(page, `event-row-${event.id}`).click();

  await control(page, `rsvp-going-${cast.maya.id}`).click();
  await expect.poll(() => storedAnswer(cast.parent, event)).toBe('going');
  await expect(control(page, 'reminder-line')).toContainText(showClubTime(twoHoursBefore, london, 'dayTime'));
  await expect(control(reminders, 'held-reminder')).toContainText(showClubTime(twoHoursBefore, london, 'time'));

  await control(page, `rsvp-not-going-${cast.maya.id}`).click();
  await expect(control(page, 'reminder-line')).toContainText('No reminder: not going');
  await expect(control(reminders, 'held-reminder')).toHaveCount(0);
  await control(page, 'back').click();
  await expect(control(page, `event-row-${event.id}`)).toContainText('Maya · Not going');
});

test('acceptance 6: after the deadline the RSVP is read-only and leads to the coach', async ({ club, cast, open }) => {
  const event = await addEvent(club, cast, { rsvpDeadline: club.inHours(-1) });
  const page = await open(cast.parent, `/events/${event.id}`);
  await expect(shown(page, 'Deadline passed; message the coach.')).toBeVisible();
  await expect(control(page, `rsvp-going-${cast.maya.id}`)).toBeDisabled();
  await expect(control(page, `rsvp-not-going-${cast.maya.id}`)).toBeDisabled();
  await control(page, `message-coach-${cast.maya.id}`).click();
  await expect(page).toHaveURL(/\/conversations\/(?!new)/);
  await expect(page.getByRole('heading', { name: 'Dan Mercer' })).toBeVisible();
});

test('acceptance 10: offline, the schedule shows its cache and an RSVP tap says so', async ({ club, cast, open }) => {
  const event = await addEvent(club, cast);
  // In a browser, the code of a screen that was never opened comes from the service worker.
  const page = await open(cast.parent, '/schedule', { serviceWorkers: 'allow' });
  await expect(control(page, `event-row-${event.id}`)).toBeVisible();
  await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);

  await page.context().setOffline(true);
  await expect(shown(page, /^Last updated \d\d:\d\d$/)).toBeVisible();
  await control(page, `event-row-${event.id}`).click();
  await control(page, `rsvp-going-${cast.maya.id}`).click();
  await expect(control(page, 'toast')).toHaveText("You're offline");
  await expect(control(page, `rsvp-going-${cast.maya.id}`)).not.toBeChecked();

  await page.reload();
  await expect(shown(page, 'Mill Lane & Ford Road')).toBeVisible();
  await expect(control(page, 'last-updated')).toBeVisible();

  await page.context().setOffline(false);
  await expect(control(page, 'last-updated')).toHaveCount(0);
  expect(await storedAnswer(cast.parent, event)).toBeNull();
});

test('acceptance 11: cancelling alerts attendees, shows Cancelled and removes the reminder', async ({
  club,
  cast,
  open,
}) => {
  const event = await addEvent(club, cast);
  await cast.parent.put('/rsvps', { eventId: event.id, childId: cast.maya.id, answer: 'going' });
  const parent = await open(cast.parent, '/settings/reminders');
  await expect(control(parent, 'held-reminder')).toHaveCount(1);

  const admin = await open(cast.admin, `/events/${event.id}`);
  await control(admin, 'cancel-event').click();
  await control(admin, 'confirm-yes').click();
  await expect(control(parent, 'push-banner')).toContainText('Cancelled: Finishing drills');
  await expect(control(parent, 'held-reminder')).toHaveCount(0);
  await expect(control(admin, 'event-cancelled')).toBeVisible();

  await parent.goto('/schedule');
  await expect(control(parent, `event-row-${event.id}`)).toContainText('Cancelled');
  await control(parent, `event-row-${event.id}`).click();
  await expect(control(parent, 'reminder-line')).toContainText('No reminder: cancelled');
});

test('an answer shows at once, and goes back with the reason when the server refuses it', async ({
  club,
  cast,
  open,
}) => {
  const event = await addEvent(club, cast, { rsvpDeadline: club.inHours(0.1) });
  const page = await open(cast.parent, `/events/${event.id}`);
  const going = control(page, `rsvp-going-${cast.maya.id}`);
  const held = new Promise((resolve) => void page.route('**/api/rsvps', resolve));
  await going.click();
  await expect(going).toBeChecked();

  club.advance(7 * 60_000);
  await (await held).continue();
  await expect(control(page, 'toast')).toHaveText('Deadline passed; message the coach.');
  await expect(going).not.toBeChecked();
  await expect(going).toBeDisabled();
});

test('the agenda filters by child, and the venue opens a map link', async ({ club, cast, open }) => {
  const emeka = await club.addChild('Emeka', cast.u14, [cast.parent]);
  const hers = await addEvent(club, cast);
  const his = await addEvent(club, cast, { title: 'Cup tie', squadIds: [cast.u14.id] });
  const page = await open(cast.parent, '/schedule');
  await expect(page.getByRole('heading', { name: showClubTime(hers.startAt, london, 'longDay') })).toHaveCount(1);
  await control(page, `schedule-child-${emeka.id}`).click();
  await expect(control(page, `event-row-${hers.id}`)).toHaveCount(0);
  await control(page, `event-row-${his.id}`).click();

  await page.evaluate(() => (window.open = (link) => void (document.body.dataset.opened = link)));
  await control(page, 'open-in-maps').click();
  await expect(page.locator('body')).toHaveAttribute('data-opened', /Mill%20Lane%20%26%20Ford%20Road$/);
});

test('a coach sees answers arrive, and who has not answered', async ({ club, cast, open }) => {
  const event = await addEvent(club, cast);
  const page = await open(cast.coach, `/events/${event.id}`);
  await expect(control(page, 'attendance-count-unanswered')).toContainText('2');
  await cast.parent.put('/rsvps', { eventId: event.id, childId: cast.maya.id, answer: 'going' });
  await expect(control(page, 'attendance-going')).toContainText('Maya O.');
  await expect(control(page, 'attendance-unanswered')).toContainText('Zoë O.');
});

test('ruling 12: a coach adds and edits an event in club time, and bad times are refused', async ({ cast, open }) => {
  const [clocksForward] = london.changes.find(([at]) => new Date(at).getUTCFullYear() === nextYear);
  const page = await open(cast.coach, '/schedule');
  await control(page, 'new-event').click();
  await control(page, 'save').click();
  await expect(shown(page, 'Title is required.')).toBeVisible();
  await control(page, 'field-title').fill('Summer friendly');
  await control(page, 'field-venue-name').fill('Riverside 3G');
  await control(page, 'field-start-at').fill(new Date(clocksForward).toISOString().slice(0, 16));
  await expect(shown(page, /clocks go forward/)).toBeVisible();
  await control(page, 'field-start-at').fill(`${nextYear}-07-01T10:00`);
  await control(page, 'field-end-at').fill(`${nextYear}-07-01T09:00`);
  await control(page, 'save').click();
  await expect(shown(page, 'End must be after the start.')).toBeVisible();
  await control(page, 'field-end-at').fill(`${nextYear}-07-01T11:00`);
  await control(page, 'field-reminder-lead-min-0').click();
  await control(page, 'save').click();

  await shown(page, '10:00–11:00').click();
  await control(page, 'edit-event').click();
  await control(page, 'field-end-at').fill(`${nextYear}-07-01T11:30`);
  await control(page, 'save').click();
  await expect(page.getByText('10:00–11:30', { exact: true })).toBeVisible();
  expect((await cast.parent.get('/events')).body.items).toMatchObject([
    { title: 'Summer friendly', startAt: `${nextYear}-07-01T09:00:00.000Z`, reminderLeadMin: 0, revision: 2 },
  ]);
});
