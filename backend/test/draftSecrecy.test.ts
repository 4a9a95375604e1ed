import { DAY_MS } from '@academy/contract/time';
import { expect, onTestFinished, test } from 'vitest';
import { attempt } from './matrix/attempt';
import { ROWS } from './matrix/rows';
import { setScene } from './matrix/scene';
import { pdfWords, share, targetsOf } from './support/story';

const SECRET = 'Unshared';
const FAMILY = ['guardian', 'coachGuardian'];
const FEET = 'Used both feet to pass';

/** Every GET that the server has, with the pushes, emails and export that each guardian is sent. */
async function allThatReaches(scene) {
  await scene.club.runJobs();
  const got = { emails: structuredClone(scene.club.emails) };
  for (const name of FAMILY) {
    const guardian = scene[name];
    for (const [index, row] of ROWS.entries()) {
      if (!row[0].startsWith('GET') || row[0].endsWith('/report')) continue;
      got[`${name} ${index} ${row[0]}`] = await attempt(scene, guardian, row);
    }
    got[`${name} report`] = await pdfWords((await guardian.get(`/players/${scene.maya.id}/report`)).body);
    got[`${name} pushes`] = await guardian.pushes();
    got[`${name} export`] = (await scene.admin.post(`/families/${guardian.id}/export`)).body;
  }
  return got;
}

test('drafts change nothing that a guardian gets, even one who coaches another squad', async () => {
  // By day, since emails wait out the night.
  let now = Date.parse('2027-10-20T09:00:00Z');
  const scene = await setScene({ now: () => now });
  onTestFinished(() => scene.club.close());
  const { club, coach, maya } = scene;
  await coach.delete(`/feedback/${scene.draft.id}`);
  const shared = await share(coach, maya, { strengths: [FEET], focusAreas: ['First touch into space'] });
  const [target] = await targetsOf(coach, maya);
  const before = await allThatReaches(scene);
  expect(before['coachGuardian report']).toContain(target.text);

  const heard = [];
  for (const name of FAMILY) (await scene[name].socket()).onAny((...event) => heard.push(event));
  const content = {
    visibility: 'draft',
    title: SECRET,
    body: SECRET,
    eventId: scene.event.id,
    strengths: [FEET, SECRET],
    focusAreas: ['Calling for the ball', SECRET],
    targetReviews: [{ targetId: target.id, outcome: 'achieved' }],
  };
  scene.draft = await share(coach, maya, { ...content, type: 'match_review' });
  await coach.patch(`/feedback/${scene.draft.id}`, { body: `${SECRET} again` });
  const copy = { childId: maya.id, type: 'one_to_one', draftKey: 'note:1', copyId: 'phone', baseRevision: 0 };
  expect((await coach.put('/feedback/drafts', { ...content, ...copy })).status).toBe(200);
  await coach.delete(`/feedback/${(await share(coach, maya, content)).id}`);
  // What is stored is worked out again, now with the drafts beside the shared notes.
  await club.ctx.db.deleteFrom('playerStories').execute();

  expect(await allThatReaches(scene)).toEqual(before);
  expect(heard).toEqual([]);

  // Feedback causes one email, which unread messages cause too. With those ruled out, only a draft could.
  for (const name of FAMILY) {
    await scene[name].patch('/users/me', { notifyPrefs: { messages: false } });
    for (const { id } of [scene.note, shared]) await scene[name].put(`/feedback/${id}/read`);
  }
  const addresses = FAMILY.map((name) => scene[name].email);
  async function chasedAfterFourDays() {
    for (let day = 0; day < 4; day++) {
      now += DAY_MS;
      await club.runJobs();
    }
    const chasers = club.emails.filter(({ text }) => text.includes('Waiting for you'));
    return addresses.filter((address) => chasers.some(({ to }) => to === address));
  }
  expect(await chasedAfterFourDays()).toEqual([]);
  expect(JSON.stringify(club.emails)).not.toContain(SECRET);

  await (await club.signIn(coach.id)).patch(`/feedback/${scene.draft.id}`, { visibility: 'shared' });
  expect(await chasedAfterFourDays()).toEqual(addresses);
});
