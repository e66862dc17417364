import type { AccountValue } from '@/interfaces/session';
import { reportFault } from '@/services/platform/faults';
import { readStored, writeStored } from '@/services/storage/stored-values';
import { userId } from './session';

/**
 * An encrypted copy of something that the server keeps for the account. It names its owner, so one that outlives a
 * sign-out is still never given to another account. Losing it loses nothing, so it never rejects.
 */
export function accountCache<Value>(name: AccountValue) {
  return {
    async read(): Promise<Value | null> {
      const stored = await readStored<{ owner: string; value: Value }>(name).catch(reportFault);
      return stored && stored.owner === userId.value ? stored.value : null;
    },
    async write(value: Value): Promise<void> {
      if (userId.value) await writeStored(name, { owner: userId.value, value }).catch(reportFault);
    },
  };
}
