<script setup lang="ts">
import { computed } from 'vue';
import type { RateContext } from '@/interfaces/api/grant-rates';
import type { RateFilters } from '@/interfaces/grant-rate';
import { countryChoices, periodChoices } from '@/services/judges/filter-choices';
import { t } from '@/services/language/language';
import PickerField from '@/views/forms/PickerField.vue';

const { filters, context } = defineProps<{ filters: RateFilters; context?: RateContext; withoutCountry?: boolean }>();
const emit = defineEmits<{ change: [change: Partial<RateFilters>] }>();

const countries = computed(() => countryChoices(context, filters.country));
const periods = computed(() => periodChoices(context, filters.period));
</script>

<template>
  <div class="filters">
    <PickerField
      v-if="!withoutCountry && countries.length > 1"
      class="country"
      :label="t('judges.country')"
      :options="countries"
      alphabetical
      :model-value="filters.country"
      @update:model-value="emit('change', { country: $event })"
    />
    <PickerField
      :label="t('judges.period')"
      :options="periods"
      :model-value="filters.period"
      @update:model-value="emit('change', { period: $event })"
    />
  </div>
</template>

<style scoped>
.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.filters > * {
  flex: 1 1 8.75rem;
}
.filters > .country {
  flex-basis: 10.5rem;
}
</style>
