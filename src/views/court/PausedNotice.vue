<script setup lang="ts">
import pauseIcon from '@icons/pause-circle.svg';
import { calendarDay, dayIn } from '@/pipes/dates';
import { phoneZone } from '@/services/app/clock';
import { plusEndedAt } from '@/services/billing/plus';
import { locale, t } from '@/services/language/language';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import OfficialSources from './OfficialSources.vue';
</script>

<template>
  <NoticeBox
    :icon="pauseIcon"
    :title="
      plusEndedAt
        ? t('court.paused.since', { day: calendarDay(dayIn(phoneZone, Date.parse(plusEndedAt)), locale) })
        : t('court.paused.title')
    "
  >
    {{ t('court.paused.text') }}
    <template #actions><OfficialSources /></template>
  </NoticeBox>
</template>
