<script setup lang="ts">
import { t } from '@/services/language/language';
import { reportFault } from '@/services/platform/faults';
import { useReminders } from '@/services/reminders/reminders';
import { showToast } from '@/services/screen/toast';
import AppButton from '@/views/shared/AppButton.vue';

const reminders = useReminders();

async function send() {
  showToast(t((await reminders.sendTest().catch(reportFault)) ? 'reminders.test.sent' : 'reminders.test.refused'));
}
</script>

<template>
  <AppButton kind="soft" @click="send">{{ t('reminders.test.button') }}</AppButton>
</template>
