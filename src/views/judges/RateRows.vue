<script setup lang="ts">
import { computed, ref, watch } from 'vue';
import { vWhenSeen } from '@/directives/when-seen';
import type { SubjectRate } from '@/interfaces/api/grant-rates';
import type { RateFilters, RateSubjectKind } from '@/interfaces/grant-rate';
import { t } from '@/services/language/language';
import RateRow from './RateRow.vue';

const { subjects } = defineProps<{
  kind: RateSubjectKind;
  subjects: SubjectRate[];
  filters: RateFilters;
  partialYears: number[];
}>();

const BATCH = 20;
const shown = ref(BATCH);
// Rows are drawn a batch at a time, and a batch out of view costs the browser nothing.
const batches = computed(() =>
  Array.from({ length: Math.ceil(Math.min(shown.value, subjects.length) / BATCH) }, (_, batch) =>
    subjects.slice(batch * BATCH, (batch + 1) * BATCH),
  ),
);
const showMore = () => (shown.value += BATCH);

// A fresh copy of the same list must not throw the reader back to its start.
watch([() => subjects.length, () => subjects[0]?.code], () => (shown.value = BATCH));
</script>

<template>
  <section class="stack tight">
    <div class="row spread heading">
      <h2>{{ t(`judges.${kind}`) }}</h2>
      <span class="soft">{{ t('judges.granted') }}</span>
    </div>
    <div class="sheet rows list" role="list" :aria-label="t(`judges.${kind}`)">
      <div v-for="(batch, index) in batches" :key="index" class="rows" :class="{ later: index > 0 }">
        <div v-for="subject in batch" :key="subject.code" role="listitem">
          <RateRow :kind="kind" :subject="subject" :filters="filters" :partial-years="partialYears" />
        </div>
      </div>
      <div v-if="shown < subjects.length" :key="`more-${shown}`" v-when-seen="showMore" class="more" />
    </div>
  </section>
</template>

<style scoped>
.heading {
  align-items: baseline;
  padding-inline: 4px;
}
.list {
  position: relative;
  padding-right: 8px;
}
.later {
  content-visibility: auto;
  contain-intrinsic-size: auto 140rem;
}
.more {
  position: absolute;
  bottom: 0;
  width: 1px;
  height: 1200px;
  border: 0;
  pointer-events: none;
}
</style>
