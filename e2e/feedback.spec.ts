import { expect, shown, test } from './support';

const NOTE = { type: 'reflection', title: 'Brave dribbling', body: 'You tried the step-over.', visibility: 'shared' };

const control = (page, testId) => page.getByTestId(testId).filter({ visible: true });

async function startNote(page, child) {
  await control(page, `player-${child.id}`).click();
  await control(page, 'write-feedback').click();
}

test('acceptance 8: a parent sees nothing of a draft, then gets a push and reads it once it is shared', async ({
  cast,
  open,
}) => {
  const coach = await open(cast.coach, '/player');
  await startNote(coach, cast.maya);
  await control(coach, 'field-type-match-review').click();
  await expect(control(coach, 'stage-prompts')).toContainText('Pick two moments: what did Maya do');
  await control(coach, 'field-title').fill('Going left');
  await control(coach, 'field-body').fill('You went left twice.');
  await control(coach, 'field-strengths-0').fill('Tried again');
  await control(coach, 'field-focus-areas-0').fill('First touch into space');
  await control(coach, 'save').click();
  await expect(control(coach, 'feedback-list')).toContainText('Draft');
  await expect(control(coach, 'write-feedback')).toHaveAccessibleName('Write feedback');

  const parent = await open(cast.parent, '/player');
  await expect(shown(parent, 'No feedback yet')).toBeVisible();
  expect(await cast.parent.pushes()).toEqual([]);

  await shown(coach, 'Going left').click();
  await control(coach, 'share-feedback').click();
  await control(coach, 'confirm-yes').click();

  await expect(shown(parent, 'New feedback for Maya O.')).toBeVisible();
  await shown(parent, 'Going left').click();
  await expect(control(parent, 'feedback-note')).toContainText(
    /You went left twice.*Tried again.*First touch into space/,
  );
  await expect(control(parent, 'question-for-child')).toContainText('What did you try in the match');
  await expect(control(parent, 'edit-feedback')).toHaveCount(0);
});

test('a parent’s Player takes at most 2 API requests of its own, and switches child and type', async ({
  demo,
  open,
}) => {
  const page = await open(demo.adults.parent, '/api/health');
  const requests = [];
  page.on('request', (request) => requests.push(new URL(request.url()).pathname));
  await page.goto('/player');
  await expect(control(page, 'player-card')).toContainText('Emeka O.');
  await expect(shown(page, 'Mid-season review')).toBeVisible();
  await page.waitForLoadState('networkidle');
  // The session, pushes and reminders sync once per launch, whichever screen opens.
  const ofPlayer = requests.filter((path) => /^\/api\/(?!auth|users\/me|pushes|reminders|health)/.test(path));
  expect(new Set(ofPlayer)).toEqual(new Set([`/api/players/${demo.children.emeka}/feedback`]));
  expect(ofPlayer.length).toBeLessThanOrEqual(2);

  await control(page, `pick-${demo.children.maya}`).click();
  await expect(control(page, 'player-card')).toContainText(/Maya O\.U10 FoxesU10/);
  await control(page, 'feedback-filter-reflection').click();
  await expect(control(page, 'feedback-list').getByRole('button')).toHaveText([/I saw the gap first/, /step-over/]);
});

test('ruling 22: typing is kept on the device offline and through a reload, and sharing waits for a connection', async ({
  cast,
  open,
}) => {
  const page = await open(cast.coach, '/player');
  await startNote(page, cast.maya);
  await control(page, 'field-title').waitFor();
  await page.context().setOffline(true);
  await control(page, 'field-title').fill('At the pitch side');
  await control(page, 'field-body').fill('Typed with no signal.');
  await control(page, 'field-visibility-shared').click();
  await control(page, 'save').click();
  await control(page, 'confirm-yes').click();
  await expect(control(page, 'toast')).toHaveText("You're offline");
  await expect(control(page, 'kept-on-device')).toContainText('back online');

  await control(page, 'back').click();
  await page.context().setOffline(false);
  await page.reload();
  await shown(page, 'Continue your unsaved note').click();
  await expect(control(page, 'field-body')).toHaveValue('Typed with no signal.');
  await control(page, 'save').click();
  await control(page, 'confirm-yes').click();
  await expect(control(page, 'write-feedback')).toHaveAccessibleName('Write feedback');
  expect((await cast.parent.get('/feedback')).body.items).toMatchObject([{ title: 'At the pitch side' }]);
});

test('the editor names what is wrong, offers three strengths, and discards after asking', async ({ cast, open }) => {
  const page = await open(cast.coach, `/feedback/edit?childId=${cast.maya.id}`);
  for (const [index, text] of ['Kept going', 'x'.repeat(81), 'Looked up'].entries())
    await control(page, `field-strengths-${index}`).fill(text);
  await expect(control(page, 'field-strengths-3')).toHaveCount(0);
  await control(page, 'save').click();
  await expect(shown(page, 'Title is required.')).toBeVisible();
  await expect(shown(page, 'A strength must be at most 80 characters.')).toBeVisible();
  await control(page, 'discard-kept').click();
  await control(page, 'confirm-yes').click();
  await expect(control(page, 'field-strengths-0')).toHaveValue('');
  await expect(control(page, 'kept-on-device')).toHaveCount(0);
});

test('rulings 20 and 21: a correction shows Edited, and an admin reads the earlier version and deletes the note', async ({
  cast,
  open,
}) => {
  const { id } = (await cast.coach.post('/feedback', { childId: cast.maya.id, ...NOTE })).body;
  const parent = await open(cast.parent, `/feedback/${id}`);
  const coach = await open(cast.coach, `/feedback/${id}`);
  await control(coach, 'edit-feedback').click();
  await control(coach, 'field-body').fill('You tried the drag-back.');
  await expect(control(coach, 'field-visibility-draft')).toHaveCount(0);
  await control(coach, 'save').click();
  await expect(control(parent, 'feedback-note')).toContainText(/Edited.*drag-back/);
  await expect(control(parent, 'earlier-versions')).toHaveCount(0);

  const admin = await open(cast.admin, `/feedback/${id}`);
  await expect(control(admin, 'earlier-versions')).toContainText(NOTE.body);
  await control(admin, 'delete-feedback').click();
  await control(admin, 'confirm-yes').click();
  await expect(shown(parent, 'That feedback could not be found.')).toBeVisible();
});

test('a listed note that was never opened reads offline, under Last updated', async ({ cast, open }) => {
  for (const title of ['Opened before', 'Never opened'])
    await cast.coach.post('/feedback', { childId: cast.maya.id, ...NOTE, title });
  const page = await open(cast.parent, '/player');
  await shown(page, 'Opened before').click();
  await control(page, 'feedback-note').waitFor();
  await control(page, 'back').click();
  await page.context().setOffline(true);
  await shown(page, 'Never opened').click();
  await expect(control(page, 'feedback-note')).toContainText('Never opened');
  await expect(control(page, 'last-updated')).toContainText(/Last updated \d\d:\d\d/);
});
