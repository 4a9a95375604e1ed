import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { onTestFinished } from 'vitest';
import { onPostgres, scratchDatabase } from '../../../bench/support/postgres';
import { dataCommands } from '../../src/cli/data';
import { readConfig } from '../../src/platform/config';
import { startClub } from './club';
import { scratchFolder } from './operator';

const CLUBS = fileURLToPath(new URL('../fixtures/clubs', import.meta.url));
export const STORED_RELEASES = readdirSync(CLUBS);

export function onSqlite(folder, work) {
  const sqlite = new Sqlite(join(folder, 'club.sqlite'));
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

export async function emptyPostgres() {
  const database = await scratchDatabase(process.env.TEST_DATABASE_URL);
  onTestFinished(database.drop);
  return database.url;
}

/** A data folder as that release left it, with what is needed to sign in and what its API answered. */
export function storedClub(release = '1.0.0') {
  const text = (name) => readFileSync(join(CLUBS, release, name), 'utf8');
  const dataDir = scratchFolder();
  onSqlite(dataDir, (sqlite) => sqlite.exec(text('club.sql')).pragma('journal_mode = WAL'));
  cpSync(join(CLUBS, release, 'club.key'), join(dataDir, 'club.key'));
  const reads = text('reads.jsonl').trim().split('\n');
  return { dataDir, ...JSON.parse(text('access.json')), reads: reads.map((line) => JSON.parse(line)) };
}

/** A server on the folder, on SQLite unless the settings say otherwise. It may be closed early. */
export async function serve(dataDir, settings = {}, parts = {}) {
  const club = await startClub({ config: { dataDir, databaseUrl: null, ...settings }, parts });
  let closed;
  const close = () => (closed ??= club.close());
  onTestFinished(close);
  return { ...club, close };
}

/** Runs one of the operator's commands in this process. */
export function command(name, env, operands = [], hasConsent = false) {
  const config = readConfig({ LOG_LEVEL: 'error', ...env });
  return dataCommands.find((each) => each.name === name).run(config, operands, hasConsent);
}

/** Rows as text, in one order. Only the given columns count, if there are any. */
export function comparable(rows, columns = undefined) {
  return rows
    .map((row) => JSON.stringify((columns ?? Object.keys(row).sort()).map((name) => [name, row[name]])))
    .sort();
}

/** Every row of every table, read with the database's own driver. `place` is a folder or a PostgreSQL address. */
export async function rowsIn(place) {
  const isPostgres = place.startsWith('postgres');
  const ask = (query) => (isPostgres ? onPostgres(place, query) : onSqlite(place, (db) => db.prepare(query).all()));
  const names = await ask(
    isPostgres
      ? `select tablename as name from pg_tables where schemaname = 'public'`
      : `select name from sqlite_master where type = 'table'`,
  );
  const tables = {};
  for (const { name } of names.filter(({ name }) => !/^(sqlite_|kysely_|socket_io_)/.test(name))) {
    tables[name] = await ask(`select * from "${name}"`);
  }
  return tables;
}

export async function recordsIn(place) {
  return Object.fromEntries(Object.entries(await rowsIn(place)).map(([name, rows]) => [name, comparable(rows)]));
}
