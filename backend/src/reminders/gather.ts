import { readClub } from '../club/profile';
import { among } from '../db/queries';
import { idsOf } from '../db/rows';
import type { Notice } from '../db/tables/notices';
import type { Prepared } from '../outbox/emails';
import { siteUrl } from '../platform/config';
import { stamp, type Context } from '../platform/context';
import { isNews, readEntries, type Entry } from './entries';
import { WAITING, wordEntry, writeLetter } from './letter';
import { endOfNight, TAKES_EMAIL } from './rules';
import { forget, markCorrected, recordEntry, recordNudge } from './told';
import { stillUnread } from './unread';
import { unsubscribeUrl } from './unsubscribe';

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
