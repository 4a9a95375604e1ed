import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { DEFAULT_MIGRATION_TABLE, sql } from 'kysely';
import { DATABASE_FILE, openPostgres } from '../db/connect';
import { ofAnyRelease, type AnyDatabase } from '../db/discover';
import { lastMigration, migrate } from '../db/migrate';
import type { Tables } from '../db/tables';
import type { StoredConfig } from '../platform/config';
import { KEY_FILE, writeKeyFile } from '../platform/keyFile';
import { createLogger } from '../platform/logger';
import { checkClubIn, CHECKSUM_FILE, checksumsOf, kyselyOver } from './backupCheck';
import { copyClub } from './copyClub';
import { flush } from './dataFolder';

export interface BackupOrder {
  config: StoredConfig;
  key: string;
  /** An empty folder. */
  folder: string;
}

/** It reads one moment of the database while writers carry on, and leaves out the space of deleted records. */
function copySqlite(dataDir: string, file: string): void {
  const live = new Sqlite(join(dataDir, DATABASE_FILE), { fileMustExist: true });
  try {
    live.prepare('vacuum into ?').run(file);
  } finally {
    live.close();
  }
}

async function copyMigrationTimes(from: AnyDatabase, to: AnyDatabase): Promise<void> {
  for (const { name, timestamp } of await from.selectFrom(DEFAULT_MIGRATION_TABLE).selectAll().execute()) {
    await to.updateTable(DEFAULT_MIGRATION_TABLE).set({ timestamp }).where('name', '=', name).execute();
  }
}

/** Into SQLite, so that every backup is of one kind and none needs PostgreSQL's own tools. */
async function copyPostgres(databaseUrl: string, file: string): Promise<void> {
  const { db: live } = await openPostgres(databaseUrl, createLogger('silent'));
  const sqlite = new Sqlite(file);
  try {
    const copy = kyselyOver(sqlite);
    await live
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (from) => {
        await migrate(copy, (await lastMigration<Tables>(from)) ?? undefined);
        // With the same times and order of rows, a club that has not changed gives the same bytes.
        await copyMigrationTimes(ofAnyRelease<Tables>(from), ofAnyRelease(copy));
        await sql`set local synchronize_seqscans = off`.execute(from);
        sqlite.pragma('foreign_keys = off');
        await copy.transaction().execute((to) => copyClub(ofAnyRelease<Tables>(from), ofAnyRelease<Tables>(to)));
      });
  } finally {
    sqlite.close();
    await live.destroy();
  }
}

/** Fills the folder and checks the result. It blocks its thread for as long as that takes. */
export async function writeBackup({ config, key, folder }: BackupOrder): Promise<void> {
  const file = join(folder, DATABASE_FILE);
  await writeFile(file, '', { mode: 0o600 });
  if (config.databaseUrl) await copyPostgres(config.databaseUrl, file);
  else copySqlite(config.dataDir, file);
  writeKeyFile(join(folder, KEY_FILE), key);
  await checkClubIn(folder);
  await writeFile(join(folder, CHECKSUM_FILE), await checksumsOf(folder), { mode: 0o600, flush: true });
  await flush(file);
  await flush(folder);
}
