import { sql } from 'kysely';

/** Logs every change to a SQLite club, and answers with the way to take them back. A large club is too slow to copy. */
export async function keepUndoLog(db) {
  const run = (statement) => sql.raw(statement).execute(db);
  await run('create temp table undo (statement text)');
  const tables = (await db.introspection.getTables()).filter(({ name }) => name !== 'audit');
  for (const { name, columns } of tables) {
    const names = ['rowid', ...columns.map((column) => `"${column.name}"`)];
    const oldValues = names.map((column) => `quote(old.${column})`).join(` || ',' || `);
    const restore = `'insert or replace into "${name}" (${names}) values (' || ${oldValues} || ')'`;
    const reversals = {
      insert: `'delete from "${name}" where rowid = ' || new.rowid`,
      update: restore,
      delete: restore,
    };
    for (const [change, reversal] of Object.entries(reversals)) {
      await run(`create temp trigger "${name}_${change}" after ${change} on "${name}"
        begin insert into undo values (${reversal}); end`);
    }
  }
  return async function undo() {
    const { rows } = await run('select statement from undo order by rowid desc');
    const reversals = rows.map((row) => row.statement);
    await db.connection().execute(async (connection) => {
      const steps = ['pragma foreign_keys = off', 'begin', ...reversals, 'delete from undo', 'commit'];
      for (const step of [...steps, 'pragma foreign_keys = on']) await sql.raw(step).execute(connection);
    });
  };
}
