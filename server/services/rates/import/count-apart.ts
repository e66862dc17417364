import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { CountedArchive, CountMessage, OnProgress, RateCount } from '../../../interfaces/rate-import';
import { packageFile } from '../../package-files';
import { ImportRefused } from './import-refused';

const [PROGRAM, NODE_OPTIONS] = new URL(import.meta.url).pathname.endsWith('.ts')
  ? ['server/services/rates/import/count-process.ts', ['--import', 'tsx']]
  : ['dist/cli/count-process.js', []];

/** Counts in a process of its own, which cannot stall the API, and gives its memory back when it ends. */
export async function countApart(path: string, onProgress?: OnProgress, signal?: AbortSignal): Promise<CountedArchive> {
  const child = fork(packageFile(PROGRAM), [path], { execArgv: NODE_OPTIONS, signal });
  const counts: RateCount[] = [];
  const outcome = new Promise<CountedArchive>((resolve, reject) => {
    child.on('message', (message: CountMessage) => {
      if ('progress' in message) onProgress?.(message.progress);
      else if ('counts' in message) counts.push(...message.counts);
      else if ('summary' in message) resolve({ ...message.summary, counts });
      else reject(new ImportRefused(message.refusal));
    });
    once(child, 'exit').then(([code, killedBy]) => {
      reject(
        new ImportRefused(`The counting process ended early (${String(killedBy ?? code)}). It needs 600 MB of memory.`),
      );
    }, reject);
  });
  return outcome.finally(() => child.connected && child.disconnect());
}
