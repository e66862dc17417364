import { defineStore } from 'pinia';
import { computed } from 'vue';
import type { AgendaItem } from '@/interfaces/agenda';
import type { FamilyData } from '@/interfaces/family';
import { whenKey } from '@/services/court-cases/coming-hearings';
import { useFamily } from '@/services/family/family';
import { isPast } from '@/services/family/hearing-phase';
import { useClock } from '@/services/platform/clock';
import { courtItems } from './court-items';

/** Soonest first. */
export function buildAgenda({ cases }: Pick<FamilyData, 'cases' | 'dates'>, now: number): AgendaItem[] {
  return cases
    .flatMap((courtCase) => courtItems(courtCase, now))
    .sort((a, b) => Number(whenKey(a) > whenKey(b)) - Number(whenKey(a) < whenKey(b)));
}

/** Every dated thing of the family, as one derived list. */
export const useAgenda = defineStore('agenda', () => {
  const clock = useClock();
  const family = useFamily();
  const items = computed(() => buildAgenda(family, clock.now));
  /** Those that are not done, and whose day is not over. */
  const coming = computed(() => items.value.filter((item) => !item.isDone && !isPast(item, clock.now)));

  return { items, coming, comingOf: (ownerId: string) => coming.value.filter((item) => item.ownerId === ownerId) };
});
