import axe from 'axe-core';
import { DESKTOP, expect, test } from './support';

const EVERYONE = [
  '/',
  '/schedule',
  '/bookings',
  '/player',
  '/messages',
  '/conversations/new',
  '/notifications',
  '/settings',
  '/settings/reminders',
  '/settings/password',
];
const STAFF = [...EVERYONE, '/posts/edit', '/events/edit'];
const PATHS = {
  parent: EVERYONE,
  coach: STAFF,
  admin: [...STAFF, '/moderation', '/people', '/people/invite', '/people/child', '/people/squad', '/people/club'],
};

for (const [role, paths] of Object.entries(PATHS)) {
  for (const viewport of [{ width: 390, height: 844 }, DESKTOP]) {
    test(`the ${role}'s screens load at ${viewport.width} px with no WCAG A or AA violation`, async ({
      demo,
      open,
    }, testInfo) => {
      const page = await open(demo.adults[role], '/', { viewport });
      for (const path of paths) {
        await page.getByRole('heading', { level: 1 }).first().waitFor();
        await page.goto(path);
        await page.getByRole('heading', { level: 1 }).first().waitFor();
        await expect(page.getByTestId('loading').filter({ visible: true })).toHaveCount(0);
        await expect(page.getByTestId('retry')).toHaveCount(0);
        await page.screenshot({ path: testInfo.outputPath(`${path.replaceAll('/', '_')}.png`) });
        await page.evaluate(axe.source);
        const { violations } = await page.evaluate(() =>
          window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] }),
        );
        expect.soft(violations.map(({ id, nodes }) => `${path} ${id}: ${nodes[0].html}`)).toEqual([]);
      }
    });
  }
}
