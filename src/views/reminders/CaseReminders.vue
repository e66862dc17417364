<script setup lang="ts">
import type { CourtCase } from '@/interfaces/court-case';
import { setReminderOffsets } from '@/services/court-cases/case-editing';
import { t } from '@/services/language/language';
import { useReminderHealth } from '@/services/reminders/reminder-health';
import OffsetChoices from './OffsetChoices.vue';
import TestReminderButton from './TestReminderButton.vue';

const { courtCase } = defineProps<{ courtCase: CourtCase }>();

const reminderHealth = useReminderHealth();
const save = (offsets: number[]) => setReminderOffsets(courtCase.id, offsets);
</script>

<template>
  <section class="sheet stack">
    <h2>{{ t('reminders.title') }}</h2>
    <OffsetChoices :label="t('reminders.title')" :offsets="courtCase.reminderOffsets" :save="save" />
    <p v-if="courtCase.reminderOffsets.length > 0" class="soft">{{ t('reminders.weekly') }}</p>
    <TestReminderButton v-if="reminderHealth.status === 'ready'" />
  </section>
</template>
