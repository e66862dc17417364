import { expect, type Page } from '@playwright/test';
import samples from '../../data/sample-court-cases.json' with { type: 'json' };
import type { Backend, Phone } from '../harness';
import { openTab, otherDevice, signIn } from './account';
import { card, fillCaseForm, launchWithCases, newReceipt, RECEIVED, setStatus, title } from './uscis';

export const DAY = 86_400_000;
const FAMILY = samples.slice(0, 3);
export const FOURTH = samples[3]!;
const COUNTRIES = { MX: 'Mexico', VE: 'Venezuela', HO: 'Honduras', GT: 'Guatemala' };

export const paywall = (page: Page) => title(page, 'Plus');
export const planSheet = (page: Page) => page.getByRole('region', { name: 'Your plan' });
export const tapAddCourtCase = (page: Page) => page.getByRole('link', { name: /^Add (a case|an A-Number)$/ }).click();
export const tapSubscribe = (page: Page) => page.getByRole('button', { name: /^Subscribe for/ }).click();
export const tapRestore = (page: Page) => page.getByRole('button', { name: 'Restore a purchase' }).click();
export const savedCourtCases = (phone: Phone) => phone.database.select('SELECT id FROM court_cases').length;

export const changeSubscription = (backend: Backend, customerId: string, change: string) =>
  backend.control('POST', '/control/subscriptions', { customerId, change });

export async function fillCourtForm(page: Page, { name, aNumber, nationality }) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'A-Number' }).fill(aNumber);
  await page.getByRole('combobox', { name: 'Nationality' }).click();
  await page.getByRole('searchbox').fill(COUNTRIES[nationality]);
  await page.getByRole('dialog').getByText(COUNTRIES[nationality], { exact: true }).click();
  await page.getByRole('button', { name: /^Save/ }).click();
}

export async function addThreeCourtCases(page: Page) {
  await openTab(page, 'Court');
  for (const person of FAMILY) {
    await tapAddCourtCase(page);
    await fillCourtForm(page, person);
    await expect(card(page, person.name)).toContainText('Confirmed by the court');
  }
}

/** Launches signed in, on the Account tab. */
export async function launchSignedIn(phone: Phone, backend: Backend) {
  await phone.launch();
  const email = await signIn(phone.page, backend);
  return { email, ...(await otherDevice(backend, email)) };
}

export async function launchAtCourtLimit(phone: Phone, backend: Backend) {
  const account = await launchSignedIn(phone, backend);
  await addThreeCourtCases(phone.page);
  return account;
}

export const launchAtUscisLimit = async (phone: Phone, backend: Backend) =>
  (await launchWithCases(phone, backend, 'Ana', 'Bruno', 'Carla')).account;

export async function saveFourthReceipt(page: Page, backend: Backend) {
  const receipt = newReceipt();
  await setStatus(backend, receipt, RECEIVED);
  await fillCaseForm(page, 'Diego', receipt);
  return receipt;
}

export async function openPaywallFromAccount(page: Page) {
  await openTab(page, 'Account');
  await page.getByRole('link', { name: 'See Plus' }).click();
}

export async function buyFromAccount(page: Page) {
  await openPaywallFromAccount(page);
  await tapSubscribe(page);
  await expect(paywall(page)).toBeHidden();
  await expect(planSheet(page)).toContainText('Plus, monthly');
}
