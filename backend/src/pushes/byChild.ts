import { among } from '../db/queries';
import { groupBy } from '../db/rows';
import { queuePush, type PushDraft } from '../outbox/pushes';
import type { Context } from '../platform/context';

/** Sends each guardian one alert for each of their children here, worded with that child's first name. */
export async function alertByChild(
  tx: Context,
  links: { userId: string; childId: string }[],
  about: Pick<PushDraft, 'topic' | 'subjectId'>,
  word: (firstName: string) => PushDraft['alert'],
): Promise<void> {
  const linksOf = groupBy(links, (link) => link.childId);
  const named = tx.db.selectFrom('children').select(['id', 'firstName']);
  for (const child of await named.where(among('id', [...linksOf.keys()])).execute()) {
    const guardianIds = linksOf.get(child.id)!.map((link) => link.userId);
    await queuePush(tx, guardianIds, { ...about, childId: child.id, alert: word(child.firstName) });
  }
}
