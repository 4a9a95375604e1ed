import { sql, type Kysely } from 'kysely';
import { ownedBy, primary, required } from '../columns';

const FIRST_RULES = [
  'Be respectful to players, families, coaches and officials.',
  'Keep what you see here within the club, above all photos of children.',
  'Club admins can read messages, to keep children safe.',
  'Report any message that worries you.',
].join('\n');

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('clubRules')
    .addColumn('version', 'integer', primary)
    .addColumn('rules', 'text', required)
    .execute();
  await sql`insert into "clubRules" (version, rules) values (1, ${FIRST_RULES})`.execute(db);

  await db.schema
    .createTable('ruleAcceptances')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('version', 'integer', (column) => column.notNull().references('clubRules.version'))
    .addColumn('acceptedAt', 'text', required)
    .addPrimaryKeyConstraint('ruleAcceptances_key', ['userId', 'version'])
    .execute();
}
