import { createTransport } from 'nodemailer';
import type { Config } from '../platform/config';
import type { Letter } from './emails';

export interface Mailer {
  send(email: Letter & { to: string; fromName: string }): Promise<void>;
  close(): void;
}

export const SMTP_CONNECTIONS = 8;

const TIMEOUTS_MS = { dnsTimeout: 10_000, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };
/** The pool never tries again by itself: the outbox does, with a letter that is up to date. */
const POOL = { pool: true, maxConnections: SMTP_CONNECTIONS, maxRequeues: 0 };

function smtpMailer(smtpUrl: string, mailFrom: string): Mailer {
  // As defaults in the URL's query, where an operator can override them.
  const url = new URL(smtpUrl);
  for (const [name, value] of Object.entries({ ...TIMEOUTS_MS, ...POOL })) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);
  const address = /<(.+)>/.exec(mailFrom)?.[1] ?? mailFrom;
  return {
    async send({ to, fromName, subject, text, unsubscribeUrl }) {
      await transport.sendMail({
        from: { name: fromName, address },
        to: { name: '', address: to },
        subject,
        text,
        headers: {
          'Auto-Submitted': 'auto-generated',
          ...(unsubscribeUrl && { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }),
        },
        list: unsubscribeUrl ? { unsubscribe: unsubscribeUrl } : undefined,
      });
    },
    close: () => transport.close(),
  };
}

/** For a trial with no mail server. */
const terminalMailer: Mailer = {
  async send({ to, subject, text }) {
    process.stdout.write(`\n--- Email to ${to} ---\n${subject}\n\n${text}\n---\n`);
  },
  close: () => undefined,
};

export function mailerFor({ smtpUrl, mailFrom }: Config): Mailer {
  return smtpUrl ? smtpMailer(smtpUrl, mailFrom) : terminalMailer;
}
