import type { Kysely } from 'kysely';
import { addIndex, defaulting, ownedBy, primary, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('authenticators')
    .addColumn('userId', 'text', (column) => ownedBy('users')(column).primaryKey())
    .addColumn('sealedSecret', 'text', required)
    .addColumn('offeredTo', 'text')
    .addColumn('lastStep', 'integer', required)
    .execute();

  await db.schema
    .createTable('recoveryCodes')
    .addColumn('hash', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users'))
    .execute();
  await addIndex(db, 'recoveryCodes', 'userId');

  await db.schema
    .createTable('twoStepTickets')
    .addColumn('hash', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('method', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await db.schema.alterTable('club').addColumn('coachesNeedTwoStep', 'integer', defaulting(0)).execute();
  await db.schema.alterTable('signIns').addColumn('deviceName', 'text').execute();
  await db.schema.alterTable('signIns').addColumn('lastSeenAt', 'text').execute();
}
