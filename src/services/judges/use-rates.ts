import { computed, shallowRef, watch } from 'vue';
import type { ZodType } from 'zod';
import type { ApiCall } from '@/interfaces/api-call';
import { rateDetailSchema, rateListSchema, type RateContext } from '@/interfaces/api/grant-rates';
import { filtersAsQuery, type RateFilters, type RateSubjectKind } from '@/interfaces/grant-rate';
import { callWithoutAccount } from '@/services/api/client';
import { useNetwork } from '@/services/platform/network';
import { useRateCache } from './rate-cache';

type CallFor = (chosen: Record<string, string>) => Omit<ApiCall<unknown>, 'reply'>;

/** The figures for the present filters: at once those seen before, if any, and then the server's. */
function useRates<Reply extends RateContext>(
  cacheName: string,
  callFor: CallFor,
  schema: ZodType<Reply>,
  filters: () => RateFilters,
) {
  const network = useNetwork();
  const cache = useRateCache();
  const rates = shallowRef<Reply>();
  /** The last reply for any filters, which keeps the filters' choices on screen while the next loads. */
  const context = shallowRef<RateContext>();
  const failure = shallowRef<unknown>();
  const key = computed(() => JSON.stringify([cacheName, filtersAsQuery(filters())]));

  function show(wanted: string, reply: Reply) {
    if (wanted === key.value) rates.value = context.value = reply;
  }

  async function load(): Promise<void> {
    const wanted = key.value;
    failure.value = undefined;
    const saved = rates.value ?? cache.read(wanted, schema).then((seen) => seen && !rates.value && show(wanted, seen));
    try {
      const reply = await callWithoutAccount({ ...callFor(filtersAsQuery(filters())), reply: schema });
      show(wanted, reply);
      void cache.keep(wanted, reply);
    } catch (error) {
      await saved;
      if (wanted === key.value) failure.value = error;
    }
  }

  watch(
    key,
    () => {
      // One country's figures must never stand under another's name.
      rates.value = undefined;
      void load();
    },
    { immediate: true },
  );
  watch(
    () => network.isOnline,
    (online) => online && load(),
  );
  return { rates, context, failure, load };
}

export function useRateList(filters: () => RateFilters) {
  const path = '/grant-rates';
  // A country travels in a body, out of any proxy's log. Without one, an unchanged list is not sent again.
  const callFor: CallFor = (chosen) =>
    chosen.country ? { method: 'POST', path, body: chosen } : { path, query: chosen };
  return useRates(path, callFor, rateListSchema, filters);
}

export function useRateDetail(kind: RateSubjectKind, code: string, filters: () => RateFilters) {
  const callFor: CallFor = (chosen) => ({
    method: 'POST',
    path: '/grant-rates/detail',
    body: { kind, code, ...chosen },
  });
  return useRates(`/grant-rates/${kind}/${encodeURIComponent(code)}`, callFor, rateDetailSchema, filters);
}
