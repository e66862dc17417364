import { computed, ref, watch } from 'vue';
import { useNetwork } from '@/services/platform/network';
import { useSession } from '@/services/session/session';
import { readUscisCase } from '@/services/uscis/case-editing';
import { useUscisCases } from '@/services/uscis/cases';
import { useAttempt } from '@/views/forms/use-attempt';
import { useIsInFront } from '@/views/page/use-page';

/** A case for the screen that shows it: the saved copy at once, then the server's, and again when its status moves. */
export function useUscisCase(id: string) {
  const network = useNetwork();
  const session = useSession();
  const uscis = useUscisCases();
  const uscisCase = computed(() => uscis.find(id));
  const inFront = useIsInFront();
  const { failure, attempt } = useAttempt();
  const hasAnswer = ref(false);

  const read = () =>
    attempt(async () => {
      await uscis.load();
      await readUscisCase(id);
      hasAnswer.value = true;
    });
  const isOutdated = () => !!uscisCase.value && (!uscisCase.value.timeline || !!uscisCase.value.unseenEventId);

  watch([inFront, session.userId, network.isOnline], () => inFront.value && session.userId && read(), {
    immediate: true,
  });
  watch(uscisCase, () => inFront.value && isOutdated() && read());

  return { uscisCase, failure, read, isMissing: computed(() => hasAnswer.value && !uscisCase.value) };
}
