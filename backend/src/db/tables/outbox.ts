import type { Instant } from '@academy/contract/fields';
import type { Topic } from '@academy/contract/pushes';
import type { Generated } from 'kysely';
import type { Bit } from './bit';

export interface OutboxTables {
  pushes: {
    id: Generated<number>;
    userId: string;
    topic: Topic;
    alert: Bit;
    title: string;
    body: string;
    path: string | null;
    subjectId: string | null;
    /** The child it names, if any. */
    childId: string | null;
    createdAt: Instant;
    /** When a worker may next claim it. Null once delivered. */
    dueAt: Instant | null;
    /** Set on what came by another route, and is here only to be listed. */
    sentBy: Generated<'email' | 'phone' | null>;
  };
  /** A row goes when its email has been sent. */
  emails: {
    id: Generated<number>;
    userId: string;
    needsProof: Bit;
    /** The encrypted letter. */
    sealed: string;
    /** It has no letter yet: one is written from the user's notices each time it is tried. */
    gathers: Generated<Bit>;
    dueAt: Instant;
    expiresAt: Instant;
    attempts: Generated<number>;
  };
  /** The reply to each recent write, for a client that sends it again. */
  answeredWrites: { userId: string; key: string; sealed: string; createdAt: Instant };
}
