import { sql, type Kysely } from 'kysely';
import { addIndex, addLinkTable, defaulting, mentions, ownedBy, primary, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('title', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('startAt', 'text', required)
    .addColumn('endAt', 'text', required)
    .addColumn('venueName', 'text', required)
    .addColumn('capacity', 'integer', required)
    .addColumn('allSquads', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('revision', 'integer', defaulting(1))
    .addColumn('updatedAt', 'text', required)
    .execute();
  await addIndex(db, 'sessions', 'startAt', 'id');
  await addLinkTable(db, 'sessionSquads', ['sessionId', 'sessions'], ['squadId', 'squads']);

  await db.schema
    .createTable('bookings')
    .addColumn('id', 'text', primary)
    .addColumn('sessionId', 'text', ownedBy('sessions'))
    .addColumn('childId', 'text', ownedBy('children'))
    .addColumn('guardianId', 'text', mentions('users'))
    .addColumn('status', 'text', required)
    .addColumn('position', 'integer')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'bookings', 'childId');
  await db.schema
    .createIndex('bookings_once')
    .unique()
    .on('bookings')
    .columns(['sessionId', 'childId'])
    .where(sql.ref('status'), '<>', 'cancelled')
    .execute();
  await addIndex(db, 'bookings', 'sessionId', 'status');
}
