import { act, screen, waitFor } from 'expo-router/testing-library';
import { actAs, clubWithTraining, inHours, launch, phone, press, signIn } from './support';

/** A reminder has rung on a phone whose app is not running. */
async function rung(extra = {}) {
  const club = await clubWithTraining(extra);
  await signIn(club.parent);
  require('@/session/firstRun').finishFirstRun();
  await require('@/reminders/sync').syncReminders();
  const answer = async () => (await actAs(club.parent, 'get', `/events/${club.event.id}`)).rsvps[0].answer;
  return { ...club, answer, reminder: phone.ring(club.reminderId) };
}

test('a tap opens the event from a cold start, with the way back', async () => {
  const { reminder, event, answer } = await rung();
  phone.tap(reminder);
  launch();
  await screen.findByTestId('reminder-line');
  expect(screen).toHavePathname(`/events/${event.id}`);
  expect(await answer()).toBeNull();
  await press('back');
  expect(screen).toHavePathname('/');
});

test('Not going is sent from a cold start, once, even if the system replays the tap', async () => {
  const { reminder, maya, answer } = await rung();
  expect(phone.buttonsOn(reminder).map((button) => button.buttonTitle)).toEqual(['Going', 'Not going']);
  phone.tap(reminder, 'Not going');
  launch();
  expect(await screen.findByText('Answer sent: Maya is not going')).toBeTruthy();
  expect([await answer(), phone.shown.size]).toEqual(['not_going', 0]);

  await screen.findByText('No reminder: not going');
  await press(`rsvp-going-${maya.id}`);
  await screen.findByText(/^Reminder \w{3} /);
  const put = jest.spyOn(require('@/api/client').api, 'put');
  await act(async () => phone.tap(reminder, 'Not going'));
  expect(put).not.toHaveBeenCalled();
  expect(await answer()).toBe('going');
});

test('an answer that cannot be sent says so, and can be sent again', async () => {
  const { reminder, answer } = await rung();
  launch();
  await screen.findByText('No posts yet.');
  await act(async () => phone.setAirplaneMode(true));
  await act(async () => phone.tap(reminder, 'Going'));
  expect(await screen.findByTestId('answer-not-sent')).toHaveTextContent(/not been told that Maya is going/);
  expect(await answer()).toBeNull();

  await act(async () => phone.setAirplaneMode(false));
  await press('resend-answer');
  await screen.findByText('Answer sent: Maya is going');
  expect([await answer(), screen.queryByTestId('answer-not-sent')]).toEqual(['going', null]);
});

test('an answer after the deadline is refused in the server’s words', async () => {
  const { reminder, coach, event, answer } = await rung();
  await actAs(coach, 'patch', `/events/${event.id}`, { rsvpDeadline: inHours(-1) });
  phone.tap(reminder, 'Going');
  launch();
  await screen.findByTestId('answer-not-sent');
  expect(screen.getAllByText('Deadline passed; message the coach.')).not.toHaveLength(0);
  expect([await answer(), screen.queryByTestId('resend-answer')]).toEqual([null, null]);
});

test('a reminder that rings after the deadline has no buttons', async () => {
  const { reminder } = await rung({ rsvpDeadline: inHours(24) });
  expect(phone.buttonsOn(reminder)).toEqual([]);
});

test('behind the app lock, an answer waits for the owner', async () => {
  const { reminder, answer } = await rung();
  require('@/lock/store').useLock.setState({ enabled: true, locked: true });
  require('expo-local-authentication').authenticateAsync.mockResolvedValueOnce({ success: false });
  phone.tap(reminder, 'Going');
  launch();
  await screen.findByText('No posts yet.', { includeHiddenElements: true });
  expect(await answer()).toBeNull();
  await press('unlock');
  await waitFor(async () => expect(await answer()).toBe('going'));
});
