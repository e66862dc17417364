import { and, gt, not, sql } from 'drizzle-orm';
import type { Core } from '../../interfaces/core';
import type { Settings } from '../../interfaces/settings';
import type { Claim, UscisFailure } from '../../interfaces/uscis';
import { NOW, secondsFromNow } from '../database/columns';
import { uscisQuota, uscisReceipts } from '../database/schema/uscis';
import { quotaDay } from './quota-day';

const RUN_OF_FAILURES = 5;
const TRIES_OF_EACH = 3;
const { failures, pauses, pausedUntil, lastSlot } = uscisQuota;

/** No call is booked this far ahead, so the times in the quota's row come from a clock that has been corrected. */
export const CLOCK_WENT_BACK = sql`(${lastSlot} > now() + interval '1 minute')`;
export const IS_FAILING = sql<boolean>`(${pauses} > 0 or ${failures} >= ${RUN_OF_FAILURES})`;

/** A server with too few receipts under way to make a run goes by whether each of them keeps failing. */
const ALL_OF_A_FEW_FAIL = sql`(
  select count(*) between 1 and ${RUN_OF_FAILURES - 1} and bool_and(few.failures >= ${TRIES_OF_EACH})
  from (select failures from ${uscisReceipts} where lane <> 'last' limit ${RUN_OF_FAILURES}) few
)`;

const longestPause = ({ JOB_RETRY_SECONDS }: Settings) => Math.max(JOB_RETRY_SECONDS, 15 * 60);

export const isPaused = (settings: Settings) => sql<boolean>`coalesce(
  ${pausedUntil} between now() and ${secondsFromNow(longestPause(settings) + 60)} and not ${CLOCK_WENT_BACK}, false)`;

/** Stops every server's job while USCIS fails, for twice as long each time, so that an outage costs few calls. */
export function createOutage({ db, log, settings }: Core) {
  const nextPause = sql`least(${settings.JOB_RETRY_SECONDS} * power(2, least(${pauses}, 20)), ${longestPause(settings)})`;
  const clear = db
    .update(uscisQuota)
    .set({ failures: 0, pauses: 0, pausedUntil: null })
    .where(gt(failures, 0))
    .prepare('uscis-answered');

  const findDown = db
    .select({ isDown: sql<boolean>`${IS_FAILING} or ${ALL_OF_A_FEW_FAIL}` })
    .from(uscisQuota)
    .where(gt(failures, 0))
    .prepare('uscis-down');

  return {
    isDown: async () => (await findDown.execute())[0]?.isDown ?? false,

    async noteFailure({ outcome }: UscisFailure, claim: Claim): Promise<void> {
      const isOfAll = outcome === 'outage' || outcome === 'unauthorized';
      // A receipt that fails again and again says nothing of the others, and must not stop their checks.
      if (!isOfAll && claim.failures > 0) return;
      const [run] = await db
        .insert(uscisQuota)
        .values({ day: quotaDay(settings).today, calls: 0, lastSlot: NOW, failures: 1 })
        .onConflictDoUpdate({ target: uscisQuota.id, set: { failures: sql`${failures} + 1` } })
        .returning({ isFailing: IS_FAILING });
      if (!isOfAll && !run?.isFailing) return;

      const [paused] = await db
        .update(uscisQuota)
        .set({ pausedUntil: sql`now() + make_interval(secs => ${nextPause})`, pauses: sql`${pauses} + 1` })
        .where(and(not(isPaused(settings)), gt(failures, 0)))
        .returning({ until: pausedUntil });
      if (paused) log.warn(paused, 'USCIS checks are paused');
    },

    async noteAnswer(): Promise<void> {
      await clear.execute();
    },

    /** Ends a pause early. False when there was none. */
    async resume(): Promise<boolean> {
      return (
        (await db.update(uscisQuota).set({ pausedUntil: null }).where(gt(pausedUntil, NOW)).returning()).length > 0
      );
    },
  };
}
