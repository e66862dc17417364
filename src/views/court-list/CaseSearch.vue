<script setup lang="ts">
import { computed } from 'vue';
import { CASE_FILTERS, type CaseFilter } from '@/services/court-cases/case-list';
import { t } from '@/services/language/language';
import SearchField from '@/views/forms/SearchField.vue';
import SegmentField from '@/views/forms/SegmentField.vue';

const query = defineModel<string>('query', { required: true });
const filter = defineModel<CaseFilter>('filter', { required: true });

const options = computed(() =>
  (Object.keys(CASE_FILTERS) as CaseFilter[]).map((value) => ({ value, label: t(`court.list.filter.${value}`) })),
);
</script>

<template>
  <SearchField v-model="query" :label="t('court.list.search')" />
  <SegmentField v-model="filter" :label="t('court.list.show')" :options="options" />
</template>
