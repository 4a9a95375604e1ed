import { hash } from 'node:crypto';
import { sql, type TableMetadata } from 'kysely';
import { isSqlite } from '../db/columns';
import type { AnyDatabase } from '../db/discover';

type Row = Record<string, unknown>;

/** Few enough to hold in memory when each row is an image, and to fit either database's limit on parameters. */
function batchSize({ columns }: TableMetadata): number {
  return columns.some(({ dataType }) => /blob|bytea/i.test(dataType)) ? 10 : 300;
}

/** Reads a table of any size. On PostgreSQL it needs a transaction. */
export async function* batchesOf(db: AnyDatabase, table: TableMetadata): AsyncGenerator<Row[]> {
  const size = batchSize(table);
  const query = db.selectFrom(table.name).select(table.columns.map(({ name }) => name));
  if (isSqlite(db)) {
    const batch: Row[] = [];
    for await (const row of query.stream()) if (batch.push(row) === size) yield batch.splice(0);
    if (batch.length > 0) yield batch;
    return;
  }
  await sql`declare records no scroll cursor for ${query}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(size)} from records`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close records`.execute(db);
}

/** A digest of rows that does not depend on their order, which differs between the databases. */
export function digestOf(rows: Row[]): bigint {
  const withBytesHashed = (value: unknown): unknown => (Buffer.isBuffer(value) ? [hash('sha256', value)] : value);
  return rows.reduce(
    (sum, row) => sum + BigInt(`0x${hash('sha256', JSON.stringify(Object.values(row).map(withBytesHashed)))}`),
    0n,
  );
}
