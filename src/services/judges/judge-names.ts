import { shallowRef } from 'vue';
import { judgeNamesSchema, type JudgeNames } from '@/interfaces/api/grant-rates';
import { DAY } from '@/pipes/dates';
import { callWithoutAccount } from '@/services/api/client';
import { readClock } from '@/services/platform/clock';
import { reportFault } from '@/services/platform/faults';
import { readStored, writeStored } from '@/services/storage/stored-values';

const STORED = 'rates.judges';

/** Every judge's name. The list is the same for everyone, so asking for it tells the server nothing. */
export const judgeNames = shallowRef<JudgeNames>([]);

export async function loadJudgeNames(): Promise<void> {
  const saved = await readStored<{ at: number; names: JudgeNames }>(STORED).catch(reportFault);
  if (saved) judgeNames.value = saved.names;
  if (saved && Math.abs(readClock() - saved.at) < DAY) return;

  // Without the list there is no link, and nothing else is lost.
  const names = await callWithoutAccount({ path: '/grant-rates/judges', reply: judgeNamesSchema }).catch(
    () => undefined,
  );
  if (!names) return;
  judgeNames.value = names;
  await writeStored(STORED, { at: readClock(), names }).catch(reportFault);
}
