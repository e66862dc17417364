import { watch } from 'vue';
import { HOUR, MINUTE } from '@/pipes/dates';
import { readClock } from '@/services/platform/clock';
import { onResume } from '@/services/platform/lifecycle';
import { isOnline } from '@/services/platform/network';
import { coalesced } from '@/services/platform/one-at-a-time';
import { hasPlus } from '@/services/billing/plus';
import { caseStorage, courtCases, loadCases, storeNews } from '@/services/court-cases/cases';

const EVERY = 12 * HOUR;
let lastRun = 0;

const run = coalesced(async () => {
  lastRun = readClock();
  // A locked iPhone cannot open the database, so coming back is a reason to try again.
  if (caseStorage.value === 'failed') await loadCases();
  else await storeNews();
  if (courtCases.value.length > 0) await (await import('./check-cases')).checkQuietly();
});

// In the background, a change would be marked as seen, and planning again clears Android's unread reminders.
const runIfInFront = () => document.hidden || run();

/** Asks the court on opening, on getting back online, and every 12 hours while open. */
export function startAutomaticChecks(): Promise<void> {
  onResume(run);
  watch(isOnline, (online) => online && runIfInFront());
  watch(hasPlus, (plus) => plus && runIfInFront());
  setInterval(() => Math.abs(readClock() - lastRun) >= EVERY && runIfInFront(), MINUTE);
  return run();
}
