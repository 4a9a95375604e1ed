import { expect, test } from './support';

const control = (page, testId) => page.getByTestId(testId).filter({ visible: true });

test('a coach adds phrases, shares despite warnings, and the family gets a thing to try', async ({
  cast,
  open,
}, info) => {
  const { items } = (await cast.coach.get('/players')).body;
  const teammate = items.find(({ id }) => id !== cast.maya.id).firstName;
  const coach = await open(cast.coach, `/feedback/edit?childId=${cast.maya.id}`);
  await control(coach, 'field-title').fill('Looking up');
  await control(coach, 'field-body').fill(`You passed to ${teammate}. You are our best player.`);
  await control(coach, 'strength-phrases-add-1').click();
  await expect(control(coach, 'field-strengths-0')).toHaveValue('Used both feet to pass');
  await coach.screenshot({ path: info.outputPath('editor.png') });
  await control(coach, 'focus-phrases-add-0').click();
  await control(coach, 'field-focus-areas-0').fill('First touch into space, on your left');
  await control(coach, 'field-visibility-shared').click();
  await control(coach, 'save').click();
  await expect(coach.getByText('“best player” may compare or label Maya')).toBeVisible();
  await expect(coach.getByText(`It names a teammate (${teammate})`)).toBeVisible();
  await coach.screenshot({ path: info.outputPath('warning.png'), animations: 'disabled' });
  await control(coach, 'confirm-yes').click();
  await expect(control(coach, 'toast')).toContainText('Shared with');

  const parent = await open(cast.parent, `/players/${cast.maya.id}`);
  await control(parent, 'feedback-list').getByRole('button').first().click();
  await expect(control(parent, 'feedback-note')).toContainText('on your leftTry at home: Pass against a wall');
  await parent.screenshot({ path: info.outputPath('family.png') });
});
