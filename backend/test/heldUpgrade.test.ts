import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openSqlite } from '../src/db/connect';
import { migrate } from '../src/db/migrate';
import { newId } from '../src/platform/context';

test('reports from before corrections existed keep their event and child, and what they say if it is known', async () => {
  const { db } = openSqlite(':memory:');
  onTestFinished(() => db.destroy());
  await migrate(db, '012-reminders');
  const [eventId, childId, at] = [newId(), newId(), '2027-10-24T09:00:00.000Z'];
  await sql`pragma foreign_keys = off`.execute(db);
  await sql`insert into events (id, kind, title, "startAt", "endAt", "venueName", "venueAddress", notes, status, revision, "updatedAt")
    values (${eventId}, 'match', 'Cup', ${at}, ${at}, 'Pitch 1', '', '', 'scheduled', 2, ${at})`.execute(db);
  for (const revision of [1, 2]) {
    await sql`insert into "heldReminders" values ('phone', ${`reminder:${eventId}:${childId}`}, ${revision}, ${at}, ${at})`.execute(
      db,
    );
  }
  await migrate(db);
  expect(await db.selectFrom('heldReminders').selectAll().orderBy('revision').execute()).toMatchObject([
    { eventId, childId, told: null },
    { eventId, childId, told: `${at} Pitch 1` },
  ]);
});
