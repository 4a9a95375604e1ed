import { clubDay } from '@academy/contract/clubTime';
import { readClub } from '../backend/src/club/profile';
import { share, targetsOf } from '../backend/test/support/story';
import { expect, shown, test } from './support';

const NAMES = 'Ada Ben Cleo Dev Esme Finn Gia Hugo Isla Jude Kofi Lena Milo Nia Omar Pia'.split(' ');
const GROUPS = ['tech', 'phys', 'psyc', 'soci', 'goal'];

const control = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const alerts = async (user) => (await user.pushes()).filter((push) => push.alert && push.topic === 'feedback');
const notesOf = async (user) => (await user.get('/feedback')).body.items;

/** A squad with a family for each name, and a match that has just ended. */
async function afterMatch(club, names, answers = {}) {
  const coach = await club.addUser('coach');
  const squad = await club.addSquad('U10', [coach]);
  const when = { startAt: club.inHours(24), endAt: club.inHours(25) };
  const place = { venueName: 'Mill Lane', venueAddress: '1 Mill Lane' };
  const { body: match } = await coach.post('/events', {
    ...when,
    ...place,
    kind: 'match',
    title: 'Home to Ashby',
    squadIds: [squad.id],
  });
  const families = {};
  for (const name of names) {
    const parent = await club.addUser('parent');
    const child = await club.addChild(name, squad, [parent]);
    if (answers[name]) await parent.put('/rsvps', { eventId: match.id, childId: child.id, answer: answers[name] });
    families[name] = { parent, child };
  }
  await club.ctx.db
    .updateTable('events')
    .set({ startAt: club.inHours(-2), endAt: club.inHours(-1) })
    .execute();
  return { coach, squad, match, families };
}

test('a 16-player round with the network lost and a reload halfway gives each family its own note and one push', async ({
  club,
  open,
}) => {
  const { coach, match, families } = await afterMatch(club, NAMES, { Pia: 'going', Milo: 'going', Ada: 'not_going' });
  const order = ['Milo', 'Pia', ...NAMES.filter((name) => !['Milo', 'Pia', 'Ada'].includes(name)), 'Ada'];
  const sentence = (name) => `${name}, I saw you try that turn ${order.indexOf(name) + 2} times.`;
  const page = await open(coach, '/player', { serviceWorkers: 'allow', hasTouch: true });
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  const countTaps = () => document.addEventListener('touchstart', () => window['countTap'](), true);
  await page.addInitScript(countTaps);
  await page.evaluate(countTaps);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await control(page, `start-round-${match.id}`).tap();

  const picked = {};
  for (const [index, name] of order.entries()) {
    await expect(page.getByRole('heading', { name: `${name} O.` })).toBeVisible();
    await expect(control(page, 'round-progress')).toHaveText(`${index} of 16 done`);
    if (index === 6) await page.context().setOffline(true);
    const before = taps;
    const strength = control(page, `phrase-foundation-${GROUPS[index % 5]}-s${(index % 4) + 1}`);
    const focus = control(page, `phrase-foundation-${GROUPS[(index + 2) % 5]}-f${(index % 4) + 1}`);
    picked[name] = [];
    for (const phrase of [strength, focus]) {
      picked[name].push([(await phrase.getAttribute('aria-label')).slice('Add “'.length, -1)]);
      await phrase.tap();
    }
    await control(page, 'field-body').tap();
    await page.keyboard.insertText(sentence(name));
    if (index === 0) await expect(control(page, 'draft-status')).toContainText('Draft saved');
    if (index === 8) {
      await page.reload();
      await expect(control(page, 'field-body')).toHaveValue(sentence(name));
      await expect(control(page, 'draft-status')).toContainText('On this device until you have signal');
    }
    await control(page, 'round-next').tap();
    await expect.poll(() => taps - before).toBe(4);
  }

  for (const name of NAMES)
    await expect(control(page, `preview-${families[name].child.id}`)).toContainText(
      new RegExp(`${name} O.*${sentence(name)}`),
    );
  await expect(control(page, 'share-warning')).toHaveCount(0);
  await expect(control(page, 'round-offline')).toBeVisible();
  for (const { parent } of Object.values(families))
    expect([await notesOf(parent), await alerts(parent)]).toEqual([[], []]);

  // The first share reaches the server but its answer is lost, and the same request is then sent again.
  await page.context().setOffline(false);
  let request;
  await page.context().route(
    '**/api/feedback/rounds',
    async (route) => {
      request = route.request().postDataJSON();
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await control(page, 'share-round').tap();
  await expect.poll(() => taps).toBe(1 + 16 * 4 + 1);
  await expect(shown(page, '16 families have their notes')).toBeVisible();
  const again = await coach.post('/feedback/rounds', request);
  expect(again.body.items.map(({ outcome }) => outcome)).toEqual(NAMES.map(() => 'alreadyShared'));

  for (const [name, { parent, child }] of Object.entries(families)) {
    const [strengths, focusAreas] = picked[name];
    expect(await notesOf(parent)).toMatchObject([
      {
        childId: child.id,
        type: 'match_review',
        title: match.title,
        eventId: match.id,
        body: sentence(name),
        strengths,
        focusAreas,
      },
    ]);
    expect(await alerts(parent)).toHaveLength(1);
  }
  await expect.poll(() => page.evaluate(() => sessionStorage.getItem('feedback-drafts'))).toBeNull();
});

test('a squad round starts with no signal, marks targets, warns, and shares only what is ready and chosen', async ({
  club,
  open,
}) => {
  const { coach, families } = await afterMatch(club, NAMES.slice(0, 5));
  const { Ada, Ben, Cleo, Dev, Esme } = families;
  const last = { type: 'reflection', title: 'Earlier', body: 'You went left.', focusAreas: ['First touch into space'] };
  const { body: note } = await coach.post('/feedback', { ...last, childId: Ada.child.id, visibility: 'shared' });
  await Ada.parent.post(`/feedback/${note.id}/answers`, { text: 'I liked the turns' });
  const page = await open(coach, '/player', { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem('REACT_QUERY_OFFLINE_CACHE')))
    .toMatch(/(?=.*"sheet")(?=.*"phrases")/);
  await page.context().setOffline(true);
  await page.reload();
  await control(page, 'more-rounds').click();
  await control(page, 'start-round-squad').click();

  await control(page, 'field-body').fill('Ben, you kept going all morning.');
  await control(page, 'round-next').click();
  await control(page, 'field-body').fill('Cleo, you kept going all morning.');
  await control(page, 'round-next').click();
  await control(page, 'phrase-foundation-tech-s1').click();
  await control(page, 'round-next').click();
  await expect(control(page, 'round-next')).toHaveText('Skip to Ada');
  await control(page, 'round-next').click();
  await expect(control(page, 'last-words')).toContainText(/You went left.*Ada said · \w+ \d+ \w+“I liked the turns/);
  await control(page, 'target-0-achieved').click();
  await control(page, 'field-body').fill('Your touch took you past Ben Osei.');

  await page.goBack();
  await expect(control(page, `player-${Dev.child.id}`)).toContainText('Draft');
  await expect(control(page, 'start-round-squad')).toContainText('4 drafts');
  await control(page, 'start-round-squad').click();
  await expect(page.getByRole('heading', { name: 'Dev O.' })).toBeVisible();
  await control(page, 'round-review').click();
  await expect(control(page, `preview-${Cleo.child.id}`)).toContainText('the same as the note to Ben');
  await expect(control(page, `preview-${Dev.child.id}`)).toContainText('Add a sentence');
  await expect(control(page, `preview-${Ada.child.id}`)).toContainText(
    /Achieved: First touch.*names a teammate \(Ben\)/,
  );
  await control(page, `include-${Cleo.child.id}`).click();
  await page.context().setOffline(false);
  await control(page, 'share-round').click();
  await expect(control(page, 'toast')).toHaveText('2 notes shared');

  const counts = await Promise.all(
    [Ada, Ben, Cleo, Dev, Esme].map(async ({ parent }) => (await notesOf(parent)).length),
  );
  expect(counts).toEqual([2, 1, 0, 0, 0]);
  expect((await notesOf(Ada.parent))[0].targetReviews).toMatchObject([{ outcome: 'achieved' }]);
});

test('a mark on a target that has since been closed leaves the preview, and is not shared unseen', async ({
  club,
  open,
}) => {
  const { coach, squad, families } = await afterMatch(club, ['Ada']);
  const { child, parent } = families.Ada;
  await share(coach, child, { focusAreas: ['Throw-ins'] });
  const [{ id: targetId }] = await targetsOf(parent, child);
  const page = await open(coach, `/round?squadId=${squad.id}`);
  await control(page, 'target-0-working').click();
  await control(page, 'field-body').fill('You kept your feet down.');
  await expect(control(page, 'draft-status')).toContainText('Draft saved');
  await control(page, 'round-review').click();
  await expect(control(page, `preview-${child.id}`)).toContainText('Throw-ins');

  await share(coach, child, { targetReviews: [{ targetId, outcome: 'achieved' }] });
  await expect(control(page, `preview-${child.id}`)).not.toContainText('Throw-ins');
  await control(page, 'share-round').click();
  await expect(control(page, 'toast')).toHaveText('1 note shared');
  expect((await notesOf(parent))[0]).toMatchObject({ body: 'You kept your feet down.', targetReviews: [] });
});

test('a round begun from the event on one device carries on in another', async ({ club, open }) => {
  const { coach, squad, match } = await afterMatch(club, NAMES.slice(0, 2));
  const phone = await open(coach, `/events/${match.id}`);
  await control(phone, `event-round-${squad.id}`).click();
  await control(phone, 'field-body').fill('Written on the phone.');
  await expect(control(phone, 'draft-status')).toContainText('Draft saved');

  const laptop = await open(coach, '/player');
  await expect(control(laptop, 'round-progress')).toHaveText('1 of 2 done');
  await control(laptop, `start-round-${match.id}`).click();
  await control(laptop, 'round-previous').click();
  await expect(control(laptop, 'field-body')).toHaveValue('Written on the phone.');
});

/** A squad round with no event, as a device left it some days ago. */
async function roundBegun(club, daysAgo, { shared = [], drafts }) {
  const { coach, squad, families } = await afterMatch(club, NAMES.slice(0, 3));
  const day = clubDay(club.inHours(-24 * daysAgo), (await readClub(club.ctx)).zone);
  const copyFor = (name) => {
    const childId = families[name].child.id;
    const note = { type: 'one_to_one', title: 'Progress note', body: `Turn ${NAMES.indexOf(name)} came off.` };
    return { ...note, childId, draftKey: `squad:${day}:${childId}`, copyId: 'phone', baseRevision: 0 };
  };
  for (const name of shared) await coach.post('/feedback/rounds', { notes: [copyFor(name)] });
  await club.ctx.db
    .updateTable('feedback')
    .set({ datedAt: club.inHours(-24 * daysAgo) })
    .execute();
  for (const name of drafts) await coach.put('/feedback/drafts', copyFor(name));
  return { coach, families, path: `/round?squadId=${squad.id}` };
}

test('a squad round shared on a later day stays done, and carries on with those who are left', async ({
  club,
  open,
}) => {
  const { coach, path } = await roundBegun(club, 2, { drafts: ['Ada', 'Ben'] });
  const page = await open(coach, path);
  await control(page, 'round-review').click();
  await control(page, 'share-round').click();
  await expect(shown(page, '2 families have their notes')).toBeVisible();
  await expect(control(page, 'round-progress')).toHaveText('2 of 3 done');

  const laptop = await open(coach, path);
  await expect(laptop.getByRole('heading', { name: 'Cleo O.' })).toBeVisible();
  await expect(control(laptop, 'round-progress')).toHaveText('2 of 3 done');
});

test('a squad round partly shared on an earlier day asks for no second note', async ({ club, open }) => {
  const { coach, families, path } = await roundBegun(club, 2, { shared: ['Ada'], drafts: ['Ben'] });
  const page = await open(coach, `${path}&at=${families.Ben.child.id}`);
  await expect(control(page, 'round-progress')).toHaveText('2 of 3 done');
  await control(page, 'discard-draft').click();
  await control(page, 'confirm-yes').click();
  await expect(control(page, 'field-body')).toHaveValue('');
  await control(page, 'round-review').click();
  await expect(control(page, `rest-${families.Ada.child.id}`)).toContainText('Shared');
});

test('a draft left over from last week joins a new squad round and does not hold it up', async ({ club, open }) => {
  const { coach, families, path } = await roundBegun(club, 8, { shared: ['Ada'], drafts: ['Ben'] });
  const page = await open(coach, `${path}&at=preview`);
  await control(page, 'share-round').click();
  await expect(control(page, `rest-${families.Ben.child.id}`)).toContainText('Shared');
  await expect(control(page, `rest-${families.Ada.child.id}`)).toContainText('No note yet');
});
