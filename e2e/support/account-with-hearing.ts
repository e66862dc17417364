import { expect } from '@playwright/test';
import type { Backend, Phone } from '../harness';
import { openTab } from './account';
import { addCourtCase, ANA, hearingReminders } from './court';
import { launchWithCases } from './uscis';

/** Saves a court case, and ends on the Court tab once its reminders are set. */
export async function addHearing(phone: Phone, person = ANA) {
  phone.notifications.permission.state = 'granted';
  await openTab(phone.page, 'Court');
  await addCourtCase(phone.page, person);
  await expect.poll(() => hearingReminders(phone)).toHaveLength(3);
}

/** Signed in, with Ana's hearing on the phone and Beto's USCIS case in the account. */
export async function launchWithHearing(phone: Phone, backend: Backend) {
  const launched = await launchWithCases(phone, backend, 'Beto');
  await addHearing(phone);
  return { ...launched, reminders: hearingReminders(phone) };
}
