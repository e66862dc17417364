import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Core, Database, Job } from '../../interfaces/core';
import type { Claim, UscisReply } from '../../interfaces/uscis';
import { NOW } from '../database/columns';
import { uscisCases } from '../database/schema/uscis';
import { workThrough } from '../jobs/work-through';
import type { Outbox } from '../push/outbox';
import { createQuota } from './quota';
import type { ReceiptQueue } from './receipt-queue';
import { recordAnswer } from './record-answer';
import { createUscisApi } from './uscis-api';

const MOST_AT_ONCE = 24;
type CheckKind = 'first' | 'routine';

export function createUscisChecks(core: Core, queue: ReceiptQueue, outbox: Outbox) {
  const { db, log, settings } = core;
  const isLive = settings.USCIS_URL !== undefined;
  const api = createUscisApi(settings);
  const quota = createQuota(core);
  const claimNext = queue.prepareClaim(quota.isOpen);

  /** The first check has come to nothing, so a status that comes later raises an alert. */
  const endQuiet = (tx: Database, which: SQL) =>
    tx
      .update(uscisCases)
      .set({ quietUntil: null })
      .where(and(which, isNotNull(uscisCases.quietUntil)));

  /** Gives nothing when the day's calls are used up. */
  async function askOnce(receiptNumber: string, kind: CheckKind): Promise<UscisReply | undefined> {
    const token = await api.accessToken();
    if (typeof token !== 'string') return token;
    return (await quota.waitForTurn(kind)) ? api.fetchStatus(receiptNumber, token) : undefined;
  }

  async function check(claim: Claim, kind: CheckKind): Promise<void> {
    const { receiptNumber } = claim;
    const itsCases = eq(uscisCases.receiptNumber, receiptNumber);
    let reply = await askOnce(receiptNumber, kind);
    if (reply?.outcome === 'unauthorized') reply = await askOnce(receiptNumber, kind);

    if (!reply) {
      log.warn("the day's USCIS calls are used up");
      if (await queue.postpone(claim, NOW)) await endQuiet(db, itsCases);
    } else if ('reason' in reply) {
      log.warn({ outcome: reply.outcome, reason: reply.reason }, 'USCIS check failed');
      if (reply.outcome === 'throttled') await quota.slowDown();
      else if (reply.outcome !== 'failed') await quota.pause();
      await db.transaction(async (tx) => {
        if (await queue.retryLater(tx, claim)) await endQuiet(tx, itsCases);
      });
    } else {
      await db.transaction(async (tx) => {
        if (await queue.finish(tx, claim)) await recordAnswer(tx, outbox, receiptNumber, reply);
      });
    }
  }

  async function checkRoutinely(claim: Claim): Promise<void> {
    const payer = await quota.payerOf(claim.receiptNumber);
    if (!payer) await queue.finish(db, claim);
    else if (await quota.charge(payer)) await check(claim, 'routine');
    else await queue.postpone(claim, quota.nextDay);
  }

  const job: Job = {
    name: 'uscis-checks',
    everySeconds: 2,
    async run(stopping) {
      // Few enough workers that a new receipt's first check does not queue behind many booked slots.
      const workers = Math.min(Math.ceil(settings.USCIS_CALLS_PER_SECOND / 2), MOST_AT_ONCE);
      if (isLive) await workThrough(stopping, workers, claimNext, checkRoutinely);
    },
  };

  return {
    job,
    makeAllDue: () => queue.makeAllDue(),
    resume: () => quota.resume(),

    /** The check that follows adding a receipt. When it cannot be made, the job makes up for it. */
    async checkFirst(added: { id: string; userId: string; receiptNumber: string }): Promise<void> {
      const claim = isLive && (await quota.charge(added.userId)) && (await queue.claimOne(added.receiptNumber));
      if (claim) await check(claim, 'first');
      else await endQuiet(db, eq(uscisCases.id, added.id));
    },
  };
}
export type UscisChecks = ReturnType<typeof createUscisChecks>;
