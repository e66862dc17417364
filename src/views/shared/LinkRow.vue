<script setup lang="ts">
import chevronIcon from '@icons/chevron-forward.svg';
import outsideIcon from '@icons/open-outline.svg';
import type { Component } from 'vue';
import AppAction from './AppAction.vue';
import AppIcon from './AppIcon.vue';

defineProps<{ icon?: Component; hint?: string; href?: string }>();
</script>

<template>
  <AppAction class="link-row" :href="href">
    <AppIcon v-if="icon" class="lead" :icon="icon" />
    <span class="text">
      <span class="strong"><slot /></span>
      <span v-if="hint" class="soft">{{ hint }}</span>
    </span>
    <AppIcon class="soft" :icon="href?.startsWith('http') ? outsideIcon : chevronIcon" />
  </AppAction>
</template>

<style scoped>
.link-row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 52px;
  padding-block: 8px;
  color: inherit;
  text-decoration: none;
}
.lead {
  color: var(--accent);
}
@container (width < 14rem) {
  .lead {
    display: none;
  }
}
.text {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}
</style>
