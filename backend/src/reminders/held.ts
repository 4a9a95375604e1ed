import type { Instant } from '@academy/contract/fields';
import type { HeldReminder, HeldReport } from '@academy/contract/heldReminders';
import { reminderId, type Attendance, type PlannedReminder } from '@academy/contract/reminderPlan';
import { DAY_MS } from '@academy/contract/time';
import { ownChildIds } from '../access/standing';
import type { Viewer } from '../access/viewer';
import { among, insertAll } from '../db/queries';
import type { Tables } from '../db/tables';
import { stamp, type Context } from '../platform/context';
import { CONFIRM_MS, REPORT_LIFE_MS } from './rules';
import { readAttendances } from './sources';

export type Held = Tables['heldReminders'] & { userId: string; expiresAt: Instant };

export const NEWS_KINDS = ['new', 'soon', 'promoted', 'changed'] as const;

/** What a reminder must get right: the start and the venue. Empty when the child is not expected. */
export function gistOf(attendance: Attendance | undefined): string {
  return attendance && !attendance.cancelled ? `${attendance.startAt} ${attendance.venueName}` : '';
}

export function readGist(gist: string): Pick<Attendance, 'startAt' | 'venueName'> {
  const gap = gist.indexOf(' ');
  return { startAt: gist.slice(0, gap), venueName: gist.slice(gap + 1) };
}

export function placeKey({ eventId, childId }: { eventId: string; childId: string }): string {
  return reminderId(eventId, childId);
}

async function replaceHeld(tx: Context, viewer: Viewer, reminders: HeldReminder[]): Promise<void> {
  const { signInId } = viewer;
  const now = stamp(tx);
  // One that has just rung is no longer listed by the phone. It stays, or it would be emailed as well.
  await tx.db
    .deleteFrom('heldReminders')
    .where('signInId', '=', signInId)
    .where((eb) => eb('fireAt', '>', now).or('fireAt', '<', stamp(tx, -DAY_MS)))
    .execute();
  const coming = reminders.filter(({ fireAt }) => fireAt > now);
  if (coming.length === 0) return;
  const eventIds = coming.map((reminder) => reminder.eventId);
  const attendances = await readAttendances(tx, ownChildIds(viewer), eventIds);
  const current = new Map(attendances.map((attendance) => [placeKey(attendance), attendance]));
  const rows = coming.map(({ eventId, childId, revision, fireAt }) => {
    const attendance = current.get(placeKey({ eventId, childId }));
    const told = attendance?.revision === revision ? gistOf(attendance) : null;
    return { signInId, eventId, childId, revision, fireAt, reportedAt: now, told };
  });
  await insertAll(tx.db, 'heldReminders', rows);
}

/** A phone is shown no alert from before it signed in, so it cannot confirm those changes. */
async function confirmChanges(tx: Context, viewer: Viewer, changeMark: number, signedInAt: Instant): Promise<void> {
  const squadIds = JSON.stringify(viewer.children.map((child) => child.squadId));
  await insertAll(tx.db, 'phoneSyncs', [{ signInId: viewer.signInId, squadIds, syncedAt: stamp(tx) }]);
  await tx.db
    .deleteFrom('notices')
    .where('userId', '=', viewer.id)
    .where(among('kind', NEWS_KINDS))
    .where('id', '<=', changeMark)
    .where('createdAt', '>=', signedInAt)
    .execute();
}

/** An open app shows alerts even when it cannot confirm them. Ageing the news stops it being dropped as an unseen slip. */
async function markGlimpsed(tx: Context, viewer: Viewer): Promise<void> {
  const createdAt = stamp(tx, -CONFIRM_MS);
  await tx.db
    .updateTable('notices')
    .set({ createdAt })
    .where('userId', '=', viewer.id)
    .where(among('kind', NEWS_KINDS))
    .where('createdAt', '>', createdAt)
    .execute();
}

/** Replaces the report of the viewer's device. A browser's is ignored, since its tab can close at any time. */
export async function recordHeld(tx: Context, viewer: Viewer, { reminders, changeMark }: HeldReport): Promise<void> {
  const signIn = tx.db.selectFrom('signIns').select(['inBrowser', 'createdAt']).where('id', '=', viewer.signInId);
  const { inBrowser, createdAt } = await signIn.executeTakeFirstOrThrow();
  if (inBrowser) return;
  await replaceHeld(tx, viewer, reminders);
  await tx.db.deleteFrom('phoneSyncs').where('signInId', '=', viewer.signInId).execute();
  if (changeMark === undefined) await markGlimpsed(tx, viewer);
  else await confirmChanges(tx, viewer, changeMark, createdAt);
}

/** For an edit that leaves an event's reminders as they were: a phone that held them still does. */
export async function keepHeld(tx: Context, eventId: string, before: number, after: number): Promise<void> {
  await tx.db
    .updateTable('heldReminders')
    .set({ revision: after })
    .where('fireAt', '>', stamp(tx))
    .where('eventId', '=', eventId)
    .where('revision', '=', before)
    .execute();
}

/** All that these guardians' phones may ring for, lapsed reports included: a silent phone can still ring. */
export function readHeld(ctx: Context, userIds: string[], eventIds: string[]): Promise<Held[]> {
  return ctx.db
    .selectFrom('signIns')
    .innerJoin('heldReminders', 'heldReminders.signInId', 'signIns.id')
    .selectAll('heldReminders')
    .select(['userId', 'expiresAt'])
    .where(among('userId', userIds))
    .where(among('eventId', eventIds))
    .execute();
}

/** Whether one of these reports can be relied on to ring for the reminder in its current form. */
export function isHeld(ctx: Context, held: Held[], reminder: PlannedReminder): boolean {
  return held.some(
    (row) =>
      placeKey(row) === reminder.id &&
      row.revision === reminder.revision &&
      row.fireAt === reminder.fireAt &&
      row.expiresAt > stamp(ctx) &&
      row.reportedAt > stamp(ctx, -REPORT_LIFE_MS),
  );
}
