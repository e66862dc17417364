import { watch } from 'vue';
import { useFaults } from '@/services/platform/faults';
import { useSession } from '@/services/session/session';
import { useCrashReporter } from './reporter';
import { scrubError } from './scrub';

const MOST_PER_LAUNCH = 50;

// Reporting a failure to report would never end.
const ignore = () => undefined;

export async function startCrashReports(): Promise<void> {
  const reporter = useCrashReporter();
  const session = useSession();
  await session.load();
  watch(
    () => session.userId,
    (id) => reporter.setUser(id ?? '').catch(ignore),
    { immediate: true },
  );
  let reports = 0;
  useFaults().onFault((error) => ++reports <= MOST_PER_LAUNCH && reporter.record(scrubError(error)).catch(ignore));
}
