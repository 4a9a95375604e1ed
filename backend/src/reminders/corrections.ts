import type { Instant } from '@academy/contract/fields';
import { planReminders } from '@academy/contract/reminderPlan';
import { MINUTE_MS, SECOND_MS } from '@academy/contract/time';
import { sql } from 'kysely';
import { insertAll } from '../db/queries';
import { stamp, type Context } from '../platform/context';
import { EARLY_MS, shift, TAKES_EMAIL } from './rules';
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
 * The reminders that are about to ring with the wrong time or venue, or for a child who is not expected. It compares
 * states and follows no edits, so a change of squad, link or booking is caught like any other.
 */
export async function findWrongReminders(ctx: Context, since: Instant): Promise<WrongReminder[]> {
  // The cross joins make SQLite start from the few that are about to ring, and not from every active user.
  const { rows } = await sql<WrongReminder>`
    select s."userId", users."reminderLeadMin", h."eventId", h."childId", min(h."fireAt") as "fireAt"
    from "heldReminders" h cross join "signIns" s cross join users
    where s.id = h."signInId" and users.id = s."userId"
      and h."fireAt" > ${since} and h."fireAt" <= ${stamp(ctx, WARNING_MS)} and ${TAKES_EMAIL}
      and (h.told is null or h.told <> ${CURRENT_GIST})
      and not exists (select 1 from notices n where n."userId" = s."userId" and n."subjectId" = h."eventId"
        and n."childId" = h."childId" and n.kind = 'correction')
    group by s."userId", users."reminderLeadMin", h."eventId", h."childId"`.execute(ctx.db);
  return rows;
}

/** When the right reminder is due as the wrong one rings, the correction waits so that they are one email. */
async function timeToCorrect(tx: Context, wrong: WrongReminder): Promise<Instant> {
  const attendances = await readAttendances(tx, [wrong.childId], [wrong.eventId]);
  const [right] = planReminders({ ...wrong, remindersEnabled: true, attendances }, tx.now());
  const latest = shift(wrong.fireAt, -EARLY_MS);
  const soonest = stamp(tx, SYNC_MS);
  return right?.fireAt === wrong.fireAt || latest < soonest ? latest : soonest;
}

export async function queueCorrections(tx: Context, since: Instant): Promise<void> {
  const rows = [];
  for (const wrong of await findWrongReminders(tx, since)) {
    const { userId, eventId: subjectId, childId } = wrong;
    const dueAt = await timeToCorrect(tx, wrong);
    rows.push({ userId, subjectId, childId, kind: 'correction' as const, createdAt: stamp(tx), dueAt });
  }
  await insertAll(tx.db, 'notices', rows);
}
