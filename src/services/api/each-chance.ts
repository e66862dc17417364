import { watch } from 'vue';
import { onResume } from '@/services/platform/lifecycle';
import { isOnline } from '@/services/platform/network';
import { loadSession, userId } from '@/services/session/session';
import { reportUnexpected } from '@/services/http/api-failure';

/** Runs work that needs the server: now, and again on a change of account, a return to the app or to the network. */
export async function atEachChance(work: () => Promise<unknown>): Promise<void> {
  const run = () => isOnline.value && work().catch(reportUnexpected);
  await loadSession();
  watch([userId, isOnline], run, { immediate: true });
  onResume(run);
}
