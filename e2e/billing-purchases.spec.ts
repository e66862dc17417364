import { expect, expectAccessible, NativeError, test } from './harness';
import { goBack, otherDevice, newEmail } from './support/account';
import {
  buyFromAccount,
  changeSubscription,
  launchSignedIn,
  openPaywallFromAccount,
  paywall,
  planSheet,
  tapRestore,
  tapSubscribe,
} from './support/billing';

const buyElsewhere = (backend, customerId: string, storeAccount: string) =>
  backend.control('POST', '/store/purchase', { customerId, storeAccount, productId: 'plus_yearly' });

test('each purchase that fails has its own words, and grants nothing', async ({ phone, page, backend }) => {
  const account = await launchSignedIn(phone, backend);
  await openPaywallFromAccount(page);
  const expectWords = async (words: string) => {
    await tapSubscribe(page);
    await expect(page.getByRole('alert').filter({ hasText: words })).toBeVisible();
  };

  phone.purchases.payment = 'cancelled';
  await expectWords('You cancelled the purchase');
  phone.purchases.payment = 'declined';
  await expectWords('The store did not accept the payment');
  await expectAccessible(page);
  phone.purchases.payment = 'pending';
  await expectWords('Your payment is waiting for approval');

  phone.purchases.payment = 'paid';
  await phone.network.setAirplaneMode(true);
  await expectWords('The store could not be reached');
  await phone.network.setAirplaneMode(false);

  const undo = phone.bridge.intercept('Purchases', 'purchasePackage', () => {
    throw new NativeError('The receipt is already in use.', '7');
  });
  await expectWords('belongs to another account');
  undo();

  await tapRestore(page);
  await expect(page.getByText('No active Plus was found')).toBeVisible();
  await goBack(page);
  await expect(planSheet(page)).toContainText('Free plan');
  expect((await account.call('GET', '/profile')).isPlus).toBe(false);
});

test('a pending payment starts Plus when it is approved', async ({ phone, page, backend }) => {
  const { userId } = await launchSignedIn(phone, backend);
  phone.purchases.payment = 'pending';
  await openPaywallFromAccount(page);
  await tapSubscribe(page);
  await expect(page.getByText('waiting for approval')).toBeVisible();

  await changeSubscription(backend, userId, 'approve');
  await phone.purchases.hearFromRevenueCat();
  await expect(paywall(page)).toBeHidden();
  await expect(planSheet(page)).toContainText('Plus, monthly');
});

test('a plan that is already owned is restored, and leaves the first account', async ({ phone, page, backend }) => {
  const relative = await otherDevice(backend, newEmail());
  await buyElsewhere(backend, relative.userId, phone.purchases.storeAccount);
  const account = await launchSignedIn(phone, backend);
  await openPaywallFromAccount(page);
  await tapSubscribe(page);
  await expect(page.getByText('Your store account already has Plus')).toBeVisible();
  expect((await account.call('GET', '/profile')).isPlus).toBe(false);

  await tapRestore(page);
  await expect(paywall(page)).toBeHidden();
  await expect(planSheet(page)).toContainText('Plus, yearly');
  expect((await account.call('GET', '/profile')).isPlus).toBe(true);
  expect((await relative.call('GET', '/profile')).isPlus).toBe(false);
});

test('without prices the paywall still offers the court, and recovers by itself', async ({ phone, page }) => {
  await phone.network.setAirplaneMode(true);
  await phone.launch({ path: '/plus' });
  await expect(page.getByText('The prices cannot be shown without the internet')).toBeVisible();
  await expect(page.getByRole('link', { name: /Hotline/ })).toBeVisible();

  const undo = phone.bridge.intercept('Purchases', 'getOfferings', () => ({ all: {}, current: null }));
  await phone.network.setAirplaneMode(false);
  await expect(page.getByText('The store is not offering Plus right now')).toBeVisible();
  undo();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('radio')).toHaveCount(2);
});

test('a double tap buys once', async ({ phone, page, backend }) => {
  await launchSignedIn(phone, backend);
  await openPaywallFromAccount(page);
  await page.getByRole('button', { name: /^Subscribe for/ }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(paywall(page)).toBeHidden();
  expect(phone.callsTo('Purchases', 'purchasePackage')).toHaveLength(1);
});

test('Account follows the plan through a cancellation, a failed payment and a refund @both', async ({
  phone,
  page,
  backend,
}) => {
  const { userId } = await launchSignedIn(phone, backend);
  await buyFromAccount(page);
  await expect(planSheet(page)).toContainText(/Renews on \w+ \d+, \d{4}\./);
  await expect(page.getByRole('link', { name: /Manage or cancel/ })).toHaveAttribute('href', /account\/subscriptions/);

  for (const [change, words] of [
    ['cancel', /Plus, monthly.*It will not renew/],
    ['failPayment', /Plus, monthly.*could not take your payment/],
    ['refund', /Free plan.*Plus ended on/],
  ] as const) {
    await changeSubscription(backend, userId, change);
    await phone.purchases.hearFromRevenueCat();
    await expect(planSheet(page)).toContainText(words);
    await expectAccessible(page);
  }
});
