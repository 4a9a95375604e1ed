import { sql, type Kysely } from 'kysely';
import { addIndex, defaulting, isSqlite } from '../columns';
import { numberedName, plainName } from '../plainNames';

const copyTimes = (rows: string): string => `update "eventSquads"
  set ("eventStartAt", "eventEndAt") = (select "startAt", "endAt" from events where id = "eventSquads"."eventId")
  where ${rows}`;

const COPY_TRIGGERS = [
  {
    name: 'event_linked',
    on: 'after insert on "eventSquads" for each row when (new."eventEndAt" is null)',
    does: copyTimes('"eventId" = new."eventId" and "squadId" = new."squadId"'),
  },
  {
    name: 'event_moved',
    on: 'after update of "startAt", "endAt" on events for each row',
    does: copyTimes('"eventId" = new.id'),
  },
];

/** A squad's coming events are then one short run of an index, however many seasons lie behind them. */
async function copyEventTimesToLinks(db: Kysely<unknown>): Promise<void> {
  const statements = [
    'alter table "eventSquads" add column "eventStartAt" text',
    'alter table "eventSquads" add column "eventEndAt" text',
    copyTimes('1 = 1'),
    ...COPY_TRIGGERS.flatMap(({ name, on, does }) =>
      isSqlite(db)
        ? [`create trigger ${name} ${on} begin ${does}; end`]
        : [
            `create function ${name}() returns trigger language plpgsql as $$ begin ${does}; return null; end $$`,
            `create trigger ${name} ${on} execute function ${name}()`,
          ],
    ),
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
  await addIndex(db, 'eventSquads', 'squadId', 'eventEndAt', 'eventStartAt', 'eventId');
}

async function addPlainNames(db: Kysely<unknown>): Promise<void> {
  const names = [
    ['users', sql`"displayName"`, plainName],
    ['children', sql`"firstName" || ' ' || "lastInitial" || '.'`, plainName],
    ['squads', sql`name`, numberedName],
  ] as const;
  for (const [table, shown, toPlain] of names) {
    await db.schema.alterTable(table).addColumn('plainName', 'text', defaulting('')).execute();
    const { rows } = await sql<{
      id: string;
      name: string;
    }>`select id, ${shown} as name from ${sql.table(table)}`.execute(db);
    for (const { id, name } of rows) {
      await sql`update ${sql.table(table)} set "plainName" = ${toPlain(name)} where id = ${id}`.execute(db);
    }
    await addIndex(db, table, 'plainName', 'id');
  }
  for (const filter of ['role', 'status', 'lastSignInAt']) await addIndex(db, 'users', filter, 'plainName', 'id');
  await sql`create index children_archived on children ("plainName", id) where "archivedAt" is not null`.execute(db);
}

/** Without an index, erasing one person reads every row that might mention them. */
const MENTIONS = {
  bookings: 'guardianId',
  conversationReads: 'conversationId',
  conversations: 'childId',
  emailedDetails: 'childId',
  events: 'createdBy',
  feedback: 'coachId',
  images: 'uploaderId',
  posts: 'authorId',
  pushes: 'childId',
  reports: 'reporterId',
  rsvps: 'guardianId',
};

export async function up(db: Kysely<unknown>): Promise<void> {
  await addPlainNames(db);
  await copyEventTimesToLinks(db);
  for (const [table, column] of Object.entries(MENTIONS)) await addIndex(db, table, column);
  for (const table of ['events', 'sessions']) {
    await sql`create index ${sql.id(`${table}_overnight`)} on ${sql.table(table)} ("endAt", "startAt")
      where substr("startAt", 1, 10) <> substr("endAt", 1, 10)`.execute(db);
  }
  await addIndex(db, 'sessions', 'allSquads', 'id');
  await db.schema.dropIndex('rsvps_childId').execute();
  await addIndex(db, 'rsvps', 'childId', 'eventId', 'answer');
  await db.schema.dropIndex('posts_pinned_createdAt_id').execute();
  await addIndex(db, 'posts', 'pinned', 'id');
  await addIndex(db, 'posts', 'wholeClub', 'pinned', 'id');
  await addIndex(db, 'images', 'status');
  await addIndex(db, 'feedback', 'datedAt', 'id');
  await addIndex(db, 'children', 'firstName', 'id');
  await addIndex(db, 'users', 'deletionRequestedAt');
}
