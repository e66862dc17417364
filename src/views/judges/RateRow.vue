<script setup lang="ts">
import chevronIcon from '@icons/chevron-forward.svg';
import type { SubjectRate } from '@/interfaces/api/grant-rates';
import type { RateFilters, RateSubjectKind } from '@/interfaces/grant-rate';
import { ROUTES } from '@/interfaces/routes';
import { filtersAsQuery } from '@/services/judges/filter-query';
import AppIcon from '@/views/shared/AppIcon.vue';
import { useNavigation } from '@/views/page/use-page';
import RateSummary from './RateSummary.vue';

const { kind, subject, filters } = defineProps<{
  kind: RateSubjectKind;
  subject: SubjectRate;
  filters: RateFilters;
  partialYears: number[];
}>();

const navigation = useNavigation();

// A button, since a thousand router links would each work out their address again on every navigation.
function open() {
  const name = kind === 'judges' ? ROUTES.judgeRates : ROUTES.courtRates;
  navigation.push({ name, params: { code: subject.code }, query: filtersAsQuery(filters) });
}
</script>

<template>
  <button type="button" @click="open">
    <RateSummary
      :name="subject.name"
      :where="subject.courts?.join(' · ')"
      :sample="subject.sample"
      :figure="subject"
      :partial-years="partialYears"
    />
    <AppIcon class="soft" :icon="chevronIcon" />
  </button>
</template>

<style scoped>
button {
  display: flex;
  align-items: center;
  gap: 4px;
  width: 100%;
  padding-block: 12px;
  outline-offset: -3px;
}
</style>
