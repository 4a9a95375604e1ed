import { readFileSync } from 'node:fs';
import iconv from 'iconv-lite';
import { DESKTOP, expect, shown, test } from './support';

const PORTAL = readFileSync('backend/test/fixtures/rosters/fa-portal-style.csv', 'utf8');

async function choose(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('roster-choose').click();
  await (await chooser).setFiles({ name: 'players.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('an admin matches a column, imports a roster, invites its guardians and later ticks a change', async ({
  club,
  cast,
  open,
}, info) => {
  const page = await open(cast.admin, '/people/tools');
  await page.getByTestId('open-import').click();
  const picture = (name) => page.screenshot({ path: info.outputPath(`${name}.png`) });
  const download = page.waitForEvent('download');
  await page.getByTestId('roster-template').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(/^\uFEFFFirst name,/);
  await picture('start');

  await choose(page, PORTAL.replace('Surname', 'Nachname'));
  await expect(shown(page, 'No column is matched to the child’s last name.')).toBeVisible();
  await picture('columns');
  await page.getByTestId('roster-column-1').click();
  await page.getByRole('radio', { name: 'Last name' }).click();
  await expect(shown(page, 'Row 6: Left out')).toBeVisible();
  await picture('preview');
  await page.getByRole('button', { name: 'Import 5 changes' }).click();

  await page.getByRole('button', { name: 'Send 5 invitations' }).waitFor();
  await picture('imported');
  expect(club.emails).toEqual([]);
  await page.getByTestId('roster-invite').click();
  await page.getByTestId('confirm-yes').click();
  await expect.poll(() => club.emails.length).toBe(5);

  await choose(page, PORTAL.replace(', m.tan@example.net', ''));
  await expect(page.getByTestId('roster-import')).toBeDisabled();
  await expect(shown(page, 'Archive leavers in People.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Unlink m.tan@example.net from Sam T.' }).click();
  await page.getByTestId('back').last().click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.setViewportSize(DESKTOP);
  await picture('ticks');
  await page.getByRole('button', { name: 'Import 1 change' }).click();
  await expect(shown(page, '1 other change')).toBeVisible();
});

test('a file from Excel for Mac is read once the admin has picked the right spelling', async ({ cast, open }, info) => {
  const page = await open(cast.admin, '/people/import');
  await choose(page, iconv.encode(PORTAL.replace('\uFEFF', '').replace('Zoë', 'Chloë'), 'macintosh'));
  await expect(shown(page, 'Which of these is spelt right?')).toBeVisible();
  await expect(page.getByTestId('roster-import')).toBeDisabled();
  await expect(shown(page, /Add Chlo/)).toHaveCount(0);
  await page.screenshot({ path: info.outputPath('spelling.png') });
  await page.getByRole('radio', { name: /Chloë/ }).click();
  await expect(shown(page, 'Add Chloë B. to U10')).toBeVisible();
  await expect(page.getByTestId('roster-import')).toBeEnabled();
});
