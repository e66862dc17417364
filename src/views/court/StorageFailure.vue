<script setup lang="ts">
import { ask } from '@/services/screen/questions';
import { startAfresh } from '@/services/court-cases/case-editing';
import { loadCases } from '@/services/court-cases/cases';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';

async function confirmAfresh() {
  const choices = [{ value: 'afresh', label: t('court.storage.afresh'), kind: 'danger' } as const];
  if (await ask({ title: t('court.storage.afreshTitle'), lines: [t('court.storage.afreshText')], choices }))
    await startAfresh();
}
</script>

<template>
  <NoticeBox danger role="alert" :title="t('court.storage.title')">
    {{ t('court.storage.text') }}
    <template #actions>
      <AppButton @click="loadCases">{{ t('common.retry') }}</AppButton>
      <AppButton kind="danger" @click="confirmAfresh">{{ t('court.storage.afresh') }}</AppButton>
    </template>
  </NoticeBox>
</template>
