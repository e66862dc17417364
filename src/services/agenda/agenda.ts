import { defineStore } from 'pinia';
import { computed } from 'vue';
import type { AgendaItem } from '@/interfaces/agenda';
import type { OwnDate } from '@/interfaces/own-date';
import { whenKey } from '@/services/court-cases/coming-hearings';
import { useFamily } from '@/services/family/family';
import { isPast } from '@/services/family/hearing-phase';
import { useClock } from '@/services/platform/clock';
import { courtItems, estimateItems } from './court-items';
import { ownItems } from './own-items';
import { steadyList } from './steady-list';

const soonestFirst = (items: AgendaItem[]) =>
  items
    .map((item) => ({ item, key: whenKey(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);

/** Every dated thing of the family, as one derived list. A tick of the clock that changes nothing leaves it alone. */
export const useAgenda = defineStore('agenda', () => {
  const clock = useClock();
  const family = useFamily();
  const known = new WeakMap<OwnDate, AgendaItem>();

  const ofCases = (itemsOf: typeof courtItems) =>
    steadyList(
      () => family.cases.flatMap((courtCase) => itemsOf(courtCase, clock.now)),
      (a, b) => JSON.stringify(a) === JSON.stringify(b),
    );
  const court = ofCases(courtItems);
  const estimates = ofCases(estimateItems);
  const own = steadyList(() => ownItems(family, known));
  const isComing = (item: AgendaItem) => !item.isDone && !isPast(item, clock.now);

  /** All but the estimates, which are nothing to act on. The first screen needs only these. */
  const firm = computed(() => soonestFirst([...court.value, ...own.value]));
  const items = computed(() => soonestFirst([...firm.value, ...estimates.value]));
  /** Those that are not done, and whose day is not over. */
  const coming = steadyList(() => items.value.filter(isComing));

  return {
    items,
    firm,
    coming,
    /** The firm ones that are coming. */
    ahead: steadyList(() => firm.value.filter(isComing)),
    comingOf: (ownerId: string) => coming.value.filter((item) => item.ownerId === ownerId),
  };
});
