import { test as base, expect } from '@playwright/test';
import { seedDemoClub } from '../backend/src/demo/seed';
import { startClub } from '../backend/test/support/club';

export { expect };

export const DESKTOP = { width: 1280, height: 800 };

export const test = base.extend({
  /** An empty club on a real server, with its jobs running. */
  club: async ({ browserName: _ }, provide) => {
    const club = await startClub({ backgroundJobs: true });
    await provide(club);
    await club.close();
  },
  cast: async ({ club }, provide) => provide(await club.cast()),
  demo: async ({ club }, provide) => provide(await seedDemoClub(club.ctx)),

  /** Opens the app in a browser of its own: signed in as `user` and past first-run, or signed out for null. */
  open: async ({ club, browser }, provide) => {
    const contexts = [];
    const crashes = [];
    await provide(async (user, path = '/', options = {}) => {
      const context = await browser.newContext({ baseURL: club.url, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.message));
      if (user) {
        const session = await club.signIn(user.id ?? user, { inBrowser: true });
        const me = JSON.stringify((await session.get('/users/me')).body);
        await context.addCookies([
          { name: 'refresh', value: session.refreshToken, domain: '127.0.0.1', path: '/api/auth', httpOnly: true },
        ]);
        await page.goto('/api/health');
        await page.evaluate((account) => Object.assign(sessionStorage, { me: account, 'first-run': 'done' }), me);
      }
      await page.goto(path);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(crashes).toEqual([]);
  },
});

/** Screens stay mounted behind the current one, so this finds only what can be seen. */
export function shown(page, text) {
  return page.getByText(text).filter({ visible: true });
}
