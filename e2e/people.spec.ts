import { expect, shown, test } from './support';

const control = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });

async function fillIn(page, fields) {
  for (const [name, value] of Object.entries(fields)) await control(page, `field-${name}`).fill(value);
}

test('acceptance 1: an admin sets up a squad, a parent and a child, and the parent sees the child in Player', async ({
  club,
  open,
}) => {
  const admin = await open(await club.addUser('admin'));
  await control(admin, 'open-settings').click();
  await control(admin, 'settings-people').click();

  await control(admin, 'people-section-squads').click();
  await expect(shown(admin, 'No squads yet.')).toBeVisible();
  await button(admin, 'Add squad').click();
  await fillIn(admin, { name: 'U10', 'age-group': 'U10' });
  await control(admin, 'save').click();
  await expect(control(admin, 'squad-row')).toContainText('U10');

  await control(admin, 'people-section-adults').click();
  await button(admin, 'Invite').click();
  await fillIn(admin, { email: 'Pat@Example.org', 'display-name': 'Pat Turner' });
  await control(admin, 'save').click();
  await expect(control(admin, 'account-row').filter({ hasText: 'pat@example.org' })).toContainText('Invited');

  await control(admin, 'people-section-children').click();
  await button(admin, 'Add child').click();
  await fillIn(admin, { 'first-name': 'Sam', 'last-initial': 't', 'birth-year': '2017', 'guardian-ids': 'pat' });
  await admin.getByRole('radio', { name: 'U10' }).click();
  await button(admin, /^Add Pat Turner/).click();
  await control(admin, 'save').click();
  await expect(control(admin, 'child-row')).toContainText('U10 · Pat Turner');

  const parent = await open(null);
  await fillIn(parent, { email: 'pat@example.org' });
  await control(parent, 'send-code').click();
  const emailedCode = () => club.emails.map((email) => /\b\d{6}\b/.exec(email.text)?.[0]).find(Boolean);
  await expect.poll(emailedCode).toBeTruthy();
  await fillIn(parent, { code: emailedCode() });
  await control(parent, 'sign-in').click();
  await control(parent, 'not-now').click();
  await control(parent, 'tab-player').click();
  await expect(shown(parent, 'Sam T.').first()).toBeVisible();
  await expect(shown(parent, 'U10').first()).toBeVisible();
});

test('saving a child or a squad does not bring back someone who was unlinked while it was open', async ({
  club,
  cast,
  open,
}) => {
  const { admin, parent, squadParent, otherParent, coach, u10, u14 } = cast;
  const sam = await club.addChild('Sam', u10, [parent, squadParent]);
  const url = `/children/${sam.id}`;
  const page = await open(admin, `/people/child?id=${sam.id}`);
  await fillIn(page, { 'first-name': 'Samuel', 'guardian-ids': 'rob' });
  await button(page, /^Add Rob Stirling/).click();
  await admin.patch(url, { guardianIds: [parent.id], squadId: u14.id });
  await control(page, 'save').click();
  await expect(control(page, 'field-first-name')).toHaveCount(0);
  const { body } = await admin.get(url);
  expect(body).toMatchObject({ firstName: 'Samuel', squadId: u14.id, guardianIds: [parent.id, otherParent.id] });

  await page.goto(`/people/squad?id=${u10.id}`);
  await expect(control(page, 'field-coach-ids-open')).toContainText(coach.displayName);
  await fillIn(page, { name: 'U10 Lions' });
  await admin.patch(`/squads/${u10.id}`, { coachIds: [] });
  await control(page, 'save').click();
  await expect(control(page, 'field-name')).toHaveCount(0);
  expect((await admin.get(`/squads/${u10.id}`)).body).toMatchObject({ name: 'U10 Lions', coachIds: [] });
});

test('a connected parent who is suspended is signed out, and the suspension can be lifted', async ({ cast, open }) => {
  const parent = await open(cast.parent, '/settings');
  await expect(control(parent, 'linked-child')).toContainText('Maya O.');
  const admin = await open(cast.admin, '/people');
  await control(admin, 'people-search').fill('amara');
  await expect(control(admin, 'account-row')).toHaveCount(1);
  await control(admin, 'account-row').click();
  await control(admin, 'suspend').click();
  await control(admin, 'confirm-yes').click();
  await expect(control(admin, 'suspended-notice')).toBeVisible();
  await expect(parent).toHaveURL(/sign-in/);
  await expect(shown(parent, 'Maya')).toHaveCount(0);

  await control(admin, 'lift-suspension').click();
  await control(admin, 'confirm-yes').click();
  await expect(shown(admin, /^Active$/)).toBeVisible();
});

test('ruling 5: the only admin is told why they cannot step down', async ({ cast, open }) => {
  const admin = await open(cast.admin, `/people/adult?id=${cast.admin.id}`);
  await control(admin, 'account-role-coach').click();
  await control(admin, 'confirm-yes').click();
  await expect(control(admin, 'toast')).toContainText('only active admin');
  await expect(control(admin, 'account-role-admin')).toBeChecked();
});

test('ruling 6: a change of guardian or role reaches screens that are open', async ({ cast, open }) => {
  const parent = await open(cast.parent, '/settings');
  await expect(control(parent, 'linked-child')).toContainText('Maya O.');
  const admin = await open(cast.admin, `/people/child?id=${cast.maya.id}`);
  await button(admin, 'Remove Amara Okafor').click();
  await control(admin, 'save').click();
  await expect(shown(parent, 'No child is linked to you yet')).toBeVisible();

  await expect(control(parent, 'settings-people')).toHaveCount(0);
  await cast.admin.patch(`/users/${cast.parent.id}`, { role: 'admin' });
  await expect(control(parent, 'settings-people')).toBeVisible();
});

test('a refusal lands beside its field and keeps what was typed', async ({ cast, open }) => {
  const admin = await open(cast.admin, '/people/invite');
  await fillIn(admin, { email: cast.parent.email, 'display-name': 'Again' });
  await control(admin, 'save').click();
  await expect(shown(admin, 'Email already belongs to someone in the club.')).toBeVisible();
  await expect(control(admin, 'field-display-name')).toHaveValue('Again');

  const other = await open(cast.admin, '/people/child');
  await fillIn(other, { 'first-name': 'Sam', 'last-initial': 'Turner' });
  await control(other, 'save').click();
  for (const message of ['Last initial must be one letter', 'Birth year is required', 'Squad is required']) {
    await expect(shown(other, message)).toBeVisible();
  }
});

test('an admin gives a squad a coach, deletes it, and changes the club’s name and zone', async ({
  club,
  cast,
  open,
}) => {
  await club.addSquad('U8');
  const admin = await open(cast.admin, '/people');
  await control(admin, 'people-section-squads').click();
  const u8 = control(admin, 'squad-row').filter({ hasText: 'U8' });
  await u8.click();
  await button(admin, /^Add Priya Nair/).click();
  await control(admin, 'save').click();
  await expect(u8).toContainText('Priya Nair');
  await u8.click();
  await control(admin, 'delete-squad').click();
  await control(admin, 'confirm-yes').click();
  await expect(control(admin, 'squad-row')).toHaveCount(2);

  await control(admin, 'people-tools').click();
  await control(admin, 'open-club').click();
  await fillIn(admin, { name: 'Harbour FC' });
  await control(admin, 'field-time-zone').fill('new york');
  await admin.getByRole('radio', { name: 'America/New York' }).click();
  await control(admin, 'save').click();
  await expect(admin).toHaveURL(/tools$/);
  await admin.goto('/settings');
  await expect(shown(admin, 'Harbour FC')).toBeVisible();
  expect((await cast.parent.get('/club')).body.zone.name).toBe('America/New_York');
});

test('Settings saves each change, undoes one made offline, and signs out', async ({ cast, open }) => {
  const page = await open(cast.parent, '/settings');
  const saved = async () => (await cast.parent.get('/users/me')).body;
  await expect(control(page, 'default-lead-120')).toBeChecked();
  await control(page, 'default-lead-0').click();
  await control(page, 'notify-feed').click();
  await control(page, 'reminders-enabled').click();
  await control(page, 'rename').click();
  await fillIn(page, { 'display-name': 'Amara Eze' });
  await control(page, 'rename-save').click();
  await expect.poll(saved).toMatchObject({
    displayName: 'Amara Eze',
    reminderLeadMin: 0,
    remindersEnabled: false,
    notifyPrefs: { feed: false, events: true, feedback: true, messages: true },
  });
  await expect(control(page, 'rename-save')).toHaveCount(0);

  await page.context().setOffline(true);
  await control(page, 'notify-messages').click();
  await expect(control(page, 'toast')).toHaveText("You're offline");
  await expect(control(page, 'notify-messages')).toBeChecked();
  await page.context().setOffline(false);

  await control(page, 'sign-out').click();
  await control(page, 'confirm-yes').click();
  await expect(page).toHaveURL(/sign-in/);
});

test('People is for admins only', async ({ cast, open }) => {
  const coach = await open(cast.coach, '/people');
  await expect(shown(coach, 'There is nothing here')).toBeVisible();
});

test('an admin writes to a guardian from their page, which staff with no child lack', async ({ cast, open }) => {
  const page = await open(cast.admin, `/people/adult?id=${cast.coach.id}`);
  await expect(control(page, 'account-audit')).toBeVisible();
  await expect(control(page, 'account-message')).toHaveCount(0);
  await page.goto(`/people/adult?id=${cast.parent.id}`);
  await control(page, 'account-message').click();
  await expect(page).toHaveURL(/conversations\/[0-9a-f-]{36}$/);
  await expect(page.getByRole('heading', { level: 1, name: cast.parent.displayName })).toBeVisible();
});
