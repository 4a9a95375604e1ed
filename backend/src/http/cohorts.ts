import { setImmediate as afterThisTurn } from 'node:timers/promises';

const COHORT_SIZE = 16;

/**
 * Requests that arrive together are let go together, so they take each step side by side while its code and its
 * statement are still in the processor's cache. A lone request waits only for the end of the event loop's turn.
 */
export function inCohorts(): () => Promise<void> {
  let forming: { size: number; start: Promise<void> } | undefined;
  return () => {
    if (!forming || forming.size === COHORT_SIZE) {
      forming = { size: 0, start: afterThisTurn().then(() => (forming = undefined)) };
    }
    forming.size++;
    return forming.start;
  };
}
