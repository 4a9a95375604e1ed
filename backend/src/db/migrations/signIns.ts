import type { Kysely } from 'kysely';
import { addIndex, defaulting, ownedBy, primary, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('signIns')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('inBrowser', 'integer', defaulting(0))
    .addColumn('pushToken', 'text')
    .addColumn('refreshHash', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'signIns', 'userId');
  await addIndex(db, 'signIns', 'refreshHash');

  await db.schema
    .createTable('accessTokens')
    .addColumn('hash', 'text', primary)
    .addColumn('signInId', 'text', ownedBy('signIns'))
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'accessTokens', 'signInId');
}
