import type { Instant } from '@academy/contract/fields';
import { DAY_MS } from '@academy/contract/time';
import { bit } from '../db/columns';
import { stamp, type Context } from '../platform/context';

export const EMAIL_JOB = 'send emails';

/** Plain text, so nothing that a user typed can become markup. */
export interface Letter {
  subject: string;
  text: string;
  unsubscribeUrl?: string;
  /** The children it names. It is dropped if the user stops being a guardian of any of them before it is sent. */
  childIds?: string[];
}

export interface EmailDraft extends Letter {
  /** Only an invitation or a code may go to an address that no sign-in has proven. Neither names a child. */
  toUnprovenAddress?: boolean;
  /** It is dropped if it cannot be sent by then. A week by default. */
  expiresAt?: Instant;
}

/** Call it in the transaction of the change that it tells of. The address is read when the email is sent. */
export async function queueEmail(tx: Context, userId: string, draft: EmailDraft): Promise<void> {
  const { toUnprovenAddress, expiresAt = stamp(tx, 7 * DAY_MS), ...letter } = draft;
  const sealed = tx.keys.seal(JSON.stringify(letter));
  await tx.db
    .insertInto('emails')
    .values({ userId, needsProof: bit(!toUnprovenAddress), sealed, dueAt: stamp(tx), expiresAt })
    .execute();
  tx.afterCommit(() => tx.wake(EMAIL_JOB));
}
