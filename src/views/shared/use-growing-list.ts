import { computed, ref, watchEffect, type Ref } from 'vue';

const ITEMS_A_STEP = 4;

/** The start of a list at once and the rest in small steps, so that a long list delays neither the screen nor a tap. */
export function useGrowingList<Item>(items: Readonly<Ref<Item[]>>, first: number) {
  const count = ref(first);
  watchEffect((onCleanup) => {
    if (count.value >= items.value.length) return;
    const timer = setTimeout(() => (count.value += ITEMS_A_STEP));
    onCleanup(() => clearTimeout(timer));
  });
  return computed(() => items.value.slice(0, count.value));
}
