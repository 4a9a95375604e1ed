import type { Topic } from '@academy/contract/pushes';
import { bit } from '../db/columns';
import { among, insertAll } from '../db/queries';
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
  const toggle = TOGGLES[draft.topic];
  const users = await tx.db
    .selectFrom('users')
    .select(['id', 'notifyFeed', 'notifyEvents', 'notifyFeedback', 'notifyMessages'])
    .where(among('id', userIds))
    .where('status', '=', 'active')
    .execute();
  const now = stamp(tx);
  const rows = users.map((user) => {
    const alert = !toggle || user[toggle] ? draft.alert : undefined;
    return {
      userId: user.id,
      topic: draft.topic,
      alert: bit(!!alert),
      title: alert?.title ?? '',
      body: alert?.body ?? '',
      path: alert?.path ?? null,
      subjectId: draft.subjectId ?? null,
      childId: draft.childId ?? null,
      createdAt: now,
      dueAt: now,
    };
  });
  await insertAll(tx.db, 'pushes', rows);
  tx.afterCommit(() => tx.wake(PUSH_JOB));
}

/** Forgets the pushes about a record that is gone, or that some of their recipients may no longer see. */
export async function withdrawPushes(tx: Context, subjectId: string, userIds?: string[]): Promise<void> {
  const aboutIt = tx.db.deleteFrom('pushes').where('subjectId', '=', subjectId);
  await (userIds ? aboutIt.where(among('userId', userIds)) : aboutIt).execute();
}
