import type { HeldReminder } from '@academy/contract/heldReminders';
import { reminderId, type PlannedReminder } from '@academy/contract/reminderPlan';
import { DAY_MS } from '@academy/contract/time';
import type { Viewer } from '../access/viewer';
import { insertAll } from '../db/queries';
import { stamp, type Context } from '../platform/context';

/** After this long a silence the app may be gone. */
const REPORT_LIFE_MS = 7 * DAY_MS;

/** Replaces the report of the viewer's device. A browser's is ignored, since its tab can close at any time. */
export async function recordHeld(tx: Context, { signInId }: Viewer, reminders: HeldReminder[]): Promise<void> {
  const device = tx.db.selectFrom('signIns').select('inBrowser').where('id', '=', signInId);
  if ((await device.executeTakeFirstOrThrow()).inBrowser) return;
  const now = stamp(tx);
  // One that has just rung is no longer listed by the phone. It stays, or it would be emailed as well.
  await tx.db
    .deleteFrom('heldReminders')
    .where('signInId', '=', signInId)
    .where((eb) => eb('fireAt', '>', now).or('fireAt', '<', stamp(tx, -DAY_MS)))
    .execute();
  const rows = reminders
    .filter(({ fireAt }) => fireAt > now)
    .map(({ eventId, childId, revision, fireAt }) => {
      return { signInId, reminderId: reminderId(eventId, childId), revision, fireAt, reportedAt: now };
    });
  await insertAll(tx.db, 'heldReminders', rows);
}

/** Those that none of the guardian's phones holds in their current form. */
export async function notHeld(ctx: Context, userId: string, reminders: PlannedReminder[]): Promise<PlannedReminder[]> {
  if (reminders.length === 0) return [];
  const held = await ctx.db
    .selectFrom('signIns')
    .innerJoin('heldReminders', 'heldReminders.signInId', 'signIns.id')
    .select(['reminderId', 'revision', 'fireAt'])
    .where('userId', '=', userId)
    .where('expiresAt', '>', stamp(ctx))
    .where('reportedAt', '>', stamp(ctx, -REPORT_LIFE_MS))
    .execute();
  return reminders.filter(
    ({ id, revision, fireAt }) =>
      !held.some((row) => row.reminderId === id && row.revision === revision && row.fireAt === fireAt),
  );
}
