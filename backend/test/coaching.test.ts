import { DAY_MS } from '@academy/contract/time';
import { expect, test } from 'vitest';
import { peopledClub } from './support';

const WORDS = { type: 'reflection', title: 'Saturday', body: 'You tried the step-over.' };
const copy = (child, fields = {}) => ({
  ...WORDS,
  childId: child.id,
  draftKey: `note:${child.id}`,
  copyId: 'phone',
  baseRevision: 0,
  ...fields,
});
const save = async (coach, draft) => (await coach.put('/feedback/drafts', draft)).body;
const share = async (coach, child, fields = {}) =>
  (await coach.post('/feedback', { ...WORDS, childId: child.id, visibility: 'shared', ...fields })).body;
const sheetOf = async (user, squad) => (await user.get(`/squads/${squad.id}/sheet`)).body;
const alerts = async (user) => (await user.pushes()).filter((push) => push.alert);
const bodies = async (user) => (await user.get('/feedback')).body.items.map(({ body }) => body);

test('a copy whose answer was lost carries on, and another device’s copy never overwrites it unasked', async () => {
  const { coach, maya } = await peopledClub();
  await save(coach, copy(maya));
  expect(await save(coach, copy(maya, { body: 'More words.' }))).toMatchObject({
    outcome: 'stored',
    note: { revision: 2 },
  });

  const tablet = copy(maya, { copyId: 'tablet', baseRevision: 1, body: 'Other words.' });
  expect(await save(coach, tablet)).toMatchObject({ outcome: 'changedElsewhere', note: { body: 'More words.' } });
  expect((await coach.post('/feedback/rounds', { notes: [tablet] })).body.items).toMatchObject([
    { outcome: 'changedElsewhere', note: { visibility: 'draft' } },
  ]);
  expect((await save(coach, { ...tablet, baseRevision: 2 })).outcome).toBe('stored');
  expect((await save(coach, copy(maya, { baseRevision: 2 }))).outcome).toBe('changedElsewhere');
  expect(await bodies(coach)).toEqual(['Other words.']);
});

test('a save that arrives after a later one from the same device undoes nothing', async () => {
  const { coach, maya } = await peopledClub();
  await save(coach, copy(maya, { copyEdits: 9, body: 'The whole sentence.' }));
  await save(coach, copy(maya, { copyEdits: 4, body: 'The wh' }));
  expect(await bodies(coach)).toEqual(['The whole sentence.']);
});

test('a note read only by a guardian who has since been unlinked counts as unread', async () => {
  const { admin, coach, parent, squadParent, maya } = await peopledClub();
  await parent.put(`/feedback/${(await share(coach, maya)).id}/read`, {});
  const readCount = async () => (await admin.get('/coverage')).body.items[0].lastNoteRead;
  expect(await readCount()).toBe(1);
  await admin.patch(`/children/${maya.id}`, { guardianIds: [squadParent.id] });
  expect(await readCount()).toBe(0);
});

test('a draft made or changed by the plain routes is the same draft, under its id', async () => {
  const { coach, maya } = await peopledClub();
  const { id, draftKey } = await share(coach, maya, { visibility: 'draft' });
  expect((await save(coach, copy(maya, { draftKey, baseRevision: 1, body: 'Mine.' }))).note.id).toBe(id);
  await coach.patch(`/feedback/${id}`, { body: 'Patched.' });
  expect((await save(coach, copy(maya, { draftKey, baseRevision: 2, body: 'Mine.' }))).outcome).toBe(
    'changedElsewhere',
  );
});

test('a round shared three times at once gives each family its own note and one alert', async () => {
  const { coach, parent, squadParent, maya, zoe } = await peopledClub();
  const notes = [copy(maya, { body: 'For the first.' }), copy(zoe, { body: 'For the second.' })];
  await save(coach, notes[0]);
  const answers = await Promise.all([1, 2, 3].map(() => coach.post('/feedback/rounds', { notes })));
  expect(answers.flatMap(({ body }) => body.items).filter(({ outcome }) => outcome === 'stored')).toHaveLength(2);
  expect((await save(coach, copy(maya, { body: 'A late save.' }))).outcome).toBe('alreadyShared');
  expect([await bodies(parent), await bodies(squadParent)]).toEqual([['For the first.'], ['For the second.']]);
  for (const guardian of [parent, squadParent]) expect(await alerts(guardian)).toHaveLength(1);
  const [seen] = (await parent.get('/feedback')).body.items;
  expect(seen).toMatchObject({ revision: 0, draftKey: seen.id });
});

test('one refused note stops the whole round', async () => {
  const { coach, parent, maya, zoe, callum } = await peopledClub();
  expect((await coach.post('/feedback/rounds', { notes: [copy(maya), copy(callum)] })).status).toBe(404);
  expect((await coach.post('/feedback/rounds', { notes: [copy(maya), copy(zoe, { body: ' ' })] })).status).toBe(400);
  expect([await bodies(coach), await parent.pushes()]).toEqual([[], []]);
});

test('a chosen stage holds for new notes and drafts, spares shared ones, and lapses when the child moves up', async () => {
  const { club, coach, u10, maya } = await peopledClub();
  const choose = async (stage) => (await coach.put(`/players/${maya.id}/stage`, { stage })).body.stage;
  await share(coach, maya);
  await save(coach, copy(maya));
  expect(await choose('early')).toBe('early');
  await share(coach, maya);
  expect((await coach.get('/feedback')).body.items.map(({ stage }) => stage)).toEqual(['early', 'early', 'foundation']);
  expect(await choose(null)).toBe('foundation');
  expect((await coach.put(`/players/${maya.id}/stage`, { stage: 'adult' })).status).toBe(400);

  await choose('early');
  await club.ctx.db.updateTable('squads').set({ ageGroup: 'U12' }).where('id', '=', u10.id).execute();
  expect((await sheetOf(coach, u10)).players.map(({ stage }) => stage)).toEqual(['youth', 'youth']);
});

test('the sheet and the club’s coverage show who has waited longest, and drafts only to their author', async () => {
  const { club, u10, u14, maya, zoe, ...people } = await peopledClub();
  await club.addChild('Ben', u10);
  await share(people.coach, zoe);
  club.advance(43 * DAY_MS);
  const [coach, admin, parent] = await Promise.all(
    ['coach', 'admin', 'parent'].map((who) => club.signIn(people[who].id)),
  );
  const note = await share(coach, maya, { focusAreas: ['First touch into space'] });
  await parent.put(`/feedback/${note.id}/read`, {});
  await parent.post(`/feedback/${note.id}/answers`, { text: 'The turns' });
  await save(coach, copy(zoe, { body: 'Unfinished.' }));

  expect((await sheetOf(coach, u10)).players).toMatchObject([
    { firstName: 'Ben', lastNote: null, drafts: [] },
    { firstName: 'Zoë', lastNoteRead: false, lastNote: { body: WORDS.body }, drafts: [{ body: 'Unfinished.' }] },
    {
      firstName: 'Maya',
      lastNoteRead: true,
      openTargets: [{ text: 'First touch into space' }],
      latestAnswer: { text: 'The turns' },
    },
  ]);
  expect(JSON.stringify(await sheetOf(admin, u10))).not.toContain('Unfinished');
  expect((await admin.get('/coverage')).body.items).toEqual([
    { id: u10.id, name: 'U10', players: 3, covered: 1, neverWritten: 1, lastNoteRead: 1 },
    { id: u14.id, name: 'U14', players: 1, covered: 0, neverWritten: 1, lastNoteRead: 0 },
  ]);
});
