import { parentPort, workerData } from 'node:worker_threads';
import { writeBackup, type BackupOrder } from '../hosting/backupWriting';

// SQLite's errors lose their message on the way between threads, so the answer is the cause of failure, or null.
parentPort?.postMessage(
  await writeBackup(workerData as BackupOrder).then(
    () => null,
    (error: Error) => error.message,
  ),
);
