import type { Paged } from '@academy/contract/http';
import type { Contact, ContactsQuery } from '@academy/contract/messages';
import { allowedPairings, type Pairing } from '../access/messages';
import type { Viewer } from '../access/viewer';
import { groupBy } from '../db/queries';
import { naturalOrder } from '../people/me';
import type { Context } from '../platform/context';
import { childNamesById, correspondentsById } from './directory';

const ROLE_ORDER = { coach: 0, admin: 1, parent: 2 };

export function otherParty(viewer: Viewer, pairing: Pairing): string {
  return pairing.guardianId === viewer.id ? pairing.staffId : pairing.guardianId;
}

/** An admin is offered once, for any topic. Anyone else is offered once for each child who connects them. */
function worthOffering(pairings: Pairing[], runsClub: boolean): Pairing[] {
  const preferred = pairings.filter((pairing) => (pairing.childId === null) === runsClub);
  return [...new Map((preferred.length > 0 ? preferred : pairings).map((each) => [each.childId, each])).values()];
}

export async function listContacts(ctx: Context, viewer: Viewer, query: ContactsQuery): Promise<Paged<Contact>> {
  const pairings = (await allowedPairings(ctx, viewer)).filter(
    (pairing) => !query.childId || pairing.childId === query.childId,
  );
  const byPerson = groupBy(pairings, (pairing) => otherParty(viewer, pairing));
  const people = await correspondentsById(ctx, [...byPerson.keys()]);
  const childNames = await childNamesById(
    ctx,
    pairings.map((pairing) => pairing.childId),
  );
  const sortKey = (contact: Contact): string =>
    [ROLE_ORDER[contact.role], contact.displayName, contact.childName, contact.id, contact.childId].join(' ');
  const contacts = [...people.values()]
    .flatMap((person) =>
      worthOffering(byPerson.get(person.id) ?? [], person.role === 'admin').map(({ childId }) => ({
        ...person,
        childId,
        childName: childNames.get(childId) ?? null,
      })),
    )
    .sort((a, b) => naturalOrder(sortKey(a), sortKey(b)));
  const start = Number(query.cursor ?? 0);
  const end = start + query.limit;
  return { items: contacts.slice(start, end), nextCursor: end < contacts.length ? String(end) : null };
}
