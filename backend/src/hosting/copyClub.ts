import { sql, type RawBuilder, type TableMetadata } from 'kysely';
import { isSqlite } from '../db/columns';
import { tablesOf, type AnyDatabase } from '../db/discover';
import { batchesOf, digestOf } from './records';

interface Rule {
  lift: string;
  reinstate: string;
}

// A SQLite target has its foreign keys turned off by whoever opens it.
const SQLITE_RULES = sql<Rule>`
  select 'drop trigger "' || name || '"' as lift, sql as reinstate from sqlite_master where type = 'trigger'`;

const POSTGRES_RULES = sql<Rule>`
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
         format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as reinstate
    from pg_constraint where contype = 'f' and connamespace = to_regnamespace(quote_ident(current_schema()))
  union all
  select format('alter table %s disable trigger user', oid::regclass),
         format('alter table %s enable trigger user', oid::regclass)
    from pg_class where relhastriggers and relnamespace = to_regnamespace(quote_ident(current_schema()))`;

function sequenceOf(table: string, column: string): RawBuilder<unknown> {
  return sql`pg_get_serial_sequence(quote_ident(${table}), ${column})::regclass`;
}

/** A number that was used once is never used again, even if its row has gone. */
async function copyCounter(from: AnyDatabase, to: AnyDatabase, table: string, column: string): Promise<void> {
  const read = isSqlite(from)
    ? sql<{ last: number }>`select seq as last from sqlite_sequence where name = ${table}`
    : sql<{ last: number | null }>`select pg_sequence_last_value(${sequenceOf(table, column)}) as last`;
  const last = (await read.execute(from)).rows[0]?.last;
  if (!last) return;
  if (isSqlite(to)) {
    await sql`delete from sqlite_sequence where name = ${table}`.execute(to);
    await sql`insert into sqlite_sequence (name, seq) values (${table}, ${sql.lit(last)})`.execute(to);
  } else {
    await sql`select setval(${sequenceOf(table, column)}, ${last})`.execute(to);
  }
}

async function copyTable(from: AnyDatabase, to: AnyDatabase, table: TableMetadata): Promise<number> {
  let count = 0;
  let difference = 0n;
  // Migrations put first rows in some tables.
  await to.deleteFrom(table.name).execute();
  for await (const rows of batchesOf(from, table)) {
    await to.insertInto(table.name).values(rows).execute();
    count += rows.length;
    difference += digestOf(rows);
  }
  for await (const rows of batchesOf(to, table)) difference -= digestOf(rows);
  if (difference !== 0n) throw new Error(`The copy of the table ${table.name} differs from the original.`);
  for (const { name, isAutoIncrementing } of table.columns) {
    if (isAutoIncrementing) await copyCounter(from, to, table.name, name);
  }
  return count;
}

/**
 * Copies every record between SQLite and PostgreSQL, either way, reads each back, and answers with their number.
 * Both are open transactions, on databases at the same migration.
 */
export async function copyClub(from: AnyDatabase, to: AnyDatabase): Promise<number> {
  // Links and triggers wait until the end, so tables can go in any order and nothing is done twice.
  const { rows: rules } = await (isSqlite(to) ? SQLITE_RULES : POSTGRES_RULES).execute(to);
  for (const { lift } of rules) await sql.raw(lift).execute(to);
  let count = 0;
  // The only table that SQLite lacks relays socket events, and keeps nothing.
  for (const table of await tablesOf(isSqlite(to) ? to : from)) count += await copyTable(from, to, table);
  for (const { reinstate } of rules) await sql.raw(reinstate).execute(to);
  return count;
}
