import { sql } from 'kysely';
import { readsAsFamily } from '../access/story';
import type { Viewer } from '../access/viewer';
import { among } from '../db/queries';
import { readFeedback } from '../feedback/reading';
import { stamp, type Context } from '../platform/context';
import { forbidden } from '../platform/refusals';

const STILL_GUARDIAN = sql`exists (select 1 from feedback join guardianships g on g."childId" = feedback."childId"
  where feedback.id = "feedbackId" and g."userId" = "noteReads"."userId")`;

/** Those of the notes that any present guardian has read, or that one guardian has. */
export async function readNoteIds(ctx: Context, noteIds: string[], userId?: string): Promise<Set<string>> {
  const { rows } = await sql<{ feedbackId: string }>`
    select "feedbackId" from "noteReads"
    where ${among('feedbackId', noteIds)} and ${userId ? sql`"userId" = ${userId}` : STILL_GUARDIAN}`.execute(ctx.db);
  return new Set(rows.map((row) => row.feedbackId));
}

export async function markRead(tx: Context, viewer: Viewer, noteId: string): Promise<void> {
  const note = await readFeedback(tx, viewer, noteId);
  if (!readsAsFamily(viewer, note)) throw forbidden('Only a guardian of this player can mark their feedback as read.');
  await tx.db
    .insertInto('noteReads')
    .values({ feedbackId: note.id, userId: viewer.id, readAt: stamp(tx) })
    .onConflict((existing) => existing.doNothing())
    .execute();
}
