import { expect, test } from 'vitest';
import { latestAnswersOf } from '../src/story/answers';
import { readNoteIds } from '../src/story/reads';
import { peopledClub } from './support';
import { pageOf, share } from './support/story';

const FEET = 'Used both feet to pass';
const DISCLOSURE = 'He said it is our little secret and not to tell your parents';

async function sharedWithTwoGuardians() {
  const cast = await peopledClub();
  const coGuardian = await cast.club.addUser('parent');
  await cast.club.ctx.db.insertInto('guardianships').values({ childId: cast.maya.id, userId: coGuardian.id }).execute();
  const note = await share(cast.coach, cast.maya, { focusAreas: ['Calling for the ball'] });
  const answer = (text, guardian = cast.parent) => guardian.post(`/feedback/${note.id}/answers`, { text });
  const storyNote = async (reader) => (await reader.get(`/feedback/${note.id}/story`)).body;
  return { ...cast, coGuardian, note, answer, storyNote };
}

test('the story counts strengths that recur and the corners each season touched, by the club’s calendar', async () => {
  // 23:50 on 31 August in London.
  const { club, coach, parent, maya } = await peopledClub({ startAt: '2027-08-31T22:50:00Z' });
  await share(coach, maya, { strengths: [FEET, 'Once only', 'Once only'], focusAreas: ['Calling for the ball'] });
  club.advance(11 * 60_000);
  await share(coach, maya, { strengths: [FEET.toLowerCase()] });

  const { strengths, seasons } = (await pageOf(parent, maya)).story;
  expect(strengths).toEqual([{ text: FEET.toLowerCase(), notes: 2 }]);
  const none = { strengths: 0, focusAreas: 0 };
  const corners = { technical: { ...none, strengths: 1 }, physical: none, psychological: none, social: none };
  expect(seasons).toEqual([
    { season: 2027, notes: 1, unplaced: 0, corners },
    { season: 2026, notes: 1, unplaced: 2, corners: { ...corners, social: { ...none, focusAreas: 1 } } },
  ]);
});

test('the seasons follow a change of the club’s zone, as the report does', async () => {
  const { admin, coach, parent, maya } = await peopledClub({ startAt: '2027-08-31T22:30:00Z' });
  await share(coach, maya);
  await admin.patch('/club', { timeZone: 'Europe/Paris' });
  expect((await pageOf(parent, maya)).story.seasons).toMatchObject([{ season: 2027 }]);
});

test('the story and the answers follow the child to a new squad, and the former coach loses them', async () => {
  const { admin, coach, otherCoach, parent, maya, u14, answer } = await sharedWithTwoGuardians();
  const sent = (await answer('Shouting louder')).body;
  const { story } = await pageOf(parent, maya);
  await admin.post('/children/move', { childIds: [maya.id], squadId: u14.id });
  expect(await pageOf(otherCoach, maya)).toMatchObject({ story, items: [{ answers: [sent] }] });
  expect((await coach.get(`/players/${maya.id}/targets`)).status).toBe(404);
  expect((await coach.delete(`/answers/${sent.id}`)).status).toBe(404);
});

test('each guardian has their own unread mark, and only marking it clears it', async () => {
  const { club, coach, parent, coGuardian, note, storyNote } = await sharedWithTwoGuardians();
  const marks = () => Promise.all([parent, coGuardian, coach].map(async (user) => (await storyNote(user)).unread));
  expect([await marks(), await marks()][1]).toEqual([true, true, false]);
  expect(await readNoteIds(club.ctx, [note.id])).toEqual(new Set());
  for (let tries = 0; tries < 2; tries++) expect((await parent.put(`/feedback/${note.id}/read`)).status).toBe(204);
  expect(await marks()).toEqual([false, true, false]);
  expect(await readNoteIds(club.ctx, [note.id])).toEqual(new Set([note.id]));
});

test('an answer is stored once, for its sender, the coach and admins, and leaves the note as it was', async () => {
  const { club, admin, coach, parent, coGuardian, maya, note, answer, storyNote } = await sharedWithTwoGuardians();
  const before = (await parent.get(`/feedback/${note.id}`)).body;
  expect((await answer('  ')).body.fields).toEqual({ text: 'Answer is required.' });
  const sent = await answer('I tried a <b>step-over</b>');
  expect(sent).toMatchObject({ status: 201, body: { question: 'What did you try, and what will you try next?' } });
  expect((await answer('I tried a <b>step-over</b>')).body).toEqual(sent.body);
  expect((await answer('Something else')).body.code).toBe('already_answered');

  for (const reader of [parent, coach, admin]) {
    expect(await storyNote(reader)).toMatchObject({ answers: [sent.body], canAnswer: false });
  }
  expect(await storyNote(coGuardian)).toMatchObject({ answers: [], canAnswer: true });
  const second = (await answer('Passing', coGuardian)).body;
  expect((await latestAnswersOf(club.ctx, [maya.id])).get(maya.id)).toEqual([second, sent.body]);
  expect((await parent.get(`/feedback/${note.id}`)).body).toEqual(before);
  expect(JSON.stringify(await coach.pushes())).not.toContain('step-over');
});

test('rulings 26 and 28: a blocked answer reaches Moderation and no coach, and outlives its note', async () => {
  const { club, admin, coach, parent, maya, note, answer, storyNote } = await sharedWithTwoGuardians();
  for (let tries = 0; tries < 2; tries++)
    expect(await answer(DISCLOSURE)).toMatchObject({ status: 422, body: { code: 'blocked' } });
  expect((await storyNote(coach)).answers).toEqual([]);
  expect((await latestAnswersOf(club.ctx, [maya.id])).size).toBe(0);
  await club.runJobs();
  expect(club.emails.map((email) => email.subject)).toContain('1 new item in Moderation');
  expect(JSON.stringify([club.emails, await admin.pushes()])).not.toContain('secret');

  expect((await answer('I liked the games')).status).toBe(201);
  await admin.delete(`/feedback/${note.id}`);
  expect(await club.ctx.db.selectFrom('childAnswers').select('text').execute()).toEqual([{ text: DISCLOSURE }]);
  const { items } = (await admin.get('/reports?status=open')).body;
  expect(items).toMatchObject([
    { message: { text: DISCLOSURE, status: 'blocked' }, answer: { childName: 'Maya O.' }, author: { id: parent.id } },
  ]);
  expect((await admin.patch(`/reports/${items[0].id}`, { action: 'dismiss' })).body.status).toBe('dismissed');
  expect((await admin.get('/reports?status=open')).body.items).toEqual([]);
});

test('ruling 27: an admin does not decide on an answer that they sent while another admin exists', async () => {
  const { club, admin, maya, answer } = await sharedWithTwoGuardians();
  const guardianAdmin = await club.addUser('admin');
  await club.ctx.db.insertInto('guardianships').values({ childId: maya.id, userId: guardianAdmin.id }).execute();
  await answer(DISCLOSURE, guardianAdmin);
  const [report] = (await admin.get('/reports')).body.items;
  expect((await guardianAdmin.get('/reports')).body.items).toEqual([]);
  expect((await guardianAdmin.patch(`/reports/${report.id}`, { action: 'dismiss' })).status).toBe(404);
});

test('an answer that an admin removes is left to admins alone, and cannot be sent again', async () => {
  const { admin, coach, parent, answer, storyNote } = await sharedWithTwoGuardians();
  const { id } = (await answer('Zoë never passes')).body;
  expect((await admin.delete(`/answers/${id}`)).status).toBe(204);
  for (const reader of [parent, coach]) expect((await storyNote(reader)).answers).toEqual([]);
  expect((await storyNote(admin)).answers).toMatchObject([{ id, status: 'removed' }]);
  expect((await admin.get('/reports?status=actioned')).body.items).toMatchObject([{ id }]);
  expect((await answer('Zoë never passes')).body.code).toBe('removed');
});

test('the family export holds targets and the adult’s own answers and reads, and erasure takes them', async () => {
  const { club, admin, parent, coGuardian, note, answer } = await sharedWithTwoGuardians();
  await answer('Told to one guardian');
  await answer('Told to the other', coGuardian);
  await parent.put(`/feedback/${note.id}/read`);
  expect((await admin.post(`/families/${parent.id}/export`)).body).toMatchObject({
    children: [{ targets: [{ text: 'Calling for the ball', status: 'working' }] }],
    answersSent: [{ text: 'Told to one guardian' }],
    notesRead: [{ sharedAt: note.sharedAt }],
  });

  for (const { id } of [parent, coGuardian]) await admin.delete(`/families/${id}`);
  for (const table of ['childAnswers', 'noteReads', 'targets', 'playerStories'] as const) {
    expect(await club.ctx.db.selectFrom(table).selectAll().execute(), table).toEqual([]);
  }
});

test('erasing one guardian takes the answers that they sent, and leaves the other’s', async () => {
  const { admin, coach, parent, coGuardian, answer, storyNote } = await sharedWithTwoGuardians();
  await answer('Told to one guardian');
  await answer('Told to the other', coGuardian);
  await admin.delete(`/families/${parent.id}`);
  expect((await storyNote(coach)).answers).toMatchObject([{ text: 'Told to the other' }]);
});

test('an answer in Moderation outlives the family as evidence, without their names', async () => {
  const { admin, parent, coGuardian, answer } = await sharedWithTwoGuardians();
  await answer(DISCLOSURE);
  for (const { id } of [parent, coGuardian]) await admin.delete(`/families/${id}`);
  const { items } = (await admin.get('/reports?status=open')).body;
  expect(items).toMatchObject([
    { message: { text: DISCLOSURE }, answer: { childName: null, noteId: null }, author: null },
  ]);
  expect((await admin.patch(`/reports/${items[0].id}`, { action: 'dismiss' })).body.status).toBe('dismissed');
});
