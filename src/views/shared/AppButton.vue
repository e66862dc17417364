<script setup lang="ts">
import type { Component } from 'vue';
import AppAction from './AppAction.vue';
import AppIcon from './AppIcon.vue';
import BusySpinner from './BusySpinner.vue';

const { kind = 'primary', busy } = defineProps<{
  kind?: 'primary' | 'soft' | 'plain' | 'danger';
  icon?: Component;
  busy?: boolean;
}>();
const emit = defineEmits<{ click: [] }>();

// A busy button ignores taps but keeps the focus, which a disabled one would drop.
function press(event: Event) {
  if (busy) event.preventDefault();
  else emit('click');
}
</script>

<template>
  <AppAction class="button" :class="`is-${kind}`" :aria-disabled="busy || undefined" @click="press">
    <BusySpinner v-if="busy" />
    <AppIcon v-else-if="icon" :icon="icon" />
    <span class="label"><slot /></span>
  </AppAction>
</template>

<style scoped>
.button {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--target);
  padding: 10px 16px;
  border-radius: var(--control-radius);
  color: var(--accent);
  font-weight: 700;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
}
.label {
  min-width: 0;
}
@container (width < 14rem) {
  .icon {
    display: none;
  }
}
.button:disabled {
  opacity: 0.5;
}
.is-primary {
  background: var(--accent);
  color: var(--on-accent);
}
.is-soft {
  background: var(--action-ground, var(--accent-wash));
}
.is-danger {
  background: var(--action-ground, var(--danger-wash));
  color: var(--danger);
}
</style>
