import type { Paged } from '@academy/contract/http';
import type { Push } from '@academy/contract/pushes';

/** How far a device has got. */
export interface InboxMark {
  /** Only catching up moves it: a live push says nothing about the gap before it. */
  caughtUpTo: number | null;
  seenIds: number[];
}

interface InboxParts {
  mark: InboxMark | null;
  saveMark(mark: InboxMark): void;
  /** Oldest first after an id, and the newest without one. */
  fetchPushes(after: number | null): Promise<Paged<Push>>;
  deliver(push: Push): void;
  /** A device with no mark hears nothing from before this time. */
  since: number;
}

export interface Inbox {
  receive(push: Push): void;
  catchUp(): Promise<void>;
  /** Nothing is delivered or saved afterwards, even from a request that is under way. */
  close(): void;
}

const REMEMBERED_IDS = 500;

/** Hands on each of one user's pushes once, whether it comes live, by catching up, or both ways. */
export function openInbox({ mark, saveMark, fetchPushes, deliver, since }: InboxParts): Inbox {
  let { caughtUpTo, seenIds } = mark ?? { caughtUpTo: null, seenIds: [] };
  let closed = false;

  function take(pushes: Push[]): void {
    if (closed) return;
    const unseen = pushes.filter((push) => !seenIds.includes(push.id));
    seenIds = [...seenIds, ...unseen.map((push) => push.id)].slice(-REMEMBERED_IDS);
    saveMark({ caughtUpTo, seenIds });
    unseen.forEach(deliver);
  }

  async function catchUp(): Promise<void> {
    const after = caughtUpTo;
    const { items, nextCursor } = await fetchPushes(after);
    caughtUpTo = Math.max(caughtUpTo ?? 0, ...items.map((push) => push.id));
    // A new sign-in is not told the account's whole history.
    if (after === null) return take(items.filter((push) => Date.parse(push.createdAt) >= since).reverse());
    take(items);
    if (nextCursor && !closed) await catchUp();
  }

  return {
    receive: (push) => take([push]),
    catchUp,
    close() {
      closed = true;
    },
  };
}
