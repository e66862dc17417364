import { defineStore } from 'pinia';
import { computed } from 'vue';
import { useFamily } from '@/services/family/family';
import { usePlus } from '@/services/plan/plus';
import { useClock } from '@/services/platform/clock';
import { byUrgency, summarizeCase } from './case-summary';

export const useCaseList = defineStore('caseList', () => {
  const clock = useClock();
  const family = useFamily();
  const plus = usePlus();

  /** Every case, in the court list's order. */
  const summaries = computed(() =>
    byUrgency(
      family.cases.map((courtCase) => summarizeCase(courtCase, family.changesOf(courtCase.id), clock.now)),
      clock.now,
    ),
  );

  const isPaused = (id: string) => plus.pausedAmong(family.cases).some((courtCase) => courtCase.id === id);

  return { summaries, isPaused };
});
