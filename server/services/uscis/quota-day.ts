import { sql } from 'drizzle-orm';
import type { Settings } from '../../interfaces/settings';
import type { uscisQuota, uscisUsage } from '../database/schema/uscis';

/** Routine checks leave a tenth of a day's calls for new receipts. */
export const ROUTINE_SHARE = 0.9;

/** The day by which USCIS counts calls, as pieces of SQL. */
export function quotaDay({ USCIS_QUOTA_ZONE: zone, USCIS_CALLS_PER_DAY: all }: Settings) {
  const today = sql`(now() at time zone ${zone})::date`;
  return {
    today,
    secondsLeft: sql`extract(epoch from ((${today} + 1)::timestamp at time zone ${zone}) - now())::float8`,
    callsToday: (table: typeof uscisQuota | typeof uscisUsage) =>
      sql`(case when ${table.day} = ${today} then ${table.calls} else 0 end)`,
    limits: { all, routine: Math.ceil(all * ROUTINE_SHARE) },
  };
}
