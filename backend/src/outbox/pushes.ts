import type { Topic } from '@academy/contract/pushes';
import { sql } from 'kysely';
import { IS_ACTIVE } from '../access/recipients';
import { among } from '../db/queries';
import { bit } from '../db/tables/bit';
import { stamp, type Context } from '../platform/context';

export const PUSH_JOB = 'deliver pushes';

const TOGGLES = {
  feed: 'notifyFeed',
  events: 'notifyEvents',
  bookings: 'notifyEvents',
  feedback: 'notifyFeedback',
  messages: 'notifyMessages',
  moderation: null,
  people: null,
  access: null,
} as const satisfies Record<Topic, string | null>;

export interface PushDraft {
  topic: Topic;
  subjectId?: string;
  /** The child it names. It is hidden from a guardian who is later unlinked from them. */
  childId?: string;
  /** Without this the push only re-syncs. It shows on lock screens: never the text of feedback or of a message. */
  alert?: { title: string; body: string; path: string };
}

/** Call it in the transaction of the change that it tells of. A user's toggle silences the alert, never the re-sync. */
export async function queuePush(tx: Context, userIds: string[], draft: PushDraft): Promise<void> {
  if (userIds.length === 0) return;
  const { topic, alert, subjectId = null, childId = null } = draft;
  const toggle = TOGGLES[topic];
  const alerts = alert && toggle ? sql.ref(toggle) : sql.lit(bit(alert !== undefined));
  const now = stamp(tx);
  await sql`
    insert into pushes ("userId", topic, alert, title, body, path, "subjectId", "childId", "createdAt", "dueAt")
    select id, ${topic}, ${alerts},
      case when ${alerts} = 1 then ${alert?.title ?? ''} else '' end,
      case when ${alerts} = 1 then ${alert?.body ?? ''} else '' end,
      case when ${alerts} = 1 then ${alert?.path ?? null} end,
      ${subjectId}, ${childId}, ${now}, ${now}
    from users where ${among('id', userIds)} and ${IS_ACTIVE}`.execute(tx.db);
  tx.afterCommit(() => tx.wake(PUSH_JOB));
}

/** Forgets the pushes about a record that is gone, or that some of their recipients may no longer see. */
export async function withdrawPushes(tx: Context, subjectId: string, userIds?: string[]): Promise<void> {
  const aboutIt = tx.db.deleteFrom('pushes').where('subjectId', '=', subjectId);
  await (userIds ? aboutIt.where(among('userId', userIds)) : aboutIt).execute();
}
