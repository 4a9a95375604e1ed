import { emailAddress } from '@academy/contract/fields';
import { openClub } from './open';
import { inviteUser } from './people/invitations';
import { readConfig } from './platform/config';
import { write, type Context } from './platform/context';
import { exitWith } from './platform/fatal';
import { resetTwoStep } from './security/twoStep';

interface Command {
  operands: string[];
  summary: string;
  /** Answers with what to tell the operator. */
  run(ctx: Context, operands: string[]): Promise<string>;
}

const COMMANDS = new Map<string, Command>([
  [
    'add-admin',
    {
      operands: ['EMAIL'],
      summary: 'Invite an admin',
      async run(ctx, [typed]) {
        const email = emailAddress().validateSync(typed);
        await write(ctx, (tx) => inviteUser(tx, null, { email, role: 'admin', displayName: '' }));
        return `Invited ${email} as an admin. The server sends the invitation as soon as it is running.`;
      },
    },
  ],
  [
    'reset-two-step',
    {
      operands: ['EMAIL'],
      summary: 'Remove someone’s two-step sign-in',
      async run(ctx, [typed]) {
        const email = emailAddress().validateSync(typed);
        const user = await ctx.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
        if (!user) throw new Error(`Nobody in the club has the address ${email}.`);
        await write(ctx, (tx) => resetTwoStep(tx, null, user.id));
        return `Reset two-step sign-in for ${email}, and signed them out everywhere.`;
      },
    },
  ],
]);

function usage(): string {
  const lines = [...COMMANDS].map(([name, { operands, summary }]) => `  ${name} ${operands.join(' ')}    ${summary}`);
  return ['Usage: npm run club -- COMMAND', ...lines].join('\n');
}

async function run([name = 'help', ...operands]: string[]): Promise<string> {
  if (name === 'help' || name === '--help') return usage();
  const command = COMMANDS.get(name);
  if (command?.operands.length !== operands.length) throw new Error(usage());
  const { ctx } = await openClub(readConfig(process.env));
  try {
    return await command.run(ctx, operands);
  } finally {
    await ctx.db.destroy();
  }
}

console.log(await run(process.argv.slice(2)).catch(exitWith));
