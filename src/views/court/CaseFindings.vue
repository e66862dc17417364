<script setup lang="ts">
import { isUrgentFinding, type Finding } from '@/interfaces/court-answer';
import { calendarDay } from '@/pipes/dates';
import { locale, t } from '@/services/language/language';
import NoticeBox from '@/views/shared/NoticeBox.vue';

/** Only the first finding has its next step: the later ones are what led to it. */
defineProps<{ findings: Finding[] }>();
</script>

<template>
  <template v-for="({ kind, day }, index) in findings" :key="kind">
    <NoticeBox v-if="index === 0" :danger="isUrgentFinding(kind)" :title="t(`court.outcome.${kind}.title`)">
      <p v-if="day">{{ calendarDay(day, locale) }}</p>
      <p>{{ t(`court.outcome.${kind}.next`) }}</p>
    </NoticeBox>
    <div v-else>
      <p class="strong">{{ t(`court.outcome.${kind}.title`) }}</p>
      <p v-if="day" class="soft">{{ calendarDay(day, locale) }}</p>
    </div>
  </template>
</template>
