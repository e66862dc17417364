<script setup lang="ts">
import type { Component } from 'vue';
import AppIcon from './AppIcon.vue';

defineProps<{ icon: Component; title: string; text?: string }>();
</script>

<template>
  <section class="empty sheet stack">
    <span class="picture"><AppIcon :icon="icon" /></span>
    <h2>{{ title }}</h2>
    <p v-if="text" class="soft">{{ text }}</p>
    <slot />
  </section>
</template>

<style scoped>
.empty {
  padding-block: 24px;
  text-align: center;
}
.picture {
  display: grid;
  place-items: center;
  align-self: center;
  width: 64px;
  height: 64px;
  border-radius: var(--sheet-radius);
  background: var(--accent-wash);
  color: var(--accent);
  font-size: 2rem;
}
</style>
