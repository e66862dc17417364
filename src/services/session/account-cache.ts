import { z, type ZodType } from 'zod';
import type { AccountValue } from '@/interfaces/session';
import type { Upgrade } from '@/interfaces/storage';
import { reportFault } from '@/services/platform/faults';
import { defineValue } from '@/services/storage/records';
import { useSession } from './session';

/**
 * An encrypted copy of something that the server keeps for the account. It names its owner, so one that outlives a
 * sign-out is still never given to another account. Losing it loses nothing, so it never rejects.
 */
export function accountCache<Value>(name: AccountValue, value: ZodType<Value>, upgrades?: Upgrade[]) {
  const stored = defineValue({ name, schema: z.object({ owner: z.string(), value }), upgrades });
  return {
    async read(): Promise<Value | null> {
      const copy = await stored.read().catch(reportFault);
      return copy && copy.owner === useSession().userId ? copy.value : null;
    },
    async write(value: Value): Promise<void> {
      const owner = useSession().userId;
      if (owner) await stored.write({ owner, value }).catch(reportFault);
    },
  };
}
