import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

export async function buildServer(outdir = 'dist/server'): Promise<void> {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: object };
  await build({
    entryPoints: ['main', 'demo', 'cli', 'workers/*'].map((name) => `backend/src/${name}.ts`),
    outbase: 'backend/src',
    outdir,
    bundle: true,
    // Without it, the libraries of a module that is imported lazily would still load at start.
    splitting: true,
    chunkNames: 'chunks/[name]-[hash]',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  });
}
