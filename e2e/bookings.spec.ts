import { expect, shown, test } from './support';

const control = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const button = (page, name) => page.getByRole('button', { name, exact: true }).filter({ visible: true });

async function addSession(club, admin, capacity) {
  const times = { startAt: club.inHours(48), endAt: club.inHours(49) };
  return (await admin.post('/sessions', { title: 'One-to-one', venueName: 'Riverside 3G', capacity, ...times })).body;
}

test('acceptance 7: a second family waits at position 1, then is confirmed and notified', async ({
  club,
  cast,
  open,
}) => {
  await addSession(club, cast.admin, 1);
  const first = await open(cast.parent, '/bookings');
  await expect(shown(first, '1 place left')).toBeVisible();
  await button(first, 'Book for Maya').click();
  await expect(control(first, 'booking-standing')).toContainText('Confirmed');

  const second = await open(cast.squadParent, '/bookings');
  await button(second, 'Book for Zoë').click();
  await expect(control(second, 'booking-standing')).toContainText('Waitlisted · position 1');

  await control(first, 'bookings-view-mine').click();
  await button(first, 'Cancel booking').click();
  await control(first, 'confirm-yes').click();
  await expect(shown(first, 'You have no bookings.')).toBeVisible();
  await expect(shown(second, 'Zoë has a place')).toBeVisible();
  await expect(control(second, 'booking-standing')).toContainText('Confirmed');
});

test('an admin adds a session, and bad input is named beside its field', async ({ cast, open }) => {
  const day = `${new Date().getUTCFullYear() + 1}-06-10`;
  const page = await open(cast.admin, '/bookings');
  await control(page, 'new-session').click();
  const typed = {
    title: 'Summer camp',
    'venue-name': 'Park',
    capacity: '201',
    'start-at': `${day}T10:00`,
    'end-at': `${day}T09:00`,
  };
  for (const [name, value] of Object.entries(typed)) await control(page, `field-${name}`).fill(value);
  await control(page, 'save').click();
  await expect(shown(page, 'Capacity must be at most 200.')).toBeVisible();
  await expect(shown(page, 'End must be after the start.')).toBeVisible();

  await control(page, 'field-capacity').fill('20');
  await control(page, 'field-end-at').fill(`${day}T15:00`);
  await control(page, 'save').click();
  await expect(control(page, 'sessions')).toContainText('20 places left');
  await expect(control(page, 'sessions')).toContainText('10 Jun, 10:00–15:00');
});

test('an admin sees who is booked, raises the capacity and cancels the session', async ({ club, cast, open }) => {
  const { id: sessionId } = await addSession(club, cast.admin, 1);
  await cast.parent.post('/bookings', { sessionId, childId: cast.maya.id });
  await cast.squadParent.post('/bookings', { sessionId, childId: cast.zoe.id });
  const page = await open(cast.admin, '/bookings');
  await control(page, 'who-is-booked').click();
  await expect(control(page, 'booking-standing')).toHaveText([/Maya O.*Confirmed/, /Zoë O.*position 1/]);

  await control(page, 'edit-session').click();
  await control(page, 'field-capacity').fill('2');
  await control(page, 'save').click();
  await expect(control(page, 'booking-standing')).toHaveText([/Confirmed/, /Confirmed/]);

  await control(page, 'cancel-session').click();
  await control(page, 'confirm-yes').click();
  await expect(shown(page, 'Nobody is booked.')).toBeVisible();
});

test('offline, both lists show from the cache and booking is refused', async ({ club, cast, open }) => {
  await addSession(club, cast.admin, 1);
  const page = await open(cast.parent, '/bookings');
  await button(page, 'Book for Maya').waitFor();
  await page.context().setOffline(true);
  await button(page, 'Book for Maya').click();
  await expect(shown(page, "You're offline")).toBeVisible();
  await control(page, 'bookings-view-mine').click();
  await expect(control(page, 'last-updated')).toBeVisible();
});
