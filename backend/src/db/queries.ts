import type { Instant } from '@academy/contract/fields';
import { expressionBuilder, sql, type Expression, type Insertable, type Kysely, type SqlBool } from 'kysely';
import type { Tables } from './tables';

export const ALWAYS: Expression<SqlBool> = sql`1 = 1`;
export const NEVER: Expression<SqlBool> = sql`1 = 0`;

const compare = expressionBuilder<Tables>();

/** `column in (…)`, which PostgreSQL would reject for an empty list. */
export function among(column: string, values: readonly (string | number)[]): Expression<SqlBool> {
  return values.length === 0 ? NEVER : compare(sql.ref(column), 'in', values);
}

/** Whether each of these different ids is a row of the table. */
export async function allExist(db: Kysely<Tables>, table: 'squads' | 'users', ids: string[]): Promise<boolean> {
  return (await db.selectFrom(table).select('id').where(among('id', ids)).execute()).length >= ids.length;
}

const ROWS_PER_STATEMENT = 500;

/** Inserts any number of rows, none included, within both databases' limits on parameters. */
export async function insertAll<Name extends keyof Tables>(
  db: Kysely<Tables>,
  table: Name,
  rows: Insertable<Tables[Name]>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_PER_STATEMENT))
      .execute();
  }
}

/** A condition on `events` or `sessions`: those that end after `at`, found without reading the years before it. */
export function endsAfter(table: 'events' | 'sessions', at: Instant): Expression<SqlBool> {
  const day = at.slice(0, 10);
  // One that began on an earlier day runs overnight, and those few have an index of their own.
  return sql`("endAt" > ${at} and "startAt" >= coalesce((
    select min("startAt" || '') from ${sql.table(table)}
    where substr("startAt", 1, 10) <> substr("endAt", 1, 10) and "endAt" > ${at} and "startAt" || '' < ${day}), ${day}))`;
}
