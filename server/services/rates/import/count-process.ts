import type { CountMessage } from '../../../interfaces/rate-import';
import { reasonOf } from '../../errors';
import { countArchive } from './count-archive';

// The program that `countApart` starts. It is an entry point of the build.

/** Small enough for the server to take in between two requests. */
const COUNTS_A_MESSAGE = 2000;

const send = (message: CountMessage) => new Promise((resolve) => process.send?.(message, resolve));

process.on('disconnect', () => process.exit());
try {
  const { counts, ...summary } = await countArchive(process.argv[2] ?? '', (progress) => void send({ progress }));
  for (let at = 0; at < counts.length; at += COUNTS_A_MESSAGE) {
    await send({ counts: counts.slice(at, at + COUNTS_A_MESSAGE) });
  }
  await send({ summary });
} catch (error) {
  await send({ refusal: reasonOf(error) });
}
