import { hearingAnswer } from '../stand-ins/court/answers';
import { API_URL, expect, expectAccessible, test } from './harness';
import { endSessions, goBack, openTab, signIn } from './support/account';
import {
  buyFromAccount,
  changeSubscription,
  DAY,
  launchAtCourtLimit,
  launchAtUscisLimit,
  launchSignedIn,
  paywall,
  planSheet,
  saveCourtForm,
  saveFourthReceipt,
  tapAddCourtCase,
  tapSubscribe,
} from './support/billing';
import { checkAllCases, openCourtCase, ROSA, typeNotice } from './support/court';
import { card, openCaseForm, title } from './support/uscis';

const dayIn = (days: number) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);
const PAUSED = /Paused since \w+ \d+, \d{4}/;

async function launchWithFourCourtCases({ phone, page, backend, court }) {
  await court.answer(hearingAnswer({ aNumber: ROSA.aNumber, day: dayIn(90) }));
  const account = await launchAtCourtLimit(phone, backend);
  await tapAddCourtCase(page);
  await tapSubscribe(page);
  await saveCourtForm(page, ROSA);
  await expect(card(page, ROSA.name)).toContainText('Confirmed by the court');
  return account;
}

const lookedUp = async (court) => (await court.lookups()).map(({ aNumber }) => aNumber);

test('after a lapse the fourth court case is paused but keeps its hearing', async ({ phone, page, backend, court }) => {
  const { userId } = await launchWithFourCourtCases({ phone, page, backend, court });
  const remindersOfRosa = () => phone.notifications.pending.filter(({ extra }) => extra?.caseId === rosaId);
  await openCourtCase(page, ROSA.name);
  const rosaId = page.url().split('/').at(-1);
  await goBack(page);
  await expect.poll(remindersOfRosa).toHaveLength(3);

  await changeSubscription(backend, userId, 'end');
  await phone.purchases.hearFromRevenueCat();
  await expect(card(page, ROSA.name)).toContainText(PAUSED);
  await expect(page.getByText(PAUSED)).toHaveCount(1);
  await expect(card(page, ROSA.name).getByRole('link', { name: /Hotline/ })).toBeVisible();
  await expect(card(page, ROSA.name).getByRole('link', { name: /official website/ })).toBeVisible();
  await expectAccessible(page);

  const before = (await lookedUp(court)).length;
  await checkAllCases(page);
  await expect.poll(async () => (await lookedUp(court)).length).toBe(before + 3);
  await expect(page.getByText('Asking the court…')).toHaveCount(0);
  expect((await lookedUp(court)).slice(before)).not.toContain(ROSA.aNumber);
  expect(remindersOfRosa()).toHaveLength(3);

  await openCourtCase(page, ROSA.name);
  await typeNotice(page, { day: dayIn(60), time: '09:00', address: '26 Federal Plaza, New York, NY 10278' });
  await expect.poll(remindersOfRosa).toHaveLength(6);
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
  await court.moveHearing(ROSA.aNumber, 'earlier');
  await phone.setClock(Date.now() + 35 * DAY);
  await phone.launch();

  await expect(card(page, ROSA.name)).toContainText('Changed');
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

test('a renewal that falls due offline does not end Plus', async ({ phone, page, backend }) => {
  await phone.setClock(Date.now());
  await launchSignedIn(phone, backend);
  await buyFromAccount(page);
  await phone.passTime(29 * DAY);
  await phone.purchases.hearFromRevenueCat();
  await phone.network.setAirplaneMode(true);

  await phone.passTime(2 * DAY);
  await expect
    .poll(() => Date.parse(JSON.parse(phone.preferences.values.get('plusUntil')!)))
    .toBeGreaterThan(phone.now());
  await expect(planSheet(page)).toContainText('Plus, monthly');
  await phone.passTime(2 * DAY);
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

test('with a lost session and no Plus ever, the phone stops asking RevenueCat', async ({ phone, page, backend }) => {
  const { userId } = await launchSignedIn(phone, backend);
  await phone.kill();
  await endSessions(backend, userId);
  await phone.launch();
  await expect(page.getByText('Your session ended.')).toBeVisible();

  await phone.kill();
  const [asked, started] = [phone.callsTo('Purchases', 'configure'), phone.callsTo('FirebaseCrashlytics', 'setUserId')];
  await phone.launch();
  await expect.poll(() => phone.callsTo('FirebaseCrashlytics', 'setUserId').length).toBeGreaterThan(started.length);
  await openTab(page, 'Account');
  await expect(page.getByRole('link', { name: 'See Plus' })).toBeVisible();
  expect(phone.callsTo('Purchases', 'configure')).toHaveLength(asked.length);
});
