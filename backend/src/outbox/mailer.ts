import { createTransport } from 'nodemailer';
import type { Config } from '../platform/config';
import type { Letter } from './emails';

export interface Mailer {
  send(email: Letter & { to: string; fromName: string }): Promise<void>;
  close(): void;
}

export function smtpMailer(smtpUrl: string, mailFrom: string): Mailer {
  const transport = createTransport({ url: smtpUrl, pool: true });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from: mailFrom, to, subject, text });
    },
    close: () => transport.close(),
  };
}

/** For a trial with no mail server. */
export const terminalMailer: Mailer = {
  async send({ to, subject, text }) {
    process.stdout.write(`\n--- Email to ${to} ---\n${subject}\n\n${text}\n---\n`);
  },
  close: () => undefined,
};

export function mailerFor({ smtpUrl, mailFrom }: Config): Mailer {
  return smtpUrl ? smtpMailer(smtpUrl, mailFrom) : terminalMailer;
}
