import { SECOND_MS } from '@academy/contract/time';
import pLimit from 'p-limit';
import { busy } from './refusals';

export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Whoever asked has given up by then. */
const LONGEST_WAIT_MS = 30 * SECOND_MS;

/** A queue for costly work. It refuses what would make it too long, so a flood cannot fill the memory. */
export function takingTurns({ atOnce, mayWait }: { atOnce: number; mayWait: number }): InTurn {
  const limit = pLimit(atOnce);
  let admitted = 0;
  return async (work) => {
    if (admitted >= atOnce + mayWait) throw busy();
    const joinedAt = performance.now();
    admitted++;
    try {
      return await limit(() => (performance.now() - joinedAt > LONGEST_WAIT_MS ? Promise.reject(busy()) : work()));
    } finally {
      admitted--;
    }
  };
}
