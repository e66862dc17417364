import { defineStore } from 'pinia';
import { computed } from 'vue';
import type { AgendaItem } from '@/interfaces/agenda';
import type { OwnDate } from '@/interfaces/own-date';
import { whenKey } from '@/services/court-cases/coming-hearings';
import { useFamily } from '@/services/family/family';
import { isPast } from '@/services/family/hearing-phase';
import { useClock } from '@/services/platform/clock';
import { courtItems } from './court-items';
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

  const court = steadyList(
    () => family.cases.flatMap((courtCase) => courtItems(courtCase, clock.now)),
    (a, b) => JSON.stringify(a) === JSON.stringify(b),
  );
  const own = steadyList(() => ownItems(family, known));
  const items = computed(() => soonestFirst([...court.value, ...own.value]));
  /** Those that are not done, and whose day is not over. */
  const coming = steadyList(() => items.value.filter((item) => !item.isDone && !isPast(item, clock.now)));

  return { items, coming, comingOf: (ownerId: string) => coming.value.filter((item) => item.ownerId === ownerId) };
});
