import { hash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statfsSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@academy/contract/time';
import { expect, test } from 'vitest';
import { onPostgres } from '../../bench/support/postgres';
import { seedDemoClub } from '../src/demo/seed';
import { takeBackup } from '../src/hosting/backups';
import { readConfig } from '../src/platform/config';
import { hasPostgres } from './support/club';
import { operator, scratchFolder } from './support/operator';
import { command, emptyPostgres, onSqlite, recordsIn, rowsIn, serve, storedClub } from './support/storedClubs';

const pathIn = (said) => said.match(/\/\S+-manual/)[0];
const keyIn = (folder) => readFileSync(join(folder, 'club.key'), 'utf8');
const daily = (club) => club.server.jobs.runOnce(['daily backup']);
const countersIn = (folder) =>
  onSqlite(folder, (db) => db.prepare('select * from sqlite_sequence where seq > 0 order by name').all());

/** A running club with a record in every released table, and the demo's pictures and records beside them. */
async function fullClub() {
  const { dataDir } = storedClub();
  const club = await serve(dataDir);
  await seedDemoClub(club.ctx);
  return { dataDir, club, env: { DATA_DIR: dataDir } };
}

test('the operator backs up a running club and restores every record, image and key on another machine', async () => {
  const { dataDir } = await fullClub();
  const backup = pathIn((await operator(dataDir)('cli', ['backup']).ended).output);
  expect(statSync(backup).mode & 0o777).toBe(0o700);
  for (const name of readdirSync(backup)) expect(statSync(join(backup, name)).mode & 0o777, name).toBe(0o600);

  const elsewhere = join(scratchFolder(), 'data');
  expect(await operator(elsewhere)('cli', ['restore', backup]).ended).toMatchObject({ code: 0 });
  const records = await recordsIn(dataDir);
  expect(records.images.length).toBeGreaterThan(2);
  expect(await recordsIn(elsewhere)).toEqual(records);
  expect(countersIn(elsewhere)).toEqual(countersIn(dataDir));
  expect(keyIn(elsewhere)).toBe(keyIn(dataDir));
  expect((await (await serve(elsewhere)).nobody.get('/auth/club')).body.name).toBe('Riverside Football Academy');
}, 120_000);

test('a daily backup holds one moment of a club that goes on taking writes', async () => {
  const dataDir = scratchFolder();
  const club = await serve(dataDir);
  const { admin } = await club.cast();
  let acknowledged = 0;
  async function invite() {
    expect((await admin.post('/users', { email: `new${acknowledged}@example.org`, role: 'parent' })).status).toBe(201);
    acknowledged += 1;
  }
  await invite();
  let isDone = false;
  const backingUp = daily(club).then(() => (isDone = true));
  while (!isDone && acknowledged < 150) await invite();
  await backingUp;

  expect(acknowledged).toBeGreaterThan(2);
  const { users, emails } = await rowsIn(await command('backups', { DATA_DIR: dataDir }));
  const invited = users.filter(({ status }) => status === 'invited').map(({ id }) => id);
  expect(invited.length).toBeGreaterThan(0);
  expect(emails.map(({ userId }) => userId).sort()).toEqual(invited.sort());
});

test('there is one backup a day, old ones go, and the last two and other people’s files stay', async () => {
  const backupDir = scratchFolder();
  let now = Date.parse('2027-03-20T00:30:00Z');
  const club = await serve(scratchFolder(), { backupDir }, { now: () => now });
  const planted = [
    'club-2027-03-01T003000.000Z-daily',
    'club-2027-03-02T120000.000Z-upgrade',
    'club-2027-03-07T003000.000Z-daily',
    'club-2027-03-08T003000.000Z-daily',
    'club-2027-03-19T003000.000Z-daily.partial',
    'keep-club-2020-01-01T000000.000Z-manual',
  ];
  for (const name of planted) mkdirSync(join(backupDir, name));
  await daily(club);
  now += DAY_MS / 2;
  await daily(club);
  expect(readdirSync(backupDir)).toEqual([planted[2], planted[3], 'club-2027-03-20T003000.000Z-daily', planted[5]]);

  now += 100 * DAY_MS;
  await daily(club);
  expect(readdirSync(backupDir)).toEqual([
    'club-2027-03-20T003000.000Z-daily',
    'club-2027-06-28T123000.000Z-daily',
    planted[5],
  ]);
});

test('a failed backup leaves no part of itself, prunes nothing, tells the admins once and is tried again', async () => {
  const dataDir = scratchFolder();
  const club = await serve(dataDir, { logLevel: 'silent' });
  const { admin } = await club.cast();
  const old = [1, 2, 3].map((day) => `club-2020-01-0${day}T000000.000Z-daily`);
  for (const name of old) mkdirSync(join(dataDir, 'backups', name), { recursive: true });
  // A row that breaks its table's rule, as a damaged page would.
  onSqlite(dataDir, (db) =>
    db.exec(
      'create table damaged (n check (n > 0)); pragma ignore_check_constraints = on; insert into damaged values (0)',
    ),
  );
  await daily(club);
  await club.runJobs();
  expect(readdirSync(join(dataDir, 'backups'))).toEqual(old);
  expect(club.emails).toMatchObject([{ to: admin.email, subject: expect.stringContaining('backup failed') }]);

  onSqlite(dataDir, (db) => db.exec('drop table damaged'));
  await daily(club);
  expect(readdirSync(join(dataDir, 'backups'))).toEqual([old[2], expect.stringMatching(/-daily$/)]);
});

test('a backup that would fill the disk is not begun', async () => {
  const dataDir = scratchFolder();
  const { blocks, bsize } = statfsSync(dataDir);
  // A sparse file, which takes no room itself.
  writeFileSync(join(dataDir, 'club.sqlite'), '');
  truncateSync(join(dataDir, 'club.sqlite'), blocks * bsize);
  await expect(takeBackup(readConfig({ DATA_DIR: dataDir }), '', 'manual', 0)).rejects.toThrow('free space');
  expect(readdirSync(join(dataDir, 'backups'))).toEqual([]);
});

test('BACKUP_DAYS=0 makes no daily backup, and the command makes no club where there is none', async () => {
  const dataDir = scratchFolder();
  await expect(command('backup', { DATA_DIR: dataDir })).rejects.toThrow('holds no club');
  expect(readdirSync(dataDir)).toEqual([]);
  await daily(await serve(dataDir, { backupDays: 0 }));
  expect(await command('backups', { DATA_DIR: dataDir })).toContain('There are no backups');
});

test('restore refuses a running club, asks before it replaces one, and keeps what it replaced', async () => {
  const { dataDir, club, env } = await fullClub();
  const backup = pathIn(await command('backup', env));
  const then = await recordsIn(dataDir);
  await club.addUser('parent');
  const now = await recordsIn(dataDir);
  const restore = (...flags) => operator(dataDir)('cli', ['restore', backup.split('/').at(-1), ...flags]).ended;

  expect(await restore('--replace')).toEqual({ code: 1, output: expect.stringContaining('A server is using') });
  await club.close();
  expect(await restore()).toEqual({ code: 1, output: expect.stringContaining('Add --replace') });
  expect(await recordsIn(dataDir)).toEqual(now);

  const aside = (await restore('--replace')).output.match(/\/\S+replaced-\S+Z/)[0];
  expect(await recordsIn(dataDir)).toEqual(then);
  await command('restore', env, [aside], true);
  expect(await recordsIn(dataDir)).toEqual(now);
}, 120_000);

test('restore changes nothing for a backup that is altered, cut short, incomplete, newer or wrongly keyed', async () => {
  const { dataDir } = storedClub();
  const env = { DATA_DIR: dataDir };
  const backup = pathIn(await command('backup', env));
  const records = await recordsIn(dataDir);
  const bytes = readFileSync(join(backup, 'club.sqlite'));
  const put = (name, content) => (copy) => writeFileSync(join(copy, name), content);
  const drop = (name) => (copy) => rmSync(join(copy, name));
  const upgrade = (copy) => onSqlite(copy, (db) => db.exec(`insert into kysely_migration values ('999-later', '')`));
  const cases = [
    ['have changed', put('club.sqlite', Buffer.from(bytes.toString('latin1').replace('Maya', 'Mata'), 'latin1'))],
    ['no club.key', drop('club.key')],
    ['malformed', drop('SHA256SUMS'), put('club.sqlite', bytes.subarray(0, bytes.length / 2))],
    ['holds no club', drop('SHA256SUMS'), put('club.sqlite', '')],
    ['is not the key', drop('SHA256SUMS'), put('club.key', hash('sha256', 'another'))],
    ['newer release', drop('SHA256SUMS'), upgrade],
  ];
  for (const [cause, ...faults] of cases) {
    const copy = scratchFolder();
    cpSync(backup, copy, { recursive: true });
    for (const fault of faults) fault(copy);
    await expect(command('restore', env, [copy], true)).rejects.toThrow(cause);
  }
  expect(await recordsIn(dataDir)).toEqual(records);
  expect(readdirSync(dataDir)).toEqual(['backups', 'club.key', 'club.sqlite']);
});

test('restore mends a club whose database is damaged, from a plain copy of a running club’s folder too', async () => {
  const { dataDir } = await fullClub();
  const copy = scratchFolder();
  cpSync(dataDir, copy, { recursive: true });
  expect(statSync(join(copy, 'club.sqlite-wal')).size).toBeGreaterThan(0);
  const damaged = scratchFolder();
  writeFileSync(join(damaged, 'club.sqlite'), 'These are not the pages of a database.'.repeat(200));
  await command('restore', { DATA_DIR: damaged }, [copy], true);
  expect(await recordsIn(damaged)).toEqual(await recordsIn(dataDir));
});

test.runIf(hasPostgres)(
  'every record and counter goes to PostgreSQL, and comes back by way of a backup',
  async () => {
    const { dataDir, club } = await fullClub();
    const env = { DATA_DIR: dataDir, DATABASE_URL: await emptyPostgres() };
    await club.ctx.db.deleteFrom('emails').execute();
    await expect(command('move-to-postgres', env)).rejects.toThrow('A server is using');
    await club.close();
    const [records, counters] = [await recordsIn(dataDir), countersIn(dataDir)];

    expect(await operator(dataDir)('cli', ['move-to-postgres'], env).ended).toMatchObject({ code: 0 });
    expect(await recordsIn(env.DATABASE_URL)).toEqual(records);
    await expect(serve(dataDir)).rejects.toThrow('DATABASE_URL');
    await expect(onPostgres(env.DATABASE_URL, 'delete from audit')).rejects.toThrow('append-only');
    await expect(onPostgres(env.DATABASE_URL, 'delete from squads')).rejects.toThrow('foreign key');

    const back = scratchFolder();
    await command('restore', { DATA_DIR: back }, [pathIn(await command('backup', env))]);
    expect(await recordsIn(back)).toEqual(records);
    expect(countersIn(back)).toEqual(counters);
    expect(() => onSqlite(back, (db) => db.exec('delete from audit'))).toThrow('append-only');
    for (const { name, seq } of counters) {
      const next = await onPostgres(env.DATABASE_URL, `select nextval(pg_get_serial_sequence('"${name}"', 'id'))`);
      expect(next, name).toEqual([{ nextval: seq + 1 }]);
    }
  },
  120_000,
);

test.runIf(hasPostgres)('a move refuses a database that is in use, and one that fails can be run again', async () => {
  const { dataDir } = storedClub();
  const env = { DATA_DIR: dataDir, DATABASE_URL: await emptyPostgres() };
  await onPostgres(env.DATABASE_URL, 'create table invoices (id integer)');
  await expect(command('move-to-postgres', env)).rejects.toThrow('not empty');
  await onPostgres(env.DATABASE_URL, 'drop table invoices');

  onSqlite(dataDir, (db) => db.exec(`update users set "reminderLeadMin" = 'soon'`));
  await expect(command('move-to-postgres', env)).rejects.toThrow('integer');
  expect((await rowsIn(env.DATABASE_URL)).children).toEqual([]);
  onSqlite(dataDir, (db) => db.exec(`update users set "reminderLeadMin" = 120`));
  await command('move-to-postgres', env);

  const records = await recordsIn(env.DATABASE_URL);
  const second = storedClub().dataDir;
  await expect(command('move-to-postgres', { ...env, DATA_DIR: second })).rejects.toThrow('not empty');
  expect(await recordsIn(env.DATABASE_URL)).toEqual(records);
  expect(existsSync(join(second, 'club.sqlite'))).toBe(true);
});
