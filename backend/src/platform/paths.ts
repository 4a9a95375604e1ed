import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// The package names itself, which finds its root from the source, the bundle and an installed copy alike.
const packageRoot = dirname(createRequire(import.meta.url).resolve('football-academy-family/package.json'));

export const WEB_DIR = join(packageRoot, 'dist', 'web');
