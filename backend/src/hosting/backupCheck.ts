import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { DATABASE_FILE } from '../db/connect';
import { lastMigration } from '../db/migrate';
import type { Tables } from '../db/tables';
import { KEY_FILE, readKeyFile } from '../platform/keyFile';
import { keyTestOf } from './keyCheck';

export const CHECKSUM_FILE = 'SHA256SUMS';

/** In the form that `sha256sum --check` reads. */
export async function checksumsOf(folder: string): Promise<string> {
  let lines = '';
  for (const name of [DATABASE_FILE, KEY_FILE]) {
    const digest = createHash('sha256');
    await pipeline(createReadStream(join(folder, name)), digest);
    lines += `${digest.digest('hex')}  ${name}\n`;
  }
  return lines;
}

export function kyselyOver(database: Sqlite.Database): Kysely<Tables> {
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

/** Throws unless the folder holds a sound club that this release can open with the key beside it. */
export async function checkClubIn(folder: string): Promise<void> {
  const sqlite = new Sqlite(join(folder, DATABASE_FILE), { fileMustExist: true });
  try {
    if (sqlite.pragma('integrity_check(1)', { simple: true }) !== 'ok') throw new Error('Its database is damaged.');
    const db = kyselyOver(sqlite);
    if (!(await lastMigration(db))) throw new Error('Its database holds no club.');
    const key = readKeyFile(folder);
    const fits = await keyTestOf(db);
    if (!key || (fits && !fits(key))) throw new Error(`Its ${KEY_FILE} is not the key of its database.`);
  } finally {
    sqlite.close();
  }
}
