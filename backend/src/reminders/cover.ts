import type { Instant } from '@academy/contract/fields';
import { MAX_LEAD_MIN } from '@academy/contract/preferences';
import { planReminders } from '@academy/contract/reminderPlan';
import { wordReminder } from '@academy/contract/reminderWording';
import { MINUTE_MS } from '@academy/contract/time';
import { sql, type Expression, type Insertable, type SqlBool } from 'kysely';
import { IS_ACTIVE } from '../access/recipients';
import { readClub } from '../club/profile';
import { among, insertAll } from '../db/queries';
import { groupBy, idsOf } from '../db/rows';
import type { Tables } from '../db/tables';
import { stamp, type Context } from '../platform/context';
import { keepInList, type Kept } from '../pushes/keep';
import { isHeld, readHeld } from './held';
import { GRACE_MS } from './rules';
import { readAttendances } from './sources';

export async function readSettledUntil(ctx: Context): Promise<Instant> {
  return (await ctx.db.selectFrom('reminderCover').selectAll().executeTakeFirstOrThrow()).settledUntil;
}

/** The events and sessions at which anyone's lead time has run out since then. It reads no family's schedule. */
export async function occasionsDue(ctx: Context, since: number, now = ctx.now()): Promise<string[]> {
  const near = sql`"startAt" > ${stamp(ctx, -GRACE_MS)} and "startAt" <= ${stamp(ctx, MAX_LEAD_MIN * MINUTE_MS)}`;
  const { rows } = await sql<{ id: string; startAt: Instant; reminderLeadMin: number | null }>`
    select id, "startAt", "reminderLeadMin" from events where ${near}
    union all select id, "startAt", null from sessions where ${near}`.execute(ctx.db);
  if (rows.length === 0) return [];
  const defaults = await ctx.db.selectFrom('users').select('reminderLeadMin').distinct().execute();
  const due = rows.filter((occasion) => {
    const start = Date.parse(occasion.startAt);
    return defaults.some((user) => {
      const fireAt = start - (occasion.reminderLeadMin ?? user.reminderLeadMin) * MINUTE_MS;
      return fireAt > since && fireAt <= now;
    });
  });
  return idsOf(due);
}

/** A condition on `children`. */
export function childIsAt(ids: string[]): Expression<SqlBool> {
  return sql`(children."squadId" in (select "squadId" from "eventSquads" where ${among('eventId', ids)})
    or children.id in (select "childId" from bookings where ${among('sessionId', ids)}))`;
}

/** One row for each child at these occasions and each of their guardians who wants reminders. */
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
    .where(IS_ACTIVE)
    .where('remindersEnabled', '=', 1)
    .where(childIsAt(ids))
    .execute();
}

async function coverOccasions(tx: Context, ids: string[], since: number, now: Instant): Promise<void> {
  const { zone } = await readClub(tx);
  const guardians = groupBy(await guardiansAt(tx, ids), (link) => link.userId);
  const heldBy = groupBy(await readHeld(tx, [...guardians.keys()], ids), (row) => row.userId);
  const notices: Insertable<Tables['notices']>[] = [];
  const rung: Kept[] = [];
  for (const [userId, links] of guardians) {
    const childIds = links.map((link) => link.childId);
    const attendances = await readAttendances(tx, childIds, ids);
    const sources = { remindersEnabled: true, reminderLeadMin: links[0]!.reminderLeadMin, attendances };
    for (const reminder of planReminders(sources, since).filter(({ fireAt }) => fireAt <= now)) {
      const about = { userId, subjectId: reminder.eventId, childId: reminder.childId };
      if (isHeld(tx, heldBy.get(userId) ?? [], reminder)) {
        const { headline, path } = wordReminder(reminder, zone);
        rung.push({ ...about, title: 'Reminder', body: headline, path });
      } else {
        notices.push({ ...about, kind: 'reminder', createdAt: now, dueAt: now });
      }
    }
  }
  await insertAll(tx.db, 'notices', notices);
  await keepInList(tx, 'phone', rung);
}

/**
 * Leaves each reminder whose time has come to a phone or to an email, and moves the mark in the same transaction, so
 * neither a restart nor a second process repeats one.
 */
export async function settleReminders(tx: Context): Promise<void> {
  const now = stamp(tx);
  const since = Date.parse(await readSettledUntil(tx));
  const ids = await occasionsDue(tx, since, Date.parse(now));
  if (ids.length > 0) await coverOccasions(tx, ids, since, now);
  await tx.db.updateTable('reminderCover').set({ settledUntil: now }).where('settledUntil', '<', now).execute();
}
