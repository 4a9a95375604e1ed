import type { RosterChoices } from '@academy/contract/roster';
import pLimit from 'p-limit';
import { Refusal } from '../platform/refusals';
import { inWorker } from '../platform/worker';
import type { Reading } from './reading';

export interface ReadingOrder {
  bytes: Uint8Array;
  choices: RosterChoices;
  thisYear: number;
}

export type ReadingOutcome = { reading: Reading } | { refusal: ConstructorParameters<typeof Refusal> };

/** Text this short is read sooner than a thread starts. A workbook of any size may unpack to far more. */
const SHORT_TEXT_BYTES = 4096;
const oneAtATime = pLimit(1);

/** Reads a roster without holding up anyone else's request. */
export async function readRosterAside(bytes: Buffer, choices: RosterChoices, thisYear: number): Promise<Reading> {
  if (bytes.length <= SHORT_TEXT_BYTES && bytes.toString('latin1', 0, 2) !== 'PK') {
    return (await import('./reading')).readRoster(bytes, choices, thisYear);
  }
  const workerData: ReadingOrder = { bytes, choices, thisYear };
  const outcome = await oneAtATime(() => inWorker<ReadingOutcome>('roster', { workerData }));
  if ('refusal' in outcome) throw new Refusal(...outcome.refusal);
  return outcome.reading;
}
