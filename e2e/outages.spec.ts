import { sql } from 'kysely';
import { expect, shown, test } from './support';

test('a full disk is put into words, and the post is kept until there is room', async ({ club, cast, open }) => {
  test.skip(Boolean(process.env.TEST_DATABASE_URL), 'It limits the pages of a SQLite database.');
  const page = await open(cast.admin, '/posts/edit');
  await page.getByTestId('field-title').fill('Kit day');
  await page.getByTestId('field-body').fill('Bring żółte boots. '.repeat(200));
  // SQLite takes a limit below the file's size to mean its present size.
  await sql`pragma max_page_count = 1`.execute(club.ctx.db);
  await page.getByTestId('save').click();
  await expect(shown(page, 'The club’s storage is full')).toBeVisible();

  await sql`pragma max_page_count = 1000000`.execute(club.ctx.db);
  await page.getByTestId('save').click();
  await expect.poll(async () => (await cast.parent.get('/posts')).body.items).toMatchObject([{ title: 'Kit day' }]);
});

test('someone who asks for a code while email is failing is told that it will be late', async ({
  club,
  cast,
  open,
}) => {
  const failing = { failingSince: club.inHours(-1), problem: 'unreachable' };
  await club.server.jobs.stop();
  await club.ctx.db.updateTable('mailHealth').set(failing).execute();
  const page = await open(null);
  await page.getByTestId('field-email').fill(cast.parent.email);
  await page.getByTestId('send-code').click();
  await expect(shown(page, 'your code will be late')).toBeVisible();
  await expect(page.getByTestId('field-code')).toBeVisible();
});
