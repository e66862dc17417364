<script setup lang="ts">
import { COURT_ZONES, type CourtZone } from '@/interfaces/hearing';
import { capitalized, zoneName } from '@/pipes/court-time';
import { t } from '@/services/language/language';
import FormField from '@/views/shared/FormField.vue';

const zone = defineModel<CourtZone | ''>({ required: true });
const ZONES = Object.keys(COURT_ZONES) as CourtZone[];
</script>

<template>
  <FormField
    v-slot="{ control }"
    :label="t('courtCase.zone.label')"
    :hint="zone ? undefined : t('courtCase.zone.hint')"
  >
    <select v-model="zone" class="control" v-bind="control">
      <option value="">{{ t('courtCase.zone.unknown') }}</option>
      <option v-for="choice in ZONES" :key="choice" :value="choice">{{ capitalized(zoneName(choice, t)) }}</option>
    </select>
  </FormField>
</template>
