import { send } from '../backend/test/support/chat';
import { share } from '../backend/test/support/story';
import { expect, shown, test } from './support';

const control = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const button = (page, name) => page.getByRole('button', { name, exact: true }).filter({ visible: true });
const linkIn = (email, path) => email.text.match(/^http\S+$|(?<= )http\S+/gm).find((url) => url.includes(path));
const localPath = (url) => url.slice(new URL(url).origin.length);

async function emailTo(club, address, subject) {
  const find = () => club.emails.findLast((email) => email.to === address && subject.test(email.subject));
  await expect.poll(find).toBeDefined();
  return find();
}

async function signInByCode(club, page, address) {
  await control(page, 'field-email').fill(address);
  await control(page, 'send-code').click();
  await control(page, 'field-code').fill(/\d{6}/.exec((await emailTo(club, address, /code/)).text)[0]);
  await control(page, 'sign-in').click();
}

async function addEvent(club, admin, squads, extra = {}) {
  const event = { kind: 'tournament', title: 'Winter cup', venueName: 'Oak Park', venueAddress: '1 Mill Lane' };
  const times = { startAt: club.inHours(96), endAt: club.inHours(98) };
  return (await admin.post('/events', { ...event, ...times, squadIds: squads.map(({ id }) => id), ...extra })).body;
}

test('a parent of two goes from the invitation to checking the venue offline', async ({ club, cast, open }) => {
  const { admin, coach, u10, u14 } = cast;
  const email = 'jo@example.org';
  const jo = (await admin.post('/users', { email, role: 'parent' })).body;
  const partner = await club.addUser('parent', { displayName: 'Sam Reyes' });
  const ada = await club.addChild('Ada', u10, [jo, partner]);
  const leo = await club.addChild('Leo', u14, [jo, partner]);
  const cup = await addEvent(club, admin, [u10, u14], { notes: 'Shin pads and a warm layer. '.repeat(70).trim() });
  const answer = (choice, child) => control(page, `rsvp-${choice}-${child.id}`);

  const page = await open(null, localPath(linkIn(await emailTo(club, email, /invited/), '')));
  await signInByCode(club, page, email);
  await expect(page.getByRole('heading', { name: 'Welcome', exact: true })).toBeVisible();
  await control(page, 'rename').click();
  await control(page, 'field-display-name').fill('Jo Reyes');
  await control(page, 'field-display-name').press('Enter');
  await expect(shown(page, 'Welcome, Jo Reyes')).toBeVisible();
  await control(page, 'not-now').click();
  await expect(shown(page, 'No posts yet.')).toBeVisible();

  await test.step('answers for both without scrolling past long notes, and sees the co-guardian’s change', async () => {
    await control(page, 'tab-schedule').click();
    await control(page, `event-row-${cup.id}`).click();
    await expect(answer('not-going', leo)).toBeInViewport();
    await answer('going', ada).click();
    await answer('not-going', leo).click();
    await expect.poll(async () => (await partner.get(`/rsvps?eventId=${cup.id}`)).body.items).toHaveLength(2);
    await partner.put('/rsvps', { eventId: cup.id, childId: leo.id, answer: 'going' });
    await expect(answer('going', leo)).toBeChecked();
    await control(page, 'back').click();
    await expect(control(page, `event-row-${cup.id}`)).toContainText(/Ada · Going.*Leo · Going/);
  });

  await test.step('joins a waitlist for both, takes one off it, and the other is promoted', async () => {
    const camp = {
      title: 'Camp',
      venueName: 'Dome',
      capacity: 1,
      startAt: club.inHours(120),
      endAt: club.inHours(121),
    };
    const sessionId = (await admin.post('/sessions', camp)).body.id;
    const held = (await cast.parent.post('/bookings', { sessionId, childId: cast.maya.id })).body;
    await control(page, 'tab-bookings').click();
    await button(page, 'Book for Leo').click();
    await expect(control(page, 'booking-standing')).toContainText('position 1');
    await button(page, 'Book for Ada').click();
    await control(page, 'bookings-view-mine').click();
    await control(page, /^booking-[\da-f]{8}-/)
      .filter({ hasText: 'Leo' })
      .getByText('Leave the waitlist')
      .click();
    await control(page, 'confirm-yes').click();
    await expect(control(page, 'booking-standing')).toHaveText([/Ada.*position 1/]);
    await cast.parent.patch(`/bookings/${held.id}`, { status: 'cancelled' });
    await expect(control(page, 'booking-standing')).toContainText('Confirmed');
  });

  await test.step('opens a note from its alert and sends the child’s answer', async () => {
    await share(coach, ada, { strengths: ['Kept going'] });
    await control(page, 'push-banner').filter({ hasText: 'New feedback' }).click();
    await control(page, 'field-text').fill('I liked the passing');
    await control(page, 'send-answer').click();
    await control(page, 'child-answer').waitFor();
    await control(page, 'back').click();
  });

  await test.step('sees the coach’s reply marked until it is opened, and keeps a half-written report', async () => {
    await control(page, 'tab-messages').click();
    await control(page, 'new-message').click();
    await control(page, 'contact').filter({ hasText: 'Dan Mercer' }).click();
    await control(page, 'message-box').fill('Ada may be late');
    await control(page, 'send').click();
    await control(page, 'message').waitFor();
    await control(page, 'back').click();
    await expect(control(page, 'conversation')).toHaveText([/^(?!.*New).*Ada may be late/]);
    await send(await coach.socket(), (await coach.get('/conversations')).body.items[0].id, 'Not again');
    await control(page, 'unread').click();
    await control(page, 'report').first().click();
    await control(page, 'field-reason').fill('This felt rude');
    await control(page, 'cancel-report').click();
    await control(page, 'report').first().click();
    await control(page, 'send-report').click();
    await expect(shown(page, /^Reported\./)).toBeVisible();
    await control(page, 'back').click();
    await expect(control(page, 'conversation')).toHaveText([/^(?!.*New).*Not again/]);
  });

  await page.context().setOffline(true);
  await control(page, 'tab-schedule').click();
  await control(page, `event-row-${cup.id}`).click();
  await expect(control(page, 'last-updated')).toBeVisible();
  await expect(control(page, 'open-in-maps')).toContainText('Oak Park1 Mill Lane');
});

test('an emailed reminder leads through the sign-in to its event, and is listed as Emailed', async ({
  club,
  cast: { admin, parent, u10, maya },
  open,
}) => {
  await addEvent(club, admin, [u10]);
  await club.runJobs();
  club.advance(94 * 3_600_000 + 1000);
  await club.runJobs();
  const page = await open(null, localPath(linkIn(await emailTo(club, parent.email, /^Reminder/), '/events/')));
  await control(page, 'send-code').waitFor();
  await page.reload();
  await signInByCode(club, page, parent.email);
  await control(page, 'not-now').click();
  await expect(control(page, `rsvp-going-${maya.id}`)).toBeVisible();

  await control(page, 'back').click();
  await control(page, 'open-notifications').click();
  await expect(control(page, 'notification')).toHaveText([/Reminder.*Maya · Winter cup.*Emailed/]);
});

test('an image that was never loaded says that it needs a connection, and comes when there is one', async ({
  demo,
  open,
}) => {
  const page = await open(demo.adults.parent, '/api/health');
  await page.route('**/api/images/*', (route) => route.abort());
  await page.goto('/');
  await expect(control(page, 'retry-image').first()).toHaveText(/when you are back online/);
  await page.context().setOffline(true);
  await control(page, 'last-updated').waitFor();
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(control(page, 'post-image').first()).toBeVisible();
});

test('with no signal, a thread that was never opened still takes a message', async ({ cast, open }) => {
  await cast.parent.post('/conversations', { withUserId: cast.coach.id, childId: cast.maya.id });
  const page = await open(cast.parent, '/messages');
  await control(page, 'conversation').waitFor();
  await page.context().setOffline(true);
  await control(page, 'conversation').click();
  await control(page, 'message-box').fill('Stuck in traffic');
  await control(page, 'send').click();
  await expect(control(page, 'unsent')).toContainText('Not sent');
});

test('a parent with no child linked is told why the schedule is empty', async ({ club, open }) => {
  const page = await open(await club.addUser('parent'), '/schedule');
  await expect(shown(page, 'No child is linked to you yet.')).toBeVisible();
});

test('a long unbroken name leaves Report and a venue on a narrow screen', async ({ club, cast, open }) => {
  const long = 'W'.repeat(80);
  const staff = await club.addUser('admin', { displayName: long });
  const { id } = (await staff.post('/conversations', { withUserId: cast.parent.id })).body;
  await send(await staff.socket(), id, 'Hello');
  const times = { startAt: club.inHours(48), endAt: club.inHours(49) };
  await staff.post('/sessions', { title: 'Camp', venueName: long, capacity: 1, ...times });
  const page = await open(cast.parent, `/conversations/${id}`, { viewport: { width: 320, height: 640 } });
  await expect(control(page, 'report')).toBeInViewport({ ratio: 1 });
  await page.goto('/bookings');
  await expect(shown(page, long)).toBeInViewport({ ratio: 1 });
});
