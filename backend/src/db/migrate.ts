import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Kysely } from 'kysely';
import { RELEASE } from '../platform/paths';
import { isSqlite } from './columns';
import { ofAnyRelease, tablesOf } from './discover';
import { migrations } from './migrations';

export const LATEST_MIGRATION = Object.keys(migrations).sort().at(-1) as string;

/** The last migration that has run, or null for a new database. It only reads, and refuses a newer release's. */
export async function lastMigration<Schema>(db: Kysely<Schema>): Promise<string | null> {
  if (!(await tablesOf(db, true)).some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return null;
  const rows = await ofAnyRelease(db).selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute();
  const applied = rows.map(({ name }) => String(name)).sort();
  if (applied.some((name) => !(name in migrations))) {
    throw new Error(
      `This database comes from a newer release than ${RELEASE}, and has been left untouched.\n` +
        'Install that release again, or restore the backup that was made before the upgrade.',
    );
  }
  return applied.at(-1) ?? null;
}

/** All or nothing. */
export async function migrate<Schema>(db: Kysely<Schema>, upTo = LATEST_MIGRATION): Promise<void> {
  // Kysely wraps migrations in a transaction on PostgreSQL only.
  if (isSqlite(db)) await sql`begin immediate`.execute(db);
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateTo(upTo);
  if (error) {
    // A full disk has rolled back already, and the cause must not be lost.
    if (isSqlite(db)) await Promise.allSettled([sql`rollback`.execute(db)]);
    throw error;
  }
  if (isSqlite(db)) await sql`commit`.execute(db);
}
