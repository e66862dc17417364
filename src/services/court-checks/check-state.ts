import { reactive, ref } from 'vue';
import { FREE_CASE_LIMIT } from '@/interfaces/plan';
import { hasPlus } from '@/services/billing/plus';
import { courtCases } from '@/services/court-cases/cases';

/** The ids of the cases that are being checked now. */
export const checking = reactive(new Set<string>());

/** The case whose lookup follows its saving, so that the list can keep it in view. */
export const justSavedId = ref<string>();

/** Without Plus only the oldest cases refresh. The others keep their dates and reminders. */
export function isPaused(id: string): boolean {
  return !hasPlus.value && !courtCases.value.slice(0, FREE_CASE_LIMIT).some((courtCase) => courtCase.id === id);
}
