import { showClubTime } from '@academy/contract/clubTime';
import type { RsvpAnswer } from '@academy/contract/events';
import { reminderTiming, type ReminderSettings } from '@academy/contract/reminderPlan';
import type { ClubZone } from '@academy/contract/time';
import type { StoredEvent } from '../access/events';
import { guardianLinks, squadFollowerIds, type GuardianLink } from '../access/recipients';
import { readClub } from '../club/profile';
import { among } from '../db/queries';
import { groupBy, idsOf } from '../db/rows';
import { queuePush, withdrawPushes } from '../outbox/pushes';
import { stamp, type Context } from '../platform/context';
import { alertByChild } from '../pushes/byChild';
import { coverNews, NEAR_MS, usersYetToHear, type Details } from '../reminders/news';
import { overlapsOf, whoWasStoodDown, type JoiningRule, type Overlap } from './secondThoughts';

const HEADLINES = {
  cancelled: 'Cancelled',
  retimed: 'New time',
  moved: 'New venue',
  retimedAndMoved: 'New time and venue',
  soon: 'Coming up',
  added: 'New',
  siblingAdded: 'Now for another of your children',
  stillOn: 'Still on',
} as const;
type News = keyof typeof HEADLINES;

interface Guardian extends ReminderSettings {
  id: string;
  children: { childId: string; squadId: string; answer: RsvpAnswer | null }[];
}

async function guardiansOf(tx: Context, event: { id: string; squadIds: string[] }): Promise<Guardian[]> {
  const linksByUser = groupBy(await guardianLinks(tx, { squadIds: event.squadIds }), (link) => link.userId);
  const rsvps = await tx.db.selectFrom('rsvps').select(['childId', 'answer']).where('eventId', '=', event.id).execute();
  const answers = new Map(rsvps.map((rsvp) => [rsvp.childId, rsvp.answer]));
  const users = await tx.db
    .selectFrom('users')
    .select(['id', 'reminderLeadMin', 'remindersEnabled'])
    .where(among('id', [...linksByUser.keys()]))
    .execute();
  return users.map((user) => ({
    ...user,
    remindersEnabled: user.remindersEnabled === 1,
    children: (linksByUser.get(user.id) ?? []).map(({ childId, squadId }) => ({
      childId,
      squadId,
      answer: answers.get(childId) ?? null,
    })),
  }));
}

function tooLateToRemind(event: StoredEvent | null, guardian: Guardian, now: number): boolean {
  if (!event || Date.parse(event.startAt) <= now) return false;
  return guardian.children.some(({ squadId, answer }) => {
    const timing = reminderTiming({ ...event, cancelled: false, answer }, guardian, now);
    return event.squadIds.includes(squadId) && 'reason' in timing && timing.reason === 'passed';
  });
}

/** A later event goes onto the schedule quietly, unless the family has been told not to come at that time. */
async function joiningRule(tx: Context, event: StoredEvent): Promise<JoiningRule> {
  const wait = Date.parse(event.startAt) - tx.now();
  return wait > NEAR_MS ? whoWasStoodDown(tx, event) : () => wait > 0;
}

function expectedLinks(guardians: Guardian[]): { userId: string; childId: string }[] {
  return guardians.flatMap(({ id: userId, children }) =>
    children.filter(({ answer }) => answer !== 'not_going').map(({ childId }) => ({ userId, childId })),
  );
}

function moveBetween(before: StoredEvent, after: StoredEvent): News | null {
  const retimed = before.startAt !== after.startAt || before.endAt !== after.endAt;
  const moved = before.venueName !== after.venueName || before.venueAddress !== after.venueAddress;
  if (retimed) return moved ? 'retimedAndMoved' : 'retimed';
  return moved ? 'moved' : null;
}

/** Null when a silent re-sync is all that this guardian needs. */
function newsFor(
  guardian: Guardian,
  before: StoredEvent | null,
  after: StoredEvent,
  isNewsTo: JoiningRule,
  now: number,
): News | null {
  const knewOfIt = guardian.children.some((child) => before?.squadIds.includes(child.squadId));
  if (before && knewOfIt) {
    if (after.status === 'cancelled') {
      return guardian.children.some((child) => child.answer !== 'not_going') ? 'cancelled' : null;
    }
    const move = moveBetween(before, after);
    if (move) return move;
  }
  if (after.status === 'cancelled') return null;
  // A new event, an added squad or a longer lead can each put the reminder in the past before it was ever due.
  if (tooLateToRemind(after, guardian, now) && !tooLateToRemind(before, guardian, now)) return 'soon';
  // A sync stops the email about a new event, so the sync must have an alert to show.
  const joins = guardian.children.some((child) => !before?.squadIds.includes(child.squadId) && isNewsTo(child));
  if (!joins) return null;
  return knewOfIt ? 'siblingAdded' : 'added';
}

/** Child by child, since one sibling's squad can join or leave an event that the other's stays at. */
async function coverByEmail(
  tx: Context,
  before: StoredEvent | null,
  after: StoredEvent,
  isNewsTo: JoiningRule,
  soonIds: string[],
): Promise<void> {
  const subjectId = after.id;
  const links = await guardianLinks(tx, { squadIds: [...(before?.squadIds ?? []), ...after.squadIds] });
  const wasIn = ({ squadId }: GuardianLink): boolean => !!before?.squadIds.includes(squadId);
  const isIn = ({ squadId }: GuardianLink): boolean => after.status === 'scheduled' && after.squadIds.includes(squadId);
  const missesReminder = ({ userId }: GuardianLink): boolean => soonIds.includes(userId);

  const joining = links.filter((link) => isIn(link) && !wasIn(link) && (isNewsTo(link) || missesReminder(link)));
  await coverNews(tx, { kind: 'new', subjectId, before: null, after }, joining);
  if (!before) return;
  const leaving = links.filter((link) => wasIn(link) && !isIn(link));
  await coverNews(tx, { kind: 'changed', subjectId, before, after: null }, leaving);
  const staying = links.filter((link) => wasIn(link) && isIn(link));
  if (moveBetween(before, after)) await coverNews(tx, { kind: 'changed', subjectId, before, after }, staying);
  else await coverNews(tx, { kind: 'soon', subjectId, before: null, after }, staying.filter(missesReminder));
}

/** Names each child whose squad is taken off, since the guardian may still see the event. Answers with who was told. */
async function alertDropped(tx: Context, before: StoredEvent, after: StoredEvent, zone: ClubZone): Promise<string[]> {
  const squadIds = before.squadIds.filter((id) => !after.squadIds.includes(id));
  if (squadIds.length === 0 || before.startAt <= stamp(tx)) return [];
  const links = expectedLinks(await guardiansOf(tx, { ...before, squadIds }));
  await alertByChild(tx, links, { topic: 'events', subjectId: before.id }, (name) => ({
    title: `No longer on ${name}’s schedule: ${before.title}`,
    body: whenAndWhere(before, zone),
    path: '/schedule',
  }));
  return links.map((link) => link.userId);
}

function whenAndWhere(event: Details, zone: ClubZone): string {
  return `${showClubTime(event.startAt, zone, 'dayTime')} at ${event.venueName}`;
}

function queueAlert(
  tx: Context,
  userIds: string[],
  news: News,
  event: StoredEvent | Overlap,
  zone: ClubZone,
): Promise<void> {
  const alert = {
    title: `${HEADLINES[news]}: ${event.title}`,
    body: whenAndWhere(event, zone),
    path: `/events/${event.id}`,
  };
  return queuePush(tx, userIds, { topic: 'events', subjectId: event.id, alert });
}

/** For the squads that an event has lost. If it was added twice, that news alone would keep them from the other. */
async function tellStillOn(tx: Context, before: StoredEvent, after: StoredEvent, zone: ClubZone): Promise<void> {
  const squadIds = before.squadIds.filter((id) => after.status === 'cancelled' || !after.squadIds.includes(id));
  if (squadIds.length === 0) return;
  // A slip that is cancelled at once is never emailed, and so needs no word to go with it.
  const unheard = await usersYetToHear(tx, before.id);
  for (const other of await overlapsOf(tx, { ...before, squadIds }, 'scheduled')) {
    if (other.startAt <= stamp(tx)) continue;
    const links = expectedLinks(await guardiansOf(tx, other));
    const userIds = links.map((link) => link.userId);
    await queueAlert(tx, userIds, 'stillOn', other, zone);
    const emailed = links.filter((link) => unheard.has(link.userId));
    await coverNews(tx, { kind: 'soon', subjectId: other.id, before: null, after: other }, emailed);
  }
}

/** Queues a push for everyone who sees the event or saw it: an alert if it is news to them, else a re-sync. */
export async function tellOfEvent(tx: Context, before: StoredEvent | null, after: StoredEvent): Promise<void> {
  const followers = new Set(await squadFollowerIds(tx, after.squadIds));
  const dropped = before ? (await squadFollowerIds(tx, before.squadIds)).filter((id) => !followers.has(id)) : [];
  await withdrawPushes(tx, after.id, dropped);

  const isHistory = [before ?? after, after].every((event) => event.endAt <= stamp(tx));
  const guardians = isHistory ? [] : await guardiansOf(tx, after);
  const { zone } = await readClub(tx);
  const isNewsTo = await joiningRule(tx, after);
  const byNews = groupBy(guardians, (guardian) => newsFor(guardian, before, after, isNewsTo, tx.now()));
  for (const [news, group] of byNews) {
    if (!news) continue;
    const userIds = idsOf(group);
    await queueAlert(tx, userIds, news, after, zone);
    for (const id of userIds) followers.delete(id);
  }
  const alerted = before ? await alertDropped(tx, before, after, zone) : [];
  const unalerted = [...followers, ...dropped].filter((id) => !alerted.includes(id));
  await queuePush(tx, unalerted, { topic: 'events', subjectId: after.id });
  const soonIds = (byNews.get('soon') ?? []).map((guardian) => guardian.id);
  if (!isHistory) await coverByEmail(tx, before, after, isNewsTo, soonIds);
  if (before) await tellStillOn(tx, before, after, zone);
}
