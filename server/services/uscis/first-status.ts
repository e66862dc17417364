import { and, desc, eq, gt, isNull } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Core, Database } from '../../interfaces/core';
import type { UscisStatus } from '../../interfaces/uscis';
import { NOW, secondsFromNow } from '../database/columns';
import { uscisCases } from '../database/schema/uscis';
import type { UscisChecks } from './checks';
import type { ReceiptQueue } from './receipt-queue';
import { addEvent, statusColumns } from './record-answer';
import { checkWaits } from './schedule';

/** How long a reply waits for the first check, which goes on without it. */
const WAIT_MS = { withNothingToShow: 5000, withRecentStatus: 500 };

/** Gives the function that gets a case its first status: from USCIS, or else one just fetched for another account. */
export function createFirstStatus({ db, log, settings }: Core, queue: ReceiptQueue, checks: UscisChecks) {
  const isRecent = gt(uscisCases.lastCheckedAt, secondsFromNow(-checkWaits(settings).shortest));

  async function recentStatus(tx: Database, receiptNumber: string): Promise<UscisStatus | undefined> {
    const [other] = await tx
      .select()
      .from(uscisCases)
      .where(and(eq(uscisCases.receiptNumber, receiptNumber), isRecent))
      .orderBy(desc(uscisCases.lastCheckedAt))
      .limit(1);
    if (!other?.statusTitle) return undefined;
    const { formType, receivedOn, history, statusTitle: title, statusTitleEs: titleEs, statusBodyEs: bodyEs } = other;
    const body = other.statusBody ?? '';
    return { formType, receivedOn, history, title, titleEs, body, bodyEs, openingDate: other.statusDate };
  }

  /** The copy counts as checked now: an earlier time would tell that someone else follows the receipt. */
  const copyRecentStatus = (id: string, receiptNumber: string) =>
    db.transaction((tx) =>
      queue.whileLocked(tx, [receiptNumber], async () => {
        const status = await recentStatus(tx, receiptNumber);
        if (!status) return;
        const { openingDate: statusDate, history } = status;
        const copied = await tx
          .update(uscisCases)
          .set({ ...statusColumns(status), history, statusDate, statusChangedAt: NOW })
          .where(
            and(eq(uscisCases.id, id), eq(uscisCases.receiptNumber, receiptNumber), isNull(uscisCases.statusTitle)),
          )
          .returning({ id: uscisCases.id });
        if (copied.length > 0) await addEvent(tx, id, status);
      }),
    );

  return async (added: { id: string; userId: string; receiptNumber: string }): Promise<void> => {
    const hasRecent = (await recentStatus(db, added.receiptNumber)) !== undefined;
    if (!hasRecent || (await checks.hasCallsToSpare())) {
      await Promise.race([
        checks.checkFirst(added).catch((err: unknown) => log.error({ err }, 'first check failed')),
        sleep(hasRecent ? WAIT_MS.withRecentStatus : WAIT_MS.withNothingToShow, undefined, { ref: false }),
      ]);
    }
    if (!hasRecent) return;
    await copyRecentStatus(added.id, added.receiptNumber);
    // The other account may be one that nobody uses.
    await queue.reopen([added.receiptNumber]);
  };
}
