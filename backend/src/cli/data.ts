import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { backupFolder, backupsIn, takeBackup } from '../hosting/backups';
import { withExistingClub } from '../hosting/database';
import { checkedClubKey } from '../hosting/keyCheck';
import { moveToPostgres } from '../hosting/moveToPostgres';
import { replaceLostKey } from '../hosting/newKey';
import { restoreBackup } from '../hosting/restore';
import { createLogger } from '../platform/logger';
import type { Command } from './command';

const deleteLater = (aside: string): string => `What was there is now in ${aside}. Delete it once all is well.`;

export const dataCommands: Command[] = [
  {
    name: 'backup',
    operands: [],
    summary: 'Make a backup now, with the server up or down',
    async run(config) {
      const key = await withExistingClub(config, createLogger(config.logLevel), (db) => checkedClubKey(db, config));
      return `Backed up to ${await takeBackup(config, key, 'manual', Date.now())}`;
    },
  },
  {
    name: 'backups',
    operands: [],
    summary: 'List the backups, newest first',
    async run(config) {
      const paths = backupsIn(backupFolder(config)).map(({ path }) => path);
      return paths.join('\n') || `There are no backups in ${backupFolder(config)}.`;
    },
  },
  {
    name: 'restore',
    operands: ['BACKUP'],
    consent: 'replace',
    summary: 'Check a backup and make it the club’s data',
    async run(config, [typed = ''], replace) {
      // npm runs a script from the package's root, and names the operator's own folder in INIT_CWD.
      const backup = [resolve(process.env.INIT_CWD ?? '', typed), join(backupFolder(config), typed)].find(existsSync);
      if (!backup) throw new Error(`There is no backup at ${typed}. The command backups lists them.`);
      const aside = await restoreBackup(config, backup, replace);
      return [`Restored ${backup}. Start the server.`, aside && deleteLater(aside)].filter(Boolean).join('\n');
    },
  },
  {
    name: 'move-to-postgres',
    operands: [],
    summary: 'Move the club from SQLite to the empty database at DATABASE_URL',
    async run(config) {
      const { count, aside } = await moveToPostgres(config, createLogger(config.logLevel));
      return `Moved and compared ${count} records. Start the server with DATABASE_URL, and keep club.key.\n${deleteLater(aside)}`;
    },
  },
  {
    name: 'new-key',
    operands: [],
    consent: 'confirm',
    summary: 'Replace a club key of which every copy is lost',
    async run(config, _operands, confirmed) {
      if (!confirmed) {
        throw new Error(
          'A new key resets everyone’s two-step sign-in and drops unsent emails. Add --confirm to go on.',
        );
      }
      await replaceLostKey(config);
      return `Made a new club.key in ${config.dataDir}. Make a backup now.`;
    },
  },
];
