import axe from 'axe-core';
import { expect } from '../support';
import { onShow } from './club';
import { layoutFaults, scaleText } from './inPage';

const TOUCH_SIZE = 48;
/** As in the app's theme. */
const TITLE_MAX_SCALE = 1.3;

const VIEWS = [
  { width: 1280, height: 800, scales: [2, 1], audited: true },
  { width: 768, height: 1024, scales: [2, 1] },
  // A laptop's browser, zoomed to 200%.
  { width: 640, height: 400, scales: [1] },
  { width: 320, height: 568, scales: [2, 1] },
  { width: 390, height: 844, scales: [2, 1], audited: true },
];

/** react-native-web's font scale is always 1. From the next load it follows `scaleText`. */
export async function allowFontScale(page) {
  await page.addInitScript(() => (window.fontScale = 1));
  const scripts = new Map();
  await page.route('**/_expo/**/*.js', async (route) => {
    const url = route.request().url();
    if (!scripts.has(url)) scripts.set(url, await (await route.fetch()).text());
    const body = scripts.get(url).replaceAll('fontScale:1,', 'fontScale:window.fontScale,');
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
}

export async function settle(page) {
  await page.locator('h1:not([inert] *):visible').waitFor();
  await expect(onShow(page, 'loading')).toHaveCount(0);
}

/** Every rule of axe, its best practices included. */
export async function axeFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    // The modal's two focus guards are react-native-web's, and hand the focus on at once.
    window.axe.run({ exclude: ['[role=none][tabindex]'] }, { resultTypes: ['violations'] }),
  );
  return violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
  );
}

/** Checks what is on show at every width and text size. With SWEEP_PICTURES set, saves a picture of each there. */
export async function inspect(page, name) {
  const faults = new Map();
  const note = (found, view) => found.forEach((fault) => faults.set(fault, [...(faults.get(fault) ?? []), view]));
  for (const { width, height, scales, audited } of VIEWS) {
    await page.setViewportSize({ width, height });
    for (const scale of scales) {
      await page.evaluate(scaleText, { scale, titleMost: TITLE_MAX_SCALE });
      note(await page.evaluate(layoutFaults, TOUCH_SIZE), `${width}x${scale}`);
      const folder = process.env.SWEEP_PICTURES;
      if (folder) await page.screenshot({ path: `${folder}/${width}x${scale}/${name.replace(/\W+/g, '-')}.png` });
    }
    if (audited) note(await axeFaults(page), width);
  }
  expect.soft([...faults].map(([fault, views]) => `${name} | ${fault} | ${views.join(' ')}`)).toEqual([]);
}
