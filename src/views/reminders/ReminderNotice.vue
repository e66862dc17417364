<script setup lang="ts">
import offIcon from '@icons/notifications-off.svg';
import { t } from '@/services/language/language';
import { useReminderHealth } from '@/services/reminders/reminder-health';
import { useReminders } from '@/services/reminders/reminders';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import TestReminderButton from './TestReminderButton.vue';
import { useExactAlarmsQuestion } from './use-exact-alarms-question';

const reminderHealth = useReminderHealth();
const reminders = useReminders();

useExactAlarmsQuestion();
</script>

<template>
  <NoticeBox v-if="reminderHealth.status === 'needsPhone'" :icon="offIcon">{{ t('reminders.needsPhone') }}</NoticeBox>
  <NoticeBox
    v-else-if="reminderHealth.status !== 'ready'"
    danger
    role="status"
    :icon="offIcon"
    :title="t(`reminders.health.${reminderHealth.status}.title`)"
  >
    {{ t(`reminders.health.${reminderHealth.status}.text`) }}
    <template #actions>
      <AppButton kind="soft" @click="reminders.turnOn">{{
        t(`reminders.health.${reminderHealth.status}.mend`)
      }}</AppButton>
      <TestReminderButton />
    </template>
  </NoticeBox>
</template>
