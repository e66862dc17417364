import { defineStore } from 'pinia';
import { computed } from 'vue';
import type { OwnDate } from '@/interfaces/own-date';
import { useFamily } from '@/services/family/family';

/** Finds the person's own dates. */
export const useOwnDates = defineStore('ownDates', () => {
  const family = useFamily();
  const byId = computed(() => new Map(family.dates.map((date) => [date.id, date])));
  const byCase = computed(() => {
    const groups = new Map<string | null, OwnDate[]>();
    for (const date of family.dates) {
      const caseId = date.courtCaseId ?? date.uscisCaseId;
      if (!groups.get(caseId)?.push(date)) groups.set(caseId, [date]);
    }
    return groups;
  });

  return {
    find: (id: string) => byId.value.get(id),
    /** Of a court case or a USCIS case. */
    ofCase: (caseId: string) => byCase.value.get(caseId) ?? [],
  };
});
