import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { secondsFromNow } from '../services/database/columns';
import { subscribers } from '../services/database/schema/subscribers';
import { billingScenes, DAY, subscriptionsBody } from '../testing/billing-scenes';
import { startTestServer } from '../testing/test-server';

const server = await startTestServer();
const unset = await startTestServer({
  REVENUECAT_SECRET_KEY: undefined,
  REVENUECAT_PROJECT_ID: undefined,
  REVENUECAT_WEBHOOK_AUTHORIZATION: undefined,
});
const { api, db, signIn, standIns, environment } = server;
const { buy, change, answer, webhook, withoutWebhooks, plan } = billingScenes(server);

const ANONYMOUS = '$RCAnonymousID:00000000000000000000000000000001';
const NOW = Date.now();
const FREE = { isPlus: false, until: null };

const event = ({ userId }, type: string, fields = {}) => ({
  type,
  id: randomUUID(),
  app_user_id: userId,
  original_app_user_id: ANONYMOUS,
  aliases: [ANONYMOUS, userId],
  product_id: 'plus_monthly',
  entitlement_id: null,
  entitlement_ids: ['plus'],
  expiration_at_ms: NOW + 30 * DAY,
  environment: 'PRODUCTION',
  subscriber_attributes: {},
  ...fields,
});

describe('the webhook’s authorisation', () => {
  const secret = environment.REVENUECAT_WEBHOOK_AUTHORIZATION!;

  it.each([
    ['empty', ''],
    ['cut short', secret.slice(0, -1)],
    ['too long', `${secret}0`],
    ['in other case', secret.toUpperCase()],
  ])('refuses a value that is %s', async (_name, wrong) => {
    const rosa = await signIn();
    await withoutWebhooks(() => buy(rosa));
    expect((await webhook(event(rosa, 'INITIAL_PURCHASE'), wrong)).status).toBe(401);
    expect(await plan(rosa)).toEqual(FREE);
  });

  it('refuses everything on a server with no secret', async () => {
    for (const headers of [{}, { authorization: '' }, { authorization: 'undefined' }]) {
      expect((await unset.api.post('/webhooks/revenuecat', { event: {} }, headers)).status).toBe(401);
    }
  });
});

describe('a webhook', () => {
  it.each([
    ['renew', true, 60],
    ['cancel', true, 30],
    ['failPayment', true, 1],
    ['refund', false, 0],
    ['end', false, 0],
  ])('after "%s" ends in the state that the subscriber has', async (what, isPlus, days) => {
    const rosa = await signIn();
    await buy(rosa);
    await change(rosa, what);
    expect(await plan(rosa)).toEqual({ isPlus, until: expect.closeTo(Date.now() + days * DAY, -5) });
  });

  it.each([
    ['EXPIRATION', { entitlement_ids: null }],
    ['SOMETHING_NEW', { novel: { field: 1 } }],
  ])('%s %j is only a reason to ask', async (type, fields) => {
    const rosa = await signIn();
    await withoutWebhooks(() => buy(rosa));
    expect((await webhook(event(rosa, type, fields))).status).toBe(200);
    expect((await plan(rosa)).isPlus).toBe(true);
  });

  it('counts the sandbox purchase of a store’s reviewer', async () => {
    const reviewer = await signIn();
    const order = { customerId: reviewer.userId, storeAccount: 'review', productId: 'plus_monthly', isSandbox: true };
    await standIns.post('/store/purchase', order);
    expect((await plan(reviewer)).isPlus).toBe(true);
  });

  it('grants nothing by its own word', async () => {
    const rosa = await signIn();
    await webhook(event(rosa, 'INITIAL_PURCHASE'));
    expect(await plan(rosa)).toEqual(FREE);
  });

  it('does no harm when it repeats or comes out of order', async () => {
    const rosa = await signIn();
    const [purchase, expiration] = [event(rosa, 'INITIAL_PURCHASE'), event(rosa, 'EXPIRATION')];
    await buy(rosa);
    await change(rosa, 'refund');
    await Promise.all([purchase, purchase, expiration, purchase].map((late) => webhook(late)));
    expect((await plan(rosa)).isPlus).toBe(false);

    await change(rosa, 'renew');
    await webhook(expiration);
    expect((await plan(rosa)).isPlus).toBe(true);
  });

  it('finds an account that is only among the aliases', async () => {
    const rosa = await signIn();
    await withoutWebhooks(() => buy(rosa));
    await webhook(event(rosa, 'INITIAL_PURCHASE', { app_user_id: ANONYMOUS }));
    expect((await plan(rosa)).isPlus).toBe(true);
  });

  it('moves Plus between both sides of a transfer', async () => {
    const [rosa, luis] = [await signIn(), await signIn()];
    await buy(rosa, 'shared phone');
    const { until } = await plan(rosa);
    await standIns.post('/store/restore', { customerId: luis.userId, storeAccount: 'shared phone' });
    expect(await plan(luis)).toEqual({ isPlus: true, until });
    expect(await plan(rosa)).toEqual({ isPlus: false, until: expect.closeTo(Date.now(), -5) });
  });

  it('is accepted for an id that has no account', async () => {
    expect((await webhook(event({ userId: randomUUID() }, 'TEST'))).status).toBe(200);
    expect((await webhook({ type: 'TEST' })).status).toBe(200);
  });

  it.each([null, 'text', { aliases: 'one' }, { app_user_id: 7 }])('refuses %j as an event', async (malformed) => {
    expect((await webhook(malformed)).status).toBe(400);
  });
});

describe('POST /subscription/refresh', () => {
  it('finds a purchase whose webhook has not come', async () => {
    const rosa = await signIn();
    await withoutWebhooks(() => buy(rosa));
    expect((await rosa.post('/subscription/refresh')).body).toMatchObject({ userId: rosa.userId, isPlus: true });
  });

  it('believes nothing that the phone claims', async () => {
    const rosa = await signIn();
    const claim = { isPlus: true, plusUntil: '2099-01-01T00:00:00Z' };
    await rosa.post('/subscription/refresh', claim);
    await rosa.patch('/profile', claim);
    expect(await plan(rosa)).toEqual(FREE);
    expect((await api.post('/subscription/refresh')).status).toBe(401);
  });

  it('ignores an answer that is older than the stored one', async () => {
    const rosa = await signIn();
    await buy(rosa);
    await db
      .update(subscribers)
      .set({ answeredAt: secondsFromNow(60) })
      .where(eq(subscribers.userId, rosa.userId));
    await answer(rosa, subscriptionsBody());
    expect((await rosa.post('/subscription/refresh')).body.isPlus).toBe(true);
  });

  it.each([
    [500, { message: 'Down' }],
    [429, { message: 'Slow down' }],
    [200, 'a page of HTML'],
    [200, { object: 'list' }],
    [404, 'a page of a proxy'],
    [200, { items: [{ gives_access: 'yes' }] }],
  ])('changes nothing when RevenueCat answers %i %j', async (status, body) => {
    const rosa = await signIn();
    await buy(rosa);
    const before = await plan(rosa);
    await answer(rosa, body, status);
    expect((await rosa.post('/subscription/refresh')).status).toBe(503);
    expect(await plan(rosa)).toEqual(before);
  });

  it('is limited to 30 in ten minutes', async () => {
    const rosa = await signIn();
    const replies = await Promise.all(Array.from({ length: 31 }, () => rosa.post('/subscription/refresh')));
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(30).fill(200), 429]);
  });

  it('says that it is unavailable on a server with no key', async () => {
    const rosa = await unset.signIn();
    expect((await rosa.post('/subscription/refresh')).status).toBe(503);
  });
});
