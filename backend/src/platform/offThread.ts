import { join } from 'node:path';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import pLimit from 'p-limit';
import { SERVER_DIR } from './paths';
import { Refusal } from './refusals';

type Outcome<Result> = { result: Result } | { refusal: ConstructorParameters<typeof Refusal> };

const inTurn = pLimit(2);
const HEAP_LIMIT_MB = 256;

/** Runs the built `<name>.worker.ts` on a thread of its own, so that heavy work cannot stall other requests. */
export function offThread<Input, Result>(name: string, input: Input): Promise<Result> {
  return inTurn(
    () =>
      new Promise<Result>((resolve, reject) => {
        new Worker(join(SERVER_DIR, `${name}.worker.js`), {
          workerData: input,
          execArgv: [],
          resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB },
        })
          .once('message', (outcome: Outcome<Result>) =>
            'result' in outcome ? resolve(outcome.result) : reject(new Refusal(...outcome.refusal)),
          )
          .once('error', (error: NodeJS.ErrnoException) =>
            reject(
              error.code === 'ERR_WORKER_OUT_OF_MEMORY'
                ? new Refusal(413, 'too_large', 'That is too large for the server to work on.')
                : error,
            ),
          );
      }),
  );
}

/** The whole body of a `*.worker.ts` file. */
export async function serveOffThread<Input, Result>(work: (input: Input) => Promise<Result>): Promise<void> {
  try {
    parentPort?.postMessage({ result: await work(workerData as Input) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    parentPort?.postMessage({ refusal: [error.status, error.code, error.message, error.fields] });
  }
}
