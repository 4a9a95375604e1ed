import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { simpleParser } from 'mailparser';
import { afterAll, expect, onTestFinished } from 'vitest';
import { startSmtp } from '../../../bench/support/smtpServer';
import { buildServer } from '../../../scripts/buildServer';
import { peopledClub } from '../support';
import { freePort, scratchFolder } from '../support/operator';

// A bundle starts several times sooner than the source. Each test file has its own, so none is stale or half written.
mkdirSync('.cache', { recursive: true });
const bundle = mkdtempSync('.cache/server-');
await buildServer(bundle);
afterAll(() => rmSync(bundle, { recursive: true }));

export const eventually = (read) => expect.poll(read, { timeout: 40_000 });

async function startServer(env) {
  const child = spawn(process.execPath, [`${bundle}/main.js`], { env });
  const exited = once(child, 'exit');
  const stop = (signal) => (child.kill(signal), exited);
  onTestFinished(() => stop('SIGKILL'));
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const address = /running at (\S+)\n/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    exited.then(() => reject(new Error(`The server did not start: ${output}`)));
  });
  return { url, pid: child.pid, stop, output: () => output };
}

/** A club whose jobs do not run here, and `start`, which runs a server process over its data. */
export async function storedClub({ config = {}, ...options } = {}) {
  const dataDir = scratchFolder();
  const cast = await peopledClub({ ...options, config: { dataDir, ...config } });
  const { databaseUrl, smtpUrl, mailFrom } = cast.club.ctx.config;
  const settings = {
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl ?? '',
    PORT: '0',
    BACKUP_DAYS: '0',
    ...(smtpUrl && { SMTP_URL: smtpUrl, MAIL_FROM: mailFrom }),
  };
  async function start(env = {}) {
    const server = await startServer({ ...settings, ...env });
    return { ...server, as: (user) => cast.club.client(user?.accessToken, server.url) };
  }
  return { ...cast, dataDir, start };
}

/** A mail server that is down until `open`. `options` make a club send to it. */
export async function mailServer() {
  const port = await freePort();
  const inbox = [];
  const handlers = {
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => done(void inbox.push({ ...mail, recipients })), done);
    },
  };
  return {
    inbox,
    options: {
      config: { smtpUrl: `smtp://127.0.0.1:${port}`, mailFrom: 'club@example.org' },
      parts: { mailer: undefined },
    },
    open: async () => onTestFinished((await startSmtp(handlers, port)).close),
  };
}

/** A way to the club's PostgreSQL that a test can cut, while the database itself stays up for other tests. */
export async function lineToDatabase({ ctx }) {
  const { hostname, port } = new URL(ctx.config.databaseUrl);
  const open = new Set();
  const proxy = createServer((near) => {
    const far = connect(Number(port || 5432), hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      open.add(from.setNoDelay());
      from
        .on('error', () => to.destroy())
        .on('close', () => open.delete(from))
        .pipe(to);
    }
  });
  const url = new URL(ctx.config.databaseUrl);
  url.host = `127.0.0.1:${await freePort()}`;
  url.searchParams.set('application_name', 'through-the-line');
  const line = {
    env: { DATABASE_URL: url.href },
    mend: () => once(proxy.listen(Number(url.port), '127.0.0.1'), 'listening'),
    cut() {
      proxy.close();
      for (const socket of open) socket.destroy();
    },
  };
  onTestFinished(line.cut);
  await line.mend();
  return line;
}

export const newsPost = (title, body = 'Bring boots') => ({ type: 'news', title, body, audience: { all: true } });

export const column = async ({ ctx }, table, name) =>
  (await ctx.db.selectFrom(table).select(name).execute()).map((row) => row[name]);
