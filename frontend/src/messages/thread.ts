import type { Message, MessagePage } from '@academy/contract/messages';

/** What the device holds of one conversation. */
export interface Thread {
  /** Oldest first. */
  messages: Message[];
  /** Nothing up to this number has been missed. */
  caughtUpTo: number;
  olderCursor: string | null;
  removedIds: string[];
}

/** Adds and removes messages. They may come twice, out of order, or after news of their own removal. */
export function merged(thread: Thread, items: Message[], removed: string[] = []): Thread {
  const removedIds = new Set([...thread.removedIds, ...removed]);
  const bySeq = new Map([...thread.messages, ...items].map((message) => [message.seq, message]));
  let { caughtUpTo } = thread;
  while (bySeq.has(caughtUpTo + 1)) caughtUpTo += 1;
  const messages = [...bySeq.values()].filter(({ id }) => !removedIds.has(id)).sort((a, b) => a.seq - b.seq);
  return { ...thread, messages, caughtUpTo, removedIds: [...removedIds] };
}

export function startedFrom(newest: MessagePage): Thread {
  const empty = { messages: [], caughtUpTo: newest.lastSeq, olderCursor: newest.nextCursor, removedIds: [] };
  return merged(empty, newest.items, newest.removedIds);
}

/** Takes in a page that was asked for with `after`. Removed messages leave numbers that no page will fill. */
export function caughtUpWith(thread: Thread, page: MessagePage): Thread {
  const reached = page.nextCursor ? (page.items.at(-1)?.seq ?? 0) : page.lastSeq;
  return merged({ ...thread, caughtUpTo: Math.max(thread.caughtUpTo, reached) }, page.items, page.removedIds);
}
