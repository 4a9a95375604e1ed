import { SqliteAdapter, type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely } from 'kysely';

type Modifier = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export function isSqlite<Schema>(db: Kysely<Schema>): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

export const primary: Modifier = (column) => column.primaryKey().notNull();
export const required: Modifier = (column) => column.notNull();

export function defaulting(value: string | number): Modifier {
  return (column) => column.notNull().defaultTo(value);
}

/** The row goes when its owner does. */
export function ownedBy(table: string): Modifier {
  return (column) => column.notNull().references(`${table}.id`).onDelete('cascade');
}

/** The row outlives what it mentions. */
export function mentions(table: string): Modifier {
  return (column) => column.references(`${table}.id`).onDelete('set null');
}

/** A table whose `id` counts up and is never used twice. */
export function numberedTable(db: Kysely<unknown>, name: string): CreateTableBuilder<string, string> {
  const table = db.schema.createTable(name);
  return isSqlite(db)
    ? table.addColumn('id', 'integer', (column) => column.primaryKey().autoIncrement())
    : table.addColumn('id', 'bigserial', primary);
}

export function bytesType(db: Kysely<unknown>): 'blob' | 'bytea' {
  return isSqlite(db) ? 'blob' : 'bytea';
}

export async function addIndex(db: Kysely<unknown>, table: string, ...columns: string[]): Promise<void> {
  await db.schema
    .createIndex(`${table}_${columns.join('_')}`)
    .on(table)
    .columns(columns)
    .execute();
}

/** A many-to-many link, indexed from both ends. Each end is `[column, table]`. */
export async function addLinkTable(
  db: Kysely<unknown>,
  name: string,
  [first, firstTable]: [string, string],
  [second, secondTable]: [string, string],
): Promise<void> {
  await db.schema
    .createTable(name)
    .addColumn(first, 'text', ownedBy(firstTable))
    .addColumn(second, 'text', ownedBy(secondTable))
    .addPrimaryKeyConstraint(`${name}_key`, [first, second])
    .execute();
  await addIndex(db, name, second, first);
}
