#!/usr/bin/env node
import type { Command } from './cli/command';
import { dataCommands } from './cli/data';
import { peopleCommands } from './cli/people';
import { readConfig } from './platform/config';
import { exitWith } from './platform/fatal';
import { RELEASE } from './platform/paths';

const COMMANDS = [...peopleCommands, ...dataCommands];

function usageOf({ name, operands, consent, summary }: Command): string {
  return `  ${[name, ...operands, consent ? `[--${consent}]` : ''].join(' ').padEnd(30)}${summary}`;
}

function usage(): string {
  const heading = 'Usage: club COMMAND, or in a checkout: npm run club -- COMMAND\nGive it the server’s settings.\n';
  return [heading, ...COMMANDS.map(usageOf)].join('\n');
}

async function run([name = 'help', ...words]: string[]): Promise<string> {
  if (name === 'help' || [name, ...words].includes('--help')) return usage();
  if (name === '--version') return RELEASE;
  const command = COMMANDS.find((each) => each.name === name);
  const operands = words.filter((word) => !command?.consent || word !== `--${command.consent}`);
  if (command?.operands.length !== operands.length) throw new Error(usage());
  return command.run(readConfig(process.env), operands, operands.length < words.length);
}

// The club's files are for its own user alone.
process.umask(0o077);
console.log(await run(process.argv.slice(2)).catch(exitWith));
