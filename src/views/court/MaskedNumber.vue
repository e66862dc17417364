<script setup lang="ts">
import hideIcon from '@icons/eye-off-outline.svg';
import showIcon from '@icons/eye-outline.svg';
import { ref, watch } from 'vue';
import { fullANumber, maskedANumber } from '@/pipes/a-number';
import { t } from '@/services/language/language';
import AppIcon from '@/views/shared/AppIcon.vue';

const HIDE_AFTER_MS = 60_000;

defineProps<{ aNumber: string }>();
const isShown = ref(false);

watch(isShown, (shown, _, onCleanup) => {
  const timer = shown ? setTimeout(() => (isShown.value = false), HIDE_AFTER_MS) : undefined;
  onCleanup(() => clearTimeout(timer));
});
</script>

<template>
  <button
    type="button"
    class="number soft"
    :aria-label="
      isShown
        ? t('court.number.hide', { number: fullANumber(aNumber) })
        : t('court.number.show', { digits: aNumber.slice(-4) })
    "
    @click="isShown = !isShown"
  >
    {{ isShown ? fullANumber(aNumber) : maskedANumber(aNumber) }}
    <AppIcon :icon="isShown ? hideIcon : showIcon" />
  </button>
</template>

<style scoped>
.number {
  display: flex;
  align-items: center;
  align-self: flex-start;
  gap: 8px;
  min-height: var(--target);
  margin-block: -10px;
  font-variant-numeric: tabular-nums;
}
</style>
