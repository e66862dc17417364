import { and, eq, inArray, lte, notExists, sql, type SQL } from 'drizzle-orm';
import type { Core, Database } from '../../interfaces/core';
import type { Claim } from '../../interfaces/uscis';
import { NOW, secondsFromNow } from '../database/columns';
import { uscisCases, uscisReceipts } from '../database/schema/uscis';

const isClaimed = ({ receiptNumber, claimId }: Claim) =>
  and(eq(uscisReceipts.receiptNumber, receiptNumber), eq(uscisReceipts.claimId, claimId));

/** Which receipt is checked next, and by whom. A server that dies loses its claims when their leases end. */
export function createReceiptQueue({ db, settings }: Core) {
  const intervalSeconds = settings.USCIS_CHECK_HOURS * 3600;
  const leaseEnd = secondsFromNow(settings.JOB_LEASE_SECONDS);

  const claiming = (which: SQL) =>
    db
      .update(uscisReceipts)
      .set({ claimId: sql`gen_random_uuid()`, heldUntil: leaseEnd })
      .where(which)
      .returning({ receiptNumber: uscisReceipts.receiptNumber, claimId: sql<string>`${uscisReceipts.claimId}` });

  /** False when the claim was lost. Otherwise the receipt stays locked until `tx` ends. */
  async function release(tx: Database, held: Claim, next: { dueAt?: SQL; heldUntil: SQL; failures?: SQL | 0 }) {
    const released = await tx
      .update(uscisReceipts)
      .set({ ...next, claimId: null })
      .where(isClaimed(held))
      .returning({ failures: uscisReceipts.failures });
    return released.length > 0;
  }

  return {
    claimOne: async (receiptNumber: string) => (await claiming(eq(uscisReceipts.receiptNumber, receiptNumber)))[0],

    /** Gives the function that claims the longest-waiting receipt, for as long as `onlyIf` holds. */
    prepareClaim(onlyIf: SQL) {
      const next = db
        .select({ receiptNumber: uscisReceipts.receiptNumber })
        .from(uscisReceipts)
        .where(and(onlyIf, lte(uscisReceipts.dueAt, NOW), lte(uscisReceipts.heldUntil, NOW)))
        .orderBy(uscisReceipts.dueAt)
        .limit(1)
        .for('no key update', { skipLocked: true });
      const claim = claiming(eq(uscisReceipts.receiptNumber, next)).prepare('uscis-claim');
      return async () => (await claim.execute())[0];
    },

    finish: (tx: Database, held: Claim) =>
      release(tx, held, { dueAt: secondsFromNow(intervalSeconds), heldUntil: NOW, failures: 0 }),

    /** The wait doubles with each failure, up to the usual interval. */
    retryLater: (tx: Database, held: Claim) =>
      release(tx, held, {
        dueAt: sql`least(${uscisReceipts.dueAt}, now())`,
        heldUntil: sql`now() + make_interval(secs => least(
          ${settings.JOB_RETRY_SECONDS} * power(2, least(${uscisReceipts.failures}, 20)), ${intervalSeconds}))`,
        failures: sql`${uscisReceipts.failures} + 1`,
      }),

    postpone: (held: Claim, until: SQL) => release(db, held, { heldUntil: until }),

    async makeAllDue(): Promise<void> {
      await db
        .update(uscisReceipts)
        .set({ dueAt: sql`least(${uscisReceipts.dueAt}, now())`, heldUntil: NOW, claimId: null });
    },

    /** Runs a change to the cases of these receipts, and leaves in the queue exactly those that are still followed. */
    async whileLocked<Result>(tx: Database, receiptNumbers: string[], change: () => Promise<Result>): Promise<Result> {
      // Always in one order, against deadlock. A new receipt is held for its first check, so the job passes it by.
      const rows = receiptNumbers.toSorted().map((receiptNumber) => ({ receiptNumber, heldUntil: leaseEnd }));
      await tx
        .insert(uscisReceipts)
        .values(rows)
        .onConflictDoUpdate({ target: uscisReceipts.receiptNumber, set: { failures: sql`${uscisReceipts.failures}` } });
      const result = await change();
      const followers = tx
        .select({ id: uscisCases.id })
        .from(uscisCases)
        .where(eq(uscisCases.receiptNumber, uscisReceipts.receiptNumber));
      await tx
        .delete(uscisReceipts)
        .where(and(inArray(uscisReceipts.receiptNumber, receiptNumbers), notExists(followers)));
      return result;
    },
  };
}
export type ReceiptQueue = ReturnType<typeof createReceiptQueue>;
