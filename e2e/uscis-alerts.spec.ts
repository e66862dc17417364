import { API_URL, expect, expectAccessible, test } from './harness';
import { completeSignIn, endSessions, goBack, openTab } from './support/account';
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
  returnToApp,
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

test("with a case's own switch off, it gives no push and no banner", async ({ phone, page, backend }) => {
  const { receipt } = await launchWithPush(phone, backend, 'Ana');
  await openCase(page, 'Ana');
  await page.getByRole('switch', { name: 'Alerts for this case' }).click();
  await expect(page.getByRole('switch', { name: 'Alerts for this case' })).not.toBeChecked();
  await goBack(page);

  await changeStatus(backend, receipt, APPROVED);
  await returnToApp(phone);
  await expect(card(page, 'Ana')).toContainText('Changed');
  await expect(banner(page)).toBeHidden();
  expect(await phone.push.sent()).toEqual([]);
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

test('a banner shows once, and the card stays marked until the case is opened', async ({ phone, page, backend }) => {
  const { receipt, account } = await launchWithPush(phone, backend, 'Ana');
  await changeStatus(backend, receipt, APPROVED);
  const [push] = await phone.push.sent();
  await phone.push.deliverToOpenApp(push);
  await banner(page).getByRole('button', { name: 'Close' }).click();

  await phone.push.deliverToOpenApp(push);
  await returnToApp(phone);
  await expect(banner(page)).toBeHidden();
  await expect.poll(() => account.call('GET', '/uscis-cases')).toMatchObject([{ alertEventId: null }]);
  await phone.relaunch({ path: '/home/uscis' });
  await expect(card(page, 'Ana')).toContainText('Changed');
  await returnToApp(phone);
  await expect(banner(page)).toBeHidden();

  await openCase(page, 'Ana');
  await expect.poll(() => account.call('GET', '/uscis-cases')).toMatchObject([{ unseenEventId: null }]);
  await goBack(page);
  await expect(card(page, 'Ana')).not.toContainText('Changed');
});

test('two changed cases are both marked when only the last push arrives', async ({ phone, page, backend }) => {
  const { receipts } = await launchWithPush(phone, backend, 'Ana', 'Beto');
  await setStatus(backend, receipts[0], EVIDENCE);
  await changeStatus(backend, receipts[1], APPROVED);
  await phone.push.deliverToOpenApp((await phone.push.sent()).at(-1));
  await expect(banner(page)).toContainText('2 USCIS cases changed');
  for (const label of ['Ana', 'Beto']) await expect(card(page, label)).toContainText('Changed');
});

test("the banner shows also when the family's other phone showed it first", async ({ phone, page, backend }) => {
  const { receipt, account } = await launchWithPush(phone, backend, 'Ana');
  await changeStatus(backend, receipt, APPROVED);
  const [push] = await phone.push.sent();
  await account.call('PATCH', `/uscis-cases/${push.data.caseId}`, { announcedEventId: push.data.eventId });
  await phone.push.deliverToOpenApp(push);
  await expect(banner(page)).toBeVisible();
});

test('a token that comes late is still uploaded @both', async ({ phone, page, backend }) => {
  phone.push.token = undefined;
  const { receipt } = await launchWithCases(phone, backend, 'Ana');
  await Promise.all([registration(page), phone.push.issueToken()]);
  await changeStatus(backend, receipt, APPROVED);
  expect(await phone.push.sent()).toHaveLength(1);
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

test('a switch that cannot be saved does not look saved', async ({ phone, page, backend }) => {
  await launchWithCases(phone, backend);
  await openTab(page, 'Account');
  await page.route(`${API_URL}/profile`, (route) => route.abort());
  await page.getByRole('switch', { name: 'USCIS alerts' }).click();
  await expect(page.getByRole('alert')).toContainText('could not reach our server');
  await expect(page.getByRole('switch', { name: 'USCIS alerts' })).toBeChecked();
});
