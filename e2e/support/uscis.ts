import { randomInt } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { statusReply, type Step } from '../../stand-ins/uscis/replies';
import type { Backend, Phone } from '../harness';
import { openTab, otherDevice, signIn } from './account';

export const RECEIVED: Step = ['received', '2026-03-02'];
export const EVIDENCE: Step = ['evidence', '2026-10-06'];
export const APPROVED: Step = ['approved', '2026-12-15'];

export const newReceipt = () => `MSC${randomInt(2e9, 3e9)}`;
export const card = (page: Page, label: string) => page.getByRole('article', { name: label });
export const banner = (page: Page) => page.getByRole('alert').filter({ hasText: /USCIS cases? changed/ });
export const title = (page: Page, name: string) => page.getByRole('heading', { level: 1, name, exact: true });

export const setStatus = (backend: Backend, receipt: string, step: Step, earlier: Step[] = []) =>
  backend.control('PUT', `/control/uscis/${receipt}`, statusReply(receipt, step, earlier));

/** USCIS's status moves, and the server's job finds it and sends its pushes. */
export async function changeStatus(backend: Backend, receipt: string, step: Step) {
  await setStatus(backend, receipt, step);
  await backend.control('POST', '/control/check-now');
}

export async function fillCaseForm(page: Page, label: string, receipt: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(label);
  await page.getByRole('textbox', { name: 'Receipt number' }).fill(receipt);
  await page.getByRole('button', { name: 'Save' }).click();
}

export async function openCaseForm(page: Page) {
  await openTab(page, 'USCIS');
  await page.getByRole('link', { name: 'Add a USCIS case' }).click();
}

/** Launches signed in, on the USCIS tab, with a received case for each label. */
export async function launchWithCases(phone: Phone, backend: Backend, ...labels: string[]) {
  await phone.launch();
  const email = await signIn(phone.page, backend);
  const account = await otherDevice(backend, email);
  const receipts: string[] = [];
  for (const label of labels) {
    const receiptNumber = newReceipt();
    await setStatus(backend, receiptNumber, RECEIVED);
    await account.call('POST', '/uscis-cases', { label, receiptNumber });
    receipts.push(receiptNumber);
  }
  await openTab(phone.page, 'USCIS');
  for (const label of labels) await expect(card(phone.page, label)).toContainText('Case Was Received');
  return { email, account, receipts, receipt: receipts[0]! };
}

/** Comes back to the app, and waits until it has the server's list. */
export async function returnToApp(phone: Phone) {
  await phone.app.sendToBackground();
  const list = phone.page.waitForResponse((response) => response.url().endsWith('/uscis-cases') && response.ok());
  await phone.app.resume();
  await list;
}

/** Returns once the list has slid out of view. */
export async function openCase(page: Page, label: string) {
  await card(page, label).click();
  await expect(card(page, label)).toBeHidden();
}
