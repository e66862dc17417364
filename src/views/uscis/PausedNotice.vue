<script setup lang="ts">
import pauseIcon from '@icons/pause-circle.svg';
import { computed } from 'vue';
import { FREE_CASE_LIMIT } from '@/interfaces/plan';
import { ROUTES } from '@/interfaces/routes';
import { calendarDay, dayIn } from '@/pipes/dates';
import { locale, t } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import OfficialUscis from './OfficialUscis.vue';

const { since } = defineProps<{ since: string }>();

const clock = useClock();
const day = computed(() => calendarDay(dayIn(clock.zone, Date.parse(since)), locale.value));
</script>

<template>
  <NoticeBox :icon="pauseIcon" :title="t('uscis.paused.title', { day })">
    {{ t('uscis.paused.text', { limit: FREE_CASE_LIMIT }) }}
    <template #actions>
      <OfficialUscis />
      <AppButton kind="soft" :to="{ name: ROUTES.paywall }">{{ t('uscis.paused.plans') }}</AppButton>
    </template>
  </NoticeBox>
</template>
