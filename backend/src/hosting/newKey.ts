import { join } from 'node:path';
import { resetTwoStep } from '../auth/twoStep';
import { ofAnyRelease } from '../db/discover';
import { migrate } from '../db/migrate';
import type { StoredConfig } from '../platform/config';
import { write } from '../platform/context';
import { KEY_FILE, newClubKey, readClubKey, writeKeyFile } from '../platform/keyFile';
import { createLogger } from '../platform/logger';
import { withExistingClub } from './database';
import { assertUnused, setAside } from './dataFolder';
import { keyTestOf, recordKey, sealedColumns } from './keyCheck';
import { contextOver } from './openClub';

/** For a club that has lost every copy of its key. What the old key sealed can never be read, and so it goes. */
export async function replaceLostKey(config: StoredConfig): Promise<void> {
  if (config.clubKey) throw new Error('Unset CLUB_KEY first. The new key is written to DATA_DIR.');
  assertUnused(config.dataDir);
  const log = createLogger(config.logLevel);
  await withExistingClub(config, log, async (db) => {
    const fits = await keyTestOf(db);
    const held = readClubKey(config);
    if (!fits || (held && fits(held))) throw new Error('The club’s key is not lost, so nothing was changed.');

    const key = newClubKey();
    if (held) setAside(config.dataDir, [KEY_FILE], 'replaced');
    writeKeyFile(join(config.dataDir, KEY_FILE), key);
    await migrate(db);
    await write(contextOver({ db, config, log }, key), async (tx) => {
      for (const { table } of await sealedColumns(tx.db)) {
        if (table !== 'authenticators') await ofAnyRelease(tx.db).deleteFrom(table).execute();
      }
      await tx.db.deleteFrom('authenticators').where('offeredTo', 'is not', null).execute();
      for (const { userId } of await tx.db.selectFrom('authenticators').select('userId').execute()) {
        await resetTwoStep(tx, null, userId);
      }
      await tx.db.deleteFrom('keyCheck').execute();
      await recordKey(tx.db, key);
    });
  });
}
