import { TOTP } from 'otpauth';
import { setupLinkIfEmpty } from '../backend/src/auth/setup';
import { share } from '../backend/test/support/story';
import { DESKTOP, expect, shown, test } from './support';

const control = (page, testId) => page.getByTestId(testId).filter({ visible: true });

async function press(page, ...testIds) {
  for (const testId of testIds) await control(page, testId).click();
}

async function fillIn(page, fields) {
  for (const [name, value] of Object.entries(fields)) await control(page, `field-${name}`).fill(value);
}

async function chooseRoster(page) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'roster-choose');
  await (await chooser).setFiles('backend/test/fixtures/rosters/clean.csv');
}

test('a welfare officer is led from the setup link to an invited club', async ({ club, open }) => {
  const { pathname, hash } = new URL(await setupLinkIfEmpty(club.ctx));
  const page = await open(null, pathname + hash);
  await fillIn(page, { 'club-name': 'Harbour FC', 'display-name': 'Pat Lane', email: 'pat@example.org' });
  await press(page, 'create-club', 'not-now');
  const steps = control(page, 'first-steps');
  await expect(steps).toContainText('0 of 5 done');

  await press(page, 'first-step-1');
  await fillIn(page, { 'welfare-contact': 'Pat Lane, 07700 900123' });
  await press(page, 'save', 'first-step-2', 'set-up-two-step');
  const secret = (await control(page, 'two-step-key').innerText()).replaceAll(' ', '');
  await fillIn(page, { code: new TOTP({ secret }).generate() });
  await press(page, 'turn-on-two-step', 'codes-kept', 'back', 'first-step-3');

  await chooseRoster(page);
  await press(page, 'roster-import');
  await expect(control(page, 'roster-outcome')).toContainText('5 new children');
  await expect(control(page, 'mail-warning')).toContainText('invitations will not arrive');
  await press(page, 'back');
  await expect(steps).toContainText('3 of 5 done');

  await press(page, 'first-step-4');
  await control(page, 'squad-row').first().click();
  await press(page, 'field-coach-ids-invite');
  await fillIn(page, { email: 'dan@example.org', 'display-name': 'Dan Mercer' });
  await press(page, 'invite-save');
  await expect(control(page, 'field-coach-ids-open')).toContainText('Dan Mercer');
  await press(page, 'save');
  for (const index of [1, 2]) {
    await control(page, 'squad-row').nth(index).click();
    await page.getByRole('button', { name: 'Add Dan Mercer' }).click();
    await press(page, 'save');
  }

  await press(page, 'people-section-adults');
  const ria = control(page, 'account-row').filter({ hasText: 'Ria Brandt' });
  await expect(ria).toContainText('Not invited yet');
  await press(page, 'invitations-waiting', 'roster-invite', 'confirm-yes', 'back');
  await expect(ria).toContainText(/Invited.*Never signed in/);
  await press(page, 'people-tools', 'open-reach');
  await expect(control(page, 'club-reach')).toContainText('0 of 4 families');
  await press(page, 'back', 'back', 'back', 'add-post', 'back');
  await expect(steps).toHaveCount(0);
});

test('a welfare officer clears the queue, then removes a leaver and erases their family', async ({
  club,
  demo,
  open,
}) => {
  const note = await share(await club.signIn(demo.adults.coach), { id: demo.children.maya });
  const parent = await club.signIn(demo.adults.parent);
  await parent.post(`/feedback/${note.id}/answers`, { text: 'He said it is our little secret' });
  const page = await open(demo.adults.admin, '/moderation', { viewport: DESKTOP });

  await press(page, 'approve-image');
  const answer = control(page, 'report-card').filter({ hasText: 'our little secret' });
  await answer.getByTestId('report-author').click();
  await expect(shown(page, 'parent@demo.example')).toBeVisible();
  await press(page, 'back');
  await answer.getByTestId('report-dismiss').click();
  await press(page, 'confirm-yes');
  await expect(answer).toHaveCount(0);
  await press(page, 'report-thread', 'back', 'report-remove', 'confirm-yes');
  await expect(control(page, 'toast')).toContainText('now under Actioned');

  await press(page, 'rail-people', 'people-section-children');
  await control(page, 'child-row').filter({ hasText: 'Arlo' }).click();
  await press(page, 'archive-child', 'archive-confirm');
  await expect(control(page, 'restore-child')).toBeInViewport();
  await press(page, 'field-guardian-ids-open');
  await expect(control(page, 'suspended-notice')).toBeVisible();
  await press(page, 'erase-family', 'confirm-yes');
  await expect(page).toHaveURL(/people$/);

  await press(page, 'people-tools', 'open-audit');
  const log = control(page, 'audit-list');
  for (const act of ['Family’s data erased', 'Child archived', 'Conversation read by an admin', 'Image approved']) {
    await expect(log).toContainText(act);
  }
  await expect(log).not.toContainText('Tess Fielding');
});

test('an empty club’s tools say what to do first', async ({ club, open }) => {
  const page = await open(await club.addUser('admin'), '/people/tools');
  await press(page, 'open-reach');
  await expect(shown(page, 'No families yet.')).toBeVisible();
  await press(page, 'back', 'open-move', 'add-squad-first');
  await expect(control(page, 'field-age-group')).toBeVisible();
});

test('offline, an account says once how old it is', async ({ cast, open }) => {
  const page = await open(cast.admin, `/people/adult?id=${cast.parent.id}`);
  await control(page, 'export-family').waitFor();
  await control(page, 'end-sign-ins').waitFor();
  await page.context().setOffline(true);
  await expect(control(page, 'last-updated')).toHaveCount(1);
});
