import { Migrator, sql, type Kysely } from 'kysely';
import { isSqlite } from './columns';
import { migrations } from './migrations';
import type { Tables } from './tables';

export async function migrate(db: Kysely<Tables>): Promise<void> {
  // Kysely wraps migrations in a transaction on PostgreSQL only.
  if (isSqlite(db)) await sql`begin immediate`.execute(db);
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (isSqlite(db)) await (error ? sql`rollback` : sql`commit`).execute(db);
  if (error) throw error;
}
