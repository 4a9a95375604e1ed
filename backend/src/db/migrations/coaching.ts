import { guidesFor } from '@academy/contract/phrases';
import { SHIPPED_PHRASES } from '@academy/contract/shippedPhrases';
import { sql, type Kysely } from 'kysely';
import { addIndex, defaulting, ownedBy, primary, required } from '../columns';

/** Until now a note's tips were looked up in the shipped bank as it was read. */
async function guideExistingNotes(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<Record<'id' | 'strengths' | 'focusAreas', string>>`
    select id, strengths, "focusAreas" from feedback`.execute(db);
  for (const { id, strengths, focusAreas } of rows) {
    const points = { strengths: JSON.parse(strengths) as string[], focusAreas: JSON.parse(focusAreas) as string[] };
    const guides = guidesFor(points, SHIPPED_PHRASES);
    if (guides.length === 0) continue;
    await sql`update feedback set "pointGuides" = ${JSON.stringify(guides)} where id = ${id}`.execute(db);
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const table of ['feedback', 'feedbackVersions']) {
    await db.schema.alterTable(table).addColumn('targetReviews', 'text', defaulting('[]')).execute();
  }
  await db.schema.alterTable('feedback').addColumn('pointGuides', 'text', defaulting('[]')).execute();
  await db.schema.alterTable('feedback').addColumn('revision', 'integer', defaulting(1)).execute();
  await db.schema.alterTable('feedback').addColumn('draftKey', 'text').execute();
  await db.schema.alterTable('feedback').addColumn('copyId', 'text').execute();
  await db.schema.alterTable('feedback').addColumn('copyEdits', 'integer', defaulting(0)).execute();
  await addIndex(db, 'feedback', 'childId', 'draftKey');
  await guideExistingNotes(db);

  await db.schema
    .createTable('stageOverrides')
    .addColumn('childId', 'text', (column) => ownedBy('children')(column).primaryKey())
    .addColumn('stage', 'text', required)
    .addColumn('insteadOf', 'text', required)
    .execute();

  await db.schema
    .createTable('phrases')
    .addColumn('id', 'text', primary)
    .addColumn('ownerId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('stage', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('corner', 'text', required)
    .addColumn('forGoalkeepers', 'integer', required)
    .addColumn('text', 'text', required)
    .addColumn('tryAtHome', 'text', required)
    .addColumn('removed', 'integer', defaulting(0))
    .execute();
  await addIndex(db, 'phrases', 'ownerId');
}
