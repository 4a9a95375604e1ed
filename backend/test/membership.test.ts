import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { emailCode } from '../src/auth/codes';
import { isSqlite } from '../src/db/columns';
import { peopledClub } from './support';

const idsIn = (reply) => reply.body.items.map((item) => item.id);
const invite = async (admin) => (await admin.post('/users', { email: 'pat@example.org', role: 'parent' })).body;
const rowsOf = (club, table, { id }) => club.ctx.db.selectFrom(table).selectAll().where('userId', '=', id).execute();

describe('invitations and addresses', () => {
  test('the list filters by status, and by who has never signed in', async () => {
    const { club, admin, parent } = await peopledClub();
    await club.ctx.db
      .updateTable('users')
      .set({ lastSignInAt: club.inHours(0) })
      .execute();
    const pat = await invite(admin);
    await admin.patch(`/users/${parent.id}`, { status: 'suspended' });
    expect(idsIn(await admin.get('/users?status=never_signed_in'))).toEqual([pat.id]);
    expect(idsIn(await admin.get('/users?status=suspended'))).toEqual([parent.id]);
    expect(idsIn(await admin.get('/users?status=suspended&role=staff'))).toEqual([]);
  });

  test('only an open invitation is resent or withdrawn, and its child stays', async () => {
    const { club, admin, parent, u10 } = await peopledClub();
    const pat = await invite(admin);
    const sam = await club.addChild('Sam', u10, [pat]);
    expect((await admin.post(`/users/${pat.id}/invitation`)).status).toBe(204);
    await club.runJobs();
    expect(club.emails.map((email) => email.to)).toEqual([pat.email, pat.email]);
    expect((await admin.post(`/users/${parent.id}/invitation`)).status).toBe(409);
    expect((await admin.delete(`/users/${parent.id}/invitation`)).status).toBe(409);

    await admin.post(`/users/${pat.id}/invitation`);
    expect((await admin.delete(`/users/${pat.id}/invitation`)).status).toBe(204);
    await club.runJobs();
    expect(club.emails).toHaveLength(2);
    expect((await admin.get(`/users/${pat.id}`)).status).toBe(404);
    expect((await admin.get(`/children/${sam.id}`)).body.guardianIds).toEqual([]);
  });

  test('a corrected email loses its proof, password, codes, queued emails and sign-ins', async () => {
    const { club, admin, parent } = await peopledClub();
    const { db } = club.ctx;
    await db.insertInto('passwords').values({ userId: parent.id, hash: 'kept' }).execute();
    await emailCode(club.ctx, parent.id, { email: parent.email, network: '127.0.0.1' });

    const corrected = await admin.put(`/users/${parent.id}/email`, { email: ' Amara@Example.org' });
    expect(corrected.body.email).toBe('amara@example.org');
    expect((await parent.get('/users/me')).status).toBe(401);
    for (const table of ['passwords', 'signInCodes', 'signIns']) expect(await rowsOf(club, table, parent)).toEqual([]);
    expect(await db.selectFrom('users').select('id').where('emailProvenAt', 'is', null).execute()).toEqual([
      { id: parent.id },
    ]);
    await club.runJobs();
    expect(club.emails).toMatchObject([{ to: 'amara@example.org', subject: expect.stringContaining('invited') }]);
  });

  test('a correction is refused for a taken address and for the only admin, and the same address changes nothing', async () => {
    const { admin, parent, coach } = await peopledClub();
    expect((await admin.put(`/users/${parent.id}/email`, { email: coach.email })).body.code).toBe('already_invited');
    expect((await admin.put(`/users/${admin.id}/email`, { email: 'h@example.org' })).body.code).toBe('last_admin');
    expect((await admin.put(`/users/${parent.id}/email`, { email: parent.email })).status).toBe(200);
    expect((await parent.get('/users/me')).status).toBe(200);
  });
});

describe('leavers and the new season', () => {
  test('archiving ends the access of parents left with no child, but not of staff or a sibling’s parent', async () => {
    const { club, admin, coach, parent, u10 } = await peopledClub();
    const leaver = await club.addUser('parent');
    const sam = await club.addChild('Sam', u10, [leaver, parent, coach]);
    expect((await admin.post(`/children/${sam.id}/archive`, {})).body).toEqual({ suspendedIds: [leaver.id] });
    expect((await leaver.get('/users/me')).status).toBe(401);
    for (const kept of [parent, coach]) {
      expect((await kept.get(`/children/${sam.id}`)).status).toBe(404);
      expect(idsIn(await kept.get('/children?archived=true'))).toEqual([]);
    }
    expect(idsIn(await admin.get('/children'))).not.toContain(sam.id);
    expect(idsIn(await admin.get('/children?archived=true'))).toEqual([sam.id]);

    await admin.post(`/children/${sam.id}/restore`);
    expect((await parent.get(`/children/${sam.id}`)).status).toBe(200);
    expect((await admin.get(`/users/${leaver.id}`)).body.status).toBe('suspended');
  });

  test('an archived child’s place goes to the waitlist', async () => {
    const { club, admin, parent, squadParent, maya, zoe, u10 } = await peopledClub();
    const when = { startAt: club.inHours(48), endAt: club.inHours(49), venueName: 'Mill Lane' };
    const session = await admin.post('/sessions', { ...when, title: 'Camp', capacity: 1, squadIds: [u10.id] });
    await parent.post('/bookings', { sessionId: session.body.id, childId: maya.id });
    await squadParent.post('/bookings', { sessionId: session.body.id, childId: zoe.id });
    await admin.post(`/children/${maya.id}/archive`, {});
    const bookings = await club.ctx.db.selectFrom('bookings').select('status').orderBy('id').execute();
    expect(bookings).toEqual([{ status: 'cancelled' }, { status: 'confirmed' }]);
  });

  test('a parent’s access can be kept', async () => {
    const { admin, parent, maya } = await peopledClub();
    await admin.post(`/children/${maya.id}/archive`, { endAccess: false });
    expect((await parent.get('/users/me')).body.children).toEqual([]);
  });

  test('ruling 6: many children move at once or not at all', async () => {
    const { admin, coach, otherCoach, parent, maya, zoe, callum, u14 } = await peopledClub();
    const move = (childIds, squadId = u14.id) => admin.post('/children/move', { childIds, squadId });
    expect((await move([maya.id, 'missing'])).status).toBe(400);
    expect((await move([maya.id], 'missing')).status).toBe(400);
    expect((await move([maya.id, zoe.id, callum.id])).body).toEqual({ moved: 2 });
    expect(idsIn(await coach.get('/children'))).toEqual([]);
    expect(idsIn(await otherCoach.get('/children'))).toHaveLength(3);
    for (const told of [coach, otherCoach, parent]) expect(await told.pushes()).toMatchObject([{ topic: 'access' }]);
  });
});

describe('the audit log', () => {
  test('admins read it newest first, with names, by kind and by person', async () => {
    const { admin, coach, parent, maya, u10, u14 } = await peopledClub();
    await admin.post('/children/move', { childIds: [maya.id], squadId: u14.id });
    await admin.patch(`/children/${maya.id}`, { guardianIds: [] });
    const first = (await admin.get('/audit?kind=membership&limit=1')).body;
    expect(first.items).toMatchObject([{ action: 'guardian.unlinked', names: { [parent.id]: 'Amara Okafor' } }]);
    expect((await admin.get(`/audit?kind=membership&cursor=${first.nextCursor}`)).body.items).toMatchObject([
      { action: 'child.moved', names: { [admin.id]: 'Helen Whitaker', [maya.id]: 'Maya O.', [u10.id]: 'U10' } },
    ]);
    expect((await admin.get(`/audit?kind=membership&userId=${parent.id}`)).body.items).toEqual(first.items);
    expect((await admin.get('/audit?kind=data')).body.items).toEqual([]);
    expect((await coach.get('/audit')).status).toBe(403);
  });

  test('the database refuses to change or remove an entry', async () => {
    const { club, admin } = await peopledClub();
    await invite(admin);
    const { db } = club.ctx;
    const wipe = isSqlite(db) ? 'insert or replace into audit select * from audit' : 'truncate audit';
    for (const statement of ["update audit set detail = '{}'", 'delete from audit', wipe]) {
      await expect(sql.raw(statement).execute(db)).rejects.toThrow('append-only');
    }
  });
});
