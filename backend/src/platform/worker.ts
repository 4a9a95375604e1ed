import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import { PACKAGE_ROOT } from './paths';

function startWorker(name: string, options: WorkerOptions): Worker {
  if (!import.meta.url.endsWith('.ts'))
    return new Worker(join(PACKAGE_ROOT, 'dist/server/workers', `${name}.js`), options);
  // Run from the source, a thread has to load TypeScript for itself.
  const [loader, entry] = [
    import.meta.resolve('tsx/esm/api'),
    pathToFileURL(join(PACKAGE_ROOT, 'backend/src/workers', `${name}.ts`)).href,
  ].map((path) => JSON.stringify(path));
  const script = `import(${loader}).then((tsx) => tsx.register()).then(() => import(${entry}))`;
  return new Worker(script, { ...options, eval: true, execArgv: [] });
}

/**
 * Runs `workers/<name>.ts` on a thread of its own, which reads `workerData` and posts one answer. The thread then
 * ends, so neither its work nor its libraries weigh on the server.
 */
export function inWorker<Answer>(name: string, options: WorkerOptions): Promise<Answer> {
  const worker = startWorker(name, options);
  return new Promise<Answer>((resolve, reject) => {
    worker.on('message', resolve).on('error', reject);
    worker.on('exit', () => reject(new Error(`The ${name} worker stopped without an answer.`)));
  }).finally(() => worker.terminate());
}
