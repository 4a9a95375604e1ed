import sharp from 'sharp';
import { expect, shown, test } from './support';

const control = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const stored = (page, key) => page.evaluate((name) => sessionStorage.getItem(name), key);
const nextYear = new Date().getUTCFullYear() + 1;
const PLACE = { venueName: 'Mill Lane', venueAddress: '1 Mill Lane' };

/** Leaves typing on the device that the server has never had, and closes the app. */
async function typeWithNoSignal(page, child, body) {
  await page.goto(`/feedback/edit?childId=${child.id}`);
  await control(page, 'field-title').waitFor();
  await page.route('**/api/feedback/drafts', (route) => route.abort());
  await control(page, 'field-title').fill('At the pitch side');
  await control(page, 'field-body').fill(body);
  await page.goto('/api/health');
  await page.unroute('**/api/feedback/drafts');
}

test('a coach adds a match, moves it, messages the two who do not know, cancels it and posts a photo', async ({
  club,
  cast,
  open,
}) => {
  const { coach, parent, squadParent, u10 } = cast;
  const quiet = await club.addUser('parent', { displayName: 'Jo Tan' });
  await club.addChild('Sam', u10, [quiet]);
  const page = await open(coach, '/schedule');
  await control(page, 'new-event').click();
  await control(page, 'field-kind-match').click();
  await control(page, 'field-title').fill('Home to Ashby');
  await control(page, 'field-start-at').fill(`${nextYear}-07-01T10:00`);
  await expect(control(page, 'field-end-at')).toHaveValue(`${nextYear}-07-01T11:00`);
  await control(page, 'field-end-at').fill(`${nextYear}-07-01T11:30`);
  await control(page, 'field-rsvp-deadline').fill(`${nextYear}-06-30T18:00`);
  await control(page, 'field-venue-name').fill('Mill Lane');
  await control(page, 'save').click();

  await shown(page, '10:00–11:30').click();
  await control(page, 'edit-event').click();
  await control(page, 'field-start-at').fill(`${nextYear}-07-08T09:00`);
  await control(page, 'save').click();
  await expect(page.getByText('09:00–10:30', { exact: true })).toBeVisible();
  const [match] = (await parent.get('/events')).body.items;
  expect(match).toMatchObject({
    endAt: `${nextYear}-07-08T09:30:00.000Z`,
    rsvpDeadline: `${nextYear}-07-07T16:00:00.000Z`,
  });

  await parent.put('/rsvps', { eventId: match.id, childId: cast.maya.id, answer: 'going' });
  await expect(control(page, 'event-reach')).toContainText('1 of 3 families');
  await club.addChild('Zed', u10, []);
  await page.reload();
  await expect(control(page, 'family-behind').first()).toContainText(/Zed O.*Tell them in person/);
  for (const guardian of [quiet, squadParent]) {
    await page.getByRole('button', { name: `Message ${guardian.displayName}` }).click();
    await page.getByRole('textbox').filter({ visible: true }).fill('The match has moved');
    await page.getByRole('button', { name: 'Send' }).click();
    await expect.poll(async () => (await guardian.get('/conversations')).body.items[0]?.preview).toContain('moved');
    await control(page, 'back').click();
  }

  await control(page, 'cancel-event').click();
  await control(page, 'confirm-yes').click();
  await expect(control(page, 'event-cancelled')).toBeVisible();

  await page.goto('/posts/edit');
  await control(page, 'field-title').fill('New goals');
  await control(page, 'field-body').fill('They went up today.');
  const chooser = page.waitForEvent('filechooser');
  await control(page, 'choose-image').click();
  const picture = sharp({ create: { width: 320, height: 180, channels: 3, background: 'green' } });
  await (await chooser).setFiles({ name: 'goals.png', mimeType: 'image/png', buffer: await picture.png().toBuffer() });
  await control(page, 'remove-image').waitFor();
  await control(page, 'save').click();
  await expect(shown(page, 'Image hidden from families')).toBeVisible();
});

test('a coach who has only seen the feed writes a round with no signal, for an event added since, and reads their own child’s note', async ({
  club,
  cast,
  open,
}) => {
  const { coach, otherCoach, parent, u10, u14 } = cast;
  const ruby = await club.addChild('Ruby', u14, [coach]);
  const hers = { type: 'reflection', title: 'Brave in goal', body: 'You came off your line.', visibility: 'shared' };
  await otherCoach.post('/feedback', { ...hers, childId: ruby.id });
  const page = await open(coach, '/', { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const cache = () => stored(page, 'REACT_QUERY_OFFLINE_CACHE');
  await expect.poll(cache).toMatch(/(?=.*"sheet")(?=.*"phrases")/);
  const times = { startAt: club.inHours(1), endAt: club.inHours(2) };
  const { body: match } = await cast.admin.post('/events', {
    ...times,
    ...PLACE,
    kind: 'match',
    title: 'Cup tie',
    squadIds: [u10.id],
  });
  await expect.poll(cache).toContain('goingIds');

  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.parse(match.endAt));
  await page.goto('/player');
  await control(page, `start-round-${match.id}`).click();
  await control(page, 'phrase-foundation-tech-s2').click();
  await control(page, 'field-body').fill('You passed with your left.');
  await control(page, 'round-review').click();
  await expect(control(page, 'round-offline')).toBeVisible();
  await page.context().setOffline(false);
  await control(page, 'share-round').click();
  await control(page, 'finish-round').click();
  expect((await parent.get('/feedback')).body.items).toMatchObject([{ eventId: match.id }]);

  await control(page, `pick-${ruby.id}`).click();
  await control(page, 'new-note').click();
  await expect(control(page, 'feedback-note')).toContainText('You came off your line');
  await expect(control(page, 'edit-feedback')).toHaveCount(0);
});

test('after a relaunch on the feed, a draft is saved by itself', async ({ cast, open }) => {
  const page = await open(cast.coach);
  await typeWithNoSignal(page, cast.maya, 'You kept going.');
  expect((await cast.coach.get('/feedback')).body.items).toEqual([]);
  await page.goto('/');
  await expect.poll(() => stored(page, 'feedback-drafts')).toBeNull();
  expect((await cast.coach.get('/feedback')).body.items).toMatchObject([
    { body: 'You kept going.', visibility: 'draft' },
  ]);
});

test('typing is dropped for a child who leaves the squad, and for the rest when the coach does', async ({
  club,
  cast,
  open,
}) => {
  const { coach, maya, zoe, u14 } = cast;
  const page = await open(coach);
  for (const child of [maya, zoe]) {
    await page.goto(`/feedback/edit?childId=${child.id}`);
    await control(page, 'field-body').fill('No title, so only on the device.');
  }
  const typedAbout = async () =>
    Object.values(JSON.parse((await stored(page, 'feedback-drafts')) ?? '{}')).map(({ childId }) => childId);
  await page.goto('/');
  expect(await typedAbout()).toEqual([maya.id, zoe.id]);

  expect((await cast.admin.patch(`/children/${maya.id}`, { squadId: u14.id })).status).toBe(200);
  await expect.poll(typedAbout).toEqual([zoe.id]);

  await club.ctx.db.deleteFrom('squadCoaches').where('userId', '=', coach.id).execute();
  await page.reload();
  await expect.poll(typedAbout).toEqual([]);
});

test('bringing an event forward leaves answers open, and a year typed digit by digit loses no time', async ({
  club,
  cast,
  open,
}) => {
  const times = { startAt: club.inHours(24 * 10), endAt: club.inHours(24 * 10 + 2), rsvpDeadline: club.inHours(24) };
  const event = { ...times, ...PLACE, kind: 'match', title: 'Cup tie', squadIds: [cast.u10.id] };
  const { body: before } = await cast.coach.post('/events', event);
  const page = await open(cast.coach, `/events/edit?id=${before.id}`);
  const soon = `${club.inHours(24 * 4).slice(0, 10)}T10:00`;
  for (const year of ['0002', '0020', '0202', soon.slice(0, 4)])
    await control(page, 'field-start-at').fill(year + soon.slice(4));
  await expect(control(page, 'field-end-at')).toHaveValue(soon.replace('T10', 'T12'));
  await control(page, 'save').click();
  await expect
    .poll(async () => (await cast.coach.get(`/events/${before.id}`)).body)
    .toMatchObject({ revision: 2, rsvpDeadline: before.rsvpDeadline });
});
