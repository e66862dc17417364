import { computed, ref, watch } from 'vue';
import { isOnline } from '@/services/platform/network';
import { userId } from '@/services/session/session';
import { readUscisCase } from '@/services/uscis/case-editing';
import { findUscisCase, loadUscisCases } from '@/services/uscis/cases';
import { useAttempt } from '@/views/forms/use-attempt';
import { useIsInFront } from '@/views/page/use-page';

/** A case for the screen that shows it: the saved copy at once, then the server's, and again when its status moves. */
export function useUscisCase(id: string) {
  const uscisCase = computed(() => findUscisCase(id));
  const inFront = useIsInFront();
  const { failure, attempt } = useAttempt();
  const hasAnswer = ref(false);

  const read = () =>
    attempt(async () => {
      await loadUscisCases();
      await readUscisCase(id);
      hasAnswer.value = true;
    });
  const isOutdated = () => !!uscisCase.value && (!uscisCase.value.timeline || !!uscisCase.value.unseenEventId);

  watch([inFront, userId, isOnline], () => inFront.value && userId.value && read(), { immediate: true });
  watch(uscisCase, () => inFront.value && isOutdated() && read());

  return { uscisCase, failure, read, isMissing: computed(() => hasAnswer.value && !uscisCase.value) };
}
