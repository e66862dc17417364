<script setup lang="ts">
import courtIcon from '@icons/business-outline.svg';
import chartIcon from '@icons/stats-chart-outline.svg';
import { computed, shallowRef, watch } from 'vue';
import type { SubjectRate } from '@/interfaces/api/grant-rates';
import type { RateSubjectKind } from '@/interfaces/grant-rate';
import { ROUTES } from '@/interfaces/routes';
import { failedWith } from '@/services/http/api-failure';
import { filtersAsQuery } from '@/services/judges/filter-query';
import { useRateDetail } from '@/services/judges/use-rates';
import { t } from '@/services/language/language';
import AppButton from '@/views/shared/AppButton.vue';
import AfterOpening from '@/views/page/AfterOpening.vue';
import AppPage from '@/views/page/AppPage.vue';
import EmptyState from '@/views/shared/EmptyState.vue';
import LinkRow from '@/views/shared/LinkRow.vue';
import { useNavigation } from '@/views/page/use-page';
import RateChart from './RateChart.vue';
import RateDisclaimer from './RateDisclaimer.vue';
import RateFilterFields from './RateFilterFields.vue';
import RateHeadline from './RateHeadline.vue';
import RateLoadState from './RateLoadState.vue';
import RateSourceNote from './RateSourceNote.vue';
import RateTable from './RateTable.vue';
import { useRateFilters } from './use-rate-filters';

const { kind, code } = defineProps<{ kind: RateSubjectKind; code: string }>();

const navigation = useNavigation();
const { filters, changeFilters } = useRateFilters();
const { rates, context, failure, load } = useRateDetail(kind, code, () => filters.value);

/** Whose screen this is stays put while other filters load. */
const subject = shallowRef<SubjectRate>();
watch(rates, (detail) => (subject.value = detail?.subject ?? subject.value));

const names = computed(() => ({
  own: t(kind === 'judges' ? 'judges.byYear.judge' : 'judges.byYear.court'),
  court: t('judges.byYear.court'),
  nation: t('judges.byYear.nation'),
}));
const lacksCountries = computed(() => context.value?.source.imported === false && !subject.value?.sample);
</script>

<template>
  <AppPage :title="t(kind === 'judges' ? 'judges.judgeTitle' : 'judges.courtTitle')" :back="{ name: ROUTES.judges }">
    <template #pinned><RateDisclaimer /></template>

    <div v-if="subject" class="stack tight">
      <h2>{{ subject.name }}</h2>
      <p v-if="subject.courts" class="soft">{{ subject.courts.join(' · ') }}</p>
      <p v-if="subject.sample">
        <span class="badge">{{ t('judges.sample') }}</span>
      </p>
    </div>
    <RateFilterFields
      v-if="subject || failure"
      :filters="filters"
      :context="context"
      :without-country="lacksCountries"
      @change="changeFilters"
    />

    <EmptyState
      v-if="!rates && failedWith(failure, 'not_found')"
      :icon="chartIcon"
      :title="t('judges.missing.title')"
      :text="t('judges.missing.text')"
    >
      <AppButton kind="soft" @click="navigation.home({ name: ROUTES.judges })">{{
        t('judges.missing.list')
      }}</AppButton>
    </EmptyState>
    <RateLoadState v-else :has-rates="Boolean(rates)" :failure="failure" @retry="load" />

    <template v-if="rates">
      <RateHeadline :subject="rates.subject" :partial-years="rates.source.partialYears" />
      <section v-if="rates.byYear.length > 0" class="sheet stack">
        <h2>{{ t('judges.byYear.title') }}</h2>
        <AfterOpening><RateChart :detail="rates" :names="names" /></AfterOpening>
        <RateTable :detail="rates" :names="names" />
      </section>
      <AfterOpening
        ><div class="sheet rows">
          <LinkRow
            v-if="rates.court"
            :icon="courtIcon"
            :hint="rates.court.name"
            :to="{ name: ROUTES.courtRates, params: { code: rates.court.code }, query: filtersAsQuery(filters) }"
          >
            {{ t('judges.seeCourt') }}
          </LinkRow>
          <RateSourceNote open :source="rates.source" :has-sample="rates.subject.sample" /></div
      ></AfterOpening>
    </template>
  </AppPage>
</template>
