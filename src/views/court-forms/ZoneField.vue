<script setup lang="ts">
import { computed } from 'vue';
import { COURT_ZONES, type CourtZone } from '@/interfaces/hearing';
import { capitalized, zoneName } from '@/pipes/court-time';
import { t } from '@/services/language/language';
import SelectField from '@/views/forms/SelectField.vue';

const zone = defineModel<CourtZone | ''>({ required: true });
const options = computed(() => [
  { value: '' as const, label: t('courtCase.zone.unknown') },
  ...(Object.keys(COURT_ZONES) as CourtZone[]).map((value) => ({ value, label: capitalized(zoneName(value, t)) })),
]);
</script>

<template>
  <SelectField
    v-model="zone"
    :label="t('courtCase.zone.label')"
    :hint="zone ? undefined : t('courtCase.zone.hint')"
    :options="options"
  />
</template>
