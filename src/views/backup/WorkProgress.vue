<script setup lang="ts">
import { defineCustomElement } from '@ionic/core/components/ion-progress-bar.js';
import { vReveal } from '@/directives/reveal';

defineProps<{ text: string }>();

// Defined here, not imported from @ionic/vue, which would put it in the start-up script.
defineCustomElement();
</script>

<template>
  <div v-reveal="true" class="stack tight" role="status">
    <ion-progress-bar type="indeterminate" :aria-label="text" />
    <p class="soft">{{ text }}</p>
  </div>
</template>

<style scoped>
ion-progress-bar {
  --background: var(--accent-wash);
  --progress-background: var(--accent);
  height: 6px;
  border-radius: 3px;
}
</style>
