import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '../platform/refusals';
import type { ReadingOrder, ReadingOutcome } from '../roster/offThread';
import { readRoster } from '../roster/reading';

async function read({ bytes, choices, thisYear }: ReadingOrder): Promise<ReadingOutcome> {
  try {
    return { reading: await readRoster(Buffer.from(bytes), choices, thisYear) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.status, error.code, error.message, error.fields] };
  }
}

parentPort?.postMessage(await read(workerData as ReadingOrder));
