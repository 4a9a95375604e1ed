import { expect, test } from 'vitest';
import { peopledClub } from './support';

const WORDS = {
  type: 'reflection',
  title: 'Brave dribbling',
  body: 'You tried the step-over.',
  strengths: ['Kept going'],
  focusAreas: ['Left foot'],
};

async function write(coach, child, fields = {}) {
  const answer = await coach.post('/feedback', { childId: child.id, ...WORDS, ...fields });
  expect(answer.status).toBe(201);
  return answer.body;
}
const share = (coach, child, fields = {}) => write(coach, child, { visibility: 'shared', ...fields });
const alerts = async (user) => (await user.pushes()).filter((push) => push.alert);
const link = (club, child, user) =>
  club.ctx.db.insertInto('guardianships').values({ childId: child.id, userId: user.id }).execute();
const move = (club, child, squad) =>
  club.ctx.db.updateTable('children').set({ squadId: squad.id }).where('id', '=', child.id).execute();
const addCoach = (club, squad, user) =>
  club.ctx.db.insertInto('squadCoaches').values({ squadId: squad.id, userId: user.id }).execute();

test('ruling 20: no draft reaches a guardian by any route, even one who coaches another squad or is an admin', async () => {
  const { club, admin, coach, otherCoach, parent, u10, maya } = await peopledClub();
  const assistant = await club.addUser('coach');
  await addCoach(club, u10, assistant);
  for (const guardian of [otherCoach, admin, assistant]) await link(club, maya, guardian);
  await share(coach, maya);
  await club.runJobs();
  const readers = [parent, otherCoach, admin, assistant];
  const paths = [
    '/feedback',
    `/feedback?childId=${maya.id}&type=reflection&limit=1`,
    '/players',
    `/players/${maya.id}/feedback`,
  ];
  const everythingSeen = () =>
    Promise.all(
      readers.map(async (reader) => ({
        answers: await Promise.all(paths.map(async (path) => (await reader.get(path)).body)),
        pushes: (await reader.pushes()).map((push) => push.id),
        emails: club.emails.length,
      })),
    );
  const before = await everythingSeen();

  const draft = await write(coach, maya, { title: 'Unfinished' });
  await coach.patch(`/feedback/${draft.id}`, { body: 'Still thinking' });
  await club.runJobs();

  expect(await everythingSeen()).toEqual(before);
  for (const reader of readers) {
    const path = `/feedback/${draft.id}`;
    const tries = [
      reader.get(path),
      reader.get(`${path}/versions`),
      reader.patch(path, { visibility: 'shared' }),
      reader.delete(path),
    ];
    expect((await Promise.all(tries)).map((answer) => answer.status)).toEqual([404, 404, 404, 404]);
  }
  expect((await coach.get(`/feedback/${draft.id}`)).body).toMatchObject({
    visibility: 'draft',
    sharedAt: null,
    body: 'Still thinking',
  });
});

test('rulings 3, 28 and 30: sharing alerts each guardian once, with none of the text', async () => {
  const { club, coach, parent, squadParent, maya } = await peopledClub();
  const second = await club.addUser('parent');
  await link(club, maya, second);
  const { id } = await write(coach, maya);
  await coach.patch(`/feedback/${id}`, { visibility: 'shared' });
  await coach.patch(`/feedback/${id}`, { ...WORDS, visibility: 'shared' });
  await club.runJobs();

  for (const guardian of [parent, second]) {
    expect(await guardian.pushes()).toMatchObject([{ title: 'New feedback for Maya O.', path: `/feedback/${id}` }]);
    expect(JSON.stringify([await guardian.pushes(), club.emails])).not.toMatch(/Brave|step-over|Kept going|Left foot/);
    expect((await guardian.get(`/feedback/${id}`)).body).toMatchObject({
      ...WORDS,
      editedAt: null,
      sharedAt: expect.any(String),
    });
  }
  expect(await squadParent.pushes()).toEqual([]);
  expect((await squadParent.get(`/feedback/${id}`)).status).toBe(404);
  expect((await squadParent.get(`/players/${maya.id}/feedback`)).status).toBe(404);
  expect((await squadParent.get(`/feedback?childId=${maya.id}`)).body.items).toEqual([]);
});

test('rulings 20 and 29: only a coach of the squad writes, and only the author changes a note', async () => {
  const { club, admin, coach, otherCoach, parent, u10, maya } = await peopledClub();
  const assistant = await club.addUser('coach');
  for (const user of [assistant, admin]) await addCoach(club, u10, user);
  const { id } = await share(coach, maya);
  for (const [user, status] of [
    [admin, 403],
    [parent, 403],
    [otherCoach, 404],
  ]) {
    expect((await user.post('/feedback', { childId: maya.id, ...WORDS })).status).toBe(status);
    expect((await user.patch(`/feedback/${id}`, { title: 'Changed' })).status).toBe(status);
  }
  expect((await assistant.patch(`/feedback/${id}`, { title: 'Changed' })).status).toBe(403);
});

test('ruling 20: an author deletes a draft, and only an admin deletes shared feedback', async () => {
  const { admin, coach, parent, maya } = await peopledClub();
  expect((await coach.delete(`/feedback/${(await write(coach, maya)).id}`)).status).toBe(204);
  const path = `/feedback/${(await share(coach, maya)).id}`;
  await coach.patch(path, { title: 'Corrected' });
  expect((await coach.delete(path)).status).toBe(403);
  expect((await parent.delete(path)).status).toBe(403);
  expect((await admin.delete(path)).status).toBe(204);
  expect((await parent.get(path)).status).toBe(404);
  expect(await alerts(parent)).toEqual([]);
  expect((await parent.pushes()).at(-1).topic).toBe('feedback');
});

test('ruling 21: a shared note stays shared, shows as edited, and admins read its earlier versions', async () => {
  const { admin, coach, parent, maya } = await peopledClub();
  const path = `/feedback/${(await write(coach, maya, { body: 'Private first thoughts' })).id}`;
  const shared = (await coach.patch(path, { body: 'First', visibility: 'shared' })).body;
  expect((await coach.patch(path, { visibility: 'draft' })).status).toBe(409);
  await coach.patch(path, { body: 'Second' });
  await coach.patch(path, { body: 'Third' });

  expect((await parent.get(path)).body).toMatchObject({
    ...WORDS,
    body: 'Third',
    sharedAt: shared.sharedAt,
    editedAt: expect.any(String),
  });
  expect((await admin.get(`${path}/versions`)).body.items.map((version) => version.body)).toEqual(['Second', 'First']);
  for (const user of [parent, coach]) expect((await user.get(`${path}/versions`)).status).toBe(403);
  expect(await alerts(parent)).toHaveLength(1);
});

test('ruling 6: shared feedback follows the child and keeps its stage, and a former coach loses sight of it', async () => {
  const { club, coach, otherCoach, parent, u14, maya } = await peopledClub();
  const shared = await share(coach, maya);
  const draft = await write(coach, maya);
  await move(club, maya, u14);
  for (const { id } of [shared, draft]) expect((await coach.get(`/feedback/${id}`)).status).toBe(404);
  await share(otherCoach, maya);
  for (const reader of [parent, otherCoach]) {
    expect((await reader.get('/feedback')).body.items.map((note) => note.stage)).toEqual(['youth', 'foundation']);
  }

  await link(club, maya, coach);
  expect((await coach.get(`/feedback/${draft.id}`)).status).toBe(404);
  expect((await coach.patch(`/feedback/${shared.id}`, { title: 'Changed' })).status).toBe(403);
});

test.each([
  ['strengths', { strengths: ['a', 'b', 'c', 'd'] }, 'Strengths: at most 3 are allowed.'],
  ['focusAreas', { focusAreas: ['a', 'b', 'c', 'd'] }, 'Focus areas: at most 3 are allowed.'],
  ['strengths[0]', { strengths: ['x'.repeat(81)] }, 'A strength must be at most 80 characters.'],
  ['focusAreas[1]', { focusAreas: ['a', ' '] }, 'A focus area is required.'],
  ['title', { title: ' ' }, 'Title is required.'],
  ['body', { body: '' }, 'Note is required.'],
  ['type', { type: 'report' }, 'Type must be one of: reflection, match_review, one_to_one.'],
])('a bad %s is refused by name and nothing is stored', async (field, fields, message) => {
  const { coach, maya } = await peopledClub();
  const note = await write(coach, maya, { strengths: ['a', 'b', 'x'.repeat(80)] });
  for (const answer of [
    await coach.post('/feedback', { childId: maya.id, ...WORDS, ...fields }),
    await coach.patch(`/feedback/${note.id}`, fields),
  ]) {
    expect(answer).toMatchObject({ status: 400, body: { fields: { [field]: message } } });
  }
  expect((await coach.get('/feedback')).body.items).toEqual([note]);
});

test('a linked event has to be one of the player’s squad’s', async () => {
  const { club, admin, coach, u10, u14, maya } = await peopledClub();
  await addCoach(club, u14, coach);
  const match = {
    kind: 'match',
    title: 'Away at Oakfield',
    startAt: club.inHours(1),
    endAt: club.inHours(2),
    venueName: 'Oakfield',
    venueAddress: '1 Oak Lane',
  };
  const own = (await admin.post('/events', { ...match, squadIds: [u10.id] })).body;
  const other = (await admin.post('/events', { ...match, squadIds: [u14.id] })).body;
  const note = await write(coach, maya, { eventId: own.id });
  const path = `/feedback/${note.id}`;
  expect(note.event).toEqual({ title: match.title, startAt: match.startAt });
  expect((await coach.patch(path, { eventId: other.id })).body.fields).toHaveProperty('eventId');
  expect((await coach.patch(path, { title: 'Renamed' })).body.eventId).toBe(own.id);
  expect((await coach.patch(path, { eventId: null })).body.event).toBeNull();
});

test('a player’s page holds the profile, the counts and a page of one type, newest first', async () => {
  const { coach, parent, maya } = await peopledClub();
  for (const title of ['One', 'Two', 'Three']) await share(coach, maya, { title, type: 'match_review' });
  const last = await share(coach, maya);
  const path = `/players/${maya.id}/feedback?type=match_review&limit=2`;
  const first = (await parent.get(path)).body;
  const second = (await parent.get(`${path}&cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items].map((note) => note.title)).toEqual(['Three', 'Two', 'One']);
  expect(second.nextCursor).toBeNull();
  expect(first.player).toMatchObject({
    firstName: 'Maya',
    squadName: 'U10',
    ageGroup: 'U10',
    canWrite: false,
    lastSharedAt: last.sharedAt,
    sharedCounts: { reflection: 1, match_review: 3, one_to_one: 0 },
  });
});

test('ruling 4: a coach lists their squads’ players, with namesakes told apart for staff only', async () => {
  const { club, coach, parent, otherParent, u10 } = await peopledClub();
  await club.addChild('Maya', u10, [otherParent]);
  const listed = async (user) =>
    (await user.get('/players')).body.items.map((player) => [player.firstName, player.guardianHint]);
  expect(await listed(coach)).toEqual([
    ['Maya', 'Amara Okafor'],
    ['Maya', 'Rob Stirling'],
    ['Zoë', null],
  ]);
  expect(await listed(parent)).toEqual([['Maya', null]]);
});
