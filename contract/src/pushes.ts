import { object, type InferType } from 'yup';
import { flag, requiredText, wholeNumber, type Instant } from './fields';
import { pageQuery } from './http';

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
  /** The child it names. */
  childId: string | null;
  createdAt: Instant;
  /** Set on an email, or a reminder that a phone held. These are in the newest-first list only. */
  sentBy?: 'email' | 'phone';
}

export const pushQuery = pageQuery.shape({
  /** With it, the pushes that follow that id, oldest first. Without it, newest first. */
  after: wholeNumber('After', 0, Number.MAX_SAFE_INTEGER).optional(),
  alertsOnly: flag('Alerts only').default(false),
});
export type PushQuery = InferType<typeof pushQuery>;

export const pushRegistration = object({ token: requiredText('Push token', 400) });
