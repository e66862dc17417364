import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Job } from '../../interfaces/core';

export function createJobRunner(jobs: Job[], log: Logger) {
  const stopping = new AbortController();
  const latestRuns = new Map<Job, Promise<unknown>>();

  /** A job never overlaps itself in one process: a run starts when the one before has ended. */
  function run(job: Job): Promise<void> {
    const next = (latestRuns.get(job) ?? Promise.resolve()).then(async () => {
      if (!stopping.signal.aborted) await job.run(stopping.signal);
    });
    latestRuns.set(job, Promise.allSettled([next]));
    return next;
  }

  async function repeat(job: Job) {
    while (!stopping.signal.aborted) {
      await run(job).catch((err: unknown) => log.error({ err, job: job.name }, 'job failed'));
      await sleep(job.everySeconds * 1000, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
  }

  return {
    start() {
      for (const job of jobs) void repeat(job);
    },
    async runNow(name: string) {
      const job = jobs.find((candidate) => candidate.name === name);
      if (!job) throw new Error(`No job is named ${name}`);
      await run(job);
    },
    async stop() {
      stopping.abort();
      await Promise.all(latestRuns.values());
    },
  };
}
