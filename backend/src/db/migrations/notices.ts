import { sql, type Kysely } from 'kysely';
import { addIndex, defaulting, numberedTable, ownedBy, required } from '../columns';

async function describeHeldReminders(db: Kysely<unknown>): Promise<void> {
  const held = db.schema.alterTable('heldReminders');
  await held.addColumn('eventId', 'text', defaulting('')).execute();
  await held.addColumn('childId', 'text', defaulting('')).execute();
  await held.addColumn('told', 'text').execute();
  // The ids were joined as `reminder:<event>:<child>`, and each is 36 characters long.
  await sql`update "heldReminders"
    set "eventId" = substr("reminderId", 10, 36), "childId" = substr("reminderId", 47)`.execute(db);
  await sql`update "heldReminders" as h set told = coalesce(
    (select "startAt" || ' ' || "venueName" from events where id = h."eventId" and revision = h.revision),
    (select "startAt" || ' ' || "venueName" from sessions where id = h."eventId" and revision = h.revision))`.execute(
    db,
  );
  await held.dropColumn('reminderId').execute();
  await addIndex(db, 'heldReminders', 'fireAt');
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await describeHeldReminders(db);
  await db.schema.alterTable('emails').addColumn('gathers', 'integer', defaulting(0)).execute();
  await addIndex(db, 'emails', 'userId');
  await db.schema.alterTable('pushes').addColumn('sentBy', 'text').execute();
  await addIndex(db, 'users', 'reminderLeadMin');

  await db.schema
    .createTable('phoneSyncs')
    .addColumn('signInId', 'text', (column) => ownedBy('signIns')(column).primaryKey())
    .addColumn('squadIds', 'text', required)
    .addColumn('syncedAt', 'text', required)
    .execute();

  await numberedTable(db, 'notices')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('kind', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('childId', 'text')
    .addColumn('was', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('dueAt', 'text', required)
    .execute();
  await addIndex(db, 'notices', 'userId', 'subjectId');
  await addIndex(db, 'notices', 'subjectId');
  await addIndex(db, 'notices', 'dueAt');

  await db.schema
    .createTable('emailedDetails')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('eventId', 'text', required)
    .addColumn('childId', 'text', ownedBy('children'))
    .addColumn('revision', 'integer', required)
    .addColumn('remindedFor', 'text')
    .addColumn('emailedAt', 'text', required)
    .addPrimaryKeyConstraint('emailedDetails_key', ['userId', 'eventId', 'childId'])
    .execute();

  await db.schema
    .createTable('mailboxes')
    .addColumn('userId', 'text', (column) => ownedBy('users')(column).primaryKey())
    .addColumn('nudgedAt', 'text')
    .addColumn('refusedAt', 'text')
    .execute();

  await db.schema
    .createTable('mailHealth')
    .addColumn('lastSentAt', 'text')
    .addColumn('failingSince', 'text')
    .addColumn('problem', 'text')
    .execute();
  await sql`insert into "mailHealth" values (null, null, null)`.execute(db);

  await db.schema
    .createTable('conversationReads')
    .addColumn('conversationId', 'text', ownedBy('conversations'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('seq', 'integer', required)
    .addPrimaryKeyConstraint('conversationReads_key', ['userId', 'conversationId'])
    .execute();

  // What came before has no record of being read, so it is neither marked unread nor chased.
  await sql`insert into "conversationReads" ("conversationId", "userId", seq)
    select id, "guardianId", "lastSeq" from conversations where "guardianId" is not null
    union select id, "staffId", "lastSeq" from conversations where "staffId" is not null`.execute(db);
  await db.schema.createTable('unreadCover').addColumn('lastPushId', 'bigint', required).execute();
  await sql`insert into "unreadCover" select coalesce(max(id), 0) from pushes`.execute(db);
}
