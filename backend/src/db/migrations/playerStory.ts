import type { Kysely } from 'kysely';
import { addIndex, mentions, ownedBy, primary, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('noteReads')
    .addColumn('feedbackId', 'text', ownedBy('feedback'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('readAt', 'text', required)
    .addPrimaryKeyConstraint('noteReads_key', ['feedbackId', 'userId'])
    .execute();
  await addIndex(db, 'noteReads', 'userId');

  await db.schema
    .createTable('childAnswers')
    .addColumn('id', 'text', primary)
    .addColumn('childId', 'text', mentions('children'))
    .addColumn('feedbackId', 'text', mentions('feedback'))
    .addColumn('guardianId', 'text', mentions('users'))
    .addColumn('question', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('reportStatus', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'childAnswers', 'childId', 'status', 'id');
  await addIndex(db, 'childAnswers', 'feedbackId');
  await addIndex(db, 'childAnswers', 'guardianId');
  await addIndex(db, 'childAnswers', 'reportStatus', 'id');

  await db.schema
    .createTable('targets')
    .addColumn('id', 'text', primary)
    .addColumn('childId', 'text', ownedBy('children'))
    .addColumn('text', 'text', required)
    .addColumn('tryAtHome', 'text')
    .addColumn('status', 'text', required)
    .addColumn('setAt', 'text', required)
    .addColumn('notedAt', 'text', required)
    .addColumn('position', 'integer', required)
    .execute();
  await addIndex(db, 'targets', 'childId', 'status', 'position');

  await db.schema
    .createTable('playerStories')
    .addColumn('childId', 'text', ownedBy('children'))
    .addColumn('summary', 'text', required)
    .addPrimaryKeyConstraint('playerStories_key', ['childId'])
    .execute();
}
