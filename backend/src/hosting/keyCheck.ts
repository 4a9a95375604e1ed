import type { Kysely } from 'kysely';
import { ofAnyRelease, tablesOf } from '../db/discover';
import type { Tables } from '../db/tables';
import type { StoredConfig } from '../platform/config';
import { createKeyFile, KEY_FILE, readClubKey } from '../platform/keyFile';
import { deriveKeys } from '../platform/keys';

const SAMPLES_PER_COLUMN = 50;

function fingerprintOf(key: string): string {
  return deriveKeys(key).sign('fingerprint', 'club');
}

function opens(key: string, sealed: string): boolean {
  try {
    deriveKeys(key).unseal(sealed);
    return true;
  } catch {
    return false;
  }
}

/** A column that holds what the key has sealed is named for it. */
export async function sealedColumns(db: Kysely<Tables>): Promise<{ table: string; column: string }[]> {
  return (await tablesOf(db)).flatMap(({ name: table, columns }) =>
    columns.filter(({ name }) => name.startsWith('sealed')).map(({ name: column }) => ({ table, column })),
  );
}

/** Answers with a test for the database's key, or with null while it has taken none. */
export async function keyTestOf(db: Kysely<Tables>): Promise<((key: string) => boolean) | null> {
  const canRecord = (await tablesOf(db)).some(({ name }) => name === 'keyCheck');
  const recorded = canRecord && (await db.selectFrom('keyCheck').select('fingerprint').executeTakeFirst());
  if (recorded) return (key) => fingerprintOf(key) === recorded.fingerprint;

  // Release 1.0.0 kept no fingerprint, so its key is known by what it opens.
  const samples: string[] = [];
  for (const { table, column } of await sealedColumns(db)) {
    const rows = await ofAnyRelease(db).selectFrom(table).select(column).limit(SAMPLES_PER_COLUMN).execute();
    samples.push(...rows.map((row) => String(row[column])));
  }
  return samples.length > 0 ? (key) => samples.some((sealed) => opens(key, sealed)) : null;
}

/** The key that belongs with this database, which is made here for a club that has none yet. */
export async function checkedClubKey(db: Kysely<Tables>, config: StoredConfig): Promise<string> {
  const fits = await keyTestOf(db);
  const key = readClubKey(config);
  if (!fits) return key ?? createKeyFile(config.dataDir);
  if (key && fits(key)) return key;
  const source = config.clubKey ? 'CLUB_KEY' : `${KEY_FILE} in ${config.dataDir}`;
  throw new Error(
    `${source} ${key ? 'is not the key of this database' : 'is missing'}.\n` +
      `Copy ${KEY_FILE} into DATA_DIR from a backup or from the club’s other server, or set CLUB_KEY to its contents.\n` +
      'If every copy is lost, the command new-key makes another.',
  );
}

/** The first key to be recorded stays. */
export async function recordKey(db: Kysely<Tables>, key: string): Promise<void> {
  if (await db.selectFrom('keyCheck').select('id').executeTakeFirst()) return;
  await db
    .insertInto('keyCheck')
    .values({ id: 1, fingerprint: fingerprintOf(key) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
