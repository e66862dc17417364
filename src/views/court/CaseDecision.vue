<script setup lang="ts">
import { defineAsyncComponent } from 'vue';
import { isUrgentFinding } from '@/interfaces/court-answer';
import { calendarDay } from '@/pipes/dates';
import type { CaseSummary } from '@/services/court-cases/case-summary';
import { locale, t } from '@/services/language/language';
import NoticeBox from '@/views/shared/NoticeBox.vue';

/** Only the latest finding has its next step and its deadlines: the others are what led to it. */
const { summary } = defineProps<{ summary: CaseSummary }>();

const CourtDeadlines = defineAsyncComponent(() => import('./CourtDeadlines.vue'));
</script>

<template>
  <NoticeBox
    v-for="{ kind, day } in summary.findings.slice(0, 1)"
    :key="kind"
    :danger="isUrgentFinding(kind)"
    :title="t(`court.outcome.${kind}.title`)"
  >
    <p v-if="day">{{ calendarDay(day, locale) }}</p>
    <p>{{ t(`court.outcome.${kind}.next`) }}</p>
  </NoticeBox>
  <CourtDeadlines v-if="summary.deadlines.length > 0 || summary.undatedOrder" :summary="summary" />
  <div v-for="{ kind, day } in summary.findings.slice(1)" :key="kind">
    <p class="strong">{{ t(`court.outcome.${kind}.title`) }}</p>
    <p v-if="day" class="soft">{{ calendarDay(day, locale) }}</p>
  </div>
</template>
