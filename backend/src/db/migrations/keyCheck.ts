import type { Kysely } from 'kysely';
import { primary, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('keyCheck')
    .addColumn('id', 'integer', primary)
    .addColumn('fingerprint', 'text', required)
    .execute();
}
