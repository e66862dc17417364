import { ref } from 'vue';
import { explainFailure } from '@/services/api/failure-text';

/** One action at a time that may need the server: whether it is under way, and in words why it failed. */
export function useAttempt(explain: (error: unknown) => string = explainFailure) {
  const isBusy = ref(false);
  const failure = ref('');

  async function attempt(action: () => Promise<unknown>): Promise<void> {
    if (isBusy.value) return;
    isBusy.value = true;
    failure.value = '';
    try {
      await action();
    } catch (error) {
      failure.value = explain(error);
    } finally {
      isBusy.value = false;
    }
  }

  return { isBusy, failure, attempt };
}
