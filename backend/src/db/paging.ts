import type { Paged } from '@academy/contract/http';
import { sql, type Expression, type SqlBool } from 'kysely';
import { invalid } from '../platform/refusals';
import { ALWAYS } from './queries';

type SortKey = (string | number)[];

/** Makes a page from a query that asked for `limit + 1` rows. `sortKey` gives the columns it was ordered by. */
export function toPage<Row>(rows: Row[], limit: number, sortKey: (row: Row) => SortKey): Paged<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(sortKey(last).join('\n')).toString('base64url') : null,
  };
}

type SortColumns = Record<string, 'text' | 'integer'>;

/** The sort key inside a cursor from `toPage`. Each column is named with its type, in sort order. */
export function readCursor(cursor: string, columns: SortColumns): SortKey {
  const types = Object.values(columns);
  const parts = Buffer.from(cursor, 'base64url').toString().split('\n');
  const fits = (part: string, index: number): boolean =>
    types[index] === 'integer' ? /^\d{1,9}$/.test(part) : !part.includes('\0');
  if (parts.length !== types.length || !parts.every(fits)) {
    throw invalid('cursor', 'Cursor must come from an earlier page of this list.');
  }
  return parts.map((part, index) => (types[index] === 'integer' ? Number(part) : part));
}

/** The rows that follow a cursor. */
export function pastCursor(
  cursor: string | undefined,
  direction: 'asc' | 'desc',
  columns: SortColumns,
): Expression<SqlBool> {
  if (!cursor) return ALWAYS;
  const names = sql.join(Object.keys(columns).map((column) => sql.ref(column)));
  const values = sql.join(readCursor(cursor, columns));
  return direction === 'asc' ? sql`(${names}) > (${values})` : sql`(${names}) < (${values})`;
}
