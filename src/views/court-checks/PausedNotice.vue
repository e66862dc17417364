<script setup lang="ts">
import pauseIcon from '@icons/pause-circle.svg';
import { computed } from 'vue';
import { ROUTES } from '@/interfaces/routes';
import { calendarDay, dayIn } from '@/pipes/dates';
import { locale, t } from '@/services/language/language';
import { usePlus } from '@/services/plan/plus';
import { useClock } from '@/services/platform/clock';
import FactLine from '@/views/court/FactLine.vue';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import OfficialSources from './OfficialSources.vue';

const { createdAt } = defineProps<{ createdAt: string; short?: boolean }>();

const clock = useClock();
const plus = usePlus();
const since = computed(
  () => plus.endedAt && dayIn(clock.zone, Math.max(Date.parse(plus.endedAt), Date.parse(createdAt))),
);
const title = computed(() =>
  since.value ? t('court.paused.since', { day: calendarDay(since.value, locale.value) }) : t('court.paused.title'),
);
</script>

<template>
  <FactLine v-if="short" :icon="pauseIcon">{{ title }}</FactLine>
  <NoticeBox v-else :icon="pauseIcon" :title="title">
    {{ t('court.paused.text') }}
    <template #actions
      ><OfficialSources /><AppButton kind="soft" :to="{ name: ROUTES.paywall }">{{
        t('court.paused.plus')
      }}</AppButton></template
    >
  </NoticeBox>
</template>
