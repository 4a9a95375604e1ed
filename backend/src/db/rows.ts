export function idsOf<Id>(rows: { id: Id }[]): Id[] {
  return rows.map((row) => row.id);
}

/** Reads what `string_agg(id, ',')` gathered. */
export function splitIds(gathered: string | null): string[] {
  return gathered?.split(',').sort() ?? [];
}

export function groupBy<Row, Key>(rows: Iterable<Row>, keyOf: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}
