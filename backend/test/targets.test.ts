import { SHIPPED_PHRASES } from '@academy/contract/shippedPhrases';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openTargetsOf } from '../src/story/targets';
import { rewordings, targetIdOf } from '../src/story/wording';
import { peopledClub } from './support';
import { pageOf, share, targetsOf } from './support/story';

const TOUCH = 'First touch into space';
const textsOf = (targets) => targets.map((target) => target.text);
const review = (target, outcome) => ({ targetReviews: [{ targetId: target.id, outcome }] });

test('a focus area becomes a target with something to try at home, and later notes carry it on', async () => {
  const { club, coach, parent, maya } = await peopledClub();
  const first = await share(coach, maya, { focusAreas: [TOUCH, 'Tie your own laces', 'Arrive early'] });
  const [touch, laces, early] = await targetsOf(parent, maya);
  expect([touch, laces]).toMatchObject([
    { text: TOUCH, tryAtHome: first.pointGuides[0].tryAtHome, setAt: first.sharedAt },
    { text: 'Tie your own laces', tryAtHome: null },
  ]);

  await share(coach, maya, review(laces, 'achieved'));
  await share(coach, maya, review(early, 'replaced'));
  await share(coach, maya, review(touch, 'working'));
  const { story, items } = await pageOf(parent, maya);
  expect(story.targets).toMatchObject({
    working: { latest: [{ text: TOUCH, setAt: first.sharedAt }], total: 1 },
    achieved: { latest: [{ text: laces.text }], total: 1 },
  });
  expect(items[2].reviewedTargets).toMatchObject([{ text: laces.text, outcome: 'achieved' }]);
  expect((await openTargetsOf(club.ctx, [maya.id])).get(maya.id)).toEqual(story.targets.working.latest);
});

test('the same focus area set twice is one target, and setting it after it was achieved opens it again', async () => {
  const { coach, parent, maya } = await peopledClub();
  const first = await share(coach, maya, { focusAreas: [TOUCH] });
  await share(coach, maya, { focusAreas: ['first touch,  into space!', TOUCH] });
  const targets = await targetsOf(parent, maya);
  expect(targets).toMatchObject([{ setAt: first.sharedAt }]);

  await share(coach, maya, review(targets[0], 'achieved'));
  await share(coach, maya, review(targets[0], 'working'));
  expect(await targetsOf(parent, maya)).toEqual([]);
  const again = await share(coach, maya, { focusAreas: [TOUCH] });
  expect(await targetsOf(parent, maya)).toMatchObject([{ setAt: again.sharedAt }]);
  expect(await targetsOf(parent, maya, 'achieved')).toEqual([]);
});

test('putting a spelling right keeps a target achieved, and a different focus area starts afresh', async () => {
  const { coach, parent, maya } = await peopledClub();
  const note = await share(coach, maya, { focusAreas: ['Scaning'] });
  await share(coach, maya, review((await targetsOf(parent, maya))[0], 'achieved'));

  await coach.patch(`/feedback/${note.id}`, { focusAreas: ['Heading', 'Scanning'] });
  expect(textsOf(await targetsOf(parent, maya, 'achieved'))).toEqual(['Scanning']);
  expect((await pageOf(parent, maya)).items[0].reviewedTargets).toMatchObject([
    { text: 'Scanning', outcome: 'achieved' },
  ]);

  await coach.patch(`/feedback/${note.id}`, { focusAreas: ['Throw-ins'] });
  expect(await targetsOf(parent, maya, 'achieved')).toEqual([]);
  expect(textsOf(await targetsOf(parent, maya))).toEqual(['Throw-ins']);
});

const LEFT = 'Passing with your left foot';
test.each([
  [LEFT, 'Shooting with your left foot', 'working'],
  [LEFT, 'Passing with your right foot', 'working'],
  ['Passing in the final third', 'Pressing in the final third', 'working'],
  ['Defending a 1v1', 'Defending a 2v1', 'working'],
  ['Moving on the ball', 'Moving off the ball', 'working'],
  ['Comunicating when you pass', 'Communicating when you shoot', 'working'],
  ['Pasing with your left foot', LEFT, 'achieved'],
  ['Passing with your lfet foot', LEFT, 'achieved'],
  ['Passing wiht yuor left fot', LEFT, 'achieved'],
  ['Passing with your leftfoot', LEFT, 'achieved'],
  ['Pass with the left foot', LEFT, 'achieved'],
  ['Passing with your left', LEFT, 'achieved'],
  ['Recieveing on the turn', 'Receiving on the turn', 'achieved'],
])('an achieved “%s” corrected to “%s” is %s', async (was, now, status) => {
  const { coach, parent, maya } = await peopledClub();
  const note = await share(coach, maya, { focusAreas: [was] });
  await share(coach, maya, review((await targetsOf(parent, maya))[0], 'achieved'));
  await coach.patch(`/feedback/${note.id}`, { focusAreas: [now] });
  expect(textsOf(await targetsOf(parent, maya, status))).toEqual([now]);
});

test('no focus area in the bank counts as a rewording of another', () => {
  const areas = textsOf(SHIPPED_PHRASES.filter(({ kind }) => kind === 'focusAreas'));
  expect(areas.flatMap((was) => areas.flatMap((now) => rewordings([was], [now])))).toEqual([]);
});

test('a review of a teammate’s target neither changes it nor shows its words', async () => {
  const { coach, parent, squadParent, maya, zoe } = await peopledClub();
  await share(coach, zoe, { focusAreas: ['Private to Zoë'] });
  const [target] = await targetsOf(squadParent, zoe);
  await share(coach, maya, review(target, 'achieved'));
  expect((await pageOf(parent, maya)).items[0].reviewedTargets).toEqual([]);
  expect(await targetsOf(squadParent, zoe)).toEqual([target]);
});

test('notes shared before stories were stored give targets, to a family and to the editor', async () => {
  const { club, coach, parent, maya, zoe } = await peopledClub();
  for (const child of [maya, zoe]) await share(coach, child, { focusAreas: [TOUCH] });
  const { story } = await pageOf(parent, maya);
  for (const table of ['targets', 'playerStories'] as const) await club.ctx.db.deleteFrom(table).execute();
  expect((await pageOf(parent, maya)).story).toEqual(story);
  expect(textsOf((await openTargetsOf(club.ctx, [zoe.id])).get(zoe.id))).toEqual([TOUCH]);
});

test('the page brings the latest few targets, and the list pages through the rest', async () => {
  const { coach, parent, maya } = await peopledClub();
  for (const note of [1, 2, 3]) await share(coach, maya, { focusAreas: ['a', 'b', 'c'].map((key) => note + key) });
  const { latest, total } = (await pageOf(parent, maya)).story.targets.working;
  expect([textsOf(latest), total]).toEqual([['3a', '3b', '3c', '2a', '2b', '2c'], 9]);
  const { nextCursor } = (await parent.get(`/players/${maya.id}/targets?limit=7`)).body;
  expect(textsOf((await parent.get(`/players/${maya.id}/targets?cursor=${nextCursor}`)).body.items)).toEqual([
    '1b',
    '1c',
  ]);
});

test('the editor is offered the latest 12 open targets, and an older one moves up as one is closed', async () => {
  const { club, coach, maya } = await peopledClub();
  for (const note of [1, 2, 3, 4, 5]) {
    club.advance(1);
    await share(coach, maya, { focusAreas: ['a', 'b', 'c'].map((key) => note + key) });
  }
  const offered = async () => (await openTargetsOf(club.ctx, [maya.id])).get(maya.id);
  const all = await targetsOf(coach, maya);
  expect(await offered()).toEqual(all.slice(0, 12));
  await share(coach, maya, review(all[0], 'achieved'));
  expect(await offered()).toEqual(all.slice(1, 13));
});

test('after any run of sharing, drafting, correcting and deleting, the targets are what the shared notes say', async () => {
  const { club, admin, coach, u10 } = await peopledClub();
  const AREAS = ['Passing', 'Work rate', 'Throw-ins', 'Calm voice'];
  const content = fc.record({
    focusAreas: fc.subarray(AREAS, { maxLength: 2 }),
    reviews: fc.dictionary(fc.constantFrom(...AREAS), fc.constantFrom('working', 'achieved', 'replaced')),
  });
  const act = fc.constantFrom('share', 'share', 'draft', 'correct', 'delete');

  const property = fc.asyncProperty(fc.array(fc.tuple(act, fc.nat(), content), { minLength: 4 }), async (steps) => {
    const child = await club.addChild('Kit', u10);
    const shared = [];
    for (const [kind, pick, { focusAreas, reviews }] of steps) {
      const targetReviews = Object.entries(reviews).map(([text, outcome]) => {
        return { targetId: targetIdOf(child.id, text), outcome };
      });
      const note = shared[pick % shared.length];
      club.advance(1);
      if (kind === 'draft') await share(coach, child, { focusAreas, targetReviews, visibility: 'draft' });
      else if (kind === 'share' || !note) {
        shared.push({ id: (await share(coach, child, { focusAreas, targetReviews })).id, focusAreas, reviews });
      } else if (kind === 'correct') {
        await coach.patch(`/feedback/${note.id}`, { focusAreas, targetReviews });
        Object.assign(note, { focusAreas, reviews });
      } else {
        await admin.delete(`/feedback/${note.id}`);
        shared.splice(shared.indexOf(note), 1);
      }
    }

    // A target stands as the first note to close it left it, counting from the last note that set it.
    const expected = AREAS.flatMap((text) => {
      const set = shared.findLastIndex((note) => note.focusAreas.includes(text));
      const closing = shared.slice(set + 1).find((note) => (note.reviews[text] ?? 'working') !== 'working');
      return set < 0 ? [] : [`${text}: ${closing?.reviews[text] ?? 'working'}`];
    });
    const listed = [];
    for (const status of ['working', 'achieved', 'replaced']) listed.push(...(await targetsOf(coach, child, status)));
    expect(listed.map(({ text, status }) => `${text}: ${status}`).sort()).toEqual(expected.sort());
    const { working, achieved } = (await pageOf(coach, child)).story.targets;
    expect(working.total + achieved.total).toBe(expected.filter((line) => !line.endsWith('replaced')).length);
  });
  await fc.assert(property, { numRuns: 25 });
});
