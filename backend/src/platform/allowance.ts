import { SECOND_MS } from '@academy/contract/time';
import { LRUCache } from 'lru-cache';
import { Refusal } from './refusals';

export const ALLOWANCE = { burst: 3000, perSecond: 100 };
const REMEMBERED_CALLERS = 20_000;

/** Counts one request or socket event against a user's id or a network's address, and refuses one too many. */
export type Spend = (caller: string) => void;

/** A token bucket for each caller. It is on the path of every read, so it lives in this process's memory. */
export function createAllowance(now: () => number): Spend {
  const buckets = new LRUCache<string, { left: number; at: number }>({
    max: REMEMBERED_CALLERS,
    memoMethod: () => ({ left: ALLOWANCE.burst, at: now() }),
  });
  const refusal = new Refusal(429, 'too_many_requests', 'Too many requests. Wait a moment, then try again.');
  return (caller) => {
    const bucket = buckets.memo(caller);
    const at = now();
    const earned = (Math.max(0, at - bucket.at) / SECOND_MS) * ALLOWANCE.perSecond;
    bucket.left = Math.min(ALLOWANCE.burst, bucket.left + earned);
    bucket.at = at;
    if (bucket.left < 1) throw refusal;
    bucket.left--;
  };
}
