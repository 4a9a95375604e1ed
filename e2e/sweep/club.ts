import { addressOf, CASES, findDemoIds } from './routeCases';
import { test as base } from '../support';

const NAMES = {
  club: { name: 80, welfareContact: 300 },
  users: { displayName: 80 },
  children: { firstName: 40 },
  squads: { name: 60, ageGroup: 20 },
  posts: { title: 120, body: 4000 },
  events: { title: 120, venueName: 120, venueAddress: 300, notes: 2000 },
  sessions: { title: 120, venueName: 120, description: 2000 },
  feedback: { title: 120, body: 4000 },
  messages: { text: 2000 },
  reports: { reason: 1000 },
};

/** Lengthens every name and text to its limit: every other one with no space to break at. */
export async function stretch({ ctx: { db } }) {
  for (const [table, limits] of Object.entries(NAMES)) {
    for (const [index, row] of (await db.selectFrom(table).selectAll().execute()).entries()) {
      const filler = index % 2 ? ' Featherstonehaugh of Wolverhampton' : 'Llanfairpwllgwyngyll';
      const longest = Object.entries(limits).map(([name, most]) => [name, `${row[name] ?? ''}`.padEnd(most, filler)]);
      await db.updateTable(table).set(Object.fromEntries(longest)).where('id', '=', row.id).execute();
    }
  }
}

export const test = base.extend({
  /** Turns a route of the table into its address on the demo club. */
  address: async ({ club, demo }, provide) => {
    const parent = await club.signIn(demo.adults.parent);
    const ids = await findDemoIds(demo, async (path) => (await parent.get(path)).body);
    await provide((route) => addressOf(route, ids));
  },
});

/** A role's routes with their queries, in batches that workers can share. */
export function batchesOf(role, size = 10) {
  const routes = CASES.filter(([, roles]) => roles.includes(role)).map(([route, , , query = '']) => route + query);
  return Array.from({ length: Math.ceil(routes.length / size) }, (_, at) => routes.slice(at * size, (at + 1) * size));
}

/** What is on the current screen, and not on one behind it. */
export const onShow = (page, testId) => page.locator(`[data-testid="${testId}"]:not([inert] *):visible`);
