import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { onPostgres } from '../../bench/support/postgres';
import { openPostgres } from '../src/db/connect';
import { migrate } from '../src/db/migrate';
import { kyselyOver } from '../src/hosting/backupCheck';
import { copyClub } from '../src/hosting/copyClub';
import { openAlone } from '../src/hosting/dataFolder';
import { openClub } from '../src/hosting/openClub';
import { readConfig } from '../src/platform/config';
import { createLogger } from '../src/platform/logger';
import { photo } from './matrix/scene';
import { hasPostgres } from './support/club';
import { scratchFolder } from './support/operator';
import {
  command,
  comparable,
  emptyPostgres,
  onSqlite,
  recordsIn,
  rowsIn,
  serve,
  storedClub,
} from './support/storedClubs';

const OTHER_KEY = 'ab'.repeat(32);

/** The club of release 1.0.0, not yet upgraded, on the database under test. */
async function releasedClub() {
  const stored = storedClub();
  const { dataDir } = stored;
  const databaseUrl = hasPostgres ? await emptyPostgres() : null;
  if (databaseUrl) {
    const { db } = await openPostgres(databaseUrl, createLogger('silent'));
    const sqlite = openAlone(dataDir);
    await migrate(db, '012-reminders');
    await db.transaction().execute((to) => copyClub(kyselyOver(sqlite), to));
    await db.destroy();
    sqlite.close();
    rmSync(join(dataDir, 'club.sqlite'));
  }
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  return {
    ...stored,
    env,
    keyFile: join(dataDir, 'club.key'),
    rows: () => rowsIn(databaseUrl ?? dataDir),
    records: () => recordsIn(databaseUrl ?? dataDir),
    alter: (statement) =>
      databaseUrl ? onPostgres(databaseUrl, statement) : onSqlite(dataDir, (db) => db.exec(statement)),
    upgrade: async () => (await openClub(readConfig({ ...env, LOG_LEVEL: 'error' }))).ctx.db.destroy(),
    start: (settings = {}) => serve(dataDir, { databaseUrl, backupDays: 0, ...settings }),
  };
}

test('an upgrade first backs up the club as it was, and a later start does not', async () => {
  const { env, records, start, upgrade } = await releasedClub();
  const before = await records();
  await upgrade();
  await start();
  const backup = await command('backups', env);
  expect(backup).toMatch(/^\S+-upgrade$/);
  expect(await recordsIn(backup)).toEqual(before);
  expect(await records()).toHaveProperty('keyCheck');
});

test('an upgrade that cannot be backed up, or that fails, leaves the club as it was', async () => {
  const { keyFile, records, start, alter } = await releasedClub();
  await alter('create table "noteReads" (id integer)');
  const before = await records();
  await expect(start({ backupDir: keyFile })).rejects.toThrow('BACKUP_DIR');
  await expect(start()).rejects.toThrow('already exists');
  expect(await records()).toEqual(before);
});

test('an upgrade that keeps failing keeps one backup of each state of the club', async () => {
  const { env, records, upgrade, alter } = await releasedClub();
  const backedUp = async () =>
    Promise.all(
      (await command('backups', env))
        .split('\n')
        .sort()
        .map((path) => recordsIn(path)),
    );
  await alter('create table "noteReads" (id integer)');
  const before = await records();
  for (let start = 0; start < 3; start++) await expect(upgrade()).rejects.toThrow('already exists');
  expect(await records()).toEqual(before);
  expect((await backedUp()).length).toBe(1);

  await alter('delete from posts');
  await expect(upgrade()).rejects.toThrow('already exists');
  // A backup from PostgreSQL holds only the club's own tables.
  const ownTables = ({ noteReads: _, ...tables }) => tables;
  expect((await backedUp()).map(ownTables)).toEqual([before, await records()].map(ownTables));
});

test('a database from a newer release is refused and left untouched', async () => {
  const { dataDir, records, start, alter } = await releasedClub();
  await alter(`insert into kysely_migration values ('999-later', '2030-01-01T00:00:00.000Z')`);
  const files = () => readdirSync(dataDir).map((name) => [name, readFileSync(join(dataDir, name), 'base64')]);
  const before = [await records(), files()];
  await expect(start()).rejects.toThrow(/newer release.*untouched/);
  expect([await records(), files()]).toEqual(before);
});

test.for(['before', 'after'])('a missing, damaged or wrong key is refused %s the upgrade', async (when) => {
  const { keyFile, records, start, upgrade } = await releasedClub();
  if (when === 'after') await upgrade();
  const [key, before] = [readFileSync(keyFile, 'utf8'), await records()];
  await expect(start({ clubKey: OTHER_KEY })).rejects.toThrow('CLUB_KEY is not the key');
  writeFileSync(keyFile, OTHER_KEY);
  await expect(start()).rejects.toThrow(/not the key of this database\.\nCopy club\.key/);
  writeFileSync(keyFile, '');
  await expect(start()).rejects.toThrow('damaged');
  rmSync(keyFile);
  await expect(start()).rejects.toThrow(/is missing\.\nCopy club\.key/);
  expect(existsSync(keyFile)).toBe(false);
  expect(await records()).toEqual(before);
  expect((await (await start({ clubKey: key })).nobody.get('/health')).status).toBe(200);
});

test('new-key brings back a club whose key is lost, and only such a club', async () => {
  const { env, keyFile, rows, start, member } = await releasedClub();
  await expect(command('new-key', env, [], true)).rejects.toThrow('not lost');
  rmSync(keyFile);
  await expect(command('new-key', env)).rejects.toThrow('--confirm');
  const { children, messages } = await rows();
  await command('new-key', env, [], true);
  const after = await rows();
  for (const [table, kept] of Object.entries({ children, messages })) {
    expect(comparable(after[table], Object.keys(kept[0]))).toEqual(comparable(kept, Object.keys(kept[0])));
  }
  expect(after.recoveryCodes).toEqual([]);

  const club = await start();
  await club.server.jobs.runOnce(['send emails']);
  expect(club.emails).toMatchObject([{ to: member.email, text: expect.stringContaining('reset two-step') }]);
  expect((await club.nobody.post('/auth/login', member)).body.user.email).toBe(member.email);
});

test('a club whose database has gone does not start again empty beside its backups', async () => {
  const { dataDir } = storedClub();
  await command('backup', { DATA_DIR: dataDir });
  rmSync(join(dataDir, 'club.sqlite'));
  await expect(serve(dataDir)).rejects.toThrow('restore a backup');
});

test.runIf(hasPostgres)(
  'servers that share no folder share the key by a setting, and serve each other’s images',
  async () => {
    const [databaseUrl, dataDir] = [await emptyPostgres(), scratchFolder()];
    const [first] = await Promise.all([serve(dataDir, { databaseUrl }), serve(dataDir, { databaseUrl })]);
    await expect(serve(scratchFolder(), { databaseUrl })).rejects.toThrow('set CLUB_KEY');
    const second = await serve(scratchFolder(), {
      databaseUrl,
      clubKey: readFileSync(join(dataDir, 'club.key'), 'utf8'),
    });

    const { admin, parent } = await first.cast();
    const image = (await admin.post('/images', await photo())).body;
    await admin.post('/posts', {
      type: 'news',
      title: 'Kit',
      body: 'New',
      audience: { all: true },
      imageFileId: image.id,
    });
    const seen = await second.client(parent.accessToken).get(`/images/${image.id}`);
    expect(seen).toMatchObject({ status: 200, body: (await parent.get(`/images/${image.id}`)).body });

    await first.nobody.post('/auth/request-code', { email: parent.email });
    await second.runJobs();
    const [code] = second.emails.find(({ to }) => to === parent.email).text.match(/\b\d{6}\b/);
    expect((await second.nobody.post('/auth/verify-code', { email: parent.email, code })).status).toBe(200);
  },
);
