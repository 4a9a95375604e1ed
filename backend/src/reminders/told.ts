import type { Instant } from '@academy/contract/fields';
import { among } from '../db/queries';
import { idsOf } from '../db/rows';
import type { Notice } from '../db/tables/notices';
import { stamp, type Context } from '../platform/context';
import { keepInList } from '../pushes/keep';
import type { Entry } from './entries';
import { gistOf } from './held';
import type { Paragraph } from './letter';
import { packDetails } from './news';

export async function forget(tx: Context, notices: Notice[]): Promise<void> {
  await tx.db
    .deleteFrom('notices')
    .where(among('id', idsOf(notices)))
    .execute();
}

export async function markCorrected(tx: Context, { held, eventId, childId, attendance }: Entry): Promise<void> {
  if (held.length === 0) return;
  const signInIds = held.map((row) => row.signInId);
  await tx.db
    .updateTable('heldReminders')
    .set({ told: gistOf(attendance) })
    .where(among('signInId', signInIds))
    .where('eventId', '=', eventId)
    .where('childId', '=', childId)
    .execute();
}

export async function recordEntry(tx: Context, userId: string, entry: Entry, paragraph: Paragraph): Promise<void> {
  const { eventId, childId, attendance, occasion, reminder, remindedFor = null } = entry;
  await markCorrected(tx, entry);
  // The child may have been erased while the email was on its way.
  const child = await tx.db.selectFrom('children').select('id').where('id', '=', childId).executeTakeFirst();
  if (!child || !entry.firstName) return;
  const { label: title, headline: body, path } = paragraph;
  await keepInList(tx, 'email', [{ userId, subjectId: eventId, childId, title, body, path }]);
  if (!attendance || !occasion) return;
  const told = { revision: attendance.revision, remindedFor: reminder?.fireAt ?? remindedFor, emailedAt: stamp(tx) };
  await tx.db
    .insertInto('emailedDetails')
    .values({ userId, eventId, childId, ...told })
    .onConflict((existing) => existing.columns(['userId', 'eventId', 'childId']).doUpdateSet(told))
    .execute();
  if (entry.news && !attendance.cancelled) await rebaseNews(tx, userId, entry, packDetails(occasion));
}

/** An edit made while the email was on its way is a change from what that email said, even if it undid an earlier one. */
async function rebaseNews(tx: Context, userId: string, { eventId, childId }: Entry, was: string): Promise<void> {
  await tx.db
    .updateTable('notices')
    .set({ kind: 'changed', was })
    .where('userId', '=', userId)
    .where('subjectId', '=', eventId)
    .where('childId', '=', childId)
    .where('kind', 'not in', ['reminder', 'correction'])
    .execute();
}

export async function recordNudge(tx: Context, userId: string, nudgedAt: Instant): Promise<void> {
  await tx.db
    .insertInto('mailboxes')
    .values({ userId, nudgedAt })
    .onConflict((existing) => existing.column('userId').doUpdateSet({ nudgedAt }))
    .execute();
}
