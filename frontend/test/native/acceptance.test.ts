import { act, screen, waitFor, within } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { actAs, clubWithTraining, inHours, onServer, openApp, phone, press } from './support';

const HOUR = 3_600_000;
const reminderTimes = () => [...phone.pending.values()].map((request) => request.trigger.date.getTime());

async function untilConnected() {
  await waitFor(() => expect(require('@/api/socket').socket.connected).toBe(true));
}

async function expectPush(words) {
  await waitFor(() => expect(within(screen.getByTestId('push-banner')).getAllByText(words)).not.toHaveLength(0));
}

test('acceptance 5: Going holds a reminder two hours before, and Not going removes it', async () => {
  const { parent, maya, event, reminderAt } = await clubWithTraining();
  await openApp(parent, '/schedule');
  await press(`event-row-${event.id}`);
  await press(`rsvp-going-${maya.id}`);
  await waitFor(() => expect(reminderTimes()).toEqual([reminderAt]));
  await press(`rsvp-not-going-${maya.id}`);
  await waitFor(() => expect(reminderTimes()).toEqual([]));
});

test('acceptance 10: in airplane mode the schedule shows from the cache and an RSVP says so', async () => {
  const { parent, maya, event, reminderAt } = await clubWithTraining();
  await openApp(parent, '/schedule');
  await screen.findByText('Saturday training');
  await waitFor(() => expect(reminderTimes()).toEqual([reminderAt]));
  await act(async () => phone.setAirplaneMode(true));
  await screen.findByText(/^Last updated \d\d:\d\d$/);
  await press(`event-row-${event.id}`);
  await press(`rsvp-going-${maya.id}`);
  expect(await screen.findByTestId('toast')).toHaveTextContent("You're offline");
  expect((await actAs(parent, 'get', `/events/${event.id}`)).rsvps).toMatchObject([{ childId: maya.id, answer: null }]);
  expect(reminderTimes()).toEqual([reminderAt]);
});

test('acceptance 11: a cancellation is pushed, shown, and removes the reminder', async () => {
  const { admin, parent, event, reminderAt } = await clubWithTraining();
  await openApp(parent, `/events/${event.id}`);
  await waitFor(() => expect(reminderTimes()).toEqual([reminderAt]));
  await untilConnected();
  await actAs(admin, 'patch', `/events/${event.id}`, { status: 'cancelled' });
  await expectPush(/cancelled/i);
  await screen.findAllByText('Cancelled');
  await waitFor(() => expect(reminderTimes()).toEqual([]));
});

test('acceptance 3: a squad post is pushed to its parent and joins the feed', async () => {
  const { coach, parent, u10 } = await onServer('cast');
  await openApp(parent);
  await screen.findByText('No posts yet.');
  await untilConnected();
  await actAs(coach, 'post', '/posts', {
    type: 'achievement',
    title: 'Cup winners',
    body: 'A fine final.',
    audience: { all: false, squadIds: [u10.id] },
  });
  await expectPush(/Cup winners/);
  await screen.findByText('A fine final.');
});

test('acceptance 7: a promotion from the waitlist is pushed and gains a reminder', async () => {
  const { admin, parent, squadParent, maya, zoe } = await onServer('cast');
  const session = await actAs(admin, 'post', '/sessions', {
    title: 'Finishing clinic',
    startAt: inHours(72),
    endAt: inHours(73),
    venueName: 'The Dome',
    capacity: 1,
  });
  const first = await actAs(squadParent, 'post', '/bookings', { sessionId: session.id, childId: zoe.id });
  await actAs(parent, 'post', '/bookings', { sessionId: session.id, childId: maya.id });
  await openApp(parent, '/bookings');
  await screen.findAllByText('Finishing clinic');
  await untilConnected();
  expect(reminderTimes()).toEqual([]);
  await actAs(squadParent, 'patch', `/bookings/${first.id}`, { status: 'cancelled' });
  await expectPush(/Finishing clinic/);
  await waitFor(() => expect(reminderTimes()).toEqual([Date.parse(session.startAt) - 2 * HOUR]));
});

test('acceptance 8: shared feedback is pushed and can be read', async () => {
  const { coach, parent, maya } = await onServer('cast');
  const note = await actAs(coach, 'post', '/feedback', {
    childId: maya.id,
    type: 'reflection',
    title: 'Both feet',
    body: 'You kept trying your left.',
    visibility: 'draft',
  });
  await openApp(parent, '/player');
  await untilConnected();
  expect(screen.queryByText('Both feet')).toBeNull();
  await actAs(coach, 'patch', `/feedback/${note.id}`, { visibility: 'shared' });
  await expectPush(/feedback/i);
  await screen.findByText('Both feet');
  await act(async () => router.push(`/feedback/${note.id}`));
  await screen.findAllByText('You kept trying your left.');
});

test('signing out leaves no reminder, cache or token on the phone', async () => {
  const { parent, reminderAt } = await clubWithTraining();
  const { storage } = require('@/device/storage');
  await openApp(parent, '/schedule');
  await waitFor(() => expect(reminderTimes()).toEqual([reminderAt]));
  await waitFor(() => expect(storage.getItem('REACT_QUERY_OFFLINE_CACHE')).toContain('Saturday training'));
  await act(() => require('@/api/tokens').signOut());
  await screen.findByTestId('field-email');
  await waitFor(() => expect(reminderTimes()).toEqual([]));
  expect(storage.getItem('REACT_QUERY_OFFLINE_CACHE')).toBeNull();
  expect(require('@/device/credentials').credentials.read()).toEqual({});
});

test('a crash report keeps the frames and drops the message', () => {
  const report = require('@/device/crashReports').scrubbed(new TypeError('Maya O.\n  at Riverside Park'));
  expect(report.message).toBe('TypeError');
  expect(report.stack).toContain('acceptance.test');
  expect(report.stack).not.toMatch(/Maya|Riverside/);
});
