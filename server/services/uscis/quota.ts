import { sql } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Core } from '../../interfaces/core';
import type { CallKind } from '../../interfaces/uscis';
import { secondsFromNow } from '../database/columns';
import { uscisQuota } from '../database/schema/uscis';
import { CLOCK_WENT_BACK, IS_FAILING, isPaused } from './outage';
import { quotaDay } from './quota-day';

/** A second's worth of calls is spread over 1.25 s. The margin takes up the jitter of timers and of the network. */
const SPREAD_SECONDS = 1.25;
const MOST_LATE_MS = 125;
const SLOT_TRIES = 5;
/** Routine calls that were not needed can be made up for this long afterwards. */
const CATCH_UP = sql`interval '15 minutes'`;

const UNUSED = { day: '', used: 0, isAheadOfPace: false, isPaused: false, isFailing: false };

/** USCIS's limits by the second and by the day, kept in the database so that all servers share them. */
export function createQuota({ db, log, settings }: Core) {
  const { today, secondsLeft, callsToday, limits } = quotaDay(settings);
  const { lastSlot, pacedUntil, pausedUntil } = uscisQuota;
  const used = callsToday(uscisQuota);
  const gap = sql`make_interval(secs => ${SPREAD_SECONDS / settings.USCIS_CALLS_PER_SECOND})`;
  /** What is left of the day, shared among the routine calls that are left. */
  const pace = sql`make_interval(secs => ${secondsLeft} / greatest(${limits.routine} - ${used}, 1))`;
  const currentPace = sql`(case when ${uscisQuota.day} = ${today} and not ${CLOCK_WENT_BACK} then ${pacedUntil} end)`;

  const calls = sql`${sql.placeholder('calls')}::int`;
  /** Books the next moment to call, and counts `calls` against the day. Gives the wait in milliseconds. */
  const bookSlot = db
    .insert(uscisQuota)
    .values({ day: today, calls, lastSlot: sql`clock_timestamp()` })
    .onConflictDoUpdate({
      target: uscisQuota.id,
      set: {
        day: today,
        calls: sql`${used} + ${calls}`,
        lastSlot: sql`greatest(case when not ${CLOCK_WENT_BACK} then ${lastSlot} + ${gap} end, clock_timestamp())`,
        pacedUntil: sql`greatest(${currentPace}, now() - ${CATCH_UP}) + ${pace} * ${sql.placeholder('paced')}::int`,
        pausedUntil: sql`case when not ${CLOCK_WENT_BACK} then ${pausedUntil} end`,
      },
      setWhere: sql`${used} + ${calls} <= ${sql.placeholder('dailyLimit')}`,
    })
    .returning({ wait: sql<number>`extract(epoch from ${lastSlot} - clock_timestamp())::float8 * 1000` })
    .prepare('uscis-slot');

  const findState = db
    .select({
      day: sql<string>`${today}::text`,
      used: sql<number>`${used}`,
      isAheadOfPace: sql<boolean | null>`${currentPace} > now()`,
      isPaused: isPaused(settings),
      isFailing: IS_FAILING,
    })
    .from(uscisQuota)
    .prepare('uscis-quota');

  let lastWarning = '';
  function warnOnce(day: string, message: string) {
    if (lastWarning !== day + message) log.warn(message);
    lastWarning = day + message;
  }

  return {
    /** How many routine calls can be made in so many seconds. */
    routineCallsIn: (seconds: number) =>
      Math.floor(seconds * Math.min(limits.routine / 86_400, settings.USCIS_CALLS_PER_SECOND / SPREAD_SECONDS)),

    /** What the quota allows at this moment. */
    async read() {
      const [state = UNUSED] = await findState.execute();
      const { day, used, isAheadOfPace, isPaused, isFailing } = state;
      const allows = { first: used < limits.all, routine: used < limits.routine };
      if (!allows.first) warnOnce(day, "the day's USCIS calls are used up");
      else if (!allows.routine) warnOnce(day, "the day's USCIS calls are used up, but for those kept for new receipts");
      return { allows, isAheadOfPace, isPaused, isFailing };
    },

    /** Returns at the moment when one call may be made, or false when the day's calls are used up. */
    async waitForTurn(kind: CallKind, isPaced: boolean): Promise<boolean> {
      const dailyLimit = kind === 'first' ? limits.all : limits.routine;
      for (let tries = 0; tries < SLOT_TRIES; tries++) {
        const askedAt = performance.now();
        const calls = tries === 0 ? 1 : 0;
        const [slot] = await bookSlot.execute({ calls, paced: isPaced ? calls : 0, dailyLimit });
        if (!slot) return false;
        if (slot.wait > 0) await sleep(slot.wait);
        // A stalled process would make its overdue calls all at once, so a slot that was missed is given up.
        if (performance.now() - askedAt - slot.wait <= MOST_LATE_MS) break;
      }
      return true;
    },

    async slowDown(): Promise<void> {
      await db.update(uscisQuota).set({ lastSlot: sql`greatest(${lastSlot}, ${secondsFromNow(1)})` });
    },
  };
}
export type Quota = ReturnType<typeof createQuota>;
