import { randomInt } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import type { Pool } from 'pg';
import type { DestinationStream } from 'pino';
import { connect } from './db/connect';
import { migrate } from './db/migrate';
import type { Config } from './platform/config';
import type { Context } from './platform/context';
import { loadClubKey } from './platform/keyFile';
import { deriveKeys } from './platform/keys';
import { createLogger } from './platform/logger';

/** Parts that only code can replace: no setting reaches them. */
export interface ClubParts extends Partial<Pick<Context, 'now' | 'newCode' | 'standingCode' | 'live' | 'wake'>> {
  logTo?: DestinationStream;
}

/** Opens the club's data, up to date and ready for a server or an operator's command. */
export async function openClub(config: Config, parts: ClubParts = {}): Promise<{ ctx: Context; pool: Pool | null }> {
  const log = createLogger(config.logLevel, parts.logTo);
  if (config.dataDir) mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const { db, pool } = await connect(config, log);
  await migrate(db);
  const ctx: Context = {
    db,
    config,
    log,
    keys: deriveKeys(loadClubKey(config.dataDir)),
    now: parts.now ?? Date.now,
    newCode: parts.newCode ?? (() => String(randomInt(1_000_000)).padStart(6, '0')),
    standingCode: parts.standingCode,
    live: parts.live ?? { emit: () => undefined, closeSignIns: () => undefined },
    wake: parts.wake ?? (() => undefined),
    afterCommit: (action) => action(),
  };
  return { ctx, pool };
}
