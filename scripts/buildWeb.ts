import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { hash } from 'node:crypto';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

const WEB = 'dist/web';
const STAMP = 'dist/web.stamp';
const WEB_SOURCES = ['contract/src', 'frontend/app', 'frontend/src', 'frontend/public'];
const WEB_SETTINGS = ['package-lock.json', 'frontend/app.config.ts', 'frontend/index.ts', 'frontend/metro.config.js'];

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile())
    .sort();
}

/** `quick` skips compression, which a test run does not need. */
export async function buildWeb(quick: boolean): Promise<void> {
  const sources = [...WEB_SOURCES.flatMap(filesUnder), ...WEB_SETTINGS].map(
    (path) => path + readFileSync(path, 'utf8'),
  );
  const stamp = hash('sha256', quick + sources.join());
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === stamp) return;

  const exported = resolve('frontend/dist');
  execFileSync(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), 'export', '--platform', 'web'],
    {
      cwd: 'frontend',
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: exported,
    globPatterns: ['**/*.{html,js,ttf,png,ico}'],
    globIgnores: [],
    swDest: join(exported, 'service-worker.js'),
    maximumFileSizeToCacheInBytes: 8_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  });
  for (const path of filesUnder(exported).filter(
    (file) => !quick && /\.(js|ttf)$/.test(file) && !file.endsWith('service-worker.js'),
  )) {
    writeFileSync(`${path}.br`, brotliCompressSync(readFileSync(path)));
    writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
  }
  // Older fingerprinted files stay, for tabs that are still open.
  cpSync(exported, WEB, { recursive: true });
  rmSync(exported, { recursive: true });
  writeFileSync(STAMP, stamp);
}
