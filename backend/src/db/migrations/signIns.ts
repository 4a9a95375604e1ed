import type { Kysely } from 'kysely';
import { addIndex, defaulting, ownedBy, primary, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('signIns')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('inBrowser', 'integer', defaulting(0))
    .addColumn('pushToken', 'text')
    .addColumn('lineageHash', 'text', required)
    .addColumn('refreshHash', 'text', required)
    .addColumn('codeUsedAt', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'signIns', 'userId');
  await addIndex(db, 'signIns', 'lineageHash');

  await db.schema
    .createTable('accessTokens')
    .addColumn('hash', 'text', primary)
    .addColumn('signInId', 'text', ownedBy('signIns'))
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'accessTokens', 'signInId');

  await db.schema
    .createTable('signInCodes')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('networkKey', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'signInCodes', 'userId');

  await db.schema
    .createTable('passwords')
    .addColumn('userId', 'text', (column) => ownedBy('users')(column).primaryKey())
    .addColumn('hash', 'text', required)
    .execute();

  await db.schema
    .createTable('throttles')
    .addColumn('key', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('lapsesAt', 'text', required)
    .execute();
}
