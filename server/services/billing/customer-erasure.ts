import { eq, inArray, lte } from 'drizzle-orm';
import type { Core, DeletionStep } from '../../interfaces/core';
import { NOW, secondsFromNow } from '../database/columns';
import { customerErasures } from '../database/schema/subscribers';
import type { RevenueCat } from './revenuecat';

/** Erases a deleted account's customer through an outbox, so that deleting never depends on RevenueCat. */
export function createCustomerErasure({ db, settings }: Core, revenueCat: RevenueCat) {
  const { customerId, dueAt } = customerErasures;

  const queue: DeletionStep = async (tx, userId) => {
    if (revenueCat) await tx.insert(customerErasures).values({ customerId: userId });
  };

  async function claim() {
    const due = db.select({ customerId }).from(customerErasures).where(lte(dueAt, NOW)).orderBy(dueAt).limit(1);
    const [row] = await db
      .update(customerErasures)
      .set({ dueAt: secondsFromNow(settings.JOB_RETRY_SECONDS) })
      .where(inArray(customerId, due.for('update', { skipLocked: true })))
      .returning();
    return row?.customerId;
  }

  async function eraseDue(stopping: AbortSignal): Promise<void> {
    while (revenueCat && !stopping.aborted) {
      const id = await claim();
      if (!id) return;
      await revenueCat.eraseCustomer(id);
      await db.delete(customerErasures).where(eq(customerId, id));
    }
  }

  return { queue, eraseDue };
}
