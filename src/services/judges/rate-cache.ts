import { reportFault } from '@/services/platform/faults';
import { oneAtATime } from '@/services/platform/one-at-a-time';
import { readStored, writeStored } from '@/services/storage/stored-values';

// A judge and a country say much about a person. So replies are kept encrypted, under names that tell nothing.

const MOST_KEPT = 40;
const INDEX = 'rates.index';

/** Each key with its slot, the last saved first. */
type Index = [key: string, slot: number][];

const readIndex = async () => (await readStored<Index>(INDEX)) ?? [];
const inTurn = oneAtATime();

async function read<Reply>(key: string): Promise<Reply | undefined> {
  const entry = (await readIndex()).find(([kept]) => kept === key);
  const stored = entry && (await readStored<{ key: string; reply: Reply }>(`rates.${entry[1]}`));
  // The app may have been closed between writing a slot and the index.
  return stored?.key === key ? stored.reply : undefined;
}

async function write(key: string, reply: unknown): Promise<void> {
  const index = await readIndex();
  const slot = (index.find(([kept]) => kept === key) ?? index[MOST_KEPT - 1])?.[1] ?? index.length;
  await writeStored(`rates.${slot}`, { key, reply });
  await writeStored(INDEX, [[key, slot], ...index.filter(([, other]) => other !== slot)]);
}

/** Figures work without the cache, so neither of these rejects. */
export async function readSeen<Reply>(key: string): Promise<Reply | undefined> {
  return (await read<Reply>(key).catch(reportFault)) ?? undefined;
}

export function keepSeen(key: string, reply: unknown): Promise<void> {
  return inTurn(() => write(key, reply)).catch(reportFault);
}
