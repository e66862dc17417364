import { computed, type Ref } from 'vue';
import type { RateList } from '@/interfaces/api/grant-rates';
import { searchable } from './search-rates';

/** The judges and courts that fit what was typed, or undefined while nothing is typed or the list is not all here. */
export function useRateSearch(rates: Ref<RateList | undefined>, query: Ref<string>) {
  // Being computed, the index is made only once someone types.
  const search = computed(() => (rates.value && !rates.value.isCut ? searchable(rates.value) : undefined));
  return computed(() => (query.value.trim() === '' ? undefined : search.value?.(query.value)));
}
