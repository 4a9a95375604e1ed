import { TOTP } from 'otpauth';
import { describe, expect, test } from 'vitest';
import { hasPostgres } from './support/club';
import { command, comparable, emptyPostgres, rowsIn, serve, STORED_RELEASES, storedClub } from './support/storedClubs';

const DATABASES = hasPostgres ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

/** Where a migration has reshaped a table, this works out from a row the columns that it used to have. */
const FORMER_COLUMNS = {
  heldReminders: ({ eventId, childId }) => ({ reminderId: `reminder:${eventId}:${childId}` }),
};

/** The order of a list is not stored, and a later release may choose another. */
function settled(body) {
  if (Buffer.isBuffer(body)) return body.toString('base64');
  const keyOf = ({ id, childId }) => `${id} ${childId}`;
  return body.items ? { ...body, items: body.items.toSorted((a, b) => keyOf(a).localeCompare(keyOf(b))) } : body;
}

describe.for(STORED_RELEASES.flatMap((release) => DATABASES.map((database) => [release, database])))(
  'a club stored by %s, on %s',
  ([release, database]) => {
    async function opened() {
      const stored = storedClub(release);
      const before = await rowsIn(stored.dataDir);
      const databaseUrl = database === 'PostgreSQL' ? await emptyPostgres() : null;
      if (databaseUrl) await command('move-to-postgres', { DATA_DIR: stored.dataDir, DATABASE_URL: databaseUrl });
      const club = await serve(stored.dataDir, { databaseUrl, backupDays: 0 }, { now: () => stored.now });
      return { ...stored, before, club, place: databaseUrl ?? stored.dataDir };
    }

    test('keeps every stored value, and gives every answer that it gave', async () => {
      const { before, place, club, reads, tokens } = await opened();
      const after = await rowsIn(place);
      for (const [table, rows] of Object.entries(before)) {
        const columns = Object.keys(rows[0]);
        const kept = after[table].map((row) => ({ ...row, ...FORMER_COLUMNS[table]?.(row) }));
        expect.soft(comparable(kept, columns), table).toEqual(comparable(rows, columns));
      }
      for (const { reader, path, body } of reads) {
        const answer = (await club.client(tokens[reader]).get(path)).body;
        expect.soft([settled(answer)], `${reader} reads ${path}`).toMatchObject([settled(body)]);
      }
    });

    test('still takes its tokens, passwords and second steps, and sends its waiting emails', async () => {
      const { club, member, refreshToken, now } = await opened();
      await club.runJobs();
      expect(club.emails.map(({ to }) => to)).toContain(member.email);

      expect((await club.nobody.post('/auth/refresh', { refreshToken })).status).toBe(200);
      const { email, password, secret, recoveryCode } = member;
      for (const code of [new TOTP({ secret }).generate({ timestamp: now + 30_000 }), recoveryCode]) {
        const { ticket } = (await club.nobody.post('/auth/login', { email, password })).body;
        expect((await club.nobody.post('/auth/two-step', { email, ticket, code })).body.user.email).toBe(email);
      }
    });
  },
);

test('conversations from 1.0.0, which kept no record of reading, do not all turn unread', async () => {
  const { dataDir, tokens, now } = storedClub('1.0.0');
  const club = await serve(dataDir, { backupDays: 0 }, { now: () => now });
  const marks = [];
  for (const token of Object.values(tokens)) {
    marks.push(...(await club.client(token).get('/conversations')).body.items.map(({ unread }) => unread));
  }
  expect(new Set(marks)).toEqual(new Set([false]));
});
