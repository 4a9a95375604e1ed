import { readFile } from 'node:fs/promises';
import { DESKTOP, expect, shown, test } from './support';

const control = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const picture = (page, name) =>
  page.screenshot({ path: test.info().outputPath(`${name}.png`), animations: 'disabled' });

test('a parent accepts the rules and asks to be deleted, and an admin exports and erases the family', async ({
  cast,
  open,
}) => {
  const admin = await open(cast.admin, '/settings/rules', { viewport: DESKTOP });
  await control(admin, 'edit-rules').click();
  await control(admin, 'field-welfare-contact').fill('Helen Whitaker, 07700 900123');
  await picture(admin, 'editor');
  await control(admin, 'save').click();
  await control(admin, 'accept-rules').click();
  await expect(control(admin, 'rules-accepted')).toBeVisible();

  const parent = await open(cast.parent);
  await parent.evaluate(() => sessionStorage.removeItem('first-run'));
  await parent.goto('/welcome');
  await expect(control(parent, 'welfare-contact')).toContainText('07700 900123');
  await expect(shown(parent, 'you accept the club rules')).toBeVisible();
  await picture(parent, 'first-run');
  await control(parent, 'not-now').click();
  await control(parent, 'open-settings').click();
  await control(parent, 'request-deletion').click();
  await button(parent, 'Send request').click();
  await control(parent, 'withdraw-deletion').scrollIntoViewIfNeeded();
  await picture(parent, 'requested');

  await admin.goto('/people');
  await control(admin, 'deletion-request').click();
  await expect(shown(admin, 'Accepted the club rules on')).toBeVisible();
  const download = admin.waitForEvent('download');
  await control(admin, 'export-family').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Maya O.');
  await control(admin, 'erase-family').click();
  await expect(shown(admin, 'RSVPs and bookings: Maya O.')).toBeVisible();
  await picture(admin, 'erase');
  await button(admin, 'Erase for good').click();
  await expect(control(admin, 'account-row')).toHaveCount(5);
  await expect(control(admin, 'deletion-request')).toHaveCount(0);
  await expect(control(parent, 'field-email')).toBeVisible();
});

test('an admin erases a child who has no guardian, after being asked', async ({ cast: { admin, maya }, open }) => {
  const page = await open(admin, `/people/child?id=${maya.id}`);
  await expect(control(page, 'archive-child')).toBeVisible();
  await expect(control(page, 'erase-child')).toHaveCount(0);

  await admin.patch(`/children/${maya.id}`, { guardianIds: [] });
  await page.reload();
  await control(page, 'erase-child').click();
  await expect(shown(page, 'This cannot be undone.')).toBeVisible();
  await picture(page, 'erase-child-question');
  await control(page, 'confirm-no').click();
  await picture(page, 'erase-child');
  expect((await admin.get(`/children/${maya.id}`)).status).toBe(200);

  await control(page, 'erase-child').click();
  await control(page, 'confirm-yes').click();
  await expect(page).toHaveURL(/\/people$/);
  expect((await admin.get(`/children/${maya.id}`)).status).toBe(404);
});
