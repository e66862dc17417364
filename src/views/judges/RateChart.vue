<script setup lang="ts">
import { computed } from 'vue';
import type { RateDetail } from '@/interfaces/api/grant-rates';
import type { RateSeries } from '@/interfaces/grant-rate';
import { CHART, rateChart } from '@/pipes/rate-chart';
import { t } from '@/services/language/language';

const { detail } = defineProps<{ detail: RateDetail; names: Record<RateSeries, string> }>();
const chart = computed(() => rateChart(detail.byYear, detail.source.partialYears));
</script>

<template>
  <figure v-if="chart.lines.length > 0" class="stack tight">
    <svg role="img" :aria-label="t('judges.byYear.chart')" :viewBox="`0 0 ${CHART.width} ${CHART.height}`">
      <g v-for="{ label, y } in chart.grid" :key="label">
        <line class="grid" :x1="CHART.left" :x2="CHART.width" :y1="y" :y2="y" />
        <text :x="CHART.left - 4" :y="y + 5" text-anchor="end">{{ label }}</text>
      </g>
      <text v-for="{ label, x } in chart.years" :key="label" :x="x" :y="CHART.height - 6" text-anchor="middle">
        {{ label }}
      </text>
      <g v-for="{ series, path, points } in chart.lines.toReversed()" :key="series" :class="series">
        <path :d="path" />
        <circle
          v-for="{ year, x, y, partial } in points"
          :key="year"
          :cx="x"
          :cy="y"
          :class="{ partial }"
          :r="series === 'own' ? 4 : 2.5"
        />
      </g>
    </svg>
    <figcaption class="row legend">
      <span v-for="{ series } in chart.lines" :key="series">
        <svg :class="series" viewBox="0 0 28 10" aria-hidden="true"><path d="M2,5H26" /></svg>
        {{ names[series] }}
      </span>
    </figcaption>
  </figure>
</template>

<style scoped>
text {
  fill: var(--ink-soft);
  font-size: 14px;
}
.grid {
  stroke: var(--line);
}
/* The lines differ in weight and dashes as well as in colour. */
.own {
  color: var(--accent);
  stroke-width: 3.5;
}
.court {
  color: var(--ink);
  stroke-dasharray: 6 5;
  stroke-width: 2;
}
.nation {
  color: var(--line-strong);
  stroke-dasharray: 0.5 4.5;
  stroke-width: 2.5;
}
path {
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
}
circle {
  fill: currentColor;
  stroke: currentColor;
  stroke-dasharray: none;
  stroke-width: 2;
}
.partial {
  fill: var(--sheet);
}
.legend {
  justify-content: center;
  column-gap: 16px;
}
.legend svg {
  width: 1.75em;
}
</style>
