import type { Context } from '../platform/context';

/** For the family export: what the club knows of how this adult is reached. */
export async function reachRecords({ db }: Context, userId: string): Promise<object> {
  const phones = db.selectFrom('signIns').where('userId', '=', userId);
  return {
    phoneSyncs: await phones.innerJoin('phoneSyncs', 'signInId', 'id').select('syncedAt').execute(),
    heldReminders: await phones.innerJoin('heldReminders', 'signInId', 'id').select(['fireAt', 'reportedAt']).execute(),
    emailsWaiting: await db.selectFrom('notices').select(['kind', 'dueAt']).where('userId', '=', userId).execute(),
    emailsSent: await db
      .selectFrom('emailedDetails')
      .select(['emailedAt', 'remindedFor'])
      .where('userId', '=', userId)
      .execute(),
    mailbox: await db
      .selectFrom('mailboxes')
      .select(['nudgedAt', 'refusedAt'])
      .where('userId', '=', userId)
      .executeTakeFirst(),
    messagesReadUpTo: await db.selectFrom('conversationReads').select('seq').where('userId', '=', userId).execute(),
  };
}
