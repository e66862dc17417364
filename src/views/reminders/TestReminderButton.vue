<script setup lang="ts">
import { showToast } from '@/services/screen/toast';
import { t } from '@/services/language/language';
import { sendTestReminder } from '@/services/reminders/reminders';
import AppButton from '@/views/shared/AppButton.vue';

async function send() {
  showToast(t((await sendTestReminder()) ? 'reminders.test.sent' : 'reminders.test.refused'));
}
</script>

<template>
  <AppButton kind="soft" @click="send">{{ t('reminders.test.button') }}</AppButton>
</template>
