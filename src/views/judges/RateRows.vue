<script setup lang="ts">
import type { SubjectRate } from '@/interfaces/api/grant-rates';
import type { RateFilters, RateSubjectKind } from '@/interfaces/grant-rate';
import { t } from '@/services/language/language';
import GrowingList from '@/views/shared/GrowingList.vue';
import RateRow from './RateRow.vue';

defineProps<{
  kind: RateSubjectKind;
  subjects: SubjectRate[];
  filters: RateFilters;
  partialYears: number[];
  /** When it changes, the list starts over. A fresh or longer copy of the same list does not. */
  listKey: string;
}>();

const BATCH = 2;

// A batch out of view costs the browser nothing.
const inBatches = (rows: SubjectRate[]) =>
  Array.from({ length: Math.ceil(rows.length / BATCH) }, (_, batch) => rows.slice(batch * BATCH, (batch + 1) * BATCH));
</script>

<template>
  <section class="stack tight">
    <div class="row spread heading">
      <h2>{{ t(`judges.${kind}`) }}</h2>
      <span class="soft">{{ t('judges.granted') }}</span>
    </div>
    <!-- Judges can follow the courts, so those few are all drawn without waiting for a scroll to the end. -->
    <GrowingList
      v-slot="{ shown }"
      :items="subjects"
      :first="BATCH"
      :step="6 * BATCH"
      :at-least="kind === 'courts' ? subjects.length : 0"
      :list-key="listKey"
      class="sheet rows list"
      role="list"
      :aria-label="t(`judges.${kind}`)"
    >
      <div
        v-for="(batch, index) in inBatches(shown)"
        :key="index"
        v-memo="[filters, partialYears, ...batch]"
        class="rows"
        :class="{ later: index > 0 }"
      >
        <div v-for="subject in batch" :key="subject.code" role="listitem">
          <RateRow :kind="kind" :subject="subject" :filters="filters" :partial-years="partialYears" />
        </div>
      </div>
    </GrowingList>
  </section>
</template>

<style scoped>
.heading {
  align-items: baseline;
  padding-inline: 4px;
}
.list {
  padding-right: 8px;
}
.later {
  content-visibility: auto;
  contain-intrinsic-size: auto 17rem;
}
</style>
