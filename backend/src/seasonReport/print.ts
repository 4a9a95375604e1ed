import { takingTurns } from '../platform/turns';
import { inWorker } from '../platform/worker';
import type { ReportContent } from './content';

/** A whole squad may ask on the same evening, and each thread holds its own copy of the fonts. */
const inTurn = takingTurns({ atOnce: 2, mayWait: 100 });

export async function printReport(content: ReportContent): Promise<Buffer> {
  return Buffer.from(await inTurn(() => inWorker<Uint8Array>('seasonReport', { workerData: content })));
}
