import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { billingScenes, DAY, subscriptionsBody } from '../../testing/billing-scenes';
import { startTestServer } from '../../testing/test-server';
import { NOW } from '../database/columns';
import { profiles } from '../database/schema/accounts';
import { customerErasures, subscribers } from '../database/schema/subscribers';

const server = await startTestServer();
const { api, standIns, signIn, jobs, db } = server;
const { buy, change, answer, webhook, withoutWebhooks, plan, customers, runJobLater } = billingScenes(server);

/** An account that was active when last fetched, and whose end is this far from now. */
async function subscriberEnding(fromNow: number) {
  const user = await signIn();
  const expires = Date.now() + fromNow;
  const [endsAt, answeredAt] = [new Date(expires), new Date(expires - DAY / 2)];
  await db.insert(subscribers).values({ userId: user.userId, endsAt, answeredAt, dueAt: endsAt });
  await db.update(profiles).set({ plusUntil: endsAt }).where(eq(profiles.userId, user.userId));
  return { ...user, expires };
}

describe('when the end of Plus comes', () => {
  it('finds a renewal whose webhook was lost', async () => {
    const rosa = await subscriberEnding(-1000);
    await answer(rosa, subscriptionsBody({ ends: rosa.expires + 30 * DAY }));
    await runJobLater(rosa);
    expect(await plan(rosa)).toEqual({ isPlus: true, until: rosa.expires + 30 * DAY });
  });

  it('leaves no gap between the end and the fetch', async () => {
    const rosa = await subscriberEnding(30_000);
    await jobs.runNow('subscriptions');
    expect((await plan(rosa)).until).toBe(rosa.expires + 3 * DAY);
  });

  it('holds while RevenueCat is down, and ends at the true date once it answers', async () => {
    const rosa = await subscriberEnding(-DAY);
    await answer(rosa, {}, 503);
    await runJobLater(rosa);
    expect((await plan(rosa)).isPlus).toBe(true);

    await answer(rosa, subscriptionsBody({ ends: rosa.expires, access: false }));
    await runJobLater(rosa);
    await runJobLater(rosa);
    expect(await plan(rosa)).toEqual({ isPlus: false, until: rosa.expires });
  });

  it('holds for three days at most', async () => {
    const rosa = await subscriberEnding(-3.1 * DAY);
    await answer(rosa, {}, 503);
    await runJobLater(rosa);
    expect((await plan(rosa)).isPlus).toBe(false);
  });
});

describe('the job', () => {
  it('makes the fetch that a webhook could not', async () => {
    const rosa = await signIn();
    await withoutWebhooks(() => buy(rosa));
    await answer(rosa, {}, 503);
    expect((await webhook({ app_user_id: rosa.userId })).status).toBe(200);
    expect((await plan(rosa)).isPlus).toBe(false);

    await answer(rosa, null);
    await runJobLater(rosa);
    expect((await plan(rosa)).isPlus).toBe(true);
  });

  it('finds within a day a refund whose webhook was lost', async () => {
    const rosa = await signIn();
    await buy(rosa);
    await withoutWebhooks(() => change(rosa, 'refund'));
    await jobs.runNow('subscriptions');
    expect((await plan(rosa)).isPlus).toBe(true);
    await runJobLater(rosa);
    expect((await plan(rosa)).isPlus).toBe(false);
  });
});

describe('deleting an account', () => {
  it('erases again the customer whom a phone made before it heard', async () => {
    const { userId, refreshToken, ...rosa } = await signIn();
    await rosa.delete('/profile');
    await jobs.runNow('customer-erasure');
    await standIns.post('/store/customer', { customerId: userId, storeAccount: 'phone' });
    expect(await customers()).toContain(userId);

    await api.post('/auth/refresh', { refreshToken, userId });
    await db.update(customerErasures).set({ dueAt: NOW });
    await jobs.runNow('customer-erasure');
    expect(await customers()).not.toContain(userId);
  });

  it('erases its customer, also when RevenueCat is down at first, and a late webhook brings none back', async () => {
    const rosa = await signIn();
    await buy(rosa);
    await answer(rosa, {}, 503);
    expect((await rosa.delete('/profile')).status).toBe(204);
    await expect(jobs.runNow('customer-erasure')).rejects.toThrow('503');
    expect(await customers()).toContain(rosa.userId);

    await answer(rosa, null);
    await db.update(customerErasures).set({ dueAt: NOW });
    await jobs.runNow('customer-erasure');
    await webhook({ type: 'RENEWAL', app_user_id: rosa.userId });
    expect(await customers()).not.toContain(rosa.userId);
    expect(await db.select().from(customerErasures)).toEqual([]);
  });
});
