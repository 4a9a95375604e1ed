import type { Instant } from './fields';
import type { MessageStatus } from './moderation';

/** What a child said to the question that ends a note, as their guardian sent it. */
export interface ChildAnswer {
  id: string;
  childId: string;
  /** Null once the note is deleted. */
  noteId: string | null;
  question: string;
  text: string;
  /** Only an admin is sent one that is blocked or removed. */
  status: MessageStatus;
  createdAt: Instant;
}
