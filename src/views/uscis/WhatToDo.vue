<script setup lang="ts">
import stepIcon from '@icons/arrow-forward-circle.svg';
import type { explainStatus } from '@/pipes/uscis-status';
import { t } from '@/services/language/language';
import NoticeBox from '@/views/shared/NoticeBox.vue';

defineProps<{ advice: NonNullable<ReturnType<typeof explainStatus>['advice']> }>();
</script>

<template>
  <NoticeBox danger :icon="stepIcon" :title="t('uscis.todo.title')">
    {{ t(`uscis.todo.${advice}`) }}
    <template #actions><slot /></template>
  </NoticeBox>
</template>
