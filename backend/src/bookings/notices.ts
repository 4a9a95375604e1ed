import { showClubTime } from '@academy/contract/clubTime';
import { guardianLinks } from '../access/recipients';
import { readClub } from '../club/profile';
import { queuePush } from '../outbox/pushes';
import type { Context } from '../platform/context';
import { alertByChild } from '../pushes/byChild';
import { coverNews, type Details, type News } from '../reminders/news';

const HEADLINES = {
  promoted: (name: string) => `${name} has a place`,
  moved: (name: string) => `${name}’s session has changed`,
  sessionCancelled: (name: string) => `${name}’s session is cancelled`,
  bookingCancelled: (name: string) => `The club cancelled ${name}’s booking`,
};

function asNews(news: keyof typeof HEADLINES, session: Details, before: Details): Omit<News, 'subjectId'> {
  if (news === 'promoted') return { kind: 'promoted', before: null, after: session };
  return { kind: 'changed', before, after: news === 'moved' ? session : null };
}

async function confirmedChildIds(tx: Context, sessionId: string): Promise<string[]> {
  const confirmed = tx.db.selectFrom('bookings').where('sessionId', '=', sessionId).where('status', '=', 'confirmed');
  return (await confirmed.select('childId').execute()).map((booking) => booking.childId);
}

/** Alerts every guardian of each child, by email too if no phone of theirs confirms. A move says what came `before`. */
export async function alertFamilies(
  tx: Context,
  session: Details & { id: string },
  childIds: string[],
  news: keyof typeof HEADLINES,
  before: Details = session,
): Promise<void> {
  if (childIds.length === 0) return;
  const when = showClubTime(session.startAt, (await readClub(tx)).zone, 'dayTime');
  const body = `${session.title}, ${when} at ${session.venueName}`;
  const links = await guardianLinks(tx, { childIds });
  await alertByChild(tx, links, { topic: 'bookings', subjectId: session.id }, (name) => ({
    title: HEADLINES[news](name),
    body,
    path: '/bookings',
  }));
  // A child on the waitlist is not about to turn up, and a promotion gives the details as they are then.
  const emailedIds = news === 'moved' ? await confirmedChildIds(tx, session.id) : childIds;
  const emailed = links.filter((link) => emailedIds.includes(link.childId));
  await coverNews(tx, { subjectId: session.id, ...asNews(news, session, before) }, emailed);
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
