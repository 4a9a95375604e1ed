import { emailAddress } from '@academy/contract/fields';
import { resetTwoStep } from '../auth/twoStep';
import { lacksDatabaseFile, withExistingClub } from '../hosting/database';
import { openClub } from '../hosting/openClub';
import { mailerFor } from '../outbox/mailer';
import { inviteUser } from '../people/invitations';
import type { Config } from '../platform/config';
import { write, type Context } from '../platform/context';
import { createLogger } from '../platform/logger';
import type { Command } from './command';

async function writeToClub(config: Config, work: (tx: Context) => Promise<unknown>): Promise<void> {
  const { ctx } = await openClub(config);
  await write(ctx, work).finally(() => ctx.db.destroy());
}

export const peopleCommands: Command[] = [
  {
    name: 'add-admin',
    operands: ['EMAIL'],
    summary: 'Invite an admin',
    async run(config, [typed]) {
      const email = emailAddress().validateSync(typed);
      const warning = lacksDatabaseFile(config)
        ? `${config.dataDir} held no club, so a new one was made there. If you have a club, check DATA_DIR.\n`
        : '';
      await writeToClub(config, (tx) => inviteUser(tx, null, { email, role: 'admin', displayName: '' }));
      return `${warning}Invited ${email} as an admin. The server sends the invitation as soon as it is running.`;
    },
  },
  {
    name: 'reset-two-step',
    operands: ['EMAIL'],
    summary: 'Remove someone’s two-step sign-in',
    async run(config, [typed]) {
      const email = emailAddress().validateSync(typed);
      const user = await withExistingClub(config, createLogger(config.logLevel), (db) =>
        db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst(),
      );
      if (!user) throw new Error(`Nobody in the club has the address ${email}.`);
      await writeToClub(config, (tx) => resetTwoStep(tx, null, user.id));
      return `Reset two-step sign-in for ${email}, and signed them out everywhere.`;
    },
  },
  {
    name: 'test-email',
    operands: ['EMAIL'],
    summary: 'Send an email now, and show why if it fails',
    async run(config, [typed]) {
      const to = emailAddress().validateSync(typed);
      if (!config.smtpUrl) throw new Error('Set SMTP_URL to the club’s mail server.');
      const mailer = mailerFor(config);
      try {
        await mailer.send({ to, fromName: '', subject: 'Test from the club’s server', text: 'Its email works.' });
        return `The mail server accepted an email to ${to}.`;
      } catch (error) {
        throw new Error(`${(error as Error).message}\nCheck SMTP_URL and MAIL_FROM.`);
      } finally {
        mailer.close();
      }
    },
  },
];
