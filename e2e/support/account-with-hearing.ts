import { expect, type Page } from '@playwright/test';
import type { Backend, Phone } from '../harness';
import { goBack, openTab } from './account';
import { addCourtCase } from './court';
import { launchWithCases } from './uscis';

export const hearingCard = (page: Page) => page.getByRole('article', { name: 'Ana' });

/** Saves Ana's court case, and returns to the Court tab once its reminders are set. */
export async function addHearing(phone: Phone, aNumber = '000000001') {
  await openTab(phone.page, 'Court');
  await addCourtCase(phone.page, { name: 'Ana', aNumber, nationality: 'Mexico' });
  await expect.poll(() => phone.notifications.pending).not.toEqual([]);
}

/** Signed in, with Ana's hearing on the phone and Beto's USCIS case in the account. */
export async function launchWithHearing(phone: Phone, backend: Backend) {
  const launched = await launchWithCases(phone, backend, 'Beto');
  await addHearing(phone);
  return { ...launched, reminders: phone.notifications.pending };
}
