import { chmodSync, copyFileSync, existsSync, mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { DATABASE_FILE } from '../db/connect';
import type { StoredConfig } from '../platform/config';
import { KEY_FILE, readKeyFile } from '../platform/keyFile';
import { checkClubIn, CHECKSUM_FILE, checksumsOf } from './backupCheck';
import { assertUnused, DATABASE_FILES, flush, prepareFolder, setAside } from './dataFolder';

const CLUB_FILES = [...DATABASE_FILES, KEY_FILE];

/** Checks the copy and not the original, so what is checked is what the club gets. */
async function stage(backup: string, staging: string): Promise<void> {
  for (const name of CLUB_FILES) {
    if (existsSync(join(backup, name))) {
      copyFileSync(join(backup, name), join(staging, name));
      chmodSync(join(staging, name), 0o600);
    } else if (name === DATABASE_FILE || name === KEY_FILE) {
      throw new Error(`It has no ${name} inside it. Name one backup’s folder, as the command backups lists them.`);
    }
  }
  // A plain copy of a data folder has no checksums.
  const checksums = join(backup, CHECKSUM_FILE);
  if (existsSync(checksums) && readFileSync(checksums, 'utf8') !== (await checksumsOf(staging))) {
    throw new Error('Its files have changed since it was made.');
  }
  await checkClubIn(staging);
  for (const name of [DATABASE_FILE, KEY_FILE]) await flush(join(staging, name));
}

/** Answers with the folder that now holds the data that was replaced, if there was any. */
export async function restoreBackup(config: StoredConfig, backup: string, replace: boolean): Promise<string | null> {
  const { dataDir, databaseUrl, clubKey } = config;
  if (databaseUrl) {
    throw new Error('A backup is restored to SQLite. Restore it without DATABASE_URL, then use move-to-postgres.');
  }
  prepareFolder(dataDir, 'DATA_DIR');
  assertUnused(dataDir);
  const isOccupied = (): boolean => CLUB_FILES.some((name) => existsSync(join(dataDir, name)));
  if (isOccupied() && !replace) {
    throw new Error(`${dataDir} already holds a club. Add --replace to set it aside and restore the backup.`);
  }

  const staging = mkdtempSync(join(dataDir, 'restoring-'));
  try {
    await stage(backup, staging).catch((error: Error) => {
      throw new Error(`${backup} cannot be restored, and nothing was changed.\n${error.message}`);
    });
    if (clubKey && clubKey !== readKeyFile(staging)) {
      throw new Error('CLUB_KEY is not the key of that backup. Unset it, then try again.');
    }
    // A server may have been started while the backup was checked.
    assertUnused(dataDir);
    const aside = isOccupied() ? setAside(dataDir, CLUB_FILES, 'replaced') : null;
    for (const name of [KEY_FILE, DATABASE_FILE]) renameSync(join(staging, name), join(dataDir, name));
    await flush(dataDir);
    return aside;
  } finally {
    rmSync(staging, { recursive: true, force: true });
  }
}
