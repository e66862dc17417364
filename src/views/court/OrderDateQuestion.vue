<script setup lang="ts">
import type { Finding } from '@/interfaces/court-answer';
import { stopAskingForOrderDate } from '@/services/court-cases/order-date';
import { t } from '@/services/language/language';
import { ask } from '@/services/screen/questions';
import { useSaving } from '@/views/forms/use-saving';
import AppButton from '@/views/shared/AppButton.vue';
import FailureNotice from '@/views/shared/FailureNotice.vue';
import { filingForm } from './links';

const { id, order } = defineProps<{ id: string; order: Finding }>();

const { failure, attempt } = useSaving();

async function stop() {
  const isSure = await ask({
    title: t('court.deadline.ask.stop.title'),
    lines: [t('court.deadline.ask.stop.text')],
    choices: [{ value: 'stop', label: t('court.deadline.ask.stop.yes'), kind: 'soft' }],
  });
  if (isSure) await attempt(() => stopAskingForOrderDate(id, order));
}
</script>

<template>
  <div class="stack">
    <h3>{{ t('court.deadline.ask.title') }}</h3>
    <p>{{ t('court.deadline.ask.text') }}</p>
    <AppButton kind="soft" :to="filingForm(id)">{{ t('court.deadline.ask.button') }}</AppButton>
    <AppButton kind="plain" @click="stop">{{ t('court.deadline.ask.none') }}</AppButton>
    <FailureNotice v-if="failure">{{ failure }}</FailureNotice>
  </div>
</template>
