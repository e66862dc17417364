<script setup lang="ts">
import type { SubjectRate } from '@/interfaces/api/grant-rates';
import { coverage, grantRate, latestYear } from '@/pipes/grant-rate';
import { t } from '@/services/language/language';

defineProps<{ subject: SubjectRate; partialYears: number[] }>();
</script>

<template>
  <section class="sheet stack">
    <div>
      <p class="strong">{{ t('judges.granted') }}</p>
      <p class="rate" :class="{ withheld: subject.rate === null }">{{ grantRate(subject, t) }}</p>
      <p class="soft">{{ coverage(subject, partialYears, t) }}</p>
      <p v-if="subject.latest" class="strong">{{ latestYear(subject.latest, partialYears, t) }}</p>
    </div>
    <p>
      {{ subject.rate === null ? t('judges.tooFewMeaning') : t('judges.meaning', { count: Math.round(subject.rate) }) }}
    </p>
  </section>
</template>

<style scoped>
.rate {
  color: var(--accent);
  font: 800 2.75rem / 1.15 var(--heading-font);
}
.withheld {
  color: var(--ink-soft);
  font-size: 1.5rem;
}
</style>
