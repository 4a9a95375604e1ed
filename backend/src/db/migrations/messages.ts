import type { Kysely } from 'kysely';
import { addIndex, mentions, ownedBy, primary, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('conversations')
    .addColumn('id', 'text', primary)
    .addColumn('guardianId', 'text', mentions('users'))
    .addColumn('staffId', 'text', mentions('users'))
    .addColumn('childId', 'text', mentions('children'))
    .addColumn('lastSeq', 'integer', required)
    .addColumn('activeAt', 'text', required)
    .execute();
  await addIndex(db, 'conversations', 'guardianId');
  await addIndex(db, 'conversations', 'staffId');
  await addIndex(db, 'conversations', 'activeAt', 'id');

  await db.schema
    .createTable('messages')
    .addColumn('id', 'text', primary)
    .addColumn('conversationId', 'text', ownedBy('conversations'))
    .addColumn('seq', 'integer', required)
    .addColumn('clientId', 'text', required)
    .addColumn('senderId', 'text', mentions('users'))
    .addColumn('text', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('messages_once', ['senderId', 'conversationId', 'clientId'])
    .execute();
  await addIndex(db, 'messages', 'conversationId', 'status', 'seq');

  await db.schema
    .createTable('reports')
    .addColumn('id', 'text', primary)
    .addColumn('messageId', 'text', ownedBy('messages'))
    .addColumn('reporterId', 'text', mentions('users'))
    .addColumn('reason', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'reports', 'status', 'id');
  await addIndex(db, 'reports', 'messageId');

  await db.schema
    .createTable('moderationAlerts')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('waiting', 'integer', required)
    .addColumn('dueAt', 'text', required)
    .addPrimaryKeyConstraint('moderationAlerts_key', ['userId'])
    .execute();
}
