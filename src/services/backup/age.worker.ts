import type { AgeJob } from '@/interfaces/backup';
import { runAge } from './run-age';

// A rejection is made an error, since only that reaches the page.
addEventListener('message', ({ data }: MessageEvent<AgeJob>) => {
  runAge(data).then((result) => postMessage(result), reportError);
});
