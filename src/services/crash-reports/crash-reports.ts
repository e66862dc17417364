import { watch } from 'vue';
import { onFault } from '@/services/platform/faults';
import { loadSession, userId } from '@/services/session/session';
import { reporter } from './reporter';
import { scrubError } from './scrub';

const MOST_PER_LAUNCH = 50;

// Reporting a failure to report would never end.
const ignore = () => undefined;

export async function startCrashReports(): Promise<void> {
  await loadSession();
  watch(userId, (id) => reporter.setUser(id ?? '').catch(ignore), { immediate: true });
  let reports = 0;
  onFault((error) => ++reports <= MOST_PER_LAUNCH && reporter.record(scrubError(error)).catch(ignore));
}
