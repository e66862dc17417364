import { shallowRef, watch } from 'vue';
import { useRoute, useRouter } from 'vue-router';
import type { RateFilters } from '@/interfaces/grant-rate';
import { filtersAsQuery, filtersFromQuery } from '@/services/judges/filter-query';
import { useIsInFront } from '@/views/page/use-page';

/** This screen's filters, which live in its address. They hold still while another screen is in front. */
export function useRateFilters() {
  const route = useRoute();
  const router = useRouter();
  const inFront = useIsInFront();
  const filters = shallowRef(filtersFromQuery(route.query));

  watch(
    () => route.query,
    (query) => inFront.value && (filters.value = filtersFromQuery(query)),
  );
  const changeFilters = (change: Partial<RateFilters>) =>
    router.replace({ query: filtersAsQuery({ ...filters.value, ...change }) });
  return { filters, changeFilters };
}
