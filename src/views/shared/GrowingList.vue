<script setup lang="ts" generic="Item">
import type { InfiniteScrollCustomEvent } from '@ionic/vue';
import { computed, nextTick, ref, useTemplateRef, watch, watchEffect } from 'vue';
import { useHasOpened } from '@/views/page/use-page';

/** Draws a list a step at a time, and only a little further than it has been scrolled, so that its length slows nothing. */
const {
  items,
  step,
  first,
  atLeast = 0,
  listKey,
} = defineProps<{
  items: Item[];
  /** How many items fill the screen. */
  step: number;
  /** How many the screen opens with, where other things take up part of it. */
  first?: number;
  /** So many are drawn without any scrolling. */
  atLeast?: number;
  /** When this changes, the list starts over from one step. */
  listKey?: string;
}>();
defineSlots<{ default: (props: { shown: Item[] }) => unknown }>();

const count = ref(first ?? step);
const shown = computed(() => items.slice(0, count.value));
const hasMore = computed(() => count.value < items.length);
const grow = () => (count.value += step);

async function growOnScroll({ target }: InfiniteScrollCustomEvent) {
  grow();
  await nextTick();
  await target.complete();
}

// Ionic asks for more only on a scroll, so the list must first be long enough to scroll, also on a tablet.
const list = useTemplateRef<HTMLElement>('list');
const isTooShort = ref(false);
watch(list, (element, _, onCleanup) => {
  if (!element) return;
  const observer = new ResizeObserver(() => {
    isTooShort.value = element.offsetHeight > 0 && element.offsetHeight < innerHeight;
  });
  observer.observe(element);
  onCleanup(() => observer.disconnect());
});

watch(
  () => listKey,
  () => (count.value = step),
);
const hasOpened = useHasOpened();
watchEffect((onCleanup) => {
  if (!hasOpened.value) return;
  if (count.value >= items.length || (count.value >= atLeast && !isTooShort.value)) return;
  const timer = setTimeout(() => {
    isTooShort.value = false;
    grow();
  });
  onCleanup(() => clearTimeout(timer));
});
</script>

<template>
  <div ref="list" class="growing">
    <slot :shown="shown" />
    <ion-infinite-scroll v-if="hasOpened && hasMore" threshold="1200px" @ionInfinite="growOnScroll" />
  </div>
</template>

<style scoped>
.growing {
  position: relative;
}
ion-infinite-scroll {
  position: absolute;
  bottom: 0;
  width: 1px;
  height: 1px;
  border: 0;
}
</style>
