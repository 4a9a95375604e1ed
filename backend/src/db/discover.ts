import { sql, type Kysely, type TableMetadata } from 'kysely';
import { isSqlite } from './columns';

/** A database of any release, whose tables are known only by asking it. */
export type AnyDatabase = Kysely<Record<string, Record<string, unknown>>>;

export function ofAnyRelease<Schema>(db: Kysely<Schema>): AnyDatabase {
  return db as unknown as AnyDatabase;
}

/** The record of migrations is left out unless it is asked for. */
export async function tablesOf<Schema>(db: Kysely<Schema>, withInternalKyselyTables = false): Promise<TableMetadata[]> {
  const tables = (await db.introspection.getTables({ withInternalKyselyTables })).filter(({ isView }) => !isView);
  if (isSqlite(db)) return tables;
  const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(db);
  return tables.filter(({ schema }) => schema === rows[0]?.name);
}
