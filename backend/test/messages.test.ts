import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { heard, send, threadClub } from './support/chat';

test('a conversation is unread while its newest message is the other member’s and has not been on screen', async () => {
  const { parent, coach, admin, parentSocket, coachSocket, id } = await threadClub();
  const unreadFor = async (user) => (await user.get('/conversations?scope=club')).body.items[0].unread;
  const marks = () => Promise.all([parent, coach, admin].map(unreadFor));
  expect(await marks()).toEqual([false, false, false]);
  await send(coachSocket, id, 'Boots?');
  await send(coachSocket, id, 'And socks?');
  await parent.put(`/conversations/${id}/read`, { seq: 1 });
  expect(await marks()).toEqual([true, false, false]);
  await parent.put(`/conversations/${id}/read`, { seq: 2 });
  expect(await marks()).toEqual([false, false, false]);

  const { result: reply } = await send(parentSocket, id, 'Both packed');
  expect(await marks()).toEqual([false, true, false]);
  const report = (await coach.post('/reports', { messageId: reply.id, reason: 'Sent by mistake' })).body;
  await admin.patch(`/reports/${report.id}`, { action: 'remove' });
  expect(await marks()).toEqual([false, false, false]);
});

describe('starting a conversation', () => {
  test('a parent is offered their child’s coaches and the admins, and nobody else', async () => {
    const { parent, squadParent, otherCoach, maya, zoe, coach } = await threadClub();
    const { body } = await parent.get('/conversations/contacts');
    expect(body.items.map((each) => [each.displayName, each.childName])).toEqual([
      ['Dan Mercer', 'Maya O.'],
      ['Helen Whitaker', null],
    ]);
    expect(JSON.stringify(body)).not.toContain('@');
    for (const refused of [
      { withUserId: squadParent.id },
      { withUserId: otherCoach.id, childId: maya.id },
      { withUserId: coach.id, childId: zoe.id },
      { withUserId: parent.id },
    ]) {
      expect((await parent.post('/conversations', refused)).status).toBe(404);
    }
  });

  test('ruling 23: staff start with guardians in their squads, and a guardian can always write to an admin', async () => {
    const { club, coach, otherCoach, admin, parent, otherParent, id } = await threadClub();
    expect((await coach.post('/conversations', { withUserId: parent.id })).body.id).toBe(id);
    expect((await coach.post('/conversations', { withUserId: otherParent.id })).status).toBe(404);
    expect((await coach.post('/conversations', { withUserId: otherCoach.id })).status).toBe(404);
    const unlinked = await club.addUser('parent');
    const started = await unlinked.post('/conversations', { withUserId: admin.id });
    expect(started).toMatchObject({ status: 201, body: { memberIds: [unlinked.id, admin.id], canSend: true } });
    expect((await admin.post('/conversations', { withUserId: unlinked.id })).body.id).toBe(started.body.id);
  });

  test('ruling 1: a coach writes to another coach as their own child’s guardian', async () => {
    const { club, coach, otherCoach, u14 } = await threadClub();
    const ruby = await club.addChild('Ruby', u14, [coach]);
    const { body } = await coach.post('/conversations', { withUserId: otherCoach.id, childId: ruby.id });
    expect(body).toMatchObject({ memberIds: [coach.id, otherCoach.id], childName: 'Ruby O.', canSend: true });
  });

  test('ruling 3: neither another family nor a co-guardian can read, join or write in a thread', async () => {
    const { club, squadParent, otherCoach, maya, id } = await threadClub();
    const coGuardian = await club.addUser('parent');
    await club.ctx.db.insertInto('guardianships').values({ childId: maya.id, userId: coGuardian.id }).execute();
    for (const outsider of [squadParent, otherCoach, coGuardian]) {
      const socket = await outsider.socket();
      expect((await outsider.get('/conversations?scope=club')).body.items).toEqual([]);
      expect((await outsider.get(`/conversations/${id}/messages`)).status).toBe(404);
      expect((await socket.emitWithAck('join', { conversationId: id })).code).toBe('not_found');
      expect((await send(socket, id, 'Hello')).code).toBe('not_found');
    }
  });
});

describe('sending', () => {
  test('ruling 28: a message arrives live, and its push carries none of its text', async () => {
    const { parent, coach, parentSocket, coachSocket, id } = await threadClub();
    const arrived = heard(coachSocket, 'message:new');
    const text = 'Away at Penistone, Coach Dickson has the Arsenal kit';
    const reply = await send(parentSocket, id, text);
    expect(reply).toMatchObject({ ok: true, result: { seq: 1, text, senderId: parent.id } });
    await vi.waitFor(() => expect(arrived).toEqual([reply.result]));
    expect(await coach.pushes()).toMatchObject([{ alert: 1, body: 'From Amara Okafor', path: `/conversations/${id}` }]);
    expect(await parent.pushes()).toEqual([]);
    expect((await coach.get('/conversations')).body.items[0].preview).toBe(text);
  });

  test('a send that is retried after its acknowledgement was lost makes one message', async () => {
    const { parent, coach, parentSocket, id } = await threadClub();
    const clientId = randomUUID();
    const replies = await Promise.all([parentSocket, await parent.socket()].map((s) => send(s, id, 'Hi', clientId)));
    expect(replies[1]).toEqual(replies[0]);
    expect((await coach.get(`/conversations/${id}/messages`)).body.items).toHaveLength(1);
    expect(await coach.pushes()).toHaveLength(1);
  });

  test('messages are numbered without gaps, and are paged back and caught up by number', async () => {
    const { parent, parentSocket, coachSocket, id } = await threadClub();
    await Promise.all([1, 2, 3, 4, 5, 6].map((n) => send(n % 2 ? parentSocket : coachSocket, id, `Note ${n}`)));
    const read = async (query) => (await parent.get(`/conversations/${id}/messages?${query}`)).body;
    const numbers = (page) => page.items.map((message) => message.seq);
    const newest = await read('limit=4');
    expect(numbers(newest)).toEqual([3, 4, 5, 6]);
    expect(numbers(await read(`cursor=${newest.nextCursor}`))).toEqual([1, 2]);
    const missed = await read('after=2&limit=3');
    expect(numbers(missed)).toEqual([3, 4, 5]);
    expect(numbers(await read(`after=2&cursor=${missed.nextCursor}`))).toEqual([6]);
    expect((await parentSocket.emitWithAck('join', { conversationId: id })).result.lastSeq).toBe(6);
  });

  test('bad input names its field and stores nothing', async () => {
    const { parent, parentSocket, id } = await threadClub();
    expect((await send(parentSocket, id, '  ')).fields).toEqual({ text: 'Message is required.' });
    expect((await send(parentSocket, id, 'a'.repeat(2001))).fields.text).toContain('at most 2000');
    for (const payload of [null, 'text', [], { conversationId: {}, text: [], clientId: 1 }]) {
      expect((await parentSocket.emitWithAck('message:send', payload)).code).toBe('invalid');
    }
    expect((await parent.get(`/conversations/${id}/messages?after=soon`)).status).toBe(400);
    expect((await parent.get('/conversations/contacts?cursor=x')).status).toBe(400);
    expect((await parent.get(`/conversations/${id}/messages`)).body.items).toEqual([]);
  });
});

describe('access', () => {
  test('ruling 24: an admin reads silently, unlisted and unalerted, and each reading is recorded', async () => {
    const { club, admin, parent, parentSocket, id } = await threadClub();
    await send(parentSocket, id, 'Running late');
    expect((await admin.get('/conversations')).body.items).toEqual([]);
    const [listed] = (await admin.get('/conversations?scope=club')).body.items;
    expect(listed).toMatchObject({ id, preview: null, canSend: false });
    expect(listed.memberIds).not.toContain(admin.id);
    for (const reader of [admin, parent, admin]) {
      expect((await reader.get(`/conversations/${id}/messages`)).body.items).toHaveLength(1);
    }
    const reading = { action: 'conversation.read', actorId: admin.id, targetId: id };
    expect(await club.ctx.db.selectFrom('audit').selectAll().execute()).toMatchObject([reading, reading]);
    expect((await send(await admin.socket(), id, 'Hello')).code).toBe('forbidden');
    expect(await admin.pushes()).toEqual([]);
  });

  test.each([
    ['leaves the squad', ({ db }) => db.deleteFrom('squadCoaches')],
    ['becomes a parent', ({ db, coach }) => db.updateTable('users').set({ role: 'parent' }).where('id', '=', coach.id)],
    ['loses the child to another squad', ({ db, u14 }) => db.updateTable('children').set({ squadId: u14.id })],
  ])('ruling 6: a coach who %s loses the thread on an open socket', async (_, change) => {
    const cast = await threadClub();
    const { club, parent, coach, parentSocket, coachSocket, id } = cast;
    await send(parentSocket, id, 'Before');
    await change({ ...cast, db: club.ctx.db }).execute();
    expect((await send(coachSocket, id, 'After')).code).toBe('not_found');
    expect((await coach.get('/conversations')).body.items).toEqual([]);
    expect((await send(parentSocket, id, 'After')).code).toBe('forbidden');
    expect((await parent.get(`/conversations/${id}`)).body).toMatchObject({ canSend: false, preview: 'Before' });
  });

  test('ruling 6: an unlinked guardian loses the thread and hears no more', async () => {
    const { club, parent, parentSocket, coachSocket, id } = await threadClub();
    await club.ctx.db.deleteFrom('guardianships').where('userId', '=', parent.id).execute();
    expect((await parent.get(`/conversations/${id}/messages`)).status).toBe(404);
    expect((await send(parentSocket, id, 'Hello')).code).toBe('not_found');
    expect((await send(coachSocket, id, 'Hello')).code).toBe('forbidden');
  });
});
