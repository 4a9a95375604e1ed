import { sql, type Kysely } from 'kysely';
import { addIndex, defaulting, ownedBy, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('users').addColumn('reminderEmails', 'integer', defaulting(1)).execute();

  await db.schema
    .createTable('heldReminders')
    .addColumn('signInId', 'text', ownedBy('signIns'))
    .addColumn('reminderId', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('fireAt', 'text', required)
    .addColumn('reportedAt', 'text', required)
    .execute();
  await addIndex(db, 'heldReminders', 'signInId');

  await db.schema.createTable('reminderCover').addColumn('settledUntil', 'text', required).execute();
  await sql`insert into "reminderCover" values ('1970-01-01T00:00:00.000Z')`.execute(db);
}
