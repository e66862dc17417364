import { API_URL, expect, expectAccessible, test } from './harness';
import { openTab, rowsOf } from './support/account';
import { launchWithHearing } from './support/account-with-hearing';
import { hearingCard, hearingReminders } from './support/court';

async function openDeletion(page) {
  await openTab(page, 'Account');
  await page.getByRole('link', { name: 'Delete account' }).click();
}

async function confirmDeletion(page) {
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Yes, delete everything' }).click();
}

async function expectWipedPhone(phone) {
  await expect(phone.page.getByText('Your account and this phone’s cases were deleted.')).toBeVisible();
  await expect.poll(() => phone.notifications.pending).toEqual([]);
  await phone.relaunch();
  await expect(phone.page.getByText('Add your first A-Number')).toBeVisible();
  expect(phone.database.select("SELECT * FROM records WHERE id = ''")).toEqual([]);
}

/** The server deletes the account, and the phone never hears of it. */
function loseDeletionReply(page, account) {
  return page.route(`${API_URL}/profile`, async (route) => {
    if (route.request().method() !== 'DELETE') return route.fallback();
    await account.call('DELETE', '/profile');
    await route.abort();
  });
}

test("deletion lists the coming hearings, then removes the server's rows and wipes the phone", async ({
  phone,
  page,
  backend,
}) => {
  const { account } = await launchWithHearing(phone, backend);
  const key = phone.database.secret;
  await openDeletion(page);
  await expect(page.getByRole('listitem')).toHaveText([/Ana.*day, \w+ \d+, \d{4}/]);
  await expectAccessible(page);

  await confirmDeletion(page);
  await expect(page.getByRole('heading', { name: 'You are not signed in' })).toBeVisible();
  await expectWipedPhone(phone);
  expect(phone.database.secret).not.toBe(key);
  for (const table of ['profiles', 'sessions', 'uscis_cases'])
    expect(await rowsOf(backend, table, account.userId)).toEqual([]);
});

test('with the server down, nothing is half done', async ({ phone, page, backend }) => {
  const { account, email, reminders } = await launchWithHearing(phone, backend);
  await openDeletion(page);
  await page.route(`${API_URL}/profile`, (route) =>
    route.request().method() === 'DELETE' ? route.abort() : route.fallback(),
  );
  await confirmDeletion(page);
  await expect(page.getByRole('alert')).toContainText('Nothing was erased from this phone');

  await phone.relaunch();
  await expect(hearingCard(page, 'Ana')).toBeVisible();
  await openTab(page, 'Account');
  await expect(page.getByText(email)).toBeVisible();
  await expect.poll(() => hearingReminders(phone)).toEqual(reminders);
  expect(await account.call('GET', '/uscis-cases')).toHaveLength(1);
});

test('when the reply is lost, trying again finishes on the phone', async ({ phone, page, backend }) => {
  const { account } = await launchWithHearing(phone, backend);
  await openDeletion(page);
  await loseDeletionReply(page, account);
  await confirmDeletion(page);
  await expect(page.getByRole('alert')).toContainText('could not reach our server');
  await confirmDeletion(page);
  await page.getByRole('button', { name: 'Erase this phone’s data too' }).click();
  await expectWipedPhone(phone);
});

test('when the app closed before the wipe, the next launch asks, and can keep the hearings', async ({
  phone,
  page,
  backend,
}) => {
  const { account, reminders } = await launchWithHearing(phone, backend);
  await openDeletion(page);
  await loseDeletionReply(page, account);
  await confirmDeletion(page);
  await expect(page.getByRole('alert')).toContainText('could not reach our server');

  await phone.relaunch();
  await page.getByRole('button', { name: 'Keep my court cases' }).click();
  await expect(hearingCard(page, 'Ana')).toBeVisible();
  await expect.poll(() => hearingReminders(phone)).toEqual(reminders);
  await openTab(page, 'Account');
  await expect(page.getByText('You are not signed in')).toBeVisible();
});
