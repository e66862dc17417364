<script setup lang="ts">
import { computed } from 'vue';
import { calendarState } from '@/services/calendar/calendar-state';
import { t } from '@/services/language/language';
import { usePhoneSettings } from '@/services/platform/phone-settings';
import { useReminderAdvice } from '@/services/reminders/reminder-advice';
import { useReminders } from '@/services/reminders/reminders';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import CalendarOutcome from './CalendarOutcome.vue';
import { useCalendarSync } from './use-calendar-sync';

const advice = useReminderAdvice();
const phoneSettings = usePhoneSettings();
const reminders = useReminders();
const { isBusy, result, sync } = useCalendarSync();

const ownerIds = computed(() => advice.farHearings.map(({ ownerId }) => ownerId));
const isInCalendar = computed(() => ownerIds.value.every((id) => calendarState(id) === 'current'));

function dismiss() {
  advice.markGiven('pausedApp');
  return reminders.replan();
}
</script>

<template>
  <NoticeBox :title="t('reminders.far.title')">
    {{ t('reminders.far.text') }}
    <template #actions>
      <AppButton kind="soft" @click="phoneSettings.openApp">{{ t('reminders.far.settings') }}</AppButton>
      <AppButton v-if="!isInCalendar" kind="soft" :busy="isBusy" @click="sync(...ownerIds)">
        {{ t('reminders.far.calendar') }}
      </AppButton>
      <CalendarOutcome v-if="result" :result="result" :is-still-true="isInCalendar" />
      <AppButton kind="plain" @click="dismiss">{{ t('reminders.far.done') }}</AppButton>
    </template>
  </NoticeBox>
</template>
