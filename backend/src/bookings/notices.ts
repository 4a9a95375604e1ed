import type { BookableSession } from '@academy/contract/bookings';
import { showClubTime } from '@academy/contract/clubTime';
import { guardianLinks } from '../access/recipients';
import { readClub } from '../club/profile';
import { among, groupBy } from '../db/queries';
import { queuePush } from '../outbox/pushes';
import type { Context } from '../platform/context';

const HEADLINES = {
  promoted: (name: string) => `${name} has a place`,
  moved: (name: string) => `${name}’s session has changed`,
  sessionCancelled: (name: string) => `${name}’s session is cancelled`,
  bookingCancelled: (name: string) => `The club cancelled ${name}’s booking`,
};

/** Alerts every guardian of each child. */
export async function alertFamilies(
  tx: Context,
  session: Pick<BookableSession, 'id' | 'title' | 'startAt' | 'venueName'>,
  childIds: string[],
  news: keyof typeof HEADLINES,
): Promise<void> {
  if (childIds.length === 0) return;
  const when = showClubTime(session.startAt, (await readClub(tx)).zone, 'dayTime');
  const body = `${session.title}, ${when} at ${session.venueName}`;
  const linksOf = groupBy(await guardianLinks(tx, { childIds }), (link) => link.childId);
  const children = await tx.db
    .selectFrom('children')
    .select(['id', 'firstName'])
    .where(among('id', childIds))
    .execute();
  for (const child of children) {
    const guardianIds = (linksOf.get(child.id) ?? []).map((link) => link.userId);
    const alert = { title: HEADLINES[news](child.firstName), body, path: '/bookings' };
    await queuePush(tx, guardianIds, { topic: 'bookings', subjectId: session.id, childId: child.id, alert });
  }
}

/** Silently refreshes these children's guardians, and the other users given. */
export async function refreshFamilies(
  tx: Context,
  sessionId: string,
  childIds: string[],
  otherIds: string[],
): Promise<void> {
  const guardianIds = (await guardianLinks(tx, { childIds })).map((link) => link.userId);
  await queuePush(tx, [...new Set([...guardianIds, ...otherIds])], { topic: 'bookings', subjectId: sessionId });
}
