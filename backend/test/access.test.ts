import { DAY_MS } from '@academy/contract/time';
import { expect, test, vi } from 'vitest';
import { peopledClub } from './support';
import { send } from './support/chat';

async function clubWithWaitingPush() {
  const delivered = [];
  const cast = await peopledClub({ parts: { pushAdapter: async (_ctx, batch) => void delivered.push(...batch) } });
  const note = { type: 'reflection', title: 'Passing', body: 'Well played', visibility: 'shared' };
  for (const child of [cast.maya, cast.zoe]) await cast.coach.post('/feedback', { ...note, childId: child.id });
  async function alerted() {
    await cast.club.runJobs();
    return delivered.filter(({ push }) => push.alert).map(({ userId }) => userId);
  }
  return { ...cast, alerted };
}

test('ruling 6: a waiting push that names a child is not sent to a guardian unlinked meanwhile', async () => {
  const { admin, maya, squadParent, alerted } = await clubWithWaitingPush();
  await admin.patch(`/children/${maya.id}`, { guardianIds: [] });
  expect(await alerted()).toEqual([squadParent.id]);
});

test('ruling 6: a waiting push is not sent to someone suspended meanwhile', async () => {
  const { admin, parent, squadParent, alerted } = await clubWithWaitingPush();
  await admin.patch(`/users/${parent.id}`, { status: 'suspended' });
  expect(await alerted()).toEqual([squadParent.id]);
});

test('a socket closes when its sign-in runs out', async () => {
  const { club, coach, parent } = await peopledClub({ backgroundJobs: true });
  const [expiring, lasting] = [await coach.socket(), await parent.socket()];
  club.advance(31 * DAY_MS);
  await vi.waitFor(() => expect(expiring.connected).toBe(false), 8000);
  expect(lasting.connected).toBe(true);
});

test('a public club’s refresh cookie can be set over HTTPS only, and signing out clears it', async () => {
  const config = { publicUrl: 'https://club.example.org' };
  const { club, parent } = await peopledClub({ config, parts: { newCode: () => '123456' } });
  const mode = { 'x-refresh-cookie': 'session' };
  await club.nobody.post('/auth/request-code', { email: parent.email });
  const { headers } = await club.nobody.post('/auth/verify-code', { email: parent.email, code: '123456' }, mode);
  expect(headers.get('set-cookie')).toMatch(/^__Secure-refresh=.*; Secure/);
  const browser = { ...mode, cookie: headers.get('set-cookie').split(';')[0] };
  expect((await club.nobody.post('/auth/refresh', {}, browser)).status).toBe(200);
  expect((await club.nobody.post('/auth/logout', {}, browser)).headers.get('set-cookie')).toMatch(
    /^__Secure-refresh=;/,
  );
  expect((await club.nobody.post('/auth/refresh', {}, browser)).status).toBe(401);
});

test('ruling 27: the audit log does not tell an admin of a report about their own message', async () => {
  const { club, admin, parent } = await peopledClub();
  const otherAdmin = await club.addUser('admin');
  const thread = (await parent.post('/conversations', { withUserId: admin.id })).body;
  const message = (await send(await admin.socket(), thread.id, 'See me after training')).result;
  const report = (await parent.post('/reports', { messageId: message.id, reason: 'Unkind' })).body;
  await otherAdmin.patch(`/reports/${report.id}`, { action: 'dismiss' });
  const actions = async (reader) => (await reader.get('/audit')).body.items.map(({ action }) => action);
  expect(await actions(otherAdmin)).toContain('report.dismissed');
  expect(await actions(admin)).not.toContain('report.dismissed');
});
