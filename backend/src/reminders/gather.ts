import type { Instant } from '@academy/contract/fields';
import { sql } from 'kysely';
import { readClub } from '../club/profile';
import { among, insertAll } from '../db/queries';
import type { Notice } from '../db/tables/notices';
import { EMAIL_JOB, EMAIL_LIFE_MS, type Prepared } from '../outbox/emails';
import { siteUrl } from '../platform/config';
import { stamp, type Context } from '../platform/context';
import { keepInList } from '../pushes/keep';
import { isNews, readEntries, type Entry } from './entries';
import { gistOf } from './held';
import { WAITING, wordEntry, writeLetter, type Paragraph } from './letter';
import { packDetails } from './news';
import { endOfNight, TAKES_EMAIL } from './rules';
import { unsubscribeUrl } from './unsubscribe';
import { stillUnread } from './unread';

/** Those with a notice due and no email on its way to gather it. */
export async function usersToEmail(ctx: Context): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    select "userId" from notices n where "dueAt" <= ${stamp(ctx)}
    and not exists (select 1 from emails e where e."userId" = n."userId" and gathers = 1)`.execute(ctx.db);
  return [...new Set(rows.map((row) => row.userId))];
}

/** A user has at most one such email, so its lease keeps two processes from telling them the same thing. */
export async function queueGatherings(tx: Context): Promise<void> {
  const email = {
    needsProof: 1,
    gathers: 1,
    sealed: '',
    dueAt: stamp(tx),
    expiresAt: stamp(tx, EMAIL_LIFE_MS),
  } as const;
  const rows = (await usersToEmail(tx)).map((userId) => ({ ...email, userId }));
  await insertAll(tx.db, 'emails', rows);
  if (rows.length > 0) tx.afterCommit(() => tx.wake(EMAIL_JOB));
}

const idsOf = (notices: Notice[]): number[] => notices.map((notice) => notice.id);

async function forget(tx: Context, notices: Notice[]): Promise<void> {
  await tx.db
    .deleteFrom('notices')
    .where(among('id', idsOf(notices)))
    .execute();
}

async function markCorrected(tx: Context, { held, eventId, childId, attendance }: Entry): Promise<void> {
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

async function recordEntry(tx: Context, userId: string, entry: Entry, paragraph: Paragraph): Promise<void> {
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

async function recordNudge(tx: Context, userId: string, nudgedAt: Instant): Promise<void> {
  await tx.db
    .insertInto('mailboxes')
    .values({ userId, nudgedAt })
    .onConflict((existing) => existing.column('userId').doUpdateSet({ nudgedAt }))
    .execute();
}

/**
 * Writes one email from all of a user's notices, as things stand at this moment. Once anything is due, the rest goes
 * with it. Nothing counts as told until `record` runs, so an email that fails is written afresh.
 */
export async function gatherEmail(ctx: Context, userId: string): Promise<Prepared> {
  const now = stamp(ctx);
  const notices = await ctx.db.selectFrom('notices').selectAll().where('userId', '=', userId).execute();
  const due = notices.filter((notice) => notice.dueAt <= now);
  const user = await ctx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where(TAKES_EMAIL)
    .executeTakeFirst();
  if (!user) return { letter: null, record: (tx) => forget(tx, due) };

  const { zone } = await readClub(ctx);
  const morning = endOfNight(ctx.now(), zone);
  const entries = await readEntries(
    ctx,
    user,
    notices.filter((notice) => notice.childId),
  );
  const unread = await stillUnread(
    ctx,
    user,
    notices.filter((notice) => !notice.childId),
  );
  const isDue = (entry: Entry, kind: Notice['kind']): boolean =>
    entry.notices.some((notice) => notice.kind === kind && notice.dueAt <= now);
  const cannotWait = (entry: Entry): boolean =>
    (!!entry.reminder && isDue(entry, 'reminder')) ||
    (entry.corrects && isDue(entry, 'correction')) ||
    (!!entry.news && isDue(entry, entry.news) && (!morning || entry.firstStart <= morning));

  if (!entries.some(cannotWait) && (morning || unread.length === 0)) {
    const news: Notice[] = entries.flatMap((entry) => (entry.news ? entry.notices.filter(isNews) : []));
    const kept = due.filter((notice) => news.includes(notice) || unread.includes(notice));
    return {
      letter: null,
      async record(tx) {
        await forget(
          tx,
          due.filter((notice) => !kept.includes(notice)),
        );
        if (morning)
          await tx.db
            .updateTable('notices')
            .set({ dueAt: morning })
            .where(among('id', idsOf(kept)))
            .execute();
        // Too late to correct, and so not to be found again.
        for (const entry of entries) if (isDue(entry, 'correction')) await markCorrected(tx, entry);
      },
    };
  }

  const told = entries.filter((entry) => entry.news ?? (entry.corrects || entry.reminder));
  // What cannot wait comes first, and so makes the subject.
  told.sort((a, b) => Number(cannotWait(b)) - Number(cannotWait(a)));
  const paragraphs = told.map((entry) => wordEntry(entry, zone));
  return {
    letter: writeLetter(
      [...paragraphs, ...(unread.length > 0 ? [WAITING] : [])],
      siteUrl(ctx.config),
      unsubscribeUrl(ctx, user),
    ),
    async record(tx) {
      await forget(tx, notices);
      for (const [index, entry] of told.entries()) await recordEntry(tx, userId, entry, paragraphs[index]!);
      if (unread.length > 0) await recordNudge(tx, userId, now);
    },
  };
}
