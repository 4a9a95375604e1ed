import { expect, test } from './support';

const control = (page, testId) => page.getByTestId(testId).filter({ visible: true });

test('a coach adds phrases, shares despite warnings, and the family gets a thing to try', async ({ cast, open }) => {
  const { items } = (await cast.coach.get('/players')).body;
  const teammate = items.find(({ id }) => id !== cast.maya.id).firstName;
  const coach = await open(cast.coach, `/feedback/edit?childId=${cast.maya.id}`);
  await control(coach, 'field-title').fill('Looking up');
  await control(coach, 'field-body').fill(`You passed to ${teammate}. You are our best player.`);
  await control(coach, 'phrase-foundation-tech-s2').click();
  await expect(control(coach, 'field-strengths-0')).toHaveValue('Used both feet to pass');
  await control(coach, 'phrase-foundation-tech-f1').click();
  await control(coach, 'field-focus-areas-0').fill('First touch into space, on your left');
  await control(coach, 'share-note').click();
  await expect(coach.getByText('“best player” may compare or label Maya')).toBeVisible();
  await expect(coach.getByText(`It names a teammate (${teammate})`)).toBeVisible();
  await control(coach, 'confirm-yes').click();
  await expect(control(coach, 'toast')).toContainText('Shared with');

  expect((await cast.parent.get('/feedback')).body.items[0].pointGuides[1]).toMatchObject({
    text: 'First touch into space, on your left',
    tryAtHome: expect.stringContaining('Pass against a wall'),
  });
});

test('a coach saves their own phrase and an admin edits the club’s, and the next note offers both', async ({
  cast,
  open,
}) => {
  const admin = await open(cast.admin, '/player');
  await control(admin, 'open-phrases').click();
  await control(admin, 'phrase-row-foundation-tech-s1').click();
  await control(admin, 'field-text').fill('Played the club way');
  await control(admin, 'save-phrase').click();
  await control(admin, 'phrase-row-foundation-tech-s2').click();
  await control(admin, 'remove-phrase').click();
  await control(admin, 'confirm-yes').click();
  await expect(control(admin, 'phrase-row-foundation-tech-s2')).toHaveCount(0);

  const coach = await open(cast.coach, `/feedback/edit?childId=${cast.maya.id}`);
  await control(coach, 'field-focus-areas-0').fill('Throw-ins with both feet down');
  await control(coach, 'field-focus-areas-0-save').click();
  await control(coach, 'save-phrase').click();
  await expect(coach.getByText('Thing to try at home is required.')).toBeVisible();
  await control(coach, 'field-try-at-home').fill('Throw at a wall.');
  await control(coach, 'save-phrase').click();
  await expect(coach.getByText('Try at home: Throw at a wall.')).toBeVisible();

  await coach.goto(`/feedback/edit?childId=${cast.zoe.id}`);
  await expect(control(coach, 'focus-phrases')).toContainText(/^My phrases.*Throw-ins with both feet down/);
  await expect(control(coach, 'strength-phrases')).toContainText('Played the club way');
  await expect(control(coach, 'strength-phrases')).not.toContainText('Used both feet to pass');
});

test('a phrase that the offline copy lacks is offered as soon as the app opens again', async ({ cast, open }) => {
  const editor = `/feedback/edit?childId=${cast.maya.id}`;
  const coach = await open(cast.coach, editor);
  const savedQueries = () => coach.evaluate(() => sessionStorage.getItem('REACT_QUERY_OFFLINE_CACHE'));
  await expect.poll(savedQueries).toContain('Used both feet to pass');
  await coach.goto('/api/health');
  const phrase = { stage: 'foundation', kind: 'strengths', corner: 'social', text: 'Fetched the cones' };
  expect((await cast.coach.post('/phrases', phrase)).status).toBe(201);
  await coach.route('**/api/pushes*', (route) => route.abort());

  await coach.goto(editor);
  await expect(control(coach, 'strength-phrases')).toContainText('Fetched the cones');
});
