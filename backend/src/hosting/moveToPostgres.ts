import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import { ofAnyRelease, tablesOf } from '../db/discover';
import { lastMigration, migrate } from '../db/migrate';
import type { Tables } from '../db/tables';
import type { StoredConfig } from '../platform/config';
import { kyselyOver } from './backupCheck';
import { takeBackup } from './backups';
import { copyClub } from './copyClub';
import { bringUpToDate, reachDatabase, withExistingClub } from './database';
import { assertUnused, DATABASE_FILES, openAlone, setAside } from './dataFolder';

/** The tables that a server made on its first start count as empty, until somebody sets a club up in them. */
async function assertEmpty(db: Kysely<Tables>): Promise<void> {
  const isTaken = (await lastMigration(db))
    ? await db.selectFrom('users').select('id').limit(1).executeTakeFirst()
    : (await tablesOf(db)).length > 0;
  if (isTaken) throw new Error('The database at DATABASE_URL is not empty, so nothing was moved. Make a new one.');
}

async function copyInto(target: Kysely<Tables>, dataDir: string): Promise<number> {
  const sqlite = openAlone(dataDir);
  try {
    await migrate(target);
    return await target.transaction().execute(async (to) => {
      await to.updateTable('writeLock').set({ id: 1 }).execute();
      await assertEmpty(to);
      return copyClub(ofAnyRelease(kyselyOver(sqlite)), ofAnyRelease<Tables>(to));
    });
  } finally {
    sqlite.close();
  }
}

/** All or nothing. Answers with the number of records, and the folder that the SQLite database went to. */
export async function moveToPostgres(config: StoredConfig, log: Logger): Promise<{ count: number; aside: string }> {
  if (!config.databaseUrl) throw new Error('Set DATABASE_URL to the PostgreSQL database that the club moves to.');
  const source = { ...config, databaseUrl: null };
  const { db: target } = await reachDatabase(config, log);
  try {
    await assertEmpty(target);
    assertUnused(config.dataDir);
    const key = await withExistingClub(source, log, (db) => bringUpToDate(db, source, log));
    await takeBackup(source, key, 'manual', Date.now());
    const count = await copyInto(target, config.dataDir);
    // Or a server that was started without DATABASE_URL would serve the club as it used to be.
    return { count, aside: setAside(config.dataDir, DATABASE_FILES, 'moved') };
  } finally {
    await target.destroy();
  }
}
