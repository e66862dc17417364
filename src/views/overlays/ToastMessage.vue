<script setup lang="ts">
import { toast } from '@/services/screen/toast';
</script>

<template>
  <div class="place" role="status">
    <p v-if="toast">{{ toast }}</p>
  </div>
</template>

<style scoped>
.place {
  position: fixed;
  inset: auto 16px calc(72px + var(--ion-safe-area-bottom, 0px));
  z-index: 1000;
  pointer-events: none;
}
/* With the keyboard open there is no tab bar to clear, and the field must stay in view. */
@media (max-height: 480px) {
  .place {
    bottom: 8px;
  }
}
p {
  max-width: 480px;
  margin-inline: auto;
  padding: 12px 16px;
  border-radius: var(--control-radius);
  background: var(--ink);
  color: var(--ground);
}
</style>
