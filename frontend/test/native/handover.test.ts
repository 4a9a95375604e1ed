import { actAs, clubWithTraining, phone, signIn } from './support';

/** While it is shut, the server's answers to signed-in requests are slow to come back. */
const mockGate = { shut: null, waiting: 0 };

jest.mock('@/api/transport', () => {
  const real = jest.requireActual('@/api/transport');
  async function send(request) {
    const { shut } = mockGate;
    return real.send(request).finally(() => {
      if (shut) mockGate.waiting += 1;
      return shut;
    });
  }
  return { ...real, send };
});

async function slowly(start, requests) {
  let open;
  Object.assign(mockGate, { shut: new Promise((resolve) => (open = resolve)), waiting: 0 });
  const done = Promise.allSettled(start());
  while (mockGate.waiting < requests) await new Promise((resolve) => setTimeout(resolve, 10));
  mockGate.shut = null;
  return () => (open(), done);
}

test('A signs out in mid-sync and B signs in: no cache, draft, reminder or push of A’s is left', async () => {
  const { parent, otherParent, coach, event, maya } = await clubWithTraining();
  const { api } = require('@/api/client');
  const { queryClient } = require('@/api/cache');
  const { syncReminders } = require('@/reminders/sync');
  const { catchUpOnPushes } = require('@/push/receive');
  const drafts = require('@/feedback/keptDrafts');
  const stored = jest.spyOn(require('@/device/storage').storage, 'setItem');

  await signIn(parent);
  await syncReminders();
  drafts.keepDraft(maya.id, { body: 'About Maya' });
  expect(phone.pending.size).toBe(1);
  await actAs(coach, 'patch', `/events/${event.id}`, { venueName: 'Sports hall' });
  const readEvent = () =>
    queryClient.fetchQuery({ queryKey: ['events', 'one'], queryFn: () => api.get(`/events/${event.id}`) });
  const arrive = await slowly(() => [syncReminders(), catchUpOnPushes(), readEvent()], 3);

  await require('@/api/tokens').signOut();
  stored.mockClear();
  await signIn(otherParent);
  await arrive();
  await syncReminders();

  expect([phone.pending.size, phone.shown.size, drafts.countKeptDrafts()]).toEqual([0, 0, 0]);
  const cached = queryClient
    .getQueryCache()
    .findAll()
    .map(({ state }) => state.data);
  const left = JSON.stringify([cached, stored.mock.calls]);
  expect([event.id, maya.id, parent.id].filter((id) => left.includes(id))).toEqual([]);
});

test('a write of A’s that is refused after B has signed in is not sent again as B', async () => {
  const { parent, otherParent } = await clubWithTraining();
  await signIn(parent);
  await actAs(parent, 'post', '/auth/logout');
  const arrive = await slowly(() => [require('@/api/client').api.patch('/users/me', { displayName: 'Renamed' })], 1);
  await require('@/api/tokens').signOut();
  await signIn(otherParent);
  await arrive();
  expect((await actAs(otherParent, 'get', '/users/me')).displayName).toBe('Rob Stirling');
});
