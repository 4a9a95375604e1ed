import type { Instant } from '@academy/contract/fields';
import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import { v7 } from 'uuid';
import type { Tables } from '../db/tables';
import type { Config } from './config';
import type { Keys } from './keys';
import { takingTurns, type InTurn } from './turns';

/** Reaches connected devices, whichever server process they are on. */
export interface Live {
  emit(userIds: string[], event: string, payload: unknown): void;
  closeSignIns(signInIds: string[]): void;
}

/** What every feature works with. Inside `write`, `db` is the open transaction. */
export interface Context {
  db: Kysely<Tables>;
  config: Config;
  keys: Keys;
  log: Logger;
  live: Live;
  now(): number;
  /** Makes a sign-in code. */
  newCode(): string;
  /** A code that works without being asked for. Only the demo has one, and no setting reaches it. */
  standingCode?: string;
  /** Runs once the open transaction has committed, or at once outside one. */
  afterCommit(action: () => void): void;
  /** Asks for a job to run now and not at its next turn. */
  wake(jobName: string): void;
}

export function stamp(ctx: Context, offsetMs = 0): Instant {
  return new Date(ctx.now() + offsetMs).toISOString();
}

/** Ids sort in the order they were made. */
export function newId(): string {
  return v7();
}

const writeQueues = new WeakMap<Kysely<Tables>, InTurn>();

/** Writers wait here and not at the lock, where they would hold every PostgreSQL connection and starve the reads. */
function writeQueueOf(db: Kysely<Tables>): InTurn {
  const queue = writeQueues.get(db) ?? takingTurns({ atOnce: 2, mayWait: 2000 });
  writeQueues.set(db, queue);
  return queue;
}

/**
 * Runs `work` as the club's only writer, on both databases and across processes, so a check followed by a write
 * cannot race. Everything else waits for it: keep hashing, images and the network outside.
 */
export async function write<Result>(ctx: Context, work: (tx: Context) => Promise<Result>): Promise<Result> {
  if (ctx.db.isTransaction) return work(ctx);
  const committed: (() => void)[] = [];
  const result = await writeQueueOf(ctx.db)(() =>
    ctx.db.transaction().execute(async (db) => {
      await db.updateTable('writeLock').set({ id: 1 }).execute();
      return work({ ...ctx, db, afterCommit: (action) => void committed.push(action) });
    }),
  );
  for (const action of committed) action();
  return result;
}
