import { sql, type Kysely } from 'kysely';
import { addIndex, addLinkTable, defaulting, numberedTable, primary, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.createTable('writeLock').addColumn('id', 'integer', primary).execute();
  await sql`insert into "writeLock" values (1)`.execute(db);

  await db.schema
    .createTable('club')
    .addColumn('id', 'integer', primary)
    .addColumn('name', 'text', defaulting('Football Academy'))
    .addColumn('timeZone', 'text', defaulting('Europe/London'))
    .addColumn('welfareContact', 'text', defaulting(''))
    .execute();
  await sql`insert into club (id) values (1)`.execute(db);

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('invitedAt', 'text')
    .addColumn('emailProvenAt', 'text')
    .addColumn('lastSignInAt', 'text')
    .addColumn('deletionRequestedAt', 'text')
    .addColumn('reminderLeadMin', 'integer', defaulting(120))
    .addColumn('remindersEnabled', 'integer', defaulting(1))
    .addColumn('notifyFeed', 'integer', defaulting(1))
    .addColumn('notifyEvents', 'integer', defaulting(1))
    .addColumn('notifyFeedback', 'integer', defaulting(1))
    .addColumn('notifyMessages', 'integer', defaulting(1))
    .execute();
  await addIndex(db, 'users', 'role', 'status');

  await db.schema
    .createTable('squads')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('ageGroup', 'text', required)
    .execute();
  await addLinkTable(db, 'squadCoaches', ['squadId', 'squads'], ['userId', 'users']);

  await db.schema
    .createTable('children')
    .addColumn('id', 'text', primary)
    .addColumn('firstName', 'text', required)
    .addColumn('lastInitial', 'text', required)
    .addColumn('birthYear', 'integer', required)
    .addColumn('squadId', 'text', (column) => column.notNull().references('squads.id'))
    .addColumn('archivedAt', 'text')
    .execute();
  await addIndex(db, 'children', 'squadId');
  await addLinkTable(db, 'guardianships', ['childId', 'children'], ['userId', 'users']);

  await numberedTable(db, 'audit')
    .addColumn('at', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('actorId', 'text')
    .addColumn('targetType', 'text')
    .addColumn('targetId', 'text')
    .addColumn('detail', 'text', required)
    .execute();
}
