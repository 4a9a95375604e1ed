import type { Instant } from '@academy/contract/fields';
import { HOUR_MS, MINUTE_MS } from '@academy/contract/time';
import type { Insertable } from 'kysely';
import { among, insertAll } from '../db/queries';
import type { Tables } from '../db/tables';
import type { NewsKind, Notice } from '../db/tables/notices';
import { stamp, type Context } from '../platform/context';
import { NEWS_KINDS, readHeld } from './held';
import { CONFIRM_MS, confirmBy, CORRECT_AHEAD_MS, EARLY_MS, GRACE_MS, shift, TAKES_EMAIL } from './rules';

export const NEAR_MS = 48 * HOUR_MS;

/** Where and when an event or a session is. */
export interface Details {
  title: string;
  startAt: Instant;
  endAt: Instant;
  venueName: string;
  venueAddress?: string;
}

export interface News {
  kind: NewsKind;
  subjectId: string;
  /** Null unless the kind is `changed`. */
  before: (Details & { reminderLeadMin?: number | null }) | null;
  /** Null when the children are no longer expected. */
  after: Details | null;
}

export function packDetails({ title, startAt, endAt, venueName, venueAddress }: Details): string {
  return JSON.stringify({ title, startAt, endAt, venueName, venueAddress: venueAddress || undefined });
}

/**
 * A phone has five minutes to confirm. A change to a later event waits until it is near, or its old reminder is. If a
 * phone holds that reminder, it has until its correction is due to catch up.
 */
function timeToTell(tx: Context, { before, after }: News, ownLeadMin: number, isHeld: boolean): Instant {
  const firstStart = [before, after].flatMap((details) => details?.startAt ?? []).sort()[0]!;
  const soonest = confirmBy(stamp(tx), (after ?? before)!.startAt, firstStart);
  const nearAt = shift(firstStart, -NEAR_MS);
  if (!before || nearAt <= soonest) return soonest;
  const ringAt = shift(firstStart, -(before.reminderLeadMin ?? ownLeadMin) * MINUTE_MS);
  const latest = isHeld ? shift(ringAt, CONFIRM_MS - CORRECT_AHEAD_MS) : [shift(ringAt, -EARLY_MS), nearAt].sort()[0]!;
  return latest > soonest ? latest : soonest;
}

/** Folds a change into news that the guardian has yet to hear. Null when the two cancel out. */
function combine(tx: Context, earlier: Notice, next: Insertable<Tables['notices']>, news: News): typeof next | null {
  const dueAt = earlier.dueAt < next.dueAt ? earlier.dueAt : next.dueAt;
  // They knew of the event before that notice, so a change to it is news in its own right.
  if (earlier.kind === 'soon' && next.was) return { ...next, dueAt };
  const isUndone = earlier.was === (news.after && packDetails(news.after));
  if (!isUndone) return next.was || next.kind === 'soon' ? { ...earlier, id: undefined, dueAt } : next;
  // What stood for more than a few minutes may have been seen in a browser, and a waitlisted family knew already.
  const isSlip = earlier.kind !== 'promoted' && earlier.createdAt > stamp(tx, -CONFIRM_MS);
  return isSlip ? null : next;
}

/** Those with news of this event or session still to be emailed. */
export async function usersYetToHear(ctx: Context, subjectId: string): Promise<Set<string>> {
  const waiting = ctx.db.selectFrom('notices').where('subjectId', '=', subjectId).where(among('kind', NEWS_KINDS));
  return new Set((await waiting.select('userId').execute()).map((notice) => notice.userId));
}

/** Emails each guardian about that child, unless a phone of theirs confirms first. Call it with the change. */
export async function coverNews(tx: Context, news: News, links: { userId: string; childId: string }[]): Promise<void> {
  const { kind, subjectId, before, after } = news;
  if (links.length === 0 || (after ?? before)!.startAt <= stamp(tx, -GRACE_MS)) return;
  const userIds = links.map((link) => link.userId);
  const users = await tx.db
    .selectFrom('users')
    .select(['id', 'reminderLeadMin'])
    .where(among('id', userIds))
    .where(TAKES_EMAIL)
    .execute();
  const leads = new Map(users.map((user) => [user.id, user.reminderLeadMin]));
  const holders = new Set((await readHeld(tx, userIds, [subjectId])).map((row) => row.userId));
  // Each comes back under a new id, which no sync from before this change can confirm.
  const replaced = await tx.db
    .deleteFrom('notices')
    .where('subjectId', '=', subjectId)
    .where(among('kind', NEWS_KINDS))
    .where(among('childId', [...new Set(links.map((link) => link.childId))]))
    .where(among('userId', userIds))
    .returningAll()
    .execute();
  const unheard = new Map(replaced.map((notice) => [notice.userId + notice.childId, notice]));

  const was = before && packDetails(before);
  const rows = links.flatMap(({ userId, childId }) => {
    const lead = leads.get(userId);
    if (lead === undefined) return [];
    const dueAt = timeToTell(tx, news, lead, holders.has(userId));
    const notice = { userId, childId, kind, subjectId, was, createdAt: stamp(tx), dueAt };
    const earlier = unheard.get(userId + childId);
    return earlier ? (combine(tx, earlier, notice, news) ?? []) : notice;
  });
  await insertAll(tx.db, 'notices', rows);
}
