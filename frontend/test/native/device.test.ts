import { actAs, onServer, phone } from './support';

const DAY = 86_400_000;
const store = () => require('@/session/store');
const drafts = () => require('@/feedback/keptDrafts');
const storage = () => require('@/device/storage').storage;

async function signIn(user) {
  require('@/leaving/retention');
  const me = await actAs(user, 'get', '/users/me');
  store().beginSession({ user: me, accessToken: user.accessToken, refreshToken: user.refreshToken });
  return me;
}

async function beRefused() {
  require('@/device/credentials').credentials.write({ refreshToken: 'ended.token' });
  await expect(require('@/api/tokens').accessToken()).rejects.toThrow();
}

test('an offline sign-out is told later and leaves the next sign-in alone', async () => {
  const { parent, coach } = await onServer('cast');
  await signIn(parent);
  phone.setAirplaneMode(true);
  await require('@/api/tokens').signOut();
  await signIn(coach);
  phone.setAirplaneMode(false);
  await require('@/api/tellSignOuts').tellSignOuts();
  expect((await onServer('call', parent.accessToken, 'get', '/users/me')).status).toBe(401);
  await actAs(coach, 'get', '/users/me');
});

test("an account that has lost a child loses the cache and that child's drafts and unsent messages", async () => {
  const { parent, maya } = await onServer('cast');
  const me = await signIn(parent);
  const { queryClient } = require('@/api/cache');
  queryClient.setQueryData(['feedback', 'note', 'n'], { childId: maya.id });
  drafts().keepDraft('n', { body: 'a' }, maya.id);
  drafts().keepDraft('other', { body: 'b' });
  const { keepUnsent, useUnsent } = require('@/messages/unsent');
  keepUnsent({ conversationId: 'c', clientId: 'about-maya', text: 'She is unwell', childId: maya.id });
  keepUnsent({ conversationId: 'd', clientId: 'to-admin', text: 'Hello', childId: null });
  store().updateMe({ ...me, children: [] });
  expect(useUnsent.getState().all.map(({ clientId }) => clientId)).toEqual(['to-admin']);
  expect(storage().getItem('unsent-messages')).not.toContain('unwell');
  expect(queryClient.getQueryData(['feedback', 'note', 'n'])).toBeUndefined();
  expect([drafts().readKeptDrafts().n, drafts().countKeptDrafts()]).toEqual([undefined, 1]);
});

test.each([
  [29, 1],
  [30, 0],
])('after %i days without contact, %i draft and reminder are left', async (days, left) => {
  await signIn((await onServer('cast')).coach);
  const { syncReminders } = require('@/reminders/sync');
  await syncReminders();
  phone.setAirplaneMode(true);
  await require('@/device/reminderScheduler').reminderScheduler.schedule(
    'e',
    'c',
    new Date(Date.now() + DAY).toISOString(),
    {},
  );
  drafts().keepDraft('c', { body: 'a' });
  storage().setItem('last-contact', String(Date.now() - days * DAY));
  require('@/leaving/retention').wipeIfOutOfTouch();
  if (left === 0) await syncReminders();
  expect([drafts().countKeptDrafts(), phone.pending.size]).toEqual([left, left]);
  expect(store().useSession.getState().me).not.toBeNull();
});

test.each([
  [30, 'coach', 1],
  [30, 'admin', 0],
  [2, 'coach', 0],
])('a coach refused after %i days leaves the %s %i draft', async (days, next, left) => {
  const cast = await onServer('cast');
  await signIn(cast.coach);
  drafts().keepDraft('c', { body: 'a' });
  storage().setItem('signed-in-at', String(Date.now() - days * DAY));
  await beRefused();
  expect(store().useSession.getState().me).toBeNull();
  await signIn(cast[next]);
  expect(drafts().countKeptDrafts()).toBe(left);
});

test.each([
  [30, 'coach', true],
  [30, 'admin', false],
  [2, 'coach', false],
])('a coach refused after %i days leaves the %s the app lock: %s', async (days, next, enabled) => {
  const { lock, setLockEnabled, useLock } = require('@/lock/store');
  const cast = await onServer('cast');
  await signIn(cast.coach);
  await setLockEnabled(true);
  lock();
  storage().setItem('signed-in-at', String(Date.now() - days * DAY));
  await beRefused();
  expect(useLock.getState()).toEqual({ enabled: false, locked: false });
  await signIn(cast[next]);
  expect(useLock.getState()).toEqual({ enabled, locked: false });
  expect(storage().getItem('app-lock') !== null).toBe(enabled);
});

test.each([401, 403])('a %i from a proxy or a Wi-Fi sign-in page signs nobody out', async (status) => {
  const { coach } = await onServer('cast');
  await signIn(coach);
  const refusal = { isAxiosError: true, response: { status, data: '<html>Blocked</html>' } };
  jest.spyOn(require('axios'), 'request').mockRejectedValueOnce(refusal);
  require('@/device/credentials').credentials.write({ refreshToken: coach.refreshToken });
  await expect(require('@/api/tokens').accessToken()).rejects.toBe(refusal);
  expect(store().useSession.getState().me).toMatchObject({ id: coach.id });
});
