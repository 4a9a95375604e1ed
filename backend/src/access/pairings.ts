import { among } from '../db/queries';
import type { Context } from '../platform/context';
import { activeUserIds, coachIdsOf, guardianLinks, type GuardianLink } from './recipients';
import type { Viewer } from './viewer';

export interface Pairing {
  guardianId: string;
  staffId: string;
  childId: string | null;
}

async function pairingsAsGuardian(ctx: Context, viewer: Viewer): Promise<Pairing[]> {
  if (viewer.role !== 'parent' && viewer.children.length === 0) return [];
  const adminIds = await activeUserIds(ctx, 'admin');
  const pairings: Pairing[] = adminIds.map((staffId) => ({ guardianId: viewer.id, staffId, childId: null }));
  for (const child of viewer.children) {
    const staffIds = new Set([...(await coachIdsOf(ctx, [child.squadId])), ...adminIds]);
    for (const staffId of staffIds) pairings.push({ guardianId: viewer.id, staffId, childId: child.id });
  }
  return pairings;
}

function pairingsAsCoach(viewer: Viewer, links: GuardianLink[]): Pairing[] {
  return links.map((link) => ({ guardianId: link.userId, staffId: viewer.id, childId: link.childId }));
}

/** An admin may write to any parent or guardian, about a child of theirs or about anything else. */
async function pairingsAsAdmin(ctx: Context, viewer: Viewer, userIds: string[]): Promise<Pairing[]> {
  const links = await guardianLinks(ctx, { userIds });
  const parents = await ctx.db
    .selectFrom('users')
    .select(['id', 'role', 'status'])
    .where(among('id', userIds))
    .execute();
  const parentIds = parents.filter((user) => user.role === 'parent' && user.status === 'active').map(({ id }) => id);
  const anyTopicIds = new Set([...parentIds, ...links.map((link) => link.userId)]);
  const anyTopic = [...anyTopicIds].map((guardianId) => ({ guardianId, staffId: viewer.id, childId: null }));
  return [...anyTopic, ...pairingsAsCoach(viewer, links)];
}

/**
 * The conversations that the viewer may start. Each joins one guardian to one member of staff. An admin could start
 * thousands, so theirs as staff are worked out only with `candidateIds`.
 */
export async function allowedPairings(ctx: Context, viewer: Viewer, candidateIds: string[]): Promise<Pairing[]> {
  const asStaff =
    viewer.role === 'admin'
      ? await pairingsAsAdmin(ctx, viewer, candidateIds)
      : pairingsAsCoach(viewer, await guardianLinks(ctx, { squadIds: viewer.coachedSquadIds }));
  const pairings = [...(await pairingsAsGuardian(ctx, viewer)), ...asStaff];
  return pairings.filter((pairing) => pairing.guardianId !== pairing.staffId);
}
