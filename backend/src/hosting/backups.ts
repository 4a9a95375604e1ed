import { existsSync, readdirSync, readFileSync, statfsSync, statSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS } from '@academy/contract/time';
import type { StoredConfig } from '../platform/config';
import { inWorker } from '../platform/worker';
import { CHECKSUM_FILE } from './backupCheck';
import type { BackupOrder } from './backupWriting';
import { DATABASE_FILES, fileStamp, flush, prepareFolder } from './dataFolder';

type Occasion = 'daily' | 'manual' | 'upgrade';

interface Backup {
  path: string;
  madeAt: number;
}

const UNFINISHED = '.partial';
const BACKUP_NAME = /^club-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)-[a-z]+(\.partial)?$/;
const ALWAYS_KEPT = 2;
const SPARE_BYTES = 20_000_000;

export function backupFolder({ backupDir, dataDir }: StoredConfig): string {
  return backupDir ?? join(dataDir, 'backups');
}

/** Newest first, unfinished ones included. Whatever has another kind of name is not ours, and is never touched. */
function everythingIn(folder: string): Backup[] {
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return names
    .filter((name) => BACKUP_NAME.test(name))
    .map((name) => ({ path: join(folder, name), madeAt: Date.parse(name.replace(BACKUP_NAME, '$1:$2:$3')) }))
    .sort((a, b) => b.madeAt - a.madeAt);
}

export function backupsIn(folder: string): Backup[] {
  return everythingIn(folder).filter(({ path }) => !path.endsWith(UNFINISHED));
}

async function discard(backups: Backup[], madeBefore: number): Promise<void> {
  for (const { path } of backups.filter(({ madeAt }) => madeAt < madeBefore)) {
    await rm(path, { recursive: true, force: true });
  }
}

/** A backup that filled the disk would stop the club from saving anything. */
function assertRoom({ dataDir }: StoredConfig, folder: string): void {
  const sizes = DATABASE_FILES.map((name) => statSync(join(dataDir, name), { throwIfNoEntry: false })?.size ?? 0);
  const needed = sizes.reduce((sum, size) => sum + size, SPARE_BYTES);
  const { bavail, bsize } = statfsSync(folder);
  if (bavail * bsize < needed) throw new Error(`${folder} needs ${Math.ceil(needed / 1e6)} MB of free space.`);
}

/** Answers with the backup's path. It gets that name only once it is whole, checked and on the disk. */
export async function takeBackup(config: StoredConfig, key: string, occasion: Occasion, now: number): Promise<string> {
  const folder = backupFolder(config);
  prepareFolder(folder, 'BACKUP_DIR');
  const unfinished = everythingIn(folder).filter(({ path }) => path.endsWith(UNFINISHED));
  await discard(unfinished, now - HOUR_MS);
  assertRoom(config, folder);

  const path = join(folder, `club-${fileStamp(now)}-${occasion}`);
  const order: BackupOrder = { config, key, folder: path + UNFINISHED };
  await mkdir(order.folder, { mode: 0o700 });
  try {
    const failure = await inWorker<string | null>('backup', {
      workerData: order,
      resourceLimits: { maxYoungGenerationSizeMb: 2 },
    });
    if (failure !== null) throw new Error(`The backup failed: ${failure}`);
    await rename(order.folder, path);
  } finally {
    await rm(order.folder, { recursive: true, force: true });
  }
  await flush(folder);
  return path;
}

function recordedChecksums(backup: string): string | null {
  const file = join(backup, CHECKSUM_FILE);
  return existsSync(file) ? readFileSync(file, 'utf8') : null;
}

/** An upgrade that fails is tried at every restart, so its backup replaces earlier ones that hold the same bytes. */
export async function backUpForUpgrade(config: StoredConfig, key: string, now: number): Promise<string> {
  const backup = await takeBackup(config, key, 'upgrade', now);
  const checksums = recordedChecksums(backup);
  const earlier = backupsIn(backupFolder(config)).filter(({ path }) => path.endsWith('-upgrade'));
  const twins = earlier.filter(({ path }) => checksums !== null && recordedChecksums(path) === checksums);
  await discard(twins, now);
  return backup;
}

/** Call it only after a good backup, so that a run of failures never eats into the old ones. */
export async function pruneBackups(config: StoredConfig, now: number): Promise<void> {
  await discard(backupsIn(backupFolder(config)).slice(ALWAYS_KEPT), now - config.backupDays * DAY_MS);
}
