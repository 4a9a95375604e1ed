// Stores an invented club as this release writes it, with its answers through the API, for later releases to open.
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { TOTP } from 'otpauth';
import { attempt } from './matrix/attempt';
import { ROWS } from './matrix/rows';
import { CALLERS, PASSWORD, setScene } from './matrix/scene';
import { knownPassword } from './matrix/steps';

const REFUSED_ADDRESS = 'no.such.mailbox@example.org';
const READERS = ['guardian', 'coach', 'admin'];
const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const folder = join('backend/test/fixtures/clubs', version);
const scratch = mkdtempSync(join(tmpdir(), 'club-'));
let now = Date.now();

async function emptyTables(scene) {
  return Object.entries(await scene.stored()).flatMap(([name, rows]) => (rows.length > 0 ? [] : [name]));
}

/** Sends a row of the access matrix as the first caller whom it admits, or failing that as a later one. */
async function perform(scene, row) {
  await row[2]?.given?.(scene);
  const answers = row[1].split(' ');
  const admitted = CALLERS.slice(-answers.length).filter((_, index) => answers[index] === 'ok');
  for (const caller of admitted.filter((name) => READERS.includes(name))) {
    if ((await attempt(scene, scene[caller], row)).answer === 'ok') return;
  }
}

/** What no single route leaves behind. Answers with the secrets of a member who has two-step sign-in. */
async function addExtras(scene) {
  const { club, drafts } = scene;
  await scene.coach.post('/feedback', { ...drafts.note, strengths: ['Kept going'], focusAreas: ['Look up first'] });
  // No phone holds this event's reminder, so it is emailed.
  await scene.coach.post('/events', { ...drafts.event, startAt: club.inHours(2.05), endAt: club.inHours(3) });
  await scene.admin.post('/users', { email: REFUSED_ADDRESS, role: 'parent' });
  now += 4 * 60_000;
  await club.runJobs();

  const me = scene.otherCoach;
  await knownPassword(scene, me);
  const { secret } = (await me.post('/two-step/offer')).body;
  const code = new TOTP({ secret }).generate({ timestamp: now });
  const { recoveryCodes } = (await me.post('/two-step/confirm', { code })).body;
  await me.post('/auth/login', { email: me.email, password: PASSWORD });
  await me.post('/auth/login', { email: me.email, password: 'not the password' });
  await me.post('/auth/request-code', { email: me.email });
  await scene.admin.post('/posts', drafts.post, { 'idempotency-key': 'stored' });
  const held = { eventId: scene.event.id, childId: scene.maya.id, revision: 1, fireAt: club.inHours(46) };
  await scene.guardian.put('/reminders/held', { reminders: [held], changeMark: 0 });
  await scene.coach.post('/events', { ...drafts.event, startAt: club.inHours(20), endAt: club.inHours(21) });
  return { email: me.email, password: PASSWORD, secret, recoveryCode: recoveryCodes[0] };
}

/** The matrix calls every route, so its rows can fill a new table without this file naming it. */
async function rowsThatFill(tables) {
  const rehearsal = await setScene();
  const chosen = [];
  for (const row of ROWS.filter(([name]) => !name.startsWith('DELETE'))) {
    await perform(rehearsal, row);
    const stillEmpty = await emptyTables(rehearsal);
    if (tables.some((name) => !stillEmpty.includes(name))) chosen.push(row);
    tables = tables.filter((name) => stillEmpty.includes(name));
    await rehearsal.reset();
  }
  await rehearsal.club.close();
  return chosen;
}

function dump(file) {
  const sqlite = new Sqlite(file);
  const objects = sqlite.prepare('select type, name, sql from sqlite_master where sql is not null').all();
  const tables = objects.filter(({ type }) => type === 'table').map(({ name }) => name);
  const rowsOf = (table) => {
    const values = sqlite.pragma(`table_info("${table}")`).map(({ name }) => `quote("${name}")`);
    const rows = sqlite.prepare(`select ${values} from "${table}"`).raw().all();
    return rows.map((row) => `insert into "${table}" values (${row.join(', ')})`);
  };
  const ours = (name) => !name.startsWith('sqlite_');
  const statements = [
    'pragma foreign_keys = off',
    'begin',
    ...objects.filter(({ type, name }) => type === 'table' && ours(name)).map(({ sql }) => sql),
    ...tables.filter(ours).flatMap(rowsOf),
    'delete from sqlite_sequence',
    ...rowsOf('sqlite_sequence'),
    ...objects.filter(({ type }) => type !== 'table').map(({ sql }) => sql),
    'commit',
  ];
  sqlite.close();
  return `${statements.join(';\n')};\n`;
}

async function readEverything(scene) {
  const reads = [];
  for (const reader of READERS) {
    async function get(path) {
      const reply = await scene[reader].get(path);
      const isImage = reply.headers.get('content-type')?.startsWith('image/');
      if (reply.status === 200 && (isImage || !Buffer.isBuffer(reply.body))) {
        reads.push({ reader, path, body: isImage ? reply.body.toString('base64') : reply.body });
      }
      return reply;
    }
    // These tell of the server, and not of what the club has stored.
    const ofTheClub = ROWS.filter(([name]) => /^GET \/(?!health|openapi|setup|phrases|club\/time-zones)/.test(name));
    for (const row of ofTheClub) await attempt(scene, { ...scene[reader], get }, row);
  }
  return reads;
}

async function send({ to }) {
  if (to === REFUSED_ADDRESS) throw Object.assign(new Error(), { command: 'RCPT TO', responseCode: 550 });
}

const scene = await setScene(
  { now: () => now, mailer: { send, close() {} } },
  { dataDir: scratch, databaseUrl: null, backupDays: 0 },
);
try {
  const member = await addExtras(scene);
  for (const row of await rowsThatFill(await emptyTables(scene))) await perform(scene, row);
  const empty = await emptyTables(scene);
  if (empty.length > 0) throw new Error(`Nothing fills ${empty.join(', ')}. Add a record to addExtras.`);

  // It throws if the folder exists: a stored club never changes.
  mkdirSync(folder);
  writeFileSync(join(folder, 'club.sql'), dump(join(scratch, 'club.sqlite')));
  cpSync(join(scratch, 'club.key'), join(folder, 'club.key'));
  const tokens = Object.fromEntries(READERS.map((name) => [name, scene[name].accessToken]));
  const access = { now, tokens, refreshToken: scene.guardian.refreshToken, member };
  writeFileSync(join(folder, 'access.json'), `${JSON.stringify(access, null, 2)}\n`);
  const lines = (await readEverything(scene)).map((read) => `${JSON.stringify(read)}\n`);
  writeFileSync(join(folder, 'reads.jsonl'), lines.join(''));
  console.log(`Stored the club in ${folder}.`);
} finally {
  await scene.club.close();
  rmSync(scratch, { recursive: true });
}
