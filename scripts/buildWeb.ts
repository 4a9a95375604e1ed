import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const require = createRequire(import.meta.url);
const { sourceHash } = require('../frontend/sourceHash.js') as { sourceHash: () => string };

const WEB = 'dist/web';
const STAMP = 'dist/web.stamp';
const EXPORTED = resolve('frontend/dist');
const SCRIPTS = join(EXPORTED, '_expo/static/js/web');
const FINGERPRINT = /[0-9a-f]{32}/;

function exportApp(): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: 'frontend',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/**
 * Expo's fingerprints leave out module numbers and the names of other scripts, so a changed script can keep its name.
 * Browsers cache scripts for good, so each is renamed after the whole build.
 */
function renameScripts(): void {
  const names = readdirSync(SCRIPTS);
  const build = hash('md5', names.map((name) => readFileSync(join(SCRIPTS, name), 'utf8')).join());
  const renamed = (text: string): string =>
    names.reduce((result, name) => result.replaceAll(name, name.replace(FINGERPRINT, hash('md5', name + build))), text);
  for (const path of [...names.map((name) => join(SCRIPTS, name)), join(EXPORTED, 'index.html')]) {
    const text = readFileSync(path, 'utf8');
    rmSync(path);
    writeFileSync(renamed(path), renamed(text));
  }
}

async function compress(): Promise<void> {
  const names = readdirSync(EXPORTED, { recursive: true, encoding: 'utf8' });
  await Promise.all(
    names
      .filter((name) => FINGERPRINT.test(name) && /\.(js|ttf)$/.test(name))
      .map(async (name) => {
        const path = join(EXPORTED, name);
        const bytes = readFileSync(path);
        writeFileSync(`${path}.br`, await promisify(brotliCompress)(bytes));
        writeFileSync(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      }),
  );
}

async function writeServiceWorker(): Promise<void> {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: EXPORTED,
    globPatterns: ['**/*.{html,js,ttf,ico}'],
    globIgnores: [],
    swDest: join(EXPORTED, 'service-worker.js'),
    // These come from the browser's own cache, where the page has just put them, and are not downloaded again.
    dontCacheBustURLsMatching: FINGERPRINT,
    inlineWorkboxRuntime: true,
    maximumFileSizeToCacheInBytes: 8_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  });
}

/** `quick` skips compression, which a test run does not need. */
export async function buildWeb(quick: boolean): Promise<void> {
  const stamp = `${sourceHash()} ${quick}`;
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === stamp) return;

  exportApp();
  renameScripts();
  await Promise.all([writeServiceWorker(), quick || compress()]);
  // Older fingerprinted files stay, for tabs that are still open.
  cpSync(EXPORTED, WEB, { recursive: true });
  rmSync(EXPORTED, { recursive: true });
  writeFileSync(STAMP, stamp);
}
