import { fork } from 'node:child_process';
import { once } from 'node:events';
import { afterAll } from 'vitest';
import { packageFile } from '../services/package-files';

export const HEAP_CAP = '--max-old-space-size=200';
const MOST_MEGABYTES = 600;
/** Far more than any reader needs on a busy machine, and less than one that is slow on bad input. */
export const MOST_MS = 10_000;

/**
 * Runs the readers of reader-process.ts in a process of their own. A call gives `{ value }` or `{ refusal }`, and
 * throws when the reader crashes or passes the cap on memory or time.
 */
export function startCappedReaders() {
  let child;
  const stop = () => {
    child?.kill('SIGKILL');
    child = undefined;
  };
  afterAll(stop);

  async function ask(message, signal?: AbortSignal) {
    child.send(message);
    const [outcome] = await once(child, 'message', { signal });
    return outcome;
  }

  return async (reader: string, ...input: unknown[]) => {
    if (!child) {
      const options = { execArgv: ['--import', 'tsx', HEAP_CAP], serialization: 'advanced' } as const;
      child = fork(packageFile('server/testing/reader-process.ts'), options);
      await ask(['settings', {}]);
    }
    const { crash, peakMegabytes, ...outcome } = await ask([reader, ...input], AbortSignal.timeout(MOST_MS)).catch(
      () => ({ crash: 'it ran out of time or memory' }),
    );
    if (!crash && peakMegabytes < MOST_MEGABYTES) return outcome;
    stop();
    throw new Error(`The reader "${reader}" failed: ${crash ?? `it took ${peakMegabytes} MB`}`);
  };
}

/** Shrinking a failure of megabytes would take longer than it is worth, and so would printing it. */
export const runs = (numRuns: number) => ({
  numRuns,
  endOnFailure: true,
  reporter({ failed, counterexample, errorInstance }) {
    if (failed) throw new Error(JSON.stringify(counterexample).slice(0, 2000), { cause: errorInstance });
  },
});
