import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { subscribers } from '../services/database/schema/subscribers';
import type { startTestServer } from './test-server';

export const DAY = 86_400_000;

/** RevenueCat's list of a customer's subscriptions, with times in epoch milliseconds. */
export function subscriptionsBody(...subscriptions: { ends: number | null; access?: boolean; key?: string }[]) {
  const items = subscriptions.map(({ ends, access = true, key = 'plus' }) => ({
    gives_access: access,
    current_period_ends_at: ends,
    entitlements: { object: 'list', items: [{ id: 'entl1', lookup_key: key }] },
  }));
  return { object: 'list', items, next_page: null };
}

/** The steps that tests of Plus share. */
export function billingScenes({ api, standIns, environment, db, jobs }: Awaited<ReturnType<typeof startTestServer>>) {
  return {
    buy: ({ userId }, storeAccount: string = randomUUID()) =>
      standIns.post('/store/purchase', { customerId: userId, storeAccount, productId: 'plus_monthly' }),

    change: ({ userId }, change: string) => standIns.post('/control/subscriptions', { customerId: userId, change }),

    /** Fixes what RevenueCat answers about this account. Null gives it back to the stand-in. */
    answer: ({ userId }, body: unknown, status = 200) =>
      standIns.put(`/control/revenuecat/${userId}`, body === null ? null : { status, body }),

    webhook: (event: unknown, authorization = environment.REVENUECAT_WEBHOOK_AUTHORIZATION!) =>
      api.post('/webhooks/revenuecat', { api_version: '1.0', event }, { authorization }),

    async withoutWebhooks(action: () => Promise<unknown>) {
      await standIns.put('/control/webhooks', { areLost: true });
      await action();
      await standIns.put('/control/webhooks', { areLost: false });
    },

    async plan(user) {
      const { isPlus, plusUntil } = (await user.get('/profile')).body;
      return { isPlus, until: plusUntil && Date.parse(plusUntil) };
    },

    customers: async () => Object.keys((await standIns.get('/control/subscriptions')).body),

    /** Runs the job as if the wait for this account's next fetch, if it has one, were over. */
    async runJobLater({ userId }) {
      const dueAt = sql`${subscribers.dueAt} - interval '1 day'`;
      await db.update(subscribers).set({ dueAt }).where(eq(subscribers.userId, userId));
      await jobs.runNow('subscriptions');
    },
  };
}
