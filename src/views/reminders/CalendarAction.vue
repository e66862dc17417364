<script setup lang="ts">
import calendarIcon from '@icons/calendar-outline.svg';
import { computed, ref } from 'vue';
import { useCalendar, type CalendarResult } from '@/services/calendar/calendar';
import { calendarState } from '@/services/calendar/calendar-state';
import { t } from '@/services/language/language';
import type { CaseSummary } from '@/services/court-cases/case-summary';
import AppButton from '@/views/shared/AppButton.vue';
import FailureNotice from '@/views/shared/FailureNotice.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';

const { summary } = defineProps<{ summary: CaseSummary }>();

const calendar = useCalendar();

const isBusy = ref(false);
const result = ref<CalendarResult>();
const state = computed(() => calendarState(summary.courtCase.id));
// The screen can outlive a result: a new hearing may have come since.
const isUpToDate = computed(() => state.value === (summary.coming.length > 0 ? 'current' : 'none'));

async function sync() {
  isBusy.value = true;
  result.value = undefined;
  result.value = await calendar.sync(summary.courtCase.id);
  isBusy.value = false;
}
</script>

<template>
  <NoticeBox v-if="state === 'outdated'" danger>
    {{ t('court.calendarOutdated') }}
    <template #actions>
      <AppButton :icon="calendarIcon" :busy="isBusy" @click="sync">{{ t('reminders.calendar.update') }}</AppButton>
    </template>
  </NoticeBox>
  <AppButton
    v-else-if="summary.coming.length > 0"
    :kind="state === 'none' && !summary.needsCheck ? 'primary' : 'soft'"
    :icon="calendarIcon"
    :busy="isBusy"
    @click="sync"
  >
    {{ t('reminders.calendar.add') }}
  </AppButton>
  <FailureNotice v-if="result === 'denied' || result === 'failed'">{{
    t(`reminders.calendar.${result}`)
  }}</FailureNotice>
  <p v-else-if="result && isUpToDate" class="strong" role="status">
    {{ t(`reminders.calendar.${result}`) }}
  </p>
</template>
