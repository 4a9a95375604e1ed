import { among } from '../db/queries';
import type { Context } from '../platform/context';

/** Those of the notes that any guardian has read. */
export async function readNoteIds(ctx: Context, noteIds: string[]): Promise<Set<string>> {
  const rows = await ctx.db.selectFrom('noteReads').select('feedbackId').where(among('feedbackId', noteIds)).execute();
  return new Set(rows.map((row) => row.feedbackId));
}
