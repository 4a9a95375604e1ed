import type { Feedback } from '@academy/contract/feedback';
import { sql, type Expression, type SqlBool } from 'kysely';
import { ALWAYS, among } from '../db/queries';
import { readablePlayers } from './feedback';
import { isGuardianOf } from './standing';
import type { Viewer } from './viewer';

/** Whether the viewer reads this note as the child's family, and so marks it read and may send the answer. */
export function readsAsFamily(viewer: Viewer, note: Pick<Feedback, 'childId' | 'visibility'>): boolean {
  return note.visibility === 'shared' && isGuardianOf(viewer, note.childId);
}

/**
 * A condition on `childAnswers` joined to `children`. A child may tell one guardian something about the other,
 * so a guardian gets only the answers that they sent.
 */
export function readableAnswers(viewer: Viewer): Expression<SqlBool> {
  if (viewer.role === 'admin') return ALWAYS;
  const coached = among('children.squadId', viewer.coachedSquadIds);
  const sentOrCoached = sql`("childAnswers"."guardianId" = ${viewer.id} or ${coached})`;
  return sql`(${readablePlayers(viewer)} and "childAnswers".status = 'delivered' and ${sentOrCoached})`;
}

export function removesAnswers(viewer: Viewer): boolean {
  return viewer.role === 'admin';
}
