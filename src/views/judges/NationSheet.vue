<script setup lang="ts">
import type { RateList } from '@/interfaces/api/grant-rates';
import { t } from '@/services/language/language';
import RateSourceNote from './RateSourceNote.vue';
import RateSummary from './RateSummary.vue';

/** What every row is read against: the national figure, and where the figures come from. */
defineProps<{ rates: RateList }>();
</script>

<template>
  <section class="sheet rows" :aria-label="t('judges.nation')">
    <RateSummary
      v-if="rates.nation"
      class="part"
      :name="t('judges.nation')"
      :figure="rates.nation"
      :partial-years="rates.source.partialYears"
    />
    <p v-if="!rates.source.imported && rates.judges.length === 0" class="part soft">{{ t('judges.beforeImport') }}</p>
    <RateSourceNote :source="rates.source" :has-sample="rates.courts.some(({ sample }) => sample)" />
  </section>
</template>

<style scoped>
.part {
  padding-block: 12px;
}
</style>
