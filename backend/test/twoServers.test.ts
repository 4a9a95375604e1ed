import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { emptyClub, peopledClub } from './support';

async function twoServers() {
  const dataDir = mkdtempSync(join(tmpdir(), 'club-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const first = await peopledClub({ config: { dataDir }, backgroundJobs: true });
  const { databaseUrl } = first.club.ctx.config;
  return { ...first, second: await emptyClub({ config: { dataDir, databaseUrl }, backgroundJobs: true }) };
}

test('a suspension on one server closes the socket on another, and only that one', async () => {
  const { second, admin, parent, coach } = await twoServers();
  const suspended = await second.client(parent.accessToken).socket();
  const bystander = await second.client(coach.accessToken).socket();
  expect((await admin.patch(`/users/${parent.id}`, { status: 'suspended' })).status).toBe(200);
  expect((await second.client(parent.accessToken).get('/users/me')).status).toBe(401);
  await expect.poll(() => suspended.connected, { timeout: 20_000 }).toBe(false);
  expect(bystander.connected).toBe(true);
});

test('an unlinking on one server holds on another from the next request', async () => {
  const { second, admin, parent, squadParent, maya } = await twoServers();
  const readChild = () => second.client(parent.accessToken).get(`/children/${maya.id}`);
  expect((await readChild()).status).toBe(200);
  await admin.patch(`/children/${maya.id}`, { guardianIds: [squadParent.id] });
  expect((await readChild()).status).toBe(404);
});
