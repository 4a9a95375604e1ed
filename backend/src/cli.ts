import { emailAddress } from '@academy/contract/fields';
import { openClub } from './open';
import { inviteUser } from './people/invitations';
import { readConfig } from './platform/config';
import { write, type Context } from './platform/context';
import { exitWith } from './platform/fatal';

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
