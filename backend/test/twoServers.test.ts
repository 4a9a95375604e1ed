import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startProcess } from '../../bench/support/serverProcess';
import { peopledClub } from './support';
import { heard, send } from './support/chat';

/** A club in this process, and a way to start `main.ts` over the same data in another. */
async function storedClub() {
  const dataDir = mkdtempSync(join(tmpdir(), 'club-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const cast = await peopledClub({ config: { dataDir }, backgroundJobs: true });
  const env = {
    DATA_DIR: dataDir,
    DATABASE_URL: cast.club.ctx.config.databaseUrl ?? '',
    PORT: '0',
    LOG_LEVEL: 'error',
  };
  const startAnother = () => startProcess(['--import', 'tsx', 'backend/src/main.ts'], env);
  return { ...cast, startAnother };
}

test('a change of access in one process holds in another, for requests and for open sockets', async () => {
  const { club, admin, parent, squadParent, coach, otherCoach, maya, zoe, callum, u14, startAnother } =
    await storedClub();
  const second = await startAnother();
  onTestFinished(second.stop);
  const there = (user) => club.client(user.accessToken, second.url);
  const reads = async (user, child) => (await there(user).get(`/children/${child.id}`)).status;
  const threadOf = async (guardian, child) =>
    (await guardian.post('/conversations', { withUserId: coach.id, childId: child.id })).body.id;
  const [aboutMaya, aboutZoe] = [await threadOf(parent, maya), await threadOf(squadParent, zoe)];
  const [parentSocket, coachSocket] = [await there(parent).socket(), await there(coach).socket()];
  const toParent = heard(parentSocket, 'message:new');
  await send(coachSocket, aboutMaya, 'Before');
  await expect.poll(() => toParent.length, { timeout: 20_000 }).toBe(1);
  expect([await reads(parent, maya), await reads(coach, zoe), await reads(otherCoach, callum)]).toEqual([
    200, 200, 200,
  ]);

  await admin.patch(`/children/${maya.id}`, { guardianIds: [] });
  expect(await reads(parent, maya)).toBe(404);
  expect((await send(parentSocket, aboutMaya, 'After')).ok).toBe(false);
  expect((await send(coachSocket, aboutMaya, 'After')).ok).toBe(false);

  await admin.post('/children/move', { childIds: [zoe.id], squadId: u14.id });
  expect(await reads(coach, zoe)).toBe(404);
  expect((await send(coachSocket, aboutZoe, 'After')).ok).toBe(false);

  await admin.patch(`/users/${otherCoach.id}`, { role: 'parent' });
  expect(await reads(otherCoach, callum)).toBe(404);

  await admin.patch(`/users/${parent.id}`, { status: 'suspended' });
  expect((await there(parent).get('/users/me')).status).toBe(401);
  await expect.poll(() => parentSocket.connected, { timeout: 20_000 }).toBe(false);
  expect([coachSocket.connected, toParent.length]).toEqual([true, 1]);
});

test('limits on guesses outlast a server that is killed and started again', async () => {
  const { club, parent, startAnother } = await storedClub();
  const guess = async ({ url }) =>
    (await club.client(undefined, url).post('/auth/verify-code', { email: parent.email, code: '111111' })).status;
  const before = await startAnother();
  const statuses = [];
  for (let i = 0; i < 5; i++) statuses.push(await guess(before));
  process.kill(before.pid, 'SIGKILL');

  const after = await startAnother();
  onTestFinished(after.stop);
  expect([...statuses, await guess(after)]).toEqual([400, 400, 400, 400, 400, 429]);
});
