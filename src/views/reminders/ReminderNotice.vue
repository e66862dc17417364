<script setup lang="ts">
import offIcon from '@icons/notifications-off.svg';
import { t } from '@/services/language/language';
import { reminderHealth } from '@/services/reminders/reminder-health';
import { mendReminders } from '@/services/reminders/reminders';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import TestReminderButton from './TestReminderButton.vue';
</script>

<template>
  <NoticeBox v-if="reminderHealth === 'needsPhone'" :icon="offIcon">{{ t('reminders.needsPhone') }}</NoticeBox>
  <NoticeBox
    v-else-if="reminderHealth !== 'ready'"
    danger
    role="status"
    :icon="offIcon"
    :title="t(`reminders.health.${reminderHealth}.title`)"
  >
    {{ t(`reminders.health.${reminderHealth}.text`) }}
    <template #actions>
      <AppButton kind="soft" @click="mendReminders">{{ t(`reminders.health.${reminderHealth}.mend`) }}</AppButton>
      <TestReminderButton />
    </template>
  </NoticeBox>
</template>
