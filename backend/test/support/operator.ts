import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'club-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs the real entry points against one data folder. */
export function operator(DATA_DIR = scratchFolder()) {
  return (entry, args = [], env = {}) => {
    const file = fileURLToPath(new URL(`../../src/${entry}.ts`, import.meta.url));
    const child = spawn(process.execPath, ['--import', 'tsx', file, ...args], { env: { DATA_DIR, PORT: '0', ...env } });
    onTestFinished(() => void child.kill('SIGKILL'));
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
    return {
      child,
      ended: once(child, 'close').then(([code]) => ({ code, output })),
      async prints(pattern) {
        await expect.poll(() => output, { timeout: 60_000 }).toMatch(pattern);
        return output.match(pattern)[0];
      },
    };
  };
}
