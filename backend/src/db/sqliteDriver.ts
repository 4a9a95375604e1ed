import { setImmediate as otherWork, setTimeout as pause } from 'node:timers/promises';
import { SECOND_MS } from '@academy/contract/time';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, SelectQueryNode, SqliteDriver } from 'kysely';
import type { DatabaseConnection, Driver, QueryResult } from 'kysely';
import { reusingStatements } from './statements';

const LOCK_WAIT_MS = 10 * SECOND_MS;
const LOCK_RETRY_MS = 5;
/** How long a transaction runs before other requests get a turn. */
const STRETCH_MS = 10;

async function connectionTo(sqlite: Sqlite.Database): Promise<DatabaseConnection> {
  const driver = new SqliteDriver({ database: reusingStatements(sqlite) });
  await driver.init();
  return driver.acquireConnection();
}

const onlyReads = ({ query, sql }: CompiledQuery): boolean => SelectQueryNode.is(query) || /^\s*select\b/i.test(sql);

/**
 * SQLite runs on the server's one thread, so with Kysely's own driver a long transaction, or a wait for another
 * process's, stops every request. Here both give way, and reads meanwhile see the last commit, as on PostgreSQL.
 */
export class YieldingSqliteDriver implements Driver {
  private main!: DatabaseConnection;
  /** For reads during a transaction. A database in memory cannot have one. */
  private side?: { sqlite: Sqlite.Database; connection: Promise<DatabaseConnection> };
  private open?: { owner: DatabaseConnection; gaveWayAt: number; ended: Promise<void>; end(): void };

  constructor(private readonly sqlite: Sqlite.Database) {}

  async init(): Promise<void> {
    this.main = await connectionTo(this.sqlite);
  }

  async acquireConnection(): Promise<DatabaseConnection> {
    const execute = this.execute.bind(this);
    const connection: DatabaseConnection = {
      executeQuery: (query) => execute(connection, query),
      async *streamQuery<Row>(query: CompiledQuery) {
        yield execute<Row>(connection, query);
      },
    };
    return connection;
  }

  private async execute<Row>(caller: DatabaseConnection, query: CompiledQuery): Promise<QueryResult<Row>> {
    const { open } = this;
    if (open?.owner === caller) {
      if (!this.sqlite.memory && performance.now() - open.gaveWayAt > STRETCH_MS) {
        await otherWork();
        open.gaveWayAt = performance.now();
      }
    } else if (open && !this.sqlite.memory && onlyReads(query)) {
      return (await this.sideConnection()).executeQuery(query);
    } else {
      while (this.open) await this.open.ended;
    }
    return this.main.executeQuery(query);
  }

  private sideConnection(): Promise<DatabaseConnection> {
    if (!this.side) {
      const sqlite = new Sqlite(this.sqlite.name, { readonly: true });
      sqlite.pragma('temp_store = MEMORY');
      this.side = { sqlite, connection: connectionTo(sqlite) };
    }
    return this.side.connection;
  }

  /** Throws at once if another process is writing, where SQLite would sleep. */
  private begin(owner: DatabaseConnection): void {
    try {
      this.sqlite.exec('pragma busy_timeout = 0; begin immediate');
    } finally {
      this.sqlite.exec(`pragma busy_timeout = ${LOCK_WAIT_MS}`);
    }
    let end!: () => void;
    const ended = new Promise<void>((resolve) => (end = resolve));
    this.open = { owner, gaveWayAt: performance.now(), ended, end };
  }

  async beginTransaction(owner: DatabaseConnection): Promise<void> {
    // Each commit waits for the disk, so a queue of them must not run back to back.
    if (!this.sqlite.memory) await otherWork();
    const giveUpAt = performance.now() + LOCK_WAIT_MS;
    for (;;) {
      while (this.open) await this.open.ended;
      try {
        return this.begin(owner);
      } catch (error) {
        const isLocked = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
        if (!isLocked || performance.now() > giveUpAt) throw error;
      }
      await pause(LOCK_RETRY_MS);
    }
  }

  async commitTransaction(owner: DatabaseConnection): Promise<void> {
    await this.main.executeQuery(CompiledQuery.raw('commit'));
    await this.releaseConnection(owner);
  }

  async rollbackTransaction(owner: DatabaseConnection): Promise<void> {
    await this.main.executeQuery(CompiledQuery.raw('rollback'));
    await this.releaseConnection(owner);
  }

  /** This also ends a transaction that SQLite rolled back by itself, as it does on a full disk. */
  async releaseConnection(connection: DatabaseConnection): Promise<void> {
    if (this.open?.owner !== connection) return;
    this.open.end();
    this.open = undefined;
  }

  async destroy(): Promise<void> {
    while (this.open) await this.open.ended;
    // The last to close folds the write-ahead log into the file, which a read-only connection cannot.
    this.side?.sqlite.close();
    this.sqlite.close();
  }
}
