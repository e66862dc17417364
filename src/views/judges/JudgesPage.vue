<script setup lang="ts">
import searchIcon from '@icons/search.svg';
import { computed, ref } from 'vue';
import type { RateSubjectKind } from '@/interfaces/grant-rate';
import { groupedNumber } from '@/pipes/grant-rate';
import { searchable } from '@/services/judges/search-rates';
import { useRateList } from '@/services/judges/use-rates';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import AppPage from '@/views/page/AppPage.vue';
import SegmentField from '@/views/forms/SegmentField.vue';
import EmptyState from '@/views/shared/EmptyState.vue';
import NoticeBox from '@/views/shared/NoticeBox.vue';
import SearchField from '@/views/forms/SearchField.vue';
import NationSheet from './NationSheet.vue';
import RateDisclaimer from './RateDisclaimer.vue';
import RateFilterFields from './RateFilterFields.vue';
import RateLoadState from './RateLoadState.vue';
import RateRows from './RateRows.vue';
import { useRateFilters } from './use-rate-filters';

const { filters, changeFilters } = useRateFilters();
const { rates, context, failure, load } = useRateList(() => filters.value);
const query = ref('');
const browsing = ref<RateSubjectKind>('judges');

const isSearching = computed(() => query.value.trim() !== '');
const kinds = computed(() => (['judges', 'courts'] as const).map((value) => ({ value, label: t(`judges.${value}`) })));
const searches = computed(() =>
  (['courts', 'judges'] as const).map((kind) => ({ kind, search: searchable(rates.value?.[kind] ?? []) })),
);
/** Without a search there are too many of each to put one list under the other. */
const showsOneKind = computed(() => !isSearching.value && Boolean(rates.value?.judges.length));
const lists = computed(() =>
  searches.value
    .filter(({ kind }) => !showsOneKind.value || kind === browsing.value)
    .map(({ kind, search }) => ({ kind, subjects: search(query.value) }))
    .filter(({ subjects }) => subjects.length > 0),
);
const found = computed(() => lists.value.reduce((sum, { subjects }) => sum + subjects.length, 0));
</script>

<template>
  <AppPage :title="t('judges.title')" :refresh="load">
    <template #pinned><RateDisclaimer /></template>

    <div class="stack">
      <SearchField v-model="query" :label="t('judges.search')" />
      <RateFilterFields
        :class="{ 'gives-way': isSearching }"
        :filters="filters"
        :context="context"
        @change="changeFilters"
      />
      <p class="visually-hidden" role="status">
        {{ isSearching && rates ? t('judges.found', { count: found, number: groupedNumber(found) }) : '' }}
      </p>
    </div>
    <RateLoadState :has-rates="Boolean(rates)" :failure="failure" @retry="load" />

    <template v-if="rates">
      <NationSheet v-if="!isSearching" :rates="rates" />
      <SegmentField v-if="showsOneKind" v-model="browsing" :label="t('judges.show')" :options="kinds" />
      <RateRows
        v-for="{ kind, subjects } in lists"
        :key="kind"
        :kind="kind"
        :subjects="subjects"
        :filters="filters"
        :partial-years="rates.source.partialYears"
      />
      <EmptyState
        v-if="found === 0"
        :icon="searchIcon"
        :title="t('judges.nothing.title')"
        :text="rates.source.imported ? t('judges.nothing.text') : t('judges.beforeImport')"
      >
        <AppButton v-if="!rates.source.imported && filters.country" kind="soft" @click="changeFilters({ country: '' })">
          {{ t('judges.nothing.allCountries') }}
        </AppButton>
        <AppButton v-else-if="filters.period !== 'all'" kind="soft" @click="changeFilters({ period: 'all' })">
          {{ t('judges.nothing.allYears') }}
        </AppButton>
      </EmptyState>
      <NoticeBox v-else-if="showsOneKind && !rates.source.imported">{{ t('judges.beforeImport') }}</NoticeBox>
    </template>
  </AppPage>
</template>

<style scoped>
/* Above an open keyboard, the results need this room. */
@media (max-height: 480px) and (max-width: 480px) {
  .stack > .gives-way {
    display: none;
  }
}
</style>
