import type { Instant } from './fields';

/** What a push is about. The app refetches every query whose key starts with the topic; `access` refetches all. */
export type Topic = 'feed' | 'events' | 'bookings' | 'feedback' | 'messages' | 'moderation' | 'people' | 'access';

export interface Push {
  /** Rises with time, so a device catches up from the last one it saw. */
  id: number;
  topic: Topic;
  /** False for a push that only tells the app to re-sync. */
  alert: boolean;
  title: string;
  body: string;
  /** The screen that tapping it opens. */
  path: string | null;
  /** The post, event, session, note or conversation it is about. */
  subjectId: string | null;
  createdAt: Instant;
}
