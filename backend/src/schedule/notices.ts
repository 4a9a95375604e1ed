import { showClubTime } from '@academy/contract/clubTime';
import type { RsvpAnswer } from '@academy/contract/events';
import { reminderTiming, type ReminderSettings } from '@academy/contract/reminderPlan';
import type { StoredEvent } from '../access/events';
import { activeUserIds, coachIdsOf, guardianLinks } from '../access/recipients';
import { readClub } from '../club/profile';
import { among, groupBy } from '../db/queries';
import { queuePush, withdrawPushes } from '../outbox/pushes';
import { stamp, type Context } from '../platform/context';

const HEADLINES = {
  cancelled: 'Cancelled',
  retimed: 'New time',
  moved: 'New venue',
  retimedAndMoved: 'New time and venue',
  soon: 'Coming up',
} as const;
type News = keyof typeof HEADLINES;

interface Guardian extends ReminderSettings {
  id: string;
  children: { squadId: string; answer: RsvpAnswer | null }[];
}

async function guardiansOf(tx: Context, event: StoredEvent): Promise<Guardian[]> {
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

/** Null when a silent re-sync is all that this guardian needs. */
function newsFor(guardian: Guardian, before: StoredEvent | null, after: StoredEvent, now: number): News | null {
  const knewOfIt = guardian.children.some((child) => before?.squadIds.includes(child.squadId));
  if (before && knewOfIt) {
    if (after.status === 'cancelled') {
      return guardian.children.some((child) => child.answer !== 'not_going') ? 'cancelled' : null;
    }
    const retimed = before.startAt !== after.startAt || before.endAt !== after.endAt;
    const moved = before.venueName !== after.venueName || before.venueAddress !== after.venueAddress;
    if (retimed) return moved ? 'retimedAndMoved' : 'retimed';
    if (moved) return 'moved';
  }
  // A new event, an added squad or a longer lead can each put the reminder in the past before it was ever due.
  const missesReminder = tooLateToRemind(after, guardian, now) && !tooLateToRemind(before, guardian, now);
  return after.status === 'scheduled' && missesReminder ? 'soon' : null;
}

async function followersOf(tx: Context, squadIds: string[]): Promise<Set<string>> {
  const guardianIds = (await guardianLinks(tx, { squadIds })).map((link) => link.userId);
  return new Set([...guardianIds, ...(await coachIdsOf(tx, squadIds)), ...(await activeUserIds(tx, 'admin'))]);
}

/** Queues one push for everyone who sees the event or saw it: an alert if it is news to them, else a re-sync. */
export async function tellOfEvent(tx: Context, before: StoredEvent | null, after: StoredEvent): Promise<void> {
  const about = { topic: 'events', subjectId: after.id } as const;
  const followers = await followersOf(tx, after.squadIds);
  const dropped = before ? [...(await followersOf(tx, before.squadIds))].filter((id) => !followers.has(id)) : [];
  await withdrawPushes(tx, after.id, dropped);

  const isHistory = [before ?? after, after].every((event) => event.endAt <= stamp(tx));
  const guardians = isHistory ? [] : await guardiansOf(tx, after);
  const { zone } = await readClub(tx);
  const body = `${showClubTime(after.startAt, zone, 'dayTime')} at ${after.venueName}`;
  for (const [news, group] of groupBy(guardians, (guardian) => newsFor(guardian, before, after, tx.now()))) {
    if (!news) continue;
    const userIds = group.map((guardian) => guardian.id);
    const alert = { title: `${HEADLINES[news]}: ${after.title}`, body, path: `/events/${after.id}` };
    await queuePush(tx, userIds, { ...about, alert });
    for (const id of userIds) followers.delete(id);
  }
  await queuePush(tx, [...followers, ...dropped], about);
}
