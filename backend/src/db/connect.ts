import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../platform/config';
import { YieldingSqliteDriver } from './sqliteDriver';
import type { Tables } from './tables';

export const DATABASE_FILE = 'club.sqlite';

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  'temp_store = MEMORY',
];

export interface Connection {
  db: Kysely<Tables>;
  /** Null on SQLite. */
  pool: Pool | null;
}

export function openSqlite(file: string): Connection {
  const sqlite = new Sqlite(file);
  for (const pragma of PRAGMAS) sqlite.pragma(pragma);
  const dialect = new SqliteDialect({ database: sqlite });
  dialect.createDriver = () => new YieldingSqliteDriver(sqlite);
  return { db: new Kysely({ dialect }), pool: null };
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Connection> {
  const { default: pg } = await import('pg');
  // Counts and row numbers are bigint, which pg would hand back as text.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  pool.on('error', (err) => log.warn({ err }, 'lost a database connection'));
  // A connection that drops while it is lent out fails its query, and would also crash the process unheard.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return { db: new Kysely({ dialect: new PostgresDialect({ pool }) }), pool };
}

export async function connect({ databaseUrl, dataDir }: Config, log: Logger): Promise<Connection> {
  if (databaseUrl) return openPostgres(databaseUrl, log);
  return openSqlite(dataDir ? join(dataDir, DATABASE_FILE) : ':memory:');
}
