import type { Instant } from '@academy/contract/fields';
import { planReminders } from '@academy/contract/reminderPlan';
import { MINUTE_MS, SECOND_MS } from '@academy/contract/time';
import { sql, type RawBuilder } from 'kysely';
import { readClub } from '../club/profile';
import { among, insertAll } from '../db/queries';
import { idsOf } from '../db/rows';
import { stamp, type Context } from '../platform/context';
import { childIsAt } from './cover';
import { CONFIRM_MS, confirmBy, CORRECT_AHEAD_MS, EARLY_MS, endOfNight, GRACE_MS, shift, TAKES_EMAIL } from './rules';
import { readAttendances } from './sources';

/** Long enough for an email to arrive before the phone rings. */
const WARNING_MS = 10 * MINUTE_MS;
/** A phone that is online needs this long to hear of a change and say so. */
const SYNC_MS = 30 * SECOND_MS;

interface WrongReminder {
  userId: string;
  reminderLeadMin: number;
  eventId: string;
  childId: string;
  fireAt: Instant;
}

/** How far ahead to look: at reminders that ring by one time, and at those whose event now starts by another. */
export interface Horizon {
  ringsBy: Instant;
  startsBy: Instant;
}

export function lastCall(ctx: Context): Horizon {
  const soon = stamp(ctx, WARNING_MS);
  return { ringsBy: soon, startsBy: soon };
}

/** At night it takes in only what cannot wait for the morning. */
export async function dayAhead(ctx: Context): Promise<Horizon> {
  const morning = endOfNight(ctx.now() + CONFIRM_MS, (await readClub(ctx)).zone);
  const tomorrow = stamp(ctx, CORRECT_AHEAD_MS);
  return morning ? { ...lastCall(ctx), startsBy: morning } : { ringsBy: tomorrow, startsBy: tomorrow };
}

/** An event that is brought forward can start long before its old reminder rings. */
async function heldWithin(ctx: Context, since: Instant, { ringsBy, startsBy }: Horizon): Promise<RawBuilder<unknown>> {
  const ringing = sql`select * from "heldReminders" where "fireAt" > ${since} and "fireAt" <= ${ringsBy}`;
  const edited = sql`"startAt" > ${stamp(ctx, -GRACE_MS)} and "startAt" <= ${startsBy} and revision > 1`;
  const { rows } = await sql<{ id: string }>`
    select id from events where ${edited} union all select id from sessions where ${edited}`.execute(ctx.db);
  const ids = idsOf(rows);
  if (ids.length === 0) return ringing;
  return sql`${ringing} union all
    select r.* from children cross join guardianships g cross join "signIns" i cross join "heldReminders" r
    where ${childIsAt(ids)} and g."childId" = children.id and i."userId" = g."userId" and r."signInId" = i.id
      and r."childId" = children.id and ${among('r.eventId', ids)} and r."fireAt" > ${ringsBy}`;
}

/** The `gistOf` held reminder `h` as things stand. */
const CURRENT_GIST = sql`coalesce((
  select coalesce(
    (select e."startAt" || ' ' || e."venueName" from events e join "eventSquads" q on q."eventId" = e.id
      where e.id = h."eventId" and q."squadId" = k."squadId" and e.status = 'scheduled'),
    (select o."startAt" || ' ' || o."venueName" from sessions o join bookings b on b."sessionId" = o.id
      where o.id = h."eventId" and b."childId" = k.id and b.status = 'confirmed'))
  from children k join guardianships g on g."childId" = k.id
  where k.id = h."childId" and g."userId" = users.id and k."archivedAt" is null), '')`;

/**
 * The reminders that would ring with the wrong time or venue, or for a child who is not expected. It compares
 * states and follows no edits, so a change of squad, link or booking is caught like any other.
 */
export async function findWrongReminders(ctx: Context, since: Instant, horizon: Horizon): Promise<WrongReminder[]> {
  // The cross joins make SQLite start from the few within the horizon, and not from every active user.
  const { rows } = await sql<WrongReminder>`
    select s."userId", users."reminderLeadMin", h."eventId", h."childId", min(h."fireAt") as "fireAt"
    from (${await heldWithin(ctx, since, horizon)}) h cross join "signIns" s cross join users
    where s.id = h."signInId" and users.id = s."userId" and ${TAKES_EMAIL}
      and (h.told is null or h.told <> ${CURRENT_GIST})
      and not exists (select 1 from notices n where n."userId" = s."userId" and n."subjectId" = h."eventId"
        and n."childId" = h."childId" and n.kind = 'correction')
    group by s."userId", users."reminderLeadMin", h."eventId", h."childId"`.execute(ctx.db);
  return rows;
}

/** At the last call, a correction waits for a right reminder that is due at the same time, so that they are one email. */
async function timeToCorrect(tx: Context, wrong: WrongReminder): Promise<Instant> {
  const attendances = await readAttendances(tx, [wrong.childId], [wrong.eventId]);
  if (wrong.fireAt > stamp(tx, WARNING_MS)) return confirmBy(stamp(tx), attendances[0]?.startAt ?? wrong.fireAt);
  const [right] = planReminders({ ...wrong, remindersEnabled: true, attendances }, tx.now());
  const latest = shift(wrong.fireAt, -EARLY_MS);
  const soonest = stamp(tx, SYNC_MS);
  return right?.fireAt === wrong.fireAt || latest < soonest ? latest : soonest;
}

export async function queueCorrections(tx: Context, since: Instant, horizon: Horizon): Promise<void> {
  const rows = [];
  for (const wrong of await findWrongReminders(tx, since, horizon)) {
    const { userId, eventId: subjectId, childId } = wrong;
    const dueAt = await timeToCorrect(tx, wrong);
    rows.push({ userId, subjectId, childId, kind: 'correction' as const, createdAt: stamp(tx), dueAt });
  }
  await insertAll(tx.db, 'notices', rows);
}
