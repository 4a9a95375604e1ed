import { parentPort, workerData } from 'node:worker_threads';
import type { ReportContent } from '../seasonReport/content';
import { layOutReport } from '../seasonReport/layout';

parentPort?.postMessage(await layOutReport(workerData as ReportContent));
