<script setup lang="ts">
import type { GrantRate } from '@/interfaces/api/grant-rates';
import { coverage, grantRate, latestYear } from '@/pipes/grant-rate';
import { t } from '@/services/language/language';

/** A name and its pooled rate, which never stands without the latest year. */
defineProps<{ name: string; where?: string; sample?: boolean; figure: GrantRate; partialYears: number[] }>();
</script>

<template>
  <div class="summary">
    <div class="top">
      <span class="strong name">{{ name }}</span>
      <span :class="figure.rate === null ? 'soft' : 'rate'">{{ grantRate(figure, t) }}</span>
    </div>
    <div v-if="sample" class="badge">{{ t('judges.sample') }}</div>
    <div v-if="where" class="soft">{{ where }}</div>
    <div class="soft">{{ coverage(figure, partialYears, t) }}</div>
    <div v-if="figure.latest && (figure.rate ?? figure.latest.rate) !== null">
      {{ latestYear(figure.latest, partialYears, t) }}
    </div>
  </div>
</template>

<style scoped>
.summary {
  flex: 1;
  min-width: 0;
}
.top {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 8px;
}
.name {
  flex: 1 1 9rem;
  min-width: 0;
}
.rate {
  color: var(--accent);
  font: 800 1.25rem / 1.2 var(--heading-font);
}
</style>
