<script setup lang="ts">
import offIcon from '@icons/notifications-off.svg';
import { watch } from 'vue';
import { useAgenda } from '@/services/agenda/agenda';
import { t } from '@/services/language/language';
import { useReminderAdvice } from '@/services/reminders/reminder-advice';
import { useReminderHealth } from '@/services/reminders/reminder-health';
import { useReminders } from '@/services/reminders/reminders';
import { ask } from '@/services/screen/questions';
import AppButton from '@/views/shared/AppButton.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import FarHearingNotice from './FarHearingNotice.vue';
import TestReminderButton from './TestReminderButton.vue';

const advice = useReminderAdvice();
const agenda = useAgenda();
const reminderHealth = useReminderHealth();
const reminders = useReminders();

async function askForExactAlarms() {
  if (!(await advice.isDue('exactAlarms')) || !advice.markGiven('exactAlarms')) return;
  const answer = await ask({
    title: t('reminders.exact.title'),
    lines: [t('reminders.exact.text')],
    choices: [{ value: 'allow', label: t('reminders.health.inexact.mend') }],
    dismissLabel: t('reminders.exact.later'),
  });
  if (answer) await reminders.turnOn();
}

watch(
  () => reminderHealth.status === 'inexact' && agenda.coming.length > 0,
  (isNeeded) => isNeeded && askForExactAlarms(),
  { immediate: true },
);
</script>

<template>
  <NoticeBox v-if="reminderHealth.status === 'needsPhone'" :icon="offIcon">{{ t('reminders.needsPhone') }}</NoticeBox>
  <FarHearingNotice v-else-if="reminderHealth.status === 'mayBePaused'" />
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
