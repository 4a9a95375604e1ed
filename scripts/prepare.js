// npm runs this to pack the club or install it from git, and also after any install inside the checkout.
import { execSync } from 'node:child_process';
import { realpathSync, rmSync } from 'node:fs';
import { sep } from 'node:path';

const { INIT_CWD = '.', npm_command: command } = process.env;
const isInsideCheckout = (realpathSync(INIT_CWD) + sep).startsWith(realpathSync('.') + sep);

// In the checkout, each command builds what it needs when it needs it.
if (!isInsideCheckout || ['pack', 'publish'].includes(command)) {
  rmSync('dist/server', { recursive: true, force: true });
  // `npm pack` prints the file's name, so the build keeps off standard output.
  execSync('npm run -s build', { stdio: ['ignore', 2, 2] });
}
