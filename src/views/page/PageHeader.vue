<script setup lang="ts">
import { defineAsyncComponent } from 'vue';

defineProps<{ title: string; isTab: boolean }>();

const DemoMark = import.meta.env.MODE === 'demo' && defineAsyncComponent(() => import('./DemoMark.vue'));
</script>

<template>
  <header>
    <component :is="DemoMark" v-if="DemoMark" />
    <div class="bar column" :class="{ 'is-tab': isTab }">
      <slot name="back" />
      <h1 tabindex="-1">{{ title }}</h1>
      <slot name="actions" />
    </div>
    <slot />
  </header>
</template>

<style scoped>
header {
  padding-top: var(--ion-safe-area-top, 0);
}
.bar {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 56px;
  padding-block: 4px;
}
.bar > :deep(.icon-button:first-child) {
  margin-left: -12px;
}
.bar > :deep(.icon-button:last-child) {
  margin-right: -12px;
}
/* The bar never scrolls away, so it grows less than the text beneath it. */
h1 {
  flex: 1;
  min-width: 0;
  font-size: min(1.25rem, 26px);
}
.is-tab h1 {
  font-size: min(1.625rem, 32px);
}
</style>
