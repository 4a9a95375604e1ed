import { isIP } from 'node:net';
import { resolve } from 'node:path';

export interface Config {
  port: number;
  host: string;
  /** Null for a club that lives in memory and stores nothing. */
  dataDir: string | null;
  databaseUrl: string | null;
  /** Stands in for the key file, for processes that share no folder. */
  clubKey: string | null;
  /** Null for `backups` in the data folder. */
  backupDir: string | null;
  /** How long backups are kept. With 0 none is made daily and none is pruned. */
  backupDays: number;
  /** Null for a trial on loopback. */
  publicUrl: string | null;
  smtpUrl: string | null;
  mailFrom: string;
  trustProxy: boolean | string;
  logLevel: string;
}

/** The settings of a club that keeps its data. */
export type StoredConfig = Config & { dataDir: string };

export function isStored(config: Config): config is StoredConfig {
  return config.dataDir !== null;
}

export const KEY_FORMAT = /^[\da-f]{64}$/i;

const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'];

function urlWith(protocols: string[], value: string): URL | null {
  const url = URL.canParse(value) ? new URL(value) : null;
  return url && protocols.includes(url.protocol) ? url : null;
}

function isLoopback(host: string): boolean {
  return host === 'localhost' || host === '::1' || (isIP(host) === 4 && host.startsWith('127.'));
}

function isProxyAddress(entry: string): boolean {
  const [, address = '', prefix = '1'] = /^([^/]*)(?:\/(\d+))?$/.exec(entry.trim()) ?? [];
  const bits = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  return entry.trim() === 'loopback' || (Number(prefix) >= 1 && Number(prefix) <= bits);
}

/** An empty variable counts as unset. Every problem is reported at once, without its value, which may hold a password. */
export function readConfig(env: NodeJS.ProcessEnv): StoredConfig {
  const setting = (name: string): string | null => env[name]?.trim() || null;
  const port = setting('PORT') ?? '3000';
  const host = setting('HOST') ?? '127.0.0.1';
  const databaseUrl = setting('DATABASE_URL');
  const clubKey = setting('CLUB_KEY');
  const backupDir = setting('BACKUP_DIR');
  const backupDays = setting('BACKUP_DAYS') ?? '14';
  const publicUrl = setting('PUBLIC_URL');
  const site = publicUrl ? urlWith(['https:'], publicUrl) : null;
  const smtpUrl = setting('SMTP_URL');
  const mailFrom = setting('MAIL_FROM');
  const proxy = setting('TRUST_PROXY') ?? 'false';
  const trustProxy = ['true', 'false'].includes(proxy) ? proxy === 'true' : proxy;
  const logLevel = setting('LOG_LEVEL') ?? 'info';

  const problems = [
    !(/^\d+$/.test(port) && Number(port) <= 65_535) && 'PORT must be a whole number from 0 to 65535.',
    !publicUrl && !isLoopback(host) && 'HOST must be a loopback address, such as 127.0.0.1, until PUBLIC_URL is set.',
    publicUrl &&
      (!site || site.href !== `${site.origin}/`) &&
      'PUBLIC_URL must be an https address with no path, such as https://club.example.org.',
    publicUrl && !smtpUrl && 'SMTP_URL is required with PUBLIC_URL, because sign-in codes go by email.',
    smtpUrl &&
      !urlWith(['smtp:', 'smtps:'], smtpUrl)?.hostname &&
      'SMTP_URL must look like smtps://user:password@mail.example.org, or start with smtp://. Percent-encode any #, / or ? in the password.',
    mailFrom &&
      !/^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/.test(mailFrom) &&
      'MAIL_FROM must be an email address, such as club@example.org.',
    databaseUrl &&
      !/^postgres(ql)?:\/\//.test(databaseUrl) &&
      'DATABASE_URL must start with postgres://. Leave it unset for SQLite.',
    clubKey && !KEY_FORMAT.test(clubKey) && 'CLUB_KEY must be the 64 letters and digits in the club’s club.key file.',
    !/^\d{1,4}$/.test(backupDays) &&
      'BACKUP_DAYS must be a whole number of days up to 9999, or 0 for no daily backups.',
    typeof trustProxy === 'string' &&
      !trustProxy.split(',').every(isProxyAddress) &&
      'TRUST_PROXY must be true, false, loopback, or the proxies’ addresses or ranges with commas between.',
    !LOG_LEVELS.includes(logLevel) && `LOG_LEVEL must be one of: ${LOG_LEVELS.join(', ')}.`,
  ].filter(Boolean);
  if (problems.length > 0) throw new Error(problems.join('\n'));

  return {
    port: Number(port),
    host,
    dataDir: resolve(setting('DATA_DIR') ?? 'data'),
    databaseUrl,
    clubKey,
    backupDir: backupDir && resolve(backupDir),
    backupDays: Number(backupDays),
    publicUrl: site?.origin ?? null,
    smtpUrl,
    mailFrom: mailFrom ?? `club@${site?.hostname ?? 'localhost'}`,
    trustProxy,
    logLevel,
  };
}

/** Where links in emails point. */
export function siteUrl({ publicUrl, host, port }: Config): string {
  return publicUrl ?? `http://${isIP(host) === 6 ? `[${host}]` : host}:${port}`;
}
