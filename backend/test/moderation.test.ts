import { BLOCKED_MESSAGE } from '@academy/contract/messages';
import { MINUTE_MS } from '@academy/contract/time';
import { expect, test, vi } from 'vitest';
import { heard, send, threadClub } from './support/chat';

async function reportedClub() {
  const cast = await threadClub();
  const message = (await send(cast.coachSocket, cast.id, 'Maya was hopeless today')).result;
  const report = (await cast.parent.post('/reports', { messageId: message.id, reason: 'Unkind' })).body;
  return { ...cast, message, report };
}

test('ruling 25: a removed message leaves the thread, previews and devices, and stays as evidence', async () => {
  const { admin, parent, parentSocket, coachSocket, id, message, report } = await reportedClub();
  const removals = heard(parentSocket, 'message:removed');
  await parent.post('/reports', { messageId: message.id, reason: 'And it upset her' });
  expect((await admin.patch(`/reports/${report.id}`, { action: 'remove' })).body.status).toBe('actioned');

  await vi.waitFor(() => expect(removals).toEqual([{ conversationId: id, messageId: message.id }]));
  const thread = await parent.get(`/conversations/${id}/messages?after=0`);
  expect(thread.body).toMatchObject({ items: [], removedIds: [message.id], lastSeq: 1 });
  expect((await parent.get('/conversations')).body.items[0].preview).toBeNull();
  expect((await parent.pushes()).at(-1)).toMatchObject({ topic: 'messages', alert: 0 });
  expect((await send(coachSocket, id, message.text, message.clientId)).code).toBe('removed');
  expect((await admin.get('/reports?status=open')).body.items).toEqual([]);
  expect((await admin.get('/reports')).body.items[0].message).toMatchObject({ text: message.text, status: 'removed' });
});

test('ruling 26: a blocked message is never delivered, and joins the queue once', async () => {
  const { admin, coach, parent, parentSocket, coachSocket, id } = await threadClub();
  const arrived = heard(coachSocket, 'message:new');
  const blocked = heard(parentSocket, 'message:blocked');
  const text = 'Another parent told my son to fuck off';
  for (let attempt = 0; attempt < 2; attempt++) {
    expect(await send(parentSocket, id, text, 'one')).toEqual({ ok: false, code: 'blocked', message: BLOCKED_MESSAGE });
  }
  expect(blocked[0]).toEqual({ conversationId: id, clientId: 'one', message: BLOCKED_MESSAGE });
  expect(await coach.pushes()).toEqual([]);
  expect((await admin.get('/reports')).body.items).toMatchObject([
    { status: 'open', reporterId: null, message: { text, status: 'blocked' }, author: { id: parent.id } },
  ]);
  const next = (await send(parentSocket, id, 'Can we talk after training?')).result;
  await vi.waitFor(() => expect(arrived).toEqual([{ ...next, seq: 1 }]));
  expect((await coach.get(`/conversations/${id}/messages`)).body.items).toEqual([next]);
});

test('the filter lets a member’s name through', async () => {
  const { club, parentSocket, id } = await threadClub();
  await club.addUser('coach', { displayName: 'Dick Barton' });
  expect((await send(parentSocket, id, 'Dick Barton has the bibs')).ok).toBe(true);
});

test('rulings 26 and 30: a reason is never filtered, and a repeated report is filed once', async () => {
  const { admin, parentSocket, message } = await reportedClub();
  const payload = { messageId: message.id, reason: 'He also said "fuck off" at the gate' };
  const first = await parentSocket.emitWithAck('report:create', payload);
  expect(first).toMatchObject({ ok: true, result: { ...payload, status: 'open' } });
  expect(await parentSocket.emitWithAck('report:create', payload)).toEqual(first);
  expect((await admin.get('/reports')).body.items).toHaveLength(2);
});

test('ruling 27: the reported person hears nothing, and only admins see the queue', async () => {
  const { coach, parent, squadParent, message, report } = await reportedClub();
  expect(await coach.pushes()).toEqual([]);
  for (const member of [coach, parent]) {
    expect((await member.get('/reports')).status).toBe(403);
    expect((await member.patch(`/reports/${report.id}`, { action: 'dismiss' })).status).toBe(403);
  }
  expect((await squadParent.post('/reports', { messageId: message.id, reason: 'Curious' })).status).toBe(404);
});

test('ruling 27: an admin handles a report on their own message only when alone, and never learns who made it', async () => {
  const { club, admin, parent } = await threadClub();
  const { id } = (await parent.post('/conversations', { withUserId: admin.id })).body;
  const message = (await send(await admin.socket(), id, 'Stop complaining')).result;
  const report = (await parent.post('/reports', { messageId: message.id, reason: 'Rude' })).body;
  expect((await admin.get('/reports')).body.items).toMatchObject([{ reporterId: null, reporterName: null }]);
  expect((await admin.patch(`/reports/${report.id}`, { action: 'suspend' })).body.code).toBe('last_admin');

  const second = await club.addUser('admin');
  await parent.post('/reports', { messageId: message.id, reason: 'Still rude' });
  expect(await admin.pushes()).toHaveLength(1);
  expect((await admin.get('/reports')).body.items).toEqual([]);
  expect((await admin.patch(`/reports/${report.id}`, { action: 'dismiss' })).status).toBe(404);
  expect((await second.get('/reports')).body.items[0].reporterName).toBe('Amara Okafor');
});

test('dismissing keeps the message, and settles the report for good', async () => {
  const { admin, parent, id, report } = await reportedClub();
  expect((await admin.patch(`/reports/${report.id}`, { action: 'dismiss' })).body.status).toBe('dismissed');
  expect((await admin.patch(`/reports/${report.id}`, { action: 'remove' })).status).toBe(409);
  expect((await parent.get(`/conversations/${id}/messages`)).body.items).toHaveLength(1);
});

test('suspending closes the author’s socket and the thread, and the message can still be removed', async () => {
  const { admin, coach, coachSocket, parentSocket, id, report } = await reportedClub();
  expect((await admin.patch(`/reports/${report.id}`, { action: 'suspend' })).body.author.suspended).toBe(true);
  await vi.waitFor(() => expect(coachSocket.connected).toBe(false));
  expect((await coach.get('/conversations')).status).toBe(401);
  expect((await send(parentSocket, id, 'Hello?')).code).toBe('forbidden');
  expect((await admin.patch(`/reports/${report.id}`, { action: 'remove' })).body.message.status).toBe('removed');
});

test('ruling 28: admins get a push for each item and a batched email, with none of the text', async () => {
  const { club, admin, parent, message } = await reportedClub();
  const subjects = async () => {
    await club.runJobs();
    await club.runJobs();
    return club.emails.map((email) => email.subject);
  };
  expect(await subjects()).toEqual([expect.stringContaining('1 new item in Moderation')]);
  for (const reason of ['Unkind again', 'Unkind still'])
    await parent.post('/reports', { messageId: message.id, reason });
  expect(await subjects()).toHaveLength(1);
  club.advance(16 * MINUTE_MS);
  expect((await subjects())[1]).toContain('2 new items in Moderation');
  const pushes = await admin.pushes();
  expect(pushes.map((push) => push.path)).toEqual(['/moderation', '/moderation', '/moderation']);
  expect(JSON.stringify([pushes, club.emails])).not.toMatch(/hopeless|Unkind|Maya/);
});
