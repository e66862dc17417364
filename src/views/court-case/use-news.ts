import { computed, shallowRef, watch } from 'vue';
import type { HearingChange } from '@/interfaces/court-case';
import { markChangesSeen } from '@/services/court-cases/case-editing';
import { useCheckState } from '@/services/court-checks/check-state';
import { useFamily } from '@/services/family/family';
import { reportFault } from '@/services/platform/faults';

/** A case's unseen changes. Once seen they lose their badge, but stay on this screen until newer ones come. */
export function useNews(id: string) {
  const checkState = useCheckState();
  const family = useFamily();

  const unseen = computed(() => family.changesOf(id).filter(({ seen }) => !seen));
  const shown = shallowRef<HearingChange[]>([]);
  watch(unseen, (changes) => changes.length > 0 && (shown.value = changes), { immediate: true });

  return {
    news: computed(() => family.changesOf(id).filter((change) => shown.value.some((one) => one.id === change.id))),
    /** For `v-seen`. During a check the court's page may lie over the app, which the page beneath cannot tell. */
    onSeen: computed(() => {
      const ids = unseen.value.map((change) => change.id);
      return ids.length > 0 && !checkState.checking.has(id) ? () => markChangesSeen(ids).catch(reportFault) : undefined;
    }),
  };
}
