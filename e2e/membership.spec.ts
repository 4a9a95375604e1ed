import { expect, shown, test } from './support';

const control = (page, testId) => page.getByTestId(testId).filter({ visible: true });

test('an admin finds an open invitation, corrects it, resends it and withdraws it', async ({ cast, open }, info) => {
  await cast.admin.post('/users', { email: 'pat@exmaple.org', role: 'parent', displayName: 'Pat Turner' });
  const page = await open(cast.admin, '/people');
  await control(page, 'people-filter').click();
  await control(page, 'filter-status-suspended').click();
  await expect(shown(page, 'Nobody fits these filters.')).toBeVisible();
  await control(page, 'filter-status-never-signed-in').click();
  const pat = control(page, 'account-row').filter({ hasText: 'Pat Turner' });
  await expect(pat).toContainText('Never signed in');
  await page.screenshot({ path: info.outputPath('filters.png') });

  await pat.click();
  await control(page, 'correct-email').click();
  await control(page, 'field-email').fill('pat@example.org');
  await control(page, 'email-save').click();
  await control(page, 'resend-invitation').click();
  await expect(shown(page, 'Invitation sent to pat@example.org')).toBeVisible();
  await page.screenshot({ path: info.outputPath('account.png') });
  await control(page, 'withdraw-invitation').click();
  await control(page, 'confirm-yes').click();
  await expect(control(page, 'people-filter')).toBeVisible();
  await expect(pat).toHaveCount(0);
});

test('an admin moves a squad, archives and restores a child, and reads it in the log', async ({ cast, open }, info) => {
  const page = await open(cast.admin, '/people');
  await control(page, 'people-section-children').click();
  await control(page, 'people-tools').click();
  await control(page, 'open-move').click();
  await expect(control(page, 'move-child')).toHaveCount(2);
  await control(page, 'move-all').click();
  await control(page, `move-to-${cast.u14.id}`).click();
  await page.screenshot({ path: info.outputPath('move.png') });
  await control(page, 'move').click();
  await control(page, 'confirm-yes').click();
  await expect(shown(page, 'This squad has no children.')).toBeVisible();
  await control(page, 'back').click();
  await control(page, 'back').click();

  await control(page, 'child-row').filter({ hasText: 'U14 · Amara' }).click();
  await control(page, 'archive-child').click();
  await page.screenshot({ path: info.outputPath('archive.png') });
  await control(page, 'archive-confirm').click();
  await expect(shown(page, 'Archived, and 1 parent suspended')).toBeVisible();
  await control(page, 'back').click();
  await control(page, 'people-filter').click();
  await control(page, 'filter-archived-true').click();
  await expect(control(page, 'child-row')).toHaveCount(1);
  await control(page, 'child-row').click();
  await control(page, 'restore-child').click();
  await control(page, 'confirm-yes').click();
  await expect(control(page, 'archive-child')).toBeVisible();

  await page.goto('/people/audit');
  await control(page, 'audit-kind-membership').click();
  await expect(control(page, 'audit-entry').first()).toContainText('Child restored');
  await expect(shown(page, 'Maya O. · U10 to U14')).toBeVisible();
  await page.screenshot({ path: info.outputPath('audit.png') });
});
