<script setup lang="ts">
import { computed } from 'vue';
import type { CourtRecord } from '@/interfaces/court-answer';
import { ROUTES } from '@/interfaces/routes';
import { calendarDay, dayIn } from '@/pipes/dates';
import { locale, t } from '@/services/language/language';
import { useClock } from '@/services/platform/clock';
import LinkRow from '@/views/shared/LinkRow.vue';

const { clock } = defineProps<{ clock: NonNullable<CourtRecord['asylumClock']>; asOf: string }>();

const span = computed(() => t('court.span.days', { count: clock.days }));
</script>

<template>
  <section class="sheet stack tight">
    <h2>{{ t('courtCase.clock.title') }}</h2>
    <p class="strong">
      {{
        clock.running === null
          ? span
          : t(clock.running ? 'courtCase.clock.running' : 'courtCase.clock.stopped', { span })
      }}
    </p>
    <p class="soft">
      {{ t('courtCase.clock.asOf', { day: calendarDay(dayIn(useClock().zone, Date.parse(asOf)), locale) }) }}
    </p>
    <LinkRow :to="{ name: ROUTES.article, params: { slug: 'asylum-clock' } }">{{ t('courtCase.clock.guide') }}</LinkRow>
  </section>
</template>
