import type { Kysely } from 'kysely';
import { addIndex, addLinkTable, defaulting, mentions, ownedBy, primary, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('events')
    .addColumn('id', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('startAt', 'text', required)
    .addColumn('endAt', 'text', required)
    .addColumn('venueName', 'text', required)
    .addColumn('venueAddress', 'text', required)
    .addColumn('notes', 'text', required)
    .addColumn('rsvpDeadline', 'text')
    .addColumn('reminderLeadMin', 'integer')
    .addColumn('status', 'text', required)
    .addColumn('createdBy', 'text', mentions('users'))
    .addColumn('revision', 'integer', defaulting(1))
    .addColumn('updatedAt', 'text', required)
    .execute();
  await addIndex(db, 'events', 'startAt', 'id');
  await addLinkTable(db, 'eventSquads', ['eventId', 'events'], ['squadId', 'squads']);

  await db.schema
    .createTable('rsvps')
    .addColumn('id', 'text', required)
    .addColumn('eventId', 'text', ownedBy('events'))
    .addColumn('childId', 'text', ownedBy('children'))
    .addColumn('guardianId', 'text', mentions('users'))
    .addColumn('answer', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addPrimaryKeyConstraint('rsvps_key', ['eventId', 'childId'])
    .execute();
  await addIndex(db, 'rsvps', 'childId');
}
