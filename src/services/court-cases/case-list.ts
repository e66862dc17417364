import { computed } from 'vue';
import { now } from '@/services/platform/clock';
import { byUrgency, summarizeCase } from './case-summary';
import { changesOf, courtCases } from './cases';

export const CARDS_ON_FIRST_SCREEN = 2;

/** Every case, in the court list's order. */
export const caseSummaries = computed(() =>
  byUrgency(
    courtCases.value.map((courtCase) => summarizeCase(courtCase, changesOf(courtCase.id), now.value)),
    now.value,
  ),
);
