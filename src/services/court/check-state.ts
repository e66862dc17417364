import { reactive, ref } from 'vue';
import { FREE_CASE_LIMIT } from '@/interfaces/plan';
import { hasPlus } from '@/services/billing/plus';
import { courtCases } from './cases';

/** The ids of the cases that are being checked now. */
export const checking = reactive(new Set<string>());

/** The case that was saved last, so that the list can scroll to it. */
export const justSavedId = ref<string>();

/** Without Plus only the oldest cases refresh. The others keep their dates and reminders. */
export function isPaused(id: string): boolean {
  return !hasPlus.value && !courtCases.value.slice(0, FREE_CASE_LIMIT).some((courtCase) => courtCase.id === id);
}
