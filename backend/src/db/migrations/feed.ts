import type { Kysely } from 'kysely';
import { addIndex, addLinkTable, bytesType, mentions, primary, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('images')
    .addColumn('id', 'text', primary)
    .addColumn('uploaderId', 'text', mentions('users'))
    .addColumn('status', 'text', required)
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    .addColumn('createdAt', 'text', required)
    // Last, so that SQLite reads the other columns without paging through it.
    .addColumn('bytes', bytesType(db), required)
    .execute();

  await db.schema
    .createTable('posts')
    .addColumn('id', 'text', primary)
    .addColumn('type', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('imageFileId', 'text', (column) => mentions('images')(column).unique())
    .addColumn('wholeClub', 'integer', required)
    .addColumn('pinned', 'integer', required)
    .addColumn('authorId', 'text', mentions('users'))
    .addColumn('authorRole', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('editedAt', 'text')
    .execute();
  await addIndex(db, 'posts', 'pinned', 'createdAt', 'id');
  await addLinkTable(db, 'postSquads', ['postId', 'posts'], ['squadId', 'squads']);
}
