import type { AgeJob, AgeResult } from '@/interfaces/backup';
import { defineAdapter } from '@/services/platform/adapter';

export const useAge = defineAdapter('age', {
  /** Each job has a worker of its own, whose end gives its memory back. */
  run(job: AgeJob): Promise<AgeResult> {
    const worker = new Worker(new URL('./age.worker.ts', import.meta.url), { type: 'module' });
    return new Promise<AgeResult>((resolve, reject) => {
      worker.onmessage = ({ data }: MessageEvent<AgeResult>) => resolve(data);
      worker.onerror = (event) => {
        event.preventDefault();
        reject(new Error('The worker failed.'));
      };
      worker.postMessage(job);
    }).finally(() => worker.terminate());
  },
});
