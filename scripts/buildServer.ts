import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

export async function buildServer(): Promise<void> {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: object };
  await build({
    entryPoints: ['main', 'demo', 'cli'].map((name) => `backend/src/${name}.ts`),
    outdir: 'dist/server',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  });
}
