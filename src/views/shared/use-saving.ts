import { ref } from 'vue';
import { reportFault } from '@/services/app/faults';

/** Runs a form's writes on the phone: one at a time, and a failure stays on screen with all that was typed. */
export function useSaving() {
  const isBusy = ref(false);
  const hasFailed = ref(false);

  async function save(work: () => Promise<unknown>): Promise<void> {
    if (isBusy.value) return;
    isBusy.value = true;
    hasFailed.value = false;
    try {
      await work();
    } catch (error) {
      reportFault(error);
      hasFailed.value = true;
    } finally {
      isBusy.value = false;
    }
  }
  return { isBusy, hasFailed, save };
}
