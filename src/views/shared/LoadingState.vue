<script setup lang="ts">
import { onUnmounted, ref } from 'vue';
import { t } from '@/services/language/language';
import BusySpinner from './BusySpinner.vue';

/** A shorter wait would only flash a spinner. */
const QUICK_MS = 250;

const isSlow = ref(false);
const timer = setTimeout(() => (isSlow.value = true), QUICK_MS);
onUnmounted(() => clearTimeout(timer));
</script>

<template>
  <p class="loading row soft" role="status">
    <template v-if="isSlow"><BusySpinner />{{ t('common.loading') }}</template>
  </p>
</template>

<style scoped>
.loading {
  justify-content: center;
  min-height: calc(64px + 1.4em);
  padding-block: 32px;
}
</style>
