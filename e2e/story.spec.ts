import { readFileSync } from 'node:fs';
import axe from 'axe-core';
import { pdfWords, share } from '../backend/test/support/story';
import { expect, shown, test } from './support';

const control = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const stored = (page) => page.evaluate(() => JSON.stringify([{ ...sessionStorage }, { ...localStorage }]));

async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'] }));
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

test('a parent’s Player tells the story in at most 2 API requests, filters notes and downloads the report', async ({
  demo,
  open,
}) => {
  const page = await open(demo.adults.parent, '/api/health');
  const requests = [];
  page.on('request', (request) => requests.push(new URL(request.url()).pathname));
  await page.goto('/player');
  await expect(control(page, 'targets-working')).toContainText(/Choosing when to press.*Try at home/);
  await control(page, 'all-achieved').click();
  await expect(control(page, 'targets-achieved')).toContainText('Receiving on the half-turn');
  await page.waitForLoadState('networkidle');
  // The session, pushes and reminders sync once per launch, whichever screen opens.
  const ofPlayer = requests.filter((path) => /^\/api\/(?!auth|users\/me|pushes|reminders|health)/.test(path));
  expect(new Set(ofPlayer)).toEqual(new Set([`/api/players/${demo.children.emeka}/feedback`]));
  expect(ofPlayer.length).toBeLessThanOrEqual(2);

  await control(page, `pick-${demo.children.maya}`).click();
  await expect(control(page, 'recurring-strengths')).toContainText('Tried your new skill in a matchIn 3 notes');
  await expect(control(page, 'corner-social')).toContainText(/Social.*strength/);
  await control(page, 'feedback-filter-reflection').click();
  await expect(page.getByTestId(/^feedback-[\da-f]{8}-/)).toHaveText([/Answered.*I saw the gap first/, /step-over/]);

  const saved = page.waitForEvent('download');
  await control(page, 'season-report').click();
  expect((await saved).suggestedFilename()).toMatch(/^Maya-season-\d{4}-\d\d\.pdf$/);
  expect(await pdfWords(readFileSync(await (await saved).path()))).toContain('Going left, on purpose');
});

test('the four corners’ names stay whole on the narrowest phone', async ({ cast, open }) => {
  await share(cast.coach, cast.maya);
  const page = await open(cast.parent, '/player', { viewport: { width: 320, height: 640 } });
  const heightOf = async (name) => (await control(page, 'four-corners').getByText(name).boundingBox()).height;
  expect(await heightOf('Psychological')).toBe(await heightOf('Social'));
});

test('a young child’s note is read aloud and answered, and a teenager’s reads as a plan', async ({ demo, open }) => {
  const page = await open(demo.adults.parent, `/players/${demo.children.maya}`);
  await expect(control(page, 'unread')).toHaveCount(1);
  await control(page, 'new-note').click();
  await expect(control(page, 'feedback-note')).toContainText(
    /Well done, Maya.*You did it!Calling for the ball.*Try this next/,
  );
  await expect(control(page, 'question-for-child')).toContainText('What did you try in the match that felt brave?');
  await expectAccessible(page);
  const notePath = new URL(page.url()).pathname;

  await control(page, 'field-text').fill('Going left <3');
  await control(page, 'back').click();
  await control(page, 'confirm-no').click();
  await control(page, 'send-answer').click();
  await expect(control(page, 'child-answer')).toContainText('Going left <3');
  await expect(control(page, 'send-answer')).toHaveCount(0);
  await control(page, 'back').click();
  await expect(control(page, 'targets-working')).toBeVisible();
  await expect(control(page, 'unread')).toHaveCount(0);

  const coach = await open(demo.adults.coach, notePath);
  await expect(control(coach, 'child-answer')).toContainText('Going left <3');
  const admin = await open(demo.adults.admin, notePath);
  await control(admin, 'remove-answer').click();
  await control(admin, 'confirm-yes').click();
  await expect(control(coach, 'child-answer')).toHaveCount(0);

  await page.goto(`/players/${demo.children.emeka}`);
  await control(page, 'new-note').click();
  await expect(shown(page, 'Development plan')).toBeVisible();
  await expect(control(page, 'feedback-note')).toContainText(/Choosing when to pressStill working on.*Your next steps/);
  await expectAccessible(page);
});

test('a blocked answer keeps its words in the box and waits in Moderation', async ({ cast, open }) => {
  const { id } = await share(cast.coach, cast.maya);
  const page = await open(cast.parent, `/feedback/${id}`);
  await control(page, 'field-text').fill('He said it is our little secret');
  await control(page, 'send-answer').click();
  await expect(control(page, 'answer-refusal')).toContainText('safeguarding staff will read it');
  await expect(control(page, 'field-text')).toHaveValue('He said it is our little secret');

  const admin = await open(cast.admin, '/moderation');
  await expect(control(admin, 'report-card')).toContainText(/Maya O\.’s answer to.*our little secret/);
  await control(admin, 'report-thread').click();
  await expect(control(admin, 'child-answer')).toContainText('Blocked, never delivered');
});

test('offline, the story and an unopened note still read, and the read mark is sent afterwards', async ({
  cast,
  open,
}) => {
  for (let note = 0; note < 21; note++) await share(cast.coach, cast.maya, { focusAreas: ['Calling for the ball'] });
  const { id } = await share(cast.coach, cast.maya, { type: 'match_review', title: 'Never opened' });
  const page = await open(cast.parent, '/player');
  await control(page, 'new-note').waitFor();
  // Opening any note loads that screen's code, as the service worker would have.
  await shown(page, 'You kept going.').first().click();
  await control(page, 'question-for-child').waitFor();
  await control(page, 'back').click();

  await page.context().setOffline(true);
  await expect(control(page, 'last-updated')).toContainText(/Last updated \d\d:\d\d/);
  await expect(control(page, 'targets-working')).toContainText('Calling for the ball');
  await control(page, 'season-report').click();
  await expect(control(page, 'toast')).toHaveText("You're offline");
  await control(page, 'feedback-filter-match-review').click();
  await shown(page, 'Never opened').click();
  await expect(control(page, 'feedback-note')).toContainText('Never opened');
  await control(page, 'back').click();
  await expect(control(page, `feedback-${id}`)).not.toContainText('New');

  await page.context().setOffline(false);
  await expect.poll(async () => (await cast.parent.get(`/feedback/${id}/story`)).body.unread).toBe(false);
});

test('no draft reaches the cache of a guardian who coaches another squad', async ({ club, cast, open }) => {
  await club.ctx.db.insertInto('guardianships').values({ childId: cast.maya.id, userId: cast.otherCoach.id }).execute();
  const draft = await share(cast.coach, cast.maya, {
    visibility: 'draft',
    title: 'Unshared',
    focusAreas: ['Unshared'],
  });
  await share(cast.coach, cast.maya, { title: 'For the family' });
  const page = await open(cast.otherCoach, `/feedback/${draft.id}`);
  await expect(shown(page, 'That feedback could not be found.')).toBeVisible();
  await page.goto('/player');
  await control(page, `pick-${cast.maya.id}`).click();
  await control(page, 'new-note').click();
  await control(page, 'feedback-note').waitFor();
  await expect.poll(() => stored(page)).toContain('For the family');
  expect(await stored(page)).not.toMatch(new RegExp(`Unshared|${draft.id}`));
});
