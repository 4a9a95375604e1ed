import { accessSync, constants, existsSync, mkdirSync, renameSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE } from '../db/connect';

/** The database and the two files that SQLite keeps beside it. */
export const DATABASE_FILES = ['', '-wal', '-shm'].map((suffix) => DATABASE_FILE + suffix);

/** A time that any file system takes as a name, and that sorts. */
export function fileStamp(now: number): string {
  return new Date(now).toISOString().replaceAll(':', '');
}

export function prepareFolder(folder: string, setting: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.R_OK | constants.W_OK);
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `${folder} cannot be written to (${code}). Give it to this user, or set ${setting} to another folder.`,
    );
  }
}

/** Makes a file's contents, or a folder's names, outlast a power cut. */
export async function flush(path: string): Promise<void> {
  // Windows flushes no folder, and no file that is open for reading only.
  if (process.platform === 'win32') return;
  const file = await open(path, 'r');
  await file.sync().finally(() => file.close());
}

/** Opens the club's SQLite database and shuts everyone else out until it is closed. */
export function openAlone(dataDir: string): Sqlite.Database {
  const sqlite = new Sqlite(join(dataDir, DATABASE_FILE), { fileMustExist: true, timeout: 0 });
  try {
    // Every open connection holds a shared lock, which the system releases however its process ends.
    return sqlite.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    sqlite.close();
    if (!(error as NodeJS.ErrnoException).code?.startsWith('SQLITE_BUSY')) throw error;
    throw new Error(`A server is using the data in ${dataDir}. Stop it, then try again.`);
  }
}

export function assertUnused(dataDir: string): void {
  try {
    if (existsSync(join(dataDir, DATABASE_FILE))) openAlone(dataDir).close();
  } catch (error) {
    // Nobody is using a database that no longer opens, and that is the usual reason to restore.
    if (!/^SQLITE_(CORRUPT|NOTADB)/.test((error as NodeJS.ErrnoException).code ?? '')) throw error;
  }
}

/** Moves those of the files that exist into a new folder beside them, and answers with that folder. */
export function setAside(dataDir: string, files: string[], label: string): string {
  const aside = join(dataDir, `${label}-${fileStamp(Date.now())}`);
  mkdirSync(aside, { mode: 0o700 });
  for (const name of files) {
    if (existsSync(join(dataDir, name))) renameSync(join(dataDir, name), join(aside, name));
  }
  return aside;
}
