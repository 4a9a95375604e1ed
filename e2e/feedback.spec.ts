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
  await expect(control(parent, 'feedback-note')).toContainText('You went left twice');
  await expect(control(parent, 'edit-feedback')).toHaveCount(0);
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
  await control(page, 'share-note').click();
  await control(page, 'confirm-yes').click();
  await expect(control(page, 'toast')).toHaveText("You're offline");
  await expect(control(page, 'draft-status')).toContainText('On this device until you have signal');

  await page.goBack();
  await shown(page, 'Continue your unsaved note').click();
  await expect(control(page, 'field-body')).toHaveValue('Typed with no signal.');
  await page.context().setOffline(false);
  await expect(control(page, 'draft-status')).toContainText('Draft saved');
  await page.reload();
  await expect(control(page, 'field-body')).toHaveValue('Typed with no signal.');
  await control(page, 'share-note').click();
  await control(page, 'confirm-yes').click();
  await expect(control(page, 'toast')).toContainText('Shared with');
  expect((await cast.parent.get('/feedback')).body.items).toMatchObject([{ title: 'At the pitch side' }]);
});

test('the editor names what is wrong, offers three strengths, and discards after asking', async ({ cast, open }) => {
  const page = await open(cast.coach, `/feedback/edit?childId=${cast.maya.id}`);
  for (const [index, text] of ['Kept going', 'x'.repeat(81), 'Looked up'].entries()) {
    if (index > 0) await control(page, 'field-strengths-more').click();
    await control(page, `field-strengths-${index}`).fill(text);
  }
  await expect(control(page, 'field-strengths-more')).toHaveCount(0);
  await control(page, 'save').click();
  // Once beside its field, which may be out of sight, and the first of them again above the buttons.
  await expect(control(page, 'form-refusal')).toContainText('Title is required.');
  await expect(shown(page, 'Title is required.')).toHaveCount(2);
  await expect(shown(page, 'A strength must be at most 80 characters.')).toBeVisible();
  await control(page, 'discard-draft').click();
  await control(page, 'confirm-yes').click();
  await expect.poll(() => page.evaluate(() => sessionStorage.getItem('feedback-drafts'))).toBeNull();
});

test('discarding a saved draft leads back to the player, past the draft’s own page', async ({ cast, open }) => {
  const { id } = (await cast.coach.post('/feedback', { childId: cast.maya.id, ...NOTE, visibility: 'draft' })).body;
  const page = await open(cast.coach, '/player');
  await control(page, `player-${cast.maya.id}`).click();
  await control(page, `feedback-${id}`).click();
  await control(page, 'edit-feedback').click();
  await control(page, 'discard-draft').click();
  await control(page, 'confirm-yes').click();
  await expect(page).toHaveURL(`/players/${cast.maya.id}`);
  await expect(control(page, `feedback-${id}`)).toHaveCount(0);
  await control(page, 'back').click();
  await expect(page).toHaveURL('/player');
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
  await expect(control(coach, 'share-note')).toHaveCount(0);
  await control(coach, 'save').click();
  await expect(control(parent, 'feedback-note')).toContainText(/Edited.*drag-back/);
  await expect(control(parent, 'earlier-versions')).toHaveCount(0);

  const admin = await open(cast.admin, `/feedback/${id}`);
  await expect(control(admin, 'earlier-versions')).toContainText(NOTE.body);
  await control(admin, 'delete-feedback').click();
  await control(admin, 'confirm-yes').click();
  await expect(shown(parent, 'That feedback could not be found.')).toBeVisible();
});

test('when two devices change one draft the coach chooses, either way', async ({ cast, open }) => {
  const { id } = (await cast.coach.post('/feedback', { childId: cast.maya.id, ...NOTE, visibility: 'draft' })).body;
  const phone = await open(cast.coach, `/feedback/edit?id=${id}`);
  for (const [choice, kept] of [
    ['keep-theirs', 'From the laptop, keep-theirs'],
    ['keep-mine', 'From the phone, keep-mine'],
  ]) {
    await control(phone, 'field-body').waitFor();
    await phone.context().setOffline(true);
    await control(phone, 'field-body').fill(`From the phone, ${choice}`);
    await cast.coach.patch(`/feedback/${id}`, { body: `From the laptop, ${choice}` });
    await phone.context().setOffline(false);
    await expect(control(phone, 'rival-choice')).toContainText(/From the phone.*From the laptop/);
    await control(phone, choice).click();
    await expect(control(phone, 'field-body')).toHaveValue(kept);
    await expect(control(phone, 'draft-status')).toContainText('Draft saved');
    expect((await cast.coach.get('/feedback')).body.items).toMatchObject([{ body: kept }]);
  }
});

test('what the first release kept on the device opens whole and is saved', async ({ cast, open }) => {
  const { id } = (await cast.coach.post('/feedback', { childId: cast.zoe.id, ...NOTE, visibility: 'draft' })).body;
  const values = { ...NOTE, eventId: null, strengths: ['', 'Kept going', ''], focusAreas: ['', '', ''] };
  const kept = {
    [cast.maya.id]: { childId: cast.maya.id, values: { ...values, title: '' } },
    [id]: { childId: cast.zoe.id, values: { ...values, body: 'Typed before the upgrade.' } },
  };
  const page = await open(cast.coach, '/api/health');
  await page.evaluate((json) => sessionStorage.setItem('feedback-drafts', json), JSON.stringify(kept));
  await page.goto(`/feedback/edit?childId=${cast.maya.id}`);
  await expect(control(page, 'field-body')).toHaveValue(NOTE.body);
  await expect(control(page, 'field-strengths-0')).toHaveValue('Kept going');
  await expect
    .poll(async () => (await cast.coach.get(`/feedback/${id}`)).body)
    .toMatchObject({ body: 'Typed before the upgrade.', visibility: 'draft' });
});

test('a coach chooses another stage for a child, and the prompts and phrases follow', async ({ cast, open }) => {
  const page = await open(cast.coach, `/players/${cast.maya.id}`);
  await control(page, 'change-stage').click();
  await control(page, 'stage-early').click();
  await expect(control(page, 'change-stage')).toContainText('Up to U8');
  await control(page, 'write-feedback').click();
  await expect(control(page, 'stage-prompts')).toContainText('the best bit');
  await expect(control(page, 'strength-phrases')).toContainText('Had a go at scoring');
});

test('an admin sees coverage by squad, youngest first, and then who has waited longest', async ({
  club,
  cast,
  open,
}) => {
  await club.addSquad('U8');
  await cast.coach.post('/feedback', { childId: cast.maya.id, ...NOTE });
  const page = await open(cast.admin, '/player');
  await expect(control(page, `coverage-${cast.u10.id}`)).toContainText(/1 of 2 had a note.*1 with no note yet.*0 of 1/);
  await expect(page.getByTestId(/^coverage-/)).toContainText(['U8', 'U10', 'U14']);
  await control(page, `coverage-${cast.u10.id}`).click();
  await expect(control(page, 'squad-players').getByRole('button')).toHaveText([
    /Zoë O.No feedback yet/,
    /Maya O.Not read yetLast note today/,
  ]);
});

test('a correction undoes a target marked Achieved by mistake, and warns as sharing does', async ({ cast, open }) => {
  const note = { childId: cast.maya.id, ...NOTE };
  const openTargets = async () =>
    (await cast.coach.get(`/squads/${cast.u10.id}/sheet`)).body.players.flatMap((player) => player.openTargets);
  await cast.coach.post('/feedback', { ...note, focusAreas: ['Throw-ins'] });
  const targetReviews = [{ targetId: (await openTargets())[0].id, outcome: 'achieved' }];
  const { id } = (await cast.coach.post('/feedback', { ...note, targetReviews })).body;
  const page = await open(cast.coach, `/feedback/edit?id=${id}`);
  await expect(control(page, 'target-0-achieved')).toBeChecked();
  await control(page, 'target-0-working').click();
  await control(page, 'field-body').fill('A bit lazy today.');
  await control(page, 'save').click();
  await expect(shown(page, '“lazy” may compare or label Maya')).toBeVisible();
  await control(page, 'confirm-yes').click();
  await expect.poll(openTargets).toMatchObject([{ text: 'Throw-ins' }]);
});

test('a linked event names a note that has no title of its own, which can then be saved', async ({
  club,
  cast,
  open,
}) => {
  const times = { startAt: club.inHours(1), endAt: club.inHours(2) };
  const match = { ...times, kind: 'match', title: 'Cup tie', venueName: 'Mill Lane', squadIds: [cast.u10.id] };
  const { id } = (await cast.coach.post('/events', match)).body;
  const page = await open(cast.coach, `/feedback/edit?childId=${cast.maya.id}`);
  await control(page, 'field-title').fill('My own');
  await control(page, `field-event-id-${id}`).click();
  await expect(control(page, 'field-title')).toHaveValue('My own');
  await control(page, 'field-event-id-null').click();
  await control(page, 'field-title').fill('');
  await control(page, 'field-body').fill('You kept going.');
  await expect(control(page, 'draft-status')).toContainText('On this device until it has a title');
  await control(page, `field-event-id-${id}`).click();
  await expect(control(page, 'field-title')).toHaveValue('Cup tie');
  await expect(control(page, 'draft-status')).toContainText('Draft saved');
});

test('with no signal a coach can write to a player whose page they have never opened', async ({ cast, open }) => {
  const page = await open(cast.coach, '/player', { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await control(page, `player-${cast.maya.id}`).waitFor();
  await page.context().setOffline(true);
  await startNote(page, cast.maya);
  await control(page, 'field-body').fill('Typed with no signal.');
  await expect(control(page, 'draft-status')).toContainText('On this device');
});

test('a browser asks before closing a tab that holds the only copy of a note', async ({ cast, open }) => {
  const page = await open(cast.coach, `/feedback/edit?childId=${cast.maya.id}`);
  const asks = () => page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));
  await control(page, 'field-body').fill('You kept going.');
  await expect.poll(asks).toBe(true);
  await control(page, 'field-title').fill('Saturday');
  await expect(control(page, 'draft-status')).toContainText('Draft saved');
  await expect.poll(asks).toBe(false);
});

test('a draft names its own stage after the child’s has moved, and can be brought up to it', async ({
  club,
  cast,
  open,
}) => {
  const { id } = (await cast.coach.post('/feedback', { childId: cast.maya.id, ...NOTE, visibility: 'draft' })).body;
  await club.ctx.db.updateTable('squads').set({ ageGroup: 'U12' }).execute();
  const page = await open(cast.coach, `/feedback/edit?id=${id}`);
  await expect(control(page, 'change-stage')).toContainText('U9–U11');
  await control(page, 'change-stage').click();
  await control(page, 'stage-youth').click();
  await expect(control(page, 'stage-prompts')).toContainText('U12–U16');
});
