import type { Child } from '@academy/contract/directory';
import type { Archived, SquadMove } from '@academy/contract/membership';
import { coachIdsOf } from '../access/recipients';
import type { Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { releaseBookingsOf } from '../bookings/release';
import { among } from '../db/queries';
import { idsOf } from '../db/rows';
import { announceChange } from '../people/announce';
import { readChild } from '../people/children';
import { checkDetails } from '../people/enrolment';
import { suspendUser } from '../people/suspension';
import { stamp, type Context } from '../platform/context';
import { invalid } from '../platform/refusals';

async function parentsLeftWithNone(tx: Context, guardianIds: string[]): Promise<string[]> {
  const stillGuardians = tx.db
    .selectFrom('guardianships')
    .innerJoin('children', 'children.id', 'guardianships.childId')
    .select('userId')
    .where(among('userId', guardianIds))
    .where('archivedAt', 'is', null);
  const parents = await tx.db
    .selectFrom('users')
    .select('id')
    .where(among('id', guardianIds))
    .where('role', '=', 'parent')
    .where('status', '<>', 'suspended')
    .where('id', 'not in', stillGuardians)
    .execute();
  return idsOf(parents);
}

export async function archiveChild(tx: Context, viewer: Viewer, id: string, endAccess: boolean): Promise<Archived> {
  const child = await readChild(tx, viewer, id);
  if (child.archivedAt) return { suspendedIds: [] };
  await releaseBookingsOf(tx, id);
  await tx.db
    .updateTable('children')
    .set({ archivedAt: stamp(tx) })
    .where('id', '=', id)
    .execute();
  await recordAct(tx, { action: 'child.archived', actorId: viewer.id, target: { type: 'child', id } });
  const suspendedIds = endAccess ? await parentsLeftWithNone(tx, child.guardianIds) : [];
  for (const userId of suspendedIds) await suspendUser(tx, viewer.id, userId);
  await announceChange(tx, [...child.guardianIds, ...(await coachIdsOf(tx, [child.squadId]))]);
  return { suspendedIds };
}

/** It lifts no suspension, since a parent may have been suspended for another reason. */
export async function restoreChild(tx: Context, viewer: Viewer, id: string): Promise<Child> {
  const child = await readChild(tx, viewer, id);
  if (!child.archivedAt) return child;
  await tx.db.updateTable('children').set({ archivedAt: null }).where('id', '=', id).execute();
  await recordAct(tx, { action: 'child.unarchived', actorId: viewer.id, target: { type: 'child', id } });
  await announceChange(tx, [...child.guardianIds, ...(await coachIdsOf(tx, [child.squadId]))]);
  return readChild(tx, viewer, id);
}

export async function moveChildren(tx: Context, viewer: Viewer, move: SquadMove): Promise<{ moved: number }> {
  const { childIds, squadId } = move;
  await checkDetails(tx, { squadId });
  const children = await tx.db
    .selectFrom('children')
    .select(['id', 'squadId'])
    .where(among('id', childIds))
    .where('archivedAt', 'is', null)
    .execute();
  if (children.length < childIds.length) throw invalid('childIds', 'Children must all be current members of the club.');
  const movers = children.filter((child) => child.squadId !== squadId);
  if (movers.length === 0) return { moved: 0 };

  const moverIds = idsOf(movers);
  await tx.db.updateTable('children').set({ squadId }).where(among('id', moverIds)).execute();
  for (const { id, squadId: from } of movers) {
    const detail = { from, to: squadId };
    await recordAct(tx, { action: 'child.moved', actorId: viewer.id, target: { type: 'child', id }, detail });
  }
  const links = await tx.db.selectFrom('guardianships').select('userId').where(among('childId', moverIds)).execute();
  const coachIds = await coachIdsOf(tx, [squadId, ...movers.map((child) => child.squadId)]);
  await announceChange(tx, [...new Set([...links.map((link) => link.userId), ...coachIds])]);
  return { moved: movers.length };
}
