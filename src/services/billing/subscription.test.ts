import { beforeEach, describe, expect, it } from 'vitest';
import { billingScenes, DAY } from '../../../server/testing/billing-scenes';
import { startTestServer } from '../../../server/testing/test-server';
import { AccountPhone } from '@/services/account/testing/account-phone';
import { signOut } from '@/services/account/sign-out';
import { usePlus } from '@/services/plan/plus';
import { useSession } from '@/services/session/session';
import { usePendingPayment } from './pending-payment';
import { usePurchases } from './purchases';
import { useSubscription } from './subscription';

const server = await startTestServer();
const { buy: buyElsewhere, change, withoutWebhooks } = billingScenes(server);
let phone, rosa;

const never = () => new Promise(() => undefined);
const hearFromRevenueCat = () => phone.store.hearFromRevenueCat().then(() => phone.settle());

async function loseSession() {
  await server.db.execute(`delete from sessions where user_id = '${rosa.userId}'`);
  await phone.start();
}

async function passDays(days) {
  phone.setClock(phone.now + days * DAY);
  await phone.settle();
}

beforeEach(async () => {
  phone = await new AccountPhone(server).start();
  rosa = await phone.signIn();
});

describe('a purchase', () => {
  it.each([
    ['cancelled', 'cancelled'],
    ['declined', 'refused'],
    ['pending', 'pending'],
  ])('that is %s grants nothing', async (payment, outcome) => {
    phone.store.payment = payment;
    expect([await phone.buy(), usePlus().isActive, useSession().profile.isPlus]).toEqual([outcome, false, false]);
  });

  it('names a lack of network, a plan already owned, and a receipt of another account', async () => {
    await phone.setOnline(false);
    expect(await phone.buy()).toBe('offline');
    await phone.setOnline(true);
    await buyElsewhere(await server.signIn(), phone.store.storeAccount);
    expect(await phone.buy()).toBe('alreadyOwned');
    usePurchases().purchasePackage = () => Promise.reject({ code: '7' });
    expect(await phone.buy()).toBe('otherAccount');
  });

  it('that does not exist is not restored', async () => {
    expect(await useSubscription().restore()).toBe('nothingToRestore');
  });
});

describe('a pending payment', () => {
  beforeEach(async () => {
    phone.store.payment = 'pending';
    await phone.buy();
    await phone.start();
  });

  it('is remembered until it is approved, and not after a refund', async () => {
    expect(usePendingPayment().isWaiting).toBe(true);
    await change(rosa, 'approve');
    await hearFromRevenueCat();
    expect([usePlus().isActive, usePendingPayment().isWaiting]).toEqual([true, false]);
    await change(rosa, 'refund');
    await passDays(0.01);
    await hearFromRevenueCat();
    expect([usePlus().isActive, usePendingPayment().isWaiting]).toEqual([false, false]);
  });

  it('is forgotten once the store must have dropped it', async () => {
    await passDays(3.1);
    expect(usePendingPayment().isWaiting).toBe(false);
  });

  it("is not the next account's", async () => {
    await signOut();
    await phone.signIn();
    expect(usePendingPayment().isWaiting).toBe(false);
  });
});

describe('with the store out of reach', () => {
  it("a subscriber has Plus on a new phone by the server's word", async () => {
    await buyElsewhere(rosa);
    phone = new AccountPhone(server);
    phone.store.isReachable = false;
    await phone.start();
    await phone.signIn(rosa.email);
    expect(usePlus().until).toBe(useSession().profile.plusUntil);
    expect(usePlus().isActive).toBe(true);
  });

  it("the server's word outweighs the plugin's old copy", async () => {
    await buyElsewhere(rosa);
    phone.store.isReachable = false;
    await phone.start();
    await phone.resume();
    await phone.settle();
    expect([usePlus().isActive, useSubscription().latest]).toEqual([true, null]);
  });

  it('Plus holds through a lost session, until its end date', async () => {
    await phone.buy();
    phone.store.isReachable = false;
    await loseSession();
    expect([useSession().state, usePlus().isActive]).toEqual(['lost', true]);
    await passDays(31);
    expect(usePlus().isActive).toBe(false);
  });

  it('a renewal that falls due does not end Plus for three days', async () => {
    await phone.buy();
    await passDays(29);
    await hearFromRevenueCat();
    await phone.setOnline(false);
    await passDays(2);
    expect(usePlus().isActive).toBe(true);
    await passDays(2);
    expect(usePlus().isActive).toBe(false);
  });

  it.each(['getOfferings', 'getCustomerInfo'])('a silent %s holds up nothing for long', async (method) => {
    const working = usePurchases()[method];
    usePurchases()[method] = never;
    const [, offers] = await phone.outwait(13, () =>
      Promise.all([useSubscription().refresh(), useSubscription().loadOffers()]),
    );
    expect(offers).toBe('unavailable');
    usePurchases()[method] = working;
    expect(await phone.buy()).toBe('active');
  });
});

it('ends Plus on a refund that the server had not heard of', async () => {
  await phone.buy();
  await withoutWebhooks(() => change(rosa, 'refund'));
  await hearFromRevenueCat();
  expect([usePlus().isActive, useSession().profile.isPlus]).toEqual([false, false]);
});

it('takes Plus away with its account, and brings it back with it', async () => {
  await phone.buy();
  await signOut();
  expect(usePlus().isActive).toBe(false);
  await phone.signIn();
  expect([usePlus().isActive, useSubscription().latest]).toEqual([false, null]);
  await signOut();
  await phone.signIn(rosa.email);
  expect([usePlus().isActive, useSubscription().latest.period]).toEqual([true, 'monthly']);
});

it('stops asking RevenueCat after a lost session that never had Plus', async () => {
  await loseSession();
  await phone.start();
  expect(phone.storeCalls).toEqual([]);
});
