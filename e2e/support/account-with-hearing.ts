import { expect, type Page } from '@playwright/test';
import type { Backend, Phone } from '../harness';
import { openTab } from './account';
import { launchWithCases } from './uscis';

export const hearingCard = (page: Page) => page.getByRole('article', { name: 'Ana' });
export const hearingReminders = (phone: Phone) =>
  phone.notifications.pending.filter(({ title }) => title === 'You have a court hearing').map(({ firesAt }) => firesAt);

/** Saves Ana's court case, and returns to the Court tab once its reminders are set. */
export async function addHearing(phone: Phone, aNumber = '000000001') {
  phone.notifications.permission.state = 'granted';
  await openTab(phone.page, 'Court');
  const { page } = phone;
  await page.getByRole('link', { name: 'Add an A-Number' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana');
  await page.getByRole('textbox', { name: 'A-Number' }).fill(aNumber);
  await page.getByRole('combobox').click();
  await page.getByRole('button', { name: 'Mexico' }).click();
  await page.getByRole('button', { name: 'Save and look up' }).click();
  await expect(hearingCard(page)).toBeVisible();
  await expect.poll(() => hearingReminders(phone)).toHaveLength(3);
}

/** Signed in, with Ana's hearing on the phone and Beto's USCIS case in the account. */
export async function launchWithHearing(phone: Phone, backend: Backend) {
  const launched = await launchWithCases(phone, backend, 'Beto');
  await addHearing(phone);
  return { ...launched, reminders: hearingReminders(phone) };
}
