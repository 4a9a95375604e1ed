#!/usr/bin/env node
import { SECOND_MS } from '@academy/contract/time';
import { setupLinkIfEmpty } from './auth/setup';
import { prepareFolder } from './hosting/dataFolder';
import { logRequests } from './http/requestLog';
import { readConfig } from './platform/config';
import { exitWith } from './platform/fatal';
import { RELEASE } from './platform/paths';
import { createClubServer, type ClubServer } from './server';

const DRAIN_LIMIT_MS = 20 * SECOND_MS;

function drainOnSignals(server: ClubServer): void {
  let draining = false;
  function drain(signal: NodeJS.Signals): void {
    // npm passes on the signal that the terminal has already sent, so it comes twice.
    if (draining) return;
    draining = true;
    server.ctx.log.info({ signal }, 'stopping');
    setTimeout(
      () => exitWith(new Error('Stopped with work unfinished. Queued emails go at the next start.')),
      DRAIN_LIMIT_MS,
    );
    server.close().then(() => process.exit(0), exitWith);
  }
  process.on('SIGTERM', drain).on('SIGINT', drain);
}

async function start(): Promise<void> {
  const config = readConfig(process.env);
  if (config.backupDir) prepareFolder(config.backupDir, 'BACKUP_DIR');
  const server = await createClubServer(config);
  const { log } = server.ctx;
  logRequests(server.app, log);
  const address = await server.listen();
  const setupLink = await setupLinkIfEmpty(server.ctx);
  drainOnSignals(server);

  const lines = [
    `The club is running at ${address}`,
    config.publicUrl ? `Families reach it at ${config.publicUrl}` : 'This is a trial, open to this computer only.',
    !config.smtpUrl && 'Emails, sign-in codes included, are printed here.',
    setupLink && `\nSet up your club with this one-time link:\n${setupLink}`,
  ];
  console.log(lines.filter(Boolean).join('\n'));
  log.info({ release: RELEASE, address, database: config.databaseUrl ? 'PostgreSQL' : 'SQLite' }, 'started');
  if (config.publicUrl && !config.trustProxy) {
    log.warn('TRUST_PROXY is not set, so everyone behind the proxy shares one set of sign-in limits');
  }
  server.jobs.start();
}

// The club's files are for its own user alone.
process.umask(0o077);
// Output that cannot be written, on a full disk say, must not stop the server.
process.stdout.on('error', () => undefined);
await start().catch(exitWith);
