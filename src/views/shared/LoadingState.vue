<script setup lang="ts">
import { t } from '@/services/language/language';
import BusySpinner from './BusySpinner.vue';
</script>

<template>
  <p class="loading row soft" role="status"><BusySpinner />{{ t('common.loading') }}</p>
</template>

<style scoped>
.loading {
  justify-content: center;
  padding-block: 32px;
}
</style>
