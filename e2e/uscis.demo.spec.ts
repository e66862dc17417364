import { expect, expectAccessible, test } from './harness';
import { codeField, emailField, goBack, newEmail, openTab } from './support/account';
import { banner, card, changeStatus, fillCaseForm, newReceipt, openCaseForm } from './support/uscis';
import { daysAgo } from '../stand-ins/uscis/replies';

test('in the demo, a person reads the code, follows a sample, and sees its banner', async ({ page, backend }) => {
  const email = newEmail();
  await page.goto('/');
  await page.getByRole('button', { name: 'English' }).click();
  await emailField(page).fill(email);
  await emailField(page).press('Enter');
  const [controls] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('link', { name: 'Read the code' }).click(),
  ]);
  await expect(controls.locator('body')).toContainText(email);
  const text = await controls.locator('body').innerText();
  await controls.close();
  await codeField(page).fill(/\b\d{6}\b/.exec(text.slice(text.indexOf(email) + email.length))[0]);
  await codeField(page).press('Enter');

  const [{ label, receiptNumber }] = await backend.control('GET', '/samples/uscis');
  await openCaseForm(page);
  await page.getByRole('button', { name: label.en }).click();
  await expect(page.getByRole('heading', { name: 'What USCIS says' })).toBeVisible();
  await goBack(page);

  await openCaseForm(page);
  await fillCaseForm(page, 'Could be real', newReceipt());
  await expect(page.getByRole('heading', { name: 'Could be real', level: 1 })).toBeVisible();
  await goBack(page);
  await expect(card(page, 'Could be real')).toContainText('The demo cannot reach USCIS');
  await expectAccessible(page);

  await page.reload();
  await expect(card(page, label.en)).toBeVisible();
  await openTab(page, 'Court');
  await changeStatus(backend, receiptNumber, ['approved', daysAgo(0)]);
  await expect(banner(page)).toContainText(label.en);
  expect(await backend.control('GET', '/control/pushes')).toHaveLength(1);
});
