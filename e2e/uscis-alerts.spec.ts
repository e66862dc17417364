import { expect, expectAccessible, test } from './harness';
import { completeSignIn, endSessions, goBack, openTab, signOut } from './support/account';
import {
  APPROVED,
  banner,
  card,
  changeStatus,
  EVIDENCE,
  fillCaseForm,
  launchWithCases,
  newReceipt,
  openCase,
  openCaseForm,
  RECEIVED,
  setStatus,
  title,
} from './support/uscis';

const registration = (page) => page.waitForResponse((response) => response.url().endsWith('/device') && response.ok());

async function launchWithPush(phone, backend, ...labels) {
  phone.push.permission.state = 'granted';
  const [launched] = await Promise.all([launchWithCases(phone, backend, ...labels), registration(phone.page)]);
  return launched;
}

test('Acceptance check 8: Background status change', async ({ phone, page, backend }) => {
  const { receipt } = await launchWithPush(phone, backend, 'Ana');
  expect(await phone.push.sent()).toEqual([]);

  await test.step('with the app closed, a push arrives, and a tap opens the case', async () => {
    await phone.kill();
    await changeStatus(backend, receipt, EVIDENCE);
    const pushes = await phone.push.sent();
    expect(pushes).toMatchObject([{ data: { type: 'uscis' }, notification: { title: expect.any(String) } }]);
    expect(JSON.stringify(pushes[0].notification)).not.toMatch(new RegExp(`Ana|${receipt}|Evidence`));
    if (phone.platform === 'android')
      expect(phone.push.channels.has(pushes[0].android.notification.channel_id)).toBe(true);

    await phone.push.tap(pushes[0]);
    await phone.launch();
    await expect(title(page, 'Ana')).toBeVisible();
    await expect(page.getByRole('listitem').first()).toContainText('Request for Additional Evidence Was Sent');
    await expect(banner(page)).toBeHidden();
    await goBack(page);
  });

  await test.step('with the app open, a banner shows', async () => {
    await openTab(page, 'Account');
    await changeStatus(backend, receipt, ['interview', '2026-11-20']);
    await phone.push.deliverToOpenApp((await phone.push.sent())[1]);
    await expect(banner(page)).toContainText('USCIS case changed: Ana');
    await expectAccessible(page);
    await banner(page).getByRole('button', { name: 'Close' }).click();
  });

  await test.step('with the account switch off, neither appears', async () => {
    await page.getByRole('switch', { name: 'USCIS alerts' }).click();
    await expect(page.getByRole('switch', { name: 'USCIS alerts' })).not.toBeChecked();
    await changeStatus(backend, receipt, APPROVED);
    await openTab(page, 'USCIS');
    await expect(card(page, 'Ana')).toContainText('Case Was Approved');
    await expect(banner(page)).toBeHidden();
    expect(await phone.push.sent()).toHaveLength(2);
  });
});

test('with push denied, the open app still finds a change, and its banner opens the case', async ({
  phone,
  page,
  backend,
}) => {
  phone.push.permission.answer = 'denied';
  await phone.setClock(Date.now());
  await launchWithCases(phone, backend);
  expect(phone.push.permission.timesAsked).toBe(0);
  const receipt = newReceipt();
  await setStatus(backend, receipt, RECEIVED);
  await openCaseForm(page);
  await fillCaseForm(page, 'Ana', receipt);
  await expect(title(page, 'Ana')).toBeVisible();
  await goBack(page);
  await expect(page.getByText('Notifications are off').filter({ visible: true })).toHaveCount(1);
  await expect(banner(page)).toBeHidden();

  await openTab(page, 'Court');
  await changeStatus(backend, receipt, APPROVED);
  await phone.passTime(61_000);
  await banner(page).getByRole('button', { name: 'Ana' }).click();
  await expect(title(page, 'Ana')).toBeVisible();
  await expect(banner(page)).toBeHidden();
});

test('a tap after the session has ended leads through Sign-in to the case', async ({ phone, page, backend }) => {
  const { receipt, email, account } = await launchWithPush(phone, backend, 'Ana');
  await phone.kill();
  await changeStatus(backend, receipt, APPROVED);
  await endSessions(backend, account.userId);
  await phone.push.tap((await phone.push.sent())[0]);
  await phone.launch();
  await completeSignIn(page, backend, email);
  await expect(title(page, 'Ana')).toBeVisible();
  await expect(page.getByRole('listitem').first()).toContainText('Case Was Approved');
});

test("the banner leaves an open case's name and Back in view, and the other card stays marked", async ({
  phone,
  page,
  backend,
}) => {
  const { receipts } = await launchWithPush(phone, backend, 'Ana', 'Beto');
  await openCase(page, 'Ana');
  await changeStatus(backend, receipts[1], APPROVED);
  await phone.push.deliverToOpenApp((await phone.push.sent())[0]);
  await expect(banner(page)).toContainText('Beto');
  await title(page, 'Ana').click({ trial: true });

  await goBack(page);
  await expect(card(page, 'Beto')).toContainText(/Changed.*Good news/s);
  await openCase(page, 'Beto');
  await expect(banner(page)).toBeHidden();
  await goBack(page);
  await expect(card(page, 'Beto')).not.toContainText('Changed');
});

test('a late token is uploaded, and Firebase makes none after signing out @both', async ({ phone, page, backend }) => {
  phone.androidVersion = 7;
  phone.push.token = undefined;
  const { receipt } = await launchWithCases(phone, backend, 'Ana');
  await Promise.all([registration(page), phone.push.issueToken()]);
  await changeStatus(backend, receipt, APPROVED);
  expect(await phone.push.sent()).toHaveLength(1);

  await signOut(page);
  await expect.poll(() => [phone.push.token, phone.push.isAutoInitOn]).toEqual([undefined, false]);
});
