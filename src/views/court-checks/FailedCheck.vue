<script setup lang="ts">
import type { FailedOutcome } from '@/interfaces/court-answer';
import { t } from '@/services/language/language';
import NoticeBox from '@/views/shared/NoticeBox.vue';

const { outcome } = defineProps<{ outcome: FailedOutcome; hasHearing: boolean }>();

function nextStep() {
  if (import.meta.env.MODE === 'demo' && outcome === 'error') return t('demo.courtUnreachable');
  if (import.meta.env.MODE === 'demo' && outcome === 'checkRequired') return t('demo.courtRefused');
  return t(`court.failure.${outcome}.next`);
}
</script>

<template>
  <NoticeBox role="status" :title="t(`court.failure.${outcome}.title`)">
    <p>{{ nextStep() }}</p>
    <p v-if="hasHearing">{{ t('court.failure.kept') }}</p>
  </NoticeBox>
</template>
