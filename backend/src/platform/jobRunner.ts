import type { Context } from './context';
import { noteOutage } from './outages';

/** Work that every server process repeats. It reads first and writes only when something is due. */
export interface Job {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<void>;
}

export interface JobRunner {
  start(): void;
  wake(name: string): void;
  /** Runs the named jobs, or all, once each in their listed order. */
  runOnce(names?: string[]): Promise<void>;
  stop(): Promise<void>;
}

export function createJobRunner(ctx: Context, jobs: Job[]): JobRunner {
  const latest = new Map<Job, Promise<void>>();
  const waiting = new Set<Job>();
  let timers: NodeJS.Timeout[] = [];

  /** A job never overlaps itself, and any number of requests during a run make one more run. */
  function request(job: Job): Promise<void> {
    const previous = latest.get(job) ?? Promise.resolve();
    if (waiting.has(job)) return previous;
    waiting.add(job);
    const next = previous
      .catch(() => undefined)
      .then(() => {
        waiting.delete(job);
        return job.run(ctx);
      });
    latest.set(job, next);
    return next;
  }

  function inBackground(job: Job): void {
    request(job).catch((err: unknown) => {
      if (!noteOutage(err, ctx.log)) ctx.log.error({ err, job: job.name }, 'job failed');
    });
  }

  return {
    start() {
      timers = jobs.map((job) => setInterval(inBackground, job.everyMs, job));
      jobs.forEach(inBackground);
    },
    wake(name) {
      if (timers.length > 0) jobs.filter((job) => job.name === name).forEach(inBackground);
    },
    async runOnce(names) {
      for (const job of jobs) if (!names || names.includes(job.name)) await request(job);
    },
    async stop() {
      timers.splice(0).forEach(clearInterval);
      await Promise.allSettled(latest.values());
    },
  };
}
