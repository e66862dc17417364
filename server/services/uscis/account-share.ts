import { sql } from 'drizzle-orm';
import type { Core } from '../../interfaces/core';
import type { CallKind } from '../../interfaces/uscis';
import { uscisUsage } from '../database/schema/uscis';
import { quotaDay, ROUTINE_SHARE } from './quota-day';

/** Early checks stop at this part of the share, let out hour by hour, so they never cost an account a due one. */
const EARLY_SHARE = 0.6;

/** Gives the function that counts a call against an account's share of the day. False when that is used up. */
export function createAccountShare({ db, settings }: Core) {
  const { today, secondsLeft, callsToday, limits } = quotaDay(settings);
  const share = Math.ceil((limits.all * settings.USCIS_ACCOUNT_SHARE_PERCENT) / 100);
  const partOfDay = sql`least((90000 - ${secondsLeft}) / 86400, 1)`;

  const chargeUpTo = (limit: unknown, name: string) =>
    db
      .insert(uscisUsage)
      .values({ userId: sql.placeholder('userId'), day: today, calls: 1 })
      .onConflictDoUpdate({
        target: uscisUsage.userId,
        set: { day: today, calls: sql`${callsToday(uscisUsage)} + 1` },
        setWhere: sql`${callsToday(uscisUsage)} < ${limit}`,
      })
      .returning({ calls: uscisUsage.calls })
      .prepare(name);
  const charges = {
    first: chargeUpTo(share, 'uscis-charge-first'),
    due: chargeUpTo(Math.ceil(share * ROUTINE_SHARE), 'uscis-charge-due'),
    early: chargeUpTo(sql`${share * EARLY_SHARE}::float8 * ${partOfDay}`, 'uscis-charge-early'),
  };

  return async (userId: string, kind: CallKind) => (await charges[kind].execute({ userId })).length > 0;
}
