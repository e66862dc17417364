<script setup lang="ts">
import infoIcon from '@icons/information-circle.svg';
import { t } from '@/services/language/language';
import AppIcon from '@/views/shared/AppIcon.vue';
</script>

<template>
  <p class="disclaimer strong" role="note"><AppIcon class="mark" :icon="infoIcon" />{{ t('judges.disclaimer') }}</p>
</template>

<style scoped>
/* It never scrolls away, so like the title it grows less than the text beneath it. */
.disclaimer {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 12px;
  border-radius: var(--control-radius);
  background: var(--accent-wash);
  font-size: clamp(16px, 1rem, 20px);
  line-height: 1.25;
}
.mark {
  color: var(--accent);
}
</style>
