import sharp from 'sharp';
import { DESKTOP, expect, shown, test } from './support';

function publish(author, title, squad = undefined, extra = {}) {
  const audience = squad ? { squadIds: [squad.id] } : { all: true };
  return author.post('/posts', { type: 'news', title, body: 'Details to follow.', audience, ...extra });
}

async function startPost(page, title) {
  await page.getByRole('button', { name: '+ Post' }).click();
  await page.getByTestId('field-title').fill(title);
  await page.getByTestId('field-body').fill('Well played, everyone.');
}

async function chooseFile(page, name, mimeType, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('choose-image').click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

const png = () =>
  sharp({ create: { width: 320, height: 180, channels: 3, background: 'green' } })
    .png()
    .toBuffer();
const titles = (page) => page.getByTestId('post-title');

test('acceptance 3: a coach’s achievement reaches a U10 parent with a push, and not another squad', async ({
  cast,
  open,
}) => {
  const [coach, parent, otherParent] = await Promise.all([open(cast.coach), open(cast.parent), open(cast.otherParent)]);
  await expect(shown(parent, 'No posts yet.')).toBeVisible();
  await expect(parent.getByTestId('add-post')).toHaveCount(0);

  await startPost(coach, 'Shield winners');
  await coach.getByRole('radio', { name: 'Achievement' }).click();
  await expect(coach.getByRole('checkbox', { name: 'U10' })).toBeChecked();
  await expect(coach.getByTestId('field-pinned')).toHaveCount(0);
  await coach.getByRole('button', { name: 'Publish' }).click();

  await expect(shown(parent, 'Player achievement')).toBeVisible();
  await expect(parent.getByTestId('post')).toContainText(/Achievement.*Shield winners.*Dan Mercer · Coach · U10/);
  await expect(titles(coach)).toHaveText(['Shield winners']);
  await otherParent.reload();
  await expect(shown(otherParent, 'No posts yet.')).toBeVisible();
  expect(await cast.otherParent.pushes()).toEqual([]);
});

test('acceptance 4: an older post that an admin pins rises above newer ones for all', async ({ cast, open }) => {
  await publish(cast.admin, 'Older');
  await publish(cast.admin, 'Newer');
  const pages = await Promise.all([open(cast.admin), open(cast.parent), open(cast.otherParent)]);
  for (const page of pages) await expect(titles(page)).toHaveText(['Newer', 'Older']);

  const [admin] = pages;
  await admin.getByRole('button', { name: 'Edit Older' }).click();
  await admin.getByRole('switch', { name: 'Pin to the top' }).click();
  await admin.getByTestId('save').click();
  for (const page of pages) {
    await expect(titles(page)).toHaveText(['Older', 'Newer']);
    await expect(page.getByTestId('post').first()).toContainText('Pinned');
  }
});

test('an author is told what is wrong, then edits and deletes their post', async ({ cast, open }) => {
  await publish(cast.coach, 'Kit day', cast.u10);
  const coach = await open(cast.coach);
  await coach.getByTestId('edit-post').click();
  await coach.getByTestId('field-title').fill('x'.repeat(121));
  await coach.getByRole('checkbox', { name: 'U10' }).click();
  await coach.getByTestId('save').click();
  await expect(shown(coach, 'Title must be at most 120 characters.')).toBeVisible();
  await expect(shown(coach, 'Audience: choose at least one squad.')).toBeVisible();

  await coach.getByTestId('field-title').fill('Kit day moved');
  await coach.getByRole('checkbox', { name: 'U10' }).click();
  await coach.getByTestId('save').click();
  await expect(coach.getByTestId('post')).toContainText(/Edited.*Kit day moved/);
  await coach.getByTestId('delete-post').click();
  await coach.getByTestId('confirm-yes').click();
  await expect(shown(coach, 'No posts yet.')).toBeVisible();
});

test('ruling 9: a coach’s image reaches families once an admin approves it in Moderation', async ({ cast, open }) => {
  const [coach, parent, admin] = await Promise.all([
    open(cast.coach),
    open(cast.parent),
    open(cast.admin, '/moderation'),
  ]);
  await startPost(coach, 'Team photo');
  await chooseFile(coach, 'notes.png', 'image/png', Buffer.from('not a picture'));
  await expect(shown(coach, 'The image must be a JPEG or PNG file.')).toBeVisible();
  await chooseFile(coach, 'photo.heic', 'image/heic', Buffer.from('unreadable here'));
  await expect(shown(coach, 'The image could not be read.')).toBeVisible();
  await chooseFile(coach, 'huge.png', 'image/png', Buffer.alloc(5 * 1024 * 1024 + 1));
  await expect(shown(coach, 'The image is larger than 5 MB.')).toBeVisible();
  await chooseFile(coach, 'team.png', 'image/png', await png());
  await expect(coach.getByTestId('remove-image')).toBeVisible();
  await coach.getByTestId('save').click();

  await expect(coach.getByTestId('image-pending')).toBeVisible();
  await expect(titles(parent)).toHaveText(['Team photo']);
  const image = parent.getByAltText('Image for Team photo');
  await expect(image).toHaveCount(0);
  await admin.getByTestId('approve-image').click();
  await expect(image).toHaveJSProperty('naturalWidth', 320);
  await expect(admin.getByTestId('pending-image')).toHaveCount(0);
});

test('offline, the feed shows what it last loaded and a post is kept until it can be sent', async ({ cast, open }) => {
  await publish(cast.admin, 'Gate change');
  const coach = await open(cast.coach);
  await expect(titles(coach)).toHaveText(['Gate change']);
  await startPost(coach, 'From the touchline');
  await coach.context().setOffline(true);
  await coach.getByTestId('save').click();
  await expect(coach.getByTestId('toast')).toHaveText("You're offline");
  await coach.context().setOffline(false);
  await coach.getByTestId('save').click();
  await expect(titles(coach)).toHaveText(['From the touchline', 'Gate change']);

  await coach.context().setOffline(true);
  await expect(shown(coach, /Last updated \d\d:\d\d/)).toBeVisible();
  await expect(titles(coach)).toHaveCount(2);
});

test('a parent’s Home takes at most 2 API requests of its own, and older posts load on scrolling', async ({
  cast,
  open,
}) => {
  for (let number = 1; number <= 30; number++) await publish(cast.admin, `Post ${number}`);
  const parent = await open(cast.parent, '/api/health');
  const paths = [];
  parent.on('request', (request) => paths.push(new URL(request.url()).pathname));
  await parent.goto('/');
  await expect(titles(parent).first()).toHaveText('Post 30');
  await parent.waitForLoadState('networkidle');

  // The session, pushes and reminders sync once per launch, whichever screen opens.
  const ofTheShell = /^\/api\/(auth|users\/me|pushes|reminders|health)/;
  const ofHome = paths.filter((path) => path.startsWith('/api/') && !ofTheShell.test(path));
  expect(new Set(ofHome)).toEqual(new Set(['/api/posts']));
  expect(ofHome.length).toBeLessThanOrEqual(2);

  await expect(async () => {
    await parent.getByTestId('feed').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(titles(parent).last()).toHaveText('Post 1', { timeout: 500 });
  }).toPass();
});

test('the demo club’s feed shows its picture on a wide screen', async ({ demo, open }) => {
  const parent = await open(demo.adults.parent, '/', { viewport: DESKTOP });
  await expect(parent.getByAltText('Image for Foxes lift the Riverside Shield')).toHaveJSProperty('naturalWidth', 1200);
});
