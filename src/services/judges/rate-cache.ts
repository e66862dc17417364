import { defineStore } from 'pinia';
import { z, type ZodType } from 'zod';
import { reportFault } from '@/services/platform/faults';
import { oneAtATime } from '@/services/platform/turns';
import { defineValue } from '@/services/storage/records';

// A judge and a country say much about a person. So replies are kept encrypted, under names that tell nothing.

const MOST_KEPT = 40;

/** Each key with its slot, the last saved first. */
const index = defineValue({ name: 'rates.index', schema: z.tuple([z.string(), z.number()]).array() });
const slotAt = (slot: number) =>
  defineValue({ name: `rates.${slot}`, schema: z.object({ key: z.string(), reply: z.unknown() }) });

async function readReply(key: string): Promise<unknown> {
  const entry = (await index.read())?.find(([kept]) => kept === key);
  const stored = entry && (await slotAt(entry[1]).read());
  // The app may have been closed between writing a slot and the index.
  return stored?.key === key ? stored.reply : undefined;
}

async function writeReply(key: string, reply: unknown): Promise<void> {
  const entries = (await index.read()) ?? [];
  const slot = (entries.find(([kept]) => kept === key) ?? entries[MOST_KEPT - 1])?.[1] ?? entries.length;
  await slotAt(slot).write({ key, reply });
  await index.write([[key, slot], ...entries.filter(([, other]) => other !== slot)]);
}

/** Figures work without the cache, so neither of its methods rejects. */
export const useRateCache = defineStore('rateCache', () => {
  const inTurn = oneAtATime();
  return {
    read: async <Reply>(key: string, schema: ZodType<Reply>) =>
      schema.safeParse(await readReply(key).catch(reportFault)).data,
    keep: (key: string, reply: unknown) => inTurn(() => writeReply(key, reply)).catch(reportFault),
  };
});
