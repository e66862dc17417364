import { hearingAnswer } from '../stand-ins/court/answers';
import { API_URL, expect, expectAccessible, test } from './harness';
import { goBack, openTab, signIn } from './support/account';
import {
  buyFromAccount,
  changeSubscription,
  DAY,
  fillCourtForm,
  launchAtCourtLimit,
  launchAtUscisLimit,
  launchSignedIn,
  paywall,
  planSheet,
  saveFourthReceipt,
  tapAddCourtCase,
  tapSubscribe,
} from './support/billing';
import { card, openCaseForm, title } from './support/uscis';

const PAUSED = /Paused since \w+ \d+, \d{4}/;
const FELIX = { name: 'Félix', aNumber: '000000904', nationality: 'GT' };

async function launchWithFourCourtCases({ phone, page, backend, court }) {
  const day = new Date(Date.now() + 90 * DAY).toISOString().slice(0, 10);
  await court.answer(hearingAnswer({ aNumber: FELIX.aNumber, day }));
  const account = await launchAtCourtLimit(phone, backend);
  await tapAddCourtCase(page);
  await tapSubscribe(page);
  await fillCourtForm(page, FELIX);
  await expect(card(page, FELIX.name)).toContainText('Confirmed by the court');
  return account;
}

const lookedUp = async (court) => (await court.lookups()).map(({ aNumber }) => aNumber);

test('after a lapse the fourth court case is paused but keeps its hearing', async ({ phone, page, backend, court }) => {
  const { userId } = await launchWithFourCourtCases({ phone, page, backend, court });
  const remindersOfFelix = () => phone.notifications.pending.filter((one) => JSON.stringify(one).includes(FELIX.name));
  await expect.poll(() => remindersOfFelix().length).toBeGreaterThanOrEqual(3);

  await changeSubscription(backend, userId, 'end');
  await phone.purchases.hearFromRevenueCat();
  await expect(card(page, FELIX.name)).toContainText(PAUSED);
  await expect(page.getByText(PAUSED)).toHaveCount(1);
  await expect(card(page, FELIX.name).getByRole('link', { name: /Hotline/ })).toBeVisible();
  await expect(card(page, FELIX.name).getByRole('link', { name: /official website/ })).toBeVisible();
  await expectAccessible(page);

  const before = (await lookedUp(court)).length;
  await page.getByRole('button', { name: 'Check all cases' }).click();
  await expect.poll(async () => (await lookedUp(court)).length).toBe(before + 3);
  await expect(page.getByText('Asking the court…')).toHaveCount(0);
  expect((await lookedUp(court)).slice(before)).not.toContain(FELIX.aNumber);
  expect(remindersOfFelix().length).toBeGreaterThanOrEqual(3);

  await card(page, FELIX.name)
    .getByRole('link', { name: /See details/ })
    .click();
  await page.getByRole('link', { name: /from your notice/ }).click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
});

test('a renewal while the app was closed still gets the fourth case checked', async ({
  phone,
  page,
  backend,
  court,
}) => {
  const { userId } = await launchWithFourCourtCases({ phone, page, backend, court });
  await phone.kill();
  await changeSubscription(backend, userId, 'renew');
  await court.moveHearing(FELIX.aNumber, 'earlier');
  await phone.setClock(Date.now() + 35 * DAY);
  await phone.launch();

  await expect(card(page, FELIX.name)).toContainText('Changed');
  await expect(page.getByText(PAUSED)).toHaveCount(0);
});

test('after a lapse the fourth USCIS case is paused until a renewal', async ({ phone, page, backend }) => {
  const { userId } = await launchAtUscisLimit(phone, backend);
  await openCaseForm(page);
  await tapSubscribe(page);
  await saveFourthReceipt(page, backend);
  await expect(title(page, 'Diego')).toBeVisible();
  await goBack(page);

  await changeSubscription(backend, userId, 'end');
  await phone.purchases.hearFromRevenueCat();
  await expect(card(page, 'Diego')).toContainText(/Paused/);
  await expect(card(page, 'Diego')).toContainText('Case Was Received');
  await expect(card(page, 'Carla')).not.toContainText(/Paused/);

  await changeSubscription(backend, userId, 'renew');
  await phone.purchases.hearFromRevenueCat();
  await expect(card(page, 'Diego')).not.toContainText(/Paused/);
});

test('Plus holds through a lost session with RevenueCat down, until its end date', async ({ phone, page, backend }) => {
  const account = await launchSignedIn(phone, backend);
  await buyFromAccount(page);
  await page.route(`${API_URL}/{auth/refresh,profile}`, (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'Sign in again.' } }),
  );
  phone.bridge.intercept('Purchases', 'getCustomerInfo', () => Promise.reject(new Error('Unreachable')));
  await phone.relaunch();
  await expect(page.getByText('Your session ended')).toBeVisible();
  await phone.relaunch({ path: '/home/account' });
  await expect(page.getByText(account.email)).toBeHidden();
  await expect(planSheet(page)).toContainText(/Plus.*Active until/);

  await phone.kill();
  await phone.setClock(Date.now() + 31 * DAY);
  await phone.launch({ path: '/home/account' });
  await expect(planSheet(page)).toContainText('Free plan');
});

test('Plus leaves with its account, and comes back with it', async ({ phone, page, backend }) => {
  const signOut = async () => {
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Sign out/ })
      .click();
    await expect(page.getByText('You are not signed in')).toBeVisible();
  };
  const { email } = await launchSignedIn(phone, backend);
  await buyFromAccount(page);
  await signOut();
  await expect(planSheet(page)).toContainText('Free plan');

  await signIn(page, backend);
  await expect.poll(() => phone.callsTo('Purchases', 'logIn')).toHaveLength(2);
  await expect(planSheet(page)).toHaveText(/^Free plan[^]*cases\.\s*See Plus$/);
  await signOut();

  await signIn(page, backend, email);
  await expect(planSheet(page)).toContainText('Plus, monthly');
});

test('deleting the account warns of store billing, and erases the customer', async ({ phone, page, backend }) => {
  const { userId } = await launchSignedIn(phone, backend);
  await buyFromAccount(page);
  await page.getByRole('link', { name: 'Delete account' }).click();
  await expect(page.getByText('The store goes on charging you')).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Yes, delete everything' }).click();
  await expect.poll(() => phone.callsTo('Purchases', 'logOut')).toHaveLength(1);
  await expect(page.getByText('Your account and this phone’s cases were deleted')).toBeVisible();
  await backend.jobs.runNow('customer-erasure');

  await phone.relaunch({ path: '/plus' });
  await expect(paywall(page)).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(2);
  await goBack(page);
  await openTab(page, 'Account');
  await expect(planSheet(page)).toContainText('Free plan');
  expect(await backend.control('GET', '/control/subscriptions')).not.toHaveProperty(userId);
});

test('the privacy policy and the terms can be read by everyone', async ({ page, backend }) => {
  for (const path of ['/privacy?lang=es', '/privacy?lang=en', '/terms?lang=es', '/terms?lang=en']) {
    await page.goto(backend.url + path);
    await expectAccessible(page);
  }
});
