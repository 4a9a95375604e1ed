import { sql, type Kysely } from 'kysely';
import { defaulting } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('passwords').addColumn('normalised', 'integer', defaulting(0)).execute();
  await sql`update passwords set normalised = 1`.execute(db);
}
