import { expect, expectAccessible, test } from './harness';
import { completeSignIn, otherDevice } from './support/account';
import { openPaywallFromAccount, paywall, planSheet, tapSubscribe } from './support/billing';

test('the demo buys from its own store, and its control page ends Plus', async ({ page, context, backend }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'English' }).click();
  const account = await otherDevice(backend, await completeSignIn(page, backend));
  // Only the webhook can tell the server now.
  await page.route('**/subscription/refresh', (route) => route.abort());
  await openPaywallFromAccount(page);

  await tapSubscribe(page);
  await page.getByRole('button', { name: 'Decline the card' }).click();
  await expect(page.getByText('The store did not accept the payment')).toBeVisible();
  await tapSubscribe(page);
  await page.getByRole('button', { name: 'Pay', exact: true }).click();
  await expect(paywall(page)).toBeHidden();
  await page.reload();
  await expect(planSheet(page)).toContainText('Plus, monthly');
  expect((await account.call('GET', '/profile')).isPlus).toBe(true);

  const controls = await context.newPage();
  await controls.goto(backend.standInsUrl);
  await expectAccessible(controls);
  await controls.getByRole('button', { name: 'End it now' }).click();
  await expect(controls.getByText('plus_monthly: ended on')).toBeVisible();
  expect((await account.call('GET', '/profile')).isPlus).toBe(false);

  await page.unroute('**/subscription/refresh');
  await page.evaluate(() => dispatchEvent(new Event('focus')));
  await expect(planSheet(page)).toContainText(/Free plan.*Plus ended on/);
});
