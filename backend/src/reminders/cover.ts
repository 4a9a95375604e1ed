import { MAX_LEAD_MIN } from '@academy/contract/preferences';
import { planReminders, type PlannedReminder } from '@academy/contract/reminderPlan';
import { MINUTE_MS, SECOND_MS } from '@academy/contract/time';
import { sql } from 'kysely';
import { readClub } from '../club/profile';
import { among, groupBy } from '../db/queries';
import { queueEmail } from '../outbox/emails';
import { siteUrl } from '../platform/config';
import { stamp, write, type Context } from '../platform/context';
import type { Job } from '../platform/jobRunner';
import { notHeld } from './held';
import { reminderLetter } from './letter';
import { readAttendances } from './sources';

/** How long after the start a reminder may still go, so that one set for the start itself does. */
const GRACE_MS = MINUTE_MS;

/** An event or a bookable session. */
interface Occasion {
  id: string;
  startAt: string;
  reminderLeadMin: number | null;
  revision: number;
  updatedAt: string;
}

/** A reminder whose time had passed when its event was made or moved is not owed: the announcement stands for it. */
function owedFrom({ revision, updatedAt }: Occasion): number {
  // An edit can land between a reminder's time and this job's next turn.
  return Date.parse(updatedAt) - (revision > 1 ? GRACE_MS : 0);
}

/** The occasions at which anyone's lead time has run out since the last settlement. It reads no family's schedule. */
async function findDue(ctx: Context, now: number): Promise<{ since: number; occasions: Occasion[] }> {
  const { settledUntil } = await ctx.db.selectFrom('reminderCover').selectAll().executeTakeFirstOrThrow();
  const since = Date.parse(settledUntil);
  const near = sql`"startAt" > ${stamp(ctx, -GRACE_MS)} and "startAt" <= ${stamp(ctx, MAX_LEAD_MIN * MINUTE_MS)}`;
  const { rows } = await sql<Occasion>`
    select id, "startAt", "reminderLeadMin", revision, "updatedAt" from events where ${near}
    union all select id, "startAt", null, revision, "updatedAt" from sessions where ${near}`.execute(ctx.db);
  const defaults = await ctx.db.selectFrom('users').select('reminderLeadMin').distinct().execute();
  const occasions = rows.filter((occasion) =>
    defaults.some((user) => {
      const fireAt = Date.parse(occasion.startAt) - (occasion.reminderLeadMin ?? user.reminderLeadMin) * MINUTE_MS;
      return fireAt > since && fireAt <= now && fireAt >= owedFrom(occasion);
    }),
  );
  return { since, occasions };
}

/** One row for each child at these occasions and each of their guardians who can be emailed. */
function guardiansAt(
  ctx: Context,
  ids: string[],
): Promise<{ userId: string; childId: string; reminderLeadMin: number }[]> {
  return ctx.db
    .selectFrom('children')
    .innerJoin('guardianships', 'guardianships.childId', 'children.id')
    .innerJoin('users', 'users.id', 'guardianships.userId')
    .select(['userId', 'childId', 'reminderLeadMin'])
    .where('archivedAt', 'is', null)
    .where('status', '=', 'active')
    .where('emailProvenAt', 'is not', null)
    .where('remindersEnabled', '=', 1)
    .where('reminderEmails', '=', 1)
    .where(
      sql<boolean>`(children."squadId" in (select "squadId" from "eventSquads" where ${among('eventId', ids)})
        or children.id in (select "childId" from bookings where ${among('sessionId', ids)}))`,
    )
    .execute();
}

/** Queues the emails and moves the mark in one transaction, so neither a restart nor a second process repeats one. */
async function settle(tx: Context): Promise<void> {
  const now = tx.now();
  const { since, occasions } = await findDue(tx, now);
  if (occasions.length === 0) return;
  const ids = occasions.map((occasion) => occasion.id);
  const owed = new Map(occasions.map((occasion) => [occasion.id, owedFrom(occasion)]));
  const isDue = ({ eventId, fireAt }: PlannedReminder): boolean =>
    Date.parse(fireAt) <= now && Date.parse(fireAt) >= (owed.get(eventId) ?? Infinity);
  const { zone } = await readClub(tx);

  for (const [userId, links] of groupBy(await guardiansAt(tx, ids), (link) => link.userId)) {
    const childIds = links.map((link) => link.childId);
    const attendances = await readAttendances(tx, childIds, ids);
    const sources = { remindersEnabled: true, reminderLeadMin: links[0]!.reminderLeadMin, attendances };
    const reminders = await notHeld(tx, userId, planReminders(sources, since).filter(isDue));
    if (reminders.length === 0) continue;
    const firstStart = Math.min(...reminders.map((reminder) => Date.parse(reminder.startAt)));
    const expiresAt = new Date(firstStart + GRACE_MS).toISOString();
    await queueEmail(tx, userId, {
      ...reminderLetter(reminders, zone, siteUrl(tx.config)),
      expiresAt,
      childIds: reminders.map((reminder) => reminder.childId),
    });
  }
  await tx.db
    .updateTable('reminderCover')
    .set({ settledUntil: new Date(now).toISOString() })
    .execute();
}

export const reminderCoverJob: Job = {
  name: 'email reminders',
  everyMs: 15 * SECOND_MS,
  async run(ctx) {
    if ((await findDue(ctx, ctx.now())).occasions.length > 0) await write(ctx, settle);
  },
};
