<script setup lang="ts">
import { computed } from 'vue';
import type { GrantRate } from '@/interfaces/api/grant-rates';
import { decisionCount, grantRate, periodsOf } from '@/pipes/grant-rate';
import { t } from '@/services/language/language';

/** A pooled rate and the latest year's, side by side and equally large, since rates have fallen sharply. */
const { figure, partialYears } = defineProps<{ figure: GrantRate; partialYears: number[]; large?: boolean }>();
const periods = computed(() => periodsOf(figure, partialYears, t));
</script>

<template>
  <div class="periods" :class="{ large }">
    <div v-for="period in periods" :key="period.label" class="period">
      <div>{{ period.label }}</div>
      <div :class="period.rate === null ? 'soft strong' : 'rate'">{{ grantRate(period, t) }}</div>
      <div class="soft">{{ decisionCount(period, t) }}</div>
    </div>
  </div>
</template>

<style scoped>
.periods {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 7.5rem), 1fr));
  gap: 0.5rem 8px;
  margin-top: 4px;
}
.rate {
  color: var(--accent);
  font: 800 1.375rem / 1.2 var(--heading-font);
}
.large .rate {
  font-size: 2.25rem;
}
</style>
