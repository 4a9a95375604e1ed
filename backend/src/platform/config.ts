import { resolve } from 'node:path';

export interface Config {
  port: number;
  host: string;
  /** Null for a club that lives in memory and stores nothing. */
  dataDir: string | null;
  databaseUrl: string | null;
  /** Null for a trial on loopback. */
  publicUrl: string | null;
  smtpUrl: string | null;
  mailFrom: string;
  trustProxy: boolean | string;
  logLevel: string;
}

export function readConfig(env: NodeJS.ProcessEnv): Config {
  return {
    port: Number(env.PORT ?? 3000),
    host: env.HOST ?? '127.0.0.1',
    dataDir: resolve(env.DATA_DIR ?? 'data'),
    databaseUrl: env.DATABASE_URL ?? null,
    publicUrl: env.PUBLIC_URL ?? null,
    smtpUrl: env.SMTP_URL ?? null,
    mailFrom: env.MAIL_FROM ?? 'club@localhost',
    trustProxy: env.TRUST_PROXY ?? false,
    logLevel: env.LOG_LEVEL ?? 'info',
  };
}

/** Where links in emails point. */
export function siteUrl(config: Config): string {
  return config.publicUrl ?? `http://localhost:${config.port}`;
}
