import type Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

/** Kept statements are bounded by their text, because a bulk insert's is large in memory. */
const KEPT_CHARACTERS = 400_000;

/** better-sqlite3's own row objects are slow to make and slow to read. Naming its arrays here takes half the time. */
function withPlainRows(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  let names: string[] = [];
  let blank: Record<string, unknown> = {};
  function toRow(values: unknown[]): object {
    // A migration can widen a `select *`.
    if (values.length !== names.length) {
      names = statement.columns().map((column) => column.name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    for (let index = 0; index < names.length; index++) row[names[index]!] = values[index];
    return row;
  }
  statement.raw();
  const all = (parameters: readonly unknown[]): object[] => statement.all(parameters).map(toRow);
  return {
    reader: true,
    all,
    iterate: (parameters) => all(parameters).values(),
    run: (parameters) => statement.run(parameters),
  };
}

export function reusingStatements(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: KEPT_CHARACTERS,
    sizeCalculation: (_statement, text) => text.length,
    // SQLite plans a statement afresh on every run if its limit is a bare parameter.
    memoMethod: (text) => withPlainRows(sqlite.prepare(text.replaceAll('limit ?', 'limit ? + 0'))),
  });
  return {
    prepare: (text) => statements.memo(text),
    close: () => void sqlite.close(),
    // Without it, Kysely rolls back what a full disk has rolled back already, and that error hides the cause.
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
}
