import { act, screen, waitFor, within } from 'expo-router/testing-library';
import { actAs, become, clubWithTraining, launch, onServer, openApp, phone, press, signIn } from './support';

const alertOf = (topic, title, path) =>
  act(() => require('@/device/notices').notices.show(title, { topic, title, body: '', path }));

test.each(['closed', 'open'])('a link to the %s app while signed out is followed after signing in', async (app) => {
  const { parent, event } = await clubWithTraining();
  const listen = jest.spyOn(require('expo-linking'), 'addEventListener');
  launch(app === 'closed' ? `/events/${event.id}` : '/');
  await screen.findByTestId('send-code');
  if (app === 'open') {
    const [, hearLink] = listen.mock.lastCall;
    await act(() => hearLink({ url: `academy://events/${event.id}` }));
  }
  await act(() => signIn(parent));
  await press('not-now');
  await screen.findByText('Shin pads');
});

test('a later alert does not hide a change to a session', async () => {
  await openApp((await onServer('cast')).parent);
  await screen.findByTestId('open-settings');
  await alertOf('events', 'Moved: Training', '/events/1');
  await alertOf('events', 'Cancelled: Training', '/events/1');
  await alertOf('feed', 'Kit sale', '/posts/1');
  await alertOf('feed', 'Photo day', '/posts/2');
  for (const title of ['Photo day', 'Cancelled: Training']) {
    expect(screen.getByTestId('push-banner').props.accessibilityLabel).toContain(title);
    await press('dismiss-push');
  }
  expect(screen.queryByTestId('push-banner')).toBeNull();
});

test('changes to sessions are shown in the order they came, so the last word is the true one', async () => {
  await openApp((await onServer('cast')).parent);
  await screen.findByTestId('open-settings');
  const titles = ['Maya has a place', 'Maya’s session is cancelled'];
  for (const title of titles) await alertOf('bookings', title, '/bookings');
  for (const title of titles) {
    expect(screen.getByTestId('push-banner').props.accessibilityLabel).toContain(title);
    await press('dismiss-push');
  }
});

test('a change to a session that only a banner showed stays in the system’s list, without a second alert', async () => {
  await openApp((await onServer('cast')).parent);
  await screen.findByTestId('open-settings');
  await alertOf('events', 'Cancelled: Training', '/events/1');
  await alertOf('bookings', 'Maya has a place', '/bookings');
  await alertOf('feed', 'Kit sale', '/posts/1');
  expect([...phone.shown.keys()]).toEqual(['Cancelled: Training', 'Maya has a place']);
  const quiet = { shouldShowList: true, shouldShowBanner: false, shouldPlaySound: false };
  expect(await phone.presentationOf(phone.shown.get('Cancelled: Training'))).toMatchObject(quiet);
});

test('a reminder that comes due while the app is on screen rings', async () => {
  const { parent, reminderId } = await clubWithTraining();
  await openApp(parent);
  await waitFor(() => expect(phone.pending.has(reminderId)).toBe(true));
  const loud = { shouldShowList: true, shouldShowBanner: true, shouldPlaySound: true };
  expect(await phone.presentationOf(phone.ring(reminderId))).toMatchObject(loud);
});

test('an alert that comes while the app is locked waits until it is unlocked', async () => {
  await openApp((await onServer('cast')).parent, '/settings');
  await press('app-lock');
  await become('background');
  await alertOf('events', 'Cancelled: Training', '/events/1');
  expect(screen.queryByTestId('push-banner', { includeHiddenElements: true })).toBeNull();
  await become('active');
  await screen.findByText('Cancelled: Training');
});

test('the child picker marks the sibling who has a new note, until it is read', async () => {
  const { coach, parent, maya, u10 } = await onServer('cast');
  const sibling = await onServer('addChild', 'Zara', u10, [parent]);
  const content = { type: 'reflection', title: 'Brave', body: 'You kept going.', visibility: 'shared' };
  const note = await actAs(coach, 'post', '/feedback', { childId: sibling.id, ...content });
  const markOf = ({ id }) => within(screen.getByTestId(`pick-${id}`)).queryByText('New');
  await openApp(parent, '/player');
  await waitFor(() => expect(markOf(sibling)).not.toBeNull());
  expect(markOf(maya)).toBeNull();

  await actAs(parent, 'put', `/feedback/${note.id}/read`, {});
  await act(() => require('@/api/cache').refreshTopics('feedback'));
  await waitFor(() => expect(markOf(sibling)).toBeNull());
});
