<script setup lang="ts">
import { legalUrl } from '@/services/billing/legal';
import { t } from '@/services/language/language';
import AppAction from './AppAction.vue';
</script>

<template>
  <p class="legal row">
    <AppAction :href="legalUrl('terms')">{{ t('billing.terms') }}</AppAction>
    <AppAction :href="legalUrl('privacy')">{{ t('billing.privacy') }}</AppAction>
  </p>
</template>

<style scoped>
.legal {
  justify-content: center;
  gap: 0 20px;
}
a {
  position: relative;
  display: flex;
  align-items: center;
  min-height: var(--target);
}
</style>
