import { API_URL, expect, expectAccessible, test } from './harness';
import {
  codeField,
  completeSignIn,
  emailField,
  lastCode,
  mailTo,
  newEmail,
  openTab,
  otherDevice,
  signIn,
} from './support/account';
import { title } from './support/uscis';

test('a first launch goes from the language to Sign-in, and takes an address and a code as typed', async ({
  phone,
  page,
  backend,
}) => {
  const email = newEmail();
  await phone.launch({ language: null });
  await page.getByRole('button', { name: 'Español' }).click();
  await emailField(page).fill('rosa@');
  await page.getByRole('button', { name: 'Enviar el código' }).click();
  await expect(page.getByRole('alert')).toContainText('nombre@ejemplo.com');
  await expectAccessible(page);

  await emailField(page).fill(` ${email.toUpperCase()} `);
  await page.getByRole('button', { name: 'Enviar el código' }).click();
  await expect(codeField(page)).toBeFocused();
  expect(await mailTo(backend, email)).toMatchObject([{ subject: expect.stringContaining('Su código') }]);
  const code = await lastCode(backend, email);
  await codeField(page).fill(code === '000000' ? '000001' : '000000');
  await codeField(page).press('Enter');
  await expect(page.getByRole('alert')).toContainText('no es correcto o ya venció');
  await expectAccessible(page);

  await codeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByRole('button', { name: 'Iniciar sesión' }).click();
  await expect(page).toHaveURL(/#\/home\/court/);
  await phone.relaunch({ path: '/home/account' });
  await expect(page.getByText(email)).toBeVisible();
  await expectAccessible(page);
  expect(JSON.stringify([...phone.preferences.values])).not.toMatch(/rosa|token/i);
});

test('there is a way on without an account, and nothing is then sent as one', async ({ phone, page }) => {
  const accountCalls = [];
  page.on(
    'request',
    (request) =>
      /\/(auth|profile|device|uscis-cases)\b/.test(request.url()) &&
      request.url().startsWith(API_URL) &&
      accountCalls.push(request.url()),
  );
  await phone.launch({ language: null });
  await page.getByRole('button', { name: 'English' }).click();
  await page.getByRole('button', { name: 'Continue without an account' }).click();
  await expect(page.getByText('Add your first A-Number')).toBeVisible();
  await openTab(page, 'USCIS');
  await expect(page.getByText('You are not signed in')).toBeVisible();
  await expectAccessible(page);
  expect(accountCalls).toEqual([]);
});

test('the code still works after the phone closed the app while the mail was read', async ({
  phone,
  page,
  backend,
}) => {
  const email = newEmail();
  await phone.launch({ path: '/sign-in' });
  await emailField(page).fill(email);
  await emailField(page).press('Enter');
  await codeField(page).waitFor();

  await phone.relaunch({ path: '/sign-in' });
  await emailField(page).fill(email);
  await page.getByRole('button', { name: 'I already have a code' }).click();
  await codeField(page).fill(await lastCode(backend, email));
  await codeField(page).press('Enter');
  await expect(title(page, 'Court hearings')).toBeVisible();
  expect(await mailTo(backend, email)).toHaveLength(1);
});

test('a connection that drops just after the code was accepted costs no new code', async ({ phone, page, backend }) => {
  const email = newEmail();
  await phone.launch({ path: '/sign-in' });
  await emailField(page).fill(email);
  await emailField(page).press('Enter');
  await codeField(page).waitFor();
  await page.route(`${API_URL}/profile`, (route) => route.abort(), { times: 1 });
  await codeField(page).fill(await lastCode(backend, email));
  await codeField(page).press('Enter');
  await expect(page.getByRole('alert')).toContainText('could not reach our server');
  await codeField(page).press('Enter');
  await expect(title(page, 'Court hearings')).toBeVisible();
});

test('too many codes for one address says how long to wait', async ({ phone, page, backend }) => {
  const email = newEmail();
  for (let asked = 0; asked < 5; asked++) await otherDevice(backend, email);
  await phone.launch({ path: '/sign-in' });
  await emailField(page).fill(email);
  await emailField(page).press('Enter');
  await expect(page.getByRole('alert')).toContainText(/Try again in \d+ minutes/);
});

test('the language is saved to the profile, also when it was changed offline', async ({ phone, page, backend }) => {
  await phone.launch();
  const account = await otherDevice(backend, await signIn(page, backend));
  expect(await account.call('GET', '/profile')).toMatchObject({ language: 'en' });
  await phone.network.setAirplaneMode(true);
  await page.getByRole('radio', { name: 'Español' }).check();
  await expect(title(page, 'Cuenta')).toBeVisible();
  await phone.network.setAirplaneMode(false);
  await expect.poll(() => account.call('GET', '/profile')).toMatchObject({ language: 'es' });
});

test('a `next` address outside the app is not followed', async ({ phone, page, backend }) => {
  await phone.launch({ path: '/sign-in?next=//example.org' });
  await completeSignIn(page, backend);
  await expect(title(page, 'Court hearings')).toBeVisible();
});
