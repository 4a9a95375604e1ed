import type { Instant } from '@academy/contract/fields';
import { DAY_MS } from '@academy/contract/time';
import { bit } from '../db/tables/bit';
import { stamp, type Context } from '../platform/context';

export const EMAIL_JOB = 'send emails';

export const EMAIL_LIFE_MS = 7 * DAY_MS;

/** Plain text, so nothing that a user typed can become markup. */
export interface Letter {
  subject: string;
  text: string;
  unsubscribeUrl?: string;
}

/** A queued email at the moment of sending. */
export interface Prepared {
  /** Null when there is no longer anything to say. */
  letter: Letter | null;
  /** Runs in the transaction that takes the email off the queue. */
  record?(tx: Context): Promise<void>;
}

interface EmailDraft extends Letter {
  /** Only an invitation or a code may go to an address that no sign-in has proven. Neither names a child. */
  toUnprovenAddress?: boolean;
  /** It is dropped if it cannot be sent by then. A week by default. */
  expiresAt?: Instant;
}

/** Call it in the transaction of the change that it tells of. The address is read when the email is sent. */
export async function queueEmail(tx: Context, userId: string, draft: EmailDraft): Promise<void> {
  const { toUnprovenAddress, expiresAt = stamp(tx, EMAIL_LIFE_MS), ...letter } = draft;
  const sealed = tx.keys.seal(JSON.stringify(letter));
  await tx.db
    .insertInto('emails')
    .values({ userId, needsProof: bit(!toUnprovenAddress), sealed, dueAt: stamp(tx), expiresAt })
    .execute();
  tx.afterCommit(() => tx.wake(EMAIL_JOB));
}
