import { notifications } from './fakes/phone';
import { actAs, onServer, phone } from './support';

const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

test('with no screen drawn, the background task tells of each missed push once and moves the reminders', async () => {
  const scheduled = jest.spyOn(notifications, 'scheduleNotificationAsync');
  const { parent, coach, u10 } = await onServer('cast');
  const { accessToken, refreshToken } = parent;
  require('@/session/store').beginSession({ user: await actAs(parent, 'get', '/users/me'), accessToken, refreshToken });
  require('@/push/backgroundSync');
  const [[, runTask]] = require('expo-task-manager').defineTask.mock.calls;
  const toldAtOnce = () =>
    scheduled.mock.calls.filter(([{ trigger }]) => !trigger?.type).map(([{ content }]) => content);

  const event = await actAs(coach, 'post', '/events', {
    kind: 'training',
    title: 'Training',
    squadIds: [u10.id],
    startAt: inHours(48),
    endAt: inHours(49),
    venueName: 'Pitch 1',
    venueAddress: '1 Mill Lane',
  });
  await runTask();
  expect([...phone.pending.values()]).toMatchObject([{ content: { title: 'Maya: Training' } }]);

  await actAs(coach, 'patch', `/events/${event.id}`, { status: 'cancelled' });
  phone.setAirplaneMode(true);
  await runTask();
  expect([phone.pending.size, toldAtOnce()]).toEqual([1, []]);

  phone.setAirplaneMode(false);
  await runTask();
  await runTask();
  expect(phone.pending.size).toBe(0);
  expect(toldAtOnce()).toMatchObject([
    { title: expect.stringMatching(/cancelled/i), data: { path: `/events/${event.id}` } },
  ]);
});
