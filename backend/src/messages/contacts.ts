import type { Paged } from '@academy/contract/http';
import type { Contact, ContactsQuery, Correspondent } from '@academy/contract/messages';
import { allowedPairings, type Pairing } from '../access/pairings';
import { coachIdsOf, guardianIdsOf } from '../access/recipients';
import type { Viewer } from '../access/viewer';
import { groupBy } from '../db/rows';
import type { Context } from '../platform/context';
import { childNamesById, correspondentsById } from './directory';

export function otherParty(viewer: Viewer, pairing: Pairing): string {
  return pairing.guardianId === viewer.id ? pairing.staffId : pairing.guardianId;
}

/** An admin is offered once, for any topic. Anyone else is offered once for each child who connects them. */
function worthOffering(pairings: Pairing[], runsClub: boolean): Pairing[] {
  const preferred = pairings.filter((pairing) => (pairing.childId === null) === runsClub);
  return [...new Map((preferred.length > 0 ? preferred : pairings).map((each) => [each.childId, each])).values()];
}

/** At least the pairings of the first `count` people in the list. */
async function leadingPairings(ctx: Context, viewer: Viewer, count: number): Promise<Pairing[]> {
  if (viewer.role !== 'admin') return allowedPairings(ctx, viewer, []);
  const ownSquadIds = viewer.children.map((child) => child.squadId);
  const ownCoachIds = await coachIdsOf(ctx, ownSquadIds);
  const byName = ctx.db.selectFrom('users').select('id').orderBy('plainName').orderBy('id');
  for (let looked = count * 2; ; looked *= 2) {
    const ids = (await byName.limit(looked).execute()).map((user) => user.id);
    const pairings = await allowedPairings(ctx, viewer, [...ownCoachIds, ...ids]);
    const guardianIds = new Set(pairings.map((pairing) => pairing.guardianId));
    if (ids.length < looked || guardianIds.size > count + ownCoachIds.length) return pairings;
  }
}

async function pairingsAbout(ctx: Context, viewer: Viewer, childId: string): Promise<Pairing[]> {
  const pairings = await allowedPairings(ctx, viewer, await guardianIdsOf(ctx, childId));
  return pairings.filter((pairing) => pairing.childId === childId);
}

/** The viewer's own coaches come first, then the admins, then the families they look after, each by name. */
export async function listContacts(ctx: Context, viewer: Viewer, query: ContactsQuery): Promise<Paged<Contact>> {
  const start = Number(query.cursor ?? 0);
  const end = start + query.limit;
  const pairings = await (query.childId
    ? pairingsAbout(ctx, viewer, query.childId)
    : leadingPairings(ctx, viewer, end + 1));
  const byPerson = groupBy(pairings, (pairing) => otherParty(viewer, pairing));
  const people = await correspondentsById(ctx, [...byPerson.keys()]);
  const childNames = await childNamesById(
    ctx,
    pairings.map((pairing) => pairing.childId),
  );
  const rank = ({ id, role }: Correspondent): number =>
    byPerson.get(id)?.some((pairing) => pairing.staffId === id) ? Number(role === 'admin') : 2;
  const contacts = [...people.values()]
    .sort((a, b) => rank(a) - rank(b))
    .flatMap((person) =>
      worthOffering(byPerson.get(person.id) ?? [], person.role === 'admin')
        .map(({ childId }) => ({ ...person, childId, childName: childNames.get(childId) ?? null }))
        .sort((a, b) => `${a.childName} ${a.childId}`.localeCompare(`${b.childName} ${b.childId}`)),
    );
  return { items: contacts.slice(start, end), nextCursor: end < contacts.length ? String(end) : null };
}
