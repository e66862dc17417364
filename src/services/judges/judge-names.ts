import { defineStore } from 'pinia';
import { shallowRef } from 'vue';
import { z } from 'zod';
import { judgeNamesSchema, type JudgeNames } from '@/interfaces/api/grant-rates';
import { DAY } from '@/pipes/dates';
import { callWithoutAccount } from '@/services/api/client';
import { useClock } from '@/services/platform/clock';
import { reportFault } from '@/services/platform/faults';
import { defineValue } from '@/services/storage/records';

const stored = defineValue({ name: 'rates.judges', schema: z.object({ at: z.number(), names: judgeNamesSchema }) });

export const useJudgeNames = defineStore('judgeNames', () => {
  const clock = useClock();
  /** Every judge's name. The list is the same for everyone, so asking for it tells the server nothing. */
  const list = shallowRef<JudgeNames>([]);
  let fetchedAt: number | undefined;

  async function load(): Promise<void> {
    const saved = fetchedAt === undefined && (await stored.read().catch(reportFault));
    if (saved) [list.value, fetchedAt] = [saved.names, saved.at];
    if (fetchedAt !== undefined && Math.abs(clock.tick() - fetchedAt) < DAY) return;

    // Without the list there is no link, and nothing else is lost.
    const names = await callWithoutAccount({ path: '/grant-rates/judges', reply: judgeNamesSchema }).catch(
      () => undefined,
    );
    if (!names) return;
    [list.value, fetchedAt] = [names, clock.tick()];
    await stored.write({ at: fetchedAt, names }).catch(reportFault);
  }

  return { list, load };
});
