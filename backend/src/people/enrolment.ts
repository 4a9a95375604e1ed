import type { Child, ChildChange, NewChild } from '@academy/contract/directory';
import { linkChanges, type LinkChanges } from '@academy/contract/links';
import { childName } from '@academy/contract/people';
import { checkChangesChild } from '../access/people';
import { coachIdsOf } from '../access/recipients';
import type { Viewer } from '../access/viewer';
import { recordAct } from '../audit/record';
import { plainName } from '../db/plainNames';
import { allExist, among, insertAll } from '../db/queries';
import { newId, type Context } from '../platform/context';
import { invalid } from '../platform/refusals';
import { announceChange } from './announce';
import { readChild } from './children';
import { recordLinks } from './links';

export async function checkDetails(tx: Context, { birthYear, squadId, guardianIds = [] }: ChildChange): Promise<void> {
  if (birthYear && birthYear > new Date(tx.now()).getUTCFullYear()) {
    throw invalid('birthYear', 'Birth year cannot be in the future.');
  }
  if (squadId && !(await allExist(tx.db, 'squads', [squadId]))) {
    throw invalid('squadId', 'Squad must be one of the club’s squads.');
  }
  if (!(await allExist(tx.db, 'users', guardianIds))) throw invalid('guardianIds', 'Guardians must be invited first.');
}

async function relink(tx: Context, actorId: string, childId: string, changes: LinkChanges): Promise<void> {
  await tx.db
    .deleteFrom('guardianships')
    .where('childId', '=', childId)
    .where(among('userId', changes.removed))
    .execute();
  await insertAll(
    tx.db,
    'guardianships',
    changes.added.map((userId) => ({ childId, userId })),
  );
  await recordLinks(tx, 'guardian', { actorId, target: { type: 'child', id: childId } }, changes);
}

export async function addChild(tx: Context, viewer: Viewer, child: NewChild): Promise<Child> {
  await checkDetails(tx, child);
  const { guardianIds, ...profile } = child;
  const id = newId();
  await insertAll(tx.db, 'children', [{ id, ...profile, plainName: plainName(childName(profile)) }]);
  await recordAct(tx, {
    action: 'child.added',
    actorId: viewer.id,
    target: { type: 'child', id },
    detail: { squadId: child.squadId },
  });
  await relink(tx, viewer.id, id, linkChanges([], guardianIds));
  await announceChange(tx, [...guardianIds, ...(await coachIdsOf(tx, [child.squadId]))]);
  return readChild(tx, viewer, id);
}

export async function changeChild(tx: Context, viewer: Viewer, id: string, change: ChildChange): Promise<Child> {
  await checkChangesChild(tx, viewer, id);
  await checkDetails(tx, change);
  const before = await readChild(tx, viewer, id);
  const { firstName, lastInitial, birthYear, squadId, guardianIds } = { ...before, ...change };
  const edited = firstName !== before.firstName || lastInitial !== before.lastInitial || birthYear !== before.birthYear;
  const moved = squadId !== before.squadId;
  const links = linkChanges(before.guardianIds, guardianIds);
  if (!edited && !moved && links.added.length + links.removed.length === 0) return before;

  const act = { actorId: viewer.id, target: { type: 'child', id } } as const;
  await tx.db
    .updateTable('children')
    .set({ firstName, lastInitial, birthYear, squadId, plainName: plainName(childName({ firstName, lastInitial })) })
    .where('id', '=', id)
    .execute();
  if (edited) await recordAct(tx, { ...act, action: 'child.edited' });
  if (moved) await recordAct(tx, { ...act, action: 'child.moved', detail: { from: before.squadId, to: squadId } });
  await relink(tx, viewer.id, id, links);
  const coachIds = await coachIdsOf(tx, [before.squadId, squadId]);
  await announceChange(tx, [...before.guardianIds, ...links.added, ...coachIds]);
  return readChild(tx, viewer, id);
}
