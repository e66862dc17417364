<script setup lang="ts" generic="Item">
import { computed, ref, watch, watchEffect } from 'vue';
import { vWhenSeen } from '@/directives/when-seen';

/** Draws a list a step at a time, and only a little further than it has been scrolled, so that its length slows nothing. */
const {
  items,
  step,
  atLeast = 0,
  listKey,
} = defineProps<{
  items: Item[];
  /** How many items fill the screen. */
  step: number;
  /** So many are drawn without any scrolling. */
  atLeast?: number;
  /** When this changes, the list starts over from one step. */
  listKey?: string;
}>();
defineSlots<{ default: (props: { shown: Item[] }) => unknown }>();

const count = ref(step);
const shown = computed(() => items.slice(0, count.value));
const grow = () => (count.value += step);

watch(
  () => listKey,
  () => (count.value = step),
);
watchEffect((onCleanup) => {
  if (count.value >= Math.min(atLeast, items.length)) return;
  const timer = setTimeout(grow);
  onCleanup(() => clearTimeout(timer));
});
</script>

<template>
  <div class="growing">
    <slot :shown="shown" />
    <div v-if="count < items.length" :key="count" v-when-seen="grow" class="more" />
  </div>
</template>

<style scoped>
.growing {
  position: relative;
}
.more {
  position: absolute;
  bottom: 0;
  width: 1px;
  height: min(100%, 1200px);
  border: 0;
  pointer-events: none;
}
</style>
