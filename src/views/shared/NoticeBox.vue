<script setup lang="ts">
import alertIcon from '@icons/alert-circle.svg';
import infoIcon from '@icons/information-circle.svg';
import type { Component } from 'vue';
import AppIcon from './AppIcon.vue';

defineProps<{ danger?: boolean; title?: string; icon?: Component }>();
</script>

<template>
  <div class="notice stack" :class="{ 'is-danger': danger }">
    <div class="words">
      <AppIcon class="mark" :icon="icon ?? (danger ? alertIcon : infoIcon)" />
      <div class="stack tight">
        <strong v-if="title">{{ title }}</strong>
        <div v-if="$slots.default"><slot /></div>
      </div>
    </div>
    <slot name="actions" />
  </div>
</template>

<style scoped>
.notice {
  --action-ground: var(--sheet);
  --mark: var(--accent);
  padding: 12px;
  border-radius: var(--control-radius);
  background: var(--accent-wash);
  color: var(--ink);
  text-align: start;
}
.is-danger {
  --mark: var(--danger);
  background: var(--danger-wash);
}
.words {
  display: flex;
  gap: 8px;
}
.mark,
.is-danger strong {
  color: var(--mark);
}
@container (width < 14rem) {
  .words {
    flex-direction: column;
    gap: 4px;
  }
}
</style>
