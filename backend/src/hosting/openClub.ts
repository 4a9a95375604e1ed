import { randomInt } from 'node:crypto';
import type { Pool } from 'pg';
import type { DestinationStream } from 'pino';
import { connect } from '../db/connect';
import { migrate } from '../db/migrate';
import { isStored, type Config } from '../platform/config';
import type { Context } from '../platform/context';
import { newClubKey } from '../platform/keyFile';
import { deriveKeys } from '../platform/keys';
import { createLogger } from '../platform/logger';
import { bringUpToDate, reachDatabase } from './database';

/** Parts that only code can replace: no setting reaches them. */
export interface ClubParts extends Partial<Pick<Context, 'now' | 'newCode' | 'standingCode' | 'live' | 'wake'>> {
  logTo?: DestinationStream;
}

export function contextOver(base: Pick<Context, 'db' | 'config' | 'log'>, key: string, parts: ClubParts = {}): Context {
  return {
    ...base,
    keys: deriveKeys(key),
    now: parts.now ?? Date.now,
    newCode: parts.newCode ?? (() => String(randomInt(1_000_000)).padStart(6, '0')),
    standingCode: parts.standingCode,
    live: parts.live ?? { emit: () => undefined, closeSignIns: () => undefined },
    wake: parts.wake ?? (() => undefined),
    afterCommit: (action) => action(),
  };
}

/** Opens the club's data, up to date and ready for a server or an operator's command. */
export async function openClub(config: Config, parts: ClubParts = {}): Promise<{ ctx: Context; pool: Pool | null }> {
  const log = createLogger(config.logLevel, parts.logTo);
  const { db, pool } = await (isStored(config) ? reachDatabase(config, log) : connect(config, log));
  try {
    const key = isStored(config) ? await bringUpToDate(db, config, log) : await migrate(db).then(newClubKey);
    return { ctx: contextOver({ db, config, log }, key, parts), pool };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
