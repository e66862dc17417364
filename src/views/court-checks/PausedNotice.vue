<script setup lang="ts">
import pauseIcon from '@icons/pause-circle.svg';
import { computed } from 'vue';
import { ROUTES } from '@/interfaces/routes';
import { calendarDay, dayIn } from '@/pipes/dates';
import { phoneZone } from '@/services/platform/clock';
import { plusEndedAt } from '@/services/billing/plus';
import { locale, t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import OfficialSources from './OfficialSources.vue';

const { createdAt } = defineProps<{ createdAt: string }>();
const since = computed(
  () => plusEndedAt.value && dayIn(phoneZone.value, Math.max(Date.parse(plusEndedAt.value), Date.parse(createdAt))),
);
</script>

<template>
  <NoticeBox
    :icon="pauseIcon"
    :title="since ? t('court.paused.since', { day: calendarDay(since, locale) }) : t('court.paused.title')"
  >
    {{ t('court.paused.text') }}
    <template #actions
      ><OfficialSources /><AppButton kind="soft" :to="{ name: ROUTES.paywall }">{{
        t('court.paused.plus')
      }}</AppButton></template
    >
  </NoticeBox>
</template>
