import type Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

/** Kept statements are bounded by their text, because a bulk insert's is large in memory. */
const KEPT_CHARACTERS = 400_000;

type ToRow = (values: unknown[]) => object;

/** An object literal is V8's quickest way to a row. The names come from our own SQL, never from a request. */
function compileRow(columns: { name: string }[]): ToRow {
  const fields = columns.map(({ name }, index) => `${JSON.stringify(name)}: values[${index}]`);
  return new Function('values', `return { ${fields.join()} }`) as ToRow;
}

/** better-sqlite3's own row objects are slow to make and slow to read, so its arrays are named here. */
function withPlainRows(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  statement.raw();
  let width = 0;
  let toRow: ToRow;
  function all(parameters: readonly unknown[]): object[] {
    const rows = statement.all(parameters);
    if (!rows[0]) return [];
    // A migration can widen a `select *`.
    if (rows[0].length !== width) [width, toRow] = [rows[0].length, compileRow(statement.columns())];
    return rows.map(toRow);
  }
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
