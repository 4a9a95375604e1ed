import { describe, expect, test } from 'vitest';
import { newId, stamp } from '../src/platform/context';
import { peopledClub } from './support';

const rows = (club, table) => club.ctx.db.selectFrom(table).selectAll().execute();
const actions = async (club) => (await rows(club, 'audit')).map((row) => row.action);
const exported = async (admin, user) => JSON.stringify((await admin.post(`/families/${user.id}/export`)).body);

async function say(guardian, staff, child, text, sender = guardian) {
  const { id } = (await guardian.post('/conversations', { withUserId: staff.id, childId: child.id })).body;
  const socket = await sender.socket();
  await socket.emitWithAck('message:send', { conversationId: id, text, clientId: newId() });
  return (await guardian.get(`/conversations/${id}/messages`)).body.items.find((message) => message.text === text);
}

function addNote(club, coach, child, visibility, body) {
  const content = {
    type: 'session',
    title: 'Note',
    body,
    strengths: '["Passing"]',
    focusAreas: '[]',
    stage: 'foundation',
  };
  const note = { id: newId(), childId: child.id, coachId: coach.id, visibility, datedAt: stamp(club.ctx), ...content };
  return club.ctx.db.insertInto('feedback').values(note).execute();
}

/** Amara has Maya to herself and shares Leo with Sam. */
async function families() {
  const cast = await peopledClub();
  const { club, coach, parent, squadParent, u10, maya, zoe } = cast;
  const coGuardian = await club.addUser('parent', { displayName: 'Sam Okafor' });
  const leo = await club.addChild('Leo', u10, [parent, coGuardian]);
  await say(parent, coach, maya, 'Maya has a cold');
  await say(parent, coach, leo, 'Leo is away');
  await say(coGuardian, coach, leo, 'From the other home');
  await say(squadParent, coach, zoe, 'From next door');
  await addNote(club, coach, maya, 'shared', 'Lovely first touch');
  await addNote(club, coach, maya, 'draft', 'Half a thought');
  await addNote(club, coach, leo, 'shared', 'Brave in goal');
  return { ...cast, coGuardian, leo };
}

describe('export', () => {
  test('holds the family’s records, and no draft, co-guardian or other family (rulings 3 and 20)', async () => {
    const { club, admin, parent, coGuardian } = await families();
    const text = await exported(admin, parent);
    for (const own of [parent.email, 'Maya O.', 'Leo is away', 'Lovely first touch']) expect(text).toContain(own);
    for (const other of ['Half a thought', coGuardian.email, 'other home', 'next door', 'Zoë'])
      expect(text).not.toContain(other);
    expect(await actions(club)).toEqual(expect.arrayContaining(['family.exported', 'conversation.read']));
  });

  test('does not tell an admin who reported them (ruling 27)', async () => {
    const { club, admin, parent, maya } = await peopledClub();
    const message = await say(parent, admin, maya, 'Pay up', admin);
    await parent.post('/reports', { messageId: message.id, reason: 'Felt pushed' });
    expect(await exported(admin, parent)).not.toContain('Felt pushed');
    expect(await exported(await club.addUser('admin'), parent)).toContain('Felt pushed');
  });
});

describe('erasure', () => {
  test('takes the family, keeps reported messages, and leaves a co-guardian and other families whole', async () => {
    const { club, admin, coach, parent, coGuardian, maya, leo } = await families();
    const reported = await say(parent, coach, maya, 'You will regret that');
    await coach.post('/reports', { messageId: reported.id, reason: 'Unkind' });
    const preview = (await admin.get(`/families/${parent.id}`)).body;
    expect(preview).toMatchObject({ erasedChildren: ['Maya O.'], keptChildren: ['Leo O.'] });

    expect((await admin.delete(`/families/${parent.id}`)).status).toBe(204);
    expect((await parent.get('/users/me')).status).toBe(401);
    expect((await coGuardian.get('/users/me')).body.children).toMatchObject([{ id: leo.id }]);
    expect((await rows(club, 'feedback')).map((note) => note.body)).toEqual(['Brave in goal']);
    const texts = (await rows(club, 'messages')).map((message) => message.text).sort();
    expect(texts).toEqual(['From next door', 'From the other home', 'You will regret that']);
    const [report] = (await admin.get('/reports')).body.items;
    expect(report).toMatchObject({ author: null, message: { text: 'You will regret that' } });
    expect((await admin.get(`/conversations/${report.channelId}`)).status).toBe(200);
    expect((await coach.get(`/conversations/${report.channelId}`)).status).toBe(404);
    for (const { name } of await club.ctx.db.introspection.getTables()) {
      expect(JSON.stringify(await rows(club, name)), name).not.toMatch(
        new RegExp(`Amara |"Maya"|Maya O|${parent.email}`),
      );
    }
    expect(await actions(club)).toContain('family.erased');
  });

  test('passes a place to the waitlist and closes it up (ruling 19)', async () => {
    const { club, admin, parent, squadParent, otherParent, maya, zoe, callum } = await peopledClub();
    const times = { startAt: club.inHours(48), endAt: club.inHours(49) };
    const session = (await admin.post('/sessions', { title: 'Clinic', venueName: 'Pitch 2', capacity: 1, ...times }))
      .body;
    for (const [guardian, child] of [
      [parent, maya],
      [squadParent, zoe],
      [otherParent, callum],
    ]) {
      expect((await guardian.post('/bookings', { sessionId: session.id, childId: child.id })).status).toBe(201);
    }
    await admin.delete(`/families/${parent.id}`);
    expect(await club.ctx.db.selectFrom('bookings').selectAll().orderBy('id').execute()).toMatchObject([
      { childId: zoe.id, status: 'confirmed' },
      { childId: callum.id, status: 'waitlisted', position: 1 },
    ]);
  });

  test('of a child is for one with no guardian, and keeps only evidence', async () => {
    const { club, admin, coach, parent, maya } = await families();
    const reported = await say(parent, coach, maya, 'You will regret that');
    await coach.post('/reports', { messageId: reported.id, reason: 'Unkind' });
    const path = `/children/${maya.id}`;
    expect(await admin.delete(path)).toMatchObject({ status: 409, body: { code: 'has_guardian' } });

    await admin.patch(path, { guardianIds: [] });
    expect([(await admin.delete(path)).status, (await admin.delete(path)).status]).toEqual([204, 404]);
    expect((await rows(club, 'feedback')).map((note) => note.body)).toEqual(['Brave in goal']);
    const texts = (await rows(club, 'messages')).map((message) => message.text).sort();
    expect(texts).toEqual(['From next door', 'From the other home', 'Leo is away', 'You will regret that']);
    const [{ channelId }] = (await admin.get('/reports')).body.items;
    expect((await parent.get(`/conversations/${channelId}`)).status).toBe(404);
    for (const { name } of await club.ctx.db.introspection.getTables()) {
      expect(JSON.stringify(await rows(club, name)), name).not.toMatch(/\bMaya\b/);
    }
    expect((await admin.get('/audit?kind=data')).body.items).toMatchObject([
      { action: 'family.child_erased', actorId: admin.id, targetId: maya.id },
    ]);
  });

  test('of a coach drops their drafts and leaves families their feedback and threads', async () => {
    const { club, admin, coach, parent } = await families();
    await admin.delete(`/families/${coach.id}`);
    expect((await rows(club, 'feedback')).map((note) => note.visibility)).toEqual(['shared', 'shared']);
    expect((await parent.get('/conversations')).body.items).toHaveLength(2);
  });

  test('is for admins, and spares the last admin (ruling 5)', async () => {
    const { club, admin, coach, parent } = await peopledClub();
    const path = `/families/${parent.id}`;
    for (const user of [parent, coach]) {
      const answers = [user.get(path), user.post(`${path}/export`), user.delete(path), user.get('/deletion-requests')];
      for (const answer of await Promise.all(answers)) expect(answer.status).toBe(403);
    }
    expect((await admin.delete('/families/nobody')).status).toBe(404);
    expect((await admin.delete(`/families/${admin.id}`)).body.code).toBe('last_admin');
    expect((await admin.put('/users/me/deletion-request')).body.code).toBe('last_admin');
    const second = await club.addUser('admin');
    expect((await admin.delete(`/families/${admin.id}`)).status).toBe(403);
    expect((await second.delete(`/families/${admin.id}`)).status).toBe(204);
  });
});

test('a deletion request tells admins once, and can be withdrawn', async () => {
  const { club, admin, parent } = await peopledClub();
  await parent.put('/users/me/deletion-request');
  await parent.put('/users/me/deletion-request');
  await club.runJobs();
  expect(club.emails).toMatchObject([{ subject: 'Account deletion requested' }]);
  expect(await admin.pushes()).toMatchObject([{ alert: 1, path: `/people/adult?id=${parent.id}` }]);
  expect((await admin.get('/deletion-requests')).body.items).toMatchObject([{ userId: parent.id }]);
  await parent.delete('/users/me/deletion-request');
  expect((await admin.get('/deletion-requests')).body.items).toEqual([]);
});

test('acceptance is of one wording of the rules, which only admins change', async () => {
  const { admin, coach, parent } = await peopledClub();
  const accept = (version) => parent.post('/club/rules/acceptance', { version });
  const { rules, acceptedAt } = (await accept(1)).body;
  expect(acceptedAt).toEqual(expect.any(String));
  expect((await accept(1)).body.acceptedAt).toBe(acceptedAt);
  expect((await coach.put('/club/rules', { rules, welfareContact: 'Dan' })).status).toBe(403);
  expect((await admin.put('/club/rules', { rules: ' ', welfareContact: '' })).status).toBe(400);
  await admin.put('/club/rules', { rules, welfareContact: 'Helen' });
  expect((await parent.get('/club/rules')).body).toMatchObject({ welfareContact: 'Helen', acceptedAt });
  await admin.put('/club/rules', { rules: 'Be kind.', welfareContact: 'Helen' });
  expect((await parent.get('/club/rules')).body).toMatchObject({ version: 2, acceptedAt: null });
  expect((await accept(1)).status).toBe(409);
});
