import { watch } from 'vue';
import { HOUR } from '@/pipes/dates';
import { now, readClock } from '@/services/app/clock';
import { onResume } from '@/services/app/lifecycle';
import { isOnline } from '@/services/app/network';
import { coalesced } from '@/services/app/one-at-a-time';
import { hasPlus } from '@/services/billing/plus';
import { caseStorage, courtCases, loadCases } from './cases';

const EVERY = 12 * HOUR;
let lastRun = 0;

const run = coalesced(async () => {
  lastRun = readClock();
  // A locked iPhone cannot open the database, so coming back is a reason to try again.
  if (caseStorage.value === 'failed') await loadCases();
  if (courtCases.value.length > 0) await (await import('./check-cases')).checkQuietly();
});

/** Asks the court on opening, on getting back online, and every 12 hours while open. */
export function startAutomaticChecks(): Promise<void> {
  onResume(run);
  watch(isOnline, (online) => online && run());
  watch(hasPlus, (plus) => plus && run());
  watch(now, (time) => Math.abs(time - lastRun) >= EVERY && run());
  return run();
}
