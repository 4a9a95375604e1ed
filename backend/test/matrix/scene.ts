import { sql } from 'kysely';
import sharp from 'sharp';
import { send } from '../support/chat';
import { startClub } from '../support/club';

export const CODE = '123456';
export const PASSWORD = 'violet kettle on the pier';

/** "This child" is Maya and "this squad" is her U10. `coachGuardian` is her guardian too, and coaches only the U14. */
export const CALLERS = [
  'nobody',
  'suspended',
  'guardian',
  'squadGuardian',
  'otherGuardian',
  'coach',
  'otherCoach',
  'coachGuardian',
  'admin',
];

export function upload(content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'upload');
  return form;
}

export async function photo() {
  return upload(
    await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
      .png()
      .toBuffer(),
  );
}

async function made(request) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`The scene could not be set: ${JSON.stringify(body)}`);
  return body;
}

async function addPeople(club) {
  const { parent, squadParent, otherParent, ...cast } = await club.cast();
  const { db } = club.ctx;
  const coachGuardian = await club.addUser('coach', { displayName: 'Tunde Okafor' });
  const suspended = await club.addUser('parent', { displayName: 'Sam Okafor' });
  await db.insertInto('squadCoaches').values({ squadId: cast.u14.id, userId: coachGuardian.id }).execute();
  for (const { id } of [coachGuardian, suspended]) {
    await db.insertInto('guardianships').values({ childId: cast.maya.id, userId: id }).execute();
  }
  // Their tokens and their link are left in place, so the status alone has to keep them out.
  await db.updateTable('users').set({ status: 'suspended' }).where('id', '=', suspended.id).execute();
  const nobody = { ...club.nobody, email: 'stranger@example.org' };
  return {
    ...cast,
    nobody,
    suspended,
    guardian: parent,
    squadGuardian: squadParent,
    otherGuardian: otherParent,
    coachGuardian,
  };
}

async function addRecords(club, { admin, coach, guardian, maya, u10 }) {
  const childId = maya.id;
  const squadIds = [u10.id];
  const when = { startAt: club.inHours(48), endAt: club.inHours(49), venueName: 'Mill Lane' };
  const drafts = {
    post: { type: 'news', title: 'Kit', body: 'Words of the squad post', audience: { squadIds } },
    event: { ...when, kind: 'training', title: 'Title of the squad event', venueAddress: '1 Mill Lane', squadIds },
    session: { ...when, title: 'Title of the squad session', capacity: 5, squadIds },
    note: { childId, type: 'reflection', title: 'Passing', body: 'Words of the shared note', visibility: 'shared' },
  };
  const image = await made(coach.post('/images', await photo()));
  const pendingImage = await made(coach.post('/images', await photo()));
  const post = await made(coach.post('/posts', { ...drafts.post, imageFileId: image.id }));
  await made(coach.post('/posts', { ...drafts.post, imageFileId: pendingImage.id }));
  await made(admin.patch(`/images/${image.id}`, { action: 'approve' }));

  const event = await made(coach.post('/events', drafts.event));
  const rsvp = await made(guardian.put('/rsvps', { eventId: event.id, childId, answer: 'going' }));
  const session = await made(admin.post('/sessions', drafts.session));
  const emptySession = await made(admin.post('/sessions', drafts.session));
  const booking = await made(guardian.post('/bookings', { sessionId: session.id, childId }));

  const note = await made(coach.post('/feedback', { ...drafts.note, body: 'Words since corrected' }));
  await made(coach.patch(`/feedback/${note.id}`, { body: drafts.note.body }));
  const draft = await made(
    coach.post('/feedback', { ...drafts.note, body: 'Words of the draft', visibility: 'draft' }),
  );

  const thread = await made(guardian.post('/conversations', { withUserId: coach.id, childId }));
  const socket = await coach.socket();
  const removed = (await send(socket, thread.id, 'Words since removed')).result;
  const message = (await send(socket, thread.id, 'Words of the message')).result;
  socket.close();
  const settled = await made(guardian.post('/reports', { messageId: removed.id, reason: 'Words of the report' }));
  await made(admin.patch(`/reports/${settled.id}`, { action: 'remove' }));
  const report = await made(guardian.post('/reports', { messageId: message.id, reason: 'Words of the report' }));
  return {
    drafts,
    image,
    pendingImage,
    post,
    event,
    rsvp,
    session,
    emptySession,
    booking,
    note,
    draft,
    thread,
    message,
    report,
  };
}

/** Gives these people one of every kind of record. `tag` keeps a second scene's names apart from the first's. */
export async function furnish(club, people, tag = '') {
  const records = await addRecords(club, people);
  const emptySquad = await club.addSquad(`U7${tag}`);
  const invited = await made(people.admin.post('/users', { email: `invited${tag}@example.org`, role: 'parent' }));
  await club.runJobs();
  const device = { id: people.guardian.signInId };
  return { club, ...people, ...records, emptySquad, invited, device, phrase: { id: 'early-tech-s1' } };
}

/** Every table but the audit log, which cannot be rewritten. */
async function readTables(db) {
  const names = (await db.introspection.getTables()).map(({ name }) => name).filter((name) => name !== 'audit');
  const tables = {};
  for (const name of names) tables[name] = await db.selectFrom(name).selectAll().execute();
  return tables;
}

function writeTables(db, tables) {
  const links = (on) =>
    process.env.TEST_DATABASE_URL
      ? `set session_replication_role = ${on ? 'origin' : 'replica'}`
      : `pragma foreign_keys = ${on ? 'on' : 'off'}`;
  return db.connection().execute(async (connection) => {
    await sql.raw(links(false)).execute(connection);
    await connection.transaction().execute(async (tx) => {
      for (const name of Object.keys(tables)) {
        await tx.deleteFrom(name).execute();
        if (tables[name].length > 0) await tx.insertInto(name).values(tables[name]).execute();
      }
    });
    await sql.raw(links(true)).execute(connection);
  });
}

/** One club with one of everything. `reset` puts it back, so each caller meets the same records. */
export async function setScene(parts = {}, config = {}) {
  const now = Date.now();
  const club = await startClub({ config, parts: { newCode: () => CODE, now: () => now, ...parts } });
  const people = await addPeople(club);
  const scene = await furnish(club, people);
  const stored = () => readTables(club.ctx.db);
  const original = await stored();
  return { ...scene, stored, reset: () => writeTables(club.ctx.db, original) };
}
