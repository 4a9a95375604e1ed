import { deburr } from 'es-toolkit/string';
import { sql, type Expression, type SqlBool } from 'kysely';
import { ALWAYS } from './queries';

/** The form of a name that is sorted and searched. SQLite and PostgreSQL disagree on both beyond plain letters. */
export function plainName(name: string): string {
  return deburr(name).normalize().toLowerCase().replace(/\s+/g, ' ');
}

/** A squad's plain name. Each number is led by its length, which puts U8 before U10. */
export function numberedName(name: string): string {
  return plainName(name).replace(/\d+/g, (digits) => `${Math.min(digits.length, 9)}${digits}`);
}

/** The rows in which every word of the search occurs, ignoring case and accents. `holds` tests one `like` pattern. */
export function matchingSearch(
  search: string | undefined,
  holds: (pattern: Expression<string>, word: string) => Expression<SqlBool>,
): Expression<SqlBool> {
  if (!search) return ALWAYS;
  const conditions = plainName(search)
    .split(' ')
    .map((word) => holds(sql`${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`, word));
  return sql`(${sql.join(conditions, sql` and `)})`;
}
