import { expect, test } from 'vitest';
import { openSqlite } from '../src/db/connect';
import { migrate } from '../src/db/migrate';
import { peopledClub } from './support';

const PHRASE = {
  stage: 'foundation',
  kind: 'focusAreas',
  corner: 'technical',
  text: 'Throw-ins',
  tryAtHome: 'Throw at a wall.',
};
const SHIPPED = { id: 'foundation-tech-f1', text: 'First touch into space' };
const bankOf = async (user) => (await user.get('/phrases')).body.items;

test('a coach’s phrase is theirs alone, and an admin’s is the club’s', async () => {
  const { admin, coach, otherCoach } = await peopledClub();
  const own = (await coach.post('/phrases', PHRASE)).body;
  const clubs = (await admin.post('/phrases', { ...PHRASE, text: 'Corners' })).body;
  expect((await bankOf(coach)).slice(0, 2)).toMatchObject([
    { text: 'Throw-ins', isOwn: true },
    { text: 'Corners', isOwn: false },
  ]);
  for (const other of [otherCoach, admin]) {
    expect((await bankOf(other))[0].id).toBe(clubs.id);
    expect((await other.put(`/phrases/${own.id}`, PHRASE)).status).toBe(404);
    expect((await other.delete(`/phrases/${own.id}`)).status).toBe(404);
  }
  expect((await coach.put(`/phrases/${own.id}`, { ...PHRASE, text: 'Long throws' })).body).toMatchObject({
    text: 'Long throws',
    isOwn: true,
  });
  await coach.delete(`/phrases/${own.id}`);
  expect(await bankOf(coach)).toEqual(await bankOf(otherCoach));
});

test.each([
  [{ text: 'first touch, into space!' }, 'text'],
  [{ text: 'x'.repeat(81) }, 'text'],
  [{ tryAtHome: ' ' }, 'tryAtHome'],
  [{ corner: 'goalkeeping' }, 'corner'],
])('refuses %o', async (fields, field) => {
  const { coach } = await peopledClub();
  expect(Object.keys((await coach.post('/phrases', { ...PHRASE, ...fields })).body.fields)).toEqual([field]);
});

test('a club’s change to a shipped phrase reaches new notes, and never one already written', async () => {
  const { admin, coach, maya } = await peopledClub();
  const note = { childId: maya.id, type: 'reflection', title: 'T', body: 'B', focusAreas: [SHIPPED.text, 'Free text'] };
  const write = async () => (await coach.post('/feedback', { ...note, visibility: 'shared' })).body;
  const size = (await bankOf(coach)).length;
  const first = await write();
  expect(first.pointGuides).toMatchObject([
    { text: SHIPPED.text, corner: 'technical', tryAtHome: expect.stringContaining('wall') },
  ]);

  await admin.put(`/phrases/${SHIPPED.id}`, { ...PHRASE, text: SHIPPED.text, corner: 'physical', tryAtHome: 'Ours.' });
  expect(await bankOf(coach)).toHaveLength(size);
  expect((await write()).pointGuides).toMatchObject([{ corner: 'physical', tryAtHome: 'Ours.' }]);

  await admin.delete(`/phrases/${SHIPPED.id}`);
  expect(await bankOf(coach)).toHaveLength(size - 1);
  expect((await write()).pointGuides).toEqual([]);
  expect((await coach.patch(`/feedback/${first.id}`, { body: 'Corrected' })).body.pointGuides).toEqual(
    first.pointGuides,
  );
});

test('a note from before phrases were kept on notes keeps its thing to try', async () => {
  const { db } = openSqlite(':memory:');
  await migrate(db, '012-reminders');
  await db.insertInto('squads').values({ id: 's', name: 'U10', ageGroup: 'U10' }).execute();
  await db
    .insertInto('children')
    .values({ id: 'c', firstName: 'Maya', lastInitial: 'O', birthYear: 2017, squadId: 's' })
    .execute();
  const words = {
    type: 'reflection',
    title: 'T',
    body: 'B',
    strengths: '["Free"]',
    focusAreas: `["${SHIPPED.text}!"]`,
  };
  await db
    .insertInto('feedback')
    .values({ ...words, id: 'n', childId: 'c', stage: 'foundation', visibility: 'shared', datedAt: '2026' })
    .execute();
  await migrate(db);
  const { pointGuides } = await db.selectFrom('feedback').selectAll().executeTakeFirstOrThrow();
  expect(JSON.parse(pointGuides)).toMatchObject([{ corner: 'technical', tryAtHome: expect.stringContaining('wall') }]);
  await db.destroy();
});
