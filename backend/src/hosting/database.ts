import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sql, type Kysely } from 'kysely';
import type { Logger } from 'pino';
import { connect, DATABASE_FILE, type Connection } from '../db/connect';
import { lastMigration, LATEST_MIGRATION, migrate } from '../db/migrate';
import type { Tables } from '../db/tables';
import type { StoredConfig } from '../platform/config';
import { backupFolder, backUpForUpgrade, backupsIn } from './backups';
import { prepareFolder } from './dataFolder';
import { checkedClubKey, recordKey } from './keyCheck';

export function lacksDatabaseFile({ databaseUrl, dataDir }: StoredConfig): boolean {
  return !databaseUrl && !existsSync(join(dataDir, DATABASE_FILE));
}

function whyUnopened({ databaseUrl, dataDir }: StoredConfig, { message, code = '' }: NodeJS.ErrnoException): string {
  if (databaseUrl) {
    return (
      `The database at DATABASE_URL cannot be opened: ${message || code}\n` +
      'Check that PostgreSQL is running, and the host, port, user, password and database name in DATABASE_URL.'
    );
  }
  const advice = code.startsWith('SQLITE_BUSY')
    ? 'Wait for the command that is using it to finish.'
    : 'Check that this user may write to it and that the disk has room. If it is damaged, restore a backup.';
  return `${join(dataDir, DATABASE_FILE)} cannot be opened: ${message}\n${advice}`;
}

/** Connects, or says what to change. */
export async function reachDatabase(config: StoredConfig, log: Logger): Promise<Connection> {
  prepareFolder(config.dataDir, 'DATA_DIR');
  // An empty club in place of a lost one would be backed up daily, until the real backups were pruned.
  if (lacksDatabaseFile(config) && backupsIn(backupFolder(config)).length > 0) {
    throw new Error(
      `${config.dataDir} has no ${DATABASE_FILE}, but ${backupFolder(config)} holds a club’s backups.\n` +
        'Check DATA_DIR and DATABASE_URL, or restore a backup. To start a new club, move the backups away.',
    );
  }
  let connection: Connection | undefined;
  try {
    connection = await connect(config, log);
    await sql`select 1`.execute(connection.db);
    return connection;
  } catch (error) {
    await connection?.db.destroy();
    throw new Error(whyUnopened(config, error as NodeJS.ErrnoException));
  }
}

/** For a command that works on the data as it is, and must neither make a club nor upgrade one. */
export async function withExistingClub<Result>(
  config: StoredConfig,
  log: Logger,
  work: (db: Kysely<Tables>) => Promise<Result>,
): Promise<Result> {
  if (lacksDatabaseFile(config)) throw new Error(`${config.dataDir} holds no club. Check DATA_DIR.`);
  const { db } = await reachDatabase(config, log);
  try {
    if (!(await lastMigration(db))) throw new Error('The database holds no club. Check DATA_DIR and DATABASE_URL.');
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** Answers with the club's key. Nothing is written until the release and the key have been checked. */
export async function bringUpToDate(db: Kysely<Tables>, config: StoredConfig, log: Logger): Promise<string> {
  const last = await lastMigration(db);
  const key = await checkedClubKey(db, config);
  if (last !== LATEST_MIGRATION) {
    const backup = last && (await backUpForUpgrade(config, key, Date.now()));
    await migrate(db);
    if (backup) log.info({ from: last, to: LATEST_MIGRATION, backup }, 'database upgraded');
  }
  await recordKey(db, key);
  // Another process may have recorded a different key first.
  return checkedClubKey(db, config);
}
