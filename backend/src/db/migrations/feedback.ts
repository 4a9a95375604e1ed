import type { CreateTableBuilder, Kysely } from 'kysely';
import { addIndex, mentions, ownedBy, primary, required } from '../columns';

function contentTable(db: Kysely<unknown>, name: string): CreateTableBuilder<string, string> {
  return db.schema
    .createTable(name)
    .addColumn('id', 'text', primary)
    .addColumn('type', 'text', required)
    .addColumn('eventId', 'text', mentions('events'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('strengths', 'text', required)
    .addColumn('focusAreas', 'text', required);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await contentTable(db, 'feedback')
    .addColumn('childId', 'text', ownedBy('children'))
    .addColumn('coachId', 'text', mentions('users'))
    .addColumn('stage', 'text', required)
    .addColumn('visibility', 'text', required)
    .addColumn('datedAt', 'text', required)
    .addColumn('editedAt', 'text')
    .execute();
  await addIndex(db, 'feedback', 'childId', 'datedAt', 'id');
  await addIndex(db, 'feedback', 'childId', 'visibility', 'type', 'datedAt');

  await contentTable(db, 'feedbackVersions')
    .addColumn('feedbackId', 'text', ownedBy('feedback'))
    .addColumn('replacedAt', 'text', required)
    .execute();
  await addIndex(db, 'feedbackVersions', 'feedbackId');
}
