import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);
// The package names itself, which finds its root from the source, the bundle and an installed copy alike.
const manifest = require.resolve('football-academy-family/package.json');

export const PACKAGE_ROOT = dirname(manifest);
export const WEB_DIR = join(PACKAGE_ROOT, 'dist', 'web');
export const { version: RELEASE } = require(manifest) as { version: string };
