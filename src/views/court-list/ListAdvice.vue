<script setup lang="ts">
import { useListAdvice } from '@/services/screen/list-advice';
import CopyOffer from '@/views/backup/CopyOffer.vue';
import PinnedNotice from '@/views/learn/PinnedNotice.vue';
import ReminderNotice from '@/views/reminders/ReminderNotice.vue';
import { useExactAlarmsQuestion } from '@/views/reminders/use-exact-alarms-question';
import FarHearingNotice from '@/views/reminders/FarHearingNotice.vue';

const advice = useListAdvice();

void advice.start();
useExactAlarmsQuestion();
</script>

<template>
  <ReminderNotice v-if="advice.areRemindersOff || advice.shown === 'lateReminders'" />
  <PinnedNotice v-if="advice.shown === 'pinned'" />
  <FarHearingNotice v-else-if="advice.shown === 'farHearing'" />
  <CopyOffer v-else-if="advice.shown === 'copy'" />
</template>
