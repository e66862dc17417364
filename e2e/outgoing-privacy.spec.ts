import { hearingAnswer } from '../stand-ins/court/answers';
import { API_URL, expect, test } from './harness';
import { emailField, openTab } from './support/account';
import { addHearing } from './support/account-with-hearing';
import { ROSA } from './support/court';
import { fillCaseForm, launchWithCases, newReceipt, openCaseForm, RECEIVED, setStatus, title } from './support/uscis';

test.beforeEach(({ court }) => court.answer(hearingAnswer({ aNumber: ROSA.aNumber, day: '2035-06-19' })));

test('an A-Number in a label or a receipt is stopped on the phone, with the reason', async ({
  phone,
  page,
  backend,
  leaks,
}) => {
  const { account } = await launchWithCases(phone, backend);
  await addHearing(phone, ROSA);
  leaks.aNumbers.add('098765439');
  await openCaseForm(page);
  const attempts = [
    ['Ana 8765 4329', newReceipt()],
    ['Ana ０８７.６５４.３２９', newReceipt()],
    ['Beto A# 098-765-439', newReceipt()],
    ['Beto 098765439', newReceipt()],
    ['Ana', `IOE*${ROSA.aNumber}`],
  ];
  for (const [label, receipt] of attempts) {
    await fillCaseForm(page, '', receipt);
    await expect(page.getByRole('alert')).toContainText('Type a name');
    await fillCaseForm(page, label, receipt);
    await expect(page.getByRole('alert')).toContainText('A-Numbers stay on your phone');
  }
  expect(await account.call('GET', '/uscis-cases')).toEqual([]);
});

test('another long number is asked about, and a phone number or a date is not', async ({ phone, page, backend }) => {
  await launchWithCases(phone, backend);
  const receipt = newReceipt();
  await setStatus(backend, receipt, RECEIVED);
  await openCaseForm(page);
  await fillCaseForm(page, 'Ana 55512345', receipt);
  await page.getByRole('button', { name: 'Change what I typed' }).click();
  await expect(page.getByRole('alert')).toContainText('please take it out');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'It is not an A-Number' }).click();
  await expect(title(page, 'Ana 55512345')).toBeVisible();

  await page.getByRole('link', { name: 'Edit' }).click();
  await expect(title(page, 'Ana 55512345')).toBeHidden();
  await fillCaseForm(page, 'llame a 5555 1234, 03/02/2026', receipt);
  await expect(title(page, 'llame a 5555 1234, 03/02/2026')).toBeVisible();
});

test('a saved A-Number is refused in a field that has no check of its own', async ({ phone, page }) => {
  const sent = [];
  page.on('request', (request) => request.url().startsWith(`${API_URL}/auth`) && sent.push(request.url()));
  await phone.launch();
  await addHearing(phone, ROSA);
  await openTab(page, 'Account');
  await page.getByRole('link', { name: 'Sign in' }).click();
  await emailField(page).fill(`a${ROSA.aNumber}@example.org`);
  await emailField(page).press('Enter');
  await expect(page.getByRole('alert')).toContainText('A-Numbers stay on your phone');
  expect(sent).toEqual([]);
});

test("a crash report has the server's user id, and no A-Number or receipt", async ({ phone, page, backend }) => {
  const { account, receipt } = await launchWithCases(phone, backend, 'Ana');
  await expect.poll(() => phone.crashReports.userId).toBe(account.userId);
  expect(phone.crashReports.reports).toEqual([]);
  phone.crashReports.expected.push(/failed$/);
  await page.evaluate(
    (text) => void setTimeout(() => Promise.reject(new Error(text))),
    `A# 087-654-329 and ${receipt} failed`,
  );
  await expect
    .poll(() => phone.crashReports.reports)
    .toEqual([{ message: 'Error: A# #-#-# and MSC# failed', stacktrace: [] }]);
});
