import { and, eq, gt, not, sql } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Core } from '../../interfaces/core';
import { NOW, secondsFromNow } from '../database/columns';
import { profiles } from '../database/schema/accounts';
import { uscisCases, uscisQuota, uscisUsage } from '../database/schema/uscis';
import { IS_PAUSED } from './paused-cases';

/** A second's worth of calls is spread over 1.25 s. The margin takes up the jitter of timers and of the network. */
const SPREAD_SECONDS = 1.25;
const MOST_LATE_MS = 125;
const SLOT_TRIES = 5;
/** The job leaves a tenth of the day's calls for new receipts. */
const ROUTINE_SHARE = 0.9;

/** USCIS's limits by the second and by the day, kept in the database so that all servers share them. */
export function createQuota({ db, settings }: Core) {
  const today = sql`(now() at time zone ${settings.USCIS_QUOTA_ZONE})::date`;
  const callsToday = (table: typeof uscisQuota | typeof uscisUsage) =>
    sql`(case when ${table.day} = ${today} then ${table.calls} else 0 end)`;
  const dailyLimits = {
    first: settings.USCIS_CALLS_PER_DAY,
    routine: Math.ceil(settings.USCIS_CALLS_PER_DAY * ROUTINE_SHARE),
  };
  const accountLimit = Math.ceil((settings.USCIS_CALLS_PER_DAY * settings.USCIS_ACCOUNT_SHARE_PERCENT) / 100);
  const gap = sql`make_interval(secs => ${SPREAD_SECONDS / settings.USCIS_CALLS_PER_SECOND})`;

  const calls = sql`${sql.placeholder('calls')}::int`;
  /** Books the next moment to call, and counts `calls` against the day. Gives the wait in milliseconds. */
  const bookSlot = db
    .insert(uscisQuota)
    .values({ day: today, calls, lastSlot: sql`clock_timestamp()` })
    .onConflictDoUpdate({
      target: uscisQuota.id,
      set: {
        day: today,
        calls: sql`${callsToday(uscisQuota)} + ${calls}`,
        lastSlot: sql`greatest(${uscisQuota.lastSlot} + ${gap}, clock_timestamp())`,
      },
      setWhere: sql`${callsToday(uscisQuota)} + ${calls} <= ${sql.placeholder('dailyLimit')}`,
    })
    .returning({ wait: sql<number>`extract(epoch from ${uscisQuota.lastSlot} - clock_timestamp())::float8 * 1000` })
    .prepare('uscis-slot');

  const findPayer = db
    .select({ userId: uscisCases.userId })
    .from(uscisCases)
    .innerJoin(profiles, eq(profiles.userId, uscisCases.userId))
    .leftJoin(uscisUsage, eq(uscisUsage.userId, uscisCases.userId))
    .where(and(eq(uscisCases.receiptNumber, sql.placeholder('receiptNumber')), not(IS_PAUSED)))
    .orderBy(callsToday(uscisUsage))
    .limit(1)
    .prepare('uscis-payer');

  const chargeAccount = db
    .insert(uscisUsage)
    .values({ userId: sql.placeholder('userId'), day: today, calls: 1 })
    .onConflictDoUpdate({
      target: uscisUsage.userId,
      set: { day: today, calls: sql`${callsToday(uscisUsage)} + 1` },
      setWhere: sql`${callsToday(uscisUsage)} < ${accountLimit}`,
    })
    .returning({ calls: uscisUsage.calls })
    .prepare('uscis-charge');

  return {
    /** For the job's claim: there is no outage, and the day has calls left. */
    isOpen: sql`not exists (
      select from ${uscisQuota}
      where ${uscisQuota.pausedUntil} > now() or ${callsToday(uscisQuota)} >= ${dailyLimits.routine}
    )`,
    nextDay: sql`(${today} + 1)::timestamp at time zone ${settings.USCIS_QUOTA_ZONE}`,

    /** Of the accounts for which the receipt is checked, the one that has used least today. */
    payerOf: async (receiptNumber: string) => (await findPayer.execute({ receiptNumber }))[0]?.userId,

    /** Counts a check against the account's share of the day. False when that is used up. */
    charge: async (userId: string) => (await chargeAccount.execute({ userId })).length > 0,

    /** Returns at the moment when one call may be made, or false when the day's calls are used up. */
    async waitForTurn(kind: keyof typeof dailyLimits): Promise<boolean> {
      for (let tries = 0; tries < SLOT_TRIES; tries++) {
        const askedAt = performance.now();
        const [slot] = await bookSlot.execute({ calls: tries === 0 ? 1 : 0, dailyLimit: dailyLimits[kind] });
        if (!slot) return false;
        if (slot.wait > 0) await sleep(slot.wait);
        // A stalled process would make its overdue calls all at once, so a slot that was missed is given up.
        if (performance.now() - askedAt - slot.wait <= MOST_LATE_MS) break;
      }
      return true;
    },

    async slowDown(): Promise<void> {
      await db.update(uscisQuota).set({ lastSlot: sql`greatest(${uscisQuota.lastSlot}, ${secondsFromNow(1)})` });
    },

    async pause(): Promise<void> {
      const pausedUntil = secondsFromNow(settings.JOB_RETRY_SECONDS);
      await db
        .insert(uscisQuota)
        .values({ day: today, calls: 0, lastSlot: NOW, pausedUntil })
        .onConflictDoUpdate({ target: uscisQuota.id, set: { pausedUntil } });
    },

    /** Ends a pause early. False when there was none. */
    async resume(): Promise<boolean> {
      const paused = gt(uscisQuota.pausedUntil, NOW);
      return (await db.update(uscisQuota).set({ pausedUntil: null }).where(paused).returning()).length > 0;
    },
  };
}
