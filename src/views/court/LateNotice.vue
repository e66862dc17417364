<script setup lang="ts">
import type { Hearing } from '@/interfaces/hearing';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import CallCourtButton from './CallCourtButton.vue';

defineProps<{ hearing: Hearing }>();
</script>

<template>
  <NoticeBox danger :title="t('court.started.title')">
    {{ t(hearing.medium === 'online' ? 'court.started.online' : 'court.started.inPerson') }}
    <template #actions>
      <AppButton v-if="hearing.link" :href="hearing.link">{{ t('court.join') }}</AppButton>
      <CallCourtButton :phone="hearing.phone" />
    </template>
  </NoticeBox>
</template>
