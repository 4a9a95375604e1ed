import type { Paged, PageQuery } from '@academy/contract/http';
import { toPage } from '../db/queries';
import { invalid } from '../platform/refusals';
import { naturalOrder } from './me';

// Names are searched and sorted here because SQLite and PostgreSQL disagree on both beyond ASCII.

function fold(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Whether every word of the search occurs in one of the texts, ignoring case and accents. */
export function matchesSearch(search: string | undefined, texts: string[]): boolean {
  if (!search) return true;
  const haystack = fold(texts.join(' '));
  return fold(search)
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}

type Place = [id: string, name: string];

function compare(a: Place, b: Place): number {
  return naturalOrder(a[1], b[1]) || Number(a[0] > b[0]) - Number(a[0] < b[0]);
}

function readCursor(cursor: string): Place {
  const [id, ...name] = Buffer.from(cursor, 'base64url').toString().split('\n');
  if (!id || name.length === 0) throw invalid('cursor', 'Cursor must come from an earlier page of this list.');
  return [id, name.join('\n')];
}

export function pageByName<Row extends { id: string }>(
  rows: Row[],
  { cursor, limit }: PageQuery,
  nameOf: (row: Row) => string,
): Paged<Row> {
  const placeOf = (row: Row): Place => [row.id, nameOf(row)];
  const after = cursor ? readCursor(cursor) : null;
  const remaining = rows.filter((row) => !after || compare(placeOf(row), after) > 0);
  remaining.sort((a, b) => compare(placeOf(a), placeOf(b)));
  return toPage(remaining, limit, placeOf);
}
