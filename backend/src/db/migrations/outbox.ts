import { sql, type Kysely } from 'kysely';
import { addIndex, defaulting, isSqlite, numberedTable, ownedBy, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await numberedTable(db, 'pushes')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('topic', 'text', required)
    .addColumn('alert', 'integer', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('path', 'text')
    .addColumn('subjectId', 'text')
    .addColumn('childId', 'text', (column) => column.references('children.id').onDelete('cascade'))
    .addColumn('createdAt', 'text', required)
    .addColumn('dueAt', 'text')
    .execute();
  await addIndex(db, 'pushes', 'userId', 'id');
  await addIndex(db, 'pushes', 'subjectId');
  await db.schema
    .createIndex('pushes_due')
    .on('pushes')
    .column('dueAt')
    .where(sql.ref('dueAt'), 'is not', null)
    .execute();

  await numberedTable(db, 'emails')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('needsProof', 'integer', required)
    .addColumn('sealed', 'text', required)
    .addColumn('dueAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .addColumn('attempts', 'integer', defaulting(0))
    .execute();
  await addIndex(db, 'emails', 'dueAt');

  await db.schema
    .createTable('answeredWrites')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('key', 'text', required)
    .addColumn('sealed', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('answeredWrites_key', ['userId', 'key'])
    .execute();

  // Socket.IO's PostgreSQL adapter passes payloads that are too large for NOTIFY through this table.
  if (!isSqlite(db)) {
    await sql`create unlogged table socket_io_attachments
      (id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(db);
  }
}
