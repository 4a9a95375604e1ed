import { randomBytes } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { KEY_FORMAT, type StoredConfig } from './config';

/** The key is kept apart from the database, so a copy of the database alone opens no secret. */
export const KEY_FILE = 'club.key';

export function newClubKey(): string {
  return randomBytes(32).toString('hex');
}

export function readKeyFile(folder: string): string | null {
  const file = join(folder, KEY_FILE);
  if (!existsSync(file)) return null;
  const key = readFileSync(file, 'utf8').trim();
  if (!KEY_FORMAT.test(key)) throw new Error(`${file} is damaged. Replace it with the club.key from a backup.`);
  return key;
}

export function readClubKey({ clubKey, dataDir }: StoredConfig): string | null {
  return clubKey ?? readKeyFile(dataDir);
}

export function writeKeyFile(file: string, key: string): void {
  writeFileSync(file, key, { mode: 0o600, flush: true });
}

/** Of two processes that start together, both get the first one's key, and neither sees it half written. */
export function createKeyFile(folder: string): string {
  const draft = join(folder, `${KEY_FILE}.${randomBytes(8).toString('hex')}`);
  try {
    writeKeyFile(draft, newClubKey());
    linkSync(draft, join(folder, KEY_FILE));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  } finally {
    rmSync(draft, { force: true });
  }
  return readKeyFile(folder) as string;
}
