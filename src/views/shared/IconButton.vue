<script setup lang="ts">
import type { Component } from 'vue';
import AppAction from './AppAction.vue';
import AppIcon from './AppIcon.vue';

defineProps<{ icon: Component; label: string }>();
</script>

<template>
  <AppAction class="icon-button" :aria-label="label"><AppIcon :icon="icon" /></AppAction>
</template>

<style scoped>
.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--target);
  height: var(--target);
  border-radius: var(--control-radius);
  color: var(--accent);
  font-size: 1.125rem;
}
</style>
