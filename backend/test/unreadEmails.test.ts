import { expect, test } from 'vitest';
import { sendMessage } from '../src/messages/send';
import { viewerOfToken } from '../src/access/viewer';
import { scene } from './support/reminderScene';

const NEXT_DAY = '2027-10-21T09:01:00Z';

async function waiting(start = '2027-10-20T09:00:00Z') {
  const cast = await scene(start);
  const { club, as, parent, coach, maya } = cast;
  const { body: thread } = await parent.post('/conversations', { withUserId: coach.id, childId: maya.id });
  async function say(sender, text) {
    const viewer = await viewerOfToken(club.ctx, (await as(sender)).accessToken);
    return sendMessage(club.ctx, viewer, { conversationId: thread.id, text, clientId: text });
  }
  const note = { childId: maya.id, type: 'one_to_one', title: 'Brave', body: 'Lovely turns', visibility: 'shared' };
  const share = async () => (await coach.post('/feedback', { ...note, strengths: [], focusAreas: [] })).body;
  return { ...cast, thread, say, share };
}

test('messages and feedback unread after a day are one email, which says nothing of them', async () => {
  const { say, share, coach, mailAt } = await waiting();
  await say(coach, 'Boots');
  await share();
  await mailAt('2027-10-20T14:00:00Z');
  await say(coach, 'Socks');
  expect(await mailAt('2027-10-21T08:59:00Z')).toEqual([]);
  const [email] = await mailAt(NEXT_DAY);
  expect(email.subject + email.text).not.toMatch(/Boots|Socks|Brave|Lovely|Maya|Dan/);
  await say(coach, 'Gloves');
  expect(await mailAt('2027-10-21T15:00:00Z')).toHaveLength(1);
  expect(await mailAt('2027-10-22T09:02:00Z')).toHaveLength(2);
  expect(await mailAt('2027-10-25T09:00:00Z', coach)).toEqual([]);
});

test.each([
  ['is read', ({ parent, thread }) => parent.put(`/conversations/${thread.id}/read`, { seq: 1 })],
  ['is answered', ({ say, parent }) => say(parent, 'Thanks')],
  ['has its toggle off', ({ parent }) => parent.patch('/users/me', { notifyPrefs: { messages: false } })],
  ['is removed', ({ club }) => club.ctx.db.updateTable('messages').set({ status: 'removed' }).execute()],
  ['is about a child since unlinked', ({ club }) => club.ctx.db.deleteFrom('guardianships').execute()],
])('no email chases a message that %s', async (_name, change) => {
  const cast = await waiting();
  await cast.say(cast.coach, 'Boots');
  await change(cast);
  expect(await cast.mailAt(NEXT_DAY)).toEqual([]);
});

test('a read mark cannot run ahead of the thread, and a newer message has its own day', async () => {
  const { say, coach, parent, thread, mailAt } = await waiting();
  await say(coach, 'Boots');
  await parent.put(`/conversations/${thread.id}/read`, { seq: 50 });
  await mailAt('2027-10-20T14:00:00Z');
  await say(coach, 'Socks');
  expect(await mailAt(NEXT_DAY)).toEqual([]);
  expect(await mailAt('2027-10-21T14:01:00Z')).toHaveLength(1);
});

test.each([
  ['read', 0, ({ parent }, note) => parent.put(`/feedback/${note.id}/read`)],
  ['under a toggle that is off', 0, ({ parent }) => parent.patch('/users/me', { notifyPrefs: { feedback: false } })],
  ['unread, with messages off', 1, ({ parent }) => parent.patch('/users/me', { notifyPrefs: { messages: false } })],
])('feedback that is %s makes %i emails', async (_name, count, change) => {
  const cast = await waiting();
  await change(cast, await cast.share());
  expect(await cast.mailAt(NEXT_DAY)).toHaveLength(count);
});

test('a note that one guardian has read is still waiting for the other', async () => {
  const { club, share, parent, maya, mailAt } = await waiting();
  const other = await club.addUser('parent');
  await club.ctx.db.insertInto('guardianships').values({ childId: maya.id, userId: other.id }).execute();
  await other.put(`/feedback/${(await share()).id}/read`);
  expect(await mailAt(NEXT_DAY, parent)).toHaveLength(1);
  expect(await mailAt(NEXT_DAY, other)).toEqual([]);
});

test('the email waits out the night', async () => {
  const { say, coach, mailAt } = await waiting('2027-10-20T21:00:00Z');
  await say(coach, 'Boots');
  expect(await mailAt('2027-10-22T05:59:00Z')).toEqual([]);
  expect(await mailAt('2027-10-22T06:00:05Z')).toHaveLength(1);
});
