import { ageStage, type AgeStage } from '@academy/contract/ageStage';
import type { Player } from '@academy/contract/feedback';
import type { Viewer } from '../access/viewer';
import { readPlayer, writablePlayer } from '../feedback/players';
import type { Context } from '../platform/context';
import { resyncReaders } from './announce';

/** Shared notes keep their stage. The coach's own drafts are still being written, so they follow. */
export async function chooseStage(
  tx: Context,
  viewer: Viewer,
  childId: string,
  chosen: AgeStage | null,
): Promise<Player> {
  const insteadOf = ageStage(await writablePlayer(tx, viewer, childId), tx.now());
  const stage = chosen ?? insteadOf;
  await tx.db.deleteFrom('stageOverrides').where('childId', '=', childId).execute();
  if (stage !== insteadOf) await tx.db.insertInto('stageOverrides').values({ childId, stage, insteadOf }).execute();
  await tx.db
    .updateTable('feedback')
    .set({ stage })
    .where('childId', '=', childId)
    .where('coachId', '=', viewer.id)
    .where('visibility', '=', 'draft')
    .execute();
  await resyncReaders(tx, childId);
  return readPlayer(tx, viewer, childId);
}
