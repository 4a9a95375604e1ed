import { among } from '../db/queries';
import type { Context } from '../platform/context';

interface LastNote {
  squadId: string;
  /** Null for a player with no shared note. */
  noteId: string | null;
  sharedAt: string | null;
}

/** One row for each current player of these squads. */
export function lastSharedNotes(ctx: Context, squadIds: string[]): Promise<LastNote[]> {
  return ctx.db
    .selectFrom('children')
    .leftJoin('feedback as last', (join) =>
      join.on('last.id', '=', (eb) =>
        eb
          .selectFrom('feedback')
          .select('feedback.id')
          .whereRef('feedback.childId', '=', 'children.id')
          .where('feedback.visibility', '=', 'shared')
          .orderBy('feedback.datedAt', 'desc')
          .orderBy('feedback.id', 'desc')
          .limit(1),
      ),
    )
    .select(['squadId', 'last.id as noteId', 'last.datedAt as sharedAt'])
    .where(among('squadId', squadIds))
    .where('archivedAt', 'is', null)
    .execute();
}

export function noteIdsOf(notes: LastNote[]): string[] {
  return notes.flatMap(({ noteId }) => noteId ?? []);
}
